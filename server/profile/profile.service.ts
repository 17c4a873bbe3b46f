import { and, eq, or } from 'drizzle-orm';

import { describeIssues } from '../../model/api/api.model.ts';
import { profileChangeSchema, type ProfileChange } from '../../model/profile/profile.model.ts';
import type { Db } from '../db/database.ts';
import { Refusal, signedOut } from '../http/refusal.ts';
import { mergePicks } from './merge-picks.ts';
import { profiles, type Viewer } from './profile.tables.ts';

export async function changeProfile(db: Db, uid: string, change: Partial<Viewer>): Promise<Viewer> {
  const [viewer] = await db
    .update(profiles)
    .set({ ...change, uid })
    .where(eq(profiles.uid, uid))
    .returning();
  if (!viewer) throw signedOut();
  return viewer;
}

/** Applies a viewer's own change, keeping what their other devices have picked meanwhile. */
export function editProfile(db: Db, uid: string, change: ProfileChange): Promise<Viewer> {
  return db.transaction(async (tx) => {
    const [saved] = await tx.select().from(profiles).where(eq(profiles.uid, uid)).for('no key update');
    if (!saved) throw signedOut();
    const merged = mergePicks(saved, change);
    const { error } = profileChangeSchema.safeParse(merged);
    if (error) throw new Refusal(400, 'bad_input', describeIssues(error));
    return changeProfile(tx, uid, merged);
  });
}

export const ACCOUNT_ARGUMENT = 'an account id (see "accounts"), or a local sign-in name';

/** The account that a command's argument names. */
export async function accountNamed(db: Db, account: string): Promise<Viewer> {
  const localName = and(eq(profiles.provider, 'dev'), eq(profiles.subject, account));
  const [found] = await db
    .select()
    .from(profiles)
    .where(or(eq(profiles.uid, account), localName));
  if (!found) throw new Error(`There is no account "${account}". The "accounts" command lists them.`);
  return found;
}
