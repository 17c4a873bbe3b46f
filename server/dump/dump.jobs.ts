import type { FeatureJobs } from '../context.ts';
import { runRegularly } from '../db/recurring-job.ts';
import { dumpFolderOf, dumpIfDue } from './daily-dumps.ts';

const jobs: FeatureJobs = async (ctx) => {
  const folder = dumpFolderOf(ctx.settings);
  if (folder)
    await runRegularly(ctx, 'daily-dump', { cron: '7,37 * * * *', limitSeconds: 3600 }, (signal) =>
      dumpIfDue(ctx, folder, signal),
    );
};
export default jobs;
