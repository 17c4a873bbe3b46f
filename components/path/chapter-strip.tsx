import { useRef } from 'react';
import { StyleSheet, type LayoutChangeEvent } from 'react-native';

import { ScrollView } from '@/components/ui/gestures';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { corners, space } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import type { ShownChapter } from '@/model/paths/path.util';

/** How much of the chapter before the current one stays in view. */
const PEEK = 56;

interface ChapterStripProps {
  chapters: ShownChapter[];
  /** The chapter that holds "You are here". */
  currentId?: string;
  onJump: (chapter: ShownChapter) => void;
}

export function ChapterStrip({ chapters, currentId, onJump }: ChapterStripProps) {
  const colors = useColors();
  const strip = useRef<ScrollView>(null);
  const bringIntoView = ({ nativeEvent }: LayoutChangeEvent) =>
    strip.current?.scrollTo({ x: Math.max(0, nativeEvent.layout.x - PEEK), animated: false });

  return (
    <ScrollView
      ref={strip}
      horizontal
      role="navigation"
      aria-label="Chapters"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chapters}
    >
      {chapters.map((chapter) => {
        const { id, name, order } = chapter;
        const isCurrent = id === currentId;
        return (
          <Touchable
            // A new key lays the chip out again, which brings it into view when it becomes current.
            key={`${id} ${isCurrent}`}
            aria-label={`Go to chapter ${order}${name ? `, ${name}` : ''}`}
            onLayout={isCurrent ? bringIntoView : undefined}
            onPress={() => onJump(chapter)}
            style={[styles.chapter, { backgroundColor: isCurrent ? colors.tint : colors.group }]}
          >
            {!name && <Icon name="lock" size={14} color={isCurrent ? 'onTint' : 'quiet'} />}
            <Text variant="label" color={isCurrent ? 'onTint' : 'text'} numberOfLines={1} style={styles.name}>
              {name ?? `Chapter ${order}`}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.md },
  chapters: { gap: space.sm, paddingHorizontal: space.md },
  chapter: {
    ...corners.pill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.md,
  },
  name: { maxWidth: 220 },
});
