import { integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { instant } from '../db/columns.ts';

export const signInCounts = pgTable(
  'sign_in_counts',
  { address: text().notNull(), minute: instant().notNull(), calls: integer().notNull() },
  (table) => [primaryKey({ columns: [table.address, table.minute] })],
);
