import { browseApi } from '../../model/browse/browse.endpoints.ts';
import { route, type FeatureRoutes } from '../http/routes.ts';
import { browsePage } from './browse.service.ts';
import { browseOffers } from './offers.ts';
import { relatedTitles } from './related.ts';

const routes: FeatureRoutes = async (app, { ctx }) => {
  route(app, browseApi.page, ({ viewer, query }) => browsePage(ctx, viewer, query));

  route(app, browseApi.offers, ({ query }) => ({
    offers: browseOffers(ctx.catalog.current, query.q, ctx.now()),
  }));

  route(app, browseApi.related, async ({ viewer, params }) => ({
    items: await relatedTitles(ctx, viewer.uid, params.id),
  }));
};
export default routes;
