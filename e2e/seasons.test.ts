import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';

import type { Page } from 'playwright-core';

import { show } from '../server/testing/test-server.ts';
import { assertAccessible, press, see, startApp } from './testing/browser.ts';

const app = await startApp({
  titles: [
    show(1, { status: 'airing' }),
    show(2, { status: 'upcoming', startDate: '2041-04' }),
    show(3, { status: 'upcoming', startDate: '2041-07-06' }),
  ],
  episodes: [
    { malId: 1, number: 5, airsAt: '2041-01-12T01:25:00+09:00', name: 'The Captain Dies' },
    { malId: 3, number: 1, airsAt: '2041-07-06T01:25:00+09:00' },
  ],
});
after(app.stop);
afterEach(app.closePages);
app.server.setTime('2041-01-09T12:00:00Z');

const pushCalls = (page: Page): Promise<any[]> =>
  page.evaluate(() => JSON.parse(localStorage.getItem('push-calls') ?? '[]'));
const gatewayTold = (page: Page, call: string) =>
  page.waitForFunction((word) => localStorage.getItem('push-calls')?.includes(word), call);
const setPermission = (page: Page, answer: string) =>
  page.evaluate((value) => localStorage.setItem('push-permission', value), answer);

test('Saturday 01:25 in Tokyo stands under Friday, 13:25, in Buenos Aires', async () => {
  const viewer = await app.server.signIn({ timeZone: 'America/Buenos_Aires' });
  const page = await app.open('/seasons', { viewer, locale: 'en-GB' });
  await page.getByRole('heading', { name: 'Friday' }).waitFor();
  await see(page, '13:25 · Episode 5');
  assert.doesNotMatch(await page.content(), /Captain/);
  await assertAccessible(page);
  await press(page, 'Upcoming', 'tab');
  await see(page, '5 Jul 2041, 13:25');
});

test('the week shows on an engine that, like Hermes, may lack the longOffset zone format', async () => {
  const page = await app.open('/library', { viewer: await app.server.signIn({ timeZone: 'Asia/Tokyo' }) });
  await page.addInitScript(() => {
    Intl.DateTimeFormat = new Proxy(Intl.DateTimeFormat, {
      construct(Format, [locale, options]) {
        if (options?.timeZoneName === 'longOffset') throw new RangeError('Invalid timeZoneName');
        return new Format(locale, options);
      },
    });
  });
  await page.goto('/seasons');
  await see(page, 'Episode 5');
});

test('hype and a reminder are saved, and the gateway hears each toggle', async () => {
  const page = await app.open('/seasons', { viewer: await app.server.signIn() });
  await press(page, 'Upcoming', 'tab');
  await see(page, 'April 2041');
  await Promise.all([page.waitForResponse('**/api/hype'), press(page, 'Hype Show 2', 'switch')]);
  await press(page, 'Remind me of Show 2', 'switch');
  await gatewayTold(page, 'schedule');
  await see(page, '1 hyped');
  await assertAccessible(page);
  await press(page, 'Remind me of Show 2', 'switch');
  await gatewayTold(page, 'cancel');
  const [{ schedule }, ...rest] = await pushCalls(page);
  assert.deepEqual([schedule.id, rest], ['premiere:mal-2', [{ cancel: 'premiere:mal-2' }]]);
});

test('with permission denied a reminder is saved and does nothing, until it is granted', async () => {
  const viewer = await app.server.signIn();
  const page = await app.open('/seasons', { viewer });
  await setPermission(page, 'denied');
  await press(page, 'Remind me of Show 1', 'switch');
  await see(page, 'Enable notifications in Settings');
  const isDormant = async () => (await viewer.get('/reminders')).reminders[0].dormant;
  assert.deepEqual([await isDormant(), await pushCalls(page)], [true, []]);

  await setPermission(page, 'granted');
  await Promise.all([page.waitForResponse('**/api/reminders/wake'), page.reload()]);
  await gatewayTold(page, 'schedule');
  assert.equal(await isDormant(), false);
});

test('a muted reminder says so, and the gateway is not told', async () => {
  const page = await app.open('/seasons', { viewer: await app.server.signIn({ mutedReminders: true }) });
  await press(page, 'Remind me of Show 1', 'switch');
  await see(page, 'Reminders are muted');
  assert.deepEqual(await pushCalls(page), []);
});

test('a toggle that fails offline says so and goes back', async () => {
  const page = await app.open('/seasons', { viewer: await app.server.signIn() });
  await see(page, 'Episode 5');
  await page.context().setOffline(true);
  await press(page, 'Remind me of Show 1', 'switch');
  await see(page, "Not saved. You're offline");
  await page.getByRole('switch', { checked: false }).waitFor();
});

test('a curator adds, corrects and deletes a convention', async () => {
  const page = await app.open('/seasons', { viewer: await app.server.signIn({ isCurator: true }) });
  await press(page, 'Conventions', 'tab');
  await see(page, 'No conventions listed');
  await press(page, 'Add a convention');
  await see(page, 'No conventions yet');
  await page.getByRole('button', { name: 'Add a convention' }).last().click();
  const fields = { Name: 'Test Con', City: 'Austin', 'First day': '2041-07-02', 'Last day': '2041-07-01' };
  for (const [name, value] of Object.entries(fields)) await page.getByRole('textbox', { name }).fill(value);
  await press(page, 'Save');
  await see(page, 'Last day must not be before the first day.');
  await assertAccessible(page);
  await page.getByLabel('Last day').fill('2041-07-05');
  await press(page, 'Close');
  await press(page, 'Cancel');
  // The first answer is lost, so it is saved twice and must be listed once.
  await page.route('**/api/conventions', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await press(page, 'Save');
  await see(page, "Can't reach the server");
  await press(page, 'Save');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await see(page, '2–5 Jul 2041');

  await press(page, 'Back');
  await see(page, 'Austin, United States');
  await assertAccessible(page);
  await page.goto('/curator/conventions');
  await press(page, 'Edit Test Con');
  await press(page, 'Delete convention');
  await press(page, 'Delete');
  await see(page, 'No conventions yet');
});
