import { boolean, index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import type { ReminderKind } from '../../model/reminders/reminder.model.ts';
import { instant } from '../db/columns.ts';
import { owner } from '../profile/profile.tables.ts';

export const reminders = pgTable(
  'reminders',
  {
    uid: owner(),
    titleId: text().notNull(),
    kind: text().$type<ReminderKind>().notNull(),
    enabled: boolean().notNull(),
    dormant: boolean().notNull(),
    /** When it was last turned on, or the last weekly slot dealt with. What aired before that is not announced. */
    since: instant().notNull(),
    /** The last episode dealt with, announced or not. */
    lastEpisode: integer().notNull().default(0),
  },
  (table) => [
    primaryKey({ columns: [table.uid, table.titleId, table.kind] }),
    index().on(table.titleId, table.lastEpisode),
  ],
);

/** A viewer with a row here is reminded of each title that they watch, unless it has an episode reminder of its own. */
export const watchingReminders = pgTable('watching_reminders', {
  uid: owner().primaryKey(),
  dormant: boolean().notNull(),
  since: instant().notNull(),
});
