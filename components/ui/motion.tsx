import type { ViewProps } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { RIPPLE } from '@/constants/motion';

export { useReducedMotion };

/** Spreads and fades for ever, unless the viewer has asked for less motion. */
export function Ripple({ style }: Pick<ViewProps, 'style'>) {
  const isStill = useReducedMotion();
  return <Animated.View style={[style, !isStill && { ...RIPPLE.timing, animationName: RIPPLE.frames }]} />;
}
