import assert from 'node:assert/strict';
import { renameSync } from 'node:fs';
import { join } from 'node:path';
import { after, test } from 'node:test';

import { trainingLists } from '../catalog/catalog.tables.ts';
import { seededRandom, shuffled } from '../testing/random.ts';
import { show, startTestServer } from '../testing/test-server.ts';
import { loadCatalog } from './catalog-loader.ts';
import { RatingsSample } from './ratings-sample.ts';
import { catalogFolder } from './testing/catalog-folder.ts';

const server = await startTestServer({ titles: [show(1)] });
const { ctx } = server;
after(() => server.stop());

const stored = () => ctx.db.select().from(trainingLists).orderBy(trainingLists.rater);

const DUMPS = {
  CooperUnion: [
    ['user_id,anime_id,rating', '7,1,9', '7,2,-1'],
    [9, 0],
  ],
  hernan4444: [
    ['user_id,anime_id,rating,watching_status,watched_episodes', '7,1,9,2,26', '7,2,0,4,1', '7,3,0,6,0'],
    [9, 4],
  ],
  dbdmobile: [
    [
      'user_id,Username,anime_id,Anime Title,rating',
      '7,Xinil,1,Steins;Gate,9',
      '7,Xinil,2,"Love, ""Chunibyo""",6',
    ],
    [9, 6],
  ],
  neelagiriaditya: [
    [
      'username,anime_id,status,score,is_rewatching,num_watched_episodes',
      '7,1,completed,9,0.0,26',
      '7,2,watching,0,,3',
      '7,3,plan_to_watch,0,0.0,0',
    ],
    [9, 0],
  ],
};

for (const [name, [ratings, expected]] of Object.entries(DUMPS)) {
  test(`the dump of ${name} loads as it is, without what is only planned`, async () => {
    await loadCatalog(ctx, catalogFolder({ ratings }));
    assert.deepEqual(await stored(), [{ rater: '7', malIds: [1, 2], ratings: expected }]);
  });
}

test('ratings.CSV with a first line of "sep=," loads, and so does a file of any name that is named itself', async () => {
  const folder = catalogFolder({ ratings: ['sep=,', 'user,malId,rating', 'a,1,8'] });
  renameSync(join(folder, 'ratings.csv'), join(folder, 'ratings.CSV'));
  assert.equal((await loadCatalog(ctx, folder)).ratings, 1);
  await ctx.db.delete(trainingLists);
  renameSync(join(folder, 'ratings.CSV'), join(folder, 'animelist.csv'));
  await loadCatalog(ctx, join(folder, 'animelist.csv'));
  assert.deepEqual(await stored(), [{ rater: 'a', malIds: [1], ratings: [8] }]);
});

test('a sample keeps whole lists from all over the file, the same in any order of rows', () => {
  const lengthOf = (rater: number) => (rater % 2 ? 2 : 10);
  const rows = Array.from({ length: 4000 }, (_, rater) =>
    Array.from({ length: lengthOf(rater) }, (_, title) => [rater, title + 1]),
  ).flat();
  const [inOrder, mixed] = [rows, shuffled(rows, seededRandom(1))].map((order) => {
    const sample = new RatingsSample({ lists: 500, ratings: 2400 });
    for (const [rater, malId] of order) sample.add(String(rater), malId, 7);
    assert.ok(sample.isPartial);
    return new Map(sample.lists().map(({ rater, malIds }) => [Number(rater), malIds.length]));
  });
  assert.deepEqual(mixed, inOrder);
  const raters = [...inOrder.keys()];
  assert.ok(raters.every((rater) => inOrder.get(rater) === lengthOf(rater)));
  const total = raters.reduce((sum, rater) => sum + lengthOf(rater), 0);
  assert.ok(total <= 2400 && total > 2380);
  for (const isCounted of [(rater: number) => rater < 2000, (rater: number) => lengthOf(rater) === 2])
    assert.ok(Math.abs(raters.filter(isCounted).length / raters.length - 0.5) < 0.08);
});
