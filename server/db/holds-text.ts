import { sql, type Column, type SQL } from 'drizzle-orm';

/** In any letter case. Unlike `ilike`, it gives no character of the text a meaning. */
export const holdsText = (column: Column, text: string): SQL =>
  sql`strpos(lower(${column}), lower(${text})) > 0`;
