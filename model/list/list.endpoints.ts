import { z } from 'zod';

import { doneSchema } from '../api/api.model.ts';
import type { Endpoints } from '../api/endpoint.model.ts';
import { listChangeSchema, listReplySchema } from './list.model.ts';
import { statsSchema } from './stats.model.ts';

export const listApi = {
  read: {
    method: 'GET',
    path: '/list',
    query: z.object({ since: z.coerce.number().pipe(z.int32().min(0)).optional() }),
    reply: listReplySchema,
  },
  change: {
    method: 'PUT',
    path: '/list/:titleId',
    params: listChangeSchema.pick({ titleId: true }),
    body: listChangeSchema.omit({ titleId: true }),
    reply: doneSchema,
  },
  stats: { method: 'GET', path: '/stats', reply: statsSchema },
} as const satisfies Endpoints;
