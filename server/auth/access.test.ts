import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { ApiClient } from '../testing/api-client.ts';
import { fieldsFor, RECIPES, REFUSED_WITHOUT_SERVICES } from '../testing/api-samples.ts';
import { assertReached, buildCall, operationsOf } from '../testing/api-walker.ts';
import { startTestServer } from '../testing/test-server.ts';
import { everythingCatalog, rowsHolding, useEverything } from '../testing/viewer-data.ts';

const server = await startTestServer(everythingCatalog);
after(() => server.stop());
const operations = await operationsOf(server.stranger);
const withAccess = (...levels) => operations.filter(({ access }) => levels.includes(access));

function send(client, operation, fields = fieldsFor('mal-1')) {
  const { method, path, body } = buildCall(operation, fields);
  return client.request(method, path, body);
}

test('only health, the API’s description and signing in are public', () => {
  assert.deepEqual(
    withAccess('public')
      .map(({ name }) => name)
      .sort(),
    [
      'GET /auth/local-accounts',
      'GET /auth/methods',
      'GET /auth/{provider}/callback',
      'GET /auth/{provider}/start',
      'GET /calendar/{key}/shows.ics',
      'GET /health',
      'GET /openapi.json',
      'POST /auth/link',
      'POST /auth/session',
      'POST /auth/{provider}/callback',
    ],
  );
});

test('every other route answers 401 to no token and to an unknown one', async () => {
  for (const operation of withAccess('viewer', 'curator', 'owner')) {
    for (const client of [server.stranger, new ApiClient(server.url, 'unknown')]) {
      assert.equal((await send(client, operation)).status, 401, operation.name);
    }
  }
});

test('every curator’s route refuses other viewers', async () => {
  const viewer = await server.signIn({ plan: 'pro' });
  const curatorsWork = operations.filter(({ name }) => / \/(curator|conventions)/.test(name));
  assert.deepEqual(curatorsWork, withAccess('curator'));
  for (const operation of curatorsWork)
    assert.equal((await send(viewer, operation)).status, 403, operation.name);
});

test('every owner’s route refuses other viewers, curators too', async () => {
  const curator = await server.signIn({ isCurator: true });
  const ownersWork = operations.filter(({ template }) => template.startsWith('/server'));
  assert.deepEqual(ownersWork, withAccess('owner'));
  for (const operation of ownersWork)
    assert.equal((await send(curator, operation)).status, 403, operation.name);
});

test('no route lets one viewer read or change another’s data', async () => {
  const owner = await useEverything(server, 'private-mark');
  await owner.sync('list', [{ titleId: 'mal-3', progress: 7, rating: 3 }]);
  const { id: importId } = await owner.get('/import').then(({ job }) => job);
  const ownersIds = { uid: owner.uid, 'import.id': importId };
  const ownersRows = async () =>
    Object.entries(await rowsHolding(server.ctx.db, owner.uid)).filter(
      ([table]) => !table.startsWith('pgboss.'),
    );
  const before = await ownersRows();

  for (const operation of withAccess('viewer')) {
    const { name, template } = operation;
    const other = await server.signIn();
    await other.sync('list', [{ titleId: 'mal-2', status: 'completed', rating: 8 }]);
    const replies = [];
    for (const titleId of ['mal-1', 'mal-10']) {
      const fields = { ...fieldsFor(titleId), mood: 'funny' };
      const own = { ...fields, ...(await RECIPES[name]?.(other, { ...fields, titleId: 'mal-2' })) };
      replies.push(await send(other, operation, own));
      if (template.startsWith('/import/{id}')) {
        assert.equal((await send(other, operation, { ...own, ...ownersIds })).status, 404, name);
      }
      if (replies[0].status < 300) break;
    }
    assertReached(operation, replies.at(-1), REFUSED_WITHOUT_SERVICES[name]);
    const seen = JSON.stringify(replies.map(({ body }) => body));
    for (const secret of ['private-mark', '"progress":7', owner.uid, importId])
      assert.ok(!seen.includes(secret), name);
  }
  assert.deepEqual(await ownersRows(), before);
});
