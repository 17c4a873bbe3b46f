import { existsSync } from 'node:fs';
import { join } from 'node:path';

import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { Refusal } from './refusal.ts';

const WEB_BUILD = join(import.meta.dirname, '../../dist');

/** Serves the web build, if there is one. A path that is no file and no API call is a page of the app. */
export async function serveWebApp(app: FastifyInstance): Promise<void> {
  const built = existsSync(join(WEB_BUILD, 'index.html'));
  if (built) {
    await app.register(fastifyStatic, { root: WEB_BUILD, preCompressed: true });
    // A bundle's name holds its hash.
    app.addHook('onSend', async ({ url }, reply) => {
      if (url.startsWith('/_expo/') && reply.statusCode === 200)
        reply.header('cache-control', 'public, max-age=31536000, immutable');
    });
  }

  app.setNotFoundHandler((request, reply) => {
    const isPage = request.method === 'GET' && !/^\/(api|_expo|assets)(\/|$)/.test(request.url);
    if (built && isPage) return reply.sendFile('index.html');
    throw new Refusal(404, 'no_such_route', `There is no ${request.method} route at this address.`);
  });
}
