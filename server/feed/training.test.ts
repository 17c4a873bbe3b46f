import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { serialize } from 'node:v8';

import { trainingLists } from '../catalog/catalog.tables.ts';
import { seededRandom, shuffled } from '../testing/random.ts';
import { show, startTestServer } from '../testing/test-server.ts';
import { isTrainingDue, TRAINING_QUEUE } from './feed.jobs.ts';
import { modelParts } from './feed.tables.ts';
import { currentModel, outdateModel } from './model-store.ts';
import { feedOf, range, rate } from './testing/feed-client.ts';
import { trainModel } from './training.ts';

// Two circles of viewers, whose titles the catalogue cannot tell apart.
const CIRCLES = [range(100, 40), range(200, 40)];
const server = await startTestServer({
  titles: CIRCLES.flat().map((malId) => show(malId, { popularity: 100_000 - (malId % 100) })),
});
const { ctx } = server;
after(() => server.stop());

const random = seededRandom(7);
const listFrom = (circle: number[]) => shuffled(circle, random).slice(0, 15);
const inCircle = (malIds: number[], circle: number[]) =>
  malIds.filter((malId) => circle.includes(malId)).length;

const viewer = await server.signIn();
await rate(viewer, { 200: 9, 201: 9, 202: 9, 203: 9 });

test('with too few lists there is no model, and the feed goes by content', async () => {
  assert.equal(await trainModel(ctx), 0);
  assert.ok(inCircle(await feedOf(viewer), CIRCLES[1]) < 12);
});

test('the scheduled job trains on loaded ratings, and the running server takes up the model', async () => {
  const rows = range(0, 120).map((rater) => ({
    rater: String(rater),
    malIds: [...listFrom(CIRCLES[rater % 2]), 999_999],
    ratings: range(0, 16).map(() => 8),
  }));
  await ctx.db.insert(trainingLists).values(rows);
  assert.ok((await ctx.jobs.getSchedules()).some(({ name }) => name === TRAINING_QUEUE));
  await ctx.jobs.send(TRAINING_QUEUE);
  for (let tries = 0; tries < 600 && !(await currentModel(ctx)); tries++) await setTimeout(100);

  const page = await feedOf(viewer);
  assert.equal(inCircle(page, CIRCLES[1]), 20);
  const { alsoLiked } = await viewer.get(`/feed/why/mal-${page[0]}`);
  assert.ok(alsoLiked.length > 0);
  for (const { id, viewers } of alsoLiked) {
    const both = [page[0], Number(id.slice(4))];
    assert.ok(viewers >= 5);
    assert.equal(viewers, rows.filter(({ malIds }) => both.every((malId) => malIds.includes(malId))).length);
  }
  assert.deepEqual((await viewer.get('/feed/why/mal-100')).alsoLiked, []);
});

test('a title added after training, and a picked favourite, still reach the page', async () => {
  await server.addToCatalog({
    titles: [show(300, { popularity: 150_000, startDate: '2021' }), show(139, { studios: ['Kite'] })],
  });
  await viewer.call('PATCH', '/profile', { favourites: { genre: [], studio: ['Kite'], voiceActor: [] } });
  const page = await feedOf(viewer);
  assert.ok(page.includes(300) && page.includes(139));
  assert.equal(inCircle(page, CIRCLES[1]), 18);
});

test('a starting server trains on ratings that have no model, one of an earlier kind, or an outdated one', async () => {
  assert.equal(await isTrainingDue(ctx), false);
  await outdateModel(ctx.db);
  assert.equal(await isTrainingDue(ctx), true);

  await trainModel(ctx);
  await ctx.db.update(modelParts).set({ partCount: null, bytes: serialize({ network: {} }) });
  assert.equal(await isTrainingDue(ctx), true);
  assert.equal(await currentModel({ ...ctx }), undefined);

  await ctx.db.delete(modelParts);
  assert.equal(await isTrainingDue(ctx), true);
});

test('another server reads the newest whole model, and passes over one that was cut short', async () => {
  await trainModel(ctx);
  await ctx.db
    .insert(modelParts)
    .values({ part: 9999, partCount: 2, trainedAt: new Date(0), bytes: Buffer.of(1) });
  assert.deepEqual(await currentModel({ ...ctx }), await currentModel(ctx));
  await trainModel(ctx);
  assert.equal(await ctx.db.$count(modelParts), 1);
});

test("our viewers' lists are learned from until their accounts are deleted", async () => {
  const before = await trainModel(ctx);
  await viewer.call('DELETE', '/account');
  assert.equal(await trainModel(ctx), before - 1);
  assert.equal((await currentModel(ctx))!.listCount, 120);

  await ctx.db.delete(trainingLists);
  await trainModel(ctx);
  assert.equal(await currentModel(ctx), undefined);
});
