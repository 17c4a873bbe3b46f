import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { eq } from 'drizzle-orm';

import { show, startTestServer } from '../testing/test-server.ts';
import { catalogIndex } from './catalog-index.ts';
import { CatalogStore } from './catalog-store.ts';
import { titles } from './catalog.tables.ts';

const server = await startTestServer({
  titles: Array.from({ length: 2100 }, (_, index) => show(index + 1, { genres: ['Drama'] })),
});
after(() => server.stop());

test('a snapshot brought up to date equals one read afresh, and shares the titles that did not change', async () => {
  const { db, catalog, now } = server.ctx;
  const before = catalog.current;
  await db.delete(titles).where(eq(titles.malId, 3));
  await server.addToCatalog({
    titles: [show(2, { name: 'Renamed', episodeMinutes: 23.5 }), show(2500)],
    episodes: [{ malId: 1, number: 13, airsAt: '2999-01-01T00:00:00Z' }],
  });

  const fresh = new CatalogStore(db, now);
  await fresh.refresh();
  assert.deepEqual(catalog.current.titles, fresh.current.titles);
  assert.equal(catalog.current.titles.length, 2100);
  assert.equal(catalog.current.title('mal-2').episodeMinutes, 23.5);
  assert.equal(catalog.current.title('mal-1').lastListedEpisode, 13);
  assert.equal(before.title('mal-2').name, 'Show 2');
  assert.equal(catalog.current.title('mal-4'), before.title('mal-4'));
});

test('an index is built before its snapshot is swapped in, and only once', async () => {
  const { catalog } = server.ctx;
  const wasCurrent: boolean[] = [];
  const sizeOf = catalogIndex(function* (snapshot) {
    yield;
    wasCurrent.push(snapshot === catalog.current);
    return snapshot.titles.length;
  });
  await server.addToCatalog({ titles: [show(3000)] });
  assert.deepEqual(wasCurrent, [false]);
  assert.equal(sizeOf(catalog.current), catalog.current.titles.length);
  assert.deepEqual(wasCurrent, [false]);
});
