import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Inline } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/theme';
import { describeRange } from '@/model/paths/path-label.util';
import type { Arc } from '@/model/tags/episode.model';

export function ArcHeading({ arc }: { arc: Arc }) {
  return (
    <Inline gap="xs" style={styles.heading}>
      {!arc.name && <Icon name="lock" size={14} />}
      <Text
        role="heading"
        variant="label"
        color={arc.name ? 'accent' : 'quiet'}
        numberOfLines={2}
        style={styles.name}
      >
        {arc.name ?? 'Arc named when you get there'}
      </Text>
      <Text variant="caption" color="quiet">
        {describeRange(arc)?.replace(/^Episodes? /, '')}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.md, paddingBottom: space.xs, paddingHorizontal: 13 },
  name: { flex: 1 },
});
