import { z } from 'zod';

import { doneSchema, idSchema } from '../api/api.model.ts';
import type { Endpoints } from '../api/endpoint.model.ts';
import {
  cardListSchema,
  dismissalSchema,
  explanationSchema,
  feedPageSchema,
  feedQuerySchema,
  similarListSchema,
  titleListSchema,
  traitListSchema,
  traitQuerySchema,
  upNextSchema,
} from './feed.model.ts';

const ofTitle = z.object({ titleId: idSchema });

export const feedApi = {
  page: { method: 'GET', path: '/feed', query: feedQuerySchema, reply: feedPageSchema },
  why: { method: 'GET', path: '/feed/why/:titleId', params: ofTitle, reply: explanationSchema },
  similar: { method: 'GET', path: '/feed/similar/:titleId', params: ofTitle, reply: similarListSchema },
  newThisSeason: { method: 'GET', path: '/feed/new-this-season', reply: cardListSchema },
  upNext: { method: 'GET', path: '/feed/up-next', reply: upNextSchema },
  toRate: { method: 'GET', path: '/feed/to-rate', reply: titleListSchema },
  traits: { method: 'GET', path: '/feed/traits', query: traitQuerySchema, reply: traitListSchema },
  dismissed: { method: 'GET', path: '/feed/dismissed', reply: titleListSchema },
  dismiss: { method: 'PUT', path: '/feed/dismissed', body: dismissalSchema, reply: doneSchema },
} as const satisfies Endpoints;
