import { listApi } from '../../model/list/list.endpoints.ts';
import { route, type FeatureRoutes } from '../http/routes.ts';
import { writeByHand } from './list-writer.ts';
import { readList } from './list.service.ts';
import { readStats } from './stats.service.ts';

const routes: FeatureRoutes = async (app, { ctx }) => {
  route(app, listApi.read, ({ viewer, query }) => readList(ctx, viewer, query.since), { takesTurns: true });

  route(app, listApi.stats, ({ viewer }) => readStats(ctx, viewer.uid), { takesTurns: true });

  route(app, listApi.change, async (request) => {
    const payload = { ...request.body, ...request.params };
    await writeByHand(ctx, request.viewer.uid, { op: 'list', payload });
    return { ok: true } as const;
  });
};
export default routes;
