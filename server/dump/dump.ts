import { createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';

import { sql } from 'drizzle-orm';

import type { Db } from '../db/database.ts';
import { DUMP_FORMAT, migrationsRun, tablesInOrder } from './dump-format.ts';

async function* dumpLines(tx: Db): AsyncGenerator<string> {
  yield `${JSON.stringify({ format: DUMP_FORMAT, migrations: await migrationsRun(tx) })}\n`;
  for (const table of await tablesInOrder(tx)) {
    await tx.execute(
      sql`declare dumped cursor for select to_jsonb(t)::text as json from ${sql.identifier(table)} t`,
    );
    for (;;) {
      const { rows } = await tx.execute<{ json: string }>(sql`fetch 500 from dumped`);
      if (!rows.length) break;
      yield `{"table":${JSON.stringify(table)},"rows":[${rows.map(({ json }) => json).join(',')}]}\n`;
    }
    await tx.execute(sql`close dumped`);
  }
}

/** Writes one consistent moment of the database. An older file of that name stays until the new one is whole. */
export async function dumpDatabase(db: Db, file: string): Promise<void> {
  const partial = `${file}.partial`;
  try {
    await db.transaction(
      (tx) => pipeline(dumpLines(tx), createGzip(), createWriteStream(partial, { mode: 0o600, flush: true })),
      { isolationLevel: 'repeatable read', accessMode: 'read only' },
    );
    await rename(partial, file);
  } finally {
    await rm(partial, { force: true });
  }
}
