import { hash, randomBytes, randomUUID } from 'node:crypto';

import { eq, getTableColumns, sql } from 'drizzle-orm';

import type { Session } from '../../model/auth/session.model.ts';
import type { Context } from '../context.ts';
import type { Db } from '../db/database.ts';
import { oncePer } from '../memo.ts';
import { toProfile } from '../profile/profile.service.ts';
import { profiles, type Viewer } from '../profile/profile.tables.ts';
import { sessions } from './auth.tables.ts';
import { claimServer } from './owner.ts';

/** Who signed in, and what a new profile starts with. */
export type Identity = Pick<Viewer, 'provider' | 'subject' | 'displayName' | 'region' | 'timeZone'>;

export const newSecret = (): string => randomBytes(32).toString('base64url');
export const hashOf = (token: string): string => hash('sha256', token);

/** Signs a verified identity in, and creates its profile if it has none. */
export function openSession(ctx: Context, identity: Identity): Promise<Session> {
  const token = newSecret();
  const createdAt = ctx.now();
  return ctx.db.transaction(async (tx) => {
    const [viewer] = await tx
      .insert(profiles)
      .values({ ...identity, uid: randomUUID(), createdAt })
      .onConflictDoUpdate({
        target: [profiles.provider, profiles.subject],
        set: { provider: identity.provider },
      })
      .returning();
    const byName = identity.provider === 'dev';
    await tx.insert(sessions).values({ tokenHash: hashOf(token), uid: viewer.uid, byName, createdAt });
    if (byName && (await claimServer(tx, viewer.uid))) viewer.isOwner = true;
    return { token, profile: toProfile(viewer) };
  });
}

export async function closeSession(ctx: Context, token: string): Promise<void> {
  await ctx.db.delete(sessions).where(eq(sessions.tokenHash, hashOf(token)));
}

const viewerByHash = oncePer((db: Db) =>
  db
    .select(getTableColumns(profiles))
    .from(sessions)
    .innerJoin(profiles, eq(profiles.uid, sessions.uid))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('viewer_by_hash'),
);

/** A token made by local sign-in works only while local sign-in is on. */
export async function viewerOf(ctx: Context, token: string): Promise<Viewer | undefined> {
  const [viewer] = await viewerByHash(ctx.db).execute({ tokenHash: hashOf(token) });
  return viewer?.provider === 'dev' && !ctx.settings.DEV_SIGN_IN ? undefined : viewer;
}
