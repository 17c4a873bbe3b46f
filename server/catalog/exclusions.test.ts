import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { exposureOf, isSuggestible } from './exclusions.util.ts';
import { placementsOf } from './testing/placed.ts';
import { listStatusSchema, type ListStatus } from '../../model/list/list.model.ts';
import { fakeTitle } from '../../model/testing/fake-title.ts';

const NOW = new Date('2026-01-01');
const SEASONS = [1, 2, 3, 4];
const [FILM, ADULT, MUSIC, PROMO, UNAIRED, OTHER] = [5, 6, 7, 8, 9, 10];
const titles = [
  ...SEASONS.map((season) =>
    fakeTitle(season, { startDate: `201${season}`, links: [['prequel', season - 1]] }),
  ),
  fakeTitle(FILM, { format: 'movie', links: [['parent_story', 1]] }),
  fakeTitle(ADULT, { adult: true }),
  fakeTitle(MUSIC, { format: 'music' }),
  fakeTitle(PROMO, { format: 'promo' }),
  fakeTitle(UNAIRED, { status: 'upcoming', startDate: '2026-04' }),
  fakeTitle(OTHER),
];
const placements = placementsOf(titles);

function suggestible(list: Record<number, ListStatus>, dismissed: string[] = []): number[] {
  const entries = Object.entries(list).map(([malId, status]) => ({ titleId: `mal-${malId}`, status }));
  const history = exposureOf(entries, (id) => placements.get(id), dismissed);
  return titles
    .filter((title) => isSuggestible(title, placements.get(title.id)!, history, NOW))
    .map(({ malId }) => malId);
}

test('a dropped first season takes its sequel and its film with it', () => {
  assert.deepEqual(suggestible({ 1: 'dropped' }), [OTHER]);
});

test('a dropped film leaves the next season open', () => {
  assert.deepEqual(suggestible({ 1: 'completed', [FILM]: 'dropped' }), [2, OTHER]);
});

test('a planned fourth season is not offered during the first', () => {
  assert.deepEqual(suggestible({ 1: 'watching', 4: 'planned' }), [OTHER]);
});

test('"Not interested" covers the whole franchise', () => {
  assert.deepEqual(suggestible({}, ['mal-1']), [OTHER]);
});

test('no list opens a listed, barred or out-of-order title', async () => {
  const status = fc.constantFrom(...listStatusSchema.options);
  const lists = fc.array(fc.tuple(fc.integer({ min: 1, max: 10 }), status)).map(Object.fromEntries);
  const property = fc.property(lists, (list) => {
    const offered = suggestible(list);
    for (const malId of offered) {
      assert.equal(list[malId] ?? 'planned', 'planned');
      assert.ok(![ADULT, MUSIC, PROMO, UNAIRED].includes(malId));
      if (malId <= FILM) assert.ok(SEASONS.every((season) => list[season] !== 'dropped'));
      if (malId < FILM)
        assert.ok(SEASONS.slice(0, malId - 1).every((season) => list[season] === 'completed'));
    }
    assert.equal(offered.includes(OTHER), (list[OTHER] ?? 'planned') === 'planned');
  });
  await fc.assert(property, { seed: 5, numRuns: 500 });
});
