import assert from 'node:assert/strict';
import { test } from 'node:test';

import { inAccountTurn, MAX_WAITING } from './turns.ts';

test("an account's calls wait for each other and for nobody else's, and too many are refused", async () => {
  const { promise: held, resolve: release } = Promise.withResolvers<void>();
  let begun = 0;
  const first = inAccountTurn('a', 'list', () => held.then(() => Promise.reject(new Error('failed'))));
  const waiting = Array.from({ length: MAX_WAITING }, () => inAccountTurn('a', 'list', () => begun++));

  await assert.rejects(
    inAccountTurn('a', 'list', () => begun++),
    { status: 429 },
  );
  assert.equal(await inAccountTurn('b', 'list', () => 'served'), 'served');
  assert.equal(await inAccountTurn('a', 'stats', () => 'served'), 'served');
  assert.equal(begun, 0);

  release();
  await assert.rejects(first, /failed/);
  assert.deepEqual(await Promise.all(waiting), [...waiting.keys()]);
  assert.equal(await inAccountTurn('a', 'list', () => 'served'), 'served');
});
