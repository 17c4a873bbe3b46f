import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';

import type { Page } from 'playwright-core';

import { LATER } from '../server/shield/testing/sample-story.ts';
import { ask } from '../server/assistant/testing/ask.ts';
import { sampleCatalog, SEQUEL, SERIES, viewerAt } from '../server/shield/testing/sample-catalog.ts';
import { press, see, startApp } from './testing/browser.ts';

const app = await startApp(sampleCatalog);
after(app.stop);
afterEach(app.closePages);

/** The page's markup holds its accessibility labels, and the screens left behind. */
const assertNowhere = async (page: Page, text: RegExp) => assert.doesNotMatch(await page.content(), text);

async function openEpisodeList(viewer): Promise<Page> {
  const page = await app.open(`/title/${SERIES}`, { viewer });
  await page.getByText('Episodes', { exact: true }).click();
  await see(page, 'The Lighthouse');
  return page;
}

test('at episode 3, "The Captain Dies" is "Episode 5" in the list and in its label', async () => {
  const page = await openEpisodeList(await viewerAt(app.server, 3));
  await page
    .getByLabel(/^Episode 5\b/)
    .first()
    .waitFor();
  await assertNowhere(page, LATER);
});

test('at 5, tap to 6, sync, Undo: both devices are at 5 and episode 6 is hidden again', async () => {
  const viewer = await viewerAt(app.server, 5);
  const [phone, tablet] = [await openEpisodeList(viewer), await openEpisodeList(viewer)];
  const sequel = await app.open(`/title/${SEQUEL}`, { viewer });
  await phone.clock.install();
  await press(phone, 'Log episode 6');
  // The toast must outlast the other devices' polls.
  await see(phone, 'Mutiny Below Decks');
  await phone.clock.pauseAt(Date.now() + 1000);
  await Promise.all([see(tablet, 'Mutiny Below Decks'), see(sequel, 'hunts the traitor')]);

  await press(phone, 'Undo');
  await phone.clock.resume();
  for (const page of [phone, tablet]) {
    await see(page, 'Log episode 6');
    await assertNowhere(page, /Mutiny/);
  }
  await see(sequel, 'The synopsis is hidden');
  assert.equal((await viewer.entry(SERIES)).furthest, 5);
});

test('an undo made offline hides cached names and chat answers at once', async () => {
  const viewer = await viewerAt(app.server, 4);
  const page = await openEpisodeList(viewer);
  await page.clock.install();
  await press(page, 'Log episode 5');
  await see(page, 'The Captain Dies');
  await ask(viewer, 'Where was I?', SERIES);
  await page.getByText('Overview', { exact: true }).click();
  await press(page, /Ask the assistant/);
  await see(page, 'harbour gate');

  await page.context().setOffline(true);
  await press(page, 'Undo');
  await see(page, 'Safe up to episode 4');
  await see(page, 'given further on than you are now');
  await assertNowhere(page, /Captain Dies|harbour gate/);
});

test('an episode logged offline opens its summary at the next connection', async () => {
  const page = await openEpisodeList(await viewerAt(app.server, 3));
  await page.context().setOffline(true);
  await press(page, 'Log episode 4');
  await page
    .getByLabel(/^Episode 4\b/)
    .first()
    .click();
  await see(page, 'opens at the next connection');
  await page.context().setOffline(false);
  await see(page, 'A smuggler named Veskari');
});

test('signing out leaves no story text or chat on the device', async () => {
  const viewer = await viewerAt(app.server, 3);
  await ask(viewer, 'Where was I?', SERIES);
  const page = await openEpisodeList(viewer);
  await page.goto('/assistant');
  await see(page, 'brass compass');
  const stored = async () => JSON.stringify(await page.context().storageState({ indexedDB: true }));
  assert.match(await stored(), /Lighthouse/);

  await press(page, 'Profile', 'tab');
  await press(page, 'Sign out');
  await page.waitForURL('/sign-in');
  await page.reload();
  assert.doesNotMatch(await stored(), /lighthouse/i);
});
