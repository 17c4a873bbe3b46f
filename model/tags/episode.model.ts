import { z } from 'zod';

import { idSchema } from '../api/api.model.ts';
import { tagChoiceSchema } from '../titles/title.model.ts';

export const tagSchema = z.enum([...tagChoiceSchema.options, 'unknown']);
export type Tag = z.infer<typeof tagSchema>;

export const tallySchema = z.object({ canon: z.number(), mixed: z.number(), filler: z.number() });
export type Tally = z.infer<typeof tallySchema>;

const taggedEpisodeSchema = z.object({
  number: z.number(),
  minutes: z.number(),
  /** The catalogue has no length for the episode or its title, so `minutes` is its format's usual one. */
  minutesEstimated: z.boolean(),
  airDate: z.string().nullable(),
  /** By the catalogue's word, or because the viewer has logged it. Only an aired episode takes votes. */
  aired: z.boolean(),
  seed: tagChoiceSchema.nullable(),
  votes: tallySchema,
  tag: tagSchema,
  /** How many viewers say that it is worth watching though it is filler. */
  worthMarks: z.number(),
});
/** An episode without its story text. */
export type TaggedEpisode = z.infer<typeof taggedEpisodeSchema>;

export const episodeSchema = taggedEpisodeSchema.extend({
  id: z.string(),
  /** Null while shielded, and where the catalogue has none; `summary` likewise. */
  name: z.string().nullable(),
  summary: z.string().nullable(),
  myVote: tagChoiceSchema.nullable(),
  myMark: z.boolean(),
});
export type Episode = z.infer<typeof episodeSchema>;

export const episodeQuerySchema = z.object({
  titleId: idSchema,
  /** `false` leaves every summary null, which makes a long show's list several times smaller. */
  summaries: z.stringbool().default(true),
});

const arcSchema = z.object({
  from: z.number(),
  /** Null while it is still running. */
  to: z.number().nullable(),
  /** Null while shielded. */
  name: z.string().nullable(),
});
export type Arc = z.infer<typeof arcSchema>;

/** The reply of `GET /episodes`: every episode from the first, with no gaps. */
export const episodeListSchema = z.object({ episodes: z.array(episodeSchema), arcs: z.array(arcSchema) });
export type EpisodeList = z.infer<typeof episodeListSchema>;

/** Episodes `from` to `to`, both included. */
export interface EpisodeRange {
  from: number;
  to: number;
}
