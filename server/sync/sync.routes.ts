import { syncReplySchema, syncRequestSchema } from '../../model/sync/sync.model.ts';
import type { FeatureRoutes } from '../http/routes.ts';
import { applyWrites } from './sync.service.ts';

const routes: FeatureRoutes = async (app, { ctx }) => {
  app.post(
    '/sync',
    { schema: { body: syncRequestSchema, response: { 200: syncReplySchema } } },
    async ({ viewer, body }) => ({ results: await applyWrites(ctx, viewer, body.writes) }),
  );
};
export default routes;
