import { z } from 'zod';

import { doneSchema } from '../../model/api/api.model.ts';
import { listChangeSchema, listReplySchema } from '../../model/list/list.model.ts';
import type { FeatureRoutes } from '../http/routes.ts';
import { changeByHand, changeEntries } from './list-writer.ts';
import { readList } from './list.service.ts';

const routes: FeatureRoutes = async (app, { ctx }) => {
  const querystring = z.object({ since: z.coerce.number().pipe(z.int32().min(0)).optional() });
  app.get('/list', { schema: { querystring, response: { 200: listReplySchema } } }, ({ viewer, query }) =>
    readList(ctx, viewer, query.since),
  );

  const params = listChangeSchema.pick({ titleId: true });
  const body = listChangeSchema.omit({ titleId: true });
  app.put('/list/:titleId', { schema: { params, body, response: { 200: doneSchema } } }, async (request) => {
    const payload = { ...request.body, ...request.params };
    const change = changeByHand(ctx, { op: 'list', payload }, ctx.now().getTime());
    await ctx.db.transaction((tx) => changeEntries(tx, request.viewer.uid, [change]));
    return { ok: true } as const;
  });
};
export default routes;
