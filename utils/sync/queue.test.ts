import assert from 'node:assert/strict';
import { afterEach, beforeEach, mock, test } from 'node:test';

import { clockOffset } from './clock-offset.util.ts';
import { fakeQueueHost } from './testing/fake-queue-host.ts';
import { WriteQueue } from './queue.util.ts';

beforeEach(() => mock.timers.enable({ apis: ['setTimeout', 'Date'], now: 1_000_000 }));
afterEach(() => mock.timers.reset());

const log = (progress: number) => ({ op: 'list', payload: { titleId: 'mal-1', progress } }) as const;
const idle = () => new Promise(setImmediate);
const unreachable = () => Promise.reject(new Error('No connection'));
const accept = ({ writes }) => writes.map(({ id }) => ({ id, ok: true }));

test('a failing write is tried again after 2, 4, 8… up to 60 seconds', async () => {
  const tries: number[] = [];
  const { host, seen } = fakeQueueHost({ send: () => (tries.push(Date.now() / 1000), unreachable()) });
  new WriteQueue(host).add(log(1));
  for (let second = 0; second <= 182; second++) {
    await idle();
    mock.timers.tick(1000);
  }
  assert.deepEqual(
    tries.slice(1).map((time, at) => time - tries[at]),
    [2, 4, 8, 16, 32, 60, 60],
  );
  assert.deepEqual([seen.writes[0].attempts, seen.writes[0].lastError], [8, 'No connection']);
});

test('a reconnect during a doomed request sends again without waiting', async () => {
  const doomed = Promise.withResolvers<never>();
  const { host, seen } = fakeQueueHost({ send: () => doomed.promise });
  const queue = new WriteQueue(host);
  queue.add(log(1));
  await idle();
  host.send = async (request) => accept(request);
  const flushed = queue.flush();
  doomed.reject(new Error('No connection'));
  await flushed;
  assert.deepEqual(seen.writes, []);
});

test('writes outlive a restart, in order, and go out in batches that the server takes', async () => {
  const { host, disk } = fakeQueueHost({ send: unreachable });
  const queue = new WriteQueue(host);
  const episodes = Array.from({ length: 1200 }, (_, at) => at + 1);
  episodes.forEach((episode) => queue.add(log(episode)));
  await queue.flush();
  queue.stop();

  const batches: number[][] = [];
  host.send = async (request) => (
    batches.push(request.writes.map(({ payload }: any) => payload.progress)),
    accept(request)
  );
  await new WriteQueue(host).resume();
  assert.deepEqual(batches, [episodes.slice(0, 1000), episodes.slice(1000)]);
  assert.equal(disk.size, 0);
});

test('a write is dated after what it edits and after the write before it, whatever the clock says', () => {
  const { host, seen } = fakeQueueHost({ send: unreachable });
  const queue = new WriteQueue(host);
  queue.add(log(1), { after: '2030-01-01T00:00:00.000Z' });
  queue.add(log(2));
  queue.stop();
  assert.deepEqual(
    seen.writes.map(({ updatedAt }) => updatedAt),
    ['2030-01-01T00:00:00.001Z', '2030-01-01T00:00:00.002Z'],
  );
});

test('a refused write is reported once and dropped', async () => {
  const { host, seen, disk } = fakeQueueHost({
    send: async ({ writes }) => writes.map(({ id }, at) => ({ id, ok: at > 0, error: 'No such episode.' })),
  });
  const queue = new WriteQueue(host);
  queue.add(log(99));
  queue.add(log(1));
  await queue.flush();
  assert.deepEqual([seen.refusals, seen.writes, disk.size], [['No such episode.'], [], 0]);
});

test('a write stays while its reply is missing, or while the screens are not yet refreshed', async () => {
  for (const fault of [{ send: async () => [] }, { settle: unreachable }]) {
    const { host, seen, disk } = fakeQueueHost(fault);
    const queue = new WriteQueue(host);
    queue.add(log(1));
    await queue.flush();
    assert.deepEqual([seen.writes.length, disk.size, seen.refusals], [1, 1, []]);
  }
});

test('a failed save on the device is reported, and the write is still sent', async () => {
  const send = mock.fn(async (request) => accept(request));
  const { host, seen } = fakeQueueHost({ send });
  host.storage.save = () => Promise.reject(new Error('The disk is full'));
  const queue = new WriteQueue(host);
  queue.add(log(1));
  await queue.flush();
  assert.deepEqual([seen.storageErrors, send.mock.callCount(), seen.writes], [1, 1, []]);
});

test('a stopped queue sends nothing and keeps its writes; a discarded one keeps none', async () => {
  const send = mock.fn(unreachable);
  const { host, disk } = fakeQueueHost({ send });
  const queue = new WriteQueue(host);
  queue.add(log(1));
  await queue.flush();
  queue.stop();
  mock.timers.tick(120_000);
  await queue.flush();
  assert.deepEqual([send.mock.callCount(), disk.size], [1, 1]);
  await queue.discard();
  assert.equal(disk.size, 0);
});

test('a clock is corrected only when it is clearly wrong', () => {
  const header = 'Wed, 06 Jan 2027 06:00:00 GMT';
  assert.equal(clockOffset(header, Date.parse(header) + 1900), 0);
  assert.equal(clockOffset(header, Date.parse(header) - 3_600_000), 3_600_000);
  assert.equal(clockOffset('undefined', 0), 0);
});

test('writes with long notes are sent in order, in requests that the server takes', async () => {
  const requests: any[] = [];
  const { host } = fakeQueueHost({ send: async (request) => (requests.push(request), accept(request)) });
  const queue = new WriteQueue(host);
  const write = { op: 'list', payload: { titleId: 'mal-1', notes: '長'.repeat(20_000) } } as const;
  const ids = queue.addAll(Array(40).fill({ write }));
  await queue.flush();
  assert.deepEqual(
    requests.flatMap(({ writes }) => writes.map(({ id }) => id)),
    ids,
  );
  assert.ok(requests.every((request) => Buffer.byteLength(JSON.stringify(request)) < 2 ** 20));
});
