import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { after, describe, test } from 'node:test';

import { MAX_FILE_BYTES, MAX_IMPORTS_PER_HOUR } from '../../model/import/import.model.ts';
import type { ApiClient } from '../testing/api-client.ts';
import { show, startTestServer } from '../testing/test-server.ts';
import { playTurn } from './import-turns.ts';
import { importRows, jobWhen, listOf, malExport, numbersTo, runJob, tally } from './testing/imports.ts';
import { anilistError, startListServices, type CannedReply } from './testing/mock-services.ts';

const services = await startListServices();
const server = await startTestServer({ env: services.env, titles: numbersTo(400).map((id) => show(id)) });
after(() => server.stop().finally(services.stop));

const start = (viewer: ApiClient, service: string, username: string) =>
  viewer.call('POST', '/import', { service, username });

describe('a passing fault is retried, and never called a private list', { concurrency: true }, () => {
  const faults: [string, string, CannedReply][] = [
    ['mal', 'an outage', { status: 503, body: '<html>Down</html>' }],
    ['mal', "a firewall's 403", { status: 403, body: '<html>Blocked</html>' }],
    ['mal', 'a 200 that is no list', { status: 200, body: '<html>Maintenance</html>' }],
    ['anilist', 'a 429', { ...anilistError(429, 'Too Many Requests.'), headers: { 'retry-after': '2' } }],
    ['anilist', 'an error inside a 200', anilistError(500, 'Internal Server Error', 200)],
  ];
  for (const [index, [service, name, reply]] of faults.entries()) {
    test(`${service}: ${name}`, async () => {
      const username = `faulty${index}`;
      services.mal.set(username, [{ id: 1 }]);
      services.anilist.set(username, [{ mediaId: 1, idMal: 1 }]);
      services.faults.set(username, () => reply);
      const viewer = await server.signIn();
      const waiting = await jobWhen(viewer, await start(viewer, service, username), (job) => job.error);
      assert.match(waiting.error, /will retry/);
      assert.ok(waiting.retryAt);
      services.faults.delete(username);
      assert.deepEqual(tally(await jobWhen(viewer, waiting)), ['done', 1, 0]);
    });
  }
});

test("AniList's 403 fails at once, with its cause", async () => {
  services.faults.set('refused', () => anilistError(403, 'The API has been temporarily disabled.'));
  const job = await runJob(await server.signIn(), '/import', { service: 'anilist', username: 'refused' });
  assert.deepEqual([job.state, services.pagesAsked('refused')], ['failed', [1]]);
  assert.match(job.error, /AniList refused.*temporarily disabled/);
});

test('a service that stays down ends the job', async () => {
  services.faults.set('down', () => ({ status: 429, body: {}, headers: { 'retry-after': '0.001' } }));
  const job = await runJob(await server.signIn(), '/import', { username: 'down' });
  assert.deepEqual([job.state, job.error], ['failed', 'MyAnimeList is busy. Try again later.']);
  assert.equal(services.pagesAsked('down').length, 13);
});

test('a hanging service holds up no file; its account has one job, and may cancel it', async () => {
  const hang = Promise.withResolvers<undefined>();
  services.mal.set('slow', [{ id: 1 }]);
  services.faults.set('slow', () => hang.promise);
  const viewer = await server.signIn();
  const job = await start(viewer, 'mal', 'slow');
  assert.equal((await importRows(await server.signIn(), [{ id: 1 }])).state, 'done');
  assert.equal((await viewer.request('POST', '/import', { username: 'slow' })).status, 409);
  assert.equal((await viewer.request('POST', '/import/file', malExport([]))).status, 409);

  assert.equal((await viewer.call('POST', `/import/${job.id}/cancel`)).state, 'stopped');
  hang.resolve(undefined);
  await importRows(viewer, [{ id: 2 }]);
  assert.deepEqual(Object.keys(await listOf(viewer)), ['mal-2']);
});

test('a short list does not wait for the end of a long one', async () => {
  const [first, second] = [await server.signIn(), await server.signIn()];
  const long = await first.call('POST', '/import/file', malExport(numbersTo(10_000).map((id) => ({ id }))));
  await importRows(second, [{ id: 1 }]);
  assert.equal((await first.get(`/import/${long.id}`)).state, 'running');
  await first.call('DELETE', '/account');
  assert.equal((await importRows(second, [{ id: 2 }])).state, 'done');
});

test('a turn that several servers play at once counts each entry once', async () => {
  const viewer = await server.signIn();
  const { id } = await viewer.call('POST', '/import/file', malExport(numbersTo(700).map((id) => ({ id }))));
  await Promise.all([1, 2, 3].map(() => playTurn(server.ctx, { id, turn: 0 })));
  assert.deepEqual(tally(await jobWhen(viewer, { id })), ['done', 400, 300]);
});

/** Announces a file and sends none of it. */
function beginUpload(viewer: ApiClient, length: number) {
  const headers = {
    authorization: `Bearer ${viewer.token}`,
    'content-type': 'application/octet-stream',
    'content-length': length,
  };
  const sending = request(`${server.url}/api/import/file`, { method: 'POST', headers }).on('error', () => {});
  sending.flushHeaders();
  return sending;
}

test('too large a file is refused before it is sent', async () => {
  const sending = beginUpload(await server.signIn(), MAX_FILE_BYTES + 1);
  const [reply] = await once(sending, 'response');
  sending.destroy();
  assert.equal(reply.statusCode, 413);
});

test('an account sends one file at a time, and an abandoned one frees its place', async () => {
  const viewer = await server.signIn();
  const both = [beginUpload(viewer, 1000), beginUpload(viewer, 1000)];
  const [refused] = await Promise.race(both.map((sending) => once(sending, 'response')));
  assert.equal(refused.statusCode, 409);
  assert.equal((await importRows(await server.signIn(), [{ id: 1 }])).state, 'done');
  for (const sending of both) sending.destroy();
  await viewer.get('/profile');
  assert.equal((await importRows(viewer, [{ id: 1 }])).state, 'done');
});

test('an account may start only so many imports an hour', async () => {
  const viewer = await server.signIn();
  for (let call = 0; call < MAX_IMPORTS_PER_HOUR; call++)
    await viewer.call('POST', '/import/file', Buffer.from('?'));
  const { status, body } = await viewer.request('POST', '/import/file', malExport([]));
  assert.deepEqual([status, body.code], [429, 'too_many_imports']);
});
