import { lt } from 'drizzle-orm';

import type { FeatureJobs } from '../context.ts';
import { runRegularly } from '../db/recurring-job.ts';
import { signInCounts } from '../http/rate-limits.tables.ts';
import { signInAttempts } from './auth.tables.ts';
import { REVOKE_QUEUE, type Revocation } from './grants.ts';
import { revokeToken } from './openid.ts';
import { providersOf } from './providers.ts';

const jobs: FeatureJobs = async (ctx) => {
  await ctx.jobs.createQueue(REVOKE_QUEUE, {
    retryLimit: 10,
    retryDelay: 60,
    retryBackoff: true,
    deleteAfterSeconds: 1,
  });
  if (providersOf(ctx.settings).length) {
    await ctx.jobs.work<Revocation>(REVOKE_QUEUE, async ([{ data }]) => {
      const provider = providersOf(ctx.settings).find(({ name }) => name === data.provider);
      if (!provider) throw new Error(`Sign-in with ${data.provider} is not set up on this server.`);
      // pg-boss stores a failure whole, and the HTTP client's holds the client secret.
      await revokeToken(provider, data.refreshToken).catch((error: Error) =>
        Promise.reject(new Error(error.message)),
      );
    });
  }

  await runRegularly(ctx, 'sweep-sign-ins', { cron: '17 * * * *' }, async () => {
    await ctx.db.delete(signInAttempts).where(lt(signInAttempts.expiresAt, ctx.now()));
    await ctx.db.delete(signInCounts).where(lt(signInCounts.minute, new Date(ctx.now().getTime() - 60_000)));
  });
};
export default jobs;
