import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { openSession } from '../auth/sessions.ts';
import { ApiClient } from '../testing/api-client.ts';
import { startTestServer } from '../testing/test-server.ts';

const server = await startTestServer();
after(() => server.stop());

const entitlement = { period: 'annual', renewsAt: '2999-01-06T00:00:00.000Z' };

test('on a development server an entitlement gives Pro and its limit, and none takes them back', async () => {
  const viewer = await server.signIn();
  const { plan, planRenewsAt } = await viewer.call('PUT', '/plan', { entitlement });
  assert.deepEqual(
    [plan, planRenewsAt, (await viewer.get('/usage')).limit],
    ['pro', entitlement.renewsAt, 200],
  );
  const ended = await viewer.call('PUT', '/plan', { entitlement: null });
  assert.deepEqual([ended.plan, ended.planRenewsAt, (await viewer.get('/usage')).limit], ['free', null, 10]);
});

test('an entitlement that has ended gives nothing, nor can the profile be patched to Pro', async () => {
  const viewer = await server.signIn();
  const lapsed = { ...entitlement, renewsAt: '2020-01-01T00:00:00Z' };
  assert.equal(
    (await viewer.request('PUT', '/plan', { entitlement: lapsed })).body.code,
    'entitlement_ended',
  );
  assert.equal((await viewer.request('PATCH', '/profile', { plan: 'pro' })).status, 400);
  assert.equal((await viewer.get('/profile')).plan, 'free');
});

test('a purchase lapses, and a granted plan outlasts both its date and a purchase', async (t) => {
  const buyer = await server.signIn();
  const granted = await server.signIn({ plan: 'pro', planRenewsAt: new Date('2030-01-01') });
  for (const viewer of [buyer, granted]) await viewer.call('PUT', '/plan', { entitlement });
  assert.deepEqual((await buyer.get('/plan')).purchase, entitlement);
  assert.equal((await granted.call('PUT', '/plan', { entitlement: null })).plan, 'pro');

  server.setTime('2999-01-07');
  t.after(() => server.setTime(new Date()));
  assert.deepEqual(
    [
      (await buyer.get('/profile')).plan,
      (await buyer.get('/plan')).purchase,
      (await granted.get('/profile')).plan,
    ],
    ['free', null, 'pro'],
  );
});

test('any other server takes no entitlement, and says how Pro is had', async (context) => {
  const deployed = await startTestServer({ env: { DEV_SIGN_IN: '0' } });
  context.after(() => deployed.stop());
  const identity = { provider: 'google', subject: '1', displayName: 'Viewer', region: 'US', timeZone: 'UTC' };
  const viewer = new ApiClient(deployed.url, (await openSession(deployed.ctx, identity)).token);
  assert.deepEqual(await viewer.get('/plan'), { acceptsPurchases: false, purchase: null });
  const { status, body } = await viewer.request('PUT', '/plan', { entitlement });
  assert.equal(status, 403);
  assert.match(body.message, /Whoever runs this server/);
  assert.equal((await viewer.get('/profile')).plan, 'free');
});
