import { StyleSheet, View } from 'react-native';

import { Column, Inline } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { corners, type ColorRole } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import type { Bar } from '@/model/list/stats.model';

interface BarChartProps {
  bars: Bar[];
  describe: (value: number) => string;
  color?: ColorRole;
}

/** Named values, the largest first, each with a bar under it. */
export function BarChart({ bars, describe, color = 'accent' }: BarChartProps) {
  const colors = useColors();
  const most = Math.max(1, ...bars.map(({ value }) => value));
  return bars.map(({ label, value }, place) => (
    <Column key={place} gap="xs">
      <Inline>
        <Text variant="small" numberOfLines={2} style={styles.label}>
          {label}
        </Text>
        <Text variant="label" color="quiet">
          {describe(value)}
        </Text>
      </Inline>
      <View style={[styles.bar, { width: `${(value / most) * 100}%`, backgroundColor: colors[color] }]} />
    </Column>
  ));
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  bar: { ...corners.pill, height: 8, minWidth: 8 },
});
