import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import ICAL from 'ical.js';

import { show, startTestServer } from '../testing/test-server.ts';

const airing = { status: 'airing' } as const;
const AWKWARD_NAME = 'Steins;Gate, 進撃の巨人 \\ END:VEVENT '.repeat(3).trim();

const server = await startTestServer({
  titles: [
    ...[1, 2, 3].map((malId) => show(malId, airing)),
    show(4, { status: 'upcoming', startDate: '2041-02-01', name: AWKWARD_NAME }),
    show(5, { ...airing, adult: true }),
  ],
  episodes: [
    { malId: 1, number: 4, airsAt: '2041-01-03T15:00:00Z' },
    { malId: 1, number: 5, airsAt: '2041-01-10T15:00:00Z', name: 'The Captain Dies' },
    ...[2, 3, 5].map((malId) => ({ malId, number: 2, airsAt: '2041-01-11T15:00:00Z' })),
  ],
});
after(() => server.stop());
server.setTime('2041-01-09T12:00:00Z');

const fileOf = (key: string) => server.stranger.request('GET', `/calendar/${key}/shows.ics`);

async function eventsOf(viewer) {
  const { body, headers } = await fileOf((await viewer.call('PUT', '/calendar')).key);
  assert.match(headers.get('content-type')!, /^text\/calendar/);
  assert.doesNotMatch(body, /Captain/);
  return new ICAL.Component(ICAL.parse(body)).getAllSubcomponents('vevent').map((event) => ({
    summary: event.getFirstPropertyValue('summary'),
    start: String(event.getFirstPropertyValue('dtstart')),
    alarms: event.getAllSubcomponents('valarm').length,
  }));
}

async function follower(profile = {}) {
  const viewer = await server.signIn(profile);
  await viewer.sync('list', [
    { titleId: 'mal-1', progress: 4 },
    { titleId: 'mal-2', status: 'dropped' },
    { titleId: 'mal-5', progress: 1 },
  ]);
  await viewer.call('PUT', '/reminders', { titleId: 'mal-4', enabled: true });
  return viewer;
}

test('a calendar holds my shows by number, with an alarm for each episode not yet seen', async () => {
  assert.deepEqual(await eventsOf(await follower()), [
    { summary: 'Show 1: Episode 4', start: '2041-01-03T15:00:00Z', alarms: 0 },
    { summary: 'Show 1: Episode 5', start: '2041-01-10T15:00:00Z', alarms: 1 },
    { summary: `${AWKWARD_NAME}: Premiere`, start: '2041-02-01', alarms: 1 },
  ]);
});

test('muted reminders leave the events and take the alarms', async () => {
  const events = await eventsOf(await follower({ mutedReminders: true }));
  assert.deepEqual(
    events.map(({ alarms }) => alarms),
    [0, 0, 0],
  );
});

test('a viewer with no shows has an empty calendar', async () => {
  assert.deepEqual(await eventsOf(await server.signIn()), []);
});

test('an address lasts until it is revoked or the account is deleted, and signs nobody in', async () => {
  const viewer = await follower();
  assert.deepEqual(await viewer.get('/calendar'), { key: null });
  const [{ key }, again] = await Promise.all([1, 2].map(() => viewer.call('PUT', '/calendar')));
  assert.deepEqual([again, await viewer.get('/calendar')], [{ key }, { key }]);
  const asToken = await fetch(`${server.url}/api/list`, { headers: { authorization: `Bearer ${key}` } });
  assert.equal(asToken.status, 401);

  await viewer.call('DELETE', '/calendar');
  const renewed = await viewer.call('PUT', '/calendar');
  assert.deepEqual(
    [(await fileOf(key)).body.code, (await fileOf(renewed.key)).status],
    ['unknown_calendar', 200],
  );
  await viewer.call('DELETE', '/account');
  assert.equal((await fileOf(renewed.key)).status, 404);
});
