import { moodApi } from '../../model/mood/mood.endpoints.ts';
import { route, type FeatureRoutes } from '../http/routes.ts';
import { checkMood, readMoodDay } from './mood.service.ts';

const routes: FeatureRoutes = async (app, { ctx }) => {
  route(app, moodApi.today, ({ viewer }) => readMoodDay(ctx, viewer));

  route(app, moodApi.check, ({ viewer, body }) => checkMood(ctx, viewer, body.mood));
};
export default routes;
