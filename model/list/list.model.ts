import { z } from 'zod';

import { idSchema } from '../api/api.model.ts';
import { MAX_EPISODE, titleSummarySchema } from '../titles/title.model.ts';

export const listStatusSchema = z.enum(['watching', 'planned', 'completed', 'dropped']);
export type ListStatus = z.infer<typeof listStatusSchema>;

export const progressSchema = z.int().min(0).max(MAX_EPISODE);
export const ratingSchema = z.int().min(1).max(10);

/** Op `list`. Progress only ever rises through it; a null rating clears the rating. */
export const listChangeSchema = z.object({
  titleId: idSchema,
  status: listStatusSchema.optional(),
  progress: progressSchema.optional(),
  rating: ratingSchema.nullable().optional(),
});

/**
 * Op `correct`: sets progress outright and cancels the logs made before it.
 * `furthest` defaults to `progress`; a rewatch passes the old one, so that nothing is hidden again.
 */
const correctionSchema = z.object({
  titleId: idSchema,
  progress: progressSchema,
  furthest: progressSchema.optional(),
  status: listStatusSchema.optional(),
});

export const listWriteSchema = z.discriminatedUnion('op', [
  z.object({ op: z.literal('list'), payload: listChangeSchema }),
  z.object({ op: z.literal('correct'), payload: correctionSchema }),
  z.object({ op: z.literal('remove'), payload: z.object({ titleId: idSchema }) }),
]);
export type ListWrite = z.infer<typeof listWriteSchema>;

const standingSchema = z.object({
  status: listStatusSchema,
  progress: z.number(),
  /** The furthest episode ever seen, which the spoiler shield follows. */
  furthest: z.number(),
  rating: z.number().nullable(),
});
/** Where a viewer stands with one title. */
export type Standing = z.infer<typeof standingSchema>;

export const listEntrySchema = standingSchema.extend({
  titleId: z.string(),
  title: titleSummarySchema,
  source: z.enum(['manual', 'import']),
  updatedAt: z.string(),
});
export type ListEntry = z.infer<typeof listEntrySchema>;

/** The reply of `GET /list`. With `?since=revision` it holds only what changed after that revision. */
export const listReplySchema = z.object({
  entries: z.array(listEntrySchema),
  removed: z.array(z.string()),
  revision: z.number(),
});
export type ListReply = z.infer<typeof listReplySchema>;
