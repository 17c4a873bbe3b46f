import { and, desc, eq } from 'drizzle-orm';

import { authApi } from '../../model/auth/auth.endpoints.ts';
import { route, type FeatureRoutes } from '../http/routes.ts';
import { bearerToken } from './access.ts';
import { sessions } from './auth.tables.ts';
import { originOf } from './caller.ts';
import { cancelDeviceLinks, issueLink } from './links.ts';
import { localSignInFor } from './local-sign-in.ts';
import { providersOf } from './providers.ts';
import { hashOf, isInUse } from './sessions.ts';

const MOST_LISTED = 200;

const routes: FeatureRoutes = async (app, { ctx }) => {
  route(app, authApi.devices, async (request) => {
    const { uid, provider } = request.viewer;
    const own = hashOf(bearerToken(request));
    const rows = await ctx.db
      .select()
      .from(sessions)
      .where(and(eq(sessions.uid, uid), isInUse))
      .orderBy(desc(eq(sessions.tokenHash, own)), desc(sessions.lastUsedAt))
      .limit(MOST_LISTED);
    const hasOtherWay =
      provider === 'dev'
        ? localSignInFor(ctx, request) === 'open'
        : providersOf(ctx.settings).some(({ name }) => name === provider);
    return {
      devices: rows.map(({ id, device, lastUsedAt, tokenHash }) => ({
        id,
        name: device,
        lastUsedAt: lastUsedAt.toISOString(),
        isThis: tokenHash === own,
      })),
      needsLink: !hasOtherWay,
    };
  });

  route(app, authApi.addDevice, (request) =>
    issueLink(ctx, originOf(request), { for: 'ownDevice', uid: request.viewer.uid }),
  );

  route(app, authApi.endDevice, async ({ viewer: { uid }, params }) => {
    await ctx.db.delete(sessions).where(and(eq(sessions.uid, uid), eq(sessions.id, params.id)));
    // Whoever holds that device may have made a link to come back by.
    await cancelDeviceLinks(ctx, uid);
    return { ok: true } as const;
  });
};
export default routes;
