import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { fakeTitle } from '../../model/testing/fake-title.ts';
import { Catalog } from '../catalog/catalog.ts';
import { exposureOf } from '../catalog/exclusions.util.ts';
import { atOnce } from '../steps.ts';
import { describeViewer, noTaste, reviseTaste } from './describe-viewer.ts';
import { NO_FAVOURITES, ratingsByTrait } from './taste.util.ts';
import type { Listing } from './viewer-list.ts';
import type { ViewerTaste } from './viewer-taste.ts';

const facts = (malId: number) => ({
  startDate: `${2000 + malId}-01-01`,
  genres: [['Action'], ['Drama', 'Action'], ['Comedy']][malId % 3],
  studios: [`Studio ${malId % 2}`],
});
const catalog = new Catalog(1, [
  fakeTitle(1, {
    ...facts(1),
    links: [
      ['sequel', 2],
      ['summary', 3],
      ['alternative_version', 4],
    ],
  }),
  fakeTitle(2, { ...facts(2), links: [['prequel', 1]] }),
  fakeTitle(3, { ...facts(3), format: 'movie', links: [['full_story', 1]] }),
  fakeTitle(4, facts(4)),
  fakeTitle(5, facts(5)),
  fakeTitle(6, { ...facts(6), adult: true }),
]);

const titleId = fc.constantFrom(...catalog.titles.map(({ id }) => id));
const standing = fc.record({
  status: fc.constantFrom('watching', 'planned', 'completed', 'dropped'),
  rating: fc.option(fc.integer({ min: 1, max: 10 })),
});
const revision = fc.record({
  changes: fc.array(fc.tuple(titleId, fc.option(standing)), { maxLength: 3 }),
  dismissed: fc.uniqueArray(titleId, { maxLength: 2 }),
});

const plain = (taste: ViewerTaste) => ({ ...taste, history: { ...taste.history, statuses: null } });

test('a revised taste is the taste of the whole list, and leaves the earlier one as it was', async () => {
  const holds = fc.property(fc.array(revision, { maxLength: 8 }), (revisions) => {
    const listings = new Map<string, Listing>();
    let known = noTaste(catalog);
    for (const { changes, dismissed } of revisions) {
      const before = describeViewer(catalog, [...listings.values()], NO_FAVOURITES, known.dismissed);
      for (const [id, change] of changes) {
        if (change) listings.set(id, { titleId: id, ...change });
        else listings.delete(id);
      }
      const changed = changes.map(([id]) => id);
      const revised = atOnce(reviseTaste(known, { listings, dismissed, favourites: NO_FAVOURITES }, changed));
      const list = [...listings.values()];
      assert.deepEqual(plain(known), plain(before));
      assert.deepEqual(plain(revised), plain(describeViewer(catalog, list, NO_FAVOURITES, dismissed)));
      const history = exposureOf(list, (id) => catalog.placement(id), dismissed);
      assert.deepEqual(plain(revised), plain({ ...revised, history }));
      for (const { id } of catalog.titles)
        assert.equal(revised.history.statuses.get(id), history.statuses.get(id));
      assert.deepEqual(revised.ratings, ratingsByTrait(revised.entries));
      known = revised;
    }
  });
  await fc.assert(holds, { seed: 1, numRuns: 300 });
});
