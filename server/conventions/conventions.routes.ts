import { z } from 'zod';

import { doneSchema, idSchema } from '../../model/api/api.model.ts';
import {
  conventionDraftSchema,
  conventionListSchema,
  conventionSchema,
} from '../../model/conventions/convention.model.ts';
import type { FeatureRoutes } from '../http/routes.ts';
import { addConvention, allConventions, changeConvention, removeConvention } from './conventions.service.ts';

const routes: FeatureRoutes = async (app, { ctx }) => {
  const config = { access: 'curator' } as const;
  const params = z.object({ id: idSchema });
  const saving = { body: conventionDraftSchema, response: { 200: conventionSchema } };

  app.get('/conventions', { config, schema: { response: { 200: conventionListSchema } } }, async () => ({
    conventions: await allConventions(ctx.db),
  }));

  app.post('/conventions', { config, schema: saving }, ({ body }) => addConvention(ctx.db, body));

  app.put('/conventions/:id', { config, schema: { ...saving, params } }, (request) =>
    changeConvention(ctx.db, request.params.id, request.body),
  );

  app.delete(
    '/conventions/:id',
    { config, schema: { params, response: { 200: doneSchema } } },
    async (request) => {
      await removeConvention(ctx.db, request.params.id);
      return { ok: true } as const;
    },
  );
};
export default routes;
