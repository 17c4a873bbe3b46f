import { eq } from 'drizzle-orm';

import type { Context } from '../context.ts';
import { platformGrants } from './auth.tables.ts';

export const REVOKE_QUEUE = 'revoke-grant';
export type Revocation = Omit<typeof platformGrants.$inferSelect, 'uid'>;

/** Queues the revocation, so that a provider's outage never holds up the deletion of an account. */
export async function revokeGrant(ctx: Context, uid: string): Promise<void> {
  const { provider, refreshToken } = platformGrants;
  const [grant] = await ctx.db
    .select({ provider, refreshToken })
    .from(platformGrants)
    .where(eq(platformGrants.uid, uid));
  if (grant) await ctx.jobs.send(REVOKE_QUEUE, grant satisfies Revocation);
}
