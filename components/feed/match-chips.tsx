import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Inline } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { space } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { becauseLine } from '@/model/feed/because.util';
import type { Card } from '@/model/feed/feed.model';

import { FACTOR_LOOKS } from './factor-looks';

const HEADING = 'Why this matches';

function MatchChip({ icon, label }: { icon: IconName; label: string }) {
  const colors = useColors();
  return (
    <Inline style={[styles.chip, { backgroundColor: colors.artSheen }]}>
      <Icon name={icon} size={12} color="onArt" />
      <Text variant="note" color="onArt" style={styles.label}>
        {label}
      </Text>
    </Inline>
  );
}

/**
 * Why a card is there, as one target, since each chip alone is too low for a thumb. The first chip says its
 * reason in full, and the others give their names.
 */
export function MatchChips({ card: { chips, because }, onPress }: { card: Card; onPress: () => void }) {
  const colors = useColors();
  const line = because && becauseLine(because);
  const shown = chips.map(({ factor, text, value }, place) => ({
    icon: FACTOR_LOOKS[factor].icon,
    label: factor === 'regionalTrend' || place === 0 ? text : value,
  }));
  if (!shown.length && !line) shown.push({ icon: 'explore', label: 'Something new for you' });
  return (
    <Touchable
      aria-label={[HEADING, line, ...shown.map(({ label }) => label)].filter(Boolean).join('. ')}
      onPress={onPress}
      style={[styles.target, { backgroundColor: colors.artGlass }]}
    >
      <Inline gap="xs">
        <Text
          variant="caption"
          color={line ? 'starOnArt' : 'quietOnArt'}
          numberOfLines={1}
          style={styles.line}
        >
          {line ?? HEADING}
        </Text>
        <Icon name="chevron-right" size={16} color="quietOnArt" />
      </Inline>
      <Inline wrap gap="xs">
        {shown.map((chip) => (
          <MatchChip key={chip.icon} {...chip} />
        ))}
      </Inline>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingTop: 5,
    paddingBottom: 7,
  },
  line: { flex: 1, paddingLeft: 2 },
  chip: { borderRadius: 10, maxWidth: '100%', gap: 3, paddingHorizontal: 6, paddingVertical: 2 },
  label: { flexShrink: 1 },
});
