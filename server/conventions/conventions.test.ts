import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { show, startTestServer } from '../testing/test-server.ts';

const server = await startTestServer();
after(() => server.stop());
const curator = await server.signIn({ isCurator: true });

const draft = {
  name: 'Test Con',
  city: 'Lyon',
  country: 'FR',
  startDate: '2041-07-02',
  endDate: '2041-07-05',
};

test("a convention shows until its last day ends for the viewer, and outlives a catalogue's reload", async () => {
  const { id } = await curator.call('POST', '/conventions', draft);
  await curator.call('PUT', `/conventions/${id}`, { ...draft, city: ' Paris ' });
  await server.addToCatalog({ titles: [show(1)] });
  server.setTime('2041-07-05T20:00:00Z');
  const seenIn = async (timeZone) => (await (await server.signIn({ timeZone })).get('/seasons')).conventions;
  assert.deepEqual(await seenIn('Europe/Paris'), [{ ...draft, id, city: 'Paris' }]);
  assert.deepEqual(await seenIn('Asia/Tokyo'), []);

  server.setTime(new Date());
  await curator.call('DELETE', `/conventions/${id}`);
  assert.deepEqual((await curator.get('/conventions')).conventions, []);
  assert.equal((await curator.request('PUT', `/conventions/${id}`, draft)).status, 404);
});

test('a bad entry is refused with its field', async () => {
  const faults = [
    { name: '  ' },
    { city: 'a\0b' },
    { country: 'France' },
    { startDate: '2041-02-30' },
    { startDate: '0000-01-01' },
    { endDate: '2041-07-01' },
  ];
  for (const fault of faults) {
    const { status, body } = await curator.request('POST', '/conventions', { ...draft, ...fault });
    assert.deepEqual([status, body.message.split(':')[0]], [400, Object.keys(fault)[0]]);
  }
});

test('only a curator may read the whole list or change it', async () => {
  const viewer = await server.signIn();
  const replies = await Promise.all([
    viewer.request('GET', '/conventions'),
    viewer.request('POST', '/conventions', draft),
    viewer.request('PUT', '/conventions/a', draft),
    viewer.request('DELETE', '/conventions/a'),
  ]);
  assert.deepEqual(
    replies.map(({ status }) => status),
    [403, 403, 403, 403],
  );
});

test('an entry sent twice is saved once, and an edit never erases one that its curator did not see', async () => {
  const was = await curator.call('POST', '/conventions', { ...draft, id: 'twice' });
  await curator.call('POST', '/conventions', { ...draft, id: 'twice' });
  const save = async (change) =>
    (await curator.request('PUT', '/conventions/twice', { ...draft, ...change, was })).status;
  assert.deepEqual(
    [await save({ city: 'Nice' }), await save({ city: 'Nice' }), await save({ name: 'Other' })],
    [200, 200, 409],
  );
  assert.deepEqual((await curator.get('/conventions')).conventions, [{ ...was, city: 'Nice' }]);
});
