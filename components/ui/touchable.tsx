import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { TOUCH_SIZE } from '@/constants/theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: large enough for a thumb, and dimmed while pressed. */
export function Touchable({ style, disabled, ...rest }: TouchableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
