import { watchApi } from '../../model/watch/watch.endpoints.ts';
import { route, type FeatureRoutes } from '../http/routes.ts';
import { watchGuide, watchLinksFor } from './watch.service.ts';

const routes: FeatureRoutes = async (app, { ctx }) => {
  route(app, watchApi.links, async ({ viewer, query }) => {
    const linksOf = await watchLinksFor(ctx, viewer);
    return { items: query.titleIds.map((id) => ({ titleId: id, links: linksOf({ id }) })) };
  });

  route(app, watchApi.services, () => watchGuide(ctx));
};
export default routes;
