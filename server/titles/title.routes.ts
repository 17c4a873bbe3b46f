import { z } from 'zod';

import { idSchema } from '../../model/api/api.model.ts';
import { titleDetailSchema } from '../../model/titles/title.model.ts';
import { loggableEpisodes } from '../../model/titles/title.util.ts';
import type { FeatureRoutes } from '../http/routes.ts';
import { synopsisFor } from '../shield/gate.ts';

const routes: FeatureRoutes = async (app, { ctx }) => {
  app.get(
    '/titles/:id',
    { schema: { params: z.object({ id: idSchema }), response: { 200: titleDetailSchema } } },
    async ({ viewer, params }) => {
      const catalog = ctx.catalog.current;
      const title = catalog.title(params.id);
      const { franchiseId } = catalog.placement(title.id);
      return {
        ...title,
        ...(await synopsisFor(ctx, viewer.uid, title.id)),
        franchiseId: catalog.franchise(franchiseId).length > 1 ? franchiseId : null,
        loggableEpisodes: loggableEpisodes(title, ctx.now()),
      };
    },
  );
};
export default routes;
