import { moodCheckSchema, moodDaySchema } from '../../model/mood/mood.model.ts';
import type { FeatureRoutes } from '../http/routes.ts';
import { checkMood, readMoodDay } from './mood.service.ts';

const routes: FeatureRoutes = async (app, { ctx }) => {
  const response = { 200: moodDaySchema };

  app.get('/mood', { schema: { response } }, ({ viewer }) => readMoodDay(ctx, viewer));

  app.post('/mood', { schema: { body: moodCheckSchema, response } }, ({ viewer, body }) =>
    checkMood(ctx, viewer, body.mood),
  );
};
export default routes;
