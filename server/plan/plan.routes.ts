import { planApi } from '../../model/plan/plan.endpoints.ts';
import { HOW_TO_GET_PRO } from '../../model/plan/plan.model.ts';
import { Refusal } from '../http/refusal.ts';
import { route, type FeatureRoutes } from '../http/routes.ts';
import { changeProfile } from '../profile/profile.service.ts';
import { acceptsPurchases, livePurchase, readProfile } from '../profile/viewer.ts';

const routes: FeatureRoutes = async (app, { ctx }) => {
  route(app, planApi.terms, async ({ viewer }) => ({
    acceptsPurchases: acceptsPurchases(ctx),
    purchase: livePurchase(ctx, viewer),
  }));

  route(app, planApi.change, async ({ viewer, body: { entitlement } }) => {
    if (!acceptsPurchases(ctx)) throw new Refusal(403, 'purchases_off', HOW_TO_GET_PRO);
    if (entitlement && new Date(entitlement.renewsAt) <= ctx.now())
      throw new Refusal(409, 'entitlement_ended', 'That subscription has ended.');
    await changeProfile(ctx.db, viewer.uid, { purchase: entitlement });
    return readProfile(ctx, viewer.uid);
  });
};
export default routes;
