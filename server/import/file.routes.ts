import { z } from 'zod';

import { backupPreviewSchema } from '../../model/backup/backup.model.ts';
import { importJobSchema } from '../../model/import/import.model.ts';
import { previewRestore, startRestore } from './restore.service.ts';
import { limitAccounts } from '../http/account-limit.ts';
import type { FeatureRoutes } from '../http/routes.ts';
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
  const response = { 200: importJobSchema };

  app.post('/import/file', { schema: { response } }, async ({ viewer: { uid }, body }) => {
    const list = await readUpload(ctx, uid, { kind: 'export', bytes: bytesOf(body) });
    if ('failure' in list)
      return createJob(ctx, { uid, source: 'file', state: 'failed', error: list.failure });
    return createJob(ctx, { uid, source: 'file', found: list.found }, list.batches);
  });

  app.post('/backup/check', { schema: { response: { 200: backupPreviewSchema } } }, ({ viewer, body }) =>
    previewRestore(ctx, viewer.uid, bytesOf(body)),
  );

  const querystring = z.object({ replace: z.stringbool().default(false) });
  app.post('/backup/restore', { schema: { querystring, response } }, ({ viewer, body, query }) =>
    startRestore(ctx, viewer.uid, bytesOf(body), query.replace),
  );
};
export default routes;
