import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { describeOutlook } from '../../model/today/outlook-label.util.ts';
import { outlookOf } from '../../model/today/outlook.util.ts';
import { show, startTestServer } from '../testing/test-server.ts';
import { giveSundaySlot } from '../seasons/testing/sunday-slot.ts';

const server = await startTestServer();
after(() => server.stop());
server.setTime('2041-01-09T12:00:00Z');
await server.addToCatalog({
  titles: [
    show(1, { status: 'airing', episodeCount: 14 }),
    show(2),
    show(3),
    show(4, { status: 'airing', episodeCount: undefined }),
    show(5, {
      status: 'airing',
      episodeCount: undefined,
    }),
  ],
  episodes: [
    { malId: 1, number: 5, airsAt: '2041-01-08T15:00:00Z', name: 'The Captain Dies' },
    { malId: 1, number: 6, airsAt: '2041-01-15T15:00:00Z' },
    ...[4, 5].map((number) => ({ malId: 2, number, seedTag: 'filler' as const })),
    { malId: 2, number: 7, seedTag: 'mixed' },
  ],
});

/** Reads once, and then judges as a device would at any later time. */
async function deviceAt(titleId: string, progress: number) {
  const viewer = await server.signIn();
  await viewer.sync('list', [{ titleId, progress }]);
  const [{ runs }, { entries }] = [await viewer.get('/today'), await viewer.get('/list')];
  const title = { lastListedEpisode: 0, scheduledEpisodes: [], ...entries[0].title, ...runs[0] };
  const at = (time: string) => outlookOf(title, entries[0], Date.parse(time));
  return { runs, at, says: (time: string) => describeOutlook(at(time), Date.parse(time)) };
}

test('with episode 5 out, a viewer at 3 has two waiting, and three a week later', async () => {
  const { runs, says, at } = await deviceAt('mal-1', 3);
  assert.equal(says('2041-01-09T12:00:00Z'), '2 episodes waiting');
  assert.equal(at('2041-01-09T12:00:00Z').latestAt, Date.parse('2041-01-08T15:00:00Z'));
  assert.equal(says('2041-01-15T15:00:00Z'), '3 episodes waiting');
  assert.doesNotMatch(JSON.stringify(runs), /Captain/);
});

test('a viewer who is caught up gets a countdown, and may log once it has run out', async () => {
  const { says, at } = await deviceAt('mal-1', 5);
  assert.deepEqual(['2041-01-13T11:00:00Z', '2041-01-15T11:40:00Z', '2041-01-15T14:59:30Z'].map(says), [
    'Episode 6 in 2d 4h',
    'Episode 6 in 3h 20m',
    'Episode 6 in 1m',
  ]);
  assert.deepEqual([at('2041-01-15T14:59:59Z').canLog, at('2041-01-15T15:00:00Z').canLog], [false, true]);
});

test('filler comes as ranges, and a plain finished title needs no run', async () => {
  const [{ filler, mixed }] = (await deviceAt('mal-2', 3)).runs;
  assert.deepEqual([filler, mixed], [[{ from: 4, to: 5 }], [{ from: 7, to: 7 }]]);
  const plain = await deviceAt('mal-3', 3);
  assert.deepEqual([plain.runs, plain.says('2041-01-09T12:00:00Z')], [[], '9 episodes waiting']);
});

test('where the catalogue does not say what has aired, nothing is claimed and the viewer may log', async () => {
  const { says, at } = await deviceAt('mal-4', 1098);
  assert.deepEqual([says('2041-01-09T12:00:00Z'), at('2041-01-09T12:00:00Z').canLog], [null, true]);
});

test('a long runner with only a weekly slot counts down to it, and then expects an episode', async () => {
  await giveSundaySlot(server, 'mal-5');
  const { says } = await deviceAt('mal-5', 1098);
  assert.deepEqual(['2041-01-12T00:30:00Z', '2041-01-13T01:00:00Z'].map(says), [
    'Next airs in 1d 0h',
    'New episode expected',
  ]);
});
