import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Column, Inline } from '@/components/ui/layout';
import { Poster } from '@/components/ui/poster';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { corners, space } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useEntry } from '@/hooks/use-list';
import type { TitleSummary } from '@/model/titles/title.model';

export const safeUpTo = (furthest: number): string =>
  furthest ? `Safe up to episode ${furthest}` : 'Not started, so no story yet';

/** The title that the chat is about, and how far the shield stands open. */
export function SubjectBar({ title, onChange }: { title: TitleSummary; onChange?: () => void }) {
  const colors = useColors();
  const furthest = useEntry(title.id)?.furthest ?? 0;
  const Frame = onChange ? Touchable : View;
  return (
    <Frame
      onPress={onChange}
      accessibilityHint={onChange && 'Choose another title'}
      style={[styles.bar, { backgroundColor: colors.accentGround }]}
    >
      <Poster title={title} width={30} />
      <Column grow style={styles.words}>
        <Text variant="label" numberOfLines={1}>
          {title.name}
        </Text>
        <Inline gap="xs">
          <Icon name="shield" size={14} color="accent" />
          <Text variant="small" color="accent" style={styles.place}>
            {safeUpTo(furthest)}
          </Text>
        </Inline>
      </Column>
      {onChange && <Icon name="unfold-more" color="accent" />}
    </Frame>
  );
}

const styles = StyleSheet.create({
  bar: { ...corners.group, flexDirection: 'row', alignItems: 'center', gap: 12, padding: space.sm },
  words: { gap: 0 },
  place: { flexShrink: 1 },
});
