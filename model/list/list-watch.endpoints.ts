import { z } from 'zod';

import type { Endpoints } from '../api/endpoint.model.ts';

/** Under the minute after which proxies commonly give up on a silent request. */
export const LIST_WAIT_MS = 50_000;

export const listWatchApi = {
  revision: {
    method: 'GET',
    path: '/list/revision',
    description: 'With `known`, answers only once the revision is another, or after 50 seconds.',
    query: z.object({ known: z.coerce.number().pipe(z.int32().min(0)).optional() }),
    reply: z.object({ revision: z.number() }),
  },
} as const satisfies Endpoints;
