import { watchApi } from '../../model/watch/watch.endpoints.ts';
import { route, type FeatureRoutes } from '../http/routes.ts';
import { searchesFor } from './service-searches.ts';
import { watchGuide } from './watch.service.ts';
import { linkChooser } from './watch.util.ts';

const routes: FeatureRoutes = async (app, { ctx }) => {
  route(app, watchApi.links, async ({ viewer, query }) => {
    const { services, linksOf } = await watchGuide(ctx);
    const choose = linkChooser(services, viewer);
    const items = query.titleIds.map((titleId) => {
      const links = choose(linksOf(titleId));
      const unlinked = links.length === 0 && ctx.catalog.current.find(titleId);
      return { titleId, links, searches: unlinked ? searchesFor(unlinked.name, choose) : [] };
    });
    return { items };
  });

  route(app, watchApi.services, () => watchGuide(ctx));
};
export default routes;
