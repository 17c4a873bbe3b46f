import { sql, type Column, type SQL } from 'drizzle-orm';

/** Takes one parameter, however many ids there are. */
export const isAnyOf = (column: Column, ids: readonly string[]): SQL =>
  sql`${column} = any(${sql.param(ids)}::text[])`;
