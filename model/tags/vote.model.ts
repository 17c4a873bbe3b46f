import { z } from 'zod';

import { idSchema } from '../api/api.model.ts';
import { MAX_EPISODE, tagChoiceSchema } from '../titles/title.model.ts';

/** Above tagging the longest shows in full. Each episode of a range counts, and so does a withdrawal. */
export const DAILY_VOTES = 5000;
/** How many of those may go against the seeds while an account is new. */
export const NEWCOMER_DISSENT = 30;
export const NEWCOMER_DAYS = 7;

const episodeNumberSchema = z.int().min(1).max(MAX_EPISODE);

/** A null choice withdraws the vote. */
export const voteSchema = z.object({ episodeId: idSchema, choice: tagChoiceSchema.nullable() });
export type Vote = z.infer<typeof voteSchema>;

const rangeVoteSchema = z
  .object({
    titleId: idSchema,
    from: episodeNumberSchema,
    to: episodeNumberSchema,
    choice: tagChoiceSchema.nullable(),
  })
  .refine(({ from, to }) => from <= to, { path: ['to'], message: 'must not be before "from"' });
export type RangeVote = z.infer<typeof rangeVoteSchema>;

export const voteWriteSchema = z.discriminatedUnion('op', [
  z.object({ op: z.literal('vote'), payload: voteSchema }),
  z.object({ op: z.literal('vote-range'), payload: rangeVoteSchema }),
]);
export type VoteWrite = z.infer<typeof voteWriteSchema>;

const worthMarkSchema = z.object({ episodeId: idSchema, isWorth: z.boolean() });
export type WorthMark = z.infer<typeof worthMarkSchema>;

/** Marks a filler episode as worth watching, or takes the mark back. */
export const markWriteSchema = z.object({ op: z.literal('worth'), payload: worthMarkSchema });
export type MarkWrite = z.infer<typeof markWriteSchema>;
