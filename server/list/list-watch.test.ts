import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';

import { ApiClient } from '../testing/api-client.ts';
import { show, startTestServer } from '../testing/test-server.ts';

test("a device waits through others' changes, and is answered on its own account's", async (t) => {
  const server = await startTestServer({ titles: [show(1)] });
  // On PostgreSQL the write goes through a second server.
  const { DATABASE_URL } = server.ctx.settings;
  const second = DATABASE_URL ? await startTestServer({ env: { DATABASE_URL } }) : undefined;
  t.after(async () => {
    await second?.stop();
    await server.stop();
  });
  const [viewer, other] = [await server.signIn(), await server.signIn()];
  const { revision } = await viewer.get('/list/revision');
  const waiting = viewer.get(`/list/revision?known=${revision}`);

  await other.sync('list', [{ titleId: 'mal-1', progress: 1 }]);
  assert.equal(await Promise.race([waiting, setTimeout(1500, 'still waiting')]), 'still waiting');

  await new ApiClient((second ?? server).url, viewer.token).sync('list', [{ titleId: 'mal-1', progress: 2 }]);
  const changed = { revision: (await viewer.get('/list')).revision };
  assert.notEqual(changed.revision, revision);
  assert.deepEqual(await waiting, changed);
  assert.deepEqual(await viewer.get(`/list/revision?known=${revision}`), changed);
});

test('a server that stops answers those who wait', async () => {
  const server = await startTestServer();
  const viewer = await server.signIn();
  const arrived = new Promise((resolve) => server.app.server.once('request', resolve));
  const waiting = viewer.get('/list/revision?known=0');
  await arrived;
  await viewer.get('/profile');
  await server.stop();
  assert.deepEqual(await waiting, { revision: 0 });
});
