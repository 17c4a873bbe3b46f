import { backupApi } from '../../model/backup/backup.endpoints.ts';
import { limitAccounts } from '../http/account-limit.ts';
import { route, type FeatureRoutes } from '../http/routes.ts';
import { gradually } from '../steps.ts';
import { writeBackup } from './backup-file.ts';
import { previewExport, writeMalExport } from './mal-export-file.ts';
import { savedEntries } from './saved-entries.ts';

const DOWNLOADS_PER_MINUTE = 20;

/** The list as a file. The routes that take one back are in import/file.routes.ts. */
const routes: FeatureRoutes = async (app, { ctx }) => {
  limitAccounts(app, DOWNLOADS_PER_MINUTE);
  const inTurns = { takesTurns: true };

  route(
    app,
    backupApi.backup,
    async ({ viewer }, reply) => {
      const backup = await gradually(writeBackup(await savedEntries(ctx, viewer.uid), ctx.now()));
      reply.type('application/json; charset=utf-8').header('content-disposition', 'attachment');
      return backup;
    },
    inTurns,
  );

  route(
    app,
    backupApi.export,
    async ({ viewer, query }, reply) => {
      const entries = await savedEntries(ctx, viewer.uid);
      const xml = await gradually(writeMalExport(entries, ctx.catalog.current, query));
      reply.type('application/xml; charset=utf-8').header('content-disposition', 'attachment');
      return xml;
    },
    inTurns,
  );

  route(
    app,
    backupApi.exportPreview,
    async ({ viewer }) => previewExport(await savedEntries(ctx, viewer.uid), ctx.catalog.current),
    inTurns,
  );
};
export default routes;
