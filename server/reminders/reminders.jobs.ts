import type { FeatureJobs } from '../context.ts';
import { sendDueReminders } from './due-reminders.ts';
import { runRegularly } from '../db/recurring-job.ts';

const jobs: FeatureJobs = (ctx) => runRegularly(ctx, 'send-reminders', '* * * * *', sendDueReminders);
export default jobs;
