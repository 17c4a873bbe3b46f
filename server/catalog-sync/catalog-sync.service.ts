import { announceChange } from '../catalog/announce-change.ts';
import type { Context } from '../context.ts';
import { holding } from '../db/locks.ts';
import { addSkippedTitles, skippedMalIds } from '../import/skipped-titles.ts';
import type { Task } from './catalog-sync.tables.ts';
import { JikanClient } from './jikan-client.ts';
import { firstPages, syncListing } from './sync-listing.ts';
import type { SyncRun, SyncStep } from './sync-step.ts';
import { syncSummary } from './sync-summary.ts';
import { syncTitle } from './sync-title.ts';
import { countDue, nextTask, plan, retryLater, titleTask } from './task-list.ts';

export interface SyncOptions {
  /** Ends the run. The next one goes on from there. */
  signal?: AbortSignal;
  onProgress?: (tally: SyncTally, finished: string) => void;
  onWarning?: (message: string) => void;
}

export interface SyncTally {
  requests: number;
  titles: number;
  summaries: number;
  failures: number;
  /** Tasks that are due and not done. It grows while listings and titles turn up more. */
  waiting: number;
}

const STEPS: Record<Task['kind'], SyncStep> = {
  airing: syncListing('airing'),
  upcoming: syncListing('upcoming'),
  popular: syncListing('popular'),
  title: syncTitle,
  summary: syncSummary,
};

/** So many failures in a row mean that the source is down, not that a page is broken. */
const OUTAGE_FAILURES = 5;
const COUNT_EVERY_MS = 2000;
/** The first titles that imports wait for go ahead of most; a file of made-up ids soon falls behind. */
const wantedPriority = (place: number): number => Math.floor(1_000_000 / (place + 1));

function nameOf({ kind, malId, part }: Task): string {
  if (kind === 'title') return `Title ${malId}`;
  return kind === 'summary' ? `Episode ${part} of title ${malId}` : `Page ${part} of the ${kind} titles`;
}

/** A database error quotes its whole query, story text included; its cause does not. */
function causeOf(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return error.cause instanceof Error ? causeOf(error.cause) : error.message;
}

/** Told of a change, every server builds its indexes again. So the larger the catalogue, the rarer that is. */
const publishEveryMs = (ctx: Context): number =>
  Math.min(10 * 60_000, 5000 + 100 * ctx.catalog.current.titles.length);

async function publish(ctx: Context): Promise<void> {
  await announceChange(ctx.db);
  await ctx.catalog.refresh();
  await addSkippedTitles(ctx);
}

async function workThroughTasks(
  run: SyncRun,
  signal: AbortSignal,
  { onProgress }: SyncOptions,
): Promise<SyncTally> {
  const { ctx, source, warn } = run;
  const tally: SyncTally = { requests: 0, titles: 0, summaries: 0, failures: 0, waiting: 0 };
  let failuresInARow = 0;
  let unpublishedSince: number | null = null;
  let countedAt = 0;

  while (!signal.aborted && failuresInARow < OUTAGE_FAILURES) {
    const task = await nextTask(ctx.db, ctx.now());
    if (!task) break;
    try {
      if (await STEPS[task.kind](run, task)) {
        tally[task.kind === 'title' ? 'titles' : 'summaries']++;
        unpublishedSince ??= Date.now();
      }
      failuresInARow = 0;
    } catch (error) {
      if (signal.aborted) break;
      tally.failures++;
      failuresInARow++;
      warn(`${nameOf(task)} failed and will be tried again: ${causeOf(error)}`);
      await retryLater(ctx.db, task, ctx.now());
    }
    if (unpublishedSince && Date.now() - unpublishedSince > publishEveryMs(ctx)) {
      await publish(ctx);
      unpublishedSince = null;
    }
    if (onProgress && Date.now() - countedAt > COUNT_EVERY_MS) {
      tally.waiting = await countDue(ctx.db, ctx.now());
      countedAt = Date.now();
    }
    onProgress?.({ ...tally, requests: source.requests }, nameOf(task));
  }

  if (unpublishedSince) await publish(ctx);
  return { ...tally, requests: source.requests, waiting: await countDue(ctx.db, ctx.now()) };
}

/** Fetches whatever is due from CATALOG_URL, most popular first. Null if a sync is already running. */
export async function syncCatalog(ctx: Context, options: SyncOptions = {}): Promise<SyncTally | null> {
  const { CATALOG_URL, CATALOG_RATE } = ctx.settings;
  if (!CATALOG_URL) throw new Error('Set CATALOG_URL to the address of a Jikan-compatible server.');

  return holding(ctx.settings, 'catalogSync', 'skip', async (lockLost) => {
    const signal = AbortSignal.any([lockLost, options.signal ?? lockLost]);
    const source = new JikanClient(CATALOG_URL, CATALOG_RATE, signal);
    const wanted = (await skippedMalIds(ctx)).map((malId, place) => titleTask(malId, wantedPriority(place)));
    await plan(ctx.db, [...firstPages, ...wanted], ctx.now());
    const warn = options.onWarning ?? ((message: string) => ctx.log.warn(message));
    return workThroughTasks({ ctx, source, warn }, signal, options);
  });
}
