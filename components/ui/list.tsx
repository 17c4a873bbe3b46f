import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useState, type Ref } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';

/** A browser scrolls by itself, and drawing rows in batches costs it half as much as drawing one at a time. */
const BATCHES = Platform.OS === 'web' && { scrollEventThrottle: 150, drawDistance: 600 };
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
        {...BATCHES}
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
