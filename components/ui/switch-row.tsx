import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';

import { Text } from './text';
import { Toggle } from './toggle';
import { Touchable } from './touchable';

interface SwitchRowProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  /** Without side padding, for use outside a group. */
  flush?: boolean;
}

export function SwitchRow({ label, detail, value, onChange, disabled, flush }: SwitchRowProps) {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, !flush && styles.padded]}
    >
      <View style={styles.words}>
        <Text>{label}</Text>
        {!!detail && (
          <Text variant="small" color="quiet">
            {detail}
          </Text>
        )}
      </View>
      <Toggle on={value} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  padded: { minHeight: 52, paddingHorizontal: space.md, paddingVertical: space.sm },
  words: { flex: 1 },
});
