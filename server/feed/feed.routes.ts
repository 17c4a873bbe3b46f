import { feedApi } from '../../model/feed/feed.endpoints.ts';
import { ordersFor } from '../catalog/story-orders.ts';
import { route, type FeatureRoutes } from '../http/routes.ts';
import { dismissedTitles, setDismissed } from './dismissals.ts';
import { explain } from './explanation.ts';
import { moreLikeThis, newThisSeason } from './feed.service.ts';
import { feedPage } from './paging.ts';
import { findTraits, titlesToRate } from './pickers.ts';
import { poolOf } from './pool.ts';
import { upNext } from './up-next.ts';
import { viewerTasteOf } from './viewer-taste.ts';

const routes: FeatureRoutes = async (app, { ctx }) => {
  route(app, feedApi.page, ({ viewer, query }) => feedPage(ctx, viewer, query));

  route(app, feedApi.why, (request) => explain(ctx, request.viewer, request.params.titleId));

  route(app, feedApi.similar, ({ viewer, params }) => moreLikeThis(ctx, viewer, params.titleId));

  route(app, feedApi.newThisSeason, async ({ viewer }) => ({ items: await newThisSeason(ctx, viewer) }));

  route(app, feedApi.upNext, async ({ viewer }) => {
    const [taste, orderOf] = await Promise.all([viewerTasteOf(ctx, viewer), ordersFor(ctx, viewer.uid)]);
    return upNext(taste, ctx.now(), orderOf);
  });

  route(app, feedApi.toRate, async ({ viewer }) => titlesToRate(await viewerTasteOf(ctx, viewer), ctx.now()));

  route(app, feedApi.traits, async ({ query }) =>
    findTraits(poolOf(ctx.catalog.current), query.factor, query.q),
  );

  route(app, feedApi.dismissed, ({ viewer }) => dismissedTitles(ctx, viewer.uid));

  route(app, feedApi.dismiss, async ({ viewer, body }) => {
    await setDismissed(ctx, viewer.uid, body);
    return { ok: true } as const;
  });
};
export default routes;
