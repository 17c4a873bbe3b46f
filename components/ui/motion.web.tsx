// A browser runs the animation by itself, and the library would be a fifth of the web bundle.
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { RIPPLE } from '@/constants/motion';

export const useReducedMotion = (): boolean => matchMedia('(prefers-reduced-motion: reduce)').matches;

export function Ripple({ style }: Pick<ViewProps, 'style'>) {
  const isStill = useReducedMotion();
  return <View style={[style, !isStill && styles.ripple]} />;
}

const styles = StyleSheet.create({
  ripple: { ...RIPPLE.timing, animationKeyframes: [RIPPLE.frames] } as ViewStyle,
});
