import { z } from 'zod';

import { titleSummarySchema } from '../titles/title.model.ts';

const linkTargetSchema = z.discriminatedUnion('to', [
  z.object({ to: z.literal('path'), titleId: z.string() }),
  z.object({ to: z.literal('stream'), url: z.string() }),
  z.object({ to: z.enum(['library', 'seasons', 'search', 'stats']) }),
]);
export type LinkTarget = z.infer<typeof linkTargetSchema>;

export const answerPartSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('text'), text: z.string() }),
  /** Watched story text, word for word. `episode` is 0 for a synopsis. */
  z.object({
    type: z.literal('quote'),
    titleId: z.string(),
    episode: z.number(),
    source: z.string(),
    text: z.string(),
  }),
  z.object({
    type: z.literal('card'),
    title: titleSummarySchema,
    detail: z.string().optional(),
    reasons: z.array(z.string()).optional(),
  }),
  z.object({ type: z.literal('link'), label: z.string(), target: linkTargetSchema }),
  /** A change made to the list. An `undo` write with `writeId` takes it back. */
  z.object({ type: z.literal('change'), text: z.string(), title: titleSummarySchema, writeId: z.string() }),
  /** Messages to send with a tap. */
  z.object({ type: z.literal('suggestions'), messages: z.array(z.string()) }),
  /** Stands for a model's own words on the story, which stay on the server until they are revealed. */
  z.object({ type: z.literal('withheld'), text: z.string() }),
]);
export type AnswerPart = z.infer<typeof answerPartSchema>;
