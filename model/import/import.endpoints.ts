import { z } from 'zod';

import { idSchema } from '../api/api.model.ts';
import type { Endpoints } from '../api/endpoint.model.ts';
import {
  importJobSchema,
  importOverviewSchema,
  importRequestSchema,
  keptTitlesSchema,
  skippedTitlesSchema,
} from './import.model.ts';

const params = z.object({ id: idSchema });

export const importApi = {
  overview: { method: 'GET', path: '/import', reply: importOverviewSchema },
  byUsername: { method: 'POST', path: '/import', body: importRequestSchema, reply: importJobSchema },
  byFile: { method: 'POST', path: '/import/file', body: 'file', reply: importJobSchema },
  skipped: { method: 'GET', path: '/import/skipped', reply: skippedTitlesSchema },
  job: { method: 'GET', path: '/import/:id', params, reply: importJobSchema },
  kept: { method: 'GET', path: '/import/:id/kept', params, reply: keptTitlesSchema },
  undo: { method: 'POST', path: '/import/:id/undo', params, reply: importJobSchema },
  cancel: { method: 'POST', path: '/import/:id/cancel', params, reply: importJobSchema },
  dismiss: { method: 'POST', path: '/import/:id/dismiss', params, reply: importJobSchema },
} as const satisfies Endpoints;
