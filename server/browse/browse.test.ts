import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { assert as check, constantFrom, property, record } from 'fast-check';

import { seasonOf, SEASONS } from '../../model/seasons/anime-season.util.ts';
import { rate } from '../feed/testing/feed-client.ts';
import { show, startTestServer } from '../testing/test-server.ts';
import { browseIndexOf } from './browse-index.ts';

const kyoto = { studios: ['Kyoto Animation'] };
const CROWD = Array.from({ length: 1000 }, (_, index) =>
  show(100 + index, {
    genres: ['Comedy', ...(index % 3 ? [] : ['Sports'])],
    studios: [`Studio ${index % 4}`],
    startDate: [`${2000 + (index % 3)}-0${1 + (index % 7)}`, '2001', undefined][
      index % 5 > 2 ? index % 3 : 0
    ],
    popularity: 5000 - index,
  }),
);
const server = await startTestServer({
  titles: [
    show(1, {
      ...kyoto,
      genres: ['Action'],
      popularity: 900_000,
      score: 7,
      voiceActors: ['Hanazawa, Kana', 'Hanazawa, Kana'],
    }),
    show(2, { ...kyoto, genres: ['Slice of Life'], popularity: 800_000, score: 8, startDate: '2012-04-23' }),
    show(3, { ...kyoto, genres: ['Slice of Life'], popularity: 700_000, score: 9, startDate: '2012-10' }),
    show(4, { ...kyoto, format: 'promo' }),
    show(5, { ...kyoto, genres: ['Erotica'], adult: true }),
    show(6, { genres: ['Slice of Life'] }),
    show(7, { status: 'upcoming', startDate: '2041-01-20' }),
    show(8, {
      relations: [
        { malId: 10, type: 'side_story' },
        { malId: 9, type: 'sequel' },
        { malId: 5, type: 'other' },
        { malId: 99_999, type: 'spin_off' },
      ],
      genres: ['Mecha'],
      popularity: 10,
    }),
    show(9, { startDate: '2011-04-01', genres: ['Mecha'], relations: [{ malId: 8, type: 'prequel' }] }),
    show(10, { name: 'After the Captain Dies', format: 'special', startDate: '2010-12-01' }),
    show(11, { name: 'Paper Comets' }),
    show(12, { name: 'Paper Comets Season 2', startDate: '2013-04-01' }),
    ...['Ghosts', 'Waltzes', 'Crypts', 'Ballads'].map((name, index) =>
      show(20 + index, { name, genres: [index % 2 ? 'Music' : 'Horror'], studios: ['Pair'] }),
    ),
    ...CROWD,
  ],
});
after(() => server.stop());
server.setTime('2041-01-09T12:00:00Z');

const ids = ({ items }) => items.map(({ title }) => Number(title.id.slice(4)));
const KYOTO = '/browse?studio=Kyoto Animation';

test("a studio's titles come by members or score, without promos or adult titles", async () => {
  const viewer = await server.signIn();
  const byMembers = await viewer.get(`${KYOTO}&order=members`);
  assert.deepEqual([ids(byMembers), byMembers.total, byMembers.next], [[1, 2, 3], 3, null]);
  assert.deepEqual(ids(await viewer.get(`${KYOTO}&order=score`)), [3, 2, 1]);
  assert.deepEqual(ids(await viewer.get(`${KYOTO}&year=2012&season=fall`)), [3]);
  assert.deepEqual(ids(await viewer.get('/browse?voiceActor=Hanazawa, Kana')), [1]);
  assert.deepEqual(await viewer.get('/browse?genre=Erotica'), { items: [], total: 0, next: null });
});

test('my match follows the ratings, and puts a sequel that is not reached last', async () => {
  const viewer = await server.signIn();
  const firstAfter = async (liked: number, disliked: number) => {
    await rate(viewer, { [liked]: 10, [disliked]: 2 });
    return ids(await viewer.get('/browse?studio=Pair&hideSeen=true'))[0];
  };
  assert.deepEqual([await firstAfter(22, 23), await firstAfter(23, 22)], [20, 21]);
  assert.deepEqual(ids(await viewer.get('/browse?genre=Mecha')), [8, 9]);
});

test('"hide seen" keeps what is only planned', async () => {
  const viewer = await server.signIn();
  await viewer.sync('list', [
    { titleId: 'mal-1', status: 'dropped' },
    { titleId: 'mal-2', status: 'planned' },
  ]);
  assert.deepEqual(ids(await viewer.get(`${KYOTO}&order=members&hideSeen=true`)), [2, 3]);
});

test('in each order the pages give every unseen title once', async () => {
  const viewer = await server.signIn();
  const seen = CROWD.slice(10, 490).map(({ malId }) => ({
    titleId: `mal-${malId}`,
    status: 'completed',
    rating: 8,
  }));
  await viewer.sync('list', seen);
  for (const order of ['match', 'members', 'score']) {
    const found = [];
    for (let next = 0; next !== null;) {
      const page = await viewer.get(`/browse?genre=Comedy&hideSeen=true&order=${order}&after=${next}`);
      found.push(...ids(page));
      next = page.next;
    }
    assert.deepEqual([found.length, new Set(found).size], [520, 520], order);
  }
});

test('the index finds what testing each title would', async () => {
  const catalog = server.ctx.catalog.current;
  const index = browseIndexOf(catalog);
  const filters = record(
    {
      genre: constantFrom('Comedy', 'Sports', 'None'),
      studio: constantFrom('Studio 0', 'Studio 1'),
      year: constantFrom(2000, 2001, 2012),
      season: constantFrom(...SEASONS),
    },
    { requiredKeys: [] },
  ).filter(({ year, season }) => !season || !!year);
  const isSame = property(filters, ({ genre, studio, year, season }) => {
    const expected = index.all.filter(
      ({ genres, studios, startDate }) =>
        (!genre || genres.includes(genre)) &&
        (!studio || studios.includes(studio)) &&
        (!year || startDate?.startsWith(`${year}`)) &&
        (!season || seasonOf(startDate)?.season === season),
    );
    assert.deepEqual(
      index.find({ genre, studio, year, season }).map(({ id }) => id),
      expected.map(({ id }) => id),
    );
  });
  await check(isSame, { seed: 3 });
});

test('a season without a year is refused with the cause', async () => {
  const { status, body } = await (await server.signIn()).request('GET', '/browse?season=winter');
  assert.equal(status, 400);
  assert.match(body.message, /needs a year/);
});

test('search offers the studio, actor, genre or season that its words name', async () => {
  const viewer = await server.signIn();
  const cases = {
    'kyoto anim': [{ studio: 'Kyoto Animation' }],
    'Kana Hanazawa': [{ voiceActor: 'Hanazawa, Kana' }],
    'winter 2041': [{ year: 2041, season: 'winter' }],
    'anime this season': [{ year: 2041, season: 'winter' }],
    'best slice of life anime, autumn 2012': [{ genre: 'Slice of Life', year: 2012, season: 'fall' }],
    '2012': [{ year: 2012 }],
    'Hunter x Hunter 2011': [],
    'summer 2041': [],
    erotica: [],
  };
  for (const [q, expected] of Object.entries(cases)) {
    const { offers } = await viewer.get(`/browse/offers?${new URLSearchParams({ q })}`);
    assert.deepEqual(
      offers.map(({ filters }) => filters),
      expected,
      q,
    );
  }
});

test('related entries leave out adult titles, and a special until its story is completed', async () => {
  const viewer = await server.signIn();
  await viewer.sync('list', [{ titleId: 'mal-8', progress: 3 }]);
  assert.deepEqual(ids(await viewer.get('/titles/mal-8/related')), [9]);
  await viewer.sync('list', [{ titleId: 'mal-8', status: 'completed' }]);
  assert.deepEqual(ids(await viewer.get('/titles/mal-8/related')), [9, 10]);
});

test('a season that has no link yet is related by its place in the franchise', async () => {
  const { items } = await (await server.signIn()).get('/titles/mal-11/related');
  assert.deepEqual(
    items.map(({ title, relation }) => [title.id, relation]),
    [['mal-12', 'sequel']],
  );
});
