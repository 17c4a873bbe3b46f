import { z } from 'zod';

import { idSchema, text } from '../api/api.model.ts';
import { tagSchema, tallySchema } from './episode.model.ts';
import { tagChoiceSchema, titleSummarySchema } from '../titles/title.model.ts';

export const MAX_RANGES_LENGTH = 20_000;

/** The body of `PUT /curator/tags/seeds`. */
export const seedChangeSchema = z.object({
  titleId: idSchema,
  /** As filler lists write them: "26, 97, 101-106". */
  episodes: text(MAX_RANGES_LENGTH),
  /** `unknown` strikes the catalogue's seed out; null lets it stand again. */
  tag: tagSchema.nullable(),
});
export type SeedChange = z.infer<typeof seedChangeSchema>;

export const changedCountSchema = z.object({ changed: z.number() });
export type ChangedCount = z.infer<typeof changedCountSchema>;

const disputeSchema = z.object({
  title: titleSummarySchema,
  number: z.number(),
  seed: tagChoiceSchema.nullable(),
  votes: tallySchema,
  tag: tagSchema,
});
export type Dispute = z.infer<typeof disputeSchema>;

const massChangeSchema = z.object({
  title: titleSummarySchema,
  /** How many of its episodes votes have turned from their seed, or from Canon where they have none. */
  episodes: z.number(),
  /** How many of those are now Filler. */
  filler: z.number(),
});
export type MassChange = z.infer<typeof massChangeSchema>;

/** The reply of `GET /curator/tags/disputes`: episodes where votes overturned the seed or are close. */
export const disputeListSchema = z.object({
  /** The largest first. */
  massChanges: z.array(massChangeSchema),
  items: z.array(disputeSchema),
  total: z.number(),
});
export type DisputeList = z.infer<typeof disputeListSchema>;

const voterSchema = z.object({
  uid: z.string(),
  displayName: z.string(),
  votes: z.number(),
  /** Votes against the seed or, where there is none, against the community's tag. */
  dissent: z.number(),
});
export type Voter = z.infer<typeof voterSchema>;

/** The reply of `GET /curator/tags/voters`: a title's voters, most dissent first. */
export const voterListSchema = z.object({ items: z.array(voterSchema) });
export type VoterList = z.infer<typeof voterListSchema>;

const barredVoterSchema = voterSchema.pick({ uid: true, displayName: true });
export type BarredVoter = z.infer<typeof barredVoterSchema>;

/** The reply of `GET /curator/tags/barred`, the latest first. */
export const barredListSchema = z.object({ items: z.array(barredVoterSchema) });
export type BarredList = z.infer<typeof barredListSchema>;
