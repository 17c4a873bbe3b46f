import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { setTimeout } from 'node:timers/promises';

import { ApiClient, signIn } from './testing/api-client.ts';
import { runCli, spawnServer } from './testing/server-process.ts';
import { createTestDatabase } from './testing/test-database.ts';

const folder = mkdtempSync(join(tmpdir(), 'anime-serve-'));
const { env, drop } = await createTestDatabase(folder);
let server = await spawnServer({ ...env, LOG_LEVEL: 'info' });
let viewer = await signIn(server.url, { subject: 'owner' });
after(async () => {
  await server.stop();
  await drop();
  rmSync(folder, { recursive: true });
});

async function restart() {
  server = await spawnServer(env);
  viewer = new ApiClient(server.url, viewer.token);
}

test('replies carry security headers and are never cached', async () => {
  const { headers } = await viewer.request('GET', '/profile');
  assert.match(headers.get('content-security-policy'), /script-src 'self'/);
  assert.deepEqual(
    [headers.get('x-content-type-options'), headers.get('cache-control')],
    ['nosniff', 'no-store'],
  );
});

test('a body past the limit is refused with its cause', async () => {
  const { status, body } = await viewer.request('PATCH', '/profile', { displayName: 'x'.repeat(1_100_000) });
  assert.deepEqual([status, body.message], [413, 'Request body is too large']);
});

test('the log names routes, and holds no token, search or chat text', async () => {
  await viewer.request('GET', '/search?q=private-words');
  await viewer.request('POST', '/assistant', { message: 'private-words' });
  await viewer.get('/list');
  while (!server.output.some((line) => line.includes('/api/list'))) await setTimeout(20);
  const { method, route, status } = JSON.parse(server.output.find((line) => line.includes('/api/list')));
  assert.deepEqual([method, route, status], ['GET', '/api/list', 200]);
  assert.ok(!server.output.some((line) => line.includes(viewer.token) || line.includes('private-words')));
});

test('a second process is refused the embedded database', { skip: Boolean(env.DATABASE_URL) }, async () => {
  await assert.rejects(runCli(['accounts'], env), /in use by another process/);
});

test('after kill -9 it starts again with every acknowledged write', async () => {
  await viewer.call('PATCH', '/profile', { gemsBias: 77 });
  await server.stop('SIGKILL');
  await restart();
  assert.equal((await viewer.get('/profile')).gemsBias, 77);
});

test('told to stop, it finishes the request under way and exits cleanly', async () => {
  await viewer.call('PUT', '/dev/switches', { delayMs: 2000 });
  const slow = viewer.request('GET', '/list');
  await setTimeout(500);
  assert.equal(await server.stop(), 0);
  assert.equal((await slow).status, 200);
});

test('commands set a plan and a curator', async () => {
  await assert.rejects(runCli(['plan', 'nobody', 'pro'], env), /There is no account "nobody"/);
  await runCli(['plan', 'owner', 'pro', '--renews', '2099-02-01'], env);
  await runCli(['curator', 'owner', 'on'], env);
  await restart();
  const { plan, planRenewsAt, isCurator } = await viewer.get('/profile');
  assert.deepEqual([plan, planRenewsAt, isCurator], ['pro', '2099-02-01T00:00:00.000Z', true]);
});

test('a port in use is named before the database is opened', async () => {
  const { port } = new URL(server.url);
  await assert.rejects(spawnServer({ ...env, PORT: port }), {
    message: new RegExp(`^Port ${port} is in use`),
  });
});

test('a bad setting stops the start, and is named', async () => {
  await assert.rejects(spawnServer({ PORT: 'eighty' }), /Bad setting\. PORT/);
});
