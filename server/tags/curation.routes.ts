import { tagsApi } from '../../model/tags/tags.endpoints.ts';
import { route, type FeatureRoutes } from '../http/routes.ts';
import { readDisputes, setSeeds } from './curation.service.ts';
import { barVoter, discardVotes, readBarred, readVoters, unbarVoter } from './voters.service.ts';

const routes: FeatureRoutes = async (app, { ctx }) => {
  route(app, tagsApi.setSeeds, async ({ viewer, body }) => ({
    changed: await setSeeds(ctx, viewer.uid, body),
  }));

  route(app, tagsApi.disputes, ({ query }) => readDisputes(ctx, query.titleId));

  route(app, tagsApi.voters, async ({ query }) => ({ items: await readVoters(ctx, query.titleId) }));

  route(app, tagsApi.discardVotes, async ({ params }) => ({ changed: await discardVotes(ctx, params.uid) }));

  route(app, tagsApi.barred, async () => ({ items: await readBarred(ctx) }));

  route(app, tagsApi.bar, async ({ params }) => ({ changed: await barVoter(ctx, params.uid) }));

  route(app, tagsApi.unbar, async ({ params }) => {
    await unbarVoter(ctx, params.uid);
    return { ok: true } as const;
  });
};
export default routes;
