import { and, eq, isNull } from 'drizzle-orm';

import type { Db } from '../db/database.ts';
import { inTurn } from '../db/locks.ts';
import { profiles } from '../profile/profile.tables.ts';
import { signInLinks } from './auth.tables.ts';

export async function ownerOf(db: Db): Promise<string | undefined> {
  const [owner] = await db
    .select({ uid: profiles.uid })
    .from(profiles)
    .where(eq(profiles.isOwner, true))
    .limit(1);
  return owner?.uid;
}

/** Makes the account the owner of a server that has none. Says whether it did. */
export async function claimServer(db: Db, uid: string): Promise<boolean> {
  if (await ownerOf(db)) return false;
  return inTurn(db, 'owner', async (tx) => {
    if (await ownerOf(tx)) return false;
    await tx.update(profiles).set({ isOwner: true }).where(eq(profiles.uid, uid));
    await tx.delete(signInLinks).where(and(eq(signInLinks.kind, 'owner'), isNull(signInLinks.uid)));
    return true;
  });
}
