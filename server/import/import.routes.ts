import { z } from 'zod';

import { idSchema } from '../../model/api/api.model.ts';
import {
  importJobSchema,
  importOverviewSchema,
  importRequestSchema,
  SERVICE_NAMES,
  skippedTitlesSchema,
} from '../../model/import/import.model.ts';
import { Refusal } from '../http/refusal.ts';
import type { FeatureRoutes } from '../http/routes.ts';
import { cancelJob, createJob, dismissJob, latestJob, readJob, refuseUnlessFree } from './import.service.ts';
import { readSkipped } from './skipped-titles.ts';
import { servicesOf } from './sources/services.ts';

const routes: FeatureRoutes = async (app, { ctx }) => {
  const services = [...servicesOf(ctx.settings).keys()];
  const response = { 200: importJobSchema };

  app.get('/import', { schema: { response: { 200: importOverviewSchema } } }, async ({ viewer }) => ({
    services,
    job: await latestJob(ctx, viewer.uid),
  }));

  app.post('/import', { schema: { body: importRequestSchema, response } }, async ({ viewer, body }) => {
    if (!services.includes(body.service)) {
      const message = `This server is not set up for ${SERVICE_NAMES[body.service]} usernames. Import an export file instead.`;
      throw new Refusal(422, 'service_off', message);
    }
    await refuseUnlessFree(ctx, viewer.uid);
    return createJob(ctx, { uid: viewer.uid, source: body.service, username: body.username, cursor: '' });
  });

  app.get('/import/skipped', { schema: { response: { 200: skippedTitlesSchema } } }, async ({ viewer }) => ({
    titles: await readSkipped(ctx, viewer.uid),
  }));

  const schema = { params: z.object({ id: idSchema }), response };
  app.get('/import/:id', { schema }, ({ viewer, params }) => readJob(ctx, viewer.uid, params.id));

  for (const [action, act] of Object.entries({ cancel: cancelJob, dismiss: dismissJob })) {
    app.post(`/import/:id/${action}`, { schema }, async ({ viewer, params }) => {
      await act(ctx, viewer.uid, params.id);
      return readJob(ctx, viewer.uid, params.id);
    });
  }
};
export default routes;
