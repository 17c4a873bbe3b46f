import { InvalidArgumentError } from 'commander';

import { count, StatusLine } from '../catalog-load/status-line.ts';
import { withContext, type FeatureCommands } from '../cli/commands.ts';
import type { Context } from '../context.ts';
import { retryNow, SOURCES, syncCatalog } from './catalog-sync.service.ts';
import type { SyncTally } from './sync-run.ts';

const MAX_MINUTES = 30_000;

function parseMinutes(value: string): number {
  const minutes = Number(value);
  if (minutes > 0 && minutes <= MAX_MINUTES) return minutes;
  throw new InvalidArgumentError(`It must be a number above 0 and at most ${MAX_MINUTES}.`);
}

function parseRequests(value: string): number {
  const requests = Number(value);
  if (Number.isSafeInteger(requests) && requests > 0) return requests;
  throw new InvalidArgumentError('It must be a whole number above 0.');
}

interface Limits {
  minutes?: number;
  requests?: number;
}

const describe = ({ titles, summaries, requests, waiting }: SyncTally): string =>
  `${count(titles)} titles and ${count(summaries)} summaries in ${count(requests)} requests; ${count(waiting)} tasks wait`;

async function sync(ctx: Context, { minutes, requests }: Limits): Promise<void> {
  const stop = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => stop.abort());
  if (minutes) setTimeout(() => stop.abort(), minutes * 60_000).unref();

  const status = new StatusLine();
  for (const source of SOURCES) await retryNow(ctx, source);
  const tally = await syncCatalog(ctx, {
    signal: stop.signal,
    maxRequests: requests,
    onProgress: (soFar, finished) => status.update(`${describe(soFar)}. ${finished}`),
    onWarning: (message) => status.print(message),
  }).finally(() => status.clear());

  if (!tally) throw new Error('A sync is already running on this database, perhaps as the job of a server.');
  console.log(`Synced ${describe(tally)}.`);
  if (tally.failures > 0)
    throw new Error(`${count(tally.failures)} tasks failed. Run this again to retry them.`);
  if (ctx.catalog.current.titles.length === 0) throw new Error('The catalogue has no titles yet.');
}

const commands: FeatureCommands = (program) => {
  program
    .command('sync')
    .description('fill and refresh the catalogue from its sources; stop it at any time, and it resumes')
    .option('--minutes <minutes>', 'stop after this long', parseMinutes)
    .option('--requests <requests>', 'stop after this many requests', parseRequests)
    .action((limits: Limits) => withContext((ctx) => sync(ctx, limits)));
};
export default commands;
