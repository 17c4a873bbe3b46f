import { z } from 'zod';

import { idSchema } from '../api/api.model.ts';
import type { Endpoints } from '../api/endpoint.model.ts';
import {
  browsePageSchema,
  browseQuerySchema,
  offerListSchema,
  offerQuerySchema,
  relatedListSchema,
} from './browse.model.ts';

export const browseApi = {
  page: { method: 'GET', path: '/browse', query: browseQuerySchema, reply: browsePageSchema },
  offers: { method: 'GET', path: '/browse/offers', query: offerQuerySchema, reply: offerListSchema },
  related: {
    method: 'GET',
    path: '/titles/:id/related',
    params: z.object({ id: idSchema }),
    reply: relatedListSchema,
  },
} as const satisfies Endpoints;
