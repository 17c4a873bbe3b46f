import { feedPageSchema, feedQuerySchema } from '../../model/feed.model.ts';
import type { FeatureRoutes } from '../http/routes.ts';
import { recommend } from './feed.service.ts';

const routes: FeatureRoutes = async (app, { ctx }) => {
  app.get(
    '/feed',
    { schema: { querystring: feedQuerySchema, response: { 200: feedPageSchema } } },
    async ({ viewer, query }) => ({
      items: await recommend(ctx, viewer, { gems: query.gems }),
      next: null,
    }),
  );
};
export default routes;
