import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import { startTestServer } from '../testing/test-server.ts';
import { CLIENT_ID, ERROR_PAGE, malShow, startMockMal } from './testing/mock-mal.ts';

const source = await startMockMal();
const server = await startTestServer({ env: { MAL_URL: source.url, CATALOG_RATE: '60000' } });
after(() => server.stop().finally(source.stop));
const owner = await server.signIn({ isOwner: true });

const CLIENT_ID_PATH = '/server/catalog/client-id';
const save = (clientId: string) => owner.request('PUT', CLIENT_ID_PATH, { clientId });

test('with no client id nothing is fetched, and one that cannot be confirmed is not kept', async () => {
  assert.equal(source.requests.length, 0);
  assert.equal((await save('two words here')).status, 400);
  assert.equal((await save('f'.repeat(32))).body.code, 'bad_client_id');
  source.intercept = () => ERROR_PAGE;
  assert.equal((await save(CLIENT_ID)).body.code, 'source_unavailable');
  source.intercept = () => undefined;
  assert.equal(source.requests.length, 2);
  assert.deepEqual(await owner.get('/server/catalog'), { titles: 0, clientIdFrom: null, sources: [] });
  assert.deepEqual(await owner.get('/catalog'), { titles: 0, stage: 'off' });
});

test('a good id starts the sync with no restart, is never sent back, and can be removed', async () => {
  source.shows = [malShow(1), malShow(2)];
  const saved = await save(` ${CLIENT_ID}\n`);
  assert.equal(saved.body.clientIdFrom, 'app');
  while ((await owner.get('/catalog')).stage === 'listing') await sleep(50);
  assert.deepEqual(await owner.get('/catalog'), { titles: 2, stage: 'listed' });
  assert.ok(!JSON.stringify([saved, await owner.get('/server/catalog')]).includes(CLIENT_ID));

  assert.deepEqual(await owner.call('DELETE', CLIENT_ID_PATH), {
    titles: 2,
    clientIdFrom: null,
    sources: [],
  });
});
