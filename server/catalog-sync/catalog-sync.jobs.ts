import type { FeatureJobs } from '../context.ts';
import { runRegularly } from '../db/recurring-job.ts';
import { syncCatalog } from './catalog-sync.service.ts';

const SYNC_QUEUE = 'catalog-sync';

const PERIOD_MINUTES = 10;
/** A run ends a little before the next is due, so a first fill of days is many short jobs. */
const RUN_MS = PERIOD_MINUTES * 60_000 - 20_000;

const jobs: FeatureJobs = async (ctx) => {
  if (!ctx.settings.CATALOG_URL) return;
  await runRegularly(
    ctx,
    SYNC_QUEUE,
    { cron: `*/${PERIOD_MINUTES} * * * *`, runsNow: true },
    async (stop) => {
      const tally = await syncCatalog(ctx, {
        signal: AbortSignal.any([stop, AbortSignal.timeout(RUN_MS)]),
      });
      if (tally?.requests) ctx.log.info(tally, 'Synced the catalogue');
    },
  );
};
export default jobs;
