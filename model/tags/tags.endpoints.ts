import { z } from 'zod';

import { doneSchema, idSchema } from '../api/api.model.ts';
import type { Endpoints } from '../api/endpoint.model.ts';
import { episodeListSchema, episodeQuerySchema, episodeSchema } from './episode.model.ts';
import {
  barredListSchema,
  changedCountSchema,
  disputeListSchema,
  seedChangeSchema,
  voterListSchema,
} from './tag-curation.model.ts';
import { voteSchema } from './vote.model.ts';

const ofTitle = z.object({ titleId: idSchema });
const ofAccount = z.object({ uid: idSchema });

export const tagsApi = {
  episodes: { method: 'GET', path: '/episodes', query: episodeQuerySchema, reply: episodeListSchema },
  episode: { method: 'GET', path: '/episodes/:id', params: z.object({ id: idSchema }), reply: episodeSchema },
  vote: { method: 'PUT', path: '/votes', body: voteSchema, reply: doneSchema },
  setSeeds: {
    method: 'PUT',
    path: '/curator/tags/seeds',
    access: 'curator',
    body: seedChangeSchema,
    reply: changedCountSchema,
  },
  disputes: {
    method: 'GET',
    path: '/curator/tags/disputes',
    access: 'curator',
    query: ofTitle.partial(),
    reply: disputeListSchema,
  },
  voters: {
    method: 'GET',
    path: '/curator/tags/voters',
    access: 'curator',
    query: ofTitle,
    reply: voterListSchema,
  },
  discardVotes: {
    method: 'DELETE',
    path: '/curator/tags/voters/:uid',
    access: 'curator',
    params: ofAccount,
    reply: changedCountSchema,
  },
  barred: { method: 'GET', path: '/curator/tags/barred', access: 'curator', reply: barredListSchema },
  bar: {
    method: 'PUT',
    path: '/curator/tags/barred/:uid',
    access: 'curator',
    params: ofAccount,
    reply: changedCountSchema,
  },
  unbar: {
    method: 'DELETE',
    path: '/curator/tags/barred/:uid',
    access: 'curator',
    params: ofAccount,
    reply: doneSchema,
  },
} as const satisfies Endpoints;
