import { createReadStream } from 'node:fs';
import { cp, mkdtempDisposable, readFile, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';

import { sql } from 'drizzle-orm';
import split from 'split2';

import { MIGRATIONS, openDatabase, type Db } from '../db/database.ts';
import { createLog } from '../log.ts';
import type { Settings } from '../settings.ts';
import { batchSchema, headerSchema, migrationsRun, tablesInOrder } from './dump-format.ts';

/** Each chunk has its whole line scanned again, and the feed's model is one line of some 60 MB. */
const CHUNK_BYTES = 1 << 22;

/** Gzip's checksum is what tells a whole dump from one that was cut off. */
async function* linesOf(file: string): AsyncGenerator<string> {
  try {
    // A failure anywhere in the pipeline reaches the last stream, and is thrown from there.
    yield* pipeline(
      createReadStream(file, { highWaterMark: CHUNK_BYTES }),
      createGunzip({ chunkSize: CHUNK_BYTES }),
      split(),
      () => undefined,
    );
  } catch (error) {
    throw new Error(`${file} cannot be read as a dump: ${(error as Error).message}. Nothing was restored.`);
  }
}

/** Fills `folder` with our first `count` migrations. */
async function copyMigrations(folder: string, count: number): Promise<void> {
  await cp(MIGRATIONS, folder, { recursive: true });
  const path = join(folder, 'meta/_journal.json');
  const journal = JSON.parse(await readFile(path, 'utf8')) as { entries: unknown[] };
  if (count > journal.entries.length) throw new Error('This dump is from a later release. Upgrade first.');
  await writeFile(path, JSON.stringify({ ...journal, entries: journal.entries.slice(0, count) }));
}

async function requireEmpty(tx: Db, tables: string[], migrations: number): Promise<void> {
  const inUse = new Error('The database is not empty. Restore into a new one.');
  if ((await migrationsRun(tx)) !== migrations) throw inUse;
  for (const table of tables) {
    if ((await tx.execute(sql`select 1 from ${sql.identifier(table)} limit 1`)).rows.length) throw inUse;
  }
}

async function advanceSequences(tx: Db): Promise<void> {
  const { rows } = await tx.execute<{ table: string; column: string; sequence: string }>(sql`
    select table_name as table, column_name as column, pg_get_serial_sequence(table_name, column_name) as sequence
    from information_schema.columns
    where table_schema = 'public' and (is_identity = 'YES' or column_default like 'nextval%')`);
  for (const { table, column, sequence } of rows) {
    await tx.execute(
      sql`select setval(${sequence}, max(${sql.identifier(column)})) from ${sql.identifier(table)}`,
    );
  }
}

async function insertBatches(tx: Db, batches: AsyncIterable<string>, migrations: number): Promise<void> {
  const tables = await tablesInOrder(tx);
  await requireEmpty(tx, tables, migrations);
  const switchTriggers = async (state: 'enable' | 'disable'): Promise<void> => {
    for (const name of tables)
      await tx.execute(sql`alter table ${sql.identifier(name)} ${sql.raw(state)} trigger user`);
  };

  // The dump holds the counts that triggers keep, so they must not be counted again.
  await switchTriggers('disable');
  for await (const batch of batches) {
    const table = sql.identifier(batchSchema.parse(JSON.parse(batch)).table);
    await tx.execute(sql`
      insert into ${table} overriding system value
      select * from jsonb_populate_recordset(null::${table}, ${batch}::text::jsonb -> 'rows')`);
  }
  await switchTriggers('enable');
  await advanceSequences(tx);
}

/**
 * Restores a dump into an empty database, all or nothing. The rows go into the schema that they were
 * dumped from; later migrations run when the database is next opened.
 */
export async function restoreDatabase(settings: Settings, file: string): Promise<void> {
  const lines = linesOf(file);
  const header = headerSchema.safeParse(JSON.parse((await lines.next()).value ?? 'null'));
  if (!header.success) throw new Error(`${file} is not a dump made by the "dump" command.`);

  await using migrations = await mkdtempDisposable(join(tmpdir(), 'anime-migrations-'));
  await copyMigrations(migrations.path, header.data.migrations);
  const { db, close } = await openDatabase(settings, createLog(settings), migrations.path);
  try {
    await db.transaction((tx) => insertBatches(tx, lines, header.data.migrations));
    await db.execute(sql`analyze`);
  } finally {
    await close();
  }
}
