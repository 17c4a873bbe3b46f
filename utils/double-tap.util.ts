import type { GestureResponderEvent } from 'react-native';

import { DOUBLE_TAP_MS, TOUCH_SIZE } from '../constants/theme.ts';

let last: { x: number; y: number; at: number } | undefined;

/** Whether a tap is the second half of a double tap, which was meant for what the first one hit. */
export function isSecondTap(event?: GestureResponderEvent): boolean {
  const { pageX = NaN, pageY = NaN, timestamp = NaN } = event?.nativeEvent ?? {};
  if (!last || !(Math.abs(timestamp - last.at) < DOUBLE_TAP_MS)) return false;
  return Math.hypot(pageX - last.x, pageY - last.y) <= TOUCH_SIZE / 2;
}

/** Makes a tap at the same spot count for nothing, for a moment. */
export function guardSpot(event?: GestureResponderEvent): void {
  const { pageX = NaN, pageY = NaN, timestamp = NaN } = event?.nativeEvent ?? {};
  last = { x: pageX, y: pageY, at: timestamp };
}
