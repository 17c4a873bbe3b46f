import assert from 'node:assert/strict';
import { test } from 'node:test';

import { findRegions, regionName } from './regions.util.ts';

test('a country comes first for its everyday names, its own name and its codes', () => {
  const names = {
    US: ['USA', 'U.S.A.', 'us', 'America', 'united states'],
    GB: ['UK', 'England', 'Scotland', 'britain'],
    DE: ['Deutschland', 'germ'],
    NL: ['Holland'],
    JP: ['日本', 'JPN'],
    IE: ['Ireland'],
  };
  for (const [code, typed] of Object.entries(names)) {
    for (const text of typed) assert.equal(findRegions(text)[0], code, text);
  }
});

test('no text lists every country by name, and nonsense none', () => {
  assert.deepEqual(findRegions('').slice(0, 3).map(regionName), ['Afghanistan', 'Aland', 'Albania']);
  assert.deepEqual(findRegions('qqq'), []);
});
