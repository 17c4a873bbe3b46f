import { z } from 'zod';

import { text } from '../api/api.model.ts';
import {
  carriedSchema,
  detailsSchema,
  listEntrySchema,
  listStatusSchema,
  loggedSchema,
  progressSchema,
  ratingSchema,
} from '../list/list.model.ts';

export const BACKUP_FORMAT = 'anime-watch-recommendation-backup';
export const BACKUP_VERSION = 2;

const outsideId = z.int32().positive().nullable();
// RFC 3339 allows a space in place of the T.
const time = z
  .string()
  .overwrite((written) => written.replace(' ', 'T'))
  .pipe(z.iso.datetime({ offset: true }));

const backupEntrySchema = z.object({
  malId: outsideId,
  anilistId: outsideId.optional(),
  name: text(500),
  status: listStatusSchema,
  progress: progressSchema,
  furthest: progressSchema.optional(),
  rating: ratingSchema.nullable(),
  seenAll: z.boolean().optional(),
  source: listEntrySchema.shape.source.optional(),
  updatedAt: time.optional(),
  // From version 2.
  onHold: z.boolean().optional(),
  logged: loggedSchema.optional(),
  episodes: z.int32().positive().optional(),
  details: detailsSchema.extend(carriedSchema.shape).optional(),
});

/** What every version starts with, so that a newer file is told apart from a broken one. */
export const backupHeadSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().positive() });

/** People keep these files for years: every version stays readable. */
export const backupSchema = backupHeadSchema.extend({
  createdAt: time,
  entries: z.array(backupEntrySchema),
});
export type Backup = z.infer<typeof backupSchema>;

/** What restoring a file would do. */
export const backupPreviewSchema = z.object({
  createdAt: z.string(),
  entries: z.number(),
  /** Entries whose titles the catalogue lacks. */
  unknown: z.number(),
  /** Titles now on the list that the backup lacks. */
  others: z.number(),
});
export type BackupPreview = z.infer<typeof backupPreviewSchema>;

/** What an export holds, and what its format cannot. */
export const exportPreviewSchema = z.object({
  entries: z.number(),
  /** The names of the titles that are left out, as they have no MyAnimeList id. */
  withoutId: z.array(z.string()),
  /** The names of unfinished titles being watched again, whose furthest episode is left out. */
  withoutFurthest: z.array(z.string()),
});
export type ExportPreview = z.infer<typeof exportPreviewSchema>;
