import { hash, randomBytes, randomUUID } from 'node:crypto';

import { and, eq, gt, sql, type SQL } from 'drizzle-orm';

import { SESSION_IDLE_DAYS } from '../../model/auth/device.model.ts';
import type { Session } from '../../model/auth/session.model.ts';
import type { Context } from '../context.ts';
import type { Db } from '../db/database.ts';
import { oncePer } from '../memo.ts';
import { profiles, type Viewer } from '../profile/profile.tables.ts';
import { readProfile, viewerColumns, withPlanInForce, type SignedIn } from '../profile/viewer.ts';
import { sessions } from './auth.tables.ts';
import { claimServer } from './owner.ts';

/** Who signed in and on what, and what a new profile starts with. */
export type Identity = Pick<Viewer, 'provider' | 'subject' | 'displayName' | 'region' | 'timeZone'> & {
  device?: string;
};

export const newSecret = (): string => randomBytes(32).toString('base64url');
export const hashOf = (token: string): string => hash('sha256', token);

export const isInUse = gt(sessions.lastUsedAt, sql.raw(`now() - interval '${SESSION_IDLE_DAYS} days'`));

/** A session that was opened by name counts only while sign-in by name is on. */
export const isLive = (ctx: Context): SQL | undefined =>
  and(isInUse, ctx.settings.DEV_SIGN_IN ? undefined : eq(sessions.byName, false));

/** The identity's account, which is made if it has none. */
export async function accountOf(ctx: Context, tx: Db, { device, ...identity }: Identity): Promise<string> {
  const [{ uid }] = await tx
    .insert(profiles)
    .values({ ...identity, uid: randomUUID(), createdAt: ctx.now() })
    .onConflictDoUpdate({
      target: [profiles.provider, profiles.subject],
      set: { provider: identity.provider },
    })
    .returning({ uid: profiles.uid });
  return uid;
}

/** Signs a verified identity in. On the machine itself, that is enough to own a server that has no owner. */
export async function openSession(ctx: Context, identity: Identity): Promise<Session> {
  const token = newSecret();
  const byName = identity.provider === 'dev';
  const uid = await ctx.db.transaction(async (tx) => {
    const uid = await accountOf(ctx, tx, identity);
    await tx
      .insert(sessions)
      .values({ tokenHash: hashOf(token), uid, byName, device: identity.device, createdAt: ctx.now() });
    if (byName) await claimServer(tx, uid);
    return uid;
  });
  return { token, profile: await readProfile(ctx, uid) };
}

export async function closeSession(ctx: Context, token: string): Promise<void> {
  await ctx.db.delete(sessions).where(eq(sessions.tokenHash, hashOf(token)));
}

const viewerByHash = oncePer((db: Db) =>
  db
    .select({
      ...viewerColumns,
      byName: sessions.byName,
      wasResting: sql<boolean>`${sessions.lastUsedAt} < now() - interval '1 hour'`,
    })
    .from(sessions)
    .innerJoin(profiles, eq(profiles.uid, sessions.uid))
    .where(and(eq(sessions.tokenHash, sql.placeholder('tokenHash')), isInUse))
    .prepare('viewer_by_hash'),
);

/** One query, and once an hour a write that notes the session's use. */
export async function viewerOf(ctx: Context, token: string): Promise<SignedIn | undefined> {
  const tokenHash = hashOf(token);
  const [found] = await viewerByHash(ctx.db).execute({ tokenHash });
  if (!found) return undefined;
  const { byName, wasResting, ...row } = found;
  if (byName && !ctx.settings.DEV_SIGN_IN) return undefined;
  if (wasResting) {
    await ctx.db
      .update(sessions)
      .set({ lastUsedAt: sql`now()` })
      .where(eq(sessions.tokenHash, tokenHash))
      // Reading must go on while the disk is full.
      .catch((error: unknown) => ctx.log.warn({ err: error }, 'The use of a session could not be noted'));
  }
  return withPlanInForce(ctx, row);
}
