import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';

import { signIn } from '../server/testing/api-client.ts';
import { spawnServer } from '../server/testing/server-process.ts';

const LAUNCHER = join(import.meta.dirname, '../scripts/launch.ts');

test('the launcher loads the starter catalogue once, and serves the app on loopback with local sign-in', async (t) => {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'anime-launch-'));
  t.after(() => rmSync(DATA_DIR, { recursive: true }));

  for (const isFirst of [true, false]) {
    const server = await spawnServer({ DATA_DIR, DEV_SIGN_IN: '' }, LAUNCHER);
    try {
      assert.equal(new URL(server.url).hostname, '127.0.0.1');
      assert.equal(server.output.includes('Loading the starter catalogue…'), isFirst);
      assert.match(await (await fetch(`${server.url}/library`)).text(), /<title>Anime Watch/);
      const { results } = await (await signIn(server.url)).get('/search?q=narto');
      assert.equal(results[0].title.name, 'Naruto');
    } finally {
      await server.stop();
    }
  }
});

test('given a public address, the launcher takes no name and prints a link there', async (t) => {
  const env = { DATA_DIR: 'memory://', DEV_SIGN_IN: '', PUBLIC_URL: 'https://anime.example' };
  const server = await spawnServer(env, LAUNCHER);
  t.after(() => server.stop());
  await assert.rejects(signIn(server.url), /local_sign_in_off/);
  await server.printed(/^https:\/\/anime\.example\/join#/);
});
