import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { misnumberedEpisodes } from './episode-numbering.util.ts';

const run = (first: number, last: number) =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);

test("a second season's second episode is not number 27, whatever the season's length", () => {
  for (const count of [12, 25, 26]) assert.deepEqual(misnumberedEpisodes([1, 27], count), [27]);
});

test('a season numbered on from the one before is wrong throughout', () => {
  assert.deepEqual(misnumberedEpisodes(run(26, 37), 12), run(26, 37));
  assert.deepEqual(misnumberedEpisodes(run(13, 36), 24), run(13, 36));
});

test('bonus episodes that follow the last counted one stand, also after a gap further up', () => {
  assert.deepEqual(misnumberedEpisodes(run(1, 12), 6), []);
  assert.deepEqual(misnumberedEpisodes([1, 2, 11, 12, 13, 15], 12), [15]);
});

test('a part of a list stands within the count, or where there is no count', () => {
  assert.deepEqual(misnumberedEpisodes(run(2, 13), 13), []);
  assert.deepEqual(misnumberedEpisodes([549, 1466], null), []);
});

test('what is left after a refusal is never refused, in any order', async () => {
  const number = fc.integer({ min: 1, max: 12 });
  const property = fc.property(fc.uniqueArray(number), number, (numbers, count) => {
    const refused = misnumberedEpisodes(numbers, count);
    const kept = numbers.filter((episode) => !refused.includes(episode));
    assert.deepEqual(misnumberedEpisodes(kept.reverse(), count), []);
  });
  await fc.assert(property, { seed: 1, numRuns: 500 });
});
