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

import { logWrite, progressWrite, rewatchWrite } from '../../model/list/list-edit.util.ts';
import { applyChanges, noChanges } from '../../utils/list/list-copy.util.ts';
import { ListView } from '../../utils/list/list-view.util.ts';
import { fakeQueueHost } from '../../utils/sync/testing/fake-queue-host.ts';
import { WriteQueue } from '../../utils/sync/queue.util.ts';
import { importRows, runJob } from '../import/testing/imports.ts';
import type { ApiClient } from '../testing/api-client.ts';
import { show, startTestServer } from '../testing/test-server.ts';

const EPISODES = 12;
const TITLE_IDS = ['mal-1', 'mal-2'];

const server = await startTestServer({ titles: [show(1), show(2)] });
after(() => server.stop());

/** The app's queue and list copy on a network that can be made to misbehave. */
function deviceOf(viewer: ApiClient, now: () => number, delayed: unknown[]) {
  const whole = { entries: [], revision: 0 };
  let changes = noChanges(whole);
  const network = { mode: 'fine' };
  const poll = async () =>
    void (changes = applyChanges(changes, await viewer.get(`/list?since=${changes.revision}`)));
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
  const view = () => new ListView(whole, changes, seen.writes);
  const undoable: any[] = [];
  return {
    network,
    seen,
    poll,
    list: () => view().entries()!,
    stop: () => queue.stop(),
    restart() {
      queue.stop();
      queue = new WriteQueue(host);
      return queue.resume();
    },
    /** Returns the write as it was queued. An Undo takes back this device's last edit that still stands. */
    async edit(titleId: string, edit: any) {
      const target = edit.kind === 'undo' && undoable.pop();
      const title = server.ctx.catalog.current.title(target ? target.payload.titleId : titleId);
      const entry = view().entry(title.id);
      const write = target
        ? { op: 'undo', payload: { titleId: title.id, writeId: target.id } }
        : writeOf(title, entry, edit);
      queue.add(write, { title, after: entry?.updatedAt });
      const queued = seen.writes.at(-1);
      if (!target) undoable.push(queued);
      await queue.flush();
      return queued;
    },
  };
}

function writeOf(title: any, entry: any, { kind, ...fields }: any): any {
  if (kind === 'progress') return progressWrite(title.id, entry, fields.progress);
  if (kind === 'log') return logWrite(title, entry, fields.progress);
  if (kind === 'remove') return { op: 'remove', payload: { titleId: title.id } };
  if (kind === 'rewatch' && entry) return rewatchWrite(title.id, entry);
  return { op: 'list', payload: { titleId: title.id, ...fields } };
}

/** The rules told plainly, as one device would apply every write that stands in the order of its time. */
function replay(writes: any[]) {
  const undone = new Set(writes.map(({ payload }) => payload.writeId));
  const standing = writes.filter(({ id, op }) => op !== 'undo' && !undone.has(id));
  const list: Record<string, any> = {};
  for (const { op, payload } of standing.toSorted((a, b) => a.updatedAt.localeCompare(b.updatedAt))) {
    const { titleId, status, onHold, rating, notes, progress } = payload;
    const entry = (list[titleId] ??= { progress: 0, furthest: 0, rating: null });
    if (op === 'remove') delete list[titleId];
    if (rating !== undefined) entry.rating = rating;
    if (notes !== undefined) entry.notes = notes;
    if (op === 'correct') Object.assign(entry, { progress, furthest: payload.furthest });
    if (op === 'list' && progress !== undefined)
      Object.assign(entry, {
        progress: Math.max(entry.progress, progress),
        furthest: Math.max(entry.furthest, progress),
      });
    if (status) entry.shelf = entry.chosen = onHold ? 'onHold' : status;
    else if (
      op === 'correct' ||
      (progress !== undefined && !(entry.shelf === 'completed' && entry.isChosen))
    ) {
      const open = entry.chosen === 'dropped' || entry.chosen === 'onHold' ? entry.chosen : 'watching';
      Object.assign(entry, { shelf: entry.progress === EPISODES ? 'completed' : open, isChosen: false });
    }
    entry.isChosen ||= !!status;
  }
  const shown = Object.entries(list).map(([titleId, { shelf, progress, furthest, rating, notes }]) => ({
    ...{ titleId, rating, notes },
    ...(shelf === 'completed' ? { progress: EPISODES, furthest: EPISODES } : { progress, furthest }),
    ...(shelf === 'onHold'
      ? { status: 'watching', onHold: true }
      : { status: shelf ?? (rating ? 'watching' : 'planned') }),
  }));
  return standings(shown);
}

const standings = (entries: any[]) =>
  Object.fromEntries(
    entries.map(({ titleId, status, onHold, progress, furthest, rating, notes }) => [
      titleId,
      { status, onHold, progress, furthest, rating, notes },
    ]),
  );

const anyEdit = oneof(
  { weight: 3, arbitrary: record({ kind: constantFrom('progress', 'log'), progress: nat(EPISODES) }) },
  record({ rating: option(integer({ min: 1, max: 10 }), { freq: 4 }) }),
  {
    weight: 2,
    arbitrary: record({ status: constantFrom('watching', 'planned', 'completed', 'completed', 'dropped') }),
  },
  constantFrom({ status: 'watching', onHold: true }, { notes: 'One' }, { notes: 'Another' }),
  record({ kind: constantFrom('remove', 'rewatch') }),
  { weight: 2, arbitrary: constant({ kind: 'undo' }) },
);
const anyStep = record({
  device: nat(2),
  mode: constantFrom('fine', 'offline', 'offline', 'reply lost', 'duplicated', 'reordered', 'late'),
  titleId: constantFrom(...TITLE_IDS),
  edit: anyEdit,
  next: constantFrom('nothing', 'nothing', 'poll', 'restart', 'late request arrives'),
  imported: option(
    record({
      id: constantFrom(1, 2),
      status: constantFrom('Watching', 'Completed', 'On-Hold'),
      progress: nat(EPISODES),
      score: nat(10),
    }),
    { freq: 2 },
  ),
});
const IMPORTS_PER_RUN = 2;

test('three devices on a bad network end alike, with every write counted but those undone', async () => {
  const property = asyncProperty(
    array(anyStep, { minLength: 5, maxLength: 25, size: 'max' }),
    async (steps) => {
      const viewer = await server.signIn();
      const delayed: unknown[] = [];
      let clock = Date.parse('2020-01-01');
      // The third device's clock is some steps slow.
      const devices = [0, 0, -4500].map((skew) => deviceOf(viewer, () => clock + skew, delayed));
      const made = [];
      const imports = [];
      try {
        for (const { device: index, mode, titleId, edit, next, imported } of steps) {
          const device = devices[index];
          clock += 1000;
          device.network.mode = mode;
          made.push(await device.edit(titleId, edit));
          if (imported && imports.length < IMPORTS_PER_RUN)
            imports.push(await importRows(viewer, [imported]));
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

        for (const { id } of imports) await runJob(viewer, `/import/${id}/undo`, {});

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
