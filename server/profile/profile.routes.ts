import { doneSchema } from '../../model/api/api.model.ts';
import { profileChangeSchema, profileSchema } from '../../model/profile/profile.model.ts';
import type { FeatureRoutes } from '../http/routes.ts';
import { changeProfile, deleteAccount, toProfile } from './profile.service.ts';

const routes: FeatureRoutes = async (app, { ctx }) => {
  const response = { 200: profileSchema };

  app.get('/profile', { schema: { response } }, async ({ viewer }) => toProfile(viewer));

  app.patch('/profile', { schema: { body: profileChangeSchema, response } }, async ({ viewer, body }) =>
    toProfile(await changeProfile(ctx.db, viewer.uid, body)),
  );

  app.delete('/account', { schema: { response: { 200: doneSchema } } }, async ({ viewer }) => {
    await deleteAccount(ctx, viewer);
    return { ok: true } as const;
  });
};
export default routes;
