import { z } from 'zod';

import { doneSchema } from './api.model.ts';
import type { Endpoints } from './endpoint.model.ts';

export const switchesSchema = z.object({
  force401: z.boolean().optional(),
  fail: z.boolean().optional(),
  delayMs: z.int().min(0).max(60_000).optional(),
});

export const serverApi = {
  health: {
    method: 'GET',
    path: '/health',
    access: 'public',
    reply: doneSchema.extend({ titles: z.number() }),
  },
  switches: { method: 'PUT', path: '/dev/switches', body: switchesSchema, reply: doneSchema },
} as const satisfies Endpoints;
