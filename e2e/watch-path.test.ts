import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';

import type { Page } from 'playwright-core';

import { show } from '../server/testing/test-server.ts';
import { assertAccessible, press, screenshot, see, startApp } from './testing/browser.ts';

const linked = (malId: number, to: number, type: 'prequel' | 'parent_story' | 'full_story', facts = {}) =>
  show(malId, { startDate: `${2010 + malId}`, relations: [{ malId: to, type }], ...facts });
const film = { format: 'movie', episodeCount: 1, episodeMinutes: 90 };

const app = await startApp({
  titles: [
    show(1),
    linked(2, 1, 'parent_story', film),
    linked(3, 1, 'full_story', film),
    linked(4, 1, 'prequel'),
    linked(5, 4, 'prequel', { status: 'upcoming', startDate: undefined }),
    show(100),
    ...Array.from({ length: 40 }, (_, index) => linked(101 + index, 100 + index, 'prequel')),
  ],
  episodes: [3, 4].map((number) => ({ malId: 1, number, seedTag: 'filler' })),
});
after(app.stop);
afterEach(app.closePages);

const marker = (page: Page, name: string) =>
  page.getByRole('button', { name: new RegExp(`You are here.*${name}`) });

async function markWatched(page: Page, name: string) {
  await marker(page, name).click();
  await press(page, 'Mark watched');
}

test('marking nodes watched moves the marker and the time left, also offline', async () => {
  const viewer = await app.server.signIn();
  const page = await app.open('/path/mal-1', { viewer });
  // 24 episodes and two films in all; 22 episodes without filler and extras.
  await see(page, '12h 36m');
  await see(page, '8h 48m');
  await assertAccessible(page);

  await marker(page, 'Show 1').click();
  await see(page, 'Skip 3–4');
  await assertAccessible(page);
  await screenshot(page, 'path-node');
  await page.context().setOffline(true);
  await press(page, 'Mark watched');
  await see(page, '7h 48m');
  await press(page, 'Undo');
  await see(page, '12h 36m');

  await markWatched(page, 'Show 1');
  await markWatched(page, 'Show 4');
  await see(page, "You're caught up. The rest hasn't aired yet.");
  const synced = page.waitForResponse('**/api/sync');
  await page.context().setOffline(false);
  await synced;
  assert.equal((await viewer.entry('mal-4')).status, 'completed');
});

test('a long path opens at the marker, and the strip jumps to a chapter', async () => {
  const viewer = await app.server.signIn();
  await viewer.sync(
    'list',
    Array.from({ length: 20 }, (_, index) => ({ titleId: `mal-${100 + index}`, status: 'completed' })),
  );
  const page = await app.open('/path/mal-100', { viewer });
  const inView = (name: string) =>
    page.waitForFunction((text) => {
      const heading = [...document.querySelectorAll('[role=heading]')].find((one) =>
        one.textContent?.endsWith(text),
      );
      const top = heading?.getBoundingClientRect().top ?? 0;
      return top > 180 && top < innerHeight;
    }, name);
  await inView('Show 120');
  await press(page, 'Go to chapter 36, Show 135');
  await inView('Show 135');
});

for (const [reducedMotion, moving] of [
  ['no-preference', 1],
  ['reduce', 0],
] as const) {
  test(`the marker ${moving ? 'ripples' : 'is still when the system asks for reduced motion'}`, async () => {
    const page = await app.open('/path/mal-1', { viewer: await app.server.signIn(), reducedMotion });
    await marker(page, 'Show 1').waitFor();
    await page.waitForFunction((count) => document.getAnimations().length === count, moving);
  });
}
