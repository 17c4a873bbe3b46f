import { pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { owner } from '../profile/profile.tables.ts';

/** The ids of writes already applied, so that one sent again changes nothing. */
export const appliedWrites = pgTable('applied_writes', { uid: owner(), id: text().notNull() }, (table) => [
  primaryKey({ columns: [table.uid, table.id] }),
]);
