import { Switch, View } from 'react-native';

import { useColors } from '@/hooks/use-colors';

/** The picture of a switch. The row around it takes the press and speaks for it. */
export function Toggle({ on }: { on: boolean }) {
  const colors = useColors();
  return (
    <View aria-hidden pointerEvents="none">
      <Switch value={on} trackColor={{ true: colors.accent }} />
    </View>
  );
}
