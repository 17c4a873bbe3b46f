import { StyleSheet } from 'react-native';

import { corners } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { Icon } from './icon';
import { Inline } from './layout';
import { Text } from './text';

/** The catalogue's average rating, over the top left corner of a poster. */
export function ScoreBadge({ score }: { score: number }) {
  const colors = useColors();
  return (
    <Inline
      accessible
      role="img"
      aria-label={`${score.toFixed(1)} on average`}
      style={[styles.badge, { backgroundColor: colors.artShade }]}
    >
      <Icon name="star" size={12} color="starOnArt" />
      <Text variant="caption" color="onArt" maxFontSizeMultiplier={1.3}>
        {score.toFixed(1)}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  badge: {
    ...corners.pill,
    position: 'absolute',
    top: 6,
    left: 6,
    gap: 2,
    paddingHorizontal: 6,
    paddingVertical: 2,
  },
});
