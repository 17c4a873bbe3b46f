import { usageSchema } from '../../model/assistant.model.ts';
import type { FeatureRoutes } from '../http/routes.ts';
import { usageOf } from './usage.service.ts';

const routes: FeatureRoutes = async (app, { ctx }) => {
  app.get('/usage', { schema: { response: { 200: usageSchema } } }, ({ viewer }) => usageOf(ctx, viewer));
};
export default routes;
