import { setImmediate } from 'node:timers/promises';

import closeWithGrace from 'close-with-grace';

import { openContext, type Context } from './context.ts';
import { loadFeatures } from './features.ts';
import { requirePort } from './http/port.ts';
import { causeOf } from './log.ts';
import type { RunningServer } from './serve.ts';
import type { Settings } from './settings.ts';

const loadCode = () =>
  Promise.all([
    import('./serve.ts'),
    import('./auth/terminal-links.ts'),
    loadFeatures('routes'),
    loadFeatures('jobs'),
  ]);

/** Opens what a server needs. If its database stops for good, the process ends with the cause. */
export async function openToServe(settings: Settings): Promise<Context> {
  await requirePort(settings);
  // The rest of the code loads while the database starts.
  const [ctx] = await Promise.all([openContext(settings), setImmediate().then(loadCode)]);
  void ctx.databaseLost?.then(fail);
  return ctx;
}

/** Serves until the process is told to end, and prints where. `linkOwner` always prints a way in for the owner. */
export async function runServer(ctx: Context, { linkOwner = false } = {}): Promise<RunningServer> {
  const [{ serve }, { printOwnersLink }] = await loadCode();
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
