import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, afterEach, test } from 'node:test';
import { gzipSync } from 'node:zlib';

import type { Page } from 'playwright-core';

import { importRows, listOf, malExport, numbersTo } from '../server/import/testing/imports.ts';
import { startListServices } from '../server/import/testing/mock-services.ts';
import { show } from '../server/testing/test-server.ts';
import { assertAccessible, press, screenshot, see, startApp } from './testing/browser.ts';
import { eventually } from './testing/device.ts';

const GENRES = ['Action', 'Comedy', 'Drama'];

const services = await startListServices();
const app = await startApp({
  env: services.env,
  titles: numbersTo(5).map((id) => show(id, { genres: GENRES })),
});
after(() => app.stop().finally(services.stop));
afterEach(app.closePages);

async function choose(page: Page, button: string | RegExp, buffer: Buffer) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, button)]);
  await chooser.setFiles({ name: 'list', mimeType: 'application/octet-stream', buffer });
}

async function download(page: Page, button: RegExp) {
  const [file] = await Promise.all([page.waitForEvent('download'), press(page, button)]);
  return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
}

test('a cut-off file says so; a whole one is imported, and its skipped titles are named', async () => {
  const viewer = await app.server.signIn();
  const page = await app.open('/import', { viewer });
  await see(page, 'From a file');
  await screenshot(page, 'import-start');
  const unknown = numbersTo(30).map((id) => ({
    id: 100 + id,
    name: `The Long Lost Chronicle of Somewhere Far, Part ${100 + id}`,
  }));
  const file = malExport([{ id: 1, progress: 4 }, ...unknown]);

  await choose(page, 'Choose export file', file.subarray(0, 2000));
  await see(page, 'The file is cut off');
  await screenshot(page, 'import-failed');
  await choose(page, 'Choose export file', gzipSync(file));
  await see(page, '1 title added, 30 skipped');
  await see(page, 'Part 101');
  await assertAccessible(page);
  await screenshot(page, 'import-done');
  await press(page, 'Show all 30');
  await see(page, 'Part 106');
  await assertAccessible(page);
  await screenshot(page, 'import-skipped');
  await press(page, 'Close');
  await press(page, 'Dismiss import');
  await page.getByText('Import done').waitFor({ state: 'hidden' });
  assert.deepEqual(await listOf(viewer), { 'mal-1': ['watching', 4, 4, null] });
});

test('a bad name, a private list and a busy service each say what happened', async () => {
  services.faults.set('waiting', () => ({ status: 429, body: {}, headers: { 'retry-after': '600' } }));
  const page = await app.open('/import', { viewer: await app.server.signIn() });
  await press(page, 'AniList', 'radio');
  const attempts = {
    'two words': 'A username has',
    nobody: 'User not found or private',
    waiting: 'AniList is busy. The import will retry',
  };
  for (const [username, message] of Object.entries(attempts)) {
    await page.getByLabel('AniList username').fill(username);
    await press(page, 'Import');
    await see(page, message);
  }
  await assertAccessible(page);
  await screenshot(page, 'import-waiting');
  await press(page, 'Stop import');
  await press(page, 'Stop');
  await see(page, 'Import stopped');
});

test('a backup is saved, checked and restored', async () => {
  const viewer = await app.server.signIn();
  await importRows(viewer, [{ id: 1, progress: 4, score: 8 }, { id: 2, status: 'Completed' }, { id: 99 }]);
  const before = await listOf(viewer);
  const page = await app.open('/import', { viewer });
  const backup = await download(page, /Back up my list/);
  assert.match(backup.name, /^anime-backup-\d{4}-\d\d-\d\d\.json$/);
  await press(page, /Export for MyAnimeList/);
  await see(page, 'only adds the titles');
  await assertAccessible(page);
  await screenshot(page, 'export');
  const exported = await download(page, /^Export 3 titles/);
  assert.doesNotMatch(exported.bytes.toString(), /<update_on_import>1/);

  await viewer.sync('list', [{ titleId: 'mal-1', progress: 9 }, { titleId: 'mal-3' }]);
  await choose(page, /Restore a backup/, exported.bytes);
  await see(page, 'This is a MyAnimeList export');
  await screenshot(page, 'restore-refused');
  await choose(page, /Restore a backup/, backup.bytes);
  await see(page, 'The catalogue lacks 1 title');
  await screenshot(page, 'restore');
  await press(page, /Remove everything else/, 'switch');
  await assertAccessible(page);
  await press(page, 'Restore and remove 1 title');
  await see(page, '1 title changed, 1 already here, 1 skipped');
  assert.deepEqual(await listOf(viewer), before);
});

test('an import names what it kept, lets the viewer take it, and can be undone', async () => {
  const viewer = await app.server.signIn();
  await viewer.sync('list', [
    { titleId: 'mal-1', status: 'dropped', progress: 2, rating: 9 },
    { titleId: 'mal-2' },
  ]);
  const page = await app.open('/import', { viewer });
  await choose(
    page,
    'Choose export file',
    malExport([
      { id: 1, progress: 2, score: 6 },
      { id: 2, status: 'Completed' },
      { id: 3 },
      { id: 4, status: '?' },
    ]),
  );
  await see(page, '1 title added, 1 changed, 1 kept as you had it, 1 skipped');
  await see(page, /Here: Dropped, rated 9\s+Imported: Watching, rated 6/);
  await assertAccessible(page);
  await screenshot(page, 'import-kept');
  await press(page, 'Take the imported values for Show 1');
  await page.getByText('Kept as you had them').waitFor({ state: 'hidden' });
  await eventually(async () => (await viewer.entry('mal-1')).rating === 6);

  await press(page, 'Undo this import');
  await screenshot(page, 'import-undo');
  await press(page, 'Undo import');
  await see(page, 'Undo done');
  assert.deepEqual(await listOf(viewer), {
    'mal-1': ['watching', 2, 2, 6],
    'mal-2': ['planned', 0, 0, null],
  });
});

test('a failed import shows on Onboarding, which waits for another name', async () => {
  const page = await app.open('/');
  await page.getByLabel('Your name').fill('mistyper');
  await press(page, 'Sign in');
  await page.getByLabel('MyAnimeList username').fill('nobody');
  for (const genre of GENRES) await page.getByText(genre, { exact: true }).click();
  await press(page, 'Continue');
  await see(page, 'User not found or private');
  await screenshot(page, 'import-onboarding-failed');
  await page.getByLabel('MyAnimeList username').fill('');
  await press(page, 'Continue');
  await page.waitForURL('/');
});

test('offline, import says so', async () => {
  const page = await app.open('/import', { viewer: await app.server.signIn() });
  await see(page, 'From a file');
  await page.context().setOffline(true);
  await see(page, "You're offline");
  assert.ok(await page.getByRole('button', { name: 'Choose export file' }).isDisabled());
});

test('with no service set up, Onboarding and Import say so and take the file', async (t) => {
  const bare = await startApp({ titles: [show(1)] });
  t.after(bare.stop);
  const page = await bare.open('/');
  await page.getByLabel('Your name').fill('newcomer');
  await press(page, 'Sign in');
  await see(page, 'not set up for usernames');
  await choose(page, 'Choose export file', malExport([{ id: 1 }]));
  await see(page, '1 title added');
  await screenshot(page, 'import-onboarding-file');
  await press(page, 'Skip');
  await page.waitForURL('/');
  await page.goto('/import');
  await see(page, 'not set up for MyAnimeList usernames');
  await screenshot(page, 'import-file-only');
});
