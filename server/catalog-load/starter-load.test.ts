import assert from 'node:assert/strict';
import { join } from 'node:path';
import { after, beforeEach, test } from 'node:test';

import { catalogVersion } from '../catalog/catalog.tables.ts';
import { startUpgradedServer } from '../testing/released.ts';
import { readJsonLines } from '../testing/shared-data.ts';
import { show, startTestServer } from '../testing/test-server.ts';
import { loadCatalog } from './catalog-loader.ts';
import { needsStarter, STARTER } from './starter.ts';
import { catalogFolder, emptyCatalog } from './testing/catalog-folder.ts';

const server = await startTestServer();
const { ctx } = server;
after(() => server.stop());
beforeEach(async () => {
  await emptyCatalog(ctx.db);
  await ctx.db.update(catalogVersion).set({ starterDigest: null });
  await server.addToCatalog({});
});

test('the starter is due for an empty catalogue and after an earlier starter, but not for a loaded one', async () => {
  assert.equal(await needsStarter(ctx), true);
  await loadCatalog(ctx, catalogFolder({ titles: [show(1)] }));
  assert.equal(await needsStarter(ctx), false);
  await ctx.db.update(catalogVersion).set({ starterDigest: 'earlier' });
  assert.equal(await needsStarter(ctx), true);
  await loadCatalog(ctx, STARTER);
  assert.equal(await needsStarter(ctx), false);
});

test("an install of 1.0.0 gets today's starter in place of its own, and keeps its other titles", async (t) => {
  const old = await startUpgradedServer('dump');
  t.after(old.stop);
  assert.equal(await needsStarter(old.ctx), true);
  await loadCatalog(old.ctx, STARTER);
  await loadCatalog(ctx, STARTER);
  for (const title of ctx.catalog.current.titles)
    assert.deepEqual(old.ctx.catalog.current.find(title.id), title);
  assert.ok(old.ctx.catalog.current.find('mal-900001'));
});

test("the starter fills a real title's gaps, and changes none of its facts or episodes", async () => {
  const [{ malId }] = readJsonLines(join(STARTER, 'episodes.jsonl'));
  const written = readJsonLines(join(STARTER, 'titles.jsonl')).find((row) => row.malId === malId);
  await server.addToCatalog({
    titles: [show(malId, { episodeCount: 1, genres: ['Real'], synopsis: 'As the source tells it.' })],
    episodes: [{ malId, number: 1, seedTag: 'mixed' }],
  });
  await loadCatalog(ctx, STARTER);

  const { genres, episodeCount, lastListedEpisode, studios } = ctx.catalog.current.title(`mal-${malId}`);
  assert.deepEqual([genres, episodeCount, lastListedEpisode, studios], [['Real'], 1, 1, written.studios]);
  const viewer = await server.signIn();
  await viewer.sync('list', [{ titleId: `mal-${malId}`, status: 'completed' }]);
  assert.equal((await viewer.get(`/titles/mal-${malId}`)).synopsis, 'As the source tells it.');
});

test("fans' pairs and similar titles load apart, and outlast a file that has none", async () => {
  const pairsOf = () => {
    const { fanPairs, similar } = ctx.catalog.current.title('mal-1');
    return { fanPairs, similar };
  };
  const expected = { fanPairs: [{ titleId: 'mal-2', votes: 7 }], similar: ['mal-4', 'mal-3'] };
  const paired = show(1, { fanPairs: [{ malId: 2, votes: 7 }], similar: [4, 3] });
  await loadCatalog(ctx, catalogFolder({ titles: [paired] }));
  assert.deepEqual(pairsOf(), expected);
  await loadCatalog(ctx, catalogFolder({ titles: [show(1, { name: 'Renamed' })] }));
  assert.deepEqual(pairsOf(), expected);
});

test('a synopsis with entities is served as plain text', async () => {
  const titles = [show(1, { name: 'Tom &amp; Rin', synopsis: '<i>&lt;Infinite Dendrogram&gt;</i>' })];
  await loadCatalog(ctx, catalogFolder({ titles }));
  const { name, synopsis } = await (await server.signIn()).get('/titles/mal-1');
  assert.deepEqual([name, synopsis], ['Tom & Rin', '<Infinite Dendrogram>']);
});

test('starter titles are found by Japanese name, romaji and abbreviation', async () => {
  await loadCatalog(ctx, STARTER);
  const viewer = await server.signIn();
  const wanted = { 鬼滅の刃: 'mal-38000', shingeki: 'mal-16498', JJK: 'mal-40748', FMAB: 'mal-5114' };
  for (const [words, id] of Object.entries(wanted)) {
    const { results } = await viewer.get(`/search?q=${encodeURIComponent(words)}`);
    assert.equal(results[0].title.id, id, words);
  }
});
