import { z } from 'zod';

import { text } from '../api/api.model.ts';
import type { Endpoints } from '../api/endpoint.model.ts';
import { comparisonSchema, tasteCardReplySchema } from './taste-card.model.ts';

export const tasteCardApi = {
  own: { method: 'POST', path: '/taste-card', reply: tasteCardReplySchema },
  update: { method: 'PUT', path: '/taste-card', reply: tasteCardReplySchema },
  revoke: { method: 'POST', path: '/taste-card/revoke', reply: tasteCardReplySchema },
  compare: { method: 'GET', path: '/compare', query: z.object({ code: text(200) }), reply: comparisonSchema },
} as const satisfies Endpoints;
