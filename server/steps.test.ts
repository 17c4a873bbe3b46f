import assert from 'node:assert/strict';
import { test } from 'node:test';

import { gradually, SharedWork } from './steps.ts';

/** Each step outlasts a slice. */
function* slow(count: number, visit: (step: number) => unknown) {
  for (let step = 0; step < count; step++) {
    for (const end = performance.now() + 1; performance.now() < end;);
    visit(step);
    yield;
  }
  return count;
}

test('short work is not kept waiting by long work, and a failure ends only its own', async () => {
  const ended: string[] = [];
  const outcomes = await Promise.allSettled([
    gradually(slow(200, () => {})).finally(() => ended.push('long')),
    gradually(slow(9, (step) => assert.ok(step < 3))),
    gradually(slow(5, () => {})).finally(() => ended.push('short')),
  ]);
  assert.deepEqual(ended, ['short', 'long']);
  assert.deepEqual(
    outcomes.map((outcome: any) => outcome.value ?? outcome.status),
    [200, 'rejected', 5],
  );
});

test('shared work is done once, also when a caller cannot wait for it', async () => {
  const done: number[] = [];
  const work = new SharedWork(() => slow(4, (step) => done.push(step)));
  const patient = gradually(work.finish());
  assert.deepEqual([work.value, await patient, done], [4, 4, [0, 1, 2, 3]]);
});
