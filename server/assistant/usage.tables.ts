import { date, integer, pgTable, primaryKey } from 'drizzle-orm/pg-core';

import { instant } from '../db/columns.ts';
import { owner } from '../profile/profile.tables.ts';

export const usageCounters = pgTable(
  'usage_counters',
  {
    uid: owner(),
    day: date().notNull(),
    /** The local midnight that ends the day, in the zone where it was used. */
    endsAt: instant().notNull(),
    assistantMessages: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.uid, table.day] })],
);
