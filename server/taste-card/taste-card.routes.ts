import { tasteCardApi } from '../../model/taste-card/taste-card.endpoints.ts';
import { route, type FeatureRoutes } from '../http/routes.ts';
import { compareWithCard } from './compare.service.ts';
import { ownCard, revokeCode } from './taste-card.service.ts';

const routes: FeatureRoutes = async (app, { ctx }) => {
  route(app, tasteCardApi.own, ({ viewer }) => ownCard(ctx, viewer));

  route(app, tasteCardApi.update, ({ viewer }) => ownCard(ctx, viewer, { renew: true }));

  route(app, tasteCardApi.revoke, async ({ viewer }) => {
    await revokeCode(ctx.db, viewer.uid);
    return ownCard(ctx, viewer);
  });

  route(app, tasteCardApi.compare, ({ viewer, query }) => compareWithCard(ctx, viewer, query.code));
};
export default routes;
