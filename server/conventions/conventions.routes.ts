import { conventionsApi } from '../../model/conventions/conventions.endpoints.ts';
import { route, type FeatureRoutes } from '../http/routes.ts';
import { addConvention, allConventions, changeConvention, removeConvention } from './conventions.service.ts';

const routes: FeatureRoutes = async (app, { ctx }) => {
  route(app, conventionsApi.list, async () => ({
    conventions: await allConventions(ctx.db),
  }));

  route(app, conventionsApi.add, ({ body }) => addConvention(ctx.db, body));

  route(app, conventionsApi.change, (request) => changeConvention(ctx.db, request.params.id, request.body));

  route(app, conventionsApi.remove, async (request) => {
    await removeConvention(ctx.db, request.params.id);
    return { ok: true } as const;
  });
};
export default routes;
