import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import { between } from 'drizzle-orm';

import { loadCatalog } from '../catalog-load/catalog-loader.ts';
import { STARTER } from '../catalog-load/starter.ts';
import { catalogFolder } from '../catalog-load/testing/catalog-folder.ts';
import { importRows } from '../import/testing/imports.ts';
import { runCli } from '../testing/server-process.ts';
import { needsRealData, SHARED } from '../testing/shared-data.ts';
import { createTestDatabase } from '../testing/test-database.ts';
import { show } from '../testing/test-server.ts';
import { fetchTasks } from './catalog-sync.tables.ts';
import { malSource } from './mal/mal-source.ts';
import { followViewers, NEED } from './needs.ts';
import { syncStatus } from './progress.ts';
import { CLIENT_ID, ERROR_PAGE, ERROR_REDIRECT, malShow, related, startMockMal } from './testing/mock-mal.ts';
import { startSyncRig } from './testing/sync-rig.ts';

const { server, ctx, source, syncing, sync, passDays } = await startSyncRig(startMockMal, (MAL_URL) => ({
  MAL_URL,
  MAL_CLIENT_ID: CLIENT_ID,
}));

const LISTINGS = 3;
const title = (malId: number) => ctx.catalog.current.title(`mal-${malId}`);
const ranking = (size: number) =>
  Array.from({ length: size }, (_, index) => malShow(index + 1, { num_list_users: 100_000 - index }));
const progress = async () => (await syncStatus(syncing(30))).sources[0];

async function thisWeek(): Promise<string[]> {
  const { week } = await (await server.signIn()).get('/seasons');
  return week
    .flatMap(({ airings }: any) => airings.filter(({ firstEpisode }: any) => firstEpisode))
    .map(({ title: { id }, firstEpisode, airsAt }: any) => `${id}:${firstEpisode} ${airsAt}`);
}

test('the listings give every title, and a request for each its relations and pairs', async () => {
  source.shows = [
    malShow(1, {
      alternative_titles: { synonyms: ['TH'], en: 'The Harbour', ja: '港' },
      synopsis: 'The game &lt;Infinite Dendrogram&gt; opens.<br>',
      genres: [{ id: 8, name: 'Drama' }],
      num_list_users: 5000,
      average_episode_duration: 1470,
      nsfw: 'gray',
      related_anime: [related(2, 'sequel'), related(3, 'unheard_of')],
      recommendations: [{ node: { id: 3, title: '' }, num_recommendations: 9 }],
    }),
    malShow(2, { media_type: 'tv_special', num_episodes: 0, start_date: '2017-10' }),
    malShow(3, { media_type: 'cm', rating: 'rx', nsfw: 'black', start_date: '0000' }),
  ];
  await sync({ maxRequests: LISTINGS });
  const { name, altNames, genres, episodeMinutes, posterUrl, adult } = title(1);
  assert.deepEqual([name, altNames, genres, episodeMinutes], ['The Harbour', ['TH', '港'], ['Drama'], 24.5]);
  assert.deepEqual([posterUrl, adult, title(1).relations], ['https://posters.example/1l.jpg', false, []]);
  assert.deepEqual(
    [title(2).format, title(2).episodeCount, title(2).startDate],
    ['special', null, '2017-10'],
  );
  assert.deepEqual([title(3).format, title(3).adult, title(3).startDate], ['promo', true, null]);
  const { synopsis } = await (await server.signIn()).get('/titles/mal-1');
  assert.equal(synopsis, 'The game <Infinite Dendrogram> opens.');

  await sync();
  const details = () => [title(1).relations, title(1).fanPairs];
  const relations = [
    { titleId: 'mal-2', type: 'sequel' },
    { titleId: 'mal-3', type: 'other' },
  ];
  assert.deepEqual(details(), [relations, [{ titleId: 'mal-3', votes: 9 }]]);
  passDays(8);
  assert.equal((await sync()).requests, LISTINGS);
  assert.deepEqual(details(), [relations, [{ titleId: 'mal-3', votes: 9 }]]);
});

test('a long ranking is read page by page, past a bad title, and its progress is told', async () => {
  source.shows = ranking(1100);
  source.shows[700].num_episodes = -1;
  assert.equal((await progress()).stage, 'listing');
  await sync({ maxRequests: LISTINGS });
  assert.partialDeepStrictEqual(await progress(), { stage: 'listing', done: 1, total: 60, secondsLeft: 118 });

  const { warnings } = await sync({ maxRequests: 12 });
  assert.match(warnings.join(), /^Title 701 was left out: episodeCount/);
  assert.equal(ctx.catalog.current.titles.length, 1099);
  assert.equal(source.requests.length, LISTINGS + 12);
  assert.partialDeepStrictEqual(await progress(), {
    stage: 'details',
    done: 10,
    total: 1099,
    secondsLeft: 2178,
  });
});

test('a ranking ends where the service refuses its offset', async () => {
  source.shows = ranking(501);
  source.intercept = (path) =>
    path.includes('offset=500') ? { status: 400, body: { error: 'bad_request' } } : undefined;
  assert.equal((await sync({ maxRequests: LISTINGS + 1 })).failures, 0);
  assert.partialDeepStrictEqual(await progress(), { stage: 'details', total: 500 });
});

test('details come first for what is opened, watched, offered and listed, and then by members', async () => {
  source.shows = ranking(9);
  source.shows[7].related_anime = [related(500, 'prequel')];
  source.shows.push(malShow(500, { num_list_users: undefined }));
  Object.assign(source.shows[0], { title: 'Harbour Lights' });
  Object.assign(source.shows[1], { title: 'Harbour Lights Season 2', start_date: '2016-04-01' });
  const viewer = await server.signIn();
  await importRows(viewer, [
    { id: 4, status: 'Completed', score: 5 },
    { id: 5, status: 'Completed', score: 9 },
    { id: 7, status: 'Watching', progress: 2 },
  ]);
  await sync({ maxRequests: LISTINGS });
  assert.equal((await viewer.entry('mal-7')).progress, 2);

  followViewers(ctx, async () => [malSource]);
  ctx.catalog.want('offered', ['mal-6']);
  await viewer.get('/titles/mal-8');
  const isOpened = between(fetchTasks.priority, NEED.opened, NEED.listing - 1);
  while (!(await ctx.db.$count(fetchTasks, isOpened))) await sleep(50);
  assert.equal((await progress()).neededTitles, 5);
  await sync();
  assert.deepEqual(source.fetchedTitles(), [8, 500, 7, 6, 5, 4, 1, 3, 9, 2]);
});

test("a weekly slot gives this week's episode, but no number is guessed for a show of many years", async () => {
  const airing = {
    status: 'currently_airing',
    broadcast: { day_of_the_week: 'saturday', start_time: '01:25' },
  };
  source.shows = [
    malShow(1, { ...airing, start_date: '2026-12-19' }),
    malShow(2, { ...airing, start_date: '1999-10-23', num_episodes: 0 }),
  ];
  await sync({ maxRequests: LISTINGS });
  assert.deepEqual(await thisWeek(), ['mal-1:4 2027-01-08T16:25:00.000Z']);
  assert.deepEqual([title(2).lastListedEpisode, title(2).broadcast?.weekday], [0, 6]);

  source.shows[0].status = 'finished_airing';
  await sync();
  assert.deepEqual([await thisWeek(), title(1).broadcast], [[], null]);
});

test('a starter title takes the real facts, and keeps its cast, names, links, episodes and similar titles', async () => {
  await loadCatalog(ctx, STARTER);
  const before = ctx.catalog.current.titles.find((one) => one.lastListedEpisode && one.voiceActors.length)!;
  const viewer = await server.signIn();
  const episodesOf = () => viewer.get(`/episodes?titleId=${before.id}`);
  const episodes = await episodesOf();
  const real = {
    title: before.originalName,
    num_episodes: before.episodeCount,
    num_list_users: 7,
    synopsis: 'Real.',
  };
  source.shows = [malShow(before.malId, { ...real, status: undefined, average_episode_duration: 0 })];
  await sync();
  await loadCatalog(ctx, STARTER);

  const { name, voiceActors, altNames, streamingLinks, similar, relations } = before;
  const kept = { name, voiceActors, altNames, streamingLinks, similar, relations };
  assert.partialDeepStrictEqual(title(before.malId), { ...kept, popularity: 7, score: 7.5 });
  assert.deepEqual(await episodesOf(), episodes);
  assert.equal((await viewer.get(`/titles/${before.id}`)).synopsis, 'Real.');
});

test('an error page and a redirect are waited out, ever longer, and the redirect is not followed', async () => {
  source.shows = ranking(1);
  const throttling = [ERROR_PAGE, ERROR_REDIRECT, { ...ERROR_PAGE, status: 200 }];
  source.intercept = (path) => (path.startsWith('/anime/1') ? throttling.shift() : undefined);
  const { failures, warnings } = await sync({}, 18_000);
  assert.deepEqual([failures, warnings.length], [0, 3]);
  assert.deepEqual(source.fetchedTitles(), [1, 1, 1, 1]);
  assert.equal(source.requests.length, LISTINGS + 4);
  // Lower bounds, which a slow machine cannot break.
  const times = source.requests.slice(LISTINGS).map(({ at }) => at);
  [95, 195, 395].forEach((pause, index) => assert.ok(times[index + 1] - times[index] >= pause));
});

test('a pause outlasts its run, and is told to the owner', async () => {
  source.intercept = () => ERROR_PAGE;
  const stop = new AbortController();
  await sync({ signal: stop.signal, onWarning: () => stop.abort() }, 30);
  assert.ok((await progress()).pauseSeconds > 0);
  assert.equal((await sync({ signal: AbortSignal.timeout(300) })).requests, 0);
});

test('a client id that is no longer accepted ends the run at once, and loses nothing', async () => {
  await server.addToCatalog({ titles: [show(1)] });
  source.intercept = () => ({ status: 400, body: { message: 'Invalid client id', error: 'bad_request' } });
  assert.partialDeepStrictEqual(await sync(), { requests: 1, failures: 1 });
  const problem = "MyAnimeList does not accept this server's client id.";
  assert.partialDeepStrictEqual(await progress(), { stage: 'stalled', problem });

  source.intercept = () => undefined;
  await sync();
  assert.partialDeepStrictEqual(await progress(), { stage: 'current', problem: null });
  assert.equal(title(1).name, 'Show 1');
});

test('the command sends at most the requests that it is given, retries included, and resumes', async (t) => {
  const database = await createTestDatabase(catalogFolder());
  t.after(database.drop);
  const settings = { ...database.env, MAL_URL: source.url, MAL_CLIENT_ID: CLIENT_ID, CATALOG_RATE: '60000' };
  source.shows = ranking(10);
  source.intercept = () => (source.requests.length === 5 ? ERROR_PAGE : undefined);
  assert.match((await runCli(['sync', '--requests', '8'], settings)).stdout, /in 8 requests; 6 tasks wait/);
  assert.equal(source.requests.length, 8);
  assert.match((await runCli(['sync', '--requests', '50'], settings)).stdout, /in 6 requests; 0 tasks wait/);
});

test('recorded replies are read', needsRealData, async () => {
  const recorded = (name: string) =>
    JSON.parse(readFileSync(join(SHARED, `services/samples/mal-${name}.json`), 'utf8'));
  const page = recorded('ranking');
  source.shows = [recorded('details'), recorded('list-fields')];
  source.intercept = (path) => (path.includes('airing&limit=500&offset=0') ? { body: page } : undefined);
  assert.deepEqual((await sync()).warnings, []);
  assert.equal(ctx.catalog.current.titles.length, page.data.length + 2);
  assert.deepEqual(title(16498).altNames, ['AoT', 'SnK', '進撃の巨人']);
  assert.deepEqual([title(31964).relations.length, title(31964).fanPairs[0].votes], [3, 89]);
});
