import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/hooks/use-colors';

/** A stretch of the path: travelled, still to come, or past its ends. */
export type Stretch = 'behind' | 'ahead' | 'none';

const WIDTH = 48;
const LINE = 4;

function Line({ stretch }: { stretch: Stretch }) {
  const { accent } = useColors();
  const glow = { backgroundColor: accent, boxShadow: `0 0 10px ${accent}` };
  return <View style={[styles.line, glow, styles[stretch]]} />;
}

interface RailProps {
  above: Stretch;
  below?: Stretch;
  /** Stands on the line, halfway down. */
  children?: ReactNode;
}

/** One row's piece of the glowing line. */
export function Rail({ above, below = above, children }: RailProps) {
  return (
    <View aria-hidden style={styles.rail}>
      <Line stretch={above} />
      <Line stretch={below} />
      <View style={styles.stop}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { width: WIDTH, alignItems: 'center' },
  line: { flex: 1, width: LINE },
  behind: { opacity: 1 },
  ahead: { opacity: 0.35 },
  none: { opacity: 0 },
  stop: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
