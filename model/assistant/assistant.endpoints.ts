import { doneSchema } from '../api/api.model.ts';
import type { Endpoints } from '../api/endpoint.model.ts';
import {
  messageParamsSchema,
  newsSchema,
  questionSchema,
  threadPageSchema,
  threadQuerySchema,
  usageSchema,
  wordingSchema,
} from './assistant.model.ts';

export const assistantApi = {
  ask: {
    method: 'POST',
    path: '/assistant',
    description: 'Server-sent events: `{text}` pieces, then `done` with the stored messages, or `failed`.',
    body: questionSchema,
    reply: 'events',
  },
  thread: { method: 'GET', path: '/assistant/messages', query: threadQuerySchema, reply: threadPageSchema },
  reveal: {
    method: 'POST',
    path: '/assistant/messages/:id/reveal',
    description: "The model's own words behind an answer. They may spoil the story.",
    params: messageParamsSchema,
    reply: wordingSchema,
  },
  news: { method: 'GET', path: '/assistant/news', reply: newsSchema },
  clear: { method: 'DELETE', path: '/assistant/messages', reply: doneSchema },
  usage: { method: 'GET', path: '/usage', reply: usageSchema },
} as const satisfies Endpoints;
