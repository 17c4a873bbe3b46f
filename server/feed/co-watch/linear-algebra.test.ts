import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { invert } from './linear-algebra.ts';

const SIZE = 37;
const places = [...Array(SIZE).keys()];

test('the inverse times the matrix is the identity', async () => {
  const property = fc.property(fc.array(fc.subarray(places), { maxLength: 20 }), (lists) => {
    const matrix = new Float64Array(SIZE * SIZE);
    for (const row of places) matrix[row * SIZE + row] = 3;
    for (const list of lists)
      for (const row of list) for (const column of list) matrix[row * SIZE + column]++;
    const inverse = invert(matrix, SIZE);
    for (const row of places) {
      for (const column of places) {
        const product = places.reduce(
          (sum, inner) => sum + matrix[row * SIZE + inner] * inverse[inner * SIZE + column],
          0,
        );
        assert.ok(Math.abs(product - Number(row === column)) < 1e-4);
      }
    }
  });
  await fc.assert(property, { seed: 11, numRuns: 30 });
});
