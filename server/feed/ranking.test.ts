import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { show, startTestServer } from '../testing/test-server.ts';
import { matchScorer } from './feed.service.ts';
import { feedOf, malIdsOf, range, rate, wholeFeedOf } from './testing/feed-client.ts';
import { profiles } from '../profile/profile.tables.ts';

const CROWD = range(100, 300);
const NICHE = range(500, 40);
const [GENTLE, PAIRED, SIMILAR, GRUESOME, TWIN, SEQUEL] = range(1, 6);
const [PREMIERE, CONTINUING, ENDED, UNAIRED, NEW_SEASON] = range(11, 5);
const modest = { popularity: 60_000, startDate: '2005-10-01' };
const airing = (startDate: string) => ({ status: 'airing' as const, startDate, popularity: 9000 });

const server = await startTestServer({
  titles: [
    ...CROWD.map((malId, rank) =>
      show(malId, {
        popularity: Math.round(900_000 / (1 + rank / 2)),
        genres: [['Action', 'Drama', 'Comedy'][malId % 3]],
        startDate: `${[1985, 1995, 2005, 2015][malId % 4]}-04-01`,
      }),
    ),
    ...NICHE.map((malId, rank) => show(malId, { popularity: 12_000 - 100 * rank, genres: ['Gourmet'] })),
    show(GENTLE, {
      ...modest,
      genres: ['Iyashikei', 'Mystery'],
      fanPairs: [
        { malId: PAIRED, votes: 40 },
        { malId: GRUESOME, votes: 25 },
      ],
      similar: [SIMILAR],
    }),
    show(PAIRED, {
      ...modest,
      genres: ['Adventure'],
      synopsis:
        'Kino D. Hermes rides from land to land, and stays three days in each. At the last, she stays.',
    }),
    show(SIMILAR, { ...modest, genres: ['Music'] }),
    show(GRUESOME, { ...modest, genres: ['Adventure', 'Gore'] }),
    show(TWIN, { ...modest, genres: ['Iyashikei', 'Mystery'] }),
    show(SEQUEL, { ...modest, startDate: '2014', relations: [{ malId: PAIRED, type: 'prequel' }] }),
    show(PREMIERE, airing('2025-01-05')),
    show(CONTINUING, airing('2024-10-05')),
    show(ENDED, { popularity: 9000, startDate: '2024-10-05' }),
    show(UNAIRED, { popularity: 9000, status: 'upcoming', startDate: '2025-03-20' }),
    show(NEW_SEASON, {
      ...airing('2025-01-07'),
      relations: [{ malId: GENTLE, type: 'prequel' }],
      synopsis: 'After the death of the wanderer at the end of the first season, his pupil takes the road.',
    }),
  ],
});
server.setTime('2025-01-20T12:00:00Z');
after(() => server.stop());

async function viewerWho(ratings: Record<number, number>) {
  const viewer = await server.signIn();
  await rate(viewer, ratings);
  return viewer;
}
const cardIn = (items: any[], malId: number) => items.find(({ title }) => title.id === `mal-${malId}`);

test("fans' pairs lift a title that shares nothing else, and its card says why and what it is about", async () => {
  assert.ok(!(await feedOf(await server.signIn())).includes(PAIRED));
  const viewer = await viewerWho({ [GENTLE]: 10 });
  const { because, premise } = cardIn((await viewer.get('/feed')).items, PAIRED);
  assert.deepEqual(because, { id: 'mal-1', name: 'Show 1', rating: 10 });
  assert.equal(premise, 'Kino D. Hermes rides from land to land, and stays three days in each.');
  assert.deepEqual((await viewer.get(`/feed/why/mal-${PAIRED}`)).fanPairs, [
    { id: 'mal-1', name: 'Show 1', fans: 40 },
  ]);

  await rate(viewer, { [GENTLE]: 3 });
  const { items } = await viewer.get('/feed');
  assert.ok(!cardIn(items, PAIRED) && items.every((card) => card.because === null));
});

test("More like this gives pairs first, and never shows the catalogue's similar titles as votes", async () => {
  const viewer = await server.signIn();
  const { items } = await viewer.get(`/feed/similar/mal-${GENTLE}`);
  assert.deepEqual(new Set(malIdsOf(items).slice(0, 3)), new Set([PAIRED, GRUESOME, SIMILAR]));
  assert.deepEqual(
    [PAIRED, SIMILAR].map((malId) => cardIn(items, malId).fans),
    [40, null],
  );
  assert.equal(malIdsOf(items)[3], TWIN);
  assert.equal(malIdsOf((await viewer.get(`/feed/similar/mal-${SEQUEL}`)).items)[0], GENTLE);

  await rate(viewer, { [GENTLE]: 9, [PAIRED]: 9 });
  assert.deepEqual((await viewer.get(`/feed/why/mal-${SIMILAR}`)).fanPairs, []);
  const later = malIdsOf((await viewer.get(`/feed/similar/mal-${GENTLE}`)).items);
  assert.deepEqual(
    later.filter((malId) => [GENTLE, PAIRED, SEQUEL, NEW_SEASON].includes(malId)),
    [],
  );
  assert.equal((await viewer.request('GET', '/feed/similar/mal-0')).status, 404);
});

test('an excluded theme is in no feed or row until it is allowed again', async () => {
  const viewer = await viewerWho({ [GENTLE]: 10 });
  assert.ok((await feedOf(viewer)).includes(GRUESOME));
  await viewer.call('PATCH', '/profile', { excludedGenres: ['Gore'] });
  assert.ok(!(await wholeFeedOf(viewer)).includes(GRUESOME));
  assert.ok(!malIdsOf((await viewer.get(`/feed/similar/mal-${GENTLE}`)).items).includes(GRUESOME));
  await viewer.call('PATCH', '/profile', { excludedGenres: [] });
  assert.ok((await feedOf(viewer)).includes(GRUESOME));
});

test('genre and era narrow the feed together', async () => {
  const viewer = await server.signIn();
  const sorted = async (query: string) => (await wholeFeedOf(viewer, query)).sort((a, b) => a - b);
  assert.deepEqual(
    await sorted('genre=Drama&era=1990s'),
    CROWD.filter((id) => id % 3 === 1 && id % 4 === 1),
  );
  assert.deepEqual(
    await sorted('era=earlier'),
    CROWD.filter((id) => id % 4 === 0),
  );
  assert.deepEqual(await sorted('genre=Nothing'), []);
});

test('halfway along the slider, half of a narrow taste changes; at its end no card is called popular', async () => {
  const viewer = await viewerWho(Object.fromEntries(NICHE.slice(-12).map((malId) => [malId, 10])));
  const [usual, halfway] = [
    await feedOf(viewer, 'genre=Gourmet'),
    await feedOf(viewer, 'genre=Gourmet&gems=50'),
  ];
  assert.ok(
    halfway.filter((malId) => !usual.includes(malId)).length >= 8,
    'all that there is beyond the page',
  );
  const [page, moved] = [await feedOf(viewer), await feedOf(viewer, 'gems=50')];
  assert.ok(moved.filter((malId) => !page.includes(malId)).length >= 10);

  const isPopular = ({ chips }) => chips.some(({ text }) => text === 'Popular');
  const newcomer = await server.signIn();
  assert.ok((await newcomer.get('/feed')).items.some(isPopular));
  assert.ok(!(await newcomer.get('/feed?gems=100')).items.some(isPopular));
});

test('a list of old titles still gets recent ones', async () => {
  const oldest = CROWD.filter((malId) => malId % 4 === 0).slice(0, 30);
  const viewer = await viewerWho(Object.fromEntries(oldest.map((malId) => [malId, 9])));
  const { items } = await viewer.get('/feed');
  assert.equal(items.filter(({ title }) => title.startDate >= '2020').length, 2);
});

test('New this season has what has premiered, and a sequel for those who liked the first, without its story', async () => {
  const seasonOf = async (viewer) => (await viewer.get('/feed/new-this-season')).items;
  assert.deepEqual(malIdsOf(await seasonOf(await server.signIn())), [PREMIERE, CONTINUING]);
  assert.deepEqual(malIdsOf(await seasonOf(await viewerWho({ [GENTLE]: 2 }))), [PREMIERE, CONTINUING]);
  const { because, premise } = cardIn(await seasonOf(await viewerWho({ [GENTLE]: 9 })), NEW_SEASON);
  assert.deepEqual([because.id, premise], ['mal-1', null]);
});

test('any title can be scored for a viewer, a sequel too', async () => {
  const { uid } = await viewerWho({ [GENTLE]: 10 });
  const viewer = (await server.ctx.db.select().from(profiles)).find((row) => row.uid === uid)!;
  const scoreOf = await matchScorer(server.ctx, viewer);
  const [twin, sequel, stranger] = [TWIN, SEQUEL, 115].map((malId) =>
    scoreOf(server.ctx.catalog.current.title(`mal-${malId}`)),
  );
  assert.ok(twin > stranger && sequel > 0);
});

test('a change to one entry, or its removal, reaches the next feed', async () => {
  const viewer = await viewerWho({ 100: 8, 101: 8 });
  assert.ok(!(await feedOf(viewer)).includes(100));
  await viewer.sync('remove', [{ titleId: 'mal-100' }], new Date(Date.now() + 1000));
  const page = await feedOf(viewer);
  assert.ok(page.includes(100) && !page.includes(101));
});
