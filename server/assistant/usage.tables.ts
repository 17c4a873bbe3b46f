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
    /** Messages that got no answer and were taken off the count. */
    givenBack: integer().notNull().default(0),
  },
  (table) => [primaryKey({ columns: [table.uid, table.day] })],
);
