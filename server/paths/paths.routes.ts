import { z } from 'zod';

import { idSchema } from '../../model/api/api.model.ts';
import { pathDraftSchema, pathEditSchema, watchPathSchema } from '../../model/paths/path.model.ts';
import type { FeatureRoutes } from '../http/routes.ts';
import { readDraft, resetPath, savePath } from './path-editing.ts';
import { readPath } from './paths.service.ts';

const params = z.object({ franchiseId: idSchema });

const routes: FeatureRoutes = async (app, { ctx }) => {
  app.get('/paths/:franchiseId', { schema: { params, response: { 200: watchPathSchema } } }, (request) =>
    readPath(ctx, request.viewer.uid, request.params.franchiseId),
  );

  const url = '/curator/paths/:franchiseId';
  const config = { access: 'curator' } as const;
  const response = { 200: pathDraftSchema };

  app.get(url, { config, schema: { params, response } }, (request) =>
    readDraft(ctx, request.params.franchiseId),
  );

  app.put(url, { config, schema: { params, body: pathEditSchema, response } }, async (request) => {
    await savePath(ctx, request.params.franchiseId, request.body);
    return readDraft(ctx, request.params.franchiseId);
  });

  app.delete(url, { config, schema: { params, response } }, async (request) => {
    await resetPath(ctx, request.params.franchiseId);
    return readDraft(ctx, request.params.franchiseId);
  });
};
export default routes;
