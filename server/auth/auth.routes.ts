import type { FastifyReply, FastifyRequest } from 'fastify';

import { authApi } from '../../model/auth/auth.endpoints.ts';
import { limitSignIn } from '../http/rate-limits.ts';
import { route, type FeatureRoutes } from '../http/routes.ts';
import { readProfile } from '../profile/viewer.ts';
import { bearerToken } from './access.ts';
import { browserOf } from './caller.ts';
import { deleteAccount } from './delete-account.ts';
import { becomeOwner, previewLink, redeemLink } from './links.ts';
import { checkLocalSignIn, localAccounts, localSignInFor } from './local-sign-in.ts';
import { redeemCode } from './platform-sign-in.ts';
import { providersOf } from './providers.ts';
import { closeSession, openSession } from './sessions.ts';
import { printOwnersLink } from './terminal-links.ts';

const routes: FeatureRoutes = async (app, { ctx }) => {
  const platforms = providersOf(ctx.settings).map(({ name }) => name);
  const limited = {
    onRequest: (request: FastifyRequest, reply: FastifyReply) => limitSignIn(ctx, request, reply),
  };

  route(app, authApi.methods, async (request) => ({ local: localSignInFor(ctx, request), platforms }));

  route(app, authApi.localAccounts, async (request) => {
    checkLocalSignIn(ctx, request);
    return { accounts: await localAccounts(ctx, request.query.name) };
  });

  route(
    app,
    authApi.signIn,
    async (request) => {
      const signIn = { ...request.body, device: request.body.device ?? browserOf(request) };
      if (signIn.provider === 'link') return redeemLink(ctx, signIn);
      if (signIn.provider !== 'dev') return redeemCode(ctx, signIn);
      checkLocalSignIn(ctx, request);
      return openSession(ctx, { ...signIn, displayName: signIn.subject });
    },
    limited,
  );

  route(app, authApi.previewLink, ({ body }) => previewLink(ctx, body.code), limited);

  route(
    app,
    authApi.becomeOwner,
    async ({ viewer, body }) => {
      if (!viewer.isOwner) await becomeOwner(ctx, viewer.uid, body.code);
      return readProfile(ctx, viewer.uid);
    },
    limited,
  );

  route(app, authApi.signOut, async (request) => {
    await closeSession(ctx, bearerToken(request));
    return { ok: true } as const;
  });

  route(app, authApi.deleteAccount, async ({ viewer }) => {
    await deleteAccount(ctx, viewer.uid);
    if (viewer.isOwner) await printOwnersLink(ctx, app.listeningOrigin);
    return { ok: true } as const;
  });
};
export default routes;
