import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { TOUCH_SIZE } from '@/constants/theme';
import { guardSpot, isSecondTap } from '@/utils/double-tap.util';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** For a control that is meant to be tapped quickly and stays where it is, such as a stepper. */
  repeatable?: boolean;
}

/**
 * The base of every control: large enough for a thumb, and dimmed while pressed. A double tap counts once,
 * whatever has come under the finger in between.
 */
export function Touchable({ style, disabled, repeatable, onPress, ...rest }: TouchableProps) {
  const press: PressableProps['onPress'] = (event) => {
    if (isSecondTap(event)) return;
    if (!repeatable) guardSpot(event);
    onPress?.(event);
  };
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={press}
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
