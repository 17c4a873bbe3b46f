import { catalogApi } from '../../model/catalog/catalog.endpoints.ts';
import { savedClientId } from '../catalog/mal-access.ts';
import { runNow } from '../db/recurring-job.ts';
import { Refusal } from '../http/refusal.ts';
import { route, type FeatureRoutes } from '../http/routes.ts';
import { queueOf } from './catalog-sync.jobs.ts';
import { retryNow } from './catalog-sync.service.ts';
import { checkClientId, malSource } from './mal/mal-source.ts';
import { catalogState, syncStatus } from './progress.ts';

const routes: FeatureRoutes = async (app, { ctx }) => {
  function refuseIfSetOutside(): void {
    const message = "This server's client id is its setting MAL_CLIENT_ID. Change it there.";
    if (ctx.settings.MAL_CLIENT_ID) throw new Refusal(409, 'set_outside', message);
  }

  route(app, catalogApi.state, () => catalogState(ctx));
  route(app, catalogApi.syncStatus, () => syncStatus(ctx));

  route(app, catalogApi.saveClientId, async ({ body: { clientId } }) => {
    refuseIfSetOutside();
    await checkClientId(ctx.settings, clientId);
    await savedClientId.write(ctx.db, clientId);
    await retryNow(ctx, malSource);
    await runNow(ctx, queueOf(malSource));
    return syncStatus(ctx);
  });

  route(app, catalogApi.removeClientId, async () => {
    refuseIfSetOutside();
    await savedClientId.write(ctx.db, null);
    return syncStatus(ctx);
  });
};
export default routes;
