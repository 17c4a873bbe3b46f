import closeWithGrace from 'close-with-grace';

import { pairingCode } from './auth/local-sign-in.ts';
import { openContext, type Context } from './context.ts';
import { requirePort } from './http/port.ts';
import { causeOf } from './log.ts';
import { serve, type RunningServer } from './serve.ts';
import type { Settings } from './settings.ts';

/** Opens what a server needs. If its database stops for good, the process ends with the cause. */
export async function openToServe(settings: Settings): Promise<Context> {
  await requirePort(settings);
  const ctx = await openContext(settings);
  void ctx.databaseLost?.then(fail);
  return ctx;
}

/** Serves until the process is told to end, and prints where. */
export async function runServer(ctx: Context): Promise<RunningServer> {
  const server = await serve(ctx);
  closeWithGrace({ delay: 15_000 }, async ({ err }) => {
    if (err) ctx.log.error({ err }, 'Stopping after an error');
    await server.stop();
  });
  console.log(`Anime Watch Recommendation is at ${server.url}`);
  if (ctx.settings.DEV_SIGN_IN)
    console.log(`Local sign-in is on. Pairing code for other devices: ${pairingCode(ctx)}`);
  return server;
}

/** Ends a program that could not do its job, with the cause and no stack. */
export function fail(error: unknown): never {
  console.error(causeOf(error).message || error);
  process.exit(1);
}
