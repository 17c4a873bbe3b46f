import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { codeInLink } from '../../model/auth/link.model.ts';
import { startTestServer } from '../testing/test-server.ts';

const server = await startTestServer({ env: { PUBLIC_URL: 'https://anime.example/' } });
after(() => server.stop());
const owner = await server.signIn({ isOwner: true });

test('the owner grants a plan and the curator flag while the server runs', async () => {
  const viewer = await server.signIn({ displayName: '100% Fan' });
  await owner.call('PATCH', `/server/accounts/${viewer.uid}`, { plan: 'pro', isCurator: true });
  const { plan, planSource, isCurator } = await viewer.get('/profile');
  assert.deepEqual([plan, planSource, isCurator], ['pro', 'grant', true]);
  const { accounts } = await owner.get('/server/accounts?name=%25%20fan');
  assert.deepEqual(
    accounts.map(({ uid, plan }) => [uid, plan]),
    [[viewer.uid, 'pro']],
  );
  assert.equal(
    (await owner.request('PATCH', `/server/accounts/${viewer.uid}`, { isOwner: true })).status,
    400,
  );
});

test('"everyone is Pro" raises every limit, and switching it off leaves granted plans', async () => {
  const viewers = [await server.signIn(), await server.signIn({ plan: 'pro' })];
  const limitsWith = async (everyoneIsPro: boolean) => {
    await owner.call('PATCH', '/server', { everyoneIsPro });
    return Promise.all(viewers.map(async (viewer) => (await viewer.get('/usage')).limit));
  };
  assert.deepEqual(await limitsWith(true), [200, 200]);
  assert.deepEqual(await limitsWith(false), [10, 200]);
});

test('a link for an account is at the public address, and dies with the account', async () => {
  const viewer = await server.signIn();
  const { url } = await owner.call('POST', `/server/accounts/${viewer.uid}/link`);
  assert.match(url, /^https:\/\/anime\.example\/join#/);
  await owner.call('DELETE', `/server/accounts/${viewer.uid}`);
  assert.equal((await viewer.request('GET', '/profile')).body.code, 'account_deleted');
  assert.equal((await server.stranger.request('POST', '/auth/link', { code: codeInLink(url) })).status, 410);
  assert.equal((await owner.request('POST', `/server/accounts/${viewer.uid}/link`)).status, 404);
  assert.equal((await owner.request('DELETE', `/server/accounts/${owner.uid}`)).status, 409);
});
