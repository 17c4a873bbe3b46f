import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import { show, startTestServer } from '../testing/test-server.ts';
import { giveSundaySlot } from '../seasons/testing/sunday-slot.ts';
import { sendDueReminders } from './due-reminders.ts';
import { threadOf } from './testing/thread.ts';

const server = await startTestServer({
  titles: [
    show(1, { status: 'airing' }),
    show(2, { status: 'airing' }),
    show(3),
    show(4, { status: 'upcoming', startDate: '2041-01-10' }),
    show(5, { status: 'upcoming', startDate: '2041-01-10' }),
    show(6, { status: 'airing', adult: true }),
    show(7, {
      status: 'airing',
      episodeCount: undefined,
    }),
  ],
  episodes: [
    { malId: 1, number: 5, airsAt: '2041-01-10T15:00:00Z', name: 'The Captain Dies' },
    { malId: 1, number: 6, airsAt: '2041-01-17T15:00:00Z' },
    { malId: 2, number: 12, airsAt: '2041-01-02T15:00:00Z' },
    ...[1, 2, 3].map((number) => ({ malId: 5, number, airsAt: '2041-01-10T08:00:00Z' })),
    { malId: 5, number: 4, airsAt: '2041-01-17T08:00:00Z' },
    { malId: 6, number: 2, airsAt: '2041-01-10T15:00:00Z' },
  ],
});
after(() => server.stop());
// The tests run the job themselves, at times of their choosing.
const [schedule] = await server.ctx.jobs.getSchedules('send-reminders');
await server.ctx.jobs.unschedule('send-reminders');
await server.ctx.jobs.deleteAllJobs('send-reminders');
beforeEach(() => server.setTime('2041-01-09T12:00:00Z'));

const AIRED = '2041-01-10T15:01:00Z';
const WEEK_LATER = '2041-01-17T15:01:00Z';

async function remindedOf(titleId: string, profile = {}, extra = {}) {
  const viewer = await server.signIn(profile);
  await viewer.call('PUT', '/reminders', { titleId, enabled: true, ...extra });
  return viewer;
}

async function runAt(time: string) {
  server.setTime(time);
  await sendDueReminders(server.ctx);
}

test('each episode is announced once it is out, by number, once however many runs race', async () => {
  const viewer = await remindedOf('mal-1');
  await runAt('2041-01-10T14:58:00Z');
  assert.deepEqual(await threadOf(server, viewer), []);
  await Promise.all([runAt(AIRED), runAt(AIRED), runAt(AIRED)]);
  await runAt(AIRED);
  await runAt(WEEK_LATER);
  assert.deepEqual(await threadOf(server, viewer), [
    'Episode 5 of Show 1 is out.',
    'Episode 6 of Show 1 is out.',
  ]);
});

test('nothing fires for a finale that aired last week, a dropped show, or an adult title', async () => {
  const viewers = [await remindedOf('mal-2'), await remindedOf('mal-1'), await remindedOf('mal-6')];
  await viewers[1].call('PUT', '/list/mal-1', { status: 'dropped' });
  await runAt('2041-01-09T12:01:00Z');
  await runAt(AIRED);
  for (const viewer of viewers) assert.deepEqual(await threadOf(server, viewer), []);
});

test('nothing fires for an episode already logged, or aired before the reminder was set', async () => {
  const ahead = await remindedOf('mal-1');
  server.setTime(AIRED);
  await ahead.call('PUT', '/list/mal-1', { progress: 5 });
  const late = await remindedOf('mal-1');
  await runAt(AIRED);
  assert.deepEqual([await threadOf(server, ahead), await threadOf(server, late)], [[], []]);
});

test('a mute or a denied permission keeps the reminder and sends nothing, nor catches up later', async () => {
  const muted = await remindedOf('mal-1', { mutedReminders: true });
  const denied = await remindedOf('mal-1', {}, { dormant: true });
  await runAt(AIRED);
  await muted.call('PATCH', '/profile', { mutedReminders: false });
  await denied.call('POST', '/reminders/wake');
  await runAt(AIRED);
  await runAt(WEEK_LATER);
  for (const viewer of [muted, denied])
    assert.deepEqual(await threadOf(server, viewer), ['Episode 6 of Show 1 is out.']);
});

test('a reminder turned off is silent and unlisted; another viewer keeps theirs', async () => {
  const [off, on] = [await remindedOf('mal-1'), await remindedOf('mal-1')];
  await off.call('PUT', '/reminders', { titleId: 'mal-1', enabled: false });
  assert.deepEqual((await off.get('/reminders')).reminders, []);
  const [{ kind, nextAt }] = (await on.get('/reminders')).reminders;
  assert.deepEqual([kind, nextAt], ['episode', '2041-01-10T15:00:00.000Z']);
  await runAt(AIRED);
  assert.deepEqual([(await threadOf(server, off)).length, (await threadOf(server, on)).length], [0, 1]);
});

test('a premiere fires once, by its date alone or as one message for a batch', async () => {
  const [dated, batch, both] = [
    await remindedOf('mal-4'),
    await remindedOf('mal-5'),
    await remindedOf('mal-5'),
  ];
  await both.call('PUT', '/reminders', { titleId: 'mal-5', kind: 'episode', enabled: true });
  await runAt(AIRED);
  await runAt(WEEK_LATER);
  assert.deepEqual(await threadOf(server, dated), ['Show 4 has begun. Episode 1 is out.']);
  assert.deepEqual(await threadOf(server, batch), ['Episodes 1 to 3 of Show 5 are out.']);
  assert.deepEqual(await threadOf(server, both), [
    'Episodes 1 to 3 of Show 5 are out.',
    'Episode 4 of Show 5 is out.',
  ]);
  assert.deepEqual((await batch.get('/reminders')).reminders, []);
});

test('an outage of hours is caught up, and one of days is not', async () => {
  const viewer = await remindedOf('mal-1');
  await runAt('2041-01-13T15:00:00Z');
  await runAt('2041-01-18T14:00:00Z');
  assert.deepEqual(await threadOf(server, viewer), ['Episode 6 of Show 1 is out.']);
});

async function watcherOfAll(titleIds: string[]) {
  const viewer = await server.signIn();
  await viewer.call('PUT', '/reminders/watching', { enabled: true });
  await viewer.sync(
    'list',
    titleIds.map((titleId) => ({ titleId, status: 'watching' })),
  );
  return viewer;
}
const remindedIds = ({ reminders }) => reminders.map(({ title }) => title.id).sort();

test('one switch covers all that is watched, also what is started later', async () => {
  const viewer = await watcherOfAll(['mal-1', 'mal-3']);
  await viewer.sync('list', [{ titleId: 'mal-5', status: 'planned' }]);
  const list = await viewer.get('/reminders');
  assert.deepEqual([list.allWatching, remindedIds(list)], [true, ['mal-1']]);
  await runAt(AIRED);
  assert.deepEqual(await threadOf(server, viewer), ['Episode 5 of Show 1 is out.']);

  assert.deepEqual(await viewer.call('PUT', '/reminders/watching', { enabled: false }), {
    reminders: [],
    allWatching: false,
  });
  await runAt(WEEK_LATER);
  assert.equal((await threadOf(server, viewer)).length, 1);
});

test('a show on hold is not announced, by the switch or by its own reminder', async () => {
  const viewers = [await watcherOfAll(['mal-1']), await remindedOf('mal-1')];
  for (const viewer of viewers) await viewer.sync('list', [{ titleId: 'mal-1', onHold: true }]);
  assert.deepEqual(remindedIds(await viewers[0].get('/reminders')), []);
  await runAt(AIRED);
  for (const viewer of viewers) assert.deepEqual(await threadOf(server, viewer), []);
});

test('one show can be turned off under the switch, until the switch is set again', async () => {
  const viewer = await watcherOfAll(['mal-1', 'mal-2']);
  await viewer.call('PUT', '/reminders', { titleId: 'mal-1', enabled: false });
  assert.deepEqual(remindedIds(await viewer.get('/reminders')), ['mal-2']);
  await runAt(AIRED);
  assert.deepEqual(await threadOf(server, viewer), []);
  assert.deepEqual(remindedIds(await viewer.call('PUT', '/reminders/watching', { enabled: true })), [
    'mal-1',
    'mal-2',
  ]);
  await runAt(WEEK_LATER);
  assert.deepEqual(await threadOf(server, viewer), ['Episode 6 of Show 1 is out.']);
});

test('a long runner with only a weekly slot is announced once a week, with no number', async () => {
  await giveSundaySlot(server, 'mal-7');
  const viewer = await remindedOf('mal-7');
  assert.equal((await viewer.get('/reminders')).reminders[0].nextAt, '2041-01-13T00:30:00.000Z');
  for (const time of ['13T00:29', '13T00:31', '13T00:32', '20T00:31']) await runAt(`2041-01-${time}:00Z`);
  const text = 'Show 7 airs at this time each week, so a new episode should be out.';
  assert.deepEqual(await threadOf(server, viewer), [text, text]);
});

test('a reminder that could never fire is refused with the cause', async () => {
  const viewer = await server.signIn();
  const refusal = async (change) =>
    (await viewer.request('PUT', '/reminders', { enabled: true, ...change })).body.message;
  assert.equal(await refusal({ titleId: 'mal-3' }), 'Show 3 has no episodes still to air.');
  assert.equal(await refusal({ titleId: 'mal-1', kind: 'premiere' }), 'Show 1 has already premiered.');
  assert.equal(await refusal({ titleId: 'mal-99' }), 'The catalogue has no title mal-99.');
});

test('the job is scheduled each minute, and its worker posts', { timeout: 60_000 }, async () => {
  assert.equal(schedule.cron, '* * * * *');
  const viewer = await remindedOf('mal-1');
  server.setTime(AIRED);
  await server.ctx.jobs.send('send-reminders');
  while (!(await threadOf(server, viewer)).length) await sleep(200);
  assert.deepEqual(await threadOf(server, viewer), ['Episode 5 of Show 1 is out.']);
});
