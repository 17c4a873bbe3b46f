import { router } from 'expo-router';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Button } from '@/components/ui/button';
import { Inline } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { corners, space } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useProfile } from '@/hooks/use-profile';

/** Where an advertisement would stand. Pro has none. */
export function AdSlot({ style }: { style?: StyleProp<ViewStyle> }) {
  const colors = useColors();
  if (useProfile().data?.plan !== 'free') return null;
  return (
    <Inline wrap style={[styles.slot, { borderColor: colors.line }, style]}>
      <Text variant="small" color="quiet">
        Ad space
      </Text>
      <Button compact variant="plain" label="Hide with Pro" onPress={() => router.push('/plan')} />
    </Inline>
  );
}

const styles = StyleSheet.create({
  slot: {
    ...corners.group,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    justifyContent: 'space-between',
    paddingLeft: space.md,
    paddingVertical: space.xs,
  },
});
