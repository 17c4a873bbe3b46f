import { after, beforeEach } from 'node:test';

import { emptyCatalog } from '../../catalog-load/testing/catalog-folder.ts';
import { profiles } from '../../profile/profile.tables.ts';
import type { Settings } from '../../settings.ts';
import { startTestServer } from '../../testing/test-server.ts';
import { syncCatalog, type SyncOptions } from '../catalog-sync.service.ts';
import { fetchTasks, syncHitches } from '../catalog-sync.tables.ts';

const WEDNESDAY = '2027-01-06T12:00:00Z';

/** A server and a mock source, both emptied before each test. The server runs no sync job of its own. */
export async function startSyncRig<Mock extends { url: string; stop: () => Promise<void> }>(
  startSource: () => Promise<Mock>,
  settingsFor: (url: string) => Partial<Settings>,
) {
  const [server, source] = await Promise.all([startTestServer(), startSource()]);
  const { ctx } = server;
  const syncing = (CATALOG_RATE = 600_000) => ({
    ...ctx,
    settings: { ...ctx.settings, ...settingsFor(source.url), CATALOG_RATE },
  });
  after(() => Promise.all([server.stop(), source.stop()]));
  beforeEach(async () => {
    Object.assign(source, { shows: [], requests: [], intercept: () => undefined });
    server.setTime(WEDNESDAY);
    await emptyCatalog(ctx.db);
    for (const table of [fetchTasks, syncHitches, profiles]) await ctx.db.delete(table);
    await server.addToCatalog({});
    ctx.catalog.want = () => undefined;
  });

  async function sync(options: SyncOptions = {}, rate?: number) {
    const warnings: string[] = [];
    const tally = await syncCatalog(syncing(rate), { onWarning: (text) => warnings.push(text), ...options });
    return { ...tally!, warnings };
  }

  const passDays = (days: number) => server.setTime(new Date(ctx.now().getTime() + days * 86_400_000));
  return { server, ctx, source, syncing, sync, passDays };
}
