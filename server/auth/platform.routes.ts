import formBody from '@fastify/formbody';
import { z } from 'zod';

import { text } from '../../model/api/api.model.ts';
import { authApi } from '../../model/auth/auth.endpoints.ts';
import { limitSignIn } from '../http/rate-limits.ts';
import { route, type FeatureRoutes } from '../http/routes.ts';
import { startAttempt, takeAnswer } from './platform-sign-in.ts';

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

  route(app, authApi.startPlatform, async (request, reply) => {
    const { redirect_uri: returnTo, state: appState, code_challenge: codeChallenge } = request.query;
    return reply.redirect(
      await startAttempt(ctx, request.params.provider, { returnTo, appState, codeChallenge }),
    );
  });

  route(app, authApi.platformAnswer, async (request, reply) =>
    reply.redirect(await takeAnswer(ctx, request.params.provider, request.query)),
  );

  route(app, authApi.platformPost, async (request, reply) => {
    const answer = { ...request.body, name: nameIn(request.body.user) };
    return reply.redirect(await takeAnswer(ctx, request.params.provider, answer), 303);
  });
};
export default routes;
