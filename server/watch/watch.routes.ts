import { serviceListSchema, watchQuerySchema, watchReplySchema } from '../../model/watch/watch.model.ts';
import type { FeatureRoutes } from '../http/routes.ts';
import { watchGuide, watchLinksFor } from './watch.service.ts';

const routes: FeatureRoutes = async (app, { ctx }) => {
  app.get(
    '/watch',
    { schema: { querystring: watchQuerySchema, response: { 200: watchReplySchema } } },
    async ({ viewer, query }) => {
      const linksOf = await watchLinksFor(ctx, viewer);
      return { items: query.titleIds.map((id) => ({ titleId: id, links: linksOf({ id }) })) };
    },
  );

  app.get('/services', { schema: { response: { 200: serviceListSchema } } }, () => watchGuide(ctx));
};
export default routes;
