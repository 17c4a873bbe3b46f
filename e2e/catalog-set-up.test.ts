// From an empty database to a whole list, posters and this week's episodes, with no restart and no terminal.
import assert from 'node:assert/strict';
import { join } from 'node:path';
import { after, test } from 'node:test';

import type { Page } from 'playwright-core';

import {
  CLIENT_ID,
  ERROR_PAGE,
  ERROR_REDIRECT,
  malShow,
  startMockMal,
} from '../server/catalog-sync/testing/mock-mal.ts';
import { malExport, numbersTo } from '../server/import/testing/imports.ts';
import { assertAccessible, press, screenshot, see, startApp } from './testing/browser.ts';

const DAY_MS = 86_400_000;
const POSTER = join(import.meta.dirname, '../assets/icon.png');

const source = await startMockMal();
const app = await startApp({ env: { MAL_URL: source.url, CATALOG_RATE: '900' } });
after(() => app.stop().finally(source.stop));

const premiere = new Date(Date.now() - 11 * DAY_MS);
const slot = {
  day_of_the_week: premiere.toLocaleDateString('en', { weekday: 'long', timeZone: 'UTC' }).toLowerCase(),
  start_time: '21:00',
};
source.shows = numbersTo(1100).map((id) => malShow(id, { num_list_users: 100_000 - id }));
Object.assign(source.shows[2], {
  title: 'Harbour Lights',
  status: 'currently_airing',
  start_date: premiere.toISOString().slice(0, 10),
  broadcast: slot,
});

async function look(page: Page, name: string) {
  await assertAccessible(page);
  await screenshot(page, `set-up-${name}`);
}

async function enter(page: Page, clientId: string) {
  await page.getByLabel('Client ID').fill(clientId);
  await press(page, 'Check and start');
}

test('the owner goes from a skipped list to the full catalogue', { timeout: 300_000 }, async () => {
  const page = await app.open('/');
  await page.context().route('https://posters.example/*', (route) => route.fulfill({ path: POSTER }));
  const replies: Promise<string>[] = [];
  page.on('response', (reply) => {
    if (reply.url().includes('/api/')) replies.push(reply.text().catch(() => ''));
  });
  await page.getByLabel('Your name').fill('newcomer');
  await press(page, 'Sign in');
  await press(page, 'Skip');

  await press(page, 'Seasons', 'tab');
  await see(page, 'Get the full catalogue');
  await look(page, 'seasons-empty');

  await page.goto('/import');
  const list = [3, 600, 1100].map((id) => ({ id, status: 'Watching', progress: 1 }));
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'Choose export file')]);
  await chooser.setFiles({ name: 'list.xml', mimeType: 'text/xml', buffer: malExport(list) });
  await see(page, '3 titles skipped');
  await see(page, 'Get the full catalogue');
  await look(page, 'import-warning');
  await press(page, 'Get the full catalogue');

  await see(page, 'choose Create ID');
  await look(page, 'steps');
  await enter(page, 'f'.repeat(32));
  await see(page, "MyAnimeList doesn't know this id");
  await look(page, 'wrong-id');

  // One spell of throttling, at the second page. It lasts until the screen has told of it.
  const spell = [ERROR_PAGE];
  source.intercept = (path) => (path.includes('offset=500') ? (spell.shift() ?? ERROR_REDIRECT) : undefined);
  await enter(page, CLIENT_ID);
  await see(page, 'MyAnimeList asked for a break');
  await look(page, 'throttled');
  source.intercept = () => undefined;
  await page.getByText(/of 1,100 titles, .* left/).waitFor({ timeout: 120_000 });
  await look(page, 'details');

  await press(page, 'Back');
  await see(page, '3 titles added');
  await page.getByLabel('MyAnimeList username').waitFor();
  await page.getByText('Get the full catalogue').waitFor({ state: 'hidden' });
  await look(page, 'import-whole');

  await press(page, 'Back');
  await press(page, 'Library', 'tab');
  for (const name of ['Harbour Lights', 'Anime 600', 'Anime 1100']) await see(page, name);
  await page.waitForFunction(() =>
    [...document.images].some(({ src, naturalWidth }) => src.endsWith('/1100l.jpg') && naturalWidth > 0),
  );
  await press(page, 'Seasons', 'tab');
  await see(page, /Episode 3/);
  await look(page, 'week');

  assert.ok(source.requests.every(({ path }) => !path.includes('error.json')));
  await page.close();
  assert.ok((await Promise.all(replies)).every((text) => !text.includes(CLIENT_ID)));
});
