import { todayApi } from '../../model/today/today.endpoints.ts';
import { route, type FeatureRoutes } from '../http/routes.ts';
import { readRuns } from './runs.ts';

const routes: FeatureRoutes = async (app, { ctx }) => {
  route(app, todayApi.runs, async ({ viewer }) => ({ runs: await readRuns(ctx, viewer.uid) }), {
    takesTurns: true,
  });
};
export default routes;
