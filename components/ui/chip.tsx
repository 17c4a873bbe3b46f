import { StyleSheet, View } from 'react-native';

import { corners, space, tones, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A short fact to read, not to tap. */
export function Chip({ label, tone = 'neutral', icon }: ChipProps) {
  const colors = useColors();
  const { ink, ground } = tones[tone];
  return (
    <View style={[styles.chip, { backgroundColor: colors[ground] }]}>
      {icon && <Icon name={icon} size={14} color={ink} />}
      <Text variant="caption" color={ink} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

interface ChoiceChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  /** `radio` where only one of a set can be chosen. */
  role?: 'checkbox' | 'radio';
  disabled?: boolean;
}

export function ChoiceChip({ label, selected, role = 'checkbox', ...rest }: ChoiceChipProps) {
  const colors = useColors();
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={selected}
      style={[
        styles.choice,
        {
          backgroundColor: selected ? colors.tint : colors.group,
          borderColor: selected ? colors.tint : colors.line,
        },
      ]}
      {...rest}
    >
      <Text variant="label" color={selected ? 'onTint' : 'text'} center>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    borderRadius: 12,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
  },
  label: { flexShrink: 1 },
  choice: {
    ...corners.pill,
    borderWidth: 1,
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: space.md,
  },
});
