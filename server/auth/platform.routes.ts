import formBody from '@fastify/formbody';
import { z } from 'zod';

import { filledText, text } from '../../model/api/api.model.ts';
import { platformSchema } from '../../model/auth/session.model.ts';
import { limitSignIn } from '../http/rate-limits.ts';
import type { FeatureRoutes } from '../http/routes.ts';
import { startAttempt, takeAnswer } from './platform-sign-in.ts';

const params = z.object({ provider: platformSchema });

const appRequestSchema = z.object({
  redirect_uri: text(500).pipe(z.url()),
  state: filledText(200),
  code_challenge: z.string().regex(/^[\w-]{43}$/, 'must be an S256 PKCE challenge'),
});

const answerSchema = z.object({
  state: filledText(200),
  code: text(2000).optional(),
  error: text(200).optional(),
  user: text(2000).optional(),
});

const appleUserSchema = z.object({ name: z.object({ firstName: text(200) }) });

/** The name is a courtesy that nothing vouches for, so a bad one is no reason to refuse. */
function nameIn(user = '{}'): string | undefined {
  try {
    return appleUserSchema.parse(JSON.parse(user)).name.firstName;
  } catch {
    return undefined;
  }
}

/** The pages that the browser passes through during a platform sign-in. Each answers with a redirect. */
const routes: FeatureRoutes = async (app, { ctx }) => {
  await app.register(formBody);
  app.addHook('onRequest', (request, reply) => limitSignIn(ctx, request, reply));
  const config = { access: 'public' } as const;

  app.get(
    '/auth/:provider/start',
    { config, schema: { params, querystring: appRequestSchema } },
    async (request, reply) => {
      const { redirect_uri: returnTo, state: appState, code_challenge: codeChallenge } = request.query;
      return reply.redirect(
        await startAttempt(ctx, request.params.provider, { returnTo, appState, codeChallenge }),
      );
    },
  );

  app.get(
    '/auth/:provider/callback',
    { config, schema: { params, querystring: answerSchema } },
    async (request, reply) => reply.redirect(await takeAnswer(ctx, request.params.provider, request.query)),
  );

  app.post(
    '/auth/:provider/callback',
    { config, schema: { params, body: answerSchema } },
    async (request, reply) => {
      const answer = { ...request.body, name: nameIn(request.body.user) };
      return reply.redirect(await takeAnswer(ctx, request.params.provider, answer), 303);
    },
  );
};
export default routes;
