import { eq } from 'drizzle-orm';

import type { Context } from '../context.ts';
import { platformGrants } from './auth.tables.ts';
import { revokeToken } from './openid.ts';
import { providersOf } from './providers.ts';

const REVOKE_QUEUE = 'revoke-grant';
const RETRIES = 10;
type Revocation = Omit<typeof platformGrants.$inferSelect, 'uid'>;

/** Queues the revocation, so that a provider's outage never holds up the deletion of an account. */
export async function revokeGrant(ctx: Context, uid: string): Promise<void> {
  const { provider, refreshToken } = platformGrants;
  const [grant] = await ctx.db
    .select({ provider, refreshToken })
    .from(platformGrants)
    .where(eq(platformGrants.uid, uid));
  const canRevoke = providersOf(ctx.settings).some(({ name }) => name === grant?.provider);
  if (canRevoke) await ctx.jobs.send(REVOKE_QUEUE, grant satisfies Revocation);
}

/** A job holds a token, so it is erased as soon as it has succeeded or failed for the last time. */
export async function workOnRevocations(ctx: Context): Promise<void> {
  await ctx.jobs.createQueue(REVOKE_QUEUE, {
    retryLimit: RETRIES,
    retryDelay: 60,
    retryBackoff: true,
    deleteAfterSeconds: 1,
  });
  const providers = providersOf(ctx.settings);
  if (!providers.length) return;
  await ctx.jobs.work<Revocation>(REVOKE_QUEUE, async ([{ id, data, retryCount }]) => {
    const provider = providers.find(({ name }) => name === data.provider);
    try {
      if (provider) await revokeToken(provider, data.refreshToken);
    } catch (error) {
      // pg-boss stores a failure whole, and the HTTP client's holds the client secret.
      if (retryCount < RETRIES) throw new Error((error as Error).message);
      ctx.log.warn({ err: error }, 'A deleted account’s sign-in could not be revoked');
    }
    await ctx.jobs.deleteJob(REVOKE_QUEUE, id);
  });
}
