import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';

import { closeShieldWrite, logWrite, progressWrite, rewatchWrite } from '../../model/list/list-edit.util.ts';
import { show, startTestServer } from '../testing/test-server.ts';

const NARUTO = { id: 'mal-20', episodeCount: 220 };
const titleId = NARUTO.id;

const server = await startTestServer({
  titles: [show(20, { episodeCount: 220 })],
  episodes: [{ malId: 20, number: 38, name: 'The next one' }],
});
after(() => server.stop());

/** A viewer whose writes are dated as they are made, and sent when and in the order that a test says. */
async function viewerAt(progress?: number) {
  const viewer = await server.signIn();
  let clock = Date.parse('2024-01-01');
  const dated = (write: any) => ({
    ...write,
    id: randomUUID(),
    updatedAt: new Date((clock += 1000)).toISOString(),
  });
  const send = async (...writes: any[]) => (await viewer.call('POST', '/sync', { writes })).results;
  const list = (fields: object) => dated({ op: 'list', payload: { titleId, ...fields } });
  if (progress) await send(list({ progress }));
  const entry = () => viewer.entry(titleId);
  return {
    ...{ viewer, dated, send, list, entry },
    undo: ({ id }: { id: string }) => dated({ op: 'undo', payload: { titleId, writeId: id } }),
    standing: () => entry().then((now) => now && [now.status, now.progress, now.furthest, now.rating]),
    isShielded: async () => !(await viewer.get(`/episodes?titleId=${titleId}`)).episodes[37].name,
  };
}

test('leaving Completed gives the logged progress back, and closes the shield', async () => {
  const { send, list, standing, isShielded } = await viewerAt(37);
  await send(list({ status: 'completed' }));
  assert.deepEqual([await standing(), await isShielded()], [['completed', 220, 220, null], false]);
  await send(list({ status: 'watching' }));
  assert.deepEqual([await standing(), await isShielded()], [['watching', 37, 37, null], true]);
});

test("an offline Undo of Dropped leaves the other device's log", async () => {
  const { send, list, undo, standing } = await viewerAt(37);
  await send(list({ progress: 52 }));
  const drop = list({ status: 'dropped' });
  await send(drop, undo(drop));
  assert.deepEqual(await standing(), ['watching', 52, 52, null]);
});

test('an Undo of +1 leaves the logs that another device made offline', async () => {
  const { send, list, undo, standing } = await viewerAt(45);
  const offline = Array.from({ length: 15 }, (_, step) => list({ progress: 46 + step }));
  const slip = list({ progress: 46 });
  await send(slip);
  await send(undo(slip));
  assert.deepEqual(await standing(), ['watching', 45, 45, null]);
  await send(...offline);
  assert.deepEqual(await standing(), ['watching', 60, 60, null]);
});

test('undoing a first log keeps a rating given since, and without one leaves no entry', async () => {
  const { send, list, undo, standing } = await viewerAt();
  const [log, rating] = [list({ progress: 1 }), list({ rating: 8 })];
  await send(log, rating, undo(log));
  assert.deepEqual(await standing(), ['watching', 0, 0, 8]);
  await send(undo(rating));
  assert.equal(await standing(), undefined);
});

test('a typed number leaves a title Dropped or On hold, and logging the next episode takes it up again', async () => {
  for (const mark of [{ status: 'dropped' }, { status: 'watching', onHold: true }]) {
    const { send, list, dated, entry } = await viewerAt(5);
    await send(list(mark));
    for (const number of [10, 3]) {
      await send(dated(progressWrite(titleId, await entry(), number)));
      const { status, onHold, progress } = await entry();
      assert.deepEqual({ status, onHold, progress }, { onHold: undefined, ...mark, progress: number });
    }
    await send(dated(logWrite(NARUTO, await entry(), 4)));
    const { status, onHold } = await entry();
    assert.deepEqual([status, onHold], ['watching', undefined]);
  }
});

test('a rewatch keeps the shield open until the viewer closes it, and counts once it ends', async () => {
  const { send, list, dated, entry, standing, isShielded } = await viewerAt();
  await send(list({ status: 'completed' }));
  await send(dated(rewatchWrite(titleId, await entry())));
  await send(dated(logWrite(NARUTO, await entry(), 220)));
  assert.deepEqual([await standing(), (await entry()).rewatches], [['completed', 220, 220, null], 1]);
  await send(dated(rewatchWrite(titleId, await entry())));
  await send(dated(progressWrite(titleId, await entry(), 37)));
  assert.equal(await isShielded(), false);
  await send(dated(closeShieldWrite(titleId, await entry())));
  assert.deepEqual([await standing(), await isShielded()], [['watching', 37, 37, null], true]);
});

test('Remove can be undone, with all that the entry held', async () => {
  const { send, list, dated, undo, entry } = await viewerAt(37);
  await send(
    list({ rating: 7, onHold: true, startedOn: '2017-10', notes: 'Two\nlines', tags: ['dub'], rewatches: 2 }),
  );
  const before = await entry();
  assert.deepEqual(
    [before.onHold, before.startedOn, before.notes, before.tags],
    [true, '2017-10', 'Two\nlines', ['dub']],
  );
  const removal = dated({ op: 'remove', payload: { titleId } });
  await send(removal);
  assert.equal(await entry(), undefined);
  await send(undo(removal));
  assert.deepEqual(await entry(), before);
});

test('an Undo may arrive before its write, and one that comes too late says so', async () => {
  const { send, list, undo, standing } = await viewerAt(5);
  const slip = list({ progress: 6 });
  await send(undo(slip));
  await send(slip);
  assert.deepEqual(await standing(), ['watching', 5, 5, null]);

  const logs = Array.from({ length: 101 }, (_, step) => list({ progress: 6 + step }));
  await send(...logs);
  assert.match((await send(undo(logs[0])))[0].error, /too late/);
  assert.equal((await send(undo(logs[100])))[0].ok, true);
  assert.deepEqual(await standing(), ['watching', 105, 105, null]);
});
