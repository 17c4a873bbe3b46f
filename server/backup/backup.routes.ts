import { backupApi } from '../../model/backup/backup.endpoints.ts';
import { limitAccounts } from '../http/account-limit.ts';
import { route, type FeatureRoutes } from '../http/routes.ts';
import { writeBackup } from './backup-file.ts';
import { previewExport, writeMalExport } from './mal-export-file.ts';
import { savedEntries } from './saved-entries.ts';

const DOWNLOADS_PER_MINUTE = 20;

/** The list as a file. The routes that take one back are in import/file.routes.ts. */
const routes: FeatureRoutes = async (app, { ctx }) => {
  limitAccounts(app, DOWNLOADS_PER_MINUTE);

  route(app, backupApi.backup, async ({ viewer }, reply) => {
    const backup = writeBackup(await savedEntries(ctx, viewer.uid), ctx.now());
    return reply
      .type('application/json; charset=utf-8')
      .header('content-disposition', 'attachment')
      .send(backup);
  });

  route(app, backupApi.export, async ({ viewer, query }, reply) => {
    const xml = writeMalExport(await savedEntries(ctx, viewer.uid), ctx.catalog.current, query);
    return reply.type('application/xml; charset=utf-8').header('content-disposition', 'attachment').send(xml);
  });

  route(app, backupApi.exportPreview, async ({ viewer }) =>
    previewExport(await savedEntries(ctx, viewer.uid), ctx.catalog.current),
  );
};
export default routes;
