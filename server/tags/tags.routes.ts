import { z } from 'zod';

import { doneSchema, idSchema } from '../../model/api/api.model.ts';
import { episodeListSchema, episodeQuerySchema, episodeSchema } from '../../model/tags/episode.model.ts';
import { voteSchema } from '../../model/tags/vote.model.ts';
import type { FeatureRoutes } from '../http/routes.ts';
import { readEpisode, readEpisodes } from './episodes.service.ts';
import { castVotes, datedVote } from './votes.service.ts';

const routes: FeatureRoutes = async (app, { ctx }) => {
  app.get(
    '/episodes',
    {
      schema: { querystring: episodeQuerySchema, response: { 200: episodeListSchema } },
      // The service builds exactly this shape, and checking a thousand episodes again is a third of the call.
      serializerCompiler: () => JSON.stringify,
    },
    async ({ viewer, query }) => ({
      episodes: await readEpisodes(ctx, viewer.uid, query.titleId, query.summaries),
    }),
  );

  app.get(
    '/episodes/:id',
    { schema: { params: z.object({ id: idSchema }), response: { 200: episodeSchema } } },
    ({ viewer, params }) => readEpisode(ctx, viewer.uid, params.id),
  );

  app.put(
    '/votes',
    { schema: { body: voteSchema, response: { 200: doneSchema } } },
    async ({ viewer, body }) => {
      const vote = datedVote(ctx, { op: 'vote', payload: body }, ctx.now().getTime());
      const refusal = (await castVotes(ctx, ctx.db, viewer.uid, [vote])).get(vote);
      if (refusal) throw refusal;
      return { ok: true } as const;
    },
  );
};
export default routes;
