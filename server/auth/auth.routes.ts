import { doneSchema } from '../../model/api/api.model.ts';
import { sessionSchema, signInMethodsSchema, signInSchema } from '../../model/auth/session.model.ts';
import { limitSignIn } from '../http/rate-limits.ts';
import type { FeatureRoutes } from '../http/routes.ts';
import { bearerToken } from './access.ts';
import { checkLocalSignIn, localSignInFor } from './local-sign-in.ts';
import { redeemCode } from './platform-sign-in.ts';
import { providersOf } from './providers.ts';
import { closeSession, openSession } from './sessions.ts';

const routes: FeatureRoutes = async (app, { ctx }) => {
  const config = { access: 'public' } as const;
  const platforms = providersOf(ctx.settings).map(({ name }) => name);

  app.get(
    '/auth/methods',
    { config, schema: { response: { 200: signInMethodsSchema } } },
    async (request) => ({
      local: localSignInFor(ctx, request),
      platforms,
    }),
  );

  app.post(
    '/auth/session',
    {
      config,
      onRequest: (request, reply) => limitSignIn(ctx, request, reply),
      schema: { body: signInSchema, response: { 200: sessionSchema } },
    },
    async (request) => {
      if (request.body.provider !== 'dev') return redeemCode(ctx, request.body);
      const { pairingCode, ...identity } = request.body;
      checkLocalSignIn(ctx, request, pairingCode);
      return openSession(ctx, { ...identity, displayName: identity.subject });
    },
  );

  app.delete('/auth/session', { schema: { response: { 200: doneSchema } } }, async (request) => {
    await closeSession(ctx, bearerToken(request));
    return { ok: true } as const;
  });
};
export default routes;
