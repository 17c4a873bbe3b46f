import type { FastifyInstance } from 'fastify';

import { buildApp } from './app.ts';
import type { Context, FeatureJobs } from './context.ts';
import { stopRuns } from './db/recurring-job.ts';
import { loadFeatures } from './features.ts';
import { currentModel } from './feed/model-store.ts';

export interface RunningServer {
  app: FastifyInstance;
  url: string;
  /** Finishes requests and jobs under way, then closes the context. */
  stop: () => Promise<void>;
}

const CATALOG_CHECK_MS = 5000;

const DRAIN_MS = 8000;

/** Lets requests under way finish. Their connections would then be kept alive, and hold the server open. */
async function drain(app: FastifyInstance): Promise<void> {
  const closeIdle = setInterval(() => app.server.closeIdleConnections(), 50);
  const closeAll = setTimeout(() => app.server.closeAllConnections(), DRAIN_MS);
  await app.close();
  clearInterval(closeIdle);
  clearTimeout(closeAll);
}

async function startJobs(ctx: Context): Promise<void> {
  await ctx.jobs.start();
  for (const start of await loadFeatures<FeatureJobs>('jobs')) await start(ctx);
}

/** Starts the jobs and the HTTP server. */
export async function serve(ctx: Context): Promise<RunningServer> {
  const [app] = await Promise.all([buildApp(ctx), startJobs(ctx)]);
  const url = await app.listen({ host: ctx.settings.HOST, port: ctx.settings.PORT });

  ctx.catalog.keepIndexed().catch((err) => ctx.log.error({ err }, 'The catalogue could not be indexed'));
  // The database reads it meanwhile. A feed that meets a failure asks again.
  currentModel(ctx).catch(() => undefined);

  // A command or another server may change the catalogue.
  const watch = setInterval(() => {
    ctx.catalog.refresh().catch(() => ctx.log.warn('The catalogue could not be checked for changes'));
  }, CATALOG_CHECK_MS);

  const stop = async (): Promise<void> => {
    clearInterval(watch);
    stopRuns(ctx);
    await drain(app);
    await ctx.jobs.stop({ timeout: 5000 });
    await ctx.close();
  };
  return { app, url, stop };
}
