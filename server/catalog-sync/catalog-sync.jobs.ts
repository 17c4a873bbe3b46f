import type { FeatureJobs } from '../context.ts';
import { runRegularly } from '../db/recurring-job.ts';
import { activeSources, SOURCES } from './catalog-sync.service.ts';
import { followViewers } from './needs.ts';
import type { Source } from './source.ts';
import { syncFrom } from './sync-run.ts';

const PERIOD_MINUTES = 10;
/** A run ends before the next is due, so a first fill of many hours is many short jobs. */
const RUN_MS = PERIOD_MINUTES * 60_000 - 5000;

export const queueOf = ({ id }: Source): string => `catalog-sync-${id}`;

const jobs: FeatureJobs = async (ctx) => {
  followViewers(ctx, () => activeSources(ctx));
  const active = await activeSources(ctx);
  // Every source has its job, since the owner may set one up at any time.
  for (const source of SOURCES) {
    const recurrence = { cron: `*/${PERIOD_MINUTES} * * * *`, runsNow: active.includes(source) };
    await runRegularly(ctx, queueOf(source), recurrence, async (stop) => {
      const signal = AbortSignal.any([stop, AbortSignal.timeout(RUN_MS)]);
      const tally = await syncFrom(ctx, source, { signal });
      if (tally?.requests) ctx.log.info({ source: source.id, ...tally }, 'Synced the catalogue');
    });
  }
};
export default jobs;
