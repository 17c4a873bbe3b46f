import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Ripple } from '@/components/ui/motion';
import { corners } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import type { NodeProgress } from '@/model/paths/path.util';

export function HereDot() {
  const { accent } = useColors();
  return (
    <>
      <Ripple style={[styles.halo, { backgroundColor: accent }]} />
      <View style={[styles.dot, styles.here, { backgroundColor: accent, boxShadow: `0 0 14px ${accent}` }]}>
        <Icon name="play-arrow" size={18} color="panel" />
      </View>
    </>
  );
}

/** A required node is a large ring, an optional one a small ring and a recap a diamond. Watched fills it. */
export function NodeDot({ progress: { node, state } }: { progress: NodeProgress }) {
  const { accent, panel, outline } = useColors();
  const isRequired = node.kind === 'required';
  const paint =
    state === 'watched'
      ? { backgroundColor: accent, borderColor: accent }
      : { backgroundColor: panel, borderColor: isRequired && state === 'open' ? accent : outline };
  return (
    <View style={[styles.dot, styles[node.kind], paint]}>
      {isRequired && state === 'watched' && <Icon name="check" size={16} color="panel" />}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: { ...corners.pill, alignItems: 'center', justifyContent: 'center' },
  here: { width: 28, height: 28 },
  halo: { ...corners.pill, position: 'absolute', width: 42, height: 42, opacity: 0.2 },
  required: { width: 24, height: 24, borderWidth: 3 },
  optional: { width: 14, height: 14, borderWidth: 2 },
  recap: { width: 12, height: 12, borderWidth: 2, borderRadius: 2, transform: [{ rotate: '45deg' }] },
});
