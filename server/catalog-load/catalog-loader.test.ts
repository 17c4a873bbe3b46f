import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { after, beforeEach, test } from 'node:test';

import { importRows } from '../import/testing/imports.ts';
import { runCli } from '../testing/server-process.ts';
import { needsRealData, REAL_CATALOG } from '../testing/shared-data.ts';
import { show, startTestServer } from '../testing/test-server.ts';
import { loadCatalog, type LoadOptions } from './catalog-loader.ts';
import { trainingLists } from '../catalog/catalog.tables.ts';
import { STARTER } from './starter.ts';
import { catalogDigest, catalogFolder, emptyCatalog } from './testing/catalog-folder.ts';

const HEADER = 'user,malId,rating';

const server = await startTestServer();
const { ctx } = server;
const viewer = await server.signIn();
after(() => server.stop());
beforeEach(() => emptyCatalog(ctx.db));

type Files = Parameters<typeof catalogFolder>[0];
const load = (files: Files, options?: LoadOptions) => loadCatalog(ctx, catalogFolder(files), options);
const seeds = (malId: number, numbers: number[], seedTag = 'canon') =>
  numbers.map((number) => ({ malId, number, seedTag }));
const tagsOf = async (malId: number, client = viewer): Promise<string[]> =>
  (await client.get(`/episodes?titleId=mal-${malId}`)).episodes.map(({ tag }: any) => tag);
const storedRatings = () => ctx.db.select().from(trainingLists).orderBy(trainingLists.rater);

test('the three files load, and are served at once', async () => {
  const result = await load({
    titles: [{ ...show(1, { episodeCount: 2, synopsis: 'Two\u2028lines, 二行' }), unknownField: 1 }, show(2)],
    episodes: [...seeds(1, [1]), ...seeds(1, [2], 'filler'), ...seeds(99, [1])],
    ratings: [HEADER, 'a,1,9', 'b,1,', 'a,2,3', 'a,1,10'],
  });
  assert.deepEqual(result, { titles: 2, episodes: 2, ratings: 3, unknownTitles: [99] });
  assert.equal((await viewer.get('/titles/mal-1')).synopsis, 'Two\u2028lines, 二行');
  assert.deepEqual(await tagsOf(1), ['canon', 'filler']);
  assert.deepEqual(await storedRatings(), [
    { rater: 'a', malIds: [1, 2], ratings: [10, 3] },
    { rater: 'b', malIds: [1], ratings: [0] },
  ]);
});

test('files as Windows, spreadsheets and data tools save them give the same catalogue', async () => {
  await load({
    titles: [{ malId: 1, name: 'Un été', format: 'tv' }],
    episodes: [{ malId: 1, number: 1, airsAt: '2027-01-08T16:25:00Z' }],
    ratings: [HEADER, 'a,1,8'],
  });
  const plain = await catalogDigest(ctx.db);
  const titles =
    '\ufeff{"malId":1.0,"name":" Un\u00a0été ","format":"TV","score":null,"startDate":""}\r\n\r\n';
  for (const ratings of [
    '\ufeffRating;Note;MAL_ID;User\n;;;\r\n8.0;"x;y";1; a\r\n',
    Buffer.from('\ufeffuser\tmalId\trating\r\na\t1\t8', 'utf16le'),
  ]) {
    await emptyCatalog(ctx.db);
    await load({ titles, ratings, episodes: [{ malId: 1, number: 1, airsAt: '2027-01-09 01:25:00+0900' }] });
    assert.deepEqual(await catalogDigest(ctx.db), plain);
  }
});

test('a bad row is named with file, line and cause, and the old catalogue stays', async () => {
  await load({ titles: [show(1)], episodes: seeds(1, [1]), ratings: [HEADER, 'a,1,9'] });
  const before = await catalogDigest(ctx.db);
  const { version } = ctx.catalog.current;
  const renamed = show(1, { name: 'Renamed' });
  const cases: [Files, RegExp][] = [
    [{ titles: [renamed, '', '{"malId":2,"name":"Cut o'] }, /^titles.jsonl line 3: not one JSON object/],
    [{ titles: [renamed, { malId: 2 }] }, /^titles.jsonl line 2: name: /],
    [{ titles: [renamed, show(1)] }, /^titles.jsonl line 2: malId 1 is already on line 1/],
    [{ titles: [show(1, { startDate: '2013-02-30' })] }, /line 1: startDate: must be a day, month or year/],
    [
      { titles: [show(1, { synopsis: 'a\0b' })] },
      /line 1: synopsis: holds a character that cannot be stored/,
    ],
    [
      { titles: [show(1, { streamingLinks: [{ service: 'x', url: 'javascript:1' }] })] },
      /streamingLinks.0.url: must/,
    ],
    [{ titles: Buffer.from('{"malId":1,"name":"Été"}', 'latin1') }, /^titles.jsonl line 1: not UTF-8/],
    [{ episodes: seeds(1, [1, 2, 1]) }, /^episodes.jsonl line 3: episode 1 of malId 1 is already on line 1/],
    [
      { episodes: [{ malId: 1, number: 1, airsAt: '2027-01-09T01:25:00' }] },
      /airsAt: must be a time with its zone/,
    ],
    [{ episodes: [{ malId: 1, number: 1, airDate: '0000-01-01' }] }, /airDate: is not a plausible year/],
    [
      { ratings: [HEADER, '"two\nlines",1,8', 'b,1,85'] },
      /^ratings.csv line 4: rating: must be a whole number/,
    ],
    [{ ratings: [HEADER, 'b,1,8,5'] }, /^ratings.csv line 2: has 4 fields, and the header has 3/],
    [{ ratings: ['user,title,rating'] }, /^ratings.csv line 1: the header must name malId/],
    [{ ratings: [HEADER, 'b,"1,8'] }, /^ratings.csv is not CSV: Quote Not Closed/],
    [{ ratings: ['user,malId,rating,Rating'] }, /the header must name rating once/],
    [{ ratings: '' }, /^ratings.csv is empty/],
    [{ titles: Array(500).fill('?') }, /line 20: .*\nNothing was loaded. Reading stopped at 20 bad rows/],
  ];
  for (const [files, message] of cases) {
    await assert.rejects(load({ titles: [renamed], ...files }), { message });
  }
  await ctx.catalog.refresh();
  assert.deepEqual(await catalogDigest(ctx.db), before);
  assert.equal(ctx.catalog.current.version, version);
});

test('a folder that would leave nothing to serve is refused', async () => {
  await assert.rejects(loadCatalog(ctx, join(STARTER, 'missing')), /There is no folder/);
  await assert.rejects(load({}), /holds none of titles.jsonl, episodes.jsonl, ratings.csv/);
  await assert.rejects(load({ ratings: [HEADER, 'a,1,9'] }), /The catalogue has no titles/);
});

test('episodes after the last seed are Unknown, not Canon', async () => {
  const seeded = Array.from({ length: 225 }, (_, index) => index + 1);
  await load({ titles: [show(1, { episodeCount: 230 })], episodes: seeds(1, seeded) });
  assert.deepEqual((await tagsOf(1)).slice(224), ['canon', ...Array(5).fill('unknown')]);
});

test("a seed that numbers season 2's second episode 27 is refused, while a bonus episode is kept", async () => {
  const files = {
    titles: [show(1, { episodeCount: 2 }), show(2, { episodeCount: 12 })],
    episodes: [...seeds(1, [1, 2, 3]), ...seeds(2, [1, 27])],
  };
  const cause = /episodes.jsonl line 5: episode 27 does not fit malId 2, which has 12 episodes/;
  await assert.rejects(load(files), cause);

  const skipped: string[] = [];
  await load(files, { skipBadRows: true, onSkip: (report) => skipped.push(report) });
  assert.equal(skipped.length, 1);
  assert.match(skipped[0], cause);
  assert.deepEqual(await tagsOf(1), ['canon', 'canon', 'canon']);
  assert.equal((await tagsOf(2)).length, 12);
});

test("loading again replaces what the files name, and keeps viewers' data and curators' edits", async () => {
  const titles = [show(1, { episodeCount: 3 }), show(2, { episodeCount: 1 })];
  await load({ titles, episodes: [...seeds(1, [1, 2, 3]), ...seeds(2, [1])], ratings: [HEADER, 'a,1,9'] });
  const curator = await server.signIn({ isCurator: true });
  const links = [{ service: 'netflix', url: 'https://streams.example/1', regions: [] }];
  await curator.sync('list', [{ titleId: 'mal-2', status: 'completed', rating: 9 }]);
  await curator.call('PUT', '/votes', { episodeId: 'mal-1:3', choice: 'filler' });
  await curator.call('PUT', '/curator/tags/seeds', { titleId: 'mal-1', episodes: '2', tag: 'mixed' });
  await curator.call('PUT', '/curator/links/mal-1', { links });

  await load({
    titles: [show(1, { episodeCount: 3, name: 'Renamed' })],
    episodes: seeds(1, [1, 2], 'filler'),
    ratings: [HEADER, 'b,2,5'],
  });
  assert.equal((await curator.get('/titles/mal-1')).name, 'Renamed');
  assert.deepEqual(await tagsOf(1), ['filler', 'mixed', 'unknown']);
  assert.deepEqual(await tagsOf(2), ['canon']);
  assert.deepEqual(await storedRatings(), [{ rater: 'b', malIds: [2], ratings: [5] }]);
  assert.equal((await curator.entry('mal-2')).rating, 9);
  assert.equal((await curator.get('/episodes?titleId=mal-1')).episodes[2].votes.filler, 1);
  assert.deepEqual((await curator.get('/curator/links/mal-1')).links, links);
});

test('a title that an import skipped joins the list once it is loaded', async () => {
  await load({ titles: [show(1)] });
  const importer = await server.signIn();
  assert.equal((await importRows(importer, [{ id: 7, status: 'Watching', progress: 3 }])).skipped, 1);
  await load({ titles: [show(7)] });
  assert.equal((await importer.entry('mal-7')).progress, 3);
});

test('the command shows progress, and exits with 1 on a bad row', async () => {
  const settings = { DATA_DIR: catalogFolder() };
  const { stdout, stderr } = await runCli(['load', 'starter'], settings);
  assert.match(stderr, /titles.jsonl: [\d,]+ rows read/);
  assert.match(stdout, /^Loaded [\d,]+ titles, [\d,]+ episodes and 0 ratings/);
  await assert.rejects(runCli(['load', catalogFolder({ titles: ['?'] })], settings), {
    code: 1,
    stderr: /titles.jsonl line 1: not one JSON object/,
  });
});

test("the real catalogue replaces the starter's facts", needsRealData, async () => {
  // Without the ratings, which the starter has none of and which take long to train on.
  const [titles, episodes] = ['titles', 'episodes'].map((name) =>
    readFileSync(join(REAL_CATALOG, `${name}.jsonl`)),
  );
  const facts = () =>
    ctx.catalog.current.titles.map((title) => ({ ...title, similar: [], lastListedEpisode: 0 }));
  const result = await load({ titles, episodes });
  assert.deepEqual(result, { titles: 28_256, episodes: 18_089, ratings: 0, unknownTitles: [] });
  assert.equal(ctx.catalog.current.title('mal-481').lastListedEpisode, 225);
  const alone = { facts: facts(), stories: (await catalogDigest(ctx.db)).title_stories };
  await emptyCatalog(ctx.db);
  await loadCatalog(ctx, STARTER);
  await load({ titles, episodes });
  assert.deepEqual({ facts: facts(), stories: (await catalogDigest(ctx.db)).title_stories }, alone);
});
