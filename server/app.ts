import Fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyError,
  type FastifyInstance,
} from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';

import { checkAccess } from './auth/access.ts';
import type { Context } from './context.ts';
import { loadFeatures } from './features.ts';
import { checkContract } from './http/contract.ts';
import { sendError } from './http/errors.ts';
import { addHeaders } from './http/headers.ts';
import { describeApi } from './http/openapi.ts';
import { limitAddresses } from './http/rate-limits.ts';
import { logRequests } from './http/request-log.ts';
import type { FeatureRoutes } from './http/routes.ts';
import { endStalledBodies, REQUEST_TIMEOUT_MS } from './http/stalled-bodies.ts';
import { addSwitches } from './http/switches.ts';
import { serveWebApp } from './http/web-app.ts';

export async function buildApp(ctx: Context): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: ctx.log as FastifyBaseLogger,
    trustProxy: ctx.settings.TRUST_PROXY ?? 'loopback',
    requestTimeout: REQUEST_TIMEOUT_MS,
    logController: new LogController({ disableRequestLogging: true }),
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler<FastifyError>((error, request, reply) => sendError(ctx.db, error, request, reply));
  endStalledBodies(app);
  await addHeaders(app);
  await limitAddresses(app, ctx);
  logRequests(app);
  await describeApi(app);

  await app.register(
    async (api) => {
      api.decorateRequest('viewer');
      api.addHook('onRequest', checkContract);
      api.addHook('onRequest', (request) => checkAccess(ctx, request));
      if (ctx.settings.DEV_SIGN_IN) addSwitches(api);
      for (const routes of await loadFeatures<FeatureRoutes>('routes')) await api.register(routes, { ctx });
    },
    { prefix: '/api' },
  );
  await serveWebApp(app);
  return app;
}
