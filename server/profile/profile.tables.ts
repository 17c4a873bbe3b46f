import { boolean, date, integer, jsonb, pgTable, text, unique } from 'drizzle-orm/pg-core';

import type { Entitlement } from '../../model/plan/plan.model.ts';
import type { Favourites, Plan } from '../../model/profile/profile.model.ts';
import { instant } from '../db/columns.ts';

export const profiles = pgTable(
  'profiles',
  {
    uid: text().primaryKey(),
    provider: text().notNull(),
    subject: text().notNull(),
    displayName: text().notNull(),
    region: text().notNull(),
    timeZone: text().notNull(),
    plan: text().$type<Plan>().notNull().default('free'),
    planRenewsAt: instant(),
    /** What the viewer bought. `plan` and `planRenewsAt` are what the owner granted. */
    purchase: jsonb().$type<Entitlement>(),
    isOwner: boolean().notNull().default(false),
    isCurator: boolean().notNull().default(false),
    streak: integer().notNull().default(0),
    lastMoodDate: date(),
    gemsBias: integer().notNull().default(0),
    mutedReminders: boolean().notNull().default(false),
    mutedProactive: boolean().notNull().default(false),
    ownedServices: jsonb().$type<string[]>().notNull().default([]),
    favourites: jsonb().$type<Favourites>().notNull().default({ genre: [], studio: [], voiceActor: [] }),
    excludedGenres: jsonb().$type<string[]>().notNull().default([]),
    onboarded: boolean().notNull().default(false),
    /** Rises with every change to the viewer's list. */
    listRevision: integer().notNull().default(0),
    createdAt: instant().notNull(),
  },
  (table) => [unique().on(table.provider, table.subject)],
);

export type Viewer = typeof profiles.$inferSelect;

/** The `uid` column of a table of viewers' data. Deleting the account deletes the row. */
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- drizzle's builder type is only usable inferred
export const owner = () =>
  text()
    .notNull()
    .references(() => profiles.uid, { onDelete: 'cascade' });
