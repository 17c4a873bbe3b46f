import { open, rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';

import { sql, type SQLWrapper } from 'drizzle-orm';

import type { Db } from '../db/database.ts';
import { DUMP_FORMAT, migrationsRun, tablesInOrder } from './dump-format.ts';

export const PARTIAL = '.partial';
const BATCH_ROWS = 500;

/** A table's rows as JSON, a batch at a time. */
type Batches = (table: string) => AsyncGenerator<string[]>;

async function* dumpLines(db: Db, batchesOf: Batches): AsyncGenerator<string> {
  yield `${JSON.stringify({ format: DUMP_FORMAT, migrations: await migrationsRun(db) })}\n`;
  for (const table of await tablesInOrder(db)) {
    for await (const rows of batchesOf(table))
      yield `{"table":${JSON.stringify(table)},"rows":[${rows.join(',')}]}\n`;
  }
}

/** An older file of that name stays until the new one is whole. */
async function writeWhole(file: string, lines: AsyncGenerator<string>, signal?: AbortSignal): Promise<void> {
  const partial = `${file}${PARTIAL}`;
  try {
    await using output = await open(partial, 'w', 0o600);
    await pipeline(lines, createGzip(), output.createWriteStream({ flush: true }), { signal });
    await rename(partial, file);
  } finally {
    await rm(partial, { force: true });
  }
}

/** Writes one consistent moment of the database, from within one transaction. */
export function dumpDatabase(db: Db, file: string, signal?: AbortSignal): Promise<void> {
  return db.transaction(
    (tx) => {
      async function* batchesOf(table: string): AsyncGenerator<string[]> {
        await tx.execute(
          sql`declare dumped cursor for select to_json(t)::text as json from ${sql.identifier(table)} t`,
        );
        for (;;) {
          const { rows } = await tx.execute<{ json: string }>(sql.raw(`fetch ${BATCH_ROWS} from dumped`));
          if (!rows.length) break;
          yield rows.map(({ json }) => json);
        }
        await tx.execute(sql`close dumped`);
      }
      return writeWhole(file, dumpLines(tx, batchesOf), signal);
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}

/**
 * The same for an embedded database that is serving, where a transaction holds everyone up. Only a quick
 * copy of the tables is made in one; the slow part reads the copy, and other queries get in between.
 */
export async function dumpEmbedded(db: Db, file: string, signal?: AbortSignal): Promise<void> {
  const copyOf = (table: string): SQLWrapper => sql.identifier(`copy of ${table}`);
  async function* batchesOf(table: string): AsyncGenerator<string[]> {
    for (let last = '(0,0)'; ;) {
      const { rows } = await db.execute<{ place: string; json: string }>(
        sql`select ctid as place, to_json(t)::text as json from ${copyOf(table)} t where ctid > ${last}::tid limit ${BATCH_ROWS}`,
      );
      if (!rows.length) return;
      last = rows.at(-1)!.place;
      yield rows.map(({ json }) => json);
    }
  }

  const tables = await tablesInOrder(db);
  await db.transaction(async (tx) => {
    for (const table of tables)
      await tx.execute(sql`create temp table ${copyOf(table)} as table ${sql.identifier(table)}`);
  });
  try {
    await writeWhole(file, dumpLines(db, batchesOf), signal);
  } finally {
    await db.execute(sql`drop table ${sql.join(tables.map(copyOf), sql`, `)}`);
  }
}
