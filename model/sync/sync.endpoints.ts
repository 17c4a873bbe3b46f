import type { Endpoints } from '../api/endpoint.model.ts';
import { syncReplySchema, syncRequestSchema } from './sync.model.ts';

export const syncApi = {
  send: { method: 'POST', path: '/sync', body: syncRequestSchema, reply: syncReplySchema },
} as const satisfies Endpoints;
