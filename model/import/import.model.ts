import { z } from 'zod';

import type { ListEntry, ListStatus } from '../list/list.model.ts';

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
  source: z.enum([...listServiceSchema.options, 'file', 'backup']),
  username: z.string().nullable(),
  state: z.enum(['queued', 'running', 'done', 'failed']),
  /** Entries read from the source so far. When the job is done, `imported + skipped`. */
  found: z.number(),
  /** The share written, from 0 to 1; null while the list is still being read. */
  progress: z.number().nullable(),
  imported: z.number(),
  /** Entries whose titles the catalogue lacks. They are added when it has them. */
  skipped: z.number(),
  /** Of the imported entries, those left alone because they were changed here since. */
  kept: z.number(),
  /** Why the job failed or, with `retryAt`, why it is waiting. */
  error: z.string().optional(),
  retryAt: z.string().optional(),
  /** Set where the source may have held back part of the list. */
  warning: z.string().optional(),
});
export type ImportJob = z.infer<typeof importJobSchema>;

export const importOverviewSchema = z.object({
  /** The services that this server is set up for. */
  services: z.array(listServiceSchema),
  /** The latest job, until it is dismissed. */
  job: importJobSchema.nullable(),
});
export type ImportOverview = z.infer<typeof importOverviewSchema>;

export const skippedTitlesSchema = z.object({
  titles: z.array(z.object({ key: z.string(), name: z.string() })),
});
export type SkippedTitles = z.infer<typeof skippedTitlesSchema>;

/** One entry of an outside list or a backup, in this app's terms. */
export interface SourceEntry {
  malId: number | null;
  anilistId?: number | null;
  name: string;
  status: ListStatus;
  progress: number;
  rating: number | null;
  /** Watched to the end at least once, however long the catalogue says that is. */
  seenAll?: boolean;
  /** When it last changed at the source, in epoch ms. An export does not say. */
  changedAt?: number;
  /** Only a backup holds these two. */
  furthest?: number;
  source?: ListEntry['source'];
}

/** One thing that a job does to a list. `at` is when the viewer asked for the restore. */
export type ImportStep =
  | { op: 'import'; entry: SourceEntry }
  | { op: 'restore'; entry: SourceEntry; at: number }
  | { op: 'remove'; entry: Pick<SourceEntry, 'malId'>; at: number };
