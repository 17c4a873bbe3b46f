import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { addDays, subDays } from 'date-fns';

import { show, startTestServer } from '../testing/test-server.ts';
import { feedOf, malIdsOf, range, rate, wholeFeedOf } from './testing/feed-client.ts';

const ORDINARY = range(100, 150);
const SEASONS = [1, 2, 3, 4];
const [FILM, REMAKE, ADULT, MUSIC, UNAIRED, SHORT, POOR, NEW, MOVIE, STREAMED] = range(5, 10);
const famous = { popularity: 1_000_000, genres: ['Action'] };

const server = await startTestServer({
  titles: [
    ...ORDINARY.map((malId, rank) =>
      show(malId, {
        popularity: Math.round(900_000 / (1 + rank / 8)),
        genres: [['Action', 'Drama', 'Sports'][malId % 3]],
        studios: [`Studio ${malId % 10}`],
        voiceActors: [`Actor ${malId % 7}`],
      }),
    ),
    ...SEASONS.map((season) =>
      show(season, {
        ...famous,
        startDate: `201${season}`,
        relations: [{ malId: season - 1 || 99, type: 'prequel' }],
      }),
    ),
    show(FILM, {
      ...famous,
      format: 'movie',
      startDate: '2015',
      relations: [{ malId: 1, type: 'parent_story' }],
    }),
    show(REMAKE, { ...famous, popularity: 950_000, relations: [{ malId: 1, type: 'alternative_version' }] }),
    show(ADULT, { ...famous, adult: true, studios: ['Studio 3'] }),
    show(MUSIC, { ...famous, format: 'music' }),
    show(UNAIRED, { ...famous, status: 'upcoming', startDate: '2999' }),
    show(SHORT, { popularity: 3000, episodeCount: 1, episodeMinutes: 3, genres: ['Action'] }),
    show(POOR, { popularity: 3000, score: 5, genres: ['Action'] }),
    show(NEW, {
      status: 'airing',
      startDate: '2020-01-05',
      popularity: undefined,
      score: undefined,
      episodeCount: undefined,
    }),
    show(MOVIE, { format: 'movie', episodeCount: 1, episodeMinutes: 110 }),
    show(STREAMED, {
      episodeCount: 50,
      streamingLinks: [{ service: 'netflix', url: 'https://www.netflix.com/title/1', regions: ['US'] }],
    }),
  ],
});
after(() => server.stop());

const upNextOf = async (viewer) => malIdsOf((await viewer.get('/feed/up-next')).items);

test('paging reaches each good franchise once, at its entry, even across a rating', async () => {
  const viewer = await server.signIn();
  const expected = [1, REMAKE, NEW, MOVIE, STREAMED, ...ORDINARY];
  for (const gems of [0, 100]) {
    assert.deepEqual(
      (await wholeFeedOf(viewer, `gems=${gems}`)).sort((a, b) => a - b),
      expected,
    );
  }
  const first = await viewer.get('/feed');
  await rate(viewer, { 240: 10, 241: 2 });
  const second = await feedOf(viewer, `after=${first.next}`);
  assert.equal(new Set([...malIdsOf(first.items), ...second]).size, 40);
});

test('a page is in score order, and a new rating or favourite changes the next one', async () => {
  const viewer = await server.signIn();
  const ofGenre = async (remainder: number) =>
    (await feedOf(viewer)).filter((id) => id >= 100 && id % 3 === remainder).length;
  const [sports, drama] = [await ofGenre(2), await ofGenre(1)];
  await rate(viewer, { 200: 10, 203: 10, 206: 10, 209: 9 });
  assert.ok((await ofGenre(2)) > sports);
  const { items } = await viewer.get('/feed');
  assert.deepEqual(
    items,
    items.toSorted((a, b) => b.score - a.score),
  );
  assert.ok(items[0].chips.some(({ text }) => text === 'Sports, a genre you rate highly'));

  await viewer.call('PATCH', '/profile', { favourites: { genre: ['Drama'], studio: [], voiceActor: [] } });
  assert.ok((await ofGenre(1)) > drama);
});

test('a dropped first season takes its second season and its film out of feed and Up next', async () => {
  const viewer = await server.signIn();
  await viewer.sync('list', [{ titleId: 'mal-1', status: 'dropped' }]);
  assert.deepEqual(
    (await wholeFeedOf(viewer)).filter((malId) => malId <= FILM),
    [],
  );
  assert.deepEqual(await upNextOf(viewer), []);
});

test('a planned fourth season waits its turn, and Up next offers one step at a time', async () => {
  const viewer = await server.signIn();
  await viewer.sync('list', [
    { titleId: 'mal-1', progress: 3 },
    { titleId: 'mal-4', status: 'planned' },
  ]);
  assert.ok(!(await wholeFeedOf(viewer)).includes(4));
  assert.deepEqual(await upNextOf(viewer), []);
  await rate(viewer, { 1: 9 });
  assert.deepEqual(await upNextOf(viewer), [2]);
  assert.deepEqual(
    (await feedOf(viewer)).filter((malId) => malId <= REMAKE),
    [],
  );
  await rate(viewer, { 2: 3 });
  assert.deepEqual(await upNextOf(viewer), []);
});

test('at 100 with the 60 best excluded, the page is full, of good titles with positive reasons', async () => {
  const viewer = await server.signIn({ gemsBias: 100 });
  const best = (await wholeFeedOf(viewer)).slice(0, 60);
  await rate(viewer, Object.fromEntries(best.map((malId) => [malId, malId % 3 === 1 ? 2 : 9])));
  const { items } = await viewer.get('/feed');
  assert.equal(items.length, 20);
  assert.deepEqual(
    malIdsOf(items).filter((malId) => [...best, SHORT, POOR].includes(malId)),
    [],
  );
  assert.ok(items.flatMap(({ chips }) => chips).every(({ value }) => value !== 'Drama'));
});

test('median popularity falls at each step of the slider', async () => {
  const viewer = await server.signIn();
  let previous = Infinity;
  for (const gems of [0, 25, 50, 75, 100]) {
    const { items } = await viewer.get(`/feed?gems=${gems}`);
    const median = items.map(({ title }) => title.popularity).sort((a, b) => a - b)[10];
    assert.ok(median < previous, `at ${gems}`);
    previous = median;
  }
});

test('filters apply before the page is cut', async () => {
  const viewer = await server.signIn({ region: 'US', ownedServices: ['netflix'] });
  assert.deepEqual(await feedOf(viewer, 'format=movie'), [MOVIE]);
  assert.deepEqual(
    (await feedOf(viewer, 'length=long')).sort(),
    [NEW, STREAMED],
    'one has aired for years, uncounted',
  );
  assert.deepEqual(await feedOf(viewer, 'services=mine&gems=100'), [STREAMED]);
  assert.deepEqual(await feedOf(viewer, 'format=movie&length=long'), []);
  assert.deepEqual(await feedOf(await server.signIn({ region: 'US' }), 'services=mine'), []);
});

test('"Not interested" hides a title from one viewer until it is undone', async () => {
  const [viewer, other] = [await server.signIn(), await server.signIn()];
  const set = (dismissed: boolean) =>
    viewer.call('PUT', '/feed/dismissed', { titleId: 'mal-100', dismissed });
  assert.ok((await feedOf(viewer)).includes(100));
  await set(true);
  await set(true);
  assert.ok(!(await wholeFeedOf(viewer)).includes(100));
  assert.ok((await feedOf(other)).includes(100));
  assert.deepEqual(
    (await viewer.get('/feed/dismissed')).items.map(({ id }) => id),
    ['mal-100'],
  );
  assert.deepEqual((await other.get('/feed/dismissed')).items, []);
  await set(false);
  assert.ok((await feedOf(viewer)).includes(100));
});

test("an explanation lists the viewer's own titles, low ratings too, and never an adult one", async () => {
  const viewer = await server.signIn();
  await rate(viewer, { 113: 8, 123: 10, 133: 5, [ADULT]: 10 });
  const { reasons, parts, alsoLiked } = await viewer.get('/feed/why/mal-103');
  assert.deepEqual(reasons.studio, [
    {
      value: 'Studio 3',
      isFavourite: false,
      count: 4,
      average: 8.25,
      titles: [
        { id: 'mal-123', name: 'Show 123', rating: 10 },
        { id: 'mal-113', name: 'Show 113', rating: 8 },
        { id: 'mal-133', name: 'Show 133', rating: 5 },
      ],
    },
  ]);
  assert.deepEqual(
    parts,
    (await viewer.get('/feed')).items.find(({ title }) => title.id === 'mal-103').parts,
  );
  assert.deepEqual(alsoLiked, []);
});

test('titles to rate are well known and unrated, and names are found despite a typo', async () => {
  const viewer = await server.signIn();
  await rate(viewer, { 1: 8 });
  const { items } = await viewer.get('/feed/to-rate');
  assert.deepEqual(
    items.slice(0, 2).map(({ id }) => id),
    [`mal-${REMAKE}`, 'mal-100'],
  );
  assert.equal((await viewer.get('/feed/traits?factor=genre&q=sporst')).items[0].name, 'Sports');
  assert.equal((await viewer.get('/feed/traits?factor=voiceActor&q=3,+actor')).items[0].name, 'Actor 3');
});

test('bad input is refused with its cause', async () => {
  const viewer = await server.signIn();
  for (const query of [
    'gems=101',
    'gems=lots',
    'length=epic',
    'after=%3Cb%3E',
    `after=${'1.'.repeat(3600)}`,
  ]) {
    const { status, body } = await viewer.request('GET', `/feed?${query}`);
    assert.equal(status, 400);
    assert.match(body.message, new RegExp(query.split('=')[0]));
  }
  assert.equal((await feedOf(viewer, 'after=..zzzzzzzzzzzzzzzz')).length, 20);
  assert.equal((await viewer.request('GET', '/feed/why/mal-0')).status, 404);
  assert.equal(
    (await viewer.request('PUT', '/feed/dismissed', { titleId: 'mal-0', dismissed: true })).status,
    404,
  );
});

test('a title trends in a region on five recent logs, and no longer after 14 days', async () => {
  const log = async (region: string, at = new Date()) =>
    (await server.signIn({ region })).sync('list', [{ titleId: 'mal-249', progress: 1 }], at);
  const chipsIn = async (region: string, now: Date) => {
    server.setTime(now);
    const { items } = await (await server.signIn({ region })).get('/feed');
    return items.find(({ title }) => title.id === 'mal-249')?.chips;
  };
  for (const region of ['BR', 'BR', 'BR', 'BR', 'BR', 'CL', 'CL', 'CL', 'CL']) await log(region);
  await log('CL', subDays(new Date(), 15));
  assert.equal(await chipsIn('CL', new Date()), undefined);
  assert.deepEqual(await chipsIn('BR', new Date()), [
    { factor: 'regionalTrend', value: 'BR', text: 'Trending in your region' },
  ]);
  assert.equal(await chipsIn('BR', addDays(new Date(), 15)), undefined);
});

test('quick ratings are no trend, and nor are logs of a show that was then disliked or dropped', async () => {
  server.setTime(new Date());
  const writes = {
    FR: { status: 'completed', rating: 9 },
    DE: { progress: 2, rating: 3 },
    IT: { progress: 2, status: 'dropped' },
  };
  for (const [region, write] of Object.entries(writes)) {
    for (let count = 0; count < 5; count++)
      await (await server.signIn({ region })).sync('list', [{ titleId: 'mal-248', ...write }], new Date());
    const { regionalViewers } = await (await server.signIn({ region })).get('/feed/why/mal-248');
    assert.equal(regionalViewers, 0, region);
  }
});
