import { pathsApi } from '../../model/paths/paths.endpoints.ts';
import { chooseOrder } from '../catalog/story-orders.ts';
import { route, type FeatureRoutes } from '../http/routes.ts';
import { readDraft, resetPath, savePath } from './path-editing.ts';
import { readPath } from './paths.service.ts';

const routes: FeatureRoutes = async (app, { ctx }) => {
  route(app, pathsApi.read, (request) => readPath(ctx, request.viewer.uid, request.params.franchiseId));

  route(app, pathsApi.chooseOrder, async ({ viewer, params, body }) => {
    await chooseOrder(ctx, viewer.uid, params.franchiseId, body.order);
    return readPath(ctx, viewer.uid, params.franchiseId);
  });

  route(app, pathsApi.draft, (request) => readDraft(ctx, request.params.franchiseId));

  route(app, pathsApi.save, async (request) => {
    await savePath(ctx, request.params.franchiseId, request.body);
    return readDraft(ctx, request.params.franchiseId);
  });

  route(app, pathsApi.reset, async (request) => {
    await resetPath(ctx, request.params.franchiseId);
    return readDraft(ctx, request.params.franchiseId);
  });
};
export default routes;
