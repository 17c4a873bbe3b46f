import { doneSchema } from '../api/api.model.ts';
import type { Endpoints } from '../api/endpoint.model.ts';
import {
  newsSchema,
  questionSchema,
  threadPageSchema,
  threadQuerySchema,
  usageSchema,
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
  news: { method: 'GET', path: '/assistant/news', reply: newsSchema },
  clear: { method: 'DELETE', path: '/assistant/messages', reply: doneSchema },
  usage: { method: 'GET', path: '/usage', reply: usageSchema },
} as const satisfies Endpoints;
