import assert from 'node:assert/strict';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { after, test } from 'node:test';

import { REQUESTS_PER_MINUTE, SIGN_IN_CALLS_PER_MINUTE } from '../http/rate-limits.ts';
import { signInCounts } from '../http/rate-limits.tables.ts';
import { startTestServer } from '../testing/test-server.ts';
import { sessions } from './auth.tables.ts';

const server = await startTestServer();
after(() => server.stop());

// Injected requests never touch the network, so they can claim any address.
const signInFrom = (origin, body = {}) =>
  server.app.inject({
    method: 'POST',
    url: '/api/auth/session',
    body: { provider: 'dev', subject: 'a', ...body },
    ...origin,
  });

test('each subject is its own account, and only a hash of the token is stored', async () => {
  const [first, again, other] = await Promise.all(
    ['one', 'one', 'two'].map((subject) => server.signIn({ subject })),
  );
  assert.equal(first.uid, again.uid);
  assert.notEqual(first.uid, other.uid);
  assert.ok(!JSON.stringify(await server.ctx.db.select().from(sessions)).includes(first.token));
});

test('signing out ends that session alone; deleting the account ends all', async () => {
  const [phone, tablet, laptop] = await Promise.all([1, 2, 3].map(() => server.signIn({ subject: 'many' })));
  await phone.call('DELETE', '/auth/session');
  assert.equal((await phone.request('GET', '/profile')).status, 401);
  await tablet.call('DELETE', '/account');
  assert.equal((await laptop.request('GET', '/profile')).status, 401);
});

for (const [from, origin] of Object.entries({
  'another address': { remoteAddress: '192.0.2.1' },
  'a foreign Host': { headers: { host: 'rebound.example' } },
  'a foreign Origin': { headers: { origin: 'https://elsewhere.example' } },
  'a proxy': { headers: { 'x-forwarded-for': '192.0.2.1' } },
})) {
  test(`from ${from}, no account can be listed or opened by name`, async () => {
    assert.equal((await signInFrom(origin)).json().code, 'local_sign_in_off');
    assert.equal((await server.app.inject({ url: '/api/auth/local-accounts', ...origin })).statusCode, 403);
    assert.equal((await server.app.inject({ url: '/api/auth/methods', ...origin })).json().local, 'off');
  });
}

test('a proxy that adds no header still shows by speaking HTTP 1.0', async () => {
  const { host, hostname, port } = new URL(server.url);
  const socket = connect(Number(port), hostname);
  socket.write(`GET /api/auth/methods HTTP/1.0\r\nHost: ${host}\r\n\r\n`);
  assert.match(await text(socket), /"local":"off"/);
});

test('viewers behind a proxy on this machine are counted apart, and nobody else can claim an address', async () => {
  await signInFrom({ headers: { 'x-forwarded-for': '192.0.2.50' } });
  await signInFrom({ remoteAddress: '192.0.2.51', headers: { 'x-forwarded-for': '192.0.2.52' } });
  const counted = (await server.ctx.db.select().from(signInCounts)).map(({ address }) => address);
  assert.deepEqual(counted.filter((address) => address.startsWith('192.0.2.5')).sort(), [
    '192.0.2.50',
    '192.0.2.51',
  ]);
});

test('an account is found by its first name or its present one, in any letter case', async () => {
  await server.signIn({ subject: 'Night Owl', displayName: 'Éarly Bird' });
  const found = async (name) =>
    (await server.stranger.get(`/auth/local-accounts?name=${encodeURIComponent(name)}`)).accounts;
  for (const name of ['night owl', ' éarly BIRD '])
    assert.deepEqual(await found(name), [{ subject: 'Night Owl', displayName: 'Éarly Bird', isMatch: true }]);
  assert.equal((await found('night'))[0].isMatch, false);
  assert.deepEqual(await found('%'), []);
});

test('with local sign-in off, it is refused and its tokens stop working', async (t) => {
  const viewer = await server.signIn();
  server.ctx.settings.DEV_SIGN_IN = false;
  t.after(() => (server.ctx.settings.DEV_SIGN_IN = true));
  assert.equal((await viewer.request('GET', '/profile')).status, 401);
  assert.equal((await signInFrom({})).json().code, 'local_sign_in_off');
});

test('guesses from one address are limited', async () => {
  server.setTime('2027-03-01T10:00:00Z');
  const guess = () => signInFrom({ remoteAddress: '192.0.2.2' });
  for (let call = 0; call < SIGN_IN_CALLS_PER_MINUTE; call++) assert.equal((await guess()).statusCode, 403);
  const refused = await guess();
  assert.equal(refused.json().code, 'rate_limited');
  assert.ok(Number(refused.headers['retry-after']) > 0);
  server.setTime('2027-03-01T10:01:00Z');
  assert.equal((await guess()).statusCode, 403);
});

test('a flood from one address is refused, and other addresses are not', async () => {
  const statusFrom = async (remoteAddress) =>
    (await server.app.inject({ url: '/api/profile', remoteAddress })).statusCode;
  for (let call = 0; call < REQUESTS_PER_MINUTE; call++) await statusFrom('192.0.2.3');
  assert.deepEqual([await statusFrom('192.0.2.3'), await statusFrom('192.0.2.4')], [429, 401]);
});

test('the switches force a 401 or a failure for one account', async () => {
  const [viewer, other] = [await server.signIn(), await server.signIn()];
  const statusWith = async (switches) => {
    await viewer.call('PUT', '/dev/switches', switches);
    return [(await viewer.request('GET', '/list')).status, (await other.request('GET', '/list')).status];
  };
  assert.deepEqual(await statusWith({ force401: true }), [401, 200]);
  assert.deepEqual(await statusWith({ fail: true }), [503, 200]);
  assert.deepEqual(await statusWith({}), [200, 200]);
});
