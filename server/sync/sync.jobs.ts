import type { FeatureJobs } from '../context.ts';
import { runRegularly } from '../db/recurring-job.ts';
import { expireIds } from './write-ids.ts';

const jobs: FeatureJobs = (ctx) =>
  runRegularly(ctx, 'expire-write-ids', { cron: '29 4 * * *' }, () => expireIds(ctx.db, ctx.now()));
export default jobs;
