import { doneSchema } from '../../model/api/api.model.ts';
import {
  dismissalSchema,
  explanationSchema,
  feedPageSchema,
  feedQuerySchema,
  titleListSchema,
  traitListSchema,
  traitQuerySchema,
  upNextSchema,
} from '../../model/feed/feed.model.ts';
import type { FeatureRoutes } from '../http/routes.ts';
import { dismissedTitles, setDismissed } from './dismissals.ts';
import { explain } from './explanation.ts';
import { feedPage } from './paging.ts';
import { findTraits, titlesToRate } from './pickers.ts';
import { poolOf } from './pool.ts';
import { upNext } from './up-next.ts';
import { viewerTasteOf } from './viewer-taste.ts';

const routes: FeatureRoutes = async (app, { ctx }) => {
  app.get(
    '/feed',
    { schema: { querystring: feedQuerySchema, response: { 200: feedPageSchema } } },
    ({ viewer, query }) => feedPage(ctx, viewer, query),
  );

  const params = dismissalSchema.pick({ titleId: true });
  app.get('/feed/why/:titleId', { schema: { params, response: { 200: explanationSchema } } }, (request) =>
    explain(ctx, request.viewer, request.params.titleId),
  );

  app.get('/feed/up-next', { schema: { response: { 200: upNextSchema } } }, async ({ viewer }) =>
    upNext(await viewerTasteOf(ctx, viewer), ctx.now()),
  );

  app.get('/feed/to-rate', { schema: { response: { 200: titleListSchema } } }, async ({ viewer }) =>
    titlesToRate(await viewerTasteOf(ctx, viewer), ctx.now()),
  );

  app.get(
    '/feed/traits',
    { schema: { querystring: traitQuerySchema, response: { 200: traitListSchema } } },
    async ({ query }) => findTraits(poolOf(ctx.catalog.current), query.factor, query.q),
  );

  app.get('/feed/dismissed', { schema: { response: { 200: titleListSchema } } }, ({ viewer }) =>
    dismissedTitles(ctx, viewer.uid),
  );

  app.put(
    '/feed/dismissed',
    { schema: { body: dismissalSchema, response: { 200: doneSchema } } },
    async ({ viewer, body }) => {
      await setDismissed(ctx, viewer.uid, body);
      return { ok: true } as const;
    },
  );
};
export default routes;
