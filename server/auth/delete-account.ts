import { eq } from 'drizzle-orm';

import type { Context } from '../context.ts';
import { profiles, type Viewer } from '../profile/profile.tables.ts';
import { revokeGrant } from './grants.ts';

/** Every table of viewers' data cascades from the profile. */
export async function deleteAccount(ctx: Context, viewer: Viewer): Promise<void> {
  await revokeGrant(ctx, viewer.uid);
  await ctx.db.delete(profiles).where(eq(profiles.uid, viewer.uid));
}
