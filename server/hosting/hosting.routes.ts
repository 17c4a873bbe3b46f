import { hostingApi } from '../../model/hosting/hosting.endpoints.ts';
import type { Hosting } from '../../model/hosting/hosting.model.ts';
import { signInLinks } from '../auth/auth.tables.ts';
import { originOf } from '../auth/caller.ts';
import { issueLink, isUnused } from '../auth/links.ts';
import { openToAll } from '../auth/platform-sign-in.ts';
import { providersOf } from '../auth/providers.ts';
import type { Context } from '../context.ts';
import { dumpFolderOf, lastDump } from '../dump/daily-dumps.ts';
import { Refusal } from '../http/refusal.ts';
import { route, type FeatureRoutes } from '../http/routes.ts';
import { profiles } from '../profile/profile.tables.ts';
import { everyoneIsPro } from '../profile/viewer.ts';

const MAX_INVITATIONS = 500;

const countInvitations = async (ctx: Context): Promise<number> =>
  ctx.db.$count(signInLinks, isUnused(ctx, 'invitation'));

async function readHosting(ctx: Context): Promise<Hosting> {
  const { db, settings } = ctx;
  return {
    everyoneIsPro: await everyoneIsPro.read(db),
    openToAll: await openToAll.read(db),
    hasPlatforms: providersOf(settings).length > 0,
    accounts: await db.$count(profiles),
    unusedInvitations: await countInvitations(ctx),
    dumps: dumpFolderOf(settings) ? await lastDump.read(db) : null,
  };
}

const routes: FeatureRoutes = async (app, { ctx }) => {
  route(app, hostingApi.read, () => readHosting(ctx));

  route(app, hostingApi.change, async ({ body }) => {
    if (body.everyoneIsPro !== undefined) await everyoneIsPro.write(ctx.db, body.everyoneIsPro);
    if (body.openToAll !== undefined) await openToAll.write(ctx.db, body.openToAll);
    return readHosting(ctx);
  });

  route(app, hostingApi.invite, async (request) => {
    if ((await countInvitations(ctx)) >= MAX_INVITATIONS)
      throw new Refusal(
        409,
        'too_many_invitations',
        `${MAX_INVITATIONS} invitations are unused. Cancel them first.`,
      );
    return issueLink(ctx, originOf(request), { for: 'invitation' });
  });

  route(app, hostingApi.cancelInvitations, async () => {
    await ctx.db.delete(signInLinks).where(isUnused(ctx, 'invitation'));
    return { ok: true } as const;
  });
};
export default routes;
