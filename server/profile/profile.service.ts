import { eq } from 'drizzle-orm';

import type { Profile } from '../../model/profile/profile.model.ts';
import type { Db } from '../db/database.ts';
import { signedOut } from '../http/refusal.ts';
import { profiles, type Viewer } from './profile.tables.ts';

export function toProfile({ provider, subject, listRevision, purchase, ...viewer }: Viewer): Profile {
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
