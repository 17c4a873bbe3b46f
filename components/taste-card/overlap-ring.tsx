import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '@/components/ui/text';
import { useColors } from '@/hooks/use-colors';

const SIZE = 132;
const STROKE = 12;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: (SIZE - STROKE) / 2, strokeWidth: STROKE, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

export function OverlapRing({ percent }: { percent: number }) {
  const colors = useColors();
  return (
    <View style={styles.ring}>
      <View aria-hidden style={styles.drawing}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...RING} stroke={colors.accentGround} />
          {percent > 0 && (
            <Circle
              {...RING}
              stroke={colors.accent}
              strokeLinecap="round"
              strokeDasharray={[(CIRCUMFERENCE * percent) / 100, CIRCUMFERENCE]}
            />
          )}
        </Svg>
      </View>
      <Text variant="title" maxFontSizeMultiplier={1.1}>{`${percent}%`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
