import { z } from 'zod';

import {
  airingStatusSchema,
  MAX_EPISODE,
  relationTypeSchema,
  streamingLinkSchema,
  tagChoiceSchema,
  titleFormatSchema,
} from '../../model/title.model.ts';

const malId = z.int32().positive();
const names = z.array(z.string()).default([]);

/** A line of `titles.jsonl`. */
export const titleRowSchema = z.object({
  malId,
  name: z.string().min(1),
  anilistId: malId.optional(),
  englishName: z.string().optional(),
  altNames: names,
  format: titleFormatSchema.optional(),
  status: airingStatusSchema.optional(),
  startDate: z.string().optional(),
  episodeCount: z.int().min(0).max(MAX_EPISODE).optional(),
  episodeMinutes: z.number().min(0).optional(),
  genres: names,
  studios: names,
  voiceActors: names,
  popularity: z.int32().min(0).default(0),
  score: z.number().min(0).max(10).optional(),
  adult: z.boolean().default(false),
  posterUrl: z.string().optional(),
  synopsis: z.string().optional(),
  relations: z.array(z.object({ malId, type: relationTypeSchema })).default([]),
  streamingLinks: z.array(streamingLinkSchema.extend({ regions: names })).default([]),
});
export type TitleRow = z.infer<typeof titleRowSchema>;

/** A line of `episodes.jsonl`. */
export const episodeRowSchema = z.object({
  malId,
  number: z.int().min(1).max(MAX_EPISODE),
  name: z.string().optional(),
  summary: z.string().optional(),
  seedTag: tagChoiceSchema.optional(),
  minutes: z.number().min(0).optional(),
  airDate: z.iso.date().optional(),
  airsAt: z.iso.datetime({ offset: true }).optional(),
});
export type EpisodeRow = z.infer<typeof episodeRowSchema>;
