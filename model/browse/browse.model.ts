import { z } from 'zod';

import { filledText, text } from '../api/api.model.ts';
import { SEASONS } from '../seasons/anime-season.util.ts';
import { relationTypeSchema, titleSummarySchema } from '../titles/title.model.ts';

export const FIRST_YEAR = 1900;
const LAST_YEAR = 2999;

/** A title must pass every filter that is given. Names are as the catalogue spells them. */
export const browseFiltersSchema = z.object({
  genre: filledText(200).optional(),
  studio: filledText(200).optional(),
  voiceActor: filledText(200).optional(),
  year: z.coerce.number<number>().int().min(FIRST_YEAR).max(LAST_YEAR).optional(),
  /** Needs a year. */
  season: z.enum(SEASONS).optional(),
});
export type BrowseFilters = z.infer<typeof browseFiltersSchema>;

export const browseOrderSchema = z.enum(['match', 'members', 'score']);
export type BrowseOrder = z.infer<typeof browseOrderSchema>;

export const browseQuerySchema = browseFiltersSchema
  .extend({
    order: browseOrderSchema.default('match'),
    /** Leaves out what is on the viewer's list, unless it is only Planned. */
    hideSeen: z.stringbool().default(false),
    /** The `next` of the page before. */
    after: z.coerce.number<number>().int().min(0).default(0),
  })
  .refine(({ year, season }) => !season || year, { path: ['season'], message: 'needs a year' });
export type BrowseQuery = z.infer<typeof browseQuerySchema>;

const browseItemSchema = z.object({ title: titleSummarySchema, communityScore: z.number().nullable() });
export type BrowseItem = z.infer<typeof browseItemSchema>;

export const browsePageSchema = z.object({
  items: z.array(browseItemSchema),
  /** How many titles pass the filters, seen or not. */
  total: z.number(),
  next: z.number().nullable(),
});
export type BrowsePage = z.infer<typeof browsePageSchema>;

export const offerQuerySchema = z.object({ q: text(200).default('') });

const offerSchema = z.object({ filters: browseFiltersSchema, total: z.number() });
/** A way into Browse that typed words name. */
export type BrowseOffer = z.infer<typeof offerSchema>;

export const offerListSchema = z.object({ offers: z.array(offerSchema) });

const relatedTitleSchema = z.object({ title: titleSummarySchema, relation: relationTypeSchema });
export type RelatedTitle = z.infer<typeof relatedTitleSchema>;

export const relatedListSchema = z.object({ items: z.array(relatedTitleSchema) });
