import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';

import { show } from '../server/testing/test-server.ts';
import { assertAccessible, press, screenshot, see, startApp } from './testing/browser.ts';
import { eventually, keptQueries } from './testing/device.ts';

const GENRES = ['Action', 'Drama', 'Comedy', 'Mystery'];

const app = await startApp({ titles: [show(1, { genres: GENRES })] });
after(app.stop);
afterEach(app.closePages);

async function signInAs(page, name: string) {
  await page.getByLabel('Your name').fill(name);
  await press(page, 'Sign in');
}

const profileOf = async (subject: string) => (await app.server.signIn({ subject })).profile;
const atHome = (page) => page.getByRole('tab', { name: 'Discover', selected: true }).waitFor();

test('a link leads to Sign-in; a new viewer picks a region and three genres, and then gets the link', async () => {
  const page = await app.open('/title/mal-1', { locale: 'de-DE', timezoneId: 'Europe/Berlin' });
  await press(page, 'Sign in');
  await see(page, 'Enter a name.');
  assert.equal(new URL(page.url()).pathname, '/sign-in');
  await assertAccessible(page);
  await signInAs(page, 'new viewer');

  await press(page, /Region\s*Germany/);
  await page.getByLabel('Search countries').fill('braz');
  await assertAccessible(page);
  await press(page, 'Brazil', 'radio');
  for (const genre of GENRES.slice(0, 2)) await press(page, genre, 'checkbox');
  assert.ok(await page.getByRole('button', { name: 'Pick 1 more genre' }).isDisabled());
  await press(page, 'Comedy', 'checkbox');
  await assertAccessible(page);
  await press(page, 'Continue');
  await page.waitForURL('**/title/mal-1');
  await press(page, 'Back');
  await atHome(page);

  const { region, timeZone, favourites } = await profileOf('new viewer');
  assert.deepEqual([region, timeZone, favourites.genre], ['BR', 'Europe/Berlin', GENRES.slice(0, 3)]);
});

test('a link keeps its query through a sign-in, and the next account does not get it', async () => {
  await app.server.signIn({ subject: 'linked', onboarded: true });
  const page = await app.open('/compare?code=8YP7M99HCXAV');
  await signInAs(page, 'linked');
  await page.waitForURL('**/compare?code=8YP7M99HCXAV');
  await press(page, 'Back');
  await press(page, 'Profile', 'tab');
  await press(page, 'Sign out');
  await signInAs(page, 'linked');
  await atHome(page);
});

test('Skip leaves the taste empty, and a returning viewer goes straight home', async () => {
  const page = await app.open('/');
  await signInAs(page, 'skipper');
  await press(page, 'Action', 'checkbox');
  await press(page, 'Skip');
  await atHome(page);
  assert.deepEqual((await profileOf('skipper')).favourites.genre, []);

  const again = await app.open('/');
  await signInAs(again, 'skipper');
  await atHome(again);
});

test('the machine’s accounts are offered, and open by their present name in any letter case', async () => {
  const viewer = await app.server.signIn({
    subject: 'first name',
    displayName: 'Later Name',
    onboarded: true,
  });
  const page = await app.open('/');
  await page.getByLabel('Your name').fill('later');
  await see(page, 'Created as first name');
  await screenshot(page, 'sign-in-accounts');
  await signInAs(page, 'LATER name');
  await atHome(page);
  assert.equal((await viewer.get('/devices')).devices.length, 2);
});

test('an expired link is refused, and the privacy note needs no account', async () => {
  const { url } = await (await app.server.signIn()).call('POST', '/devices/link');
  app.server.setTime(new Date(Date.now() + 16 * 60_000));
  const page = await app.open(url);
  await see(page, 'has expired').finally(() => app.server.setTime(new Date()));
  await page.goto('/sign-in');
  await press(page, 'Privacy: what is stored');
  await see(page, 'What the server stores');
  await screenshot(page, 'privacy');
});

test('two devices that each switch on a service keep both', async () => {
  const viewer = await app.server.signIn({ region: 'US' });
  const page = await app.open('/profile', { viewer });
  await page.getByRole('checkbox', { name: 'Hulu' }).waitFor();
  await viewer.call('PATCH', '/profile', { ownedServices: ['netflix'] });
  await press(page, 'Hulu', 'checkbox');
  await page.getByRole('checkbox', { name: 'Netflix', checked: true }).waitFor();
  await eventually(async () => (await viewer.get('/profile')).ownedServices.join() === 'netflix,hulu');
});

test('an unreachable server shows a retry note', async () => {
  const page = await app.open('about:blank');
  await page.route('**/api/**', (route) => route.abort());
  await page.goto('/');
  await see(page, "Can't reach the server");
  await page.unrouteAll();
  await press(page, 'Try again');
  await see(page, 'Your name');
});

test('a 401 returns to Sign-in and forgets the token', async () => {
  const viewer = await app.server.signIn();
  const page = await app.open('/library', { viewer });
  await viewer.call('PUT', '/dev/switches', { force401: true });
  await page.waitForURL('/sign-in');
  assert.ok(!(await page.evaluate(() => JSON.stringify(localStorage))).includes(viewer.token));
});

test('Profile follows the time zone, and saves a name and a region', async () => {
  const viewer = await app.server.signIn();
  const page = await app.open('/profile', { viewer, timezoneId: 'Asia/Tokyo' });
  await see(page, 'Asia/Tokyo');
  await press(page, 'Change your name');
  await page.getByLabel('Name', { exact: true }).fill('Night Owl');
  await press(page, 'Save');
  await press(page, /Region/);
  await press(page, 'Albania', 'radio');
  await eventually(async () => (await viewer.get('/profile')).region === 'AL');
  assert.equal((await viewer.get('/profile')).displayName, 'Night Owl');
  assert.equal(await page.getByRole('button', { name: /Curator/ }).count(), 0);
  await assertAccessible(page);

  await page.context().setOffline(true);
  await press(page, /Region/);
  await press(page, 'Algeria', 'radio');
  await see(page, "Not saved. You're offline");
  await see(page, 'Albania');
});

test('signing out warns of changes that wait, and leaves no copy of the list', async () => {
  const viewer = await app.server.signIn();
  await viewer.sync('list', [{ titleId: 'mal-1', progress: 1 }]);
  const page = await app.open('/library', { viewer });
  await see(page, '1 / 12');
  await page.context().setOffline(true);
  await press(page, 'Log episode 2 of Show 1');
  await press(page, 'Profile', 'tab');
  await press(page, 'Sign out');
  await see(page, '1 change not synced yet');
  await press(page, 'Sign out anyway');
  await page.waitForURL('/sign-in');
  await eventually(async () => !(await keptQueries(page)).join().includes(viewer.uid));
});

test('deleting the account asks first, then ends it', async () => {
  const viewer = await app.server.signIn();
  const page = await app.open('/profile', { viewer });
  await press(page, 'Delete account');
  await press(page, 'Delete for good');
  await page.waitForURL('/sign-in');
  assert.equal((await viewer.request('GET', '/profile')).status, 401);
});

test('a device learns that its account was deleted elsewhere, and drops the changes that waited', async () => {
  const viewer = await app.server.signIn();
  await viewer.sync('list', [{ titleId: 'mal-1', progress: 1 }]);
  const page = await app.open('/library', { viewer });
  await page.route('**/api/sync', (route) => route.abort());
  await press(page, 'Log episode 2 of Show 1');
  const waits = () =>
    page.evaluate(() => Object.keys(localStorage).some((key) => key.startsWith('pending-write:')));
  await eventually(waits);
  await viewer.call('DELETE', '/account');
  await page.unrouteAll();
  await see(page, 'Your account has been deleted.');
  await eventually(async () => !(await waits()));
});

test('a deletion whose answer is lost is still reported as done', async () => {
  const page = await app.open('/profile', { viewer: await app.server.signIn() });
  await page.route('**/api/account', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await press(page, 'Delete account');
  await press(page, 'Delete for good');
  await see(page, 'Your account has been deleted.');
  await page.waitForURL('/sign-in');
});
