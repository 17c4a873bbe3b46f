import { date, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import type { Mood } from '../../model/mood/mood.model.ts';
import { owner } from '../profile/profile.tables.ts';

export const moodPicks = pgTable(
  'mood_picks',
  {
    uid: owner(),
    day: date().notNull(),
    /** Where the viewer was, so that travel neither reopens the day nor breaks the streak. */
    timeZone: text().notNull(),
    mood: text().$type<Mood>().notNull(),
    titleId: text().notNull(),
    comment: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.uid, table.day] })],
);
