import { loggableEpisodes } from '../../model/titles/title.util.ts';
import { titlesApi } from '../../model/titles/titles.endpoints.ts';
import { route, type FeatureRoutes } from '../http/routes.ts';
import { synopsisFor } from '../shield/gate.ts';

const routes: FeatureRoutes = async (app, { ctx }) => {
  route(app, titlesApi.detail, async ({ viewer, params }) => {
    const catalog = ctx.catalog.current;
    const title = catalog.title(params.id);
    ctx.catalog.want('opened', [title.id]);
    const { franchiseId } = catalog.placement(title.id);
    return {
      ...title,
      ...(await synopsisFor(ctx, viewer.uid, title.id)),
      franchiseId: catalog.franchise(franchiseId).length > 1 ? franchiseId : null,
      loggableEpisodes: loggableEpisodes(title, ctx.now()),
    };
  });
};
export default routes;
