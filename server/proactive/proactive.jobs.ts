import type { FeatureJobs } from '../context.ts';
import { runRegularly } from '../db/recurring-job.ts';
import { sendProactiveMessages } from './proactive.service.ts';

const jobs: FeatureJobs = (ctx) =>
  runRegularly(ctx, 'send-proactive-messages', { cron: '*/5 * * * *' }, () => sendProactiveMessages(ctx));
export default jobs;
