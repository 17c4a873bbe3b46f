import { eq, getTableColumns } from 'drizzle-orm';

import type { Entitlement } from '../../model/plan/plan.model.ts';
import type { Profile } from '../../model/profile/profile.model.ts';
import type { Context } from '../context.ts';
import { storedSetting } from '../db/stored-setting.ts';
import { signedOut } from '../http/refusal.ts';
import { profiles, type Viewer } from './profile.tables.ts';

export const everyoneIsPro = storedSetting('everyoneIsPro', false);

/** A profile row whose plan is the one in force, whatever its source. */
export type SignedIn = Viewer & Pick<Profile, 'planSource'>;

/** What to select for `withPlanInForce`. */
export const viewerColumns = { ...getTableColumns(profiles), isForEveryone: everyoneIsPro.isOn };

/** Nothing vouches for the local Billing's entitlement, so only a development server takes its word. */
export const acceptsPurchases = (ctx: Context): boolean => ctx.settings.DEV_SIGN_IN;

export const livePurchase = (ctx: Context, { purchase }: Viewer): Entitlement | null =>
  purchase && acceptsPurchases(ctx) && new Date(purchase.renewsAt) > ctx.now() ? purchase : null;

/** A granted plan never lapses; a purchase does. */
export function withPlanInForce(
  ctx: Context,
  { isForEveryone, ...viewer }: Viewer & { isForEveryone: boolean },
): SignedIn {
  if (viewer.plan === 'pro') return { ...viewer, planSource: 'grant' };
  if (isForEveryone) return { ...viewer, plan: 'pro', planSource: 'everyone' };
  const purchase = livePurchase(ctx, viewer);
  return purchase
    ? { ...viewer, plan: 'pro', planSource: 'purchase', planRenewsAt: new Date(purchase.renewsAt) }
    : { ...viewer, planSource: null };
}

export function toProfile({ provider, subject, listRevision, purchase, ...viewer }: SignedIn): Profile {
  return {
    ...viewer,
    planRenewsAt: viewer.planRenewsAt?.toISOString() ?? null,
    createdAt: viewer.createdAt.toISOString(),
  };
}

export async function readProfile(ctx: Context, uid: string): Promise<Profile> {
  const [row] = await ctx.db.select(viewerColumns).from(profiles).where(eq(profiles.uid, uid));
  if (!row) throw signedOut();
  return toProfile(withPlanInForce(ctx, row));
}
