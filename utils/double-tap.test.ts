import assert from 'node:assert/strict';
import { test } from 'node:test';

import { guardSpot, isSecondTap } from './double-tap.util.ts';

const tap = (pageX: number, timestamp: number): any => ({ nativeEvent: { pageX, pageY: 300, timestamp } });

test('on a phone, only a quick tap at the same spot is a second tap', () => {
  guardSpot(tap(100, 5000));
  assert.deepEqual([tap(108, 5150), tap(160, 5150), tap(100, 5500), undefined].map(isSecondTap), [
    true,
    false,
    false,
    false,
  ]);
});
