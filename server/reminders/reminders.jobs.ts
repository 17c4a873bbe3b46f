import type { FeatureJobs } from '../context.ts';
import { sendDueReminders } from './due-reminders.ts';
import { runRegularly } from '../db/recurring-job.ts';

const jobs: FeatureJobs = (ctx) =>
  runRegularly(ctx, 'send-reminders', { cron: '* * * * *' }, () => sendDueReminders(ctx));
export default jobs;
