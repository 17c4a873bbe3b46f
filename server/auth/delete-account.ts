import { eq } from 'drizzle-orm';

import { ACCOUNT_DELETED } from '../../model/auth/session.model.ts';
import type { Context } from '../context.ts';
import { upsert } from '../db/upsert.ts';
import { Refusal, signedOut } from '../http/refusal.ts';
import { profiles } from '../profile/profile.tables.ts';
import { deletedSessions, sessions } from './auth.tables.ts';
import { revokeGrant } from './grants.ts';
import { hashOf } from './sessions.ts';

/** Every table of viewers' data cascades from the profile. */
export async function deleteAccount(ctx: Context, uid: string): Promise<void> {
  await revokeGrant(ctx, uid);
  await ctx.db.transaction(async (tx) => {
    const ended = await tx
      .select({ tokenHash: sessions.tokenHash })
      .from(sessions)
      .where(eq(sessions.uid, uid));
    await tx.delete(profiles).where(eq(profiles.uid, uid));
    await upsert(
      tx,
      deletedSessions,
      ['tokenHash'],
      ended.map((session) => ({ ...session, deletedAt: ctx.now() })),
    );
  });
}

/** Why a token opens nothing. A device that lost the answer to its deletion learns the truth from this. */
export async function refusalOfToken(ctx: Context, token: string): Promise<Refusal> {
  const wasDeleted = await ctx.db.$count(deletedSessions, eq(deletedSessions.tokenHash, hashOf(token)));
  return wasDeleted ? new Refusal(401, ACCOUNT_DELETED, 'Your account has been deleted.') : signedOut();
}
