import { z } from 'zod';

import { text } from '../../model/api/api.model.ts';
import { comparisonSchema, tasteCardReplySchema } from '../../model/taste-card/taste-card.model.ts';
import type { FeatureRoutes } from '../http/routes.ts';
import { compareWithCard } from './compare.service.ts';
import { ownCard, revokeCode } from './taste-card.service.ts';

const routes: FeatureRoutes = async (app, { ctx }) => {
  const schema = { response: { 200: tasteCardReplySchema } };

  app.post('/taste-card', { schema }, ({ viewer }) => ownCard(ctx, viewer));

  app.put('/taste-card', { schema }, ({ viewer }) => ownCard(ctx, viewer, { renew: true }));

  app.post('/taste-card/revoke', { schema }, async ({ viewer }) => {
    await revokeCode(ctx.db, viewer.uid);
    return ownCard(ctx, viewer);
  });

  app.get(
    '/compare',
    { schema: { querystring: z.object({ code: text(200) }), response: { 200: comparisonSchema } } },
    ({ viewer, query }) => compareWithCard(ctx, viewer, query.code),
  );
};
export default routes;
