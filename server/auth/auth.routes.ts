import { authApi } from '../../model/auth/auth.endpoints.ts';
import { limitSignIn } from '../http/rate-limits.ts';
import { route, type FeatureRoutes } from '../http/routes.ts';
import { bearerToken } from './access.ts';
import { deleteAccount } from './delete-account.ts';
import { checkLocalSignIn, localSignInFor } from './local-sign-in.ts';
import { redeemCode } from './platform-sign-in.ts';
import { providersOf } from './providers.ts';
import { closeSession, openSession } from './sessions.ts';

const routes: FeatureRoutes = async (app, { ctx }) => {
  const platforms = providersOf(ctx.settings).map(({ name }) => name);

  route(app, authApi.methods, async (request) => ({
    local: localSignInFor(ctx, request),
    platforms,
  }));

  route(
    app,
    authApi.signIn,
    async (request) => {
      if (request.body.provider !== 'dev') return redeemCode(ctx, request.body);
      const { pairingCode, ...identity } = request.body;
      checkLocalSignIn(ctx, request, pairingCode);
      return openSession(ctx, { ...identity, displayName: identity.subject });
    },
    { onRequest: (request, reply) => limitSignIn(ctx, request, reply) },
  );

  route(app, authApi.signOut, async (request) => {
    await closeSession(ctx, bearerToken(request));
    return { ok: true } as const;
  });

  route(app, authApi.deleteAccount, async ({ viewer }) => {
    await deleteAccount(ctx, viewer);
    return { ok: true } as const;
  });
};
export default routes;
