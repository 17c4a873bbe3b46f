import { z } from 'zod';

import {
  detailsSchema,
  standingSchema,
  type ListEntry,
  type ListStatus,
  type Logged,
  type StoredDetails,
} from '../list/list.model.ts';
import { titleSummarySchema } from '../titles/title.model.ts';

export const MAX_IMPORT_ENTRIES = 40_000;
export const MAX_IMPORTS_PER_HOUR = 60;
/** For a file as it is sent, and again once unpacked. A real export of 18,000 entries is about 15 MB. */
export const MAX_FILE_MB = 50;
export const MAX_FILE_BYTES = MAX_FILE_MB * 1024 * 1024;
export const FILE_TOO_LARGE = `The file is larger than ${MAX_FILE_MB} MB, the most that an import takes.`;
export const TOO_MANY_ENTRIES = `The list has more than ${MAX_IMPORT_ENTRIES.toLocaleString('en')} entries, the most that an import takes.`;

const listServiceSchema = z.enum(['mal', 'anilist']);
export type ListService = z.infer<typeof listServiceSchema>;

export const SERVICE_NAMES: Record<ListService, string> = { mal: 'MyAnimeList', anilist: 'AniList' };

export const usernameSchema = z
  .string()
  .trim()
  .regex(/^[\w-]{2,32}$/, 'A username has 2 to 32 letters, digits, hyphens or underscores.');

export const importRequestSchema = z.object({
  service: listServiceSchema.default('mal'),
  username: usernameSchema,
});
export type ImportRequest = z.infer<typeof importRequestSchema>;

export const importJobSchema = z.object({
  id: z.string(),
  /** An `undo` takes back an earlier job. */
  source: z.enum([...listServiceSchema.options, 'file', 'backup', 'undo']),
  username: z.string().nullable(),
  state: z.enum(['queued', 'running', 'done', 'failed', 'stopped']),
  createdAt: z.string(),
  /** Entries read from the source so far. When the job is done, `imported + skipped`. */
  found: z.number(),
  /** The share written, from 0 to 1; null while the list is still being read. */
  progress: z.number().nullable(),
  /** Entries matched to titles: `added + changed + kept`, and those that were the same already. */
  imported: z.number(),
  /** Rows that cannot be read, and entries that wait for the catalogue to have their titles. */
  skipped: z.number(),
  added: z.number(),
  changed: z.number(),
  /** Entries that still differ from the source, as they were edited here or are further along. */
  kept: z.number(),
  /** Why the job failed or, with `retryAt`, why it is waiting. */
  error: z.string().optional(),
  retryAt: z.string().optional(),
  /** What did not come in as the source has it, a line for each. */
  warning: z.string().optional(),
});
export type ImportJob = z.infer<typeof importJobSchema>;

export const importOverviewSchema = z.object({
  /** The services that this server is set up for. */
  services: z.array(listServiceSchema),
  /** The latest job, until it is dismissed. */
  job: importJobSchema.nullable(),
  /** The imports and restores that can still be undone, latest first. */
  undoable: z.array(importJobSchema),
});
export type ImportOverview = z.infer<typeof importOverviewSchema>;

export const skippedTitlesSchema = z.object({
  titles: z.array(
    z.object({
      key: z.string(),
      name: z.string(),
      /** Why its row could not be read. Without one, the entry waits for the catalogue. */
      reason: z.string().optional(),
    }),
  ),
});
export type SkippedTitles = z.infer<typeof skippedTitlesSchema>;

const offeredSchema = standingSchema.extend(detailsSchema.shape);
/** An entry as its source has it. */
export type Offered = z.infer<typeof offeredSchema>;

export const keptTitlesSchema = z.object({
  titles: z.array(z.object({ title: titleSummarySchema, offered: offeredSchema })),
});
export type KeptTitles = z.infer<typeof keptTitlesSchema>;

/** One entry of an outside list or a backup, in this app's terms. */
export interface SourceEntry {
  malId: number | null;
  anilistId?: number | null;
  name: string;
  status: ListStatus;
  onHold?: boolean;
  progress: number;
  rating: number | null;
  /** Absent where the source cannot hold any. */
  details?: StoredDetails;
  /** How many episodes the source counts, where that may not be MyAnimeList's number. */
  episodes?: number;
  /** Watched to the end at least once, however long the catalogue says that is. */
  seenAll?: boolean;
  /** When it last changed at the source, in epoch ms. An export does not say. */
  changedAt?: number;
  /** Only a backup holds these three. */
  furthest?: number;
  logged?: Logged;
  source?: ListEntry['source'];
}

/** A step that brings an entry. `at` is when the viewer asked for the restore. */
export type EntryStep =
  { op: 'import'; entry: SourceEntry } | { op: 'restore'; entry: SourceEntry; at: number };

export interface UnreadRow {
  op: 'skip';
  /** Its place in the file, from 1. */
  row: number;
  name: string;
  reason: string;
}

/** One thing that a job does to a list. */
export type ImportStep =
  | EntryStep
  | UnreadRow
  | { op: 'remove'; entry: Pick<SourceEntry, 'malId'>; at: number }
  | { op: 'undo'; entry: Pick<SourceEntry, 'malId'>; jobId: string };
