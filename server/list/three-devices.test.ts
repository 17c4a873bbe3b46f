import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import {
  array,
  assert as check,
  asyncProperty,
  constant,
  constantFrom,
  integer,
  nat,
  oneof,
  option,
  record,
} from 'fast-check';

import { progressWrite, rewatchWrite, undoWrite } from '../../utils/list/list-edit.util.ts';
import { applyChanges, entryAfter, listAfter, type ListCopy } from '../../utils/list/list-view.util.ts';
import { fakeQueueHost } from '../../utils/sync/testing/fake-queue-host.ts';
import { WriteQueue } from '../../utils/sync/queue.util.ts';
import type { ApiClient } from '../testing/api-client.ts';
import { show, startTestServer } from '../testing/test-server.ts';

const EPISODES = 12;
const TITLE_IDS = ['mal-1', 'mal-2'];

const server = await startTestServer({ titles: [show(1), show(2)] });
after(() => server.stop());

/** The app's queue and list copy on a network that can be made to misbehave. */
function deviceOf(viewer: ApiClient, now: () => number, delayed: unknown[]) {
  let copy: ListCopy = { entries: [], revision: 0 };
  const network = { mode: 'fine' };
  const poll = async () => void (copy = applyChanges(copy, await viewer.get(`/list?since=${copy.revision}`)));
  const { host, seen } = fakeQueueHost({
    now,
    settle: poll,
    async send(request) {
      if (network.mode === 'late') delayed.push(request);
      if (network.mode === 'offline' || network.mode === 'late') throw new Error('Not delivered');
      const writes = network.mode === 'reordered' ? request.writes.toReversed() : request.writes;
      if (network.mode === 'duplicated') await viewer.call('POST', '/sync', { writes });
      const { results } = await viewer.call('POST', '/sync', { writes });
      if (network.mode === 'reply lost') throw new Error('No reply');
      return results;
    },
  });
  let queue = new WriteQueue(host);
  return {
    network,
    seen,
    poll,
    list: () => listAfter(copy.entries, seen.writes),
    stop: () => queue.stop(),
    restart() {
      queue.stop();
      queue = new WriteQueue(host);
      return queue.resume();
    },
    /** Returns the write as it was queued. */
    async edit(titleId: string, edit: any) {
      const entry = entryAfter(
        titleId,
        copy.entries.find((known) => known.titleId === titleId),
        seen.writes,
      );
      queue.add(writeOf(titleId, entry, edit), {
        title: server.ctx.catalog.current.title(titleId),
        after: entry?.updatedAt,
      });
      const queued = seen.writes.at(-1);
      await queue.flush();
      return queued;
    },
  };
}

function writeOf(titleId: string, entry: any, { kind, ...fields }: any): any {
  if (kind === 'progress') return progressWrite(titleId, entry, fields.progress);
  if (kind === 'remove') return { op: 'remove', payload: { titleId } };
  if (kind === 'undo') return undoWrite(titleId, entry);
  if (kind === 'rewatch' && entry) return rewatchWrite(titleId, entry);
  return { op: 'list', payload: { titleId, ...fields } };
}

/** The rules told plainly, as one device would apply every write in the order of its time. */
function replay(writes: any[]) {
  const list: Record<string, any> = {};
  for (const { op, payload } of writes.toSorted((a, b) => a.updatedAt.localeCompare(b.updatedAt))) {
    const { titleId, status, rating } = payload;
    const entry = (list[titleId] ??= { progress: 0, furthest: 0, rating: null });
    if (op === 'remove') delete list[titleId];
    if (rating !== undefined) entry.rating = rating;
    if (op === 'correct') Object.assign(entry, { progress: payload.progress, furthest: payload.furthest });
    if (op === 'list') {
      const logged = status === 'completed' ? EPISODES : (payload.progress ?? 0);
      entry.progress = Math.max(entry.progress, logged);
      entry.furthest = Math.max(entry.furthest, logged);
    }
    if (status) entry.status = status;
    else if (payload.progress !== undefined)
      entry.status = entry.progress === EPISODES ? 'completed' : 'watching';
  }
  for (const entry of Object.values(list)) entry.status ??= entry.rating === null ? 'planned' : 'watching';
  return list;
}

const standings = (entries: any[]) =>
  Object.fromEntries(
    entries.map(({ titleId, status, progress, furthest, rating }) => [
      titleId,
      { status, progress, furthest, rating },
    ]),
  );

const anyEdit = oneof(
  { weight: 3, arbitrary: record({ kind: constant('progress'), progress: nat(EPISODES) }) },
  record({ rating: option(integer({ min: 1, max: 10 }), { freq: 4 }) }),
  record({ status: constantFrom('watching', 'planned', 'completed', 'dropped') }),
  record({ kind: constantFrom('remove', 'undo', 'rewatch') }),
);
const anyStep = record({
  device: nat(2),
  mode: constantFrom('fine', 'offline', 'offline', 'reply lost', 'duplicated', 'reordered', 'late'),
  titleId: constantFrom(...TITLE_IDS),
  edit: anyEdit,
  next: constantFrom('nothing', 'nothing', 'poll', 'restart', 'late request arrives'),
});

test('three devices on a bad network end alike, with every write counted', async () => {
  const property = asyncProperty(
    array(anyStep, { minLength: 5, maxLength: 25, size: 'max' }),
    async (steps) => {
      const viewer = await server.signIn();
      const delayed: unknown[] = [];
      let clock = Date.parse('2020-01-01');
      // The third device's clock is some steps slow.
      const devices = [0, 0, -4500].map((skew) => deviceOf(viewer, () => clock + skew, delayed));
      const made = [];
      try {
        for (const { device: index, mode, titleId, edit, next } of steps) {
          const device = devices[index];
          clock += 1000;
          device.network.mode = mode;
          made.push(await device.edit(titleId, edit));
          if (next === 'poll') await device.poll();
          if (next === 'restart') await device.restart();
          if (next === 'late request arrives' && delayed.length)
            await viewer.call('POST', '/sync', delayed.pop());
        }
        for (const device of devices) {
          device.network.mode = 'fine';
          await device.restart();
        }
        for (const request of delayed) await viewer.call('POST', '/sync', request);

        const expected = replay(made);
        assert.deepEqual(standings((await viewer.get('/list')).entries), expected);
        for (const device of devices) {
          await device.poll();
          assert.deepEqual([device.seen.writes, device.seen.refusals], [[], []]);
          assert.deepEqual(standings(device.list()), expected);
        }
      } finally {
        devices.forEach((device) => device.stop());
      }
    },
  );
  await check(property, { seed: Number(process.env.SEED ?? 6), numRuns: Number(process.env.RUNS ?? 40) });
});
