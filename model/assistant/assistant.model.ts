import { z } from 'zod';

import { filledText, idSchema } from '../api/api.model.ts';
import { planSchema, type Plan } from '../profile/profile.model.ts';
import { checkpointSchema } from '../shield/shield.model.ts';
import { titleSummarySchema } from '../titles/title.model.ts';
import { answerPartSchema } from './answer-part.model.ts';

export const DAILY_MESSAGES: Record<Plan, number> = { free: 10, pro: 200 };
export const MAX_MESSAGE_LENGTH = 1000;
export const THREAD_PAGE_SIZE = 50;
/** The code of the 429 that the daily limit gives, as opposed to rate limiting. */
export const DAILY_LIMIT_CODE = 'daily_limit';

/** The reply of `GET /usage`. */
export const usageSchema = z.object({
  plan: planSchema,
  used: z.number(),
  limit: z.number(),
  resetsAt: z.string(),
});
export type Usage = z.infer<typeof usageSchema>;

/** The body of `POST /assistant`. Sent again with the same `id`, it is answered from the thread and not counted. */
export const questionSchema = z.object({
  message: filledText(MAX_MESSAGE_LENGTH),
  titleId: idSchema.nullish(),
  id: idSchema.optional(),
});
export type Question = z.infer<typeof questionSchema>;

const messageKindSchema = z.enum(['chat', 'reminder', 'proactive']);
export type MessageKind = z.infer<typeof messageKindSchema>;

const chatMessageSchema = z.object({
  id: z.number(),
  role: z.enum(['user', 'assistant']),
  kind: messageKindSchema,
  /** All of it in plain words. Null while it is shielded. */
  text: z.string().nullable(),
  /** An answer as the app shows it. Empty for a question, and while it is shielded. */
  parts: z.array(answerPartSchema),
  /** The `id` that a question was sent with, and that its answer belongs to. */
  questionId: z.string().optional(),
  /** Why a question got no answer. It was not counted, and may be sent again. */
  failure: z.string().optional(),
  /** How far the viewer must be to read it. */
  opensAfter: z.array(checkpointSchema),
  /** Whether the guard kept some of a model's words back. */
  withheld: z.boolean(),
  /** The title that the chat was about when it was sent. */
  subject: titleSummarySchema.pick({ id: true, name: true }).optional(),
  /** The titles that it suggests or announces. */
  titles: z.array(titleSummarySchema),
  createdAt: z.string(),
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;

export const threadQuerySchema = z.object({
  /** Only the messages about this title. */
  titleId: idSchema.optional(),
  before: z.coerce.number().pipe(z.int().min(1)).optional(),
});

/** The reply of `GET /assistant/messages`, newest first. `next` is the `before` of the older page. */
export const threadPageSchema = z.object({
  messages: z.array(chatMessageSchema),
  next: z.number().nullable(),
});
export type ThreadPage = z.infer<typeof threadPageSchema>;

export const messageParamsSchema = z.object({ id: z.coerce.number().pipe(z.int().min(1)) });

/** A model's reply as it wrote it. */
export const wordingSchema = z.object({ text: z.string() });

/** The reply of `GET /assistant/news`: the id of the newest message that the assistant started, or 0. */
export const newsSchema = z.object({ latestId: z.number() });
export type News = z.infer<typeof newsSchema>;

/** The data of the stream's `done` event. */
export const exchangeSchema = z.object({ messages: z.array(chatMessageSchema), usage: usageSchema });
export type Exchange = z.infer<typeof exchangeSchema>;

/** The data of the stream's other events: a piece of the answer. */
export const answerPieceSchema = z.object({ text: z.string() });
