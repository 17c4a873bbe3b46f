import { hypeChangeSchema, hypeSchema, seasonsSchema } from '../../model/seasons/season.model.ts';
import type { FeatureRoutes } from '../http/routes.ts';
import { setHype } from './hype.service.ts';
import { readSeasons } from './seasons.service.ts';

const routes: FeatureRoutes = async (app, { ctx }) => {
  app.get('/seasons', { schema: { response: { 200: seasonsSchema } } }, ({ viewer }) =>
    readSeasons(ctx, viewer),
  );

  app.put(
    '/hype',
    { schema: { body: hypeChangeSchema, response: { 200: hypeSchema } } },
    ({ viewer, body }) => setHype(ctx, viewer.uid, body),
  );
};
export default routes;
