import { index, pgTable, text } from 'drizzle-orm/pg-core';

import { instant } from '../db/columns.ts';
import { owner } from '../profile/profile.tables.ts';

export const sessions = pgTable(
  'sessions',
  { tokenHash: text().primaryKey(), uid: owner(), createdAt: instant().notNull() },
  (table) => [index().on(table.uid)],
);
