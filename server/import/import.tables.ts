import { sql } from 'drizzle-orm';
import { boolean, index, integer, json, pgTable, primaryKey, text, uniqueIndex } from 'drizzle-orm/pg-core';

import type { EntryStep, ImportJob, Offered, UnreadRow } from '../../model/import/import.model.ts';
import { instant } from '../db/columns.ts';
import { owner } from '../profile/profile.tables.ts';

const counter = () => integer().notNull().default(0);

export const importJobs = pgTable(
  'import_jobs',
  {
    id: text().primaryKey(),
    uid: owner(),
    source: text().$type<ImportJob['source']>().notNull(),
    username: text(),
    state: text().$type<ImportJob['state']>().notNull(),
    /** Counts the job's turns on the queue. A message for an earlier turn is dropped. */
    turn: counter(),
    /** Where the service's next page is; null once the whole list is read. */
    cursor: text(),
    pages: counter(),
    found: counter(),
    /** Steps waiting in batches or already written, and those written. */
    staged: counter(),
    written: counter(),
    imported: counter(),
    skipped: counter(),
    added: counter(),
    changed: counter(),
    kept: counter(),
    /** False once the job has been taken back. */
    undoable: boolean().notNull().default(true),
    /** The job that this one takes back. */
    undoes: text(),
    /** A restore that also removes what the backup lacks. */
    replaces: boolean().notNull().default(false),
    /** Turns that have failed in a row. */
    failures: counter(),
    retryAt: instant(),
    error: text(),
    warning: text(),
    dismissed: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.uid, table.createdAt),
    uniqueIndex('import_jobs_one_under_way')
      .on(table.uid)
      .where(sql`state in ('queued', 'running')`),
  ],
);

export type JobRow = typeof importJobs.$inferSelect;

const jobId = () =>
  text()
    .notNull()
    .references(() => importJobs.id, { onDelete: 'cascade' });

/** A list that has been read and not yet written. It goes when its job ends. */
export const importBatches = pgTable(
  'import_batches',
  {
    uid: owner(),
    jobId: jobId(),
    /** How many of the job's steps come before these. */
    start: integer().notNull(),
    /** The keys of a service's entries, since a later page may repeat one. */
    keys: json().$type<string[]>().notNull(),
    /** An `ImportStep[]` as JSON, which the database need not parse. */
    steps: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.jobId, table.start] }), index().on(table.uid)],
);

/** A step that waits, with its job, by which it is undone, and when that began, in epoch ms. */
export interface WaitingStep {
  jobId: string | null;
  since: number;
  step: EntryStep | UnreadRow;
}

/** Rows that could not be read, and entries that wait for the catalogue to have their titles. */
export const skippedEntries = pgTable(
  'skipped_entries',
  {
    uid: owner(),
    key: text().notNull(),
    malId: integer(),
    anilistId: integer(),
    name: text().notNull(),
    step: json().$type<WaitingStep['step']>().notNull(),
    jobId: text(),
    /** What earlier jobs brought for the same title, oldest first. */
    earlier: json().$type<WaitingStep[]>(),
    /** When the job that skipped it began. */
    skippedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.uid, table.key] })],
);

export type SkippedRow = typeof skippedEntries.$inferSelect;

/** The entries that a job left as they were, with what its source has for them. */
export const keptEntries = pgTable(
  'kept_entries',
  { uid: owner(), jobId: jobId(), titleId: text().notNull(), offered: json().$type<Offered>().notNull() },
  (table) => [primaryKey({ columns: [table.jobId, table.titleId] }), index().on(table.uid)],
);

/** The waiting entries that a restore removed, for its Undo. */
export const clearedEntries = pgTable(
  'cleared_entries',
  { uid: owner(), jobId: jobId(), key: text().notNull(), steps: json().$type<WaitingStep[]>().notNull() },
  (table) => [primaryKey({ columns: [table.jobId, table.key] }), index().on(table.uid)],
);
