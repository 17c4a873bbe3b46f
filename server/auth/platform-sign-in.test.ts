import assert from 'node:assert/strict';
import { generateKeyPairSync, hash } from 'node:crypto';
import { after, beforeEach, test } from 'node:test';
import { setTimeout } from 'node:timers/promises';

import { decodeJwt, decodeProtectedHeader, generateKeyPair, jwtVerify, SignJWT } from 'jose';

import { readSettings } from '../settings.ts';
import { ApiClient } from '../testing/api-client.ts';
import { startTestServer } from '../testing/test-server.ts';
import { rowsHolding } from '../testing/viewer-data.ts';
import { providersOf } from './providers.ts';
import { startOpenIdProvider } from './testing/openid-provider.ts';

const provider = await startOpenIdProvider();
const server = await startTestServer({ env: provider.env });
after(() => Promise.all([server.stop(), provider.stop()]));
beforeEach(() => {
  Object.assign(provider, { claims: {}, idToken: undefined });
  server.setTime(new Date());
});

const VERIFIER = 'v'.repeat(50);
const visit = (path, init = {}) => fetch(`${server.url}/api/auth/${path}`, { redirect: 'manual', ...init });
const queryOf = (response) => new URL(response.headers.get('location')).searchParams;

function start(name, returnTo = 'animewatch://sign-in') {
  const query = {
    redirect_uri: returnTo,
    state: 'app-state',
    code_challenge: hash('sha256', VERIFIER, 'base64url'),
  };
  return visit(`${name}/start?${new URLSearchParams(query)}`);
}

function answer(name, fields) {
  const body = new URLSearchParams(fields);
  return name === 'apple'
    ? visit('apple/callback', { method: 'POST', body })
    : visit(`google/callback?${body}`);
}

/** Consents at the provider, and gives what the app is sent back with. */
async function consent(name, extra = {}, beforeAnswer = async (request) => {}) {
  const request = queryOf(await start(name));
  await beforeAnswer(request);
  const fields = { state: request.get('state'), code: await provider.codeFor(request), ...extra };
  return { fields, ...Object.fromEntries(queryOf(await answer(name, fields))) };
}

const redeem = (name, code, codeVerifier = VERIFIER) =>
  server.stranger.request('POST', '/auth/session', { provider: name, code, codeVerifier, region: 'DE' });

const sessionOf = async (name, extra = {}) => (await redeem(name, (await consent(name, extra)).code)).body;

test('accounts are keyed on provider and subject, and Apple’s name is kept from the first sign-in', async () => {
  provider.claims = { sub: 'same' };
  const first = await sessionOf('apple', { user: '{"name":{"firstName":"First name"}}' });
  const again = await sessionOf('apple');
  assert.equal(provider.discoveries, 0, 'Apple’s endpoints are fixed');
  const google = await sessionOf('google');
  assert.deepEqual([again.profile.uid, again.profile.displayName], [first.profile.uid, 'First name']);
  assert.notEqual(google.profile.uid, first.profile.uid);
  assert.equal((await new ApiClient(server.url, google.token).get('/profile')).region, 'DE');
});

for (const [fault, claims] of Object.entries({
  'another audience': { aud: 'another-app' },
  'another issuer': { iss: 'https://elsewhere.example' },
  'a past expiry': { exp: Math.floor(Date.now() / 1000) - 120 },
  'no expiry': { exp: undefined },
  'another nonce': { nonce: 'other' },
})) {
  test(`a token with ${fault} is refused`, async () => {
    provider.claims = claims;
    const { code, error, state } = await consent('google');
    assert.deepEqual([code, error, state], [undefined, 'server_error', 'app-state']);
  });
}

test('a replayed token is refused, and so is a right one signed with another key', async () => {
  await sessionOf('google');
  const used = (provider.idToken = provider.issued.at(-1).id_token);
  assert.equal((await consent('google')).error, 'server_error');

  const { privateKey } = await generateKeyPair('RS256');
  const forged = await consent('google', {}, async (request) => {
    provider.idToken = await new SignJWT({ ...decodeJwt(used), nonce: request.get('nonce') })
      .setProtectedHeader(decodeProtectedHeader(used))
      .sign(privateKey);
  });
  assert.equal(forged.error, 'server_error');
});

test('the provider’s answer and the app’s code each work once', async () => {
  const { fields, code } = await consent('apple');
  assert.equal((await answer('apple', fields)).status, 400);
  assert.equal((await redeem('apple', code)).status, 200);
  assert.equal((await redeem('apple', code)).body.code, 'sign_in_expired');
});

test('a code is useless without its verifier, after ten minutes, or before the provider answers', async () => {
  assert.equal((await redeem('google', (await consent('google')).code, 'w'.repeat(50))).status, 400);
  assert.equal((await redeem('google', queryOf(await start('google')).get('state'))).status, 400);
  const { code } = await consent('google');
  server.setTime(new Date(Date.now() + 11 * 60_000));
  assert.equal((await redeem('google', code)).status, 400);
});

test('a code is only ever sent to this app', async () => {
  assert.equal((await start('google', 'https://elsewhere.example/sign-in')).status, 400);
  assert.equal((await start('google', `${server.url}/sign-in`)).status, 302);
});

test('deleting the account revokes Apple’s refresh token, with a signed client secret', async () => {
  provider.claims = { sub: 'leaver' };
  const { token } = await sessionOf('apple');
  await new ApiClient(server.url, token).call('DELETE', '/account');
  for (let tries = 0; !provider.revoked.length && tries < 300; tries++) await setTimeout(100);

  const [{ client_secret, ...revocation }] = provider.revoked;
  const expected = { client_id: 'apple-services-id', token_type_hint: 'refresh_token' };
  assert.deepEqual(revocation, { ...expected, token: provider.issued.at(-1).refresh_token });
  const { payload } = await jwtVerify(client_secret, provider.appleKey, {
    issuer: 'TEAM',
    audience: provider.url,
  });
  assert.equal(payload.sub, 'apple-services-id');

  const holding = async () => Object.keys(await rowsHolding(server.ctx.db, revocation.token));
  for (let tries = 0; (await holding()).length && tries < 100; tries++) await setTimeout(100);
  assert.deepEqual(await holding(), []);
});

test('closed to newcomers, a server still lets its viewers in', async (t) => {
  const owner = await server.signIn({ isOwner: true });
  provider.claims = { sub: 'old hand' };
  const { profile } = await sessionOf('google');
  await owner.call('PATCH', '/server', { openToAll: false });
  t.after(() => owner.call('PATCH', '/server', { openToAll: true }));
  assert.equal((await sessionOf('google')).profile.uid, profile.uid);
  provider.claims = { sub: 'newcomer' };
  assert.equal((await sessionOf('google')).code, 'invitation_only');
});

test('Apple’s key is checked at the start, and may be written on one line', () => {
  const withKey = (APPLE_PRIVATE_KEY) => providersOf(readSettings({ ...provider.env, APPLE_PRIVATE_KEY }));
  const otherKind = generateKeyPairSync('ed25519').privateKey.export({ type: 'pkcs8', format: 'pem' });
  for (const key of ['AuthKey.p8', otherKind]) assert.throws(() => withKey(key), /APPLE_PRIVATE_KEY must be/);
  assert.equal(withKey(provider.env.APPLE_PRIVATE_KEY.replaceAll('\n', '\\n')).length, 2);
});

test('a provider that is half set up is named', () => {
  assert.throws(
    () => providersOf(readSettings({ GOOGLE_CLIENT_ID: 'id' })),
    /GOOGLE_CLIENT_SECRET is needed too/,
  );
});
