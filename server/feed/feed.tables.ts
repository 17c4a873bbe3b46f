import { pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { instant } from '../db/columns.ts';
import { owner } from '../profile/profile.tables.ts';

/** "Not interested". It covers the title's whole franchise. */
export const dismissals = pgTable(
  'dismissals',
  { uid: owner(), titleId: text().notNull(), dismissedAt: instant().notNull() },
  (table) => [primaryKey({ columns: [table.uid, table.titleId] })],
);
