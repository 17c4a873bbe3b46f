import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

/** Describes every route from its schemas, at `/api/openapi.json`. `x-access` says who may call it. */
export async function describeApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Anime Watch Recommendation', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (input) => {
      const { schema, url } = jsonSchemaTransform(input);
      const access = input.route.config?.access ?? 'viewer';
      const security = access === 'public' ? [] : [{ session: [] }];
      return { url, schema: { ...schema, security, 'x-access': access, hide: !url.startsWith('/api/') } };
    },
  });
  app.get('/api/openapi.json', { config: { access: 'public' } }, () => app.swagger());
}
