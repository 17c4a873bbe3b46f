import { z } from 'zod';

import { idSchema } from '../api/api.model.ts';
import type { Endpoints } from '../api/endpoint.model.ts';
import { pathDraftSchema, pathEditSchema, pathOrderSchema, watchPathSchema } from './path.model.ts';

const params = z.object({ franchiseId: idSchema });

export const pathsApi = {
  read: { method: 'GET', path: '/paths/:franchiseId', params, reply: watchPathSchema },
  chooseOrder: {
    method: 'PUT',
    path: '/paths/:franchiseId/order',
    params,
    body: z.object({ order: pathOrderSchema }),
    reply: watchPathSchema,
  },
  draft: {
    method: 'GET',
    path: '/curator/paths/:franchiseId',
    access: 'curator',
    params,
    reply: pathDraftSchema,
  },
  save: {
    method: 'PUT',
    path: '/curator/paths/:franchiseId',
    access: 'curator',
    params,
    body: pathEditSchema,
    reply: pathDraftSchema,
  },
  reset: {
    method: 'DELETE',
    path: '/curator/paths/:franchiseId',
    access: 'curator',
    params,
    reply: pathDraftSchema,
  },
} as const satisfies Endpoints;
