import { eq } from 'drizzle-orm';

import type { Db } from '../db/database.ts';
import { inTurn } from '../db/locks.ts';
import { profiles } from '../profile/profile.tables.ts';

export async function ownerOf(db: Db): Promise<string | undefined> {
  const [owner] = await db
    .select({ uid: profiles.uid })
    .from(profiles)
    .where(eq(profiles.isOwner, true))
    .limit(1);
  return owner?.uid;
}

/** Makes the account the owner of a server that has none. Says whether it did. */
export function claimServer(db: Db, uid: string): Promise<boolean> {
  return inTurn(db, 'owner', async (tx) => {
    if (await ownerOf(tx)) return false;
    await tx.update(profiles).set({ isOwner: true }).where(eq(profiles.uid, uid));
    return true;
  });
}
