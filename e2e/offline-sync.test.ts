import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';

import { show } from '../server/testing/test-server.ts';
import { assertAccessible, press, screenshot, see, startApp, untilQuiet } from './testing/browser.ts';
import { eventually, goOffline, offlineReady } from './testing/device.ts';

const app = await startApp({
  titles: [show(1), show(2), show(3, { episodeCount: 100 }), show(4, { status: 'airing' })],
  episodes: [{ malId: 4, number: 2, airsAt: '2999-01-01T00:00:00Z' }],
});
after(app.stop);
afterEach(app.closePages);

async function openLibrary(progress: Record<string, number>, options = {}) {
  const subject = crypto.randomUUID();
  const viewer = await app.server.signIn({ subject });
  await viewer.sync(
    'list',
    Object.entries(progress).map(([titleId, progress]) => ({ titleId, progress })),
  );
  const page = await app.open('/library', { viewer, ...options });
  await see(page, 'Only in progress');
  const reaches = (titleId: string, episode: number) =>
    eventually(async () => (await elsewhere.entry(titleId))?.progress === episode);
  const elsewhere = await app.server.signIn({ subject });
  return { subject, viewer, elsewhere, page, reaches };
}

const synced = (page) => page.getByText('waiting to sync').first().waitFor({ state: 'hidden' });

test('offline: a log, a rating and a vote outlive a restart, and all land once', async () => {
  const { viewer, page } = await openLibrary({ 'mal-1': 3, 'mal-2': 1 }, offlineReady);
  await page.getByRole('link', { name: /Show 1/ }).click();
  await see(page, 'Up next');
  await press(page, 'Back');
  await goOffline(page, 'list', 'title', 'episodes');

  await press(page, 'Log episode 4 of Show 1');
  await press(page, 'Vote Filler');
  await press(page, 'Edit Show 2');
  await press(page, 'Rate 8 out of 10', 'radio');
  await press(page, 'Done');

  await page.reload();
  await see(page, 'Offline · 3 changes waiting to sync');
  await see(page, '4 / 12');
  await page.getByRole('link', { name: /Show 1/ }).click();
  await see(page, 'Up next');

  const sent: string[] = [];
  page.on('requestfinished', (request) => {
    if (request.url().endsWith('/api/sync')) sent.push(...request.postDataJSON().writes.map(({ op }) => op));
  });
  await page.context().setOffline(false);
  await eventually(
    async () => !(await page.evaluate(() => Object.keys(localStorage).join())).includes('pending-write'),
  );
  assert.deepEqual(sent, ['list', 'vote', 'list']);
  assert.equal((await viewer.entry('mal-1')).progress, 4);
  assert.equal((await viewer.entry('mal-2')).rating, 8);
  assert.equal((await viewer.get('/episodes?titleId=mal-1')).episodes[3].votes.filler, 1);
});

test('one phone goes from 60 to 65 offline while another reaches 70: both end at 70', async () => {
  const { elsewhere, page } = await openLibrary({ 'mal-3': 60 });
  await page.context().setOffline(true);
  await elsewhere.sync('list', [{ titleId: 'mal-3', progress: 70 }]);
  for (let episode = 61; episode <= 65; episode++) await press(page, `Log episode ${episode} of Show 3`);
  await see(page, '5 changes waiting');
  await page.context().setOffline(false);
  await see(page, '70 / 100');
  await synced(page);
  assert.equal((await elsewhere.entry('mal-3')).progress, 70);
});

test('Undo after a log has synced takes it back everywhere', async () => {
  const { elsewhere, page, reaches } = await openLibrary({ 'mal-1': 5 });
  await press(page, 'Log episode 6 of Show 1');
  await reaches('mal-1', 6);
  await press(page, 'Undo');
  await reaches('mal-1', 5);
  await see(page, '5 / 12');
  assert.equal((await elsewhere.entry('mal-1')).furthest, 5);
});

test('progress never steps back on the screen while slow writes land', async () => {
  const { viewer, page, reaches } = await openLibrary({ 'mal-1': 1 });
  await viewer.call('PUT', '/dev/switches', { delayMs: 200 });
  const shown = await page.getByText('1 / 12').evaluateHandle((count) => {
    const texts: string[] = [];
    new MutationObserver(() => texts.push(count.textContent)).observe(count, {
      characterData: true,
      childList: true,
      subtree: true,
    });
    return texts;
  });
  for (const episode of [2, 3, 4]) await press(page, `Log episode ${episode} of Show 1`);
  await reaches('mal-1', 4);
  await page.waitForFunction(() => !Object.keys(localStorage).join().includes('pending-write'));
  assert.deepEqual(await shown.jsonValue(), ['2 / 12', '3 / 12', '4 / 12']);
});

test('a failing server is named, and Retry sends at once', async () => {
  const { viewer, page, reaches } = await openLibrary({ 'mal-1': 1 });
  await viewer.call('PUT', '/dev/switches', { fail: true });
  // With long timers off, only the button can send again.
  await page.evaluate(() => {
    const { setTimeout } = window;
    window.setTimeout = ((work, delay, ...rest) =>
      delay >= 2000 ? 0 : setTimeout(work, delay, ...rest)) as any;
  });
  await press(page, 'Log episode 2 of Show 1');
  await see(page, 'The server is switched to fail.');
  await see(page, '1 change waiting to sync');
  await assertAccessible(page);
  await screenshot(page, 'library-failing');
  await viewer.call('PUT', '/dev/switches', {});
  await press(page, 'Retry');
  await reaches('mal-1', 2);
});

test('a write refused for good is taken back, and shown until it is dismissed', async () => {
  const { page } = await openLibrary({ 'mal-4': 1 });
  await press(page, 'Edit Show 4');
  await press(page, 'One episode on');
  await press(page, 'Done');
  await page.getByRole('button', { name: 'Dismiss' }).waitFor();
  await see(page, /was not saved\. Show 4 has not aired episode 2/);
  await see(page, '1 / 12');

  await page.reload();
  await see(page, /was not saved\. Show 4 has not aired episode 2/);
  await press(page, 'Dismiss');
  await page.reload();
  await see(page, '1 / 12');
  assert.equal(await page.getByText('was not saved').count(), 0);
});

test('a failed save on the device is reported, and the change still syncs', async () => {
  const { page, reaches } = await openLibrary({ 'mal-1': 1 });
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await page.context().setOffline(true);
  await press(page, 'Log episode 2 of Show 1');
  await see(page, "Couldn't save on this device");
  await page.context().setOffline(false);
  await reaches('mal-1', 2);
});

test('waiting writes outlive a 401, and no other account sees or sends them', async () => {
  const { subject, viewer, page, reaches } = await openLibrary({ 'mal-1': 1 });
  const signInAs = async (name: string) => {
    await page.getByLabel('Your name').fill(name);
    await press(page, 'Sign in');
  };
  await page.context().setOffline(true);
  await press(page, 'Log episode 2 of Show 1');
  await viewer.call('DELETE', '/auth/session');
  await page.context().setOffline(false);

  const other = await app.server.signIn({ subject: 'someone else', onboarded: true });
  await signInAs('someone else');
  await press(page, 'Library', 'tab');
  await see(page, 'Your library is empty');
  await press(page, 'Profile', 'tab');
  await press(page, 'Sign out');
  await signInAs(subject);
  await reaches('mal-1', 2);
  assert.deepEqual((await other.get('/list')).entries, []);
});

test('two tabs share one queue, and a closed tab loses nothing', async () => {
  const { page, reaches } = await openLibrary({ 'mal-1': 1, 'mal-2': 1 });
  const second = await page.context().newPage();
  await second.goto('/library');
  await see(second, 'Only in progress');
  await page.context().setOffline(true);
  await press(page, 'Log episode 2 of Show 1');
  await press(second, 'Log episode 2 of Show 2');
  await see(second, '2 changes waiting');
  await page.close();
  await second.context().setOffline(false);
  await reaches('mal-1', 2);
  await reaches('mal-2', 2);
});

test("a log never steps back while another device's change is being read", async () => {
  const { elsewhere, page } = await openLibrary({ 'mal-1': 1, 'mal-2': 1 });
  await untilQuiet(page);
  // Each read of the changes waits, so that the second begins while the first is under way.
  const reads = [];
  await page.route('**/api/list?since=*', (route) => void reads.push(route));
  await press(page, 'Log episode 2 of Show 1');
  await elsewhere.sync('list', [{ titleId: 'mal-2', progress: 5 }]);
  await eventually(() => reads.length >= 2);
  await page.waitForTimeout(300);
  assert.equal(await page.getByRole('button', { name: 'Log episode 2 of Show 1' }).count(), 0);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('a device whose clock is a day slow can add back what another removed', async () => {
  const { elsewhere, page } = await openLibrary({ 'mal-1': 1 });
  await page.clock.setSystemTime(Date.now() - 86_400_000);
  await elsewhere.sync('remove', [{ titleId: 'mal-1' }]);
  await press(page, 'Find a title');
  await press(page, 'Add or rate Show 1');
  await press(page, 'Planned', 'radio');
  await eventually(async () => (await elsewhere.entry('mal-1'))?.status === 'planned');
});
