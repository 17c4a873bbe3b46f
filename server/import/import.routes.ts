import { importApi } from '../../model/import/import.endpoints.ts';
import { SERVICE_NAMES } from '../../model/import/import.model.ts';
import { Refusal } from '../http/refusal.ts';
import { route, type FeatureRoutes } from '../http/routes.ts';
import { cancelJob, createJob, dismissJob, latestJob, readJob, refuseUnlessFree } from './import.service.ts';
import { readKept } from './kept-titles.ts';
import { readSkipped } from './skipped-titles.ts';
import { servicesOf } from './sources/services.ts';
import { startUndo, undoableJobs } from './undo.service.ts';

const routes: FeatureRoutes = async (app, { ctx }) => {
  route(app, importApi.overview, async ({ viewer }) => ({
    services: [...(await servicesOf(ctx)).keys()],
    job: await latestJob(ctx, viewer.uid),
    undoable: await undoableJobs(ctx, viewer.uid),
  }));

  route(app, importApi.byUsername, async ({ viewer, body }) => {
    if (!(await servicesOf(ctx)).has(body.service)) {
      const message = `This server is not set up for ${SERVICE_NAMES[body.service]} usernames. Import an export file instead.`;
      throw new Refusal(422, 'service_off', message);
    }
    await refuseUnlessFree(ctx, viewer.uid);
    return createJob(ctx, { uid: viewer.uid, source: body.service, username: body.username, cursor: '' });
  });

  route(app, importApi.skipped, async ({ viewer }) => ({
    titles: await readSkipped(ctx, viewer.uid),
  }));

  route(app, importApi.job, ({ viewer, params }) => readJob(ctx, viewer.uid, params.id));

  route(app, importApi.kept, async ({ viewer, params }) => ({
    titles: await readKept(ctx, await readJob(ctx, viewer.uid, params.id)),
  }));

  route(app, importApi.undo, async ({ viewer, params }) =>
    startUndo(ctx, viewer.uid, await readJob(ctx, viewer.uid, params.id)),
  );

  for (const [endpoint, act] of [
    [importApi.cancel, cancelJob],
    [importApi.dismiss, dismissJob],
  ] as const) {
    route(app, endpoint, async ({ viewer, params }) => {
      await act(ctx, viewer.uid, params.id);
      return readJob(ctx, viewer.uid, params.id);
    });
  }
};
export default routes;
