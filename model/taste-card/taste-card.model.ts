import { z } from 'zod';

import { traitFactorSchema } from '../feed/feed.model.ts';
import { titleSummarySchema } from '../titles/title.model.ts';

export const LOVED_RATING = 8;
export const MAX_LOVED = 200;
export const TOP_TASTES = 5;
export const SUGGESTIONS = 3;
export const MAX_SHARED = 12;

/** Best liked first. */
const likedSchema = z.object({ genre: z.array(z.string()), studio: z.array(z.string()) });

const snapshotSchema = z.object({
  displayName: z.string(),
  /** Best liked first. */
  top: z.record(traitFactorSchema, z.array(z.string())),
  /** A card that was shared before it had this field tells only its `top`. */
  liked: likedSchema.optional(),
  lovedIds: z.array(z.string()),
  /** The day that it was made or last updated, if that was recorded. */
  madeOn: z.string().optional(),
});
/** All that a card tells whoever holds its code, apart from the overlap. */
export type CardSnapshot = z.infer<typeof snapshotSchema>;

const tasteCardSchema = snapshotSchema.omit({ lovedIds: true }).extend({
  code: z.string(),
  liked: likedSchema,
  isOld: z.boolean(),
  loved: z.array(titleSummarySchema),
  /** The viewer's taste or name has changed since the snapshot. */
  outdated: z.boolean(),
});
export type TasteCard = z.infer<typeof tasteCardSchema>;

/** The reply of the `/taste-card` routes; `card` is null while the viewer likes nothing yet. */
export const tasteCardReplySchema = z.object({ card: tasteCardSchema.nullable() });
export type TasteCardReply = z.infer<typeof tasteCardReplySchema>;

/** The reply of `GET /compare`. */
export const comparisonSchema = z.object({
  friendName: z.string(),
  madeOn: z.string().nullable(),
  /** Made more than 30 days ago, or on a day that is not known. */
  isOld: z.boolean(),
  /** A whole percentage; null while the viewer likes nothing yet. */
  overlap: z.number().nullable(),
  sharedGenres: z.array(z.string()),
  sharedStudios: z.array(z.string()),
  suggestions: z.array(titleSummarySchema),
});
export type Comparison = z.infer<typeof comparisonSchema>;
