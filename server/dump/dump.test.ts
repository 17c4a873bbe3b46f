import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { createReadStream, existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { once } from 'node:events';
import { after, test } from 'node:test';
import { gunzipSync, gzipSync } from 'node:zlib';

import { readSettings } from '../settings.ts';
import { ApiClient } from '../testing/api-client.ts';
import { runCli, spawnServer } from '../testing/server-process.ts';
import { createTestDatabase } from '../testing/test-database.ts';
import { show, startTestServer } from '../testing/test-server.ts';
import { dumpDatabase } from './dump.ts';
import { restoreDatabase } from './restore.ts';

// The source is always embedded, so on PostgreSQL this is the move from one to the other.
const source = await startTestServer({
  titles: [show(1, { name: 'Quotes " and \\ and\u2028ナルト' })],
  episodes: [{ malId: 1, number: 1, summary: 'Two\nlines.' }],
  env: { DATABASE_URL: '', DATA_DIR: 'memory://' },
});
const folder = mkdtempSync(join(tmpdir(), 'anime-dump-'));
const target = await createTestDatabase(join(folder, 'data'));
after(async () => {
  await source.stop();
  await target.drop();
  rmSync(folder, { recursive: true });
});

const viewer = await source.signIn();
await viewer.sync('list', [{ titleId: 'mal-1', progress: 2, rating: 9 }]);
await viewer.sync('vote', [{ episodeId: 'mal-1:1', choice: 'filler' }]);
await viewer.call('POST', '/assistant', { message: 'Where was I?', titleId: 'mal-1' });
// More than a pipe holds, even gzipped.
const noise = () => Array.from({ length: 200 }, () => randomBytes(150).toString('base64'));
await source.signIn({ favourites: { genre: noise(), studio: noise(), voiceActor: noise() } });
const dump = join(folder, 'whole.dump');
await dumpDatabase(source.ctx.db, dump);

function restoreBytes(bytes) {
  writeFileSync(join(folder, 'other.dump'), bytes);
  return restoreDatabase(readSettings(target.env), join(folder, 'other.dump'));
}

test('a dump that is cut off, foreign or from a later release is refused with its cause', async () => {
  await assert.rejects(restoreBytes(readFileSync(dump).subarray(0, -20)), /unexpected end of file/);
  await assert.rejects(restoreBytes('plain text'), /cannot be read as a dump/);
  await assert.rejects(restoreBytes(gzipSync('{"malId":1}\n')), /is not a dump/);
  await assert.rejects(
    restoreBytes(gzipSync('{"format":"anime-watch-dump","migrations":9999}\n')),
    /later release/,
  );
});

test('restore gives back every row, and only into an empty database', async () => {
  await runCli(['restore', dump], target.env);
  await runCli(['dump', join(folder, 'again.dump')], target.env);
  const tablesIn = (file) =>
    gunzipSync(readFileSync(file))
      .toString()
      .trim()
      .split('\n')
      .map((line) => {
        const { table, rows = [] } = JSON.parse(line);
        // Instants are written in each database's own time zone.
        return [
          table,
          rows
            .map((row) =>
              JSON.stringify(row, (key, value) => (key.endsWith('_at') ? new Date(value) : value)),
            )
            .sort(),
        ];
      });
  assert.deepEqual(tablesIn(join(folder, 'again.dump')), tablesIn(dump));
  await assert.rejects(runCli(['restore', dump], target.env), /not empty/);
});

test('the restored server knows the viewer, and goes on counting', async (t) => {
  const server = await spawnServer(target.env);
  t.after(() => server.stop());
  const moved = new ApiClient(server.url, viewer.token);
  for (const path of ['/list', '/episodes?titleId=mal-1'])
    assert.deepEqual(await moved.get(path), await viewer.get(path));

  await moved.sync('vote', [{ episodeId: 'mal-1:1', choice: 'canon' }]);
  assert.deepEqual((await moved.get('/episodes?titleId=mal-1')).episodes[0].votes, {
    canon: 1,
    mixed: 0,
    filler: 0,
  });
  assert.match(await moved.call('POST', '/assistant', { message: 'Where was I?' }), /event: done/);
});

test(
  'Ctrl-C in a dump leaves no partial file, and the older dump whole',
  { skip: process.platform === 'win32' },
  async () => {
    // A named pipe that is not read holds the command in mid-dump.
    const partial = `${dump}.partial`;
    execFileSync('mkfifo', [partial]);
    const before = readFileSync(dump);
    const dumping = runCli(['dump', dump], target.env);
    const pipe = createReadStream(partial);
    await once(pipe, 'open');
    dumping.child.kill('SIGINT');
    pipe.resume();
    await assert.rejects(dumping, /Stopped. Nothing was written/);
    assert.deepEqual([existsSync(partial), readFileSync(dump)], [false, before]);
  },
);
