import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';

import { show, startTestServer } from '../testing/test-server.ts';
import { giveSundaySlot } from './testing/sunday-slot.ts';

const airing = { status: 'airing' } as const;
const upcoming = (startDate?: string) => ({ status: 'upcoming', startDate }) as const;

const server = await startTestServer({
  titles: [
    show(1, airing),
    show(2, { ...airing, adult: true }),
    show(3, airing),
    show(4, airing),
    show(10, upcoming('2041-04')),
    show(11, upcoming('2041-04-20')),
    show(12, upcoming(undefined)),
    show(13, upcoming('2041-01-13')),
    show(14, upcoming('2021')),
    show(15, { ...upcoming('2041-01-13'), adult: true }),
    show(16, { ...upcoming('2041-02-01'), format: 'promo' }),
  ],
  episodes: [
    { malId: 1, number: 4, airsAt: '2041-01-05T01:25:00+09:00' },
    { malId: 1, number: 5, airsAt: '2041-01-12T01:25:00+09:00', name: 'The Captain Dies' },
    { malId: 1, number: 6, airsAt: '2041-01-19T01:25:00+09:00' },
    { malId: 2, number: 2, airsAt: '2041-01-13T12:00:00Z' },
    { malId: 3, number: 7, airDate: '2041-01-11' },
    ...[1, 2, 3].map((number) => ({ malId: 4, number, airsAt: '2041-01-10T08:00:00Z' })),
  ],
});
after(() => server.stop());
// A Wednesday. The 12th is a Saturday.
beforeEach(() => server.setTime('2041-01-09T12:00:00Z'));

async function weekIn(timeZone: string): Promise<string[]> {
  const { week } = await (await server.signIn({ timeZone })).get('/seasons');
  return week.flatMap(({ day, airings }) =>
    airings.map((row) => `${day} ${row.title.id} ${row.firstEpisode}-${row.lastEpisode}`),
  );
}

const premiere = async (viewer, id: string) =>
  (await viewer.get('/seasons')).upcoming.find(({ title }) => title.id === id);

test('Saturday 01:25 in Tokyo is under Friday in Buenos Aires; a date with no time stays put', async () => {
  assert.deepEqual(await weekIn('America/Argentina/Buenos_Aires'), [
    '2041-01-10 mal-4 1-3',
    '2041-01-11 mal-1 5-5',
    '2041-01-11 mal-3 7-7',
    '2041-01-13 mal-13 1-1',
  ]);
  assert.ok((await weekIn('Asia/Tokyo')).includes('2041-01-12 mal-1 5-5'));
});

test("neither an adult title nor an episode's name is anywhere in the reply", async () => {
  const reply = JSON.stringify(await (await server.signIn()).get('/seasons'));
  assert.match(reply, /"mal-1"/);
  assert.doesNotMatch(reply, /"mal-2"|"mal-15"|Captain/);
});

test("the week moves on at the viewer's midnight, and follows the catalogue", async () => {
  server.setTime('2041-01-12T14:59:00Z');
  assert.deepEqual(await weekIn('Asia/Tokyo'), ['2041-01-12 mal-1 5-5', '2041-01-13 mal-13 1-1']);
  server.setTime('2041-01-12T15:00:00Z');
  assert.deepEqual(await weekIn('Asia/Tokyo'), ['2041-01-13 mal-13 1-1', '2041-01-19 mal-1 6-6']);
  await server.addToCatalog({ episodes: [{ malId: 1, number: 6, airsAt: '2041-01-26T01:25:00+09:00' }] });
  assert.deepEqual(await weekIn('Asia/Tokyo'), ['2041-01-13 mal-13 1-1']);
});

test('premieres come by date, vague ones after exact ones, and none whose date has passed', async () => {
  const { upcoming } = await (await server.signIn()).get('/seasons');
  assert.deepEqual(
    upcoming.map(({ title }) => title.id),
    ['mal-4', 'mal-13', 'mal-11', 'mal-10', 'mal-12'],
  );
});

test('each viewer counts once toward hype, however many calls race', async () => {
  const fans = await Promise.all([1, 2, 3].map(() => server.signIn()));
  await Promise.all(
    [...fans, ...fans, ...fans].map((fan) => fan.call('PUT', '/hype', { titleId: 'mal-11', hyped: true })),
  );
  const off = () => fans[0].call('PUT', '/hype', { titleId: 'mal-11', hyped: false });
  assert.deepEqual([await off(), await off()], Array(2).fill({ hyped: false, hypeCount: 2 }));
  const [left, stayed] = [await premiere(fans[0], 'mal-11'), await premiere(fans[1], 'mal-11')];
  assert.deepEqual([left.hyped, left.hypeCount, stayed.hyped, stayed.hypeCount], [false, 2, true, 2]);
});

test('only an upcoming title can be hyped', async () => {
  const viewer = await server.signIn();
  const codes = [];
  for (const titleId of ['mal-1', 'mal-15', 'mal-999', ''])
    codes.push((await viewer.request('PUT', '/hype', { titleId, hyped: true })).body.code);
  assert.deepEqual(codes, ['not_upcoming', 'not_upcoming', 'unknown_title', 'bad_input']);
});

test("yesterday is the viewer's own", async () => {
  server.setTime('2041-01-12T12:00:00Z');
  const yesterdayIn = async (timeZone: string) => {
    const { day, airings } = (await (await server.signIn({ timeZone })).get('/seasons')).yesterday;
    return [day, ...airings.map(({ title }) => title.id)];
  };
  assert.deepEqual(await yesterdayIn('America/Argentina/Buenos_Aires'), ['2041-01-11', 'mal-1', 'mal-3']);
  assert.deepEqual(await yesterdayIn('Asia/Tokyo'), ['2041-01-11', 'mal-3']);
});

test('a premiere is upcoming until its air time, whatever its date and status say', async () => {
  const airsAt = '2041-01-09T16:00:00Z';
  await server.addToCatalog({
    titles: [
      show(20, upcoming('2041-01-09')),
      show(21, upcoming('2041-01-10')),
      show(22, { ...airing, startDate: '2041-01-09' }),
    ],
    episodes: [20, 21, 22].map((malId) => ({ malId, number: 1, airsAt })),
  });
  const viewer = await server.signIn();
  for (const titleId of ['mal-20', 'mal-21', 'mal-22']) {
    server.setTime('2041-01-09T12:00:00Z');
    assert.equal((await premiere(viewer, titleId)).title.startsAt, new Date(airsAt).toISOString());
    assert.equal((await viewer.call('PUT', '/hype', { titleId, hyped: true })).hypeCount, 1);
    assert.equal((await viewer.call('PUT', '/reminders', { titleId, enabled: true })).kind, 'premiere');
    server.setTime('2041-01-09T16:01:00Z');
    assert.equal(await premiere(viewer, titleId), undefined);
    assert.equal((await viewer.get(`/titles/${titleId}`)).loggableEpisodes, 12);
  }
});

test('a premiere with a date and no time is upcoming until that day ends in Japan', async () => {
  const viewer = await server.signIn();
  server.setTime('2041-01-13T14:00:00Z');
  assert.ok(await premiere(viewer, 'mal-13'));
  server.setTime('2041-01-13T15:00:00Z');
  assert.equal(await premiere(viewer, 'mal-13'), undefined);
});

test('a weekly slot stands in for a missing episode list, but not after the last episode', async () => {
  await server.addToCatalog({
    titles: [show(30, { ...airing, episodeCount: undefined }), show(31, { ...airing })],
    episodes: [{ malId: 31, number: 12, airsAt: '2040-12-01T00:30:00Z' }],
  });
  await giveSundaySlot(server, 'mal-30', 'mal-31');
  const slots = (await weekIn('America/New_York')).filter((row) => /mal-3\d/.test(row));
  assert.deepEqual(slots, ['2041-01-12 mal-30 null-null']);
});
