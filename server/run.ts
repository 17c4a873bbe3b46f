import closeWithGrace from 'close-with-grace';

import { printOwnersLink } from './auth/terminal-links.ts';
import { openContext, type Context } from './context.ts';
import { loadFeatures } from './features.ts';
import { requirePort } from './http/port.ts';
import { causeOf } from './log.ts';
import { serve, type RunningServer } from './serve.ts';
import type { Settings } from './settings.ts';

/** Opens what a server needs. If its database stops for good, the process ends with the cause. */
export async function openToServe(settings: Settings): Promise<Context> {
  await requirePort(settings);
  // The features' code loads while the database starts.
  const [ctx] = await Promise.all([openContext(settings), loadFeatures('routes'), loadFeatures('jobs')]);
  void ctx.databaseLost?.then(fail);
  return ctx;
}

/** Serves until the process is told to end, and prints where. `linkOwner` always prints a way in for the owner. */
export async function runServer(ctx: Context, { linkOwner = false } = {}): Promise<RunningServer> {
  const server = await serve(ctx);
  closeWithGrace({ delay: 15_000 }, async ({ err }) => {
    if (err) ctx.log.error({ err }, 'Stopping after an error');
    await server.stop();
  });
  console.log(`Anime Watch Recommendation is at ${server.url}`);
  await printOwnersLink(ctx, server.url, linkOwner);
  return server;
}

/** Ends a program that could not do its job, with the cause and no stack. */
export function fail(error: unknown): never {
  console.error(causeOf(error).message || error);
  process.exit(1);
}
