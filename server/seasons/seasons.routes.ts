import { seasonsApi } from '../../model/seasons/seasons.endpoints.ts';
import { route, type FeatureRoutes } from '../http/routes.ts';
import { setHype } from './hype.service.ts';
import { readSeasons } from './seasons.service.ts';

const routes: FeatureRoutes = async (app, { ctx }) => {
  route(app, seasonsApi.read, ({ viewer }) => readSeasons(ctx, viewer));

  route(app, seasonsApi.hype, ({ viewer, body }) => setHype(ctx, viewer.uid, body));
};
export default routes;
