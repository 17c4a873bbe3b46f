import type { Command } from 'commander';

import { openContext, type Context } from '../context.ts';
import { readSettings } from '../settings.ts';

/** The default export of a `*.commands.ts` file. */
export type FeatureCommands = (program: Command) => void;

export async function withContext(work: (ctx: Context) => Promise<void>): Promise<void> {
  const ctx = await openContext(readSettings());
  try {
    await work(ctx);
  } finally {
    await ctx.close();
  }
}
