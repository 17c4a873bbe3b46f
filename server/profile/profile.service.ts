import { eq } from 'drizzle-orm';

import type { Profile } from '../../model/profile/profile.model.ts';
import { revokeGrant } from '../auth/grants.ts';
import type { Context } from '../context.ts';
import type { Db } from '../db/database.ts';
import { signedOut } from '../http/refusal.ts';
import { profiles, type Viewer } from './profile.tables.ts';

export function toProfile({ provider, subject, listRevision, ...viewer }: Viewer): Profile {
  return {
    ...viewer,
    planRenewsAt: viewer.planRenewsAt?.toISOString() ?? null,
    createdAt: viewer.createdAt.toISOString(),
  };
}

export async function changeProfile(db: Db, uid: string, change: Partial<Viewer>): Promise<Viewer> {
  const [viewer] = await db
    .update(profiles)
    .set({ ...change, uid })
    .where(eq(profiles.uid, uid))
    .returning();
  if (!viewer) throw signedOut();
  return viewer;
}

/** Every table of viewers' data cascades from the profile. */
export async function deleteAccount(ctx: Context, viewer: Viewer): Promise<void> {
  await revokeGrant(ctx, viewer.uid);
  await ctx.db.delete(profiles).where(eq(profiles.uid, viewer.uid));
}
