import { eq } from 'drizzle-orm';

import type { Db } from '../db/database.ts';
import { profiles } from './profile.tables.ts';

/** Locks a profile, so that its writers, and its deletion, take turns. False if it is gone. */
export async function holdProfile(tx: Db, uid: string): Promise<boolean> {
  const held = await tx
    .select({ uid: profiles.uid })
    .from(profiles)
    .where(eq(profiles.uid, uid))
    .for('no key update');
  return held.length > 0;
}
