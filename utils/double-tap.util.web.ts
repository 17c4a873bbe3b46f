import type { GestureResponderEvent } from 'react-native';

import { DOUBLE_TAP_MS, TOUCH_SIZE } from '@/constants/theme';

/** In a browser a second tap never reaches a control: `guardSpot` has covered its place. */
export const isSecondTap = (): boolean => false;

export function guardSpot(event?: GestureResponderEvent): void {
  const click: unknown = event?.nativeEvent;
  // A press by keyboard or screen reader has no place.
  if (!(click instanceof MouseEvent) || !click.detail) return;
  const cover = document.createElement('div');
  Object.assign(cover.style, {
    position: 'fixed',
    zIndex: 2 ** 31 - 1,
    left: `${click.clientX - TOUCH_SIZE / 2}px`,
    top: `${click.clientY - TOUCH_SIZE / 2}px`,
    width: `${TOUCH_SIZE}px`,
    height: `${TOUCH_SIZE}px`,
    borderRadius: '50%',
    touchAction: 'manipulation',
  });
  // The focus stays where the first tap put it.
  cover.addEventListener('mousedown', (press) => press.preventDefault());
  document.body.append(cover);
  // From the next frame, since a slow device may spend the whole wait on drawing it.
  requestAnimationFrame(() => setTimeout(() => cover.remove(), DOUBLE_TAP_MS));
}
