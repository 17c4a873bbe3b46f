import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { CONTRACT_HEADER, OLDEST_CONTRACT } from '../../model/api/api.model.ts';
import { CONTRACT_FINGERPRINT, CONTRACT_VERSION } from '../../model/api/contract-version.ts';
import { allEndpoints, contractFingerprint } from '../../scripts/contract.ts';
import { operationsOf } from '../testing/api-walker.ts';
import { startTestServer } from '../testing/test-server.ts';

const server = await startTestServer();
after(server.stop);

test('the contract version follows the endpoints', async () => {
  assert.equal(
    await contractFingerprint(),
    CONTRACT_FINGERPRINT,
    'An endpoint has changed: npm run contract',
  );
});

test('the server has a route for each endpoint, with its access, and no other', async () => {
  const served = (await operationsOf(server.stranger)).filter(({ template }) => template !== '/openapi.json');
  const declared = (await allEndpoints()).map(
    ({ method, path, access = 'viewer' }) => `${method} ${path.replace(/:(\w+)/g, '{$1}')} ${access}`,
  );
  assert.deepEqual(served.map(({ name, access }) => `${name} ${access}`).sort(), declared.sort());
});

test('only an app older than the oldest contract is refused; a call may name no version', async () => {
  const viewer = await server.signIn();
  const as = (version?: number) =>
    viewer.request('GET', '/profile', undefined, version ? { [CONTRACT_HEADER]: String(version) } : {});
  for (const version of [undefined, OLDEST_CONTRACT, CONTRACT_VERSION + 1]) {
    const { status, headers } = await as(version);
    assert.deepEqual([status, headers.get(CONTRACT_HEADER)], [200, String(CONTRACT_VERSION)]);
  }
  const { status, body } = await as(OLDEST_CONTRACT - 1);
  assert.deepEqual([status, body.code], [426, 'app_too_old']);
});
