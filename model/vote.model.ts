import { z } from 'zod';

import { idSchema } from './api.model.ts';
import { MAX_EPISODE, tagChoiceSchema } from './title.model.ts';

const episodeNumberSchema = z.int().min(1).max(MAX_EPISODE);

/** A null choice withdraws the vote. */
export const voteSchema = z.object({ episodeId: idSchema, choice: tagChoiceSchema.nullable() });
export type Vote = z.infer<typeof voteSchema>;

export const rangeVoteSchema = z.object({
  titleId: idSchema,
  from: episodeNumberSchema,
  to: episodeNumberSchema,
  choice: tagChoiceSchema.nullable(),
});
export type RangeVote = z.infer<typeof rangeVoteSchema>;

export const voteWriteSchema = z.discriminatedUnion('op', [
  z.object({ op: z.literal('vote'), payload: voteSchema }),
  z.object({ op: z.literal('vote-range'), payload: rangeVoteSchema }),
]);
export type VoteWrite = z.infer<typeof voteWriteSchema>;
