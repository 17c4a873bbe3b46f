import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';

import { addHours } from 'date-fns/addHours';

import { threadOf } from '../reminders/testing/thread.ts';
import { show, startTestServer } from '../testing/test-server.ts';
import { sendProactiveMessages } from './proactive.service.ts';

const server = await startTestServer({
  titles: [
    show(1, { relations: [{ malId: 2, type: 'sequel' }] }),
    show(2, { startDate: '2012', relations: [{ malId: 1, type: 'prequel' }] }),
    show(3, { studios: ['North'] }),
    show(4, { studios: ['North'], popularity: 900_000 }),
    show(5, { status: 'airing' }),
    show(6, { adult: true }),
  ],
  episodes: [{ malId: 3, number: 4, name: 'The Captain Dies' }],
});
after(() => server.stop());
const [schedule] = await server.ctx.jobs.getSchedules('send-proactive-messages');
await server.ctx.jobs.offWork('send-proactive-messages');

const START = new Date('2041-01-01T12:00:00Z');
beforeEach(() => server.setTime(START));

async function runAfter(hours: number) {
  server.setTime(addHours(START, hours));
  await sendProactiveMessages(server.ctx);
}

async function viewerWith(changes: object[], profile = {}) {
  const viewer = await server.signIn(profile);
  await viewer.sync('list', changes);
  return viewer;
}

test('the job is scheduled', () => assert.equal(schedule.cron, '*/5 * * * *'));

test('finishing a season brings its sequel, after the hour for Undo, once however many runs race', async () => {
  const viewer = await viewerWith([{ titleId: 'mal-1', progress: 12 }]);
  await runAfter(0.5);
  assert.deepEqual(await threadOf(server, viewer), []);
  await Promise.all([runAfter(2), runAfter(2), runAfter(2)]);
  await runAfter(70);
  assert.deepEqual(await threadOf(server, viewer), ['You finished Show 1. The story goes on in Show 2.']);
  assert.equal((await viewer.get('/usage')).used, 0);
});

test('finishing a story brings a recommendation with its reason', async () => {
  const viewer = await viewerWith([{ titleId: 'mal-3', progress: 12, rating: 10 }]);
  await runAfter(2);
  assert.deepEqual(await threadOf(server, viewer), [
    'You finished Show 3. How about Show 4 next? Why it matches: North, a studio you rate highly.',
  ]);
});

test('titles left for a week are brought up once each, three days apart', async () => {
  const viewer = await viewerWith([
    { titleId: 'mal-3', progress: 3 },
    { titleId: 'mal-4', progress: 1 },
  ]);
  const counts = [];
  for (const days of [6, 7.5, 9, 11, 13.9]) {
    await runAfter(days * 24);
    counts.push((await threadOf(server, viewer)).length);
  }
  assert.deepEqual(counts, [0, 1, 1, 2, 2]);
  assert.match((await threadOf(server, viewer))[0], /^You left Show 3 at episode 3\./);
});

test('nothing is said when muted, nor of a dropped, airing or adult title', async () => {
  const muted = await viewerWith(
    [
      { titleId: 'mal-1', progress: 12 },
      { titleId: 'mal-3', progress: 3 },
    ],
    { mutedProactive: true },
  );
  const other = await viewerWith([
    { titleId: 'mal-3', progress: 3, status: 'dropped' },
    { titleId: 'mal-5', progress: 3 },
    { titleId: 'mal-6', progress: 12 },
  ]);
  await runAfter(2);
  await runAfter(8 * 24);
  assert.deepEqual([await threadOf(server, muted), await threadOf(server, other)], [[], []]);
});
