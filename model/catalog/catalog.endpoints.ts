import { z } from 'zod';

import type { Endpoints } from '../api/endpoint.model.ts';
import { catalogStateSchema, clientIdSchema, syncStatusSchema } from './catalog.model.ts';

export const catalogApi = {
  state: { method: 'GET', path: '/catalog', reply: catalogStateSchema },
  syncStatus: { method: 'GET', path: '/server/catalog', access: 'owner', reply: syncStatusSchema },
  saveClientId: {
    method: 'PUT',
    path: '/server/catalog/client-id',
    access: 'owner',
    description: 'Checks the id with MyAnimeList, keeps it and starts the sync.',
    body: z.object({ clientId: clientIdSchema }),
    reply: syncStatusSchema,
  },
  removeClientId: {
    method: 'DELETE',
    path: '/server/catalog/client-id',
    access: 'owner',
    reply: syncStatusSchema,
  },
} as const satisfies Endpoints;
