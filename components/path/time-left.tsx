import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { corners, space, type ColorRole } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { describeMinutes } from '@/model/path-label.util';
import type { PathProgress } from '@/model/path.util';

function Figure({ time, label, color }: { time: string; label: string; color?: ColorRole }) {
  return (
    <View accessible style={styles.figure}>
      <Text role={undefined} variant="heading" color={color}>
        {time}
      </Text>
      <Text variant="caption" color="quiet" maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </View>
  );
}

export function TimeLeft({ progress: { essential, total, isEstimate } }: { progress: PathProgress }) {
  const colors = useColors();
  return (
    <View style={[styles.figures, { backgroundColor: colors.group }]}>
      <Figure
        time={describeMinutes(essential, isEstimate)}
        label="left, no filler or extras"
        color="accent"
      />
      <View style={[styles.line, { backgroundColor: colors.line }]} />
      <Figure time={describeMinutes(total, isEstimate)} label="left in all" />
    </View>
  );
}

const styles = StyleSheet.create({
  figures: {
    ...corners.group,
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: 10,
  },
  figure: { flexGrow: 1, flexShrink: 1 },
  line: { width: 1 },
});
