import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { assert as check, asyncProperty, nat, string } from 'fast-check';

import { searchTitles } from './search.service.ts';
import { show, startTestServer } from '../testing/test-server.ts';

const server = await startTestServer({
  titles: [
    show(1, {
      name: 'Shingeki no Kyojin',
      englishName: 'Attack on Titan',
      altNames: ['進撃の巨人', 'AoT'],
      popularity: 4e6,
      genres: ['Action'],
    }),
    show(2, {
      name: 'Attack on Titan Season 2',
      startDate: '2017',
      popularity: 2e6,
      relations: [{ malId: 1, type: 'prequel' }],
    }),
    show(3, { name: 'Pokémon', genres: ['Kids', 'Action'] }),
    show(4, { name: 'Bleach' }),
    show(5, { name: 'Steins;Gate' }),
    show(6, { name: 'Titan Nights', adult: true, popularity: 9e6, genres: ['Hentai'] }),
    show(7, { name: 'Mob', popularity: 50 }),
    show(8, { name: 'Mob Psycho 100', popularity: 2e6 }),
    show(9, { name: '∞' }),
    show(10, { name: 'Overlord', startDate: '2015', popularity: 2e6 }),
    show(11, { name: 'Overlord II', startDate: '2018-01' }),
    show(12, { name: 'Overlord II Part 2', startDate: '2018-07' }),
    show(13, { name: 'Overlord III', startDate: '2022' }),
    show(14, { name: 'K-On!', startDate: '2009', popularity: 1e6 }),
    show(15, { name: 'K-On!!', startDate: '2010', popularity: 7e5 }),
    ...Array.from({ length: 300 }, (_, at) =>
      show(100 + at, { name: `Beach Story ${at}`, popularity: 5000 }),
    ),
  ],
});
after(() => server.stop());
const viewer = await server.signIn();

const ask = (q: string) => viewer.request('GET', `/search?${new URLSearchParams({ q })}`);
const found = async (q: string) => (await ask(q)).body.results.map(({ title }) => title.id);

for (const [query, id] of Object.entries({
  'attack on titan': 'mal-1',
  shingeki: 'mal-1',
  巨人: 'mal-1',
  ａｏｔ: 'mal-1',
  'atack on titna': 'mal-1',
  'titan attack': 'mal-1',
  'attack on titan 2': 'mal-2',
  pokemon: 'mal-3',
  belach: 'mal-4',
  steinsgate: 'mal-5',
  '∞': 'mal-9',
  'Overlord season 2': 'mal-11',
  'overlord third season': 'mal-13',
  'AOT s2': 'mal-2',
  'K-On!!': 'mal-15',
  'k on': 'mal-14',
  'beach story 299': 'mal-399',
})) {
  test(`"${query}" finds ${id} first`, async () => assert.equal((await found(query))[0], id));
}

test('a famous title comes before an unknown one of that very name', async () => {
  assert.deepEqual(await found('mob'), ['mal-8', 'mal-7']);
});

test('a result says which other name matched', async () => {
  assert.equal((await ask('kyojin')).body.results[0].matchedName, 'Shingeki no Kyojin');
  assert.equal((await ask('titan')).body.results[0].matchedName, null);
});

test('an adult title is in no result, popular title or genre', async () => {
  assert.ok(!(await found('Titan Nights')).includes('mal-6'));
  const popular = (await viewer.get('/search/popular')).results.map(({ title }) => title.id);
  assert.deepEqual(popular.slice(0, 2), ['mal-1', 'mal-8']);
  assert.deepEqual((await viewer.get('/genres')).genres, ['Action', 'Kids']);
});

test('nonsense finds nothing; an empty or overlong query is refused with its cause', async () => {
  assert.deepEqual(await found('qqzzxxww'), []);
  for (const query of ['  ', 'x'.repeat(201)]) {
    const { status, body } = await ask(query);
    assert.equal(status, 400);
    assert.match(body.message, /\bq\b/);
  }
});

test('a title added to the catalogue is found', async () => {
  await server.addToCatalog({ titles: [show(10, { name: 'Mushishi' })] });
  assert.deepEqual(await found('mushisi'), ['mal-10']);
});

test('any one slip still finds the title, and no text fails the search', async () => {
  const name = 'mob psycho 100';
  await check(
    asyncProperty(
      nat(name.length - 1),
      string({ unit: 'grapheme-ascii', maxLength: 1 }),
      string({ unit: 'binary' }),
      async (at, slip, text) => {
        assert.equal((await found(name.slice(0, at) + slip + name.slice(at + 1)))[0], 'mal-8');
        assert.ok([200, 400].includes((await ask(text)).status));
      },
    ),
    { seed: 1, numRuns: 100 },
  );
});

test('a text is cut after it is folded, so letters that fold to many cost no more than others', () => {
  const padded = `${'Bleach '.repeat(29)}${'\uFDFA'.repeat(988)}`;
  const idsFor = (text: string) =>
    searchTitles(server.ctx.catalog.current, text, 5).map(({ title }) => title.id);
  assert.deepEqual(idsFor(padded), idsFor('Bleach '.repeat(29)));
  assert.equal(idsFor(padded)[0], 'mal-4');
});
