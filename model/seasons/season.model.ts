import { z } from 'zod';

import { idSchema } from '../api/api.model.ts';
import { conventionSchema } from '../conventions/convention.model.ts';
import { titleSummarySchema } from '../titles/title.model.ts';

const airingSchema = z.object({
  title: titleSummarySchema,
  /** The first and last of the episodes that come out together; null where the catalogue has only a weekly slot. */
  firstEpisode: z.number().nullable(),
  lastEpisode: z.number().nullable(),
  /** Null where the catalogue has only the date. */
  airsAt: z.string().nullable(),
});
export type Airing = z.infer<typeof airingSchema>;

const airingDaySchema = z.object({ day: z.string(), airings: z.array(airingSchema) });
export type AiringDay = z.infer<typeof airingDaySchema>;

/** The body of `PUT /hype`. */
export const hypeChangeSchema = z.object({ titleId: idSchema, hyped: z.boolean() });
export type HypeChange = z.infer<typeof hypeChangeSchema>;

export const hypeSchema = z.object({ hyped: z.boolean(), hypeCount: z.number() });
export type Hype = z.infer<typeof hypeSchema>;

const premiereSchema = hypeSchema.extend({ title: titleSummarySchema });
export type Premiere = z.infer<typeof premiereSchema>;

/** The reply of `GET /seasons`. */
export const seasonsSchema = z.object({
  /** The zone that the days are in. */
  timeZone: z.string(),
  yesterday: airingDaySchema,
  /** Today and the six days after it; a day on which nothing airs is left out. */
  week: z.array(airingDaySchema),
  upcoming: z.array(premiereSchema),
  conventions: z.array(conventionSchema),
});
export type Seasons = z.infer<typeof seasonsSchema>;
