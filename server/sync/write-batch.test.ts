import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { show, startTestServer } from '../testing/test-server.ts';

const server = await startTestServer({ titles: [show(1), show(2)] });
after(() => server.stop());

const write = (id, op, payload, updatedAt = '2020-01-01T00:00:00Z') => ({ id, op, payload, updatedAt });
const send = async (viewer, ...writes) => (await viewer.call('POST', '/sync', { writes })).results;

test('each bad write gets its cause, and the good one lands', async () => {
  const viewer = await server.signIn();
  const results = await send(
    viewer,
    write('a', 'list', { titleId: 'mal-1', rating: 11 }),
    write('b', 'list', { titleId: 'mal-9' }),
    write('c', 'dance', {}),
    write('d', 'list', { titleId: 'mal-1' }, 'yesterday'),
    write('e', 'list', { titleId: 'mal-2', progress: 2 }),
  );
  const causes = [/^payload\.rating/, /no title mal-9/, /^op/, /^updatedAt/];
  causes.forEach((cause, index) => assert.match(results[index].error, cause));
  assert.deepEqual(
    results.map(({ ok }) => ok),
    [false, false, false, false, true],
  );
  assert.deepEqual(
    (await viewer.get('/list')).entries.map(({ titleId }) => titleId),
    ['mal-2'],
  );
});

test('a write dated in the future wins nothing later, even when it is sent again', async () => {
  const viewer = await server.signIn();
  const early = write('a', 'list', { titleId: 'mal-1', rating: 2 }, '2999-01-01T00:00:00Z');
  await send(viewer, early);
  await viewer.call('PUT', '/list/mal-1', { rating: 9 });
  assert.deepEqual(await send(viewer, early), [{ id: 'a', ok: true }]);
  assert.equal((await viewer.entry('mal-1')).rating, 9);
});

test('writes from a fast clock keep their order', async () => {
  const viewer = await server.signIn();
  await send(
    viewer,
    write('a', 'list', { titleId: 'mal-1', progress: 9 }, '2999-01-01T00:00:01Z'),
    write('b', 'correct', { titleId: 'mal-1', progress: 5 }, '2999-01-01T00:00:02Z'),
    write('c', 'list', { titleId: 'mal-1', progress: 6 }, '2999-01-01T00:00:03Z'),
  );
  assert.equal((await viewer.entry('mal-1')).progress, 6);
});

test('a time at the edge of the calendar is no server error', async () => {
  const viewer = await server.signIn();
  const [result] = await send(viewer, write('a', 'list', { titleId: 'mal-1' }, '0000-01-01T00:00:00Z'));
  assert.equal(result.ok, true);
});
