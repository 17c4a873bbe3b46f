import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';
import { lt, not } from 'drizzle-orm';

import type { Context, FeatureJobs } from '../context.ts';
import { runRegularly } from '../db/recurring-job.ts';
import { signInCounts } from '../http/rate-limits.tables.ts';
import { deletedSessions, sessions, signInAttempts, signInLinks } from './auth.tables.ts';
import { workOnRevocations } from './grants.ts';
import { isInUse } from './sessions.ts';

const DELETION_TOLD_DAYS = 30;

export async function sweepSignIns({ db, now }: Context): Promise<void> {
  await db.delete(signInAttempts).where(lt(signInAttempts.expiresAt, now()));
  await db.delete(signInLinks).where(lt(signInLinks.expiresAt, now()));
  await db.delete(signInCounts).where(lt(signInCounts.minute, subMinutes(now(), 1)));
  await db.delete(sessions).where(not(isInUse));
  await db.delete(deletedSessions).where(lt(deletedSessions.deletedAt, subDays(now(), DELETION_TOLD_DAYS)));
}

const jobs: FeatureJobs = async (ctx) => {
  await workOnRevocations(ctx);
  await runRegularly(ctx, 'sweep-sign-ins', { cron: '17 * * * *' }, () => sweepSignIns(ctx));
};
export default jobs;
