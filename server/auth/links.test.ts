import assert from 'node:assert/strict';
import { after, beforeEach, mock, test } from 'node:test';

import { addMinutes } from 'date-fns/addMinutes';
import { eq, sql } from 'drizzle-orm';

import { codeInLink } from '../../model/auth/link.model.ts';
import { ApiClient, signIn } from '../testing/api-client.ts';
import { startTestServer } from '../testing/test-server.ts';
import { rowsHolding } from '../testing/viewer-data.ts';
import { sweepSignIns } from './auth.jobs.ts';
import { sessions } from './auth.tables.ts';
import { printOwnersLink } from './terminal-links.ts';

const server = await startTestServer();
const { db } = server.ctx;
after(() => server.stop());
beforeEach(() => server.setTime(new Date()));

const open = (code: string, more = {}) =>
  server.stranger.request('POST', '/auth/session', { provider: 'link', code, ...more });
const statusOf = async (client: ApiClient) => (await client.request('GET', '/profile')).status;
const codeFrom = async (client: ApiClient, path: string) =>
  codeInLink((await client.call('POST', path)).url)!;

async function clientOf(code: string, more = {}) {
  const { status, body } = await open(code, more);
  assert.equal(status, 200, body.message);
  return new ApiClient(server.url, body.token, body.profile);
}

async function printedBy(work: () => Promise<unknown>) {
  const log = mock.method(console, 'log', () => undefined);
  await work().finally(() => log.mock.restore());
  return codeInLink(log.mock.calls.map((call) => call.arguments[0]).join('\n'));
}
const printedAtStart = () => printedBy(() => printOwnersLink(server.ctx, server.url));

let owner: ApiClient;

test('of several links for an owner opened at once, one works; none revives when that owner leaves', async () => {
  const codes = [await printedAtStart(), await printedAtStart(), await printedAtStart()];
  const replies = await Promise.all(codes.slice(1).map((code) => open(code)));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 410]);
  const { token, profile } = replies.find(({ status }) => status === 200).body;
  assert.equal(profile.isOwner, true);
  assert.equal(await printedAtStart(), undefined);

  const next = await printedBy(() => new ApiClient(server.url, token).call('DELETE', '/account'));
  assert.equal((await open(codes[0])).status, 410);
  assert.equal((await server.stranger.call('POST', '/auth/link', { code: next })).kind, 'owner');
});

test('on the machine itself, the first to sign in owns the server, and the second does not', async () => {
  owner = await signIn(server.url);
  assert.deepEqual([owner.profile.isOwner, (await signIn(server.url)).profile.isOwner], [true, false]);
});

test('an owner whose sessions do not count here is printed a link, whose session does', async (t) => {
  server.ctx.settings.DEV_SIGN_IN = false;
  t.after(() => (server.ctx.settings.DEV_SIGN_IN = true));
  const again = await clientOf(await printedAtStart());
  assert.deepEqual([again.uid, await statusOf(again), await statusOf(owner)], [owner.uid, 200, 401]);
});

test('an invitation opened by many at once makes one account, and only its hash is stored', async () => {
  const code = await codeFrom(owner, '/server/invitations');
  assert.deepEqual(await rowsHolding(db, code), {});
  const replies = await Promise.all([1, 2, 3, 4, 5].map(() => open(code, { displayName: 'Racer' })));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 410, 410, 410, 410]);
  assert.equal((await owner.get('/server/accounts?name=racer')).accounts.length, 1);
});

test('no credential opens another account, or gives more than it was made for', async () => {
  const invite = () => codeFrom(owner, '/server/invitations');
  const friend = await clientOf(await invite(), { displayName: 'Same name' });
  const namesake = await clientOf(await invite(), { displayName: 'Same name', uid: friend.uid });
  const byName = await signIn(server.url, { subject: 'Same name' });
  assert.equal(new Set([friend.uid, namesake.uid, byName.uid]).size, 3);

  const code = await codeFrom(friend, '/devices/link');
  for (const other of [code, await invite()])
    assert.equal((await namesake.request('POST', '/auth/owner', { code: other })).status, 410);
  assert.equal(await statusOf(new ApiClient(server.url, code)), 401);
  assert.equal((await open(friend.token)).status, 410);
  const tablet = await clientOf(code, { displayName: 'Renamed' });
  assert.deepEqual([tablet.uid, tablet.profile.displayName], [friend.uid, 'Same name']);

  for (const { id } of (await friend.get('/devices')).devices)
    await namesake.call('DELETE', `/devices/${id}`);
  assert.deepEqual([await statusOf(friend), await statusOf(tablet)], [200, 200]);
});

test('a link dies when it expires, is replaced or is withdrawn', async () => {
  const [replaced, device] = [await codeFrom(owner, '/devices/link'), await codeFrom(owner, '/devices/link')];
  const [invitation, withdrawn] = [
    await codeFrom(owner, '/server/invitations'),
    await codeFrom(owner, '/server/invitations'),
  ];
  assert.equal((await open(replaced)).status, 410);
  server.setTime(addMinutes(new Date(), 16));
  assert.equal((await open(device)).status, 410);
  server.setTime(addMinutes(new Date(), 7 * 24 * 60 + 1));
  assert.equal((await open(invitation)).status, 410);
  server.setTime(new Date());
  await owner.call('DELETE', '/server/invitations');
  assert.equal((await open(withdrawn)).status, 410);
});

test('the device whose answer was lost gets the same account, once; no other does, nor it once ended', async () => {
  const code = await codeFrom(owner, '/server/invitations');
  const opener = 'o'.repeat(21);
  const [lost, again] = [await clientOf(code, { opener }), await clientOf(code, { opener })];
  assert.deepEqual(
    [again.uid, await statusOf(lost), (await again.get('/devices')).devices.length],
    [lost.uid, 401, 1],
  );
  assert.equal((await open(code, { opener: 'p'.repeat(21) })).status, 410);
  await again.call('DELETE', '/auth/session');
  assert.equal((await open(code, { opener })).status, 410);
});

test('ending a device also ends the link that it made', async () => {
  const viewer = await server.signIn();
  const lost = await clientOf(await codeFrom(viewer, '/devices/link'), { device: 'Lost phone' });
  const wayBack = await codeFrom(lost, '/devices/link');
  const [own, other] = (await viewer.get('/devices')).devices;
  assert.deepEqual([own.isThis, other.isThis, other.name], [true, false, 'Lost phone']);
  await viewer.call('DELETE', `/devices/${other.id}`);
  assert.deepEqual([await statusOf(lost), (await open(wayBack)).status], [401, 410]);
});

test('a session ends after 180 days unused, and each use starts them over', async () => {
  const viewer = await server.signIn();
  const isTheirs = eq(sessions.uid, viewer.uid);
  const rest = (days: number) =>
    db
      .update(sessions)
      .set({ lastUsedAt: sql`${sessions.lastUsedAt} - make_interval(days => ${days})` })
      .where(isTheirs);
  for (const [days, status] of [
    [179, 200],
    [179, 200],
    [181, 401],
  ]) {
    await rest(days);
    assert.equal(await statusOf(viewer), status);
  }
  await sweepSignIns(server.ctx);
  assert.equal(await db.$count(sessions, isTheirs), 0);
});

test('a deleted account’s devices are told so, and a signed-out one is not', async () => {
  const [first, second] = [
    await server.signIn({ subject: 'leaver' }),
    await server.signIn({ subject: 'leaver' }),
  ];
  await second.call('DELETE', '/auth/session');
  await first.call('DELETE', '/account');
  const codeOf = async (client: ApiClient) => (await client.request('DELETE', '/account')).body.code;
  assert.deepEqual([await codeOf(first), await codeOf(second)], ['account_deleted', 'signed_out']);
});
