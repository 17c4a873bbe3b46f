import { and, desc, eq, max, sql } from 'drizzle-orm';

import { hostingApi } from '../../model/hosting/hosting.endpoints.ts';
import type { AccountList } from '../../model/hosting/hosting.model.ts';
import { sessions } from '../auth/auth.tables.ts';
import { originOf } from '../auth/caller.ts';
import { deleteAccount } from '../auth/delete-account.ts';
import { issueLink } from '../auth/links.ts';
import { isLive } from '../auth/sessions.ts';
import type { Context } from '../context.ts';
import { holdsText } from '../db/holds-text.ts';
import { Refusal } from '../http/refusal.ts';
import { route, type FeatureRoutes } from '../http/routes.ts';
import { changeProfile } from '../profile/profile.service.ts';
import { profiles } from '../profile/profile.tables.ts';

const MOST_LISTED = 100;

async function findAccounts(ctx: Context, name: string): Promise<AccountList> {
  const { uid, displayName, provider, plan, isCurator, isOwner, createdAt } = profiles;
  // As a subquery it is worked out only for the accounts that are listed.
  const lastUse = ctx.db
    .select({ at: max(sessions.lastUsedAt) })
    .from(sessions)
    .where(and(eq(sessions.uid, uid), isLive(ctx)));
  const rows = await ctx.db
    .select({
      uid,
      displayName,
      provider,
      plan,
      isCurator,
      isOwner,
      createdAt,
      lastUsedAt: sql<Date | null>`${lastUse}`.mapWith(sessions.lastUsedAt),
    })
    .from(profiles)
    .where(holdsText(displayName, name))
    .orderBy(desc(createdAt))
    .limit(MOST_LISTED + 1);
  const accounts = rows.slice(0, MOST_LISTED).map((row) => ({
    ...row,
    createdAt: row.createdAt.toISOString(),
    lastUsedAt: row.lastUsedAt?.toISOString() ?? null,
  }));
  return { accounts, more: rows.length > MOST_LISTED };
}

async function requireAccount({ db }: Context, uid: string): Promise<void> {
  if (!(await db.$count(profiles, eq(profiles.uid, uid))))
    throw new Refusal(404, 'unknown_account', 'That account no longer exists.');
}

const routes: FeatureRoutes = async (app, { ctx }) => {
  route(app, hostingApi.accounts, ({ query }) => findAccounts(ctx, query.name));

  route(app, hostingApi.grant, async ({ params: { uid }, body }) => {
    await requireAccount(ctx, uid);
    await changeProfile(ctx.db, uid, { ...body, ...(body.plan && { planRenewsAt: null }) });
    return { ok: true } as const;
  });

  route(app, hostingApi.linkAccount, async (request) => {
    const { uid } = request.params;
    await requireAccount(ctx, uid);
    return issueLink(ctx, originOf(request), { for: 'device', uid });
  });

  route(app, hostingApi.removeAccount, async ({ viewer, params: { uid } }) => {
    if (uid === viewer.uid) throw new Refusal(409, 'own_account', 'Delete your own account from Profile.');
    await deleteAccount(ctx, uid);
    return { ok: true } as const;
  });
};
export default routes;
