import { profileApi } from '../../model/profile/profile.endpoints.ts';
import { route, type FeatureRoutes } from '../http/routes.ts';
import { editProfile } from './profile.service.ts';
import { readProfile, toProfile } from './viewer.ts';

const routes: FeatureRoutes = async (app, { ctx }) => {
  route(app, profileApi.read, async ({ viewer }) => toProfile(viewer));

  route(app, profileApi.change, async ({ viewer, body }) => {
    await editProfile(ctx.db, viewer.uid, body);
    return readProfile(ctx, viewer.uid);
  });
};
export default routes;
