import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';

import type { Page } from 'playwright-core';

import { parseShipped } from '../server/catalog/shipped.ts';
import { castByOthers } from '../server/tags/testing/voting.ts';
import { show } from '../server/testing/test-server.ts';
import { assertAccessible, press, screenshot, see, startApp } from './testing/browser.ts';
import { eventually } from './testing/device.ts';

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
    show(200, { name: 'Long Voyage', episodeCount: 30 }),
    show(201, { name: 'Farewell, Captain', format: 'special', episodeCount: 1, startDate: '2014-08-30' }),
    show(202, { name: 'Before the Voyage', startDate: '2016' }),
    show(300),
    show(301, {
      status: 'airing',
      episodeCount: undefined,
      startDate: '2020',
      relations: [{ malId: 300, type: 'prequel' }],
    }),
  ],
  episodes: [
    ...[3, 4].map((number) => ({ malId: 1, number, seedTag: 'filler' as const })),
    ...[11, 12].map((number) => ({ malId: 200, number, seedTag: 'filler' as const })),
  ],
  shipped: parseShipped(
    [
      {
        name: 'Long Voyage',
        chapters: [
          {
            name: 'The Sea',
            steps: [
              { malId: 200, kind: 'required', why: 'Made to be seen first.' },
              { malId: 201, kind: 'optional', why: 'An extra for afterwards.' },
              { malId: 202, kind: 'required', why: 'Set earlier, and made later.' },
            ],
          },
        ],
        storyOrder: [{ name: 'From the Start', steps: ['202', '200', '201'] }],
      },
    ],
    [
      { malId: 200, from: 1, to: 10, name: 'Harbour' },
      { malId: 200, from: 11, to: 12, name: 'Becalmed' },
      { malId: 200, from: 13, to: 30, name: 'The Mutiny' },
    ],
  ),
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

async function viewerAt(titleId: string, progress: number) {
  const viewer = await app.server.signIn();
  await viewer.sync('list', [{ titleId, progress }]);
  return viewer;
}

test('a long show goes by arcs, named as they are reached, and a run of filler is skipped and unmarked', async () => {
  const viewer = await viewerAt('mal-200', 10);
  const page = await app.open('/path/mal-200', { viewer });
  await see(page, 'Chapter 2 · Becalmed');
  await see(page, 'Chapter 3 · named when you get there');
  await marker(page, 'All of it can be skipped').click();
  await press(page, 'Skip past it');
  await see(page, 'Chapter 3 · The Mutiny');
  await assertAccessible(page);
  await screenshot(page, 'path-arcs');

  await press(page, /^Filler · Watched/);
  await press(page, 'Mark unwatched');
  await see(page, 'Chapter 3 · named when you get there');
  await eventually(async () => (await viewer.entry('mal-200')).furthest === 10);

  const list = await app.open('/title/mal-200', { viewer });
  await press(list, 'Episodes', 'tab');
  await list.getByRole('heading', { name: 'Becalmed' }).waitFor();
  await see(list, 'You are at 10 · Becalmed');
  await see(list, 'Arc named when you get there');
  await screenshot(list, 'episode-arcs');
});

test("an extra that lies ahead keeps its name until it is tapped, and the order is the viewer's choice", async () => {
  const page = await app.open('/path/mal-200', { viewer: await viewerAt('mal-200', 14) });
  await see(page, 'An extra for afterwards.');
  assert.doesNotMatch(await page.content(), /Farewell/);
  await press(page, /Special, 2014/);
  await page.getByRole('dialog').getByText('Farewell, Captain').waitFor();
  await press(page, 'Close');

  await press(page, 'Story order', 'radio');
  await marker(page, 'Before the Voyage').waitFor();
});

test('with a season of unknown length to go, the time is unknown and nothing completes it', async () => {
  const page = await app.open('/path/mal-300', { viewer: await viewerAt('mal-300', 12) });
  await page.getByText('Unknown').first().waitFor();
  await marker(page, 'Show 301').click();
  await page.getByRole('button', { name: 'Log episodes' }).waitFor();
  assert.equal(await page.getByRole('button', { name: 'Mark watched' }).count(), 0);
});

test("a vote on a range changes the path's time, offline and after it has landed", async () => {
  for (const number of [1, 2]) await castByOthers(app.server, `mal-300:${number}`, Array(4).fill('filler'));
  const page = await app.open('/path/mal-300', { viewer: await app.server.signIn() });
  await marker(page, 'Show 300').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Show 300/ })
    .click();
  await press(page, 'Episodes', 'tab');
  await press(page, 'Vote on a range');
  await page.getByLabel('Episodes', { exact: true }).fill('1-2');
  await page.context().setOffline(true);
  await press(page, 'Vote Filler');
  await press(page, 'Back');
  await see(page, '4h 0m+');

  const refreshed = page.waitForResponse('**/api/paths/*');
  await page.context().setOffline(false);
  await refreshed;
  await see(page, '4h 0m+');
});

test('a new step that a curator discards is not left in the path', async () => {
  const page = await app.open('/curator/path/mal-300', {
    viewer: await app.server.signIn({ isCurator: true }),
  });
  const steps = page.getByRole('button', { name: 'Move Show 301 up' });
  await steps.first().waitFor();
  const before = await steps.count();
  await page
    .getByRole('button', { name: /^Add a step/ })
    .first()
    .click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Show 301/ })
    .click();
  await page.getByLabel('Why it stands here').fill('A slip.');
  await press(page, 'Close');
  await press(page, 'Discard');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  assert.equal(await steps.count(), before);
});
