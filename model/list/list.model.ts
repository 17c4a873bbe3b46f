import { z } from 'zod';

import { filledText, idSchema, text } from '../api/api.model.ts';
import { MAX_EPISODE, titleSummarySchema } from '../titles/title.model.ts';

export const MAX_NOTES_LENGTH = 20_000;
export const MAX_TAGS = 100;
export const MAX_TAG_LENGTH = 255;
export const MAX_REWATCHES = 9999;
export const MAX_SKIPS = 500;

export const listStatusSchema = z.enum(['watching', 'planned', 'completed', 'dropped']);
export type ListStatus = z.infer<typeof listStatusSchema>;

/** A status, or On hold, which is a mark on a Watching entry. */
export const shelfSchema = z.enum(['watching', 'onHold', 'planned', 'completed', 'dropped']);
export type Shelf = z.infer<typeof shelfSchema>;

export const progressSchema = z.int().min(0).max(MAX_EPISODE);
export const ratingSchema = z.int().min(1).max(10);

/** A day, a month or a year. MyAnimeList writes an unknown part as zeros, also before a known one. */
export const looseDaySchema = z
  .string()
  .regex(/^\d{4}(-(0\d|1[0-2])(-([0-2]\d|3[01]))?)?$/, 'must be a date such as 2024-06-24, 2024-06 or 2024');

/** What a viewer notes about an entry. Null, the empty text, no tags and 0 each clear their field. */
export const detailsSchema = z
  .object({
    startedOn: looseDaySchema.nullable(),
    finishedOn: looseDaySchema.nullable(),
    notes: text(MAX_NOTES_LENGTH),
    tags: z.array(filledText(MAX_TAG_LENGTH)).max(MAX_TAGS),
    rewatches: z.int().min(0).max(MAX_REWATCHES),
    /** The runs of filler that were logged by skipping them. */
    skips: z.array(z.object({ from: progressSchema, to: progressSchema })).max(MAX_SKIPS),
  })
  .partial();
export type Details = z.infer<typeof detailsSchema>;

/** What an outside list said that the app has no use for. It is kept to be given back in an export. */
export const carriedSchema = z
  .object({
    /** MyAnimeList's further fields, such as `my_priority`. */
    extras: z.record(z.string().regex(/^my_[a-z_]{1,30}$/), text(255)),
    /** The source's own words, where ours differ: a rewatch, or a count that is not the catalogue's. */
    stated: z.object({ shelf: shelfSchema, isRewatching: z.boolean(), progress: z.int32().min(0) }),
  })
  .partial();
export type StoredDetails = Details & z.infer<typeof carriedSchema>;

/** Op `list`. Progress only ever rises through it; a null rating clears the rating. */
export const listChangeSchema = detailsSchema.extend({
  titleId: idSchema,
  status: listStatusSchema.optional(),
  /** Without a status it means Watching; beside any other it is ignored. */
  onHold: z.boolean().optional(),
  progress: progressSchema.optional(),
  rating: ratingSchema.nullable().optional(),
});
export type ListChange = z.infer<typeof listChangeSchema>;

/**
 * Op `correct`: sets progress outright and cancels the logs made before it.
 * `furthest` defaults to `progress`; a rewatch passes the old one, so that nothing is hidden again.
 */
const correctionSchema = listChangeSchema.extend({
  progress: progressSchema,
  furthest: progressSchema.optional(),
});

export const listEditSchema = z.discriminatedUnion('op', [
  z.object({ op: z.literal('list'), payload: listChangeSchema }),
  z.object({ op: z.literal('correct'), payload: correctionSchema }),
  z.object({ op: z.literal('remove'), payload: z.object({ titleId: idSchema }) }),
]);
export type ListEdit = z.infer<typeof listEditSchema>;

export const listWriteSchema = z.discriminatedUnion('op', [
  ...listEditSchema.options,
  z.object({ op: z.literal('undo'), payload: z.object({ titleId: idSchema, writeId: filledText(100) }) }),
]);
export type ListWrite = z.infer<typeof listWriteSchema>;

export const standingSchema = z.object({
  status: listStatusSchema,
  /** Present on a Watching entry that is on hold. */
  onHold: z.boolean().optional(),
  progress: z.number(),
  /** The furthest episode ever seen, which the spoiler shield follows. */
  furthest: z.number(),
  rating: z.number().nullable(),
});
/** Where a viewer stands with one title. */
export type Standing = z.infer<typeof standingSchema>;

/** What was logged, where Completed has filled the rest. Leaving Completed goes back to it. */
export const loggedSchema = z.object({ progress: progressSchema, furthest: progressSchema });
export type Logged = z.infer<typeof loggedSchema>;

export const listEntrySchema = standingSchema.extend({
  ...detailsSchema.shape,
  logged: loggedSchema.optional(),
  titleId: z.string(),
  title: titleSummarySchema,
  /** The romaji name, where the title's `name` is another. */
  originalName: z.string().optional(),
  altNames: z.array(z.string()).optional(),
  source: z.enum(['manual', 'import']),
  updatedAt: z.string(),
  /** When an episode was last logged by hand. */
  loggedAt: z.string().nullable(),
});
export type ListEntry = z.infer<typeof listEntrySchema>;

/** The reply of `GET /list`. With `?since=revision` it holds only what changed after that revision. */
export const listReplySchema = z.object({
  entries: z.array(listEntrySchema),
  removed: z.array(z.string()),
  revision: z.number(),
});
export type ListReply = z.infer<typeof listReplySchema>;
