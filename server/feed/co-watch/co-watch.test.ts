import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { Ease } from './ease.ts';
import { countPairs } from './fit.ts';
import { invertWithRidge, topOf } from './linear-algebra.ts';

const SEEDED = { seed: 11, numRuns: 30 };
const SIZE = 37;
const RIDGE = 3;
const places = [...Array(SIZE).keys()];
const lists = fc.array(
  fc.subarray(places).map((columns) => new Uint16Array(columns)),
  { minLength: 1, maxLength: 20 },
);

function countsOf(sets: Uint16Array[]) {
  const together = countPairs(sets, SIZE);
  return {
    size: SIZE,
    listCount: sets.length,
    together,
    precision: invertWithRidge(together, SIZE, RIDGE),
    facts: [],
  };
}

test('the inverse times the ridged matrix is the identity', async () => {
  const property = fc.property(lists, (sets) => {
    const { together, precision } = countsOf(sets);
    for (const row of places) {
      for (const column of places) {
        const product = places.reduce(
          (sum, inner) => sum + together[row * SIZE + inner] * precision[inner * SIZE + column],
          0,
        );
        assert.ok(Math.abs(product + RIDGE * precision[row * SIZE + column] - Number(row === column)) < 1e-4);
      }
    }
  });
  await fc.assert(property, SEEDED);
});

test('leaving a list out gives the weights of a model trained without it', async () => {
  const property = fc.property(lists, ([left, ...rest]) => {
    const [derived, retrained] = [new Ease(countsOf([left, ...rest]), left), new Ease(countsOf(rest))];
    for (const from of places) {
      for (const to of places)
        assert.ok(Math.abs(derived.weight(from, to) - retrained.weight(from, to)) < 1e-3);
    }
  });
  await fc.assert(property, SEEDED);
});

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
  await fc.assert(property, { ...SEEDED, numRuns: 300 });
});
