import { boolean, index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { instant } from '../db/columns.ts';
import { owner } from '../profile/profile.tables.ts';

/** The ids of writes already applied, so that one sent again changes nothing. */
export const appliedWrites = pgTable(
  'applied_writes',
  {
    uid: owner(),
    id: text().notNull(),
    /** Counts the account's writes. */
    serial: integer().notNull().default(0),
    appliedAt: instant().notNull().defaultNow(),
    /** The write was dated in the future. */
    wasAhead: boolean().notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.uid, table.id] }), index().on(table.uid, table.serial)],
);
