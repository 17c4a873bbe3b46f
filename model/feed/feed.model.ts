import { z } from 'zod';

import { filledText, idSchema, text } from '../api/api.model.ts';
import { titleSummarySchema } from '../titles/title.model.ts';

export const FEED_PAGE_SIZE = 20;
/** Ratings after which the "personalise" banner goes. */
export const RATINGS_TO_PERSONALISE = 3;
/** Fewer viewers than this are no trend and no evidence, and could be told apart. */
export const MIN_VIEWERS = 5;

export const traitFactorSchema = z.enum(['genre', 'studio', 'voiceActor']);
export type TraitFactor = z.infer<typeof traitFactorSchema>;
export const TRAIT_FACTORS = traitFactorSchema.options;

export const factorSchema = z.enum([...TRAIT_FACTORS, 'regionalTrend']);
export type Factor = z.infer<typeof factorSchema>;

export const FACTOR_WEIGHTS: Record<Factor, number> = {
  genre: 0.35,
  studio: 0.25,
  voiceActor: 0.2,
  regionalTrend: 0.2,
};

const partsSchema = z.object({
  genre: z.number(),
  studio: z.number(),
  voiceActor: z.number(),
  regionalTrend: z.number(),
});
export type Parts = z.infer<typeof partsSchema>;

const chipSchema = z.object({
  factor: factorSchema,
  /** The genre, studio or actor as the catalogue spells it; for a trend, the region or `global`. */
  value: z.string(),
  text: z.string(),
});
export type Chip = z.infer<typeof chipSchema>;

const ratedTitleSchema = z.object({ id: z.string(), name: z.string(), rating: z.number() });
export type RatedTitle = z.infer<typeof ratedTitleSchema>;

const cardSchema = z.object({
  title: titleSummarySchema,
  score: z.number(),
  parts: partsSchema,
  popularityPercentile: z.number(),
  chips: z.array(chipSchema),
  /** The catalogue's average rating, 1 to 10. */
  communityScore: z.number().nullable(),
  /** The viewer's liked title that speaks most for this one. */
  because: ratedTitleSchema.nullable(),
  /** The opening of the synopsis; null where that is shielded for anyone, or missing. */
  premise: z.string().nullable(),
});
export type Card = z.infer<typeof cardSchema>;

export const eraSchema = z.enum(['2020s', '2010s', '2000s', '1990s', 'earlier']);
export type Era = z.infer<typeof eraSchema>;

export const feedFiltersSchema = z.object({
  length: z.enum(['short', 'medium', 'long']).optional(),
  format: z.enum(['series', 'movie']).optional(),
  services: z.literal('mine').optional(),
  genre: filledText(200).optional(),
  era: eraSchema.optional(),
});
export type FeedFilters = z.infer<typeof feedFiltersSchema>;

export const MAX_CURSOR_LENGTH = 7000;

export const feedQuerySchema = feedFiltersSchema.extend({
  /** Defaults to the profile's `gemsBias`. */
  gems: z.coerce.number().min(0).max(100).optional(),
  /** The `next` of the page before. */
  after: z
    .string()
    .max(MAX_CURSOR_LENGTH)
    .regex(/^[\da-z.]+$/, 'is not the cursor of a page')
    .optional(),
});
export type FeedQuery = z.infer<typeof feedQuerySchema>;

/** The reply of `GET /feed`. */
export const feedPageSchema = z.object({
  items: z.array(cardSchema),
  next: z.string().nullable(),
});
export type FeedPage = z.infer<typeof feedPageSchema>;

export const cardListSchema = z.object({ items: z.array(cardSchema) });

/** The reply of `GET /feed/similar/:titleId`. `fans` counts those who paired the two; null if none did. */
export const similarListSchema = z.object({
  items: z.array(z.object({ title: titleSummarySchema, fans: z.number().nullable() })),
});
export type SimilarList = z.infer<typeof similarListSchema>;

const reasonSchema = z.object({
  value: z.string(),
  isFavourite: z.boolean(),
  /** How many of the viewer's rated titles share it, and their average rating. */
  count: z.number(),
  average: z.number().nullable(),
  /** The best rated of them, and then the worst. */
  titles: z.array(ratedTitleSchema),
});
export type Reason = z.infer<typeof reasonSchema>;

/** The reply of `GET /feed/why/:titleId`. */
export const explanationSchema = z.object({
  parts: partsSchema,
  reasons: z.record(traitFactorSchema, z.array(reasonSchema)),
  /** Viewers in the region who logged it in the last 14 days; 0 below `MIN_VIEWERS`. */
  regionalViewers: z.number(),
  alsoLiked: z.array(z.object({ id: z.string(), name: z.string(), viewers: z.number() })),
  /** The viewer's liked titles that fans of the list service have paired with this one. */
  fanPairs: z.array(z.object({ id: z.string(), name: z.string(), fans: z.number() })),
});
export type Explanation = z.infer<typeof explanationSchema>;

/** The reply of `GET /feed/up-next`. */
export const upNextSchema = z.object({
  items: z.array(z.object({ title: titleSummarySchema, after: z.string() })),
});
export type UpNext = z.infer<typeof upNextSchema>;

export const titleListSchema = z.object({ items: z.array(titleSummarySchema) });
export type TitleList = z.infer<typeof titleListSchema>;

export const dismissalSchema = z.object({ titleId: idSchema, dismissed: z.boolean() });
export type Dismissal = z.infer<typeof dismissalSchema>;

export const traitQuerySchema = z.object({ factor: traitFactorSchema, q: text(100).default('') });

/** The reply of `GET /feed/traits`: each name with the best-known title that has it. */
export const traitListSchema = z.object({
  items: z.array(z.object({ name: z.string(), knownFor: z.string() })),
});
export type TraitList = z.infer<typeof traitListSchema>;
