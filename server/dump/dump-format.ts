// A dump is gzipped JSON lines: a header, then batches of one table's rows, parents before children.
import { sql } from 'drizzle-orm';
import { z } from 'zod';

import type { Db } from '../db/database.ts';

export const DUMP_FORMAT = 'anime-watch-dump';

/** `migrations` is how many the database had run, which fixes the shape of the rows. */
export const headerSchema = z.object({ format: z.literal(DUMP_FORMAT), migrations: z.int().min(1) });
export const batchSchema = z.object({ table: z.string() });

export async function migrationsRun(db: Db): Promise<number> {
  const { rows } = await db.execute<{ count: number }>(
    sql`select count(*)::int from drizzle.__drizzle_migrations`,
  );
  return rows[0].count;
}

/** Every table of ours, each after those that it refers to. */
export async function tablesInOrder(db: Db): Promise<string[]> {
  const { rows } = await db.execute<{ name: string }>(sql`
    with recursive placed (id, depth) as (
      select oid, 0 from pg_class where relnamespace = 'public'::regnamespace and relkind = 'r'
      union all
      select conrelid, depth + 1 from placed join pg_constraint on confrelid = id and conrelid <> id
    )
    select relname as name from placed join pg_class on oid = id group by relname order by max(depth), relname`);
  return rows.map(({ name }) => name);
}
