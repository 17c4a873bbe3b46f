import closeWithGrace from 'close-with-grace';

import { pairingCode } from './auth/local-sign-in.ts';
import type { Context } from './context.ts';
import { causeOf } from './log.ts';
import { serve, type RunningServer } from './serve.ts';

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
