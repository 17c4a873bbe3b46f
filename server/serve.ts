import type { FastifyInstance } from 'fastify';

import { buildApp } from './app.ts';
import type { Context, FeatureJobs } from './context.ts';
import { loadFeatures } from './features.ts';

export interface RunningServer {
  app: FastifyInstance;
  url: string;
  /** Finishes requests and jobs under way, then closes the context. */
  stop: () => Promise<void>;
}

const CATALOG_CHECK_MS = 5000;

/** Starts the jobs and the HTTP server. */
export async function serve(ctx: Context): Promise<RunningServer> {
  await ctx.jobs.start();
  for (const startJobs of await loadFeatures<FeatureJobs>('jobs')) await startJobs(ctx);

  const app = await buildApp(ctx);
  const url = await app.listen({ host: ctx.settings.HOST, port: ctx.settings.PORT });

  // A command or another server may change the catalogue.
  const watch = setInterval(() => {
    ctx.catalog.refresh().catch(() => ctx.log.warn('The catalogue could not be checked for changes'));
  }, CATALOG_CHECK_MS);

  const stop = async (): Promise<void> => {
    clearInterval(watch);
    await app.close();
    await ctx.jobs.stop({ timeout: 5000 });
    await ctx.close();
  };
  return { app, url, stop };
}
