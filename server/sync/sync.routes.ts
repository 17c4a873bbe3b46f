import { syncApi } from '../../model/sync/sync.endpoints.ts';
import { route, type FeatureRoutes } from '../http/routes.ts';
import { applyWrites } from './sync.service.ts';

const routes: FeatureRoutes = async (app, { ctx }) => {
  route(app, syncApi.send, async ({ viewer, body }) => ({
    results: await applyWrites(ctx, viewer, body.writes),
  }));
};
export default routes;
