import type { FeatureJobs } from '../context.ts';
import { syncCatalog } from './catalog-sync.service.ts';

const SYNC_QUEUE = 'catalog-sync';

const PERIOD_MINUTES = 10;
/** A run ends a little before the next is due, so a first fill of days is many short jobs. */
const RUN_MS = PERIOD_MINUTES * 60_000 - 20_000;

const jobs: FeatureJobs = async (ctx) => {
  if (!ctx.settings.CATALOG_URL) return;
  await ctx.jobs.createQueue(SYNC_QUEUE, { policy: 'stately', retryLimit: 0, heartbeatSeconds: 60 });
  await ctx.jobs.work(SYNC_QUEUE, async ([job]) => {
    const tally = await syncCatalog(ctx, {
      signal: AbortSignal.any([job.signal, AbortSignal.timeout(RUN_MS)]),
    });
    if (tally?.requests) ctx.log.info(tally, 'Synced the catalogue');
  });
  await ctx.jobs.schedule(SYNC_QUEUE, `*/${PERIOD_MINUTES} * * * *`);
  await ctx.jobs.send(SYNC_QUEUE);
};
export default jobs;
