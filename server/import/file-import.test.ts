import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { gzipSync } from 'node:zlib';

import { MAX_FILE_BYTES, MAX_IMPORT_ENTRIES } from '../../model/import/import.model.ts';
import type { ApiClient } from '../testing/api-client.ts';
import { needsRealData, SHARED } from '../testing/shared-data.ts';
import { show, startTestServer } from '../testing/test-server.ts';
import { addSkippedTitles, skippedMalIds } from './skipped-titles.ts';
import { importRows, listOf, malExport, numbersTo, runJob, skippedNames, tally } from './testing/imports.ts';

const server = await startTestServer({
  titles: [
    ...numbersTo(8).map((id) => show(id, { episodeCount: 24 })),
    show(9, { status: 'airing', episodeCount: undefined }),
  ],
});
after(() => server.stop());

const upload = (viewer: ApiClient, file: Buffer | string) =>
  runJob(viewer, '/import/file', Buffer.from(file));

test('statuses, progress and scores carry over, even where they disagree', async () => {
  const viewer = await server.signIn();
  const job = await importRows(viewer, [
    { id: 1, status: 'Completed', progress: 4, score: 9 },
    { id: 2, status: 'Watching', progress: 24 },
    { id: 3, status: 'Plan to Watch', progress: 1 },
    { id: 4, status: 'On-Hold', progress: 7 },
    { id: 5, status: 'Dropped', progress: 2, score: 1 },
    { id: 6, status: 'Completed', progress: 3, rewatching: 1 },
    { id: 7, status: 'Dropped', progress: 3, rewatches: 1 },
    { id: 8, status: 'Watching', progress: 30 },
    { id: 9, status: 'Watching', progress: 1098 },
    { id: 1, status: 'Dropped' },
    { id: 700, name: '86' },
  ]);
  assert.deepEqual(tally(job), ['done', 9, 1]);
  assert.deepEqual(await listOf(viewer), {
    'mal-1': ['completed', 24, 24, 9],
    'mal-2': ['watching', 24, 24, null],
    'mal-3': ['planned', 1, 1, null],
    'mal-4': ['watching', 7, 7, null],
    'mal-5': ['dropped', 2, 2, 1],
    'mal-6': ['watching', 3, 24, null],
    'mal-7': ['dropped', 3, 24, null],
    'mal-8': ['watching', 24, 24, null],
    'mal-9': ['watching', 1098, 1098, null],
  });
  assert.equal((await viewer.entry('mal-1')).source, 'import');
  assert.deepEqual(await skippedNames(viewer), ['86']);
});

test('the same list is read however it was packed, encoded or spelled', async () => {
  const file = malExport([
    { id: 1, progress: 5, score: 8 },
    { id: 701, name: 'Café & 東京' },
  ]);
  const text = file.toString();
  const forms = {
    gzip: gzipSync(file),
    'byte-order mark and CRLF': `\ufeff${text.replaceAll('\n', '\r\n')}`,
    'UTF-16': Buffer.from(`\ufeff${text}`, 'utf16le'),
    'blank first line': `\n${text}`,
    'a control character in a comment': text.replace('<![CDATA[]]>', '<![CDATA[\x0b]]>'),
    'entities for CDATA': text.replace('<![CDATA[Café & 東京]]>', 'Caf&#233; &amp; 東京'),
    "another tracker's values": text.replaceAll('>Watching<', '> 1 <').replace('>8<', '>7.5<'),
  };
  for (const [form, bytes] of Object.entries(forms)) {
    const viewer = await server.signIn();
    await upload(viewer, bytes);
    assert.deepEqual(await listOf(viewer), { 'mal-1': ['watching', 5, 5, 8] }, form);
    assert.deepEqual(await skippedNames(viewer), ['Café & 東京'], form);
  }
});

test('an odd row is skipped and named, an odd value is named, and the rest come in', async () => {
  const viewer = await server.signIn();
  const job = await importRows(viewer, [
    { id: 1, status: 'Planning', score: 7 },
    { id: 2, status: '' },
    { id: 3, status: 'Rewatching', progress: 3, score: 8 },
    { id: 4, status: 'Paused', score: 85, started: '01/02/2024' },
    { id: 5, status: 'Someday' },
    { id: 9, status: 'currently watching', progress: '1,098', score: '7,5', finished: 'null' },
    { id: 'x', name: '' },
  ]);
  assert.deepEqual(tally(job), ['done', 4, 3]);
  assert.deepEqual(await listOf(viewer), {
    'mal-1': ['planned', 0, 0, 7],
    'mal-3': ['watching', 3, 24, 8],
    'mal-4': ['watching', 0, 0, null],
    'mal-9': ['watching', 1098, 1098, 8],
  });
  assert.deepEqual(job.warning.split('\n'), [
    'Show 4 came in without its score: "85" cannot be read.',
    'Show 4 came in without its start date: "01/02/2024" cannot be read.',
  ]);
  assert.deepEqual(
    (await viewer.get('/import/skipped')).titles.map(({ name, reason }: any) => `${name}: ${reason}`),
    [
      'Row 7: It names no title.',
      'Show 2: It has no status.',
      'Show 5: Its status, "Someday", is not one that the app knows.',
    ],
  );
  await importRows(viewer, [{ id: 2, score: 85 }]);
  assert.deepEqual([await skippedNames(viewer), (await viewer.entry('mal-2')).rating], [[], 9]);
});

test('sloppy XML is read as it was meant', async () => {
  const row = (id: number, name: string, rest = '') =>
    `<anime><series_title>${name}</series_title><series_animedb_id>${id}</series_animedb_id>${rest}<my_status>Completed</my_status>`;
  const viewer = await server.signIn();
  const job = await upload(
    viewer,
    `<MyAnimeList><myinfo><user_export_type>2</user_export_type></myinfo>
      ${row(711, 'Panty & Stocking')}</anime>
      ${row(712, 'I <3 You')}</anime>
      ${row(1, 'Never closed', '<my_score>8</score>')}
      ${row(2, 'Noted', '<my_comments>a < b<br>so <b>good</b></my_comments>')}</anime>
      <manga><manga_mangadb_id>3</manga_mangadb_id></manga>
    </MyAnimeList> Saved by a tracker`,
  );
  assert.deepEqual([...tally(job), job.warning], ['done', 2, 2, '1 manga title in the file was left out.']);
  assert.deepEqual(await skippedNames(viewer), ['I <3 You', 'Panty & Stocking']);
  assert.deepEqual((await listOf(viewer))['mal-1'], ['completed', 24, 24, 8]);
  assert.equal((await viewer.entry('mal-2')).notes, 'a < b<br>so <b>good</b>');
});

test("a streaming site's folders are read as statuses", async () => {
  const folder = (name: string, link: string) =>
    `<folder><name>${name}</name><data><item><name>A show</name><link>${link}</link></item></data></folder>`;
  const viewer = await server.signIn();
  const folders = [
    folder('Completed', 'https://myanimelist.net/anime/1'),
    folder('Plan to watch', 'https://myanimelist.net/anime/2/Show_2'),
  ];
  await upload(viewer, `<list>${folders.join('')}</list>`);
  assert.deepEqual(await listOf(viewer), {
    'mal-1': ['completed', 24, 24, null],
    'mal-2': ['planned', 0, 0, null],
  });
});

test('a real export is read whole', needsRealData, async () => {
  const job = await upload(
    await server.signIn(),
    readFileSync(join(SHARED, 'services/samples/mal-export.xml.gz')),
  );
  assert.deepEqual([job.state, job.imported + job.skipped], ['done', 11]);
});

test('a bad file fails with its cause and changes nothing', async () => {
  const good = malExport([{ id: 1 }, { id: 2 }, { id: 702 }]);
  const row = '<anime><series_animedb_id>1</series_animedb_id><my_status>1</my_status></anime>';
  const cases: [Buffer | string, RegExp][] = [
    ['', /is empty/],
    [good.subarray(0, -400), /cut off/],
    [good.toString().replace('</myanimelist>', ''), /cut off/],
    [gzipSync(good).subarray(0, -20), /cut off or damaged/],
    [malExport([], 2), /manga list/],
    ['<myanimelist><manga></manga></myanimelist>', /manga list/],
    ['<html><body>Log in</body></html>', /not a MyAnimeList export/],
    ['<myanimelist><error>Invalid username</error></myanimelist>', /not a MyAnimeList export/],
    ['title,score\nShow 1,8\n', /not a MyAnimeList export/],
    [Buffer.from([0x89, 0x50, 0x4e, 0x47, 0, 1, 2]), /not a MyAnimeList export/],
    [`<myanimelist>${'<a>'.repeat(1000)}`, /not a MyAnimeList export/],
    ['{"format": "anime-watch-recommendation-backup"}', /This is a backup/],
    ['<!DOCTYPE a [<!ENTITY big "text">]><myanimelist>&big;</myanimelist>', /not a MyAnimeList export/],
    ['<list><folder><item><link>https://myanimelist.net/manga/2</link></item></folder></list>', /manga list/],
    [gzipSync(Buffer.alloc(MAX_FILE_BYTES + 1, ' ')), /unpacks to more than 50 MB/],
    [`<myanimelist>${row.repeat(MAX_IMPORT_ENTRIES + 1)}</myanimelist>`, /more than 40,000 entries/],
  ];
  const viewer = await server.signIn();
  for (const [file, cause] of cases) {
    const job = await upload(viewer, file);
    assert.deepEqual(tally(job), ['failed', 0, 0], String(cause));
    assert.match(job.error, cause);
  }
  assert.deepEqual([await listOf(viewer), await skippedNames(viewer)], [{}, []]);
});

test('edits by hand stay, removals too, and progress never falls', async () => {
  const viewer = await server.signIn();
  await importRows(
    viewer,
    numbersTo(4).map((id) => ({ id, progress: 10, score: 7 })),
  );
  await viewer.sync('list', [{ titleId: 'mal-1', rating: 3 }]);
  await viewer.sync('remove', [{ titleId: 'mal-2' }]);
  const job = await importRows(viewer, [
    { id: 1, status: 'Completed', score: 10 },
    { id: 2, progress: 11 },
    { id: 3, status: 'Dropped', progress: 2 },
    { id: 4, progress: 12, score: 9 },
  ]);
  assert.deepEqual([...tally(job), job.kept], ['done', 4, 0, 3]);
  assert.deepEqual(await listOf(viewer), {
    'mal-1': ['completed', 24, 24, 3],
    'mal-3': ['dropped', 10, 10, 7],
    'mal-4': ['watching', 12, 12, 9],
  });
});

test('an edit made offline before an import still wins when it arrives', async () => {
  const viewer = await server.signIn();
  await importRows(viewer, [{ id: 1, progress: 5, score: 7 }]);
  await viewer.sync(
    'list',
    [{ titleId: 'mal-1', status: 'dropped', rating: 2 }],
    new Date(Date.now() - 3_600_000),
  );
  assert.deepEqual(await listOf(viewer), { 'mal-1': ['dropped', 5, 5, 2] });
});

test('a skipped title joins the list once the catalogue has it', async () => {
  const [viewer, other] = [await server.signIn(), await server.signIn()];
  await importRows(viewer, [
    { id: 801, status: 'Completed', score: 9 },
    { id: 802 },
    { id: 803 },
    { id: 0, name: 'No id' },
  ]);
  await importRows(other, [{ id: 809 }]);
  const wanted = (await skippedMalIds(server.ctx)).filter((id) => id > 800 && id < 810);
  assert.deepEqual(wanted, [801, 809, 802, 803]);

  await server.addToCatalog({ titles: [show(801), show(802)] });
  await viewer.sync('list', [{ titleId: 'mal-802', status: 'dropped' }]);
  assert.deepEqual([await addSkippedTitles(server.ctx), await addSkippedTitles(server.ctx)], [2, 0]);
  assert.deepEqual(await listOf(viewer), {
    'mal-801': ['completed', 12, 12, 9],
    'mal-802': ['dropped', 0, 0, null],
  });
  assert.deepEqual(tally((await viewer.get('/import')).job), ['done', 2, 2]);
  assert.deepEqual(await skippedNames(viewer), ['No id', 'Show 803']);
});

test('a job belongs to its account, is shown until dismissed, and goes with the account', async () => {
  const [viewer, other] = [await server.signIn(), await server.signIn()];
  const job = await importRows(viewer, [{ id: 1 }, { id: 900 }]);
  assert.equal((await other.request('GET', `/import/${job.id}`)).status, 404);
  assert.equal((await other.request('POST', `/import/${job.id}/dismiss`)).status, 404);
  assert.deepEqual([(await other.get('/import')).job, await skippedNames(other)], [null, []]);

  assert.deepEqual(await viewer.get('/import'), { services: [], job, undoable: [job] });
  await viewer.call('POST', `/import/${job.id}/dismiss`);
  assert.equal((await viewer.get('/import')).job, null);
  await viewer.call('DELETE', '/account');
  assert.ok(!(await skippedMalIds(server.ctx)).includes(900));
});

test('with no service set up, a username is refused and the file is offered', async () => {
  const viewer = await server.signIn();
  for (const service of ['mal', 'anilist']) {
    const { status, body } = await viewer.request('POST', '/import', { service, username: 'someone' });
    assert.equal(status, 422);
    assert.match(body.message, /not set up.*export file/);
  }
});
