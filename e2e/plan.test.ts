import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';

import { addMonths } from 'date-fns/addMonths';
import { differenceInDays } from 'date-fns/differenceInDays';

import { openSession } from '../server/auth/sessions.ts';
import { ApiClient } from '../server/testing/api-client.ts';
import { show } from '../server/testing/test-server.ts';
import { assertAccessible, press, see, startApp } from './testing/browser.ts';

const app = await startApp({ titles: [show(1, { genres: ['Comedy'] })] });
after(app.stop);
afterEach(app.closePages);

test('an upgrade raises the limit, sets the renewal date and hides the ad slot', async () => {
  const viewer = await app.server.signIn();
  await app.server.addToCatalog({
    episodes: [{ malId: 1, number: 2, airsAt: new Date(Date.now() + 86_400_000).toISOString() }],
  });
  const page = await app.open('/seasons', { viewer });
  await press(page, 'Hide with Pro');
  await see(page, '0 of 10');
  await press(page, /Annual/, 'radio');
  await assertAccessible(page);
  await press(page, 'Upgrade to Pro');
  await see(page, '0 of 200');
  await see(page, /^Renews /);
  assert.equal(differenceInDays((await viewer.get('/profile')).planRenewsAt, addMonths(new Date(), 12)), 0);
  await press(page, 'Back');
  await see(page, 'Episode 2');
  assert.equal(await page.getByText('Ad space').count(), 0);
});

test('a purchase that did not reach the server is restored, and can be ended', async () => {
  const page = await app.open('/plan', { viewer: await app.server.signIn() });
  await press(page, 'Restore purchases');
  await see(page, 'No purchase was found');
  await page.route('**/api/plan', (route) => route.abort(), { times: 1 });
  await press(page, 'Upgrade to Pro');
  await see(page, 'Your purchase is kept');
  await press(page, 'Restore purchases');
  await see(page, '0 of 200');
  await press(page, 'End test purchase');
  await see(page, '0 of 10');
});

test('a purchase belongs to its account on every device, and is dated in the viewer’s zone', async () => {
  const buyer = await app.server.signIn({ timeZone: 'Asia/Tokyo' });
  await buyer.call('PUT', '/plan', { entitlement: { period: 'annual', renewsAt: '2999-01-05T20:00:00Z' } });
  const page = await app.open('/plan', { viewer: buyer });
  await see(page, 'Renews 6 Jan 2999');
  await press(page, 'Restore purchases');
  await see(page, 'Pro is restored.');
});

test('the next account on a device cannot restore the last one’s purchase', async () => {
  await app.server.signIn({ subject: 'next', onboarded: true });
  const page = await app.open('/plan', { viewer: await app.server.signIn() });
  await see(page, 'Upgrade to Pro');
  await page.route('**/api/plan', (route) => route.abort(), { times: 1 });
  await press(page, 'Upgrade to Pro');
  await see(page, 'Your purchase is kept');
  await page.goto('/profile');
  await press(page, 'Sign out');
  await page.getByLabel('Your name').fill('next');
  await press(page, 'Sign in');
  await press(page, 'Profile', 'tab');
  await press(page, /^Upgrade/);
  await press(page, 'Restore purchases');
  await see(page, 'No purchase was found');
});

test('a server that takes no purchases says how Pro is had, and offers no button', async (context) => {
  const deployed = await startApp({ env: { DEV_SIGN_IN: '0' } });
  context.after(deployed.stop);
  const identity = { provider: 'google', subject: '1', displayName: 'Viewer', region: 'US', timeZone: 'UTC' };
  const { token, profile } = await openSession(deployed.server.ctx, identity);
  const page = await deployed.open('/plan', { viewer: new ApiClient(deployed.server.url, token, profile) });
  await see(page, 'Whoever runs this server can give it to your account.');
  assert.equal(await page.getByRole('button', { name: /Upgrade|Restore/ }).count(), 0);
});
