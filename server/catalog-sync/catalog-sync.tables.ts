import { index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { instant } from '../db/columns.ts';

export type SourceId = 'mal' | 'jikan';

export type MalRanking = 'ranking-all' | 'ranking-airing' | 'ranking-upcoming';
export type JikanListing = 'airing' | 'upcoming' | 'popular';
export type TaskKind = MalRanking | 'details' | JikanListing | 'title' | 'summary';

/** What the sync has to fetch, and when. It is all that a sync needs in order to resume. */
export const fetchTasks = pgTable(
  'fetch_tasks',
  {
    kind: text().$type<TaskKind>().notNull(),
    /** 0 for a listing. */
    malId: integer().notNull(),
    /** A listing's page or a summary's episode; 0 for a title. */
    part: integer().notNull(),
    /** Of the tasks that are due, the highest goes first. Mostly a count of members. */
    priority: integer().notNull(),
    dueAt: instant().notNull(),
    failures: integer().notNull().default(0),
  },
  (table) => [
    primaryKey({ columns: [table.kind, table.malId, table.part] }),
    index().on(table.priority.desc().nullsFirst(), table.part),
  ],
);

export type Task = typeof fetchTasks.$inferSelect;

/** What keeps a source's sync from going on. The row goes with the next task that succeeds. */
export const syncHitches = pgTable('sync_hitches', {
  source: text().$type<SourceId>().primaryKey(),
  /** The source throttles, so no run asks it anything before then. */
  pausedUntil: instant(),
  problem: text(),
});

export type Hitch = Omit<typeof syncHitches.$inferSelect, 'source'>;
