import { StyleSheet, View } from 'react-native';

import { corners, type ColorRole } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

interface ProgressBarProps {
  /** From 0 to 1. */
  value: number;
  label: string;
  color?: ColorRole;
}

export function ProgressBar({ value, label, color = 'accent' }: ProgressBarProps) {
  const colors = useColors();
  const percent = Math.round(Math.min(1, Math.max(0, value || 0)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.line }]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { ...corners.pill, height: 6, overflow: 'hidden' },
  fill: { ...corners.pill, height: '100%' },
});
