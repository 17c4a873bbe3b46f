import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { startListServices } from '../../server/import/testing/mock-services.ts';
import { show } from '../../server/testing/test-server.ts';
import { assertAccessible, press, screenshot, see, startApp } from '../testing/browser.ts';

const GENRES = ['Action', 'Comedy', 'Drama'];

const services = await startListServices();
const app = await startApp({
  env: services.env,
  titles: [1, 2, 3].map((id) => show(id, { genres: GENRES })),
});
after(() => app.stop().finally(services.stop));

test('1. A username entered on Onboarding fills the Library, and the job is done with its count', async () => {
  services.mal.set('public_list', [
    { id: 1, status: 'watching', num_episodes_watched: 5 },
    { id: 2, status: 'completed', num_episodes_watched: 12, score: 9 },
    { id: 3, status: 'plan_to_watch' },
    { id: 404 },
  ]);
  const page = await app.open('/');
  await page.getByLabel('Your name').fill('newcomer');
  await press(page, 'Sign in');
  await page.getByLabel('MyAnimeList username').fill('public_list');
  await screenshot(page, 'import-onboarding');
  for (const genre of GENRES) await page.getByText(genre, { exact: true }).click();
  await press(page, 'Continue');

  await press(page, /Library/, 'tab');
  await see(page, 'Import done');
  await see(page, '3 titles added, 1 skipped');
  await see(page, '5 / 12');
  await assertAccessible(page);
  await screenshot(page, 'import-library');
  await press(page, /Completed/, 'tab');
  await see(page, '12 / 12');

  const viewer = await app.server.signIn({ subject: 'newcomer' });
  const { job } = await viewer.get('/import');
  assert.deepEqual([job.state, job.username, job.imported], ['done', 'public_list', 3]);
  assert.equal((await viewer.get('/list')).entries.length, 3);
});
