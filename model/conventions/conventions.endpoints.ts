import { z } from 'zod';

import { doneSchema, idSchema } from '../api/api.model.ts';
import type { Endpoints } from '../api/endpoint.model.ts';
import {
  conventionAddSchema,
  conventionChangeSchema,
  conventionListSchema,
  conventionSchema,
} from './convention.model.ts';

const params = z.object({ id: idSchema });

export const conventionsApi = {
  list: { method: 'GET', path: '/conventions', access: 'curator', reply: conventionListSchema },
  add: {
    method: 'POST',
    path: '/conventions',
    access: 'curator',
    body: conventionAddSchema,
    reply: conventionSchema,
  },
  change: {
    method: 'PUT',
    path: '/conventions/:id',
    access: 'curator',
    params,
    body: conventionChangeSchema,
    reply: conventionSchema,
  },
  remove: { method: 'DELETE', path: '/conventions/:id', access: 'curator', params, reply: doneSchema },
} as const satisfies Endpoints;
