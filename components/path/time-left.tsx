import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { corners, space } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { describeTimeLeft } from '@/model/paths/path-label.util';
import type { PathProgress } from '@/model/paths/path.util';

function Figure({ time, label, isMain }: { time: string; label: string; isMain?: boolean }) {
  return (
    <View accessible style={isMain ? styles.main : styles.other}>
      <Text role={undefined} variant="heading" color={isMain ? 'accent' : 'text'}>
        {time}
      </Text>
      <Text variant="caption" color="quiet" maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </View>
  );
}

export function TimeLeft({ progress }: { progress: PathProgress }) {
  const colors = useColors();
  return (
    <View style={[styles.figures, { backgroundColor: colors.group }]}>
      <Figure time={describeTimeLeft(progress, 'essential')} label="left, no filler or extras" isMain />
      <View style={[styles.line, { backgroundColor: colors.line }]} />
      <Figure time={describeTimeLeft(progress, 'total')} label="left in all" />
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
  main: { flex: 1 },
  other: { minWidth: '32%' },
  line: { width: 1 },
});
