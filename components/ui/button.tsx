import { ActivityIndicator, StyleSheet } from 'react-native';

import { corners, space, type ColorRole } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

export const buttonLooks = {
  filled: { ink: 'onTint', ground: 'tint' },
  tinted: { ink: 'accent', ground: 'accentGround' },
  neutral: { ink: 'text', ground: 'group' },
  danger: { ink: 'danger', ground: 'dangerGround' },
  plain: { ink: 'accent', ground: null },
  filledOnArt: { ink: 'artInk', ground: 'onArt' },
  plainOnArt: { ink: 'onArt', ground: null },
} as const satisfies Record<string, { ink: ColorRole; ground: ColorRole | null }>;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof buttonLooks;
  icon?: IconName;
  /** Shows a spinner and takes no presses. */
  busy?: boolean;
  compact?: boolean;
}

export function Button({
  label,
  variant = 'tinted',
  icon,
  busy,
  compact,
  disabled,
  style,
  ...rest
}: ButtonProps) {
  const colors = useColors();
  const { ink, ground } = buttonLooks[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, !compact && styles.roomy, ground && { backgroundColor: colors[ground] }, style]}
      {...rest}
    >
      {busy && <ActivityIndicator aria-hidden size="small" color={colors[ink]} />}
      {icon && !busy && <Icon name={icon} size={20} color={ink} />}
      <Text variant={compact ? 'label' : 'strong'} color={ink} center style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...corners.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  roomy: { minHeight: 48, paddingHorizontal: 20 },
  label: { flexShrink: 1 },
});
