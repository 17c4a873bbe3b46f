import { integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { owner } from '../profile/profile.tables.ts';

export const hypes = pgTable('hypes', { uid: owner(), titleId: text().notNull() }, (table) => [
  primaryKey({ columns: [table.uid, table.titleId] }),
]);

/** Kept by triggers on `hypes`, so that deleting an account lowers it too. */
export const hypeCounts = pgTable('hype_counts', {
  titleId: text().primaryKey(),
  count: integer().notNull(),
});
