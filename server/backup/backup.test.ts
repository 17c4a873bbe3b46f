import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { gzipSync } from 'node:zlib';

import * as fc from 'fast-check';

import { addSkippedTitles } from '../import/skipped-titles.ts';
import {
  importRows,
  listOf,
  malExport,
  numbersTo,
  runJob,
  skippedNames,
  tally,
} from '../import/testing/imports.ts';
import type { ApiClient } from '../testing/api-client.ts';
import { show, startTestServer } from '../testing/test-server.ts';

const server = await startTestServer({
  titles: [
    ...numbersTo(30).map((id) => show(id)),
    show(31, { name: 'Tom & <Jerry> ]]> "二"' }),
    show(32, { status: 'airing', episodeCount: undefined }),
  ],
});
after(() => server.stop());

// Never edit this file: it stands for the backups that people already hold.
const VERSION_1 = readFileSync(join(import.meta.dirname, 'testing/backup-version-1.json'));

const backUp = async (viewer: ApiClient) => Buffer.from(JSON.stringify(await viewer.get('/backup')));
const restore = (viewer: ApiClient, file: Buffer, query = '') =>
  runJob(viewer, `/backup/restore${query}`, file);

const editsOfTitles = fc.uniqueArray(
  fc.record({
    id: fc.integer({ min: 1, max: 32 }),
    status: fc.constantFrom('watching', 'planned', 'completed', 'dropped'),
    progress: fc.integer({ min: 0, max: 12 }),
    furthest: fc.constantFrom(0, 7, 12),
    rating: fc.option(fc.integer({ min: 1, max: 10 }), { freq: 3 }),
  }),
  { selector: ({ id }) => id, maxLength: 32, size: 'max' },
);

async function edit(viewer: ApiClient, edits: any[]) {
  const payloads = edits.map(({ id, ...rest }) => ({ titleId: `mal-${id}`, ...rest }));
  await viewer.sync('list', payloads);
  await viewer.sync('correct', payloads);
}

test('backup then restore gives back the same list, on a new account or over any other list', async () => {
  const property = fc.asyncProperty(editsOfTitles, editsOfTitles, async (first, later) => {
    const [viewer, newcomer] = [await server.signIn(), await server.signIn()];
    await edit(viewer, first);
    const [before, file] = [await listOf(viewer), await backUp(viewer)];
    await restore(newcomer, file);
    assert.deepEqual((await newcomer.get('/backup')).entries, JSON.parse(file.toString()).entries);

    await edit(viewer, later);
    await viewer.sync(
      'remove',
      first.slice(0, 3).map(({ id }) => ({ titleId: `mal-${id}` })),
    );
    assert.deepEqual(tally(await restore(viewer, file, '?replace=true')), ['done', first.length, 0]);
    assert.deepEqual(await listOf(viewer), before);
  });
  await fc.assert(property, { seed: 6, numRuns: 12 });
});

test('export then import gives back the same list', async () => {
  const property = fc.asyncProperty(editsOfTitles, async (edits) => {
    const [viewer, newcomer] = [await server.signIn(), await server.signIn()];
    // The format can say "seen to the end", but not how far an unfinished first viewing got.
    const sayable = edits.map((one) => ({
      ...one,
      progress: one.status === 'completed' ? 12 : one.progress,
      furthest: one.furthest === 12 && one.id !== 32 ? 12 : 0,
    }));
    await edit(viewer, sayable);
    await runJob(newcomer, '/import/file', Buffer.from(await viewer.get('/export')));
    assert.deepEqual(await listOf(newcomer), await listOf(viewer));
  });
  await fc.assert(property, { seed: 6, numRuns: 12 });
});

test('skipped titles travel in both files, their names as text', async () => {
  const viewer = await server.signIn();
  const name = 'Q&A <b> &amp; "三"';
  await importRows(viewer, [{ id: 500, name, progress: 4 }]);
  const files = {
    '/backup/restore': await backUp(viewer),
    '/import/file': Buffer.from(await viewer.get('/export')),
  };
  for (const [path, file] of Object.entries(files)) {
    const newcomer = await server.signIn();
    assert.deepEqual(tally(await runJob(newcomer, path, file)), ['done', 0, 1]);
    assert.deepEqual(await skippedNames(newcomer), [name]);
  }
});

test('a check changes nothing, and a restore removes other titles only when asked', async () => {
  const viewer = await server.signIn();
  await importRows(viewer, [{ id: 1, progress: 2 }, { id: 20 }, { id: 501 }]);
  const before = await listOf(viewer);
  assert.deepEqual(await viewer.call('POST', '/backup/check', VERSION_1), {
    createdAt: '2027-01-05T18:30:00.000Z',
    entries: 6,
    unknown: 2,
    others: 1,
  });
  assert.deepEqual(await listOf(viewer), before);

  await restore(viewer, VERSION_1);
  assert.ok(await viewer.entry('mal-20'));
  assert.ok((await skippedNames(viewer)).includes('Show 501'));
  await restore(viewer, VERSION_1, '?replace=true');
  assert.equal(await viewer.entry('mal-20'), undefined);
  assert.deepEqual((await skippedNames(viewer)).sort(), ['Café Étoile', '星の手紙']);
});

test('a bad backup is refused with its cause before anything changes', async () => {
  const text = VERSION_1.toString();
  const cases: [string | Buffer, RegExp][] = [
    ['', /is empty/],
    [text.slice(0, -60), /cut off or damaged/],
    ['null', /not one of this app's backups/],
    ['{"entries": []}', /not one of this app's backups/],
    ['PK\x03\x04', /not one of this app's backups/],
    [malExport([{ id: 1 }]), /This is a MyAnimeList export/],
    [text.replace('"version": 1', '"version": 3'), /version 3, newer/],
    [text.replace('"rating": 4', '"rating": 11'), /The rating of entry 4 \(Show 4\) cannot be read/],
    [text.replace('"dropped"', '"paused"'), /The status of entry 4/],
    [text.replace('Show 4', '\\u0000'), /The name of entry 4 cannot/],
  ];
  const viewer = await server.signIn();
  await viewer.sync('list', [{ titleId: 'mal-20', progress: 1 }]);
  for (const [file, cause] of cases) {
    for (const path of ['/backup/check', '/backup/restore?replace=true']) {
      const { status, body } = await viewer.request('POST', path, Buffer.from(file));
      assert.equal(status, 422, String(cause));
      assert.match(body.message, cause);
    }
  }
  assert.deepEqual(await listOf(viewer), { 'mal-20': ['watching', 1, 1, null] });
});

test('a file that exhausts the reader is refused, and the next in line is still read', async () => {
  const [viewer, other] = [await server.signIn(), await server.signIn()];
  const bloated = gzipSync(`[${'{},'.repeat(16_000_000)}{}]`);
  const [refused, next] = await Promise.all([
    viewer.request('POST', '/backup/check', bloated),
    other.get('/profile').then(() => other.call('POST', '/backup/check', VERSION_1)),
  ]);
  assert.deepEqual([refused.status, next.entries], [422, 6]);
  assert.match(refused.body.message, /could not be read/);
});

test('an account may fetch its files only so often', async () => {
  const viewer = await server.signIn();
  for (let call = 0; call < 20; call++) await viewer.get('/backup');
  assert.equal((await viewer.request('GET', '/export')).status, 429);
  assert.deepEqual((await (await server.signIn()).get('/backup')).entries, []);
});

test('a version 1 backup opens, and the entries that the catalogue lacks follow later', async () => {
  const viewer = await server.signIn();
  assert.deepEqual(tally(await restore(viewer, VERSION_1)), ['done', 4, 2]);
  await server.addToCatalog({ titles: [show(9001), show(40, { anilistId: 9002 })] });
  await addSkippedTitles(server.ctx);
  assert.deepEqual(await listOf(viewer), {
    'mal-1': ['completed', 12, 12, 9],
    'mal-2': ['watching', 3, 12, 10],
    'mal-3': ['planned', 0, 0, null],
    'mal-4': ['dropped', 2, 2, 4],
    'mal-9001': ['completed', 12, 12, 7],
    'mal-40': ['watching', 5, 5, null],
  });
});
