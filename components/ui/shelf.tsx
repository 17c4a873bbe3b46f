import { Children, useDeferredValue, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { space } from '@/constants/theme';

import { Button } from './button';
import { Inline } from './layout';
import { Text } from './text';

/** As many as a phone has room for. */
const FIRST_DRAWN = 3;

/** A row that scrolls sideways, out to the panel's edges. With a label it is a list, and holds list items. */
export function Strip({ label, children }: { label?: string; children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      <View role={label ? 'list' : undefined} aria-label={label} style={styles.items}>
        {children}
      </View>
    </ScrollView>
  );
}

interface ShelfProps {
  heading: string;
  onSeeAll?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A strip of list items under a heading. Those out of view are drawn after the rest of the screen. */
export function Shelf({ heading, onSeeAll, style, children }: ShelfProps) {
  const isWhole = useDeferredValue(true, false);
  return (
    <View style={[!onSeeAll && styles.spaced, style]}>
      <Inline>
        <Text variant="heading" style={styles.heading}>
          {heading}
        </Text>
        {onSeeAll && (
          <Button
            compact
            variant="plain"
            label="See all"
            aria-label={`See all: ${heading}`}
            onPress={onSeeAll}
            style={styles.all}
          />
        )}
      </Inline>
      <Strip label={heading}>{Children.toArray(children).slice(0, isWhole ? undefined : FIRST_DRAWN)}</Strip>
    </View>
  );
}

const styles = StyleSheet.create({
  spaced: { gap: 6 },
  heading: { flex: 1 },
  all: { paddingHorizontal: space.xs },
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.md },
  content: { flexGrow: 1, paddingHorizontal: space.md },
  items: { flexGrow: 1, flexDirection: 'row', gap: space.sm },
});
