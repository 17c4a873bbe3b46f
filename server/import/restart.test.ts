import assert from 'node:assert/strict';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';

import { signIn } from '../testing/api-client.ts';
import { runCli, spawnServer } from '../testing/server-process.ts';
import { createTestDatabase } from '../testing/test-database.ts';
import { show } from '../testing/test-server.ts';
import { jobWhen, listOf, numbersTo, tally } from './testing/imports.ts';
import { startListServices } from './testing/mock-services.ts';

test('an import goes on after the server is killed while reading, and again while writing', async (t) => {
  const folder = mkdtempSync(join(tmpdir(), 'anime-import-'));
  const database = await createTestDatabase(join(folder, 'data'));
  const services = await startListServices();
  const settings = { ...database.env, ...services.env };
  writeFileSync(
    join(folder, 'titles.jsonl'),
    numbersTo(2500)
      .map((id) => JSON.stringify(show(id)))
      .join('\n'),
  );
  await runCli(['load', folder], database.env);
  let server = await spawnServer(settings);
  t.after(async () => {
    await server.stop();
    await Promise.all([services.stop(), database.drop()]);
    rmSync(folder, { recursive: true });
  });

  const viewer = await signIn(server.url);
  async function crashAndRestart() {
    await server.stop('SIGKILL');
    server = await spawnServer(settings);
    viewer.url = server.url;
  }

  const reachedPage2 = Promise.withResolvers<void>();
  services.mal.set(
    'steady',
    numbersTo(4000).map((id) => ({ id, num_episodes_watched: id % 12 })),
  );
  services.faults.set('steady', (_page, earlier) =>
    earlier === 1 ? new Promise(() => reachedPage2.resolve()) : undefined,
  );
  const job = await viewer.call('POST', '/import', { username: 'steady' });
  await reachedPage2.promise;
  await crashAndRestart();

  assert.equal((await jobWhen(viewer, job, ({ imported }) => imported > 0)).state, 'running');
  await crashAndRestart();

  assert.deepEqual(tally(await jobWhen(viewer, job)), ['done', 2500, 1500]);
  assert.deepEqual(services.pagesAsked('steady'), [1, 2, 2, 3, 4]);
  const expected = numbersTo(2500).map((id) => [`mal-${id}`, ['watching', id % 12, id % 12, null]]);
  assert.deepEqual(await listOf(viewer), Object.fromEntries(expected));
});
