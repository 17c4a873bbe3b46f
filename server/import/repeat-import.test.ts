import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { addDays } from 'date-fns';

import { takeWrite } from '../../utils/import/kept.util.ts';
import type { ApiClient } from '../testing/api-client.ts';
import { show, startTestServer } from '../testing/test-server.ts';
import { addSkippedTitles } from './skipped-titles.ts';
import { importRows, listOf, numbersTo, runJob, skippedNames } from './testing/imports.ts';

const server = await startTestServer({ titles: numbersTo(700).map((id) => show(id, { episodeCount: 24 })) });
after(() => server.stop());

const counts = ({ added, changed, kept, imported }: any) => ({ added, changed, kept, imported });
const undo = (viewer: ApiClient, { id }: any) => runJob(viewer, `/import/${id}/undo`, {});
const completed = (ids: number[]) => ids.map((id) => ({ id, status: 'Completed', progress: 24 }));
const backUp = async (viewer: ApiClient) => Buffer.from(JSON.stringify(await viewer.get('/backup')));

test('a first import fills in titles that were only planned, rated, or added and taken back', async () => {
  const viewer = await server.signIn();
  await viewer.sync('list', [
    { titleId: 'mal-1', status: 'planned' },
    { titleId: 'mal-2', rating: 8 },
    { titleId: 'mal-4' },
  ]);
  await viewer.sync('remove', [{ titleId: 'mal-4' }]);
  const updatedAt = new Date().toISOString();
  const writes = [
    { id: 'add', op: 'list', payload: { titleId: 'mal-3', status: 'planned' }, updatedAt },
    { id: 'undo', op: 'undo', payload: { titleId: 'mal-3', writeId: 'add' }, updatedAt },
  ];
  await viewer.call('POST', '/sync', { writes });
  assert.deepEqual(counts(await importRows(viewer, completed([1, 2, 3, 4]))), {
    added: 2,
    changed: 2,
    kept: 0,
    imported: 4,
  });
  assert.deepEqual(await listOf(viewer), {
    'mal-1': ['completed', 24, 24, null],
    'mal-2': ['completed', 24, 24, 8],
    'mal-3': ['completed', 24, 24, null],
    'mal-4': ['completed', 24, 24, null],
  });
});

test('what a restore removed comes back by an import, or by undoing the restore', async () => {
  const viewer = await server.signIn();
  const empty = await backUp(viewer);
  const rows = completed([1, 2, 9001]);
  await importRows(viewer, rows);
  await viewer.sync('list', [{ titleId: 'mal-1', rating: 7, notes: 'Mine' }]);
  const before = (await viewer.get('/backup')).entries;
  await undo(viewer, await runJob(viewer, '/backup/restore?replace=true', empty));
  assert.deepEqual((await viewer.get('/backup')).entries, before);

  await runJob(viewer, '/backup/restore?replace=true', empty);
  assert.deepEqual([await listOf(viewer), await skippedNames(viewer)], [{}, []]);
  assert.equal((await importRows(viewer, rows)).added, 2);
  assert.deepEqual(Object.keys(await listOf(viewer)).sort(), ['mal-1', 'mal-2']);
});

test('an older export takes no title back, and each kept title can be taken as imported', async () => {
  const viewer = await server.signIn();
  await importRows(viewer, [
    ...completed([1, 2, 3]),
    { id: 4, progress: 3, score: 6, notes: 'Theirs' },
    { id: 5, progress: 2 },
  ]);
  await viewer.sync('list', [{ titleId: 'mal-4', status: 'dropped', rating: 9, notes: 'Mine' }]);
  await viewer.sync('remove', [{ titleId: 'mal-5' }]);
  const job = await importRows(viewer, [
    { id: 1, status: 'Plan to Watch' },
    { id: 2, status: 'On-Hold', progress: 10 },
    ...completed([3]),
    { id: 4, progress: 4, score: 6, notes: 'Theirs' },
    { id: 5, progress: 2 },
  ]);
  assert.deepEqual(counts(job), { added: 0, changed: 0, kept: 4, imported: 5 });
  const whole = ['completed', 24, 24, null];
  assert.deepEqual(await listOf(viewer), {
    'mal-1': whole,
    'mal-2': whole,
    'mal-3': whole,
    'mal-4': ['dropped', 4, 4, 9],
  });

  for (const { title, offered } of (await viewer.get(`/import/${job.id}/kept`)).titles) {
    const { op, payload } = takeWrite(title.id, (await viewer.entry(title.id)) ?? null, offered);
    await viewer.sync(op, [payload]);
  }
  assert.deepEqual(await listOf(viewer), {
    'mal-1': ['planned', 0, 0, null],
    'mal-2': ['watching', 10, 10, null],
    'mal-3': whole,
    'mal-4': ['watching', 4, 4, 6],
    'mal-5': ['watching', 2, 2, null],
  });
  assert.deepEqual(
    [(await viewer.entry('mal-2')).onHold, (await viewer.entry('mal-4')).notes],
    [true, 'Theirs'],
  );
});

test("a stranger's list is taken back whole, and edits and imports made since stay", async () => {
  const viewer = await server.signIn();
  const own = [...numbersTo(160), 9002].map((id) => ({ id, progress: 3, score: 9, notes: 'Mine' }));
  await importRows(viewer, own);
  const before = (await viewer.get('/backup')).entries;
  const strangers = [...numbersTo(664), 9002, 9003, 9004].map((id) => ({
    id,
    status: 'Completed',
    score: 2,
    notes: 'Theirs',
  }));
  const slip = await importRows(viewer, strangers);
  assert.deepEqual(counts(slip), { added: 504, changed: 160, kept: 0, imported: 664 });

  await server.addToCatalog({ titles: [show(9004)] });
  await addSkippedTitles(server.ctx);
  await viewer.sync('list', [{ titleId: 'mal-600', rating: 7 }]);
  await importRows(viewer, [strangers[600]]);
  assert.equal((await undo(viewer, slip)).state, 'done');

  const { entries } = await viewer.get('/backup');
  assert.deepEqual(
    entries.filter(({ malId }: any) => malId !== 600 && malId !== 601),
    before,
  );
  const list = await listOf(viewer);
  assert.deepEqual(
    [list['mal-600'], list['mal-601']],
    [
      ['watching', 0, 0, 7],
      ['completed', 24, 24, 2],
    ],
  );
  assert.equal((await viewer.request('POST', `/import/${slip.id}/undo`, {})).status, 409);
});

test('an import can be undone for a week, and only by its account', async () => {
  const [viewer, other] = [await server.signIn(), await server.signIn()];
  const [first, second] = [await importRows(viewer, [{ id: 1 }]), await importRows(viewer, [{ id: 2 }])];
  assert.equal((await other.request('POST', `/import/${first.id}/undo`, {})).status, 404);
  server.setTime(addDays(server.ctx.now(), 6));
  await viewer.sync('list', [{ titleId: 'mal-1', progress: 1, status: 'dropped' }]);
  await undo(viewer, first);
  server.setTime(addDays(server.ctx.now(), 2));
  assert.match((await viewer.request('POST', `/import/${second.id}/undo`, {})).body.message, /within 7 days/);
  assert.deepEqual(
    [(await viewer.get('/import')).undoable, Object.keys(await listOf(viewer)).sort()],
    [[], ['mal-1', 'mal-2']],
  );
});
