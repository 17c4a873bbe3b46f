import assert from 'node:assert/strict';
import { test } from 'node:test';

import { placeTitles } from './franchise.util.ts';
import { fakeTitle } from '../../model/testing/fake-title.ts';

const placed = placeTitles([
  fakeTitle(1, { name: 'Paper Comets', startDate: '2020' }),
  fakeTitle(2, { name: 'Paper Comets Season 2', startDate: '2022', popularity: 9_000_000 }),
  fakeTitle(3, { name: 'Paper Comets: 3rd Season Part 1', startDate: '2024' }),
  fakeTitle(4, { name: 'Paper Comets Season 2 Specials', startDate: '2023', format: 'special' }),
  fakeTitle(5, { name: 'Paper Comets of Winter', startDate: '2025' }),
  fakeTitle(6, { name: 'Lone Season 2', startDate: '2025' }),
]);

test('a later season with no links is a sequel all the same, and never the entry', () => {
  assert.deepEqual(placed.get('mal-3'), {
    franchiseId: 'mal-1',
    role: 'main',
    requires: ['mal-1', 'mal-2'],
    isEntry: false,
  });
  assert.deepEqual([placed.get('mal-1').isEntry, placed.get('mal-2').isEntry], [true, false]);
});

test('its specials hang on the franchise, and look-alike names stay apart', () => {
  assert.deepEqual([placed.get('mal-4').franchiseId, placed.get('mal-4').role], ['mal-1', 'side']);
  assert.deepEqual([placed.get('mal-5').franchiseId, placed.get('mal-6').franchiseId], ['mal-5', 'mal-6']);
});
