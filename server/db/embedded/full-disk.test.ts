import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, statfsSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';

import { ApiClient, signIn } from '../../testing/api-client.ts';
import { runCli, spawnServer } from '../../testing/server-process.ts';

const disk = mkdtempSync(join(tmpdir(), 'anime-disk-'));
const skip =
  spawnSync('mount', ['-t', 'tmpfs', '-o', 'size=120m', 'tmpfs', disk]).status !== 0 &&
  'needs the right to mount a small disk';
after(() => {
  if (!skip) spawnSync('umount', ['--lazy', disk]);
  rmSync(disk, { recursive: true });
});

const env = { DATA_DIR: join(disk, 'data') };
const ballast = join(disk, 'ballast');

function leaveFree(bytes: number) {
  const { bavail, bsize } = statfsSync(disk);
  writeFileSync(ballast, Buffer.alloc(bavail * bsize - bytes));
}

/** About 120 kB that do not compress. */
function largeChange() {
  const picks = () => Array.from({ length: 200 }, () => randomBytes(150).toString('base64'));
  return { displayName: randomUUID(), favourites: { genre: picks(), studio: picks(), voiceActor: picks() } };
}

/** Gives the last name that was acknowledged, and what became of the next. */
async function writeUntilRefused(viewer: ApiClient) {
  for (let count = 0, saved = viewer.profile.displayName; count < 500; count++) {
    const change = largeChange();
    const reply = await viewer.request('PATCH', '/profile', change).catch(() => undefined);
    if (reply?.status !== 200) return { saved, reply };
    saved = change.displayName;
  }
  assert.fail('The disk never filled');
}

test('a first start on a full disk names the cause, and leaves no half of a database', { skip }, async () => {
  leaveFree(5_000_000);
  await assert.rejects(runCli(['accounts'], env), /No space left on device/);
  rmSync(ballast);
  await runCli(['accounts'], env);
});

test('full at a table: writes and health answer 503, reads go on, and room ends it', { skip }, async (t) => {
  const server = await spawnServer(env);
  t.after(() => server.stop());
  const viewer = await signIn(server.url);
  leaveFree(300_000);
  const { saved, reply } = await writeUntilRefused(viewer);
  assert.deepEqual([reply?.status, reply?.body.code], [503, 'disk_full']);
  assert.equal((await viewer.request('GET', '/health')).body.code, 'disk_full');
  assert.equal((await viewer.get('/profile')).displayName, saved);

  rmSync(ballast);
  await viewer.get('/health');
  await viewer.call('PATCH', '/profile', largeChange());
});

test(
  'full at a new log segment: it exits with the cause, and is whole after a restart',
  { skip },
  async (t) => {
    let server = await spawnServer(env);
    t.after(() => server.stop());
    const viewer = await signIn(server.url);
    leaveFree(14_000_000);
    const { saved } = await writeUntilRefused(viewer);
    assert.equal(await server.exited, 1);
    assert.match(server.output.join('\n'), /pg_wal.*No space left on device/);

    rmSync(ballast);
    server = await spawnServer(env);
    assert.equal((await new ApiClient(server.url, viewer.token).get('/profile')).displayName, saved);
  },
);
