import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import { catalogDigest, catalogFolder } from '../catalog-load/testing/catalog-folder.ts';
import { importRows, listOf, skippedNames } from '../import/testing/imports.ts';
import { signIn } from '../testing/api-client.ts';
import { runCli, spawnServer } from '../testing/server-process.ts';
import { createTestDatabase } from '../testing/test-database.ts';
import { show } from '../testing/test-server.ts';
import { syncCatalog } from './catalog-sync.service.ts';
import { anime, episode, failure, startMockJikan } from './testing/mock-jikan.ts';
import { SILENCE } from './testing/mock-source.ts';
import { startSyncRig } from './testing/sync-rig.ts';

const { server, ctx, source, sync, passDays } = await startSyncRig(startMockJikan, (CATALOG_URL) => ({
  CATALOG_URL,
}));

const upTo = (last: number) => Array.from({ length: last }, (_, index) => index + 1);
const ranking = (size: number) => upTo(size).map((id) => anime(id, { members: 10_000 - id }));
const paths = () => source.requests.map(({ path }) => path);
const NO_WAIT = { 'retry-after': '0' };

test('with no address set, nothing is fetched', async () => {
  await assert.rejects(syncCatalog(ctx), /There is no source to sync from/);
});

test('titles come most popular first, a prequel right after its sequel, and summaries later', async () => {
  const relations = [{ relation: 'Prequel', entry: [{ mal_id: 99, type: 'anime' }] }];
  source.shows = [...ranking(30).reverse(), anime(99, { members: 5 })];
  Object.assign(source.shows[29], { relations, episodeList: [episode(1)] });
  await sync();
  assert.deepEqual(source.fetchedTitles(), [1, 99, ...upTo(30).slice(1)]);
  assert.equal(paths().at(-1), '/anime/1/episodes/1');
});

test('a stopped run publishes what it has, the next goes on from there, and a third has nothing to do', async () => {
  source.shows = ranking(30);
  const stop = new AbortController();
  const stopped = await sync({
    signal: stop.signal,
    onProgress: ({ titles }) => titles === 10 && stop.abort(),
  });
  assert.deepEqual([ctx.catalog.current.titles.length, stopped.waiting, stopped.failures], [10, 16, 0]);

  await sync();
  assert.deepEqual(source.fetchedTitles(), upTo(30));
  const { version } = ctx.catalog.current;
  assert.equal((await sync()).requests, 0);
  assert.equal(ctx.catalog.current.version, version);
});

test('airing titles are refreshed daily, finished ones every two months, and a missing summary is asked again', async () => {
  const episodeList = [episode(1, { aired: '2027-01-05T00:00:00+00:00' })];
  source.shows = [anime(1, { members: 2000 }), anime(2, { status: 'Currently Airing', episodeList })];
  await sync();
  source.shows[1].episodeList = [{ ...episodeList[0], synopsis: 'Written a day later.' }];
  passDays(1.1);
  assert.equal((await sync()).summaries, 1);
  passDays(60);
  await sync();
  assert.deepEqual(source.fetchedTitles(), [1, 2, 2, 1, 2]);
});

test('titles that an import skipped are fetched early and added, and a made-up id is asked for once', async () => {
  source.shows = [...ranking(3), anime(500, { members: null })];
  const viewer = await server.signIn();
  const job = await importRows(viewer, [{ id: 500, status: 'Watching', progress: 3, score: 8 }, { id: 501 }]);
  assert.equal(job.skipped, 2);

  await sync();
  await sync();
  assert.deepEqual(source.fetchedTitles(), [500, 501, 1, 2, 3]);
  assert.deepEqual(await listOf(viewer), { 'mal-500': ['watching', 3, 3, 8] });
  assert.equal((await skippedNames(viewer)).length, 1);
  await viewer.call('DELETE', '/account');
});

test('what viewers are watching comes first, with its summaries', async () => {
  const episodeList = [episode(1, { synopsis: 'Told.' })];
  source.shows = [anime(1, { members: 9000 }), anime(2, { members: 5, episodeList })];
  await server.addToCatalog({ titles: [show(2)] });
  await (await server.signIn()).sync('list', [{ titleId: 'mal-2', status: 'watching' }]);
  await sync();
  assert.deepEqual(source.fetchedTitles(), [2, 1]);
  assert.ok(paths().indexOf('/anime/2/episodes/1') < paths().indexOf('/anime/1/full'));
});

test('an airing web series is found', async () => {
  source.shows = [...ranking(1), anime(2, { type: 'ONA', status: 'Currently Airing', members: null })];
  await sync();
  assert.equal(ctx.catalog.current.title('mal-2').format, 'ona');
});

test("while a new server lists nothing, the catalogue's titles are fetched and the listing is soon asked again", async () => {
  source.shows = ranking(2);
  source.intercept = (path) => (path.startsWith('/anime') ? undefined : { body: { data: [] } });
  await server.addToCatalog({ titles: [show(2)] });
  assert.match((await sync()).warnings.join(), /lists no titles yet/);
  source.intercept = () => undefined;
  passDays(0.3);
  await sync();
  assert.deepEqual(source.fetchedTitles(), [2, 1]);
});

test('a failed page changes and deletes nothing, holds up no other title, and is tried again', async () => {
  const episodeList = upTo(150).map((number) => episode(number, { synopsis: 'Told.' }));
  source.shows = [anime(1, { episodes: 150, episodeList }), anime(2, { members: 1 })];
  await sync();
  const before = await catalogDigest(ctx.db);
  source.shows[0].title = 'Renamed';

  const faults = [failure(503, NO_WAIT), { body: '<html>Bad gateway' }, { body: { status: 500 } }];
  for (const fault of faults) {
    source.intercept = (path) => (path === '/anime/1/episodes?page=2' ? fault : undefined);
    passDays(61);
    const { titles, failures, warnings } = await sync();
    assert.deepEqual([titles, failures], [1, 1]);
    assert.match(warnings[0], /^Title 1 failed and will be tried again: \S/);
    assert.deepEqual(await catalogDigest(ctx.db), before);
  }

  source.intercept = () => undefined;
  passDays(0.1);
  await sync();
  assert.equal(ctx.catalog.current.title('mal-1').name, 'Renamed');
});

test('a title or episode list that the source no longer has is kept', async () => {
  source.shows = [1, 2].map((id) => anime(id, { episodeList: [episode(1)] }));
  await sync();
  const before = await catalogDigest(ctx.db);
  source.shows = [anime(2)];
  passDays(61);
  assert.equal((await sync()).failures, 0);
  assert.deepEqual(await catalogDigest(ctx.db), before);
});

test('an outage ends the run after a few tasks', async () => {
  source.shows = ranking(20);
  source.intercept = (path) => (path.startsWith('/anime') ? failure(503, NO_WAIT) : undefined);
  const { failures, waiting } = await sync();
  assert.deepEqual([failures, waiting], [5, 15]);
});

test('requests keep to the rate, and a 429 is waited out', async () => {
  source.shows = ranking(2);
  source.intercept = () => (source.requests.length === 8 ? failure(429, { 'retry-after': '1' }) : undefined);
  const start = performance.now();
  const { titles, failures } = await sync({}, 1200);
  assert.deepEqual([titles, failures], [2, 0]);
  // Lower bounds, which a slow machine cannot break.
  source.requests.forEach(({ at }, index) => assert.ok(at - start >= index * 45));
  assert.equal(paths()[8], paths()[7]);
  assert.ok(source.requests[8].at - source.requests[7].at >= 990);
});

test(
  'only one sync runs on a database',
  { skip: !ctx.settings.DATABASE_URL && 'needs PostgreSQL' },
  async () => {
    const stop = new AbortController();
    const first = sync({ signal: stop.signal }, 1);
    while (source.requests.length === 0) await sleep(20);
    assert.equal(await syncCatalog({ ...ctx, settings: { ...ctx.settings, CATALOG_URL: source.url } }), null);
    stop.abort();
    assert.equal((await first).requests, 1);
  },
);

test(
  "the server's job syncs; after a kill the command finishes its work",
  { timeout: 180_000 },
  async (t) => {
    const database = await createTestDatabase(catalogFolder());
    t.after(database.drop);
    const settings = { ...database.env, CATALOG_URL: source.url, CATALOG_RATE: '3000' };
    source.shows = ranking(20);
    source.intercept = (path) => (path === '/anime/6/full' ? SILENCE : undefined);
    const killed = await spawnServer(settings);
    while (!source.fetchedTitles().includes(6)) await sleep(20);
    await killed.stop('SIGKILL');

    source.intercept = (path) => (path === '/anime/20/full' ? failure(403) : undefined);
    const failed = { code: 1, stdout: /^Synced 14 titles/, stderr: /Title 20 failed .* answered 403/ };
    await assert.rejects(runCli(['sync'], settings), failed);
    source.intercept = () => undefined;
    assert.match((await runCli(['sync'], settings)).stdout, /^Synced 1 titles .* 0 tasks wait/);

    const restarted = await spawnServer(database.env);
    t.after(() => restarted.stop());
    const viewer = await signIn(restarted.url);
    for (const id of upTo(20)) assert.equal((await viewer.get(`/titles/mal-${id}`)).name, `Anime ${id}`);
  },
);
