import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { startTransition, useState, type Ref } from 'react';
import { Platform, ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';

import { space } from '@/constants/theme';

/** Rows that a scroll brings near are drawn between frames, and never in the way of one. */
function YieldingScrollView({ onScroll, ...props }: ScrollViewProps) {
  return <ScrollView {...props} onScroll={(event) => startTransition(() => onScroll?.(event))} />;
}

/** A browser scrolls by itself, and drawing rows in batches costs it half as much as drawing one at a time. */
const IN_BROWSER = Platform.OS === 'web' && {
  scrollEventThrottle: 150,
  drawDistance: 900,
  renderScrollComponent: YieldingScrollView,
};
/** What is in view is drawn first, alone. */
const OPENING = Platform.OS === 'web' && { drawDistance: 0 };

/** A long list that fills a `Screen` or `Sheet` with `scroll={false}`, and draws only what is in view. */
export function List<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  const [hasOpened, setOpened] = useState(false);
  return (
    <View style={styles.frame}>
      <FlashList
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        {...IN_BROWSER}
        {...(!hasOpened && OPENING)}
        {...props}
        onLoad={(timing) => {
          setTimeout(() => setOpened(true));
          props.onLoad?.(timing);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Out to the panel's edges, where the scroll bar belongs.
  frame: { flex: 1, marginHorizontal: -space.md },
  content: { paddingHorizontal: space.md, paddingBottom: space.md },
});
