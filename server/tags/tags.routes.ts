import { tagsApi } from '../../model/tags/tags.endpoints.ts';
import { route, type FeatureRoutes } from '../http/routes.ts';
import { arcsFor } from '../shield/arcs.ts';
import { readEpisode, readEpisodes } from './episodes.service.ts';
import { castVotes, datedVote } from './votes.service.ts';

const routes: FeatureRoutes = async (app, { ctx }) => {
  route(app, tagsApi.episodes, async ({ viewer, query }) => ({
    episodes: await readEpisodes(ctx, viewer.uid, query.titleId, query.summaries),
    arcs: await arcsFor(ctx, viewer.uid, query.titleId),
  }));

  route(app, tagsApi.episode, ({ viewer, params }) => readEpisode(ctx, viewer.uid, params.id));

  route(app, tagsApi.vote, async ({ viewer, body }) => {
    const vote = datedVote(ctx, { op: 'vote', payload: body }, ctx.now().getTime());
    const refusal = (await castVotes(ctx, ctx.db, viewer, [vote])).get(vote);
    if (refusal) throw refusal;
    return { ok: true } as const;
  });
};
export default routes;
