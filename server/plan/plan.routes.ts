import { planApi } from '../../model/plan/plan.endpoints.ts';
import { HOW_TO_GET_PRO } from '../../model/plan/plan.model.ts';
import { Refusal } from '../http/refusal.ts';
import { route, type FeatureRoutes } from '../http/routes.ts';
import { changeProfile, toProfile } from '../profile/profile.service.ts';

const routes: FeatureRoutes = async (app, { ctx }) => {
  // Nothing vouches for the local Billing's entitlement, so only a development server takes its word.
  const acceptsPurchases = ctx.settings.DEV_SIGN_IN;

  route(app, planApi.terms, async () => ({ acceptsPurchases }));

  route(app, planApi.change, async ({ viewer, body: { entitlement } }) => {
    if (!acceptsPurchases) throw new Refusal(403, 'purchases_off', HOW_TO_GET_PRO);
    const planRenewsAt = entitlement && new Date(entitlement.renewsAt);
    if (planRenewsAt && planRenewsAt <= ctx.now())
      throw new Refusal(409, 'entitlement_ended', 'That subscription has ended.');
    const plan = entitlement ? 'pro' : 'free';
    return toProfile(await changeProfile(ctx.db, viewer.uid, { plan, planRenewsAt }));
  });
};
export default routes;
