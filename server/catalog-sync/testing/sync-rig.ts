import { after, beforeEach } from 'node:test';

import { announceChange } from '../../catalog/announce-change.ts';
import { emptyCatalog } from '../../catalog-load/testing/catalog-folder.ts';
import { startTestServer } from '../../testing/test-server.ts';
import { syncCatalog, type SyncOptions } from '../catalog-sync.service.ts';
import { fetchTasks } from '../catalog-sync.tables.ts';
import { startMockJikan } from './mock-jikan.ts';

const WEDNESDAY = '2027-01-06T12:00:00Z';

/** A server and a mock source, both emptied before each test. The server runs no sync job of its own. */
export async function startSyncRig() {
  const [server, source] = await Promise.all([startTestServer(), startMockJikan()]);
  const { ctx } = server;
  after(() => Promise.all([server.stop(), source.stop()]));
  beforeEach(async () => {
    Object.assign(source, { shows: [], requests: [], intercept: () => undefined });
    server.setTime(WEDNESDAY);
    await emptyCatalog(ctx.db);
    await ctx.db.delete(fetchTasks);
    await announceChange(ctx.db);
    await ctx.catalog.refresh();
  });

  async function sync(options: SyncOptions = {}, CATALOG_RATE = 600_000) {
    const warnings: string[] = [];
    const settings = { ...ctx.settings, CATALOG_URL: source.url, CATALOG_RATE };
    const tally = await syncCatalog(
      { ...ctx, settings },
      { onWarning: (text) => warnings.push(text), ...options },
    );
    return { ...tally!, warnings };
  }

  const passDays = (days: number) => server.setTime(new Date(ctx.now().getTime() + days * 86_400_000));
  return { server, ctx, source, sync, passDays };
}
