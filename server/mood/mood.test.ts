import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';

import { show, startTestServer } from '../testing/test-server.ts';

const hit = { popularity: 3_000_000, score: 9 };
const server = await startTestServer({
  titles: [
    show(1, { genres: ['Slice of Life'], synopsis: 'The captain dies.' }),
    show(2, { ...hit, genres: ['Slice of Life', 'Iyashikei', 'Horror'] }),
    show(3, { ...hit, genres: ['Slice of Life'], adult: true }),
    show(4, { genres: ['Action'], episodeCount: 25, relations: [{ malId: 5, type: 'sequel' }] }),
    show(5, { ...hit, genres: ['Action'], startDate: '2020', relations: [{ malId: 4, type: 'prequel' }] }),
    show(6, { genres: ['Drama'], studios: ['North'] }),
    show(7, { genres: ['Drama'], studios: ['South'] }),
    show(8, { genres: ['Mystery'] }),
    ...[20, 21, 22, 23].map((malId) => show(malId, { genres: ['Comedy'] })),
  ],
});
after(() => server.stop());
beforeEach(() => server.setTime('2027-03-13T12:00:00Z'));

const check = async (viewer, mood: string) => (await viewer.request('POST', '/mood', { mood })).body;

test('cozy gives neither horror nor an adult title, tells no story and spends no message', async () => {
  const viewer = await server.signIn();
  const today = await check(viewer, 'cozy');
  assert.deepEqual([today.pick.title.id, today.streak], ['mal-1', 1]);
  assert.match(today.pick.comment, /everyday moments/);
  assert.doesNotMatch(JSON.stringify(today), /captain/);
  assert.deepEqual(await viewer.get('/mood'), today);
  assert.equal((await viewer.get('/usage')).used, 0);
});

test('a planned sequel of an unfinished season is never the pick, and finding nothing spends no day', async () => {
  const viewer = await server.signIn();
  await viewer.sync('list', [
    { titleId: 'mal-4', progress: 3 },
    { titleId: 'mal-5', status: 'planned' },
  ]);
  assert.equal((await check(viewer, 'hype')).code, 'no_pick');
  assert.equal((await check(viewer, 'funny')).streak, 1);
});

test("the pick follows the viewer's taste", async () => {
  for (const [studio, id] of [
    ['North', 'mal-6'],
    ['South', 'mal-7'],
  ]) {
    const viewer = await server.signIn({ favourites: { genre: [], studio: [studio], voiceActor: [] } });
    const { pick } = await check(viewer, 'sad');
    assert.equal(pick.title.id, id);
    assert.match(pick.comment, new RegExp(studio));
  }
});

test('a faint fit is taken when there is no clear one', async () => {
  assert.equal((await check(await server.signIn(), 'thoughtful')).pick.title.id, 'mal-8');
});

test('a pick does not come again for 30 days', async () => {
  const viewer = await server.signIn();
  await check(viewer, 'cozy');
  server.setTime('2027-04-12T12:00:00Z');
  assert.equal((await check(viewer, 'cozy')).code, 'no_pick');
  server.setTime('2027-04-13T12:00:00Z');
  assert.equal((await check(viewer, 'cozy')).pick.title.id, 'mal-1');
});

test('the streak grows over a 23-hour day, and starts again after a gap', async () => {
  const viewer = await server.signIn({ timeZone: 'America/New_York' });
  const streaks = [];
  for (const time of ['13T23:55:00-05:00', '14T00:05:00-05:00', '15T00:05:00-04:00']) {
    server.setTime(`2027-03-${time}`);
    streaks.push((await check(viewer, 'funny')).streak);
  }
  server.setTime('2027-03-17T00:05:00-04:00');
  streaks.push((await viewer.get('/mood')).streak, (await check(viewer, 'funny')).streak);
  assert.deepEqual(streaks, [1, 2, 3, 0, 1]);
});

test('a change of zone does not reopen the day', async () => {
  const viewer = await server.signIn({ timeZone: 'America/Los_Angeles' });
  const { pick } = await check(viewer, 'funny');
  await viewer.call('PATCH', '/profile', { timeZone: 'Pacific/Kiritimati' });
  assert.equal((await check(viewer, 'sad')).code, 'mood_done');
  assert.deepEqual((await viewer.get('/mood')).pick, pick);
});

test('of ten checks at once, one counts', async () => {
  const viewer = await server.signIn({ streak: 4, lastMoodDate: '2027-03-12' });
  const replies = await Promise.all(Array.from({ length: 10 }, () => check(viewer, 'funny')));
  assert.deepEqual(replies.map((reply) => reply.code ?? reply.streak).sort(), [
    5,
    ...Array(9).fill('mood_done'),
  ]);
  const { streak, lastMoodDate } = await viewer.get('/profile');
  assert.deepEqual([streak, lastMoodDate], [5, '2027-03-13']);
});

test('an unknown mood is refused', async () => {
  assert.equal((await check(await server.signIn(), 'sleepy')).code, 'bad_input');
});
