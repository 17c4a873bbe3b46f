import { profileApi } from '../../model/profile/profile.endpoints.ts';
import { route, type FeatureRoutes } from '../http/routes.ts';
import { changeProfile, toProfile } from './profile.service.ts';

const routes: FeatureRoutes = async (app, { ctx }) => {
  route(app, profileApi.read, async ({ viewer }) => toProfile(viewer));

  route(app, profileApi.change, async ({ viewer, body }) =>
    toProfile(await changeProfile(ctx.db, viewer.uid, body)),
  );
};
export default routes;
