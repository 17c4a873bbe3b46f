import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { corners, space } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

interface SetUpStepProps {
  number: number;
  text: string;
  children?: ReactNode;
}

export function SetUpStep({ number, text, children }: SetUpStepProps) {
  const colors = useColors();
  return (
    <Column>
      <View style={styles.line}>
        <View style={[styles.badge, { backgroundColor: colors.accentGround }]}>
          <Text variant="label" color="accent">
            {number}
          </Text>
        </View>
        <Text style={styles.text}>{text}</Text>
      </View>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  badge: { ...corners.pill, minWidth: 24, minHeight: 24, alignItems: 'center', justifyContent: 'center' },
  text: { flex: 1 },
});
