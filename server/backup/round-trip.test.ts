import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { after, test } from 'node:test';

import { parse } from 'csv-parse/sync';
import * as fc from 'fast-check';

import { rowsOf } from '../import/sources/export-rows.ts';
import { importRows, malExport, numbersTo, runJob, type ExportedRow } from '../import/testing/imports.ts';
import type { ApiClient } from '../testing/api-client.ts';
import { needsRealData, readJsonLines, REAL_CATALOG, SHARED } from '../testing/shared-data.ts';
import { show, startTestServer } from '../testing/test-server.ts';

const server = await startTestServer({
  titles: [...numbersTo(30).map((id) => show(id)), show(31, { status: 'airing', episodeCount: undefined })],
});
after(() => server.stop());

const STATUSES: Record<string, string> = {
  watching: 'Watching',
  completed: 'Completed',
  on_hold: 'On-Hold',
  dropped: 'Dropped',
  plan_to_watch: 'Plan to Watch',
};

const dates = fc.constantFrom('0000-00-00', '2024-06-24', '2017-10-00', '2009-00-00', '0000-10-05');
const anyDetails = fc.record({
  started: dates,
  finished: dates,
  notes: fc.constantFrom('', 'Two\nlines & <b>markup</b>', '泣いた 😀 &amp; "so"', '=1+1'),
  tags: fc.constantFrom('', 'dub', 'with Mum, 10/10, Q&A'),
  rewatches: fc.constantFrom(0, 0, 1, 12),
  rewatching: fc.constantFrom<(0 | 1)[]>(0, 0, 0, 1),
  priority: fc.constantFrom('LOW', 'HIGH'),
});

/** The viewer's own fields of each row, by id. */
function fieldsOf(xml: string) {
  const rows = rowsOf(xml).anime.map((row) => [
    row.get('series_animedb_id'),
    Object.fromEntries([...row].filter(([name]) => name.startsWith('my_'))),
  ]);
  return Object.fromEntries(rows);
}

async function assertRoundTrip(viewer: ApiClient, rows: ExportedRow[]) {
  assert.equal((await importRows(viewer, rows)).state, 'done');
  assert.deepEqual(fieldsOf(await viewer.get('/export')), fieldsOf(malExport(rows).toString()));
}

test('import then export gives back every field, of skipped titles too, and also by way of a backup', async () => {
  const viewing = fc.record({
    id: fc.integer({ min: 1, max: 40 }),
    status: fc.constantFrom(...Object.values(STATUSES)),
    progress: fc.nat(14),
    score: fc.nat(10),
  });
  const anyRows = fc.uniqueArray(
    fc.tuple(viewing, anyDetails).map(([row, details]) => ({ ...row, ...details })),
    { selector: ({ id }) => id, minLength: 25, maxLength: 40 },
  );
  const property = fc.asyncProperty(anyRows, async (rows) => {
    const [viewer, newcomer] = [await server.signIn(), await server.signIn()];
    await assertRoundTrip(viewer, rows);
    await runJob(newcomer, '/backup/restore', Buffer.from(JSON.stringify(await viewer.get('/backup'))));
    assert.equal(await newcomer.get('/export'), await viewer.get('/export'));
  });
  await fc.assert(property, { seed: 6, numRuns: 8, endOnFailure: true });
});

test('an export follows edits, overwrites only if asked, and says what it leaves out', async () => {
  const viewer = await server.signIn();
  await importRows(viewer, [
    { id: 1, status: 'Completed', progress: 3, rewatching: 1, notes: 'Old' },
    { id: 0, name: 'No id' },
  ]);
  await viewer.sync('list', [{ titleId: 'mal-1', progress: 5, notes: 'New', finishedOn: '2020' }]);
  await viewer.sync('correct', [{ titleId: 'mal-2', progress: 1, furthest: 7 }]);
  const row = fieldsOf(await viewer.get('/export'))[1];
  assert.deepEqual(
    [row.my_status, row.my_rewatching, row.my_watched_episodes, row.my_comments, row.my_finish_date],
    ['Completed', '1', '5', 'New', '2020-00-00'],
  );
  assert.doesNotMatch(await viewer.get('/export'), /<update_on_import>1/);
  assert.doesNotMatch(await viewer.get('/export?overwrite=true'), /<update_on_import>0/);
  assert.deepEqual(await viewer.get('/export/check'), {
    entries: 2,
    withoutId: ['No id'],
    withoutFurthest: ['Show 2'],
  });
});

// LISTS=288 takes them all, which needs some minutes.
test('real lists, with generated dates and notes, come back whole', needsRealData, async (t) => {
  const listed: Record<string, string>[] = parse(readFileSync(join(SHARED, 'data/cases/lists.csv')), {
    columns: true,
  });
  const lists = [...Map.groupBy(listed, ({ user }) => user).values()].slice(
    0,
    Number(process.env.LISTS ?? 4),
  );
  const ids = new Set(lists.flat().map(({ malId }) => Number(malId)));
  const real = await startTestServer({
    titles: readJsonLines(join(REAL_CATALOG, 'titles.jsonl')).filter(({ malId }) => ids.has(malId)),
  });
  t.after(() => real.stop());
  for (const [seed, list] of lists.entries()) {
    const details = fc.sample(anyDetails, { seed, numRuns: list.length });
    const rows = list.map(({ malId, status, progress, rating }, place) => ({
      ...{ id: malId, status: STATUSES[status], progress: progress || 0, score: rating || 0 },
      ...details[place],
    }));
    await assertRoundTrip(await real.signIn(), [...new Map(rows.map((row) => [row.id, row])).values()]);
  }
  t.diagnostic(`${lists.length} lists, ${lists.flat().length} entries`);
});
