import { z } from 'zod';

import { doneSchema, idSchema } from '../api/api.model.ts';
import type { Endpoints } from '../api/endpoint.model.ts';
import { serviceIdOf } from './services.util.ts';
import {
  linksEditSchema,
  serviceSaveSchema,
  serviceIdSchema,
  serviceListSchema,
  titleLinksSchema,
  watchQuerySchema,
  watchReplySchema,
} from './watch.model.ts';

const ofTitle = z.object({ titleId: idSchema });
const ofService = z.object({ id: serviceIdSchema.transform(serviceIdOf) });

export const watchApi = {
  links: { method: 'GET', path: '/watch', query: watchQuerySchema, reply: watchReplySchema },
  services: { method: 'GET', path: '/services', reply: serviceListSchema },
  titleLinks: {
    method: 'GET',
    path: '/curator/links/:titleId',
    access: 'curator',
    params: ofTitle,
    reply: titleLinksSchema,
  },
  saveLinks: {
    method: 'PUT',
    path: '/curator/links/:titleId',
    access: 'curator',
    params: ofTitle,
    body: linksEditSchema,
    reply: doneSchema,
  },
  resetLinks: {
    method: 'DELETE',
    path: '/curator/links/:titleId',
    access: 'curator',
    params: ofTitle,
    reply: doneSchema,
  },
  saveService: {
    method: 'PUT',
    path: '/curator/services/:id',
    access: 'curator',
    params: ofService,
    body: serviceSaveSchema,
    reply: doneSchema,
  },
  resetService: {
    method: 'DELETE',
    path: '/curator/services/:id',
    access: 'curator',
    params: ofService,
    reply: doneSchema,
  },
} as const satisfies Endpoints;
