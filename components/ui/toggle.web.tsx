import { StyleSheet, View } from 'react-native';

import { corners } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

/** Drawn, because the web's `Switch` is an input of its own and may not sit inside another control. */
export function Toggle({ on }: { on: boolean }) {
  const colors = useColors();
  return (
    <View style={[styles.track, on && styles.on, { backgroundColor: on ? colors.accent : colors.outline }]}>
      <View style={[styles.thumb, { backgroundColor: colors.panel }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { ...corners.pill, width: 44, padding: 3 },
  on: { alignItems: 'flex-end' },
  thumb: { ...corners.pill, width: 20, height: 20 },
});
