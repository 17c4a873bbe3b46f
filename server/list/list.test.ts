import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { show, startTestServer } from '../testing/test-server.ts';

const server = await startTestServer({
  titles: [
    show(1),
    show(2),
    show(3, { status: 'airing', episodeCount: undefined }),
    show(4, { status: 'upcoming', startDate: '2999' }),
    show(5, { status: 'airing' }),
  ],
  episodes: [{ malId: 5, number: 4, airsAt: '2999-01-01T00:00:00Z' }],
});
after(() => server.stop());

const standing = ({ status, progress, furthest, rating }) => [status, progress, furthest, rating];

test('a title is added, logged, rated and removed', async () => {
  const viewer = await server.signIn();
  await viewer.call('PUT', '/list/mal-1', { status: 'planned' });
  assert.deepEqual(standing(await viewer.entry('mal-1')), ['planned', 0, 0, null]);
  await viewer.sync('list', [{ titleId: 'mal-1', progress: 3, rating: 8 }]);
  assert.deepEqual(standing(await viewer.entry('mal-1')), ['watching', 3, 3, 8]);
  await viewer.sync('remove', [{ titleId: 'mal-1' }]);
  assert.deepEqual((await viewer.get('/list')).entries, []);
});

test('Completed fills progress, and the last episode completes', async () => {
  const viewer = await server.signIn();
  await viewer.sync('list', [
    { titleId: 'mal-1', status: 'completed' },
    { titleId: 'mal-2', progress: 12 },
  ]);
  assert.deepEqual(
    (await viewer.get('/list')).entries.map(standing),
    Array(2).fill(['completed', 12, 12, null]),
  );
});

test('only what has aired can be logged, and without end where no count is known', async () => {
  const viewer = await server.signIn();
  const log = async (id, progress) => (await viewer.request('PUT', `/list/${id}`, { progress })).body.message;
  assert.equal(await log('mal-1', 13), 'Show 1 ends at episode 12.');
  assert.equal(await log('mal-4', 1), 'Show 4 has not aired episode 1.');
  assert.equal(await log('mal-5', 4), 'Show 5 has not aired episode 4.');
  assert.equal(await log('mal-9', 1), 'The catalogue has no title mal-9.');
  assert.deepEqual((await viewer.get('/list')).entries, []);
  await log('mal-3', 1098);
  assert.deepEqual(standing(await viewer.entry('mal-3')), ['watching', 1098, 1098, null]);
});

test('a device is told only what changed since its revision', async () => {
  const viewer = await server.signIn();
  await viewer.sync('list', [{ titleId: 'mal-1' }, { titleId: 'mal-2' }, { titleId: 'mal-3' }]);
  const { revision } = await viewer.get('/list');
  assert.deepEqual(await viewer.get(`/list?since=${revision}`), { entries: [], removed: [], revision });
  await viewer.sync('list', [{ titleId: 'mal-1', progress: 1 }]);
  await viewer.sync('remove', [{ titleId: 'mal-2' }]);
  const { entries, removed } = await viewer.get(`/list?since=${revision}`);
  assert.deepEqual([entries.map((entry) => entry.titleId), removed], [['mal-1'], ['mal-2']]);
});

test('another viewer sees nothing of it', async () => {
  await (await server.signIn()).sync('list', [{ titleId: 'mal-1' }]);
  assert.deepEqual((await (await server.signIn()).get('/list')).entries, []);
});
