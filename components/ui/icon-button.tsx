import { StyleSheet } from 'react-native';

import { corners } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { buttonLooks } from './button';
import { Icon, type IconName } from './icon';
import { Touchable, type TouchableProps } from './touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  variant?: keyof typeof buttonLooks;
}

export function IconButton({ icon, label, variant = 'neutral', style, ...rest }: IconButtonProps) {
  const colors = useColors();
  const { ink, ground } = buttonLooks[variant];
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, ground && { backgroundColor: colors[ground] }, style]}
      {...rest}
    >
      <Icon name={icon} color={ink} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { ...corners.pill, alignItems: 'center', justifyContent: 'center' },
});
