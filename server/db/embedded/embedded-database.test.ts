import assert from 'node:assert/strict';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { pathToFileURL } from 'node:url';

import { sql } from 'drizzle-orm';

import { signIn } from '../../testing/api-client.ts';
import { spawnServer } from '../../testing/server-process.ts';
import { MIGRATIONS } from '../database.ts';
import { IN_MEMORY, openEmbedded } from './embedded-database.ts';

const { db, close } = await openEmbedded(IN_MEMORY, MIGRATIONS);
after(close);

test('a slow query leaves the server’s thread free', async () => {
  let ticks = 0;
  const ticking = setInterval(() => ticks++, 1);
  await db.execute(sql`select pg_sleep(0.5)`);
  clearInterval(ticking);
  assert.ok(ticks > 0);
});

test('a failed query or transaction harms no other, whatever its text says', async () => {
  await db.execute(sql`create table numbers (n int)`);
  const outcomes = await Promise.allSettled([
    db.execute(sql`select ${'\nPANIC:  not really'}::int`),
    db.transaction(async (tx) => {
      await tx.execute(sql`insert into numbers values (1)`);
      await tx.execute(sql`select 1 / 0`);
    }),
    db.execute(sql`insert into numbers values (2)`),
  ]);
  assert.deepEqual(
    outcomes.map(({ status }) => status),
    ['rejected', 'rejected', 'fulfilled'],
  );
  assert.deepEqual((await db.execute(sql`select n from numbers`)).rows, [{ n: 2 }]);
});

test('each write’s log is synced to disk before it is answered', async (t) => {
  const folder = fs.mkdtempSync(join(tmpdir(), 'anime-sync-'));
  const record = join(folder, 'synced');
  const server = await spawnServer({
    DATA_DIR: join(folder, 'data'),
    NODE_OPTIONS: `--import=${pathToFileURL(join(import.meta.dirname, 'testing/record-syncs.ts'))}`,
    SYNC_RECORD: record,
  });
  t.after(() => server.stop().finally(() => fs.rmSync(folder, { recursive: true })));
  const syncsHolding = (mark: string) =>
    fs
      .readFileSync(record, 'latin1')
      .split('\n')
      .filter((line) => line.includes(mark));

  for (let write = 0; write < 10; write++) {
    const mark = `mark-${write}-end`;
    await signIn(server.url, { subject: mark });
    assert.ok(syncsHolding(mark).length > 0, `${mark} was answered before a log that holds it was synced`);
  }
});
