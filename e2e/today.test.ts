import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';

import { addHours } from 'date-fns/addHours';
import type { Page } from 'playwright-core';

import { show } from '../server/testing/test-server.ts';
import { assertAccessible, press, screenshot, see, startApp } from './testing/browser.ts';
import { eventually, goOffline, offlineReady } from './testing/device.ts';

// A device goes by the time in the server's replies, so these episodes air around the real one.
const inHours = (hours: number) => addHours(Date.now(), hours).toISOString();
const airing = { status: 'airing', episodeCount: 14 } as const;
const BACKLOG = Array.from({ length: 30 }, (_, index) => 100 + index);

const app = await startApp({
  titles: [
    show(1, airing),
    show(2, airing),
    show(3),
    show(4, airing),
    ...BACKLOG.map((malId) => show(malId)),
  ],
  episodes: [
    { malId: 1, number: 5, airsAt: inHours(-0.01), name: 'The Captain Dies' },
    { malId: 1, number: 6, airsAt: inHours(7 * 24) },
    { malId: 2, number: 8, airsAt: inHours(4) },
    { malId: 2, number: 9, airsAt: inHours(4 + 7 * 24) },
    { malId: 3, number: 12, seedTag: 'filler' },
    { malId: 4, number: 2, airsAt: inHours(-24) },
  ],
});
after(app.stop);
afterEach(app.closePages);

async function follower() {
  const viewer = await app.server.signIn();
  await viewer.sync('list', [
    { titleId: 'mal-1', progress: 4 },
    { titleId: 'mal-2', progress: 7 },
    { titleId: 'mal-4', progress: 1, onHold: true },
    ...BACKLOG.map((malId) => ({ titleId: `mal-${malId}`, progress: 2 })),
  ]);
  await viewer.sync('list', [{ titleId: 'mal-3', progress: 11 }]);
  return viewer;
}

const tiles = (page: Page) => page.getByRole('list', { name: 'Continue watching' }).getByRole('listitem');
const reaches = (viewer, titleId: string, progress: number) =>
  eventually(async () =>
    (await viewer.get('/list')).entries.some(
      (entry) => entry.titleId === titleId && entry.progress === progress,
    ),
  );

/** A tap where the button stands, with no scrolling to it. */
async function tapInView(page: Page, name: string) {
  const button = tiles(page).first().getByRole('button', { name });
  const { x, y, width, height } = (await button.boundingBox())!;
  assert.ok(x + width <= page.viewportSize()!.width && y + height <= page.viewportSize()!.height);
  await page.touchscreen.tap(x + width / 2, y + height / 2);
}

test("from opening the app, one tap logs today's episode, and its tile stays put", async () => {
  const viewer = await follower();
  const page = await app.open('/', { viewer });
  await tiles(page).first().getByText('1 episode waiting').waitFor();
  assert.equal(await tiles(page).filter({ hasText: 'Show 4' }).count(), 0);
  await assertAccessible(page);
  await screenshot(page, 'today');
  await tapInView(page, 'Log episode 5 of Show 1');
  await tiles(page)
    .first()
    .getByText(/^Episode 6 in [67]d/)
    .waitFor();
  await reaches(viewer, 'mal-1', 5);
  assert.doesNotMatch(await page.content(), /Captain/);
});

test('offline, an episode comes out by the clock, and one tap logs it', async (t) => {
  const viewer = await follower();
  const page = await app.open('/', { viewer, ...offlineReady });
  await see(page, /^Episode 8 in [34]h/);
  await goOffline(page, 'list', 'runs', 'profile');
  app.server.setTime(inHours(5));
  t.after(() => app.server.setTime(new Date()));
  await page.clock.install({ time: inHours(5) });
  await page.reload();
  await tapInView(page, 'Log episode 8 of Show 2');
  await see(page, /^Episode 9 in 6d/);
  await page.context().setOffline(false);
  await reaches(viewer, 'mal-2', 8);
});

test('a tile says that its next episode is filler, and stays once finished', async () => {
  const page = await app.open('/', { viewer: await follower() });
  const tile = tiles(page).filter({ hasText: 'Show 3' });
  await tile.getByText('Filler').waitFor();
  await press(page, 'Log episode 12 of Show 3');
  await tile.getByText('Finished').waitFor();
});

test('Seasons narrows to my shows, logs an episode that is out, and unfolds yesterday', async () => {
  const viewer = await follower();
  const page = await app.open('/seasons', { viewer });
  await press(page, 'Show 1 more from yesterday');
  await see(page, 'Show 4');
  await press(page, 'My shows', 'radio');
  await page.getByText('Show 4').waitFor({ state: 'hidden' });
  assert.equal(await page.getByRole('button', { name: /of Show 2$/ }).count(), 0);
  await assertAccessible(page);
  await screenshot(page, 'seasons-mine');
  await press(page, 'Log episode 5 of Show 1');
  await see(page, 'Watched');
  await reaches(viewer, 'mal-1', 5);
});

test('at midnight, today becomes yesterday on an open screen', async () => {
  const page = await app.open('/library', { viewer: await follower() });
  await page.clock.install();
  await page.goto('/seasons');
  await page
    .getByRole('heading', { name: /^(Today|Tomorrow)$/ })
    .first()
    .waitFor();
  const heading = page.getByRole('heading', { name: /^(Today|Tomorrow)$/ }).first();
  const [name, date] = (await heading.locator('..').innerText()).split('\n');
  await page.context().setOffline(true);
  await page.clock.fastForward('24:00:00');
  const renamed = page.getByRole('heading', { name: name === 'Today' ? 'Yesterday' : 'Today' });
  await renamed.locator('..').getByText(date).waitFor();
});

test('one switch sets all reminders, and a calendar address is made, copied and revoked', async () => {
  const viewer = await follower();
  const page = await app.open('/seasons', { viewer, permissions: ['clipboard-read', 'clipboard-write'] });
  await press(page, 'Reminders');
  await press(page, /^Remind me of all I watch/, 'switch');
  await press(page, 'Make a private address');
  await press(page, 'Copy address');
  await see(page, 'Address copied');
  await assertAccessible(page);
  await screenshot(page, 'reminders');
  const url = await page.evaluate(() => navigator.clipboard.readText());
  assert.match(await (await fetch(url)).text(), /SUMMARY:Show 2: Episode 8/);

  await press(page, 'Revoke address');
  await press(page, 'Revoke');
  await see(page, 'Make a private address');
  assert.equal((await fetch(url)).status, 404);
  await press(page, 'Close');
  await page.getByRole('switch', { name: 'Remind me of Show 2', checked: true }).first().waitFor();
});
