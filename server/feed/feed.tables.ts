import { customType, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { instant } from '../db/columns.ts';
import { owner } from '../profile/profile.tables.ts';

/** "Not interested". It covers the title's whole franchise. */
export const dismissals = pgTable(
  'dismissals',
  { uid: owner(), titleId: text().notNull(), dismissedAt: instant().notNull() },
  (table) => [primaryKey({ columns: [table.uid, table.titleId] })],
);

const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });

/** The current co-watch model, cut into parts so that no single query holds the database for long. */
export const modelParts = pgTable('model_parts', {
  part: integer().primaryKey(),
  trainedAt: instant().notNull(),
  /** A model is whole once it has this many parts. One that lacks the count is of a kind no longer read. */
  partCount: integer(),
  bytes: bytes().notNull(),
});
