import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import type { Context } from '../context.ts';
import type { Viewer } from '../profile/profile.tables.ts';

/** The default export of a `*.routes.ts` file. Its routes are served under `/api`. */
export type FeatureRoutes = FastifyPluginAsyncZod<{ ctx: Context }>;

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Who may call the route. Left out, any signed-in viewer may. */
    access?: 'public' | 'curator';
  }
  interface FastifyRequest {
    /** The caller's profile row; unset on a public route. */
    viewer: Viewer;
  }
}
