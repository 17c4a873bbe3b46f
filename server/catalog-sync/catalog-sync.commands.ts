import { InvalidArgumentError } from 'commander';

import { count, StatusLine } from '../catalog-load/status-line.ts';
import { withContext, type FeatureCommands } from '../cli/commands.ts';
import type { Context } from '../context.ts';
import { syncCatalog, type SyncTally } from './catalog-sync.service.ts';
import { retryFailed } from './task-list.ts';

const MAX_MINUTES = 30_000;

function parseMinutes(value: string): number {
  const minutes = Number(value);
  if (minutes > 0 && minutes <= MAX_MINUTES) return minutes;
  throw new InvalidArgumentError(`It must be a number above 0 and at most ${MAX_MINUTES}.`);
}

const describe = ({ titles, summaries, requests, waiting }: SyncTally): string =>
  `${count(titles)} titles and ${count(summaries)} summaries in ${count(requests)} requests; ${count(waiting)} tasks wait`;

async function sync(ctx: Context, minutes?: number): Promise<void> {
  const stop = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => stop.abort());
  if (minutes) setTimeout(() => stop.abort(), minutes * 60_000).unref();

  const status = new StatusLine();
  await retryFailed(ctx.db, ctx.now());
  const tally = await syncCatalog(ctx, {
    signal: stop.signal,
    onProgress: (soFar, finished) => status.update(`${describe(soFar)}. ${finished}`),
    onWarning: (message) => status.print(message),
  }).finally(() => status.clear());

  if (!tally) throw new Error('A sync is already running on this database, perhaps as the job of a server.');
  console.log(`Synced ${describe(tally)}.`);
  if (tally.failures > 0)
    throw new Error(`${count(tally.failures)} tasks failed. Run this again to retry them.`);
}

const commands: FeatureCommands = (program) => {
  program
    .command('sync')
    .description('fill and refresh the catalogue from CATALOG_URL; stop it at any time, and it resumes')
    .option('--minutes <minutes>', 'stop after this long', parseMinutes)
    .action(({ minutes }: { minutes?: number }) => withContext((ctx) => sync(ctx, minutes)));
};
export default commands;
