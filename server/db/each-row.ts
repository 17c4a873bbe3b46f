import { and, gt, sql, type Column, type GetColumnData, type SQL } from 'drizzle-orm';
import pLimit from 'p-limit';

import { oncePer } from '../memo.ts';
import type { Db } from './database.ts';

export const ROWS_PER_QUERY = 150;
/** Fewer than this, as on most lists, come in one query. */
const MANY_ROWS = 2 * ROWS_PER_QUERY;

export type RowOf<Columns extends Record<string, Column>> = {
  [Name in keyof Columns]: GetColumnData<Columns[Name]>;
};

interface Rows<Columns> {
  columns: Columns;
  where: SQL | undefined;
  /** A text column that tells the rows apart, and that an index keeps them in order of. */
  key: Column;
}

type Packed = [key: string, ...values: unknown[]];

/** However many long reads are under way, a request finds only one of their queries ahead of it. */
const longReadsOn = oncePer((_db: Db) => pLimit(1));

async function readPacked(db: Db, rows: Rows<Record<string, Column>>, rest: SQL): Promise<Packed[]> {
  const { columns, where = sql`true`, key } = rows;
  const values = sql.join([key, ...Object.values(columns)], sql`, `);
  // One JSON value decodes several times faster than its rows would.
  const result = await db.execute<{ packed: Packed[] }>(
    sql`select array_to_json(array(select json_build_array(${values}) from ${key.table} where ${where} ${rest})) as packed`,
  );
  return result.rows[0].packed;
}

/**
 * Visits rows in no set order. Many are read a page at a time, so that nobody waits for all of them: outside a
 * transaction, each is then as of the moment when its page was read.
 */
export async function eachRow<Columns extends Record<string, Column>>(
  db: Db,
  rows: Rows<Columns>,
  visit: (row: RowOf<Columns>) => unknown,
): Promise<void> {
  const columns = Object.entries(rows.columns);
  const unpack = (packed: Packed): void => {
    const row: Record<string, unknown> = {};
    columns.forEach(([name, column], at) => {
      row[name] = packed[at + 1] === null ? null : column.mapFromDriverValue(packed[at + 1]);
    });
    visit(row as RowOf<Columns>);
  };

  // Without an order, the planner may take whichever index finds a few rows fastest.
  const few = await readPacked(db, rows, sql`limit ${MANY_ROWS}`);
  if (few.length < MANY_ROWS) return few.forEach(unpack);

  // Shown the limit, a planner that expects a short list would sort all that is left for each page.
  const inOrder = sql`order by ${rows.key} limit (select ${ROWS_PER_QUERY}::int)`;
  for (let last: string | undefined; ;) {
    const where = and(rows.where, last === undefined ? undefined : gt(rows.key, last));
    const page = await longReadsOn(db)(() => readPacked(db, { ...rows, where }, inOrder));
    page.forEach(unpack);
    if (page.length < ROWS_PER_QUERY) return;
    [last] = page[page.length - 1];
  }
}
