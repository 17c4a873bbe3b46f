import { z } from 'zod';

import { filledText, regionSchema, text } from '../../model/api/api.model.ts';
import {
  airingStatusSchema,
  MAX_EPISODE,
  relationTypeSchema,
  tagChoiceSchema,
  titleFormatSchema,
} from '../../model/titles/title.model.ts';
import { plainText } from './plain-text.ts';

const MAX_NAME = 1000;
const MAX_STORY = 20_000;
const MAX_LIST = 1000;

const listOf = <Item extends z.ZodType>(item: Item) => z.array(item).max(MAX_LIST).default([]);

const malId = z.int32().positive();
/** Names are compared as they are spelled, and text copied from a web page has no-break spaces. */
const name = text(MAX_NAME)
  .overwrite((written) => plainText(written).replaceAll('\u00a0', ' '))
  .trim();
const keyword = <Choice extends string>(choices: z.ZodType<Choice, Choice>) =>
  z.string().trim().toLowerCase().pipe(choices);
const names = listOf(name).transform((all) => [...new Set(all)].filter(Boolean));
const story = text(MAX_STORY).overwrite(plainText).trim();
const minutes = z.number().min(0).max(10_000);
const webAddress = text(2000).regex(/^https?:\/\/\S+$/, 'must be an http or https address');

const day = z.iso.date('must be a day such as 2013-04-07').regex(/^[12]/, 'is not a plausible year');
const dayMonthOrYear = z
  .string()
  .refine(
    (date) => /^[12]\d{3}(-0[1-9]|-1[0-2])?$/.test(date) || day.safeParse(date).success,
    'must be a day, month or year such as 2013-04-07, 2013-04 or 2013',
  );
const isoInstant = z.iso
  .datetime({ offset: true, error: 'must be a time with its zone, such as 2027-01-09T01:25:00+09:00' })
  .regex(/^[12]/, 'is not a plausible year');
/** Databases and Python write a space for the T, or an offset without its colon. */
const instant = z
  .string()
  .overwrite((time) => time.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'))
  .pipe(isoInstant);

export const linkRowSchema = z.object({
  service: filledText(100),
  url: webAddress,
  regions: listOf(z.string().toUpperCase().pipe(regionSchema)),
});

/** A line of `titles.jsonl`. */
export const titleRowSchema = z.object({
  malId,
  name: name.min(1, 'must not be empty'),
  anilistId: malId.optional(),
  englishName: name.optional(),
  altNames: names,
  format: keyword(titleFormatSchema).optional(),
  status: keyword(airingStatusSchema).optional(),
  startDate: dayMonthOrYear.optional(),
  episodeCount: z.int().min(0).max(MAX_EPISODE).optional(),
  episodeMinutes: minutes.optional(),
  genres: names,
  studios: names,
  voiceActors: names,
  popularity: z.int32().min(0).default(0),
  score: z.number().min(0).max(10).optional(),
  adult: z.boolean().default(false),
  posterUrl: webAddress.optional(),
  synopsis: story.optional(),
  relations: listOf(z.object({ malId, type: keyword(relationTypeSchema) })),
  streamingLinks: listOf(linkRowSchema),
  fanPairs: listOf(z.object({ malId, votes: z.int32().positive() })),
  similar: listOf(malId),
});
export type TitleRow = z.infer<typeof titleRowSchema>;

/** A line of `episodes.jsonl`. */
export const episodeRowSchema = z.object({
  malId,
  number: z.int().min(1).max(MAX_EPISODE),
  name: name.optional(),
  summary: story.optional(),
  seedTag: keyword(tagChoiceSchema).optional(),
  minutes: minutes.optional(),
  airDate: day.optional(),
  airsAt: instant.optional(),
});
export type EpisodeRow = z.infer<typeof episodeRowSchema>;
