import { z } from 'zod';

import { filledText, idSchema, text } from '../api/api.model.ts';
import { MAX_EPISODE, titleSummarySchema } from '../titles/title.model.ts';

const MAX_CHAPTERS = 200;
export const MAX_STEPS = 500;
export const MAX_CHAPTER_NAME = 80;

export const stepKindSchema = z.enum(['required', 'optional', 'recap']);
export type StepKind = z.infer<typeof stepKindSchema>;

const episodeNumberSchema = z.int('must be a whole number').min(1).max(MAX_EPISODE);

export const stepSchema = z.object({
  titleId: idSchema,
  kind: stepKindSchema,
  from: episodeNumberSchema.default(1),
  /** Null for "to the title's end", wherever that comes to be. */
  to: episodeNumberSchema.nullable().default(null),
});
/** A title, or a run of its episodes, at one place on a path. */
export type Step = z.infer<typeof stepSchema>;

export const chapterNameSchema = filledText(MAX_CHAPTER_NAME);

const chapterSchema = z.object({ name: chapterNameSchema, steps: z.array(stepSchema).max(MAX_STEPS) });
export type Chapter = z.infer<typeof chapterSchema>;

/** The body of `PUT /curator/paths/:franchiseId`. */
export const pathEditSchema = z.object({
  /** The revision that was edited. The save is refused if another has replaced it. */
  revision: text(2000),
  chapters: z.array(chapterSchema).max(MAX_CHAPTERS),
});
export type PathEdit = z.infer<typeof pathEditSchema>;

const headSchema = z.object({
  franchiseId: z.string(),
  name: z.string(),
  /** Worked out from relations and release dates, since no curator has edited it. */
  automatic: z.boolean(),
});

/** The reply of `GET /curator/paths/:franchiseId`. */
export const pathDraftSchema = headSchema.extend({
  revision: z.string(),
  chapters: z.array(chapterSchema.extend({ name: z.string() })),
  /** The steps' titles, and the rest of the franchise. */
  titles: z.array(titleSummarySchema),
});
export type PathDraft = z.infer<typeof pathDraftSchema>;

const pathNodeSchema = z.object({
  id: z.string(),
  chapterId: z.string(),
  order: z.number(),
  kind: stepKindSchema,
  title: titleSummarySchema,
  from: z.number(),
  /** Null where the title has no known end. */
  to: z.number().nullable(),
  /** The title's last episode that can be watched now; null where the catalogue does not say. */
  available: z.number().nullable(),
  /** The length of each known episode, starting with `from`. */
  minutes: z.array(z.number()),
  minutesEstimated: z.boolean(),
  /** The numbers of its filler episodes. */
  filler: z.array(z.number()),
});
export type PathNode = z.infer<typeof pathNodeSchema>;

const pathChapterSchema = z.object({
  id: z.string(),
  order: z.number(),
  /** Null while shielded. */
  name: z.string().nullable(),
  /** Only a curator's name is story text; an automatic one repeats a title's. */
  curated: z.boolean(),
});
export type PathChapter = z.infer<typeof pathChapterSchema>;

/** The reply of `GET /paths/:franchiseId`. The device lays its list over it, so it works offline. */
export const watchPathSchema = headSchema.extend({
  chapters: z.array(pathChapterSchema),
  nodes: z.array(pathNodeSchema),
});
export type WatchPath = z.infer<typeof watchPathSchema>;
