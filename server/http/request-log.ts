import type { FastifyInstance } from 'fastify';

/** One line for each request. It names the route, never the address asked for, which may hold a search or a code. */
export function logRequests(app: FastifyInstance): void {
  app.addHook('onResponse', async ({ log, method, routeOptions }, { statusCode, elapsedTime }) => {
    log.info({ method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime) }, 'request');
  });
}
