import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';

import type { Page } from 'playwright-core';

import { numbersOf } from '../model/tags/episode-range.util.ts';
import { show } from '../server/testing/test-server.ts';
import { assertAccessible, press, screenshot, see, startApp } from './testing/browser.ts';

const isFiller = (number: number) => number === 26 || number === 97 || (number >= 101 && number <= 106);

const app = await startApp({
  titles: [
    show(1, {
      episodeCount: 220,
      synopsis: 'A ninja sets out.',
      studios: ['Studio Kite'],
      voiceActors: ['Lead Voice'],
    }),
    show(2),
    show(3, { status: 'airing', episodeCount: undefined }),
    show(4, { status: 'upcoming', startDate: '2099', episodeMinutes: undefined }),
  ],
  episodes: [
    ...numbersOf({ from: 1, to: 220 }).map((number) => ({
      malId: 1,
      number,
      name: `Chapter ${number}`,
      summary: `What happens in ${number}.`,
      seedTag: isFiller(number) ? ('filler' as const) : ('canon' as const),
    })),
    ...numbersOf({ from: 1, to: 1100 }).map((number) => ({ malId: 3, number, airDate: '2020-01-01' })),
  ],
});
after(app.stop);
afterEach(app.closePages);

async function openAt(titleId: string, progress: number) {
  const viewer = await app.server.signIn();
  if (progress) await viewer.sync('list', [{ titleId, progress }]);
  return { viewer, page: await app.open(`/title/${titleId}`, { viewer }) };
}

const row = (page: Page, number: number) =>
  page.getByRole('link', { name: new RegExp(`^Episode ${number}[.,]`) });

/** Waits until a row can be tapped where it stands, without scrolling to it. */
async function seeRow(page: Page, number: number): Promise<void> {
  await page.waitForFunction((label) => {
    const link = document.querySelector(`[aria-label^="${label},"], [aria-label^="${label}."]`);
    const box = link?.getBoundingClientRect();
    return box && link?.contains(document.elementFromPoint(box.x + box.width / 2, box.y + box.height / 2));
  }, `Episode ${number}`);
}

test('a title shows its facts, and is added, logged, undone and rated', async () => {
  const { page } = await openAt('mal-1', 0);
  for (const text of ['A ninja sets out.', 'Studio Kite', 'Lead Voice', '4% filler', '26, 97, 101–106'])
    await see(page, text);
  await assertAccessible(page);
  await press(page, 'Add to list');
  await page.getByRole('button', { name: 'Planned', exact: true }).waitFor();
  await press(page, 'Log episode 1');
  await see(page, 'Watching · 1 / 220');
  await see(page, '87h 36m left');
  await press(page, 'Undo');
  await see(page, '88h 0m total');
  await press(page, 'Rate 8 out of 10', 'radio');
  await press(page, 'Not yet');
  await page.getByRole('radio', { name: 'Rate 8 out of 10', checked: true }).waitFor();
});

test('a rating on an unlisted title asks once whether it was finished', async () => {
  const { page } = await openAt('mal-2', 0);
  await press(page, 'Rate 9 out of 10', 'radio');
  await see(page, 'Rated 9. Did you finish it?');
  await press(page, 'Finished');
  await see(page, 'Completed · 12 / 12');
  await press(page, 'Watch again');
  await page.getByRole('button', { name: 'Log episode 1' }).waitFor();
  await press(page, 'Rate 7 out of 10', 'radio');
  await page.getByRole('radio', { name: 'Rate 7 out of 10', checked: true }).waitFor();
});

test('the list opens at the next episode, and the strip and the ranges jump', async () => {
  const { page } = await openAt('mal-1', 60);
  await see(page, 'You are at 60');
  await press(page, 'Episodes', 'tab');
  await seeRow(page, 61);
  assert.equal(await row(page, 60).getAttribute('aria-label'), 'Episode 60. Chapter 60, 24 min, Canon');
  assert.equal(await row(page, 61).getAttribute('aria-label'), 'Episode 61, Up next · 24 min, Canon');
  await assertAccessible(page);
  await screenshot(page, 'title-episodes');

  await press(page, 'Go to filler 101–106');
  await seeRow(page, 101);
  const strip = page.getByRole('button', { name: /^Map of 220 episodes/ });
  const { width, height } = (await strip.boundingBox())!;
  await strip.click({ position: { x: (width * 179.5) / 220, y: height - 10 } });
  await seeRow(page, 181);
});

test('filler is skipped in one tap, with undo, or hidden', async () => {
  const { page } = await openAt('mal-1', 100);
  await press(page, 'Episodes', 'tab');
  await see(page, 'Save 2h 24m');
  await press(page, 'Skip to next canon');
  await see(page, 'Skipped filler 101–106');
  await see(page, 'You are at 106');
  await seeRow(page, 107);
  await press(page, 'Undo');
  await see(page, 'You are at 100');

  await press(page, 'Hide filler', 'switch');
  await seeRow(page, 107);
  await seeRow(page, 100);
  assert.equal(await row(page, 103).count(), 0);
});

test('on a short screen the list has the room, and still opens at the next episode', async () => {
  const { page } = await openAt('mal-1', 60);
  await page.setViewportSize({ width: 320, height: 568 });
  await press(page, 'Episodes', 'tab');
  for (const number of [61, 63]) await seeRow(page, number);
  await screenshot(page, 'title-short');
  await press(page, 'Go to filler 101–106');
  await seeRow(page, 101);
});

test('"Watched up to here" moves progress, and going far back asks first', async () => {
  const { page } = await openAt('mal-1', 1);
  await press(page, 'Episodes', 'tab');
  await press(page, 'Watched up to here, episode 4');
  await see(page, '4. Chapter 4');
  await press(page, 'Mark unwatched from episode 2');
  await press(page, 'Set back');
  await see(page, 'You are at 1');
  assert.equal(await page.getByText('Chapter 4').count(), 0);
});

test('with no total, the time is to catch up', async () => {
  const { page } = await openAt('mal-3', 1098);
  await see(page, 'Watching · 1098 / ?');
  await see(page, '0h 48m to catch up');
});

test('an unaired title takes no log, and its time is marked as estimated', async () => {
  const { page } = await openAt('mal-4', 0);
  await see(page, /^Estimated/);
  assert.equal(await page.getByRole('button', { name: 'Not aired yet' }).isDisabled(), true);
});

test('a visited title opens without the server, and one never visited says why it cannot', async () => {
  const { page } = await openAt('mal-1', 60);
  await see(page, 'You are at 60');
  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await see(page, 'You are at 60');
  await press(page, 'Log episode 61');
  await see(page, 'You are at 61');
  await page.goto('/title/mal-2');
  await see(page, "That didn't load");
  await see(page, "Can't reach the server. Try again in a moment.");
  await page.unrouteAll();
  await press(page, 'Try again');
  await see(page, '4h 48m total');
});

test('an unknown title or episode says so', async () => {
  const { page } = await openAt('mal-999', 0);
  await see(page, 'The catalogue has no title mal-999.');
  await page.goto('/episode/mal-2:13');
  await see(page, 'There is no such episode');
});
