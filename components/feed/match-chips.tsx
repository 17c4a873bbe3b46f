import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { Inline } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/touchable';
import { space } from '@/constants/theme';
import type { Card } from '@/model/feed/feed.model';

import { FACTOR_LOOKS } from './factor-looks';

/** The chips are one target, since each alone is too low for a thumb. */
export function MatchChips({ chips, onPress }: Pick<Card, 'chips'> & { onPress: () => void }) {
  return (
    <Touchable
      aria-label={['Why this matches', ...chips.map(({ text }) => text)].join('. ')}
      onPress={onPress}
      style={styles.target}
    >
      <Inline grow wrap gap="xs">
        {chips.map(({ factor, text }) => (
          <Chip key={factor} tone="accent" icon={FACTOR_LOOKS[factor].icon} label={text} />
        ))}
        {chips.length === 0 && <Chip icon="explore" label="Something new for you" />}
      </Inline>
      <Icon name="chevron-right" size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginRight: -space.xs },
});
