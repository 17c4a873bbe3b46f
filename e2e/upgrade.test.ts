import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';

import { CONTRACT_HEADER } from '../model/api/api.model.ts';
import { released, startUpgradedServer } from '../server/testing/released.ts';
import { launchBrowser, press, see } from './testing/browser.ts';
import { eventually } from './testing/device.ts';

const server = await startUpgradedServer('dump');
const browser = await launchBrowser(server.url);
after(() => browser.stop().finally(server.stop));
afterEach(browser.closePages);

const waitingWrites = (page) =>
  page.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith('pending-write:')).length);

test('a device of 1.0.0 stays signed in, and its queue lands', async () => {
  const { viewer } = server;
  const origins = [{ origin: server.url, localStorage: released.device }];
  const page = await browser.open('/library', { storageState: { cookies: [], origins } });
  await eventually(async () => (await waitingWrites(page)) === 0);
  await see(page, '38 / 220');
  assert.equal((await viewer.entry('mal-21')).progress, 10);
  assert.equal(await viewer.entry('mal-269'), undefined);
  assert.equal((await viewer.get('/episodes/mal-20:3')).myVote, 'mixed');
});

test('an app too old for its server says so, and keeps its queue for the next one', async () => {
  const viewer = await server.signIn();
  await viewer.sync('list', [{ titleId: 'mal-20', progress: 1 }]);
  const page = await browser.open('/library', { viewer });
  await see(page, '1 / 220');
  await page.route('**/api/**', (route) =>
    route.continue({ headers: { ...route.request().headers(), [CONTRACT_HEADER]: '1' } }),
  );
  await press(page, 'Log episode 2 of Naruto');
  await see(page, 'This app is too old for its server');
  assert.equal(await waitingWrites(page), 1);
  assert.equal((await viewer.entry('mal-20')).progress, 1);

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.reload();
  await eventually(async () => (await viewer.entry('mal-20')).progress === 2);
});
