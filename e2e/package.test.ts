import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { test } from 'node:test';

import { importRows } from '../server/import/testing/imports.ts';
import { signIn } from '../server/testing/api-client.ts';
import { spawnServer } from '../server/testing/server-process.ts';

const ROOT = join(import.meta.dirname, '..');

test('the packed files serve the app, and read an import, from under node_modules', async (t) => {
  const folder = mkdtempSync(join(tmpdir(), 'anime-package-'));
  t.after(() => rmSync(folder, { recursive: true }));
  const installed = join(folder, 'node_modules/anime-watch-recommendation');
  mkdirSync(installed, { recursive: true });
  execFileSync('npm', ['run', '-s', 'build:server'], { cwd: ROOT });
  const pack = ['pack', '--silent', '--ignore-scripts', '--pack-destination', folder];
  const tarball = execFileSync('npm', pack, { cwd: ROOT, encoding: 'utf8' }).trim();
  execFileSync('tar', ['xzf', join(folder, tarball), '--strip-components=1', '-C', installed]);
  // Only what the package depends on can be imported.
  for (const name of Object.keys(
    JSON.parse(readFileSync(join(installed, 'package.json'), 'utf8')).dependencies,
  )) {
    const link = join(folder, 'node_modules', name);
    mkdirSync(dirname(link), { recursive: true });
    symlinkSync(join(ROOT, 'node_modules', name), link);
  }

  const server = await spawnServer({ DATA_DIR: 'memory://' }, join(installed, 'scripts/bin.js'), 'start');
  try {
    assert.match(await (await fetch(`${server.url}/library`)).text(), /<title>Anime Watch/);
    const { state, imported } = await importRows(await signIn(server.url), [{ id: 20 }]);
    assert.deepEqual([state, imported], ['done', 1]);
  } finally {
    await server.stop();
  }
});
