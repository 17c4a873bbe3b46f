import { backupApi } from '../../model/backup/backup.endpoints.ts';
import { importApi } from '../../model/import/import.endpoints.ts';
import { previewRestore, startRestore } from './restore.service.ts';
import { limitAccounts } from '../http/account-limit.ts';
import { route, type FeatureRoutes } from '../http/routes.ts';
import { closeReader, readUpload } from './file-reader.ts';
import { createJob, refuseUnlessFree } from './import.service.ts';
import { acceptFiles, bytesOf } from './uploads.ts';

const UPLOADS_PER_MINUTE = 100;

/** The routes whose body is a file. */
const routes: FeatureRoutes = async (app, { ctx }) => {
  limitAccounts(app, UPLOADS_PER_MINUTE);
  app.addHook('preParsing', ({ viewer }) => refuseUnlessFree(ctx, viewer.uid));
  acceptFiles(app);
  app.addHook('onClose', () => closeReader(ctx));

  route(app, importApi.byFile, async ({ viewer: { uid }, body }) => {
    const list = await readUpload(ctx, uid, { kind: 'export', bytes: bytesOf(body) });
    if ('failure' in list)
      return createJob(ctx, { uid, source: 'file', state: 'failed', error: list.failure });
    return createJob(
      ctx,
      { uid, source: 'file', found: list.found, warning: list.warning },
      () => list.batches,
    );
  });

  route(app, backupApi.check, ({ viewer, body }) => previewRestore(ctx, viewer.uid, bytesOf(body)));

  route(app, backupApi.restore, ({ viewer, body, query }) =>
    startRestore(ctx, viewer.uid, bytesOf(body), query.replace),
  );
};
export default routes;
