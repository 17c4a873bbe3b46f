import { tagsApi } from '../../model/tags/tags.endpoints.ts';
import { route, type FeatureRoutes } from '../http/routes.ts';
import { discardVotes, readDisputes, readVoters, setSeeds } from './curation.service.ts';

const routes: FeatureRoutes = async (app, { ctx }) => {
  route(app, tagsApi.setSeeds, async ({ viewer, body }) => ({
    changed: await setSeeds(ctx, viewer.uid, body),
  }));

  route(app, tagsApi.disputes, ({ query }) => readDisputes(ctx, query.titleId));

  route(app, tagsApi.voters, async ({ query }) => ({ items: await readVoters(ctx, query.titleId) }));

  route(app, tagsApi.discardVotes, async ({ params }) => ({ changed: await discardVotes(ctx, params.uid) }));
};
export default routes;
