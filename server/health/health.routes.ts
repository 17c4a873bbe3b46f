import { sql } from 'drizzle-orm';
import { z } from 'zod';

import { doneSchema } from '../../model/api/api.model.ts';
import { Refusal } from '../http/refusal.ts';
import type { FeatureRoutes } from '../http/routes.ts';

const routes: FeatureRoutes = async (app, { ctx }) => {
  app.get(
    '/health',
    {
      config: { access: 'public' },
      schema: { response: { 200: doneSchema.extend({ titles: z.number() }) } },
    },
    async () => {
      await ctx.db.execute(sql`select 1`).catch(() => {
        throw new Refusal(503, 'unavailable', 'The database cannot be reached.');
      });
      return { ok: true, titles: ctx.catalog.current.titles.length } as const;
    },
  );
};
export default routes;
