import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { premiseOf } from './premises.ts';

test('a premise takes sentences until they make a line, and cuts a long one at a word', () => {
  assert.equal(
    premiseOf('Crime is timeless.\n\nDr. Orsk and Monkey D. Luffy sail the "Grand Line." One of them dies.'),
    'Crime is timeless. Dr. Orsk and Monkey D. Luffy sail the "Grand Line."',
  );
  assert.match(premiseOf('A wanderer, '.repeat(30)), /^(A wanderer, )+A( wanderer)?…$/);
});

test('a premise is one short line from the very start of the synopsis', async () => {
  const synopsis = fc.array(fc.constantFrom('word', 'end.', 'Dr.', '鬼滅', '😀😀😀', ' ', ' ', '\n'), {
    size: 'large',
  });
  const property = fc.property(synopsis, (pieces) => {
    const premise = premiseOf(pieces.join(''));
    assert.ok(premise.length <= 140 && premise.isWellFormed());
    assert.ok(pieces.join('').replace(/\s+/g, ' ').trim().startsWith(premise.replace(/…$/, '')));
  });
  await fc.assert(property, { seed: 5, numRuns: 300 });
});
