import { pgTable, text } from 'drizzle-orm/pg-core';

import { owner } from '../profile/profile.tables.ts';

export const calendars = pgTable('calendars', {
  uid: owner().primaryKey(),
  /** The secret in the calendar's address. It opens the calendar and nothing else. */
  key: text().notNull().unique(),
});
