import type { Readable } from 'node:stream';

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
import { gradually } from '../steps.ts';
import { longJsonOf } from './long-replies.ts';
import { PUBLIC_BODY_BYTES } from './stalled-bodies.ts';
import { inAccountTurn } from './turns.ts';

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
type Answer<E extends Endpoint> = E['reply'] extends z.ZodType
  ? z.output<E['reply']>
  : FastifyReply | Readable;

function schemaOf({ description, params, query, body, reply }: Endpoint): object {
  return {
    ...(description && { description }),
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(typeof body === 'object' && { body }),
    ...(typeof reply === 'object' && { response: { 200: reply } }),
  };
}

interface Options extends Pick<RouteShorthandOptions, 'onRequest' | 'bodyLimit'> {
  /** For a signed-in route whose work grows with a list: an account's calls of it are served one at a time. */
  takesTurns?: boolean;
}

/** Serves an endpoint: its access is checked, its input parsed, and its reply stripped to the declared fields. */
export function route<E extends Endpoint>(
  app: FastifyInstance,
  endpoint: E,
  handler: (request: Request<E>, reply: FastifyReply) => NoInfer<Answer<E> | Promise<Answer<E>>>,
  { takesTurns, ...options }: Options = {},
): void {
  async function answer(request: FastifyRequest, reply: FastifyReply): Promise<unknown> {
    const result = await handler(request as Request<E>, reply);
    const long = longJsonOf(endpoint.reply, result);
    if (!long) return result;
    const json = await gradually(long);
    reply.type('application/json; charset=utf-8');
    return json;
  }

  app.route({
    ...(endpoint.access === 'public' && { bodyLimit: PUBLIC_BODY_BYTES }),
    ...options,
    method: endpoint.method,
    url: endpoint.path,
    config: { access: endpoint.access },
    schema: schemaOf(endpoint),
    handler: takesTurns
      ? (request, reply) => inAccountTurn(request.viewer.uid, endpoint.path, () => answer(request, reply))
      : answer,
  });
}
