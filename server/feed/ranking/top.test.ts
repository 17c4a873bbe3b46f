import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { topOf } from './top.ts';

test('the top places are those that a full sort finds', async () => {
  const property = fc.property(
    fc.array(fc.nat(9), { maxLength: 40 }),
    fc.integer({ min: 1, max: 8 }),
    (scores, count) => {
      const admits = (place: number) => place % 3 > 0;
      const sorted = [...scores.keys()].filter(admits).sort((a, b) => scores[b] - scores[a]);
      assert.deepEqual(topOf(new Float32Array(scores), count, admits), sorted.slice(0, count));
    },
  );
  await fc.assert(property, { seed: 11, numRuns: 300 });
});
