import { sql } from 'drizzle-orm';

import { serverApi } from '../../model/api/server.endpoints.ts';
import { hasRoom } from '../db/disk-room.ts';
import { diskFull, Refusal } from '../http/refusal.ts';
import { route, type FeatureRoutes } from '../http/routes.ts';

const routes: FeatureRoutes = async (app, { ctx }) => {
  route(app, serverApi.health, async () => {
    await ctx.db.execute(sql`select 1`).catch(() => {
      throw new Refusal(503, 'unavailable', 'The database cannot be reached.');
    });
    if (!(await hasRoom(ctx.db))) throw diskFull();
    return { ok: true, titles: ctx.catalog.current.titles.length } as const;
  });
};
export default routes;
