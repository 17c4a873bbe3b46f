import { sql } from 'drizzle-orm';
import { boolean, index, integer, jsonb, pgTable, primaryKey, smallint, text } from 'drizzle-orm/pg-core';

import type { ListEntry, ListStatus, Logged, StoredDetails } from '../../model/list/list.model.ts';
import { instant } from '../db/columns.ts';
import { owner } from '../profile/profile.tables.ts';
import type { EntryHistory } from './entry-history.ts';

/** `history` is the truth; the other columns are what it comes to. */
export const listEntries = pgTable(
  'list_entries',
  {
    uid: owner(),
    titleId: text().notNull(),
    /** Null once removed. The row stays, so that an older write cannot bring the entry back. */
    status: text().$type<ListStatus>(),
    onHold: boolean().notNull().default(false),
    progress: integer().notNull(),
    furthest: integer().notNull(),
    rating: smallint(),
    /** Set while Completed shows more than was logged. */
    logged: jsonb().$type<Logged>(),
    details: jsonb().$type<StoredDetails>(),
    source: text().$type<ListEntry['source']>().notNull(),
    history: jsonb().$type<EntryHistory>().notNull(),
    updatedAt: instant().notNull(),
    /** The last episode logged by hand, which regional trends count. */
    loggedAt: instant(),
    /** The profile's list revision when the row last changed. */
    revision: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.uid, table.titleId] }),
    index().on(table.uid, table.revision),
    index('list_entries_open')
      .on(table.uid, table.titleId)
      .where(sql`status in ('watching', 'planned')`),
    index()
      .on(table.loggedAt)
      .where(sql`logged_at is not null`),
  ],
);

export type EntryRow = typeof listEntries.$inferSelect;
