import type {
  FastifyInstance,
  FastifyPluginAsync,
  FastifyReply,
  FastifyRequest,
  RouteShorthandOptions,
} from 'fastify';
import type { z } from 'zod';

import type { Access, Endpoint, Parsed } from '../../model/api/endpoint.model.ts';
import type { Context } from '../context.ts';
import { PUBLIC_BODY_BYTES } from './stalled-bodies.ts';

/** The default export of a `*.routes.ts` file. Its routes are served under `/api`. */
export type FeatureRoutes = FastifyPluginAsync<{ ctx: Context }>;

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
}

type Request<E extends Endpoint> = FastifyRequest & {
  params: Parsed<E, 'params'>;
  query: Parsed<E, 'query'>;
  body: Parsed<E, 'body'>;
};
type Answer<E extends Endpoint> = E['reply'] extends z.ZodType ? z.output<E['reply']> : FastifyReply;

function schemaOf({ description, params, query, body, reply }: Endpoint): object {
  return {
    ...(description && { description }),
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(typeof body === 'object' && { body }),
    ...(typeof reply === 'object' && { response: { 200: reply } }),
  };
}

/** Serves an endpoint: its access is checked, its input parsed, and its reply stripped to the declared fields. */
export function route<E extends Endpoint>(
  app: FastifyInstance,
  endpoint: E,
  handler: (request: Request<E>, reply: FastifyReply) => NoInfer<Answer<E> | Promise<Answer<E>>>,
  options: Pick<RouteShorthandOptions, 'onRequest' | 'bodyLimit'> = {},
): void {
  app.route({
    ...(endpoint.access === 'public' && { bodyLimit: PUBLIC_BODY_BYTES }),
    ...options,
    method: endpoint.method,
    url: endpoint.path,
    config: { access: endpoint.access },
    schema: schemaOf(endpoint),
    handler: async (request, reply) => handler(request as Request<E>, reply),
  });
}
