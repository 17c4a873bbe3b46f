import { z } from 'zod';

import { text } from '../api/api.model.ts';
import { listEntrySchema, listStatusSchema, progressSchema, ratingSchema } from '../list/list.model.ts';

export const BACKUP_FORMAT = 'anime-watch-recommendation-backup';
export const BACKUP_VERSION = 1;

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
});

/** What every version starts with, so that a newer file is told apart from a broken one. */
export const backupHeadSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().positive() });

/** People keep these files for years: a new version adds a schema, and this one stays readable. */
export const backupSchema = backupHeadSchema.extend({
  version: z.literal(BACKUP_VERSION),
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
