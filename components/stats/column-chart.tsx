import { StyleSheet, View } from 'react-native';

import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useColors } from '@/hooks/use-colors';
import type { Bar } from '@/model/list/stats.model';

const HEIGHT = 96;
/** More columns than this leave no room for a label on each. */
const MAX_LABELLED = 10;

/** Counts along a scale. The tallest column stands out. */
export function ColumnChart({ name, bars }: { name: string; bars: Bar[] }) {
  const colors = useColors();
  const most = Math.max(1, ...bars.map(({ value }) => value));
  const isLabelled = bars.length * Math.max(2, ...bars.map(({ label }) => label.length)) <= MAX_LABELLED * 2;
  const spoken = bars.flatMap(({ label, value }) => (value ? `${label}: ${value}` : [])).join(', ');
  const caption = (text: string | number | undefined) => (
    <Text variant="caption" color="quiet" center allowFontScaling={false} style={styles.caption}>
      {text}
    </Text>
  );
  return (
    <Column gap="xs" accessible role="img" aria-label={`${name}. ${spoken}`}>
      <View style={[styles.columns, { gap: isLabelled ? 4 : 1 }]}>
        {bars.map(({ label, value }) => (
          <View key={label} style={styles.column}>
            {isLabelled && value > 0 && caption(value < 1000 ? value : `${Math.round(value / 1000)}k`)}
            <View
              style={[
                styles.fill,
                {
                  height: Math.max(2, (value / most) * HEIGHT),
                  backgroundColor: value ? colors.accent : colors.line,
                },
                value > 0 && value < most && styles.lesser,
              ]}
            />
            {isLabelled && caption(label)}
          </View>
        ))}
      </View>
      {!isLabelled && (
        <View style={styles.ends}>
          {caption(bars[0]?.label)}
          {caption(bars.at(-1)?.label)}
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, gap: 2 },
  fill: { borderTopLeftRadius: 4, borderTopRightRadius: 4 },
  lesser: { opacity: 0.6 },
  caption: { fontSize: 11 },
  ends: { flexDirection: 'row', justifyContent: 'space-between' },
});
