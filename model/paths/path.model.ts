import { z } from 'zod';

import { filledText, idSchema, text } from '../api/api.model.ts';
import { MAX_EPISODE, titleSummarySchema } from '../titles/title.model.ts';

const MAX_CHAPTERS = 200;
export const MAX_STEPS = 500;
export const MAX_CHAPTER_NAME = 80;
export const MAX_WHY = 200;

/** `release` is the order for a first viewing, which as a rule is that of release. */
export const pathOrderSchema = z.enum(['release', 'story']);
export type PathOrder = z.infer<typeof pathOrderSchema>;

export const stepKindSchema = z.enum(['required', 'optional', 'recap']);
export type StepKind = z.infer<typeof stepKindSchema>;

/** A title's role in its franchise is its kind on the path. */
export const ROLES = { required: 'main', optional: 'side', recap: 'recap' } as const;
export const STEP_KINDS = { main: 'required', side: 'optional', recap: 'recap' } as const;

const episodeNumberSchema = z.int('must be a whole number').min(1).max(MAX_EPISODE);

export const stepSchema = z.object({
  titleId: idSchema,
  kind: stepKindSchema,
  from: episodeNumberSchema.default(1),
  /** Null for "to the title's end", wherever that comes to be. */
  to: episodeNumberSchema.nullable().default(null),
  /** Why it stands here. Every viewer sees this, so it tells nothing of the story. */
  why: text(MAX_WHY).optional(),
  /** The titles that it waits for, in place of all the required ones before it. */
  after: z.array(idSchema).max(MAX_STEPS).optional(),
  /** The titles whose whole story it tells too. */
  insteadOf: z.array(idSchema).max(MAX_STEPS).optional(),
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

const pathSourceSchema = z.enum(['automatic', 'shipped', 'curated']);
export type PathSource = z.infer<typeof pathSourceSchema>;

const headSchema = z.object({
  franchiseId: z.string(),
  name: z.string(),
  /** Worked out from links, names and release dates, since nobody has written one. */
  automatic: z.boolean(),
  source: pathSourceSchema,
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
  why: z.string().nullable(),
  /** The story cannot go on without it. Any other node is skipped by dropping its title. */
  isCore: z.boolean(),
  /** Of a spin-off or another version that follows the path. It is no part of the time left. */
  isApart: z.boolean(),
  /** The ids of other tellings. Finishing one gets a viewer past this node too. */
  tellings: z.array(z.string()),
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
  /** Of those, the ones that viewers say are worth watching. */
  worthWatching: z.array(z.number()),
});
export type PathNode = z.infer<typeof pathNodeSchema>;

const pathChapterSchema = z.object({
  id: z.string(),
  order: z.number(),
  /** Null while shielded. */
  name: z.string().nullable(),
  /** Whether someone wrote its name, which makes it story text. The others repeat a title's. */
  curated: z.boolean(),
});
export type PathChapter = z.infer<typeof pathChapterSchema>;

/** The reply of `GET /paths/:franchiseId`. The device lays its list over it, so it works offline. */
export const watchPathSchema = headSchema.extend({
  order: pathOrderSchema,
  hasStoryOrder: z.boolean(),
  chapters: z.array(pathChapterSchema),
  nodes: z.array(pathNodeSchema),
});
export type WatchPath = z.infer<typeof watchPathSchema>;
