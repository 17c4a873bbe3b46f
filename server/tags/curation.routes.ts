import { z } from 'zod';

import { idSchema } from '../../model/api/api.model.ts';
import {
  changedCountSchema,
  disputeListSchema,
  seedChangeSchema,
  voterListSchema,
} from '../../model/tags/tag-curation.model.ts';
import type { FeatureRoutes } from '../http/routes.ts';
import { discardVotes, readDisputes, readVoters, setSeeds } from './curation.service.ts';

const config = { access: 'curator' } as const;
const ofTitle = z.object({ titleId: idSchema });

const routes: FeatureRoutes = async (app, { ctx }) => {
  app.put(
    '/curator/tags/seeds',
    { config, schema: { body: seedChangeSchema, response: { 200: changedCountSchema } } },
    async ({ viewer, body }) => ({ changed: await setSeeds(ctx, viewer.uid, body) }),
  );

  app.get(
    '/curator/tags/disputes',
    { config, schema: { querystring: ofTitle.partial(), response: { 200: disputeListSchema } } },
    ({ query }) => readDisputes(ctx, query.titleId),
  );

  app.get(
    '/curator/tags/voters',
    { config, schema: { querystring: ofTitle, response: { 200: voterListSchema } } },
    async ({ query }) => ({ items: await readVoters(ctx, query.titleId) }),
  );

  app.delete(
    '/curator/tags/voters/:uid',
    { config, schema: { params: z.object({ uid: idSchema }), response: { 200: changedCountSchema } } },
    async ({ params }) => ({ changed: await discardVotes(ctx, params.uid) }),
  );
};
export default routes;
