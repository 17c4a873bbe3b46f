import { sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';

import type { Db } from './database.ts';

const column = (field: string): SQL => sql`${sql.identifier(toSnakeCase(field))}`;
const commas = (parts: SQL[]): SQL => sql.join(parts, sql`, `);

/**
 * Inserts or replaces many rows in one statement with one parameter, which is several times faster
 * than a parameter for each value. The first row's fields are the ones written; keys must not repeat.
 */
export async function upsert<Table extends PgTable>(
  db: Db,
  table: Table,
  key: (keyof Table['$inferInsert'] & string)[],
  rows: Table['$inferInsert'][],
): Promise<void> {
  if (!rows[0]) return;
  const fields = Object.keys(rows[0]);
  const names = fields.map(toSnakeCase);
  const records = rows.map((row: Record<string, unknown>) =>
    Object.fromEntries(fields.map((field, index) => [names[index], row[field]])),
  );
  const columns = commas(fields.map(column));
  await db.execute(sql`
    insert into ${table} (${columns})
    select ${columns} from jsonb_populate_recordset(null::${table}, ${JSON.stringify(records)}::text::jsonb)
    on conflict (${commas(key.map(column))})
    do update set ${commas(fields.map((field) => sql`${column(field)} = excluded.${column(field)}`))}`);
}
