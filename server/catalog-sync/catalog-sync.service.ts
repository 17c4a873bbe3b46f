import type { Context } from '../context.ts';
import { clearHitch } from './hitches.ts';
import { jikanSource } from './jikan/jikan-source.ts';
import { malSource } from './mal/mal-source.ts';
import { kindsOf, type Source } from './source.ts';
import { syncFrom, type RunOptions, type SyncTally } from './sync-run.ts';
import { retryFailed } from './task-list.ts';

export const SOURCES = [malSource, jikanSource];

export interface SyncOptions extends Omit<RunOptions, 'onRequest'> {
  /** The most requests to send, to all sources together and retries included. */
  maxRequests?: number;
}

/** The sources that are set up. */
export async function activeSources(ctx: Context): Promise<Source[]> {
  const addresses = await Promise.all(SOURCES.map((source) => source.addressOf(ctx)));
  return SOURCES.filter((_, index) => addresses[index]);
}

/** Makes a source's failed tasks due, and ends its pause. */
export async function retryNow({ db, now }: Context, source: Source): Promise<void> {
  await retryFailed(db, kindsOf(source), now());
  await clearHitch(db, source.id);
}

function sumOf(tallies: SyncTally[]): SyncTally {
  const sum = (field: keyof SyncTally): number => tallies.reduce((total, tally) => total + tally[field], 0);
  return {
    requests: sum('requests'),
    titles: sum('titles'),
    summaries: sum('summaries'),
    failures: sum('failures'),
    waiting: sum('waiting'),
  };
}

/** Syncs from every source that is set up, side by side. Null if all of them are being synced already. */
export async function syncCatalog(ctx: Context, options: SyncOptions = {}): Promise<SyncTally | null> {
  const sources = await activeSources(ctx);
  if (sources.length === 0) {
    throw new Error(
      'There is no source to sync from. Enter a MyAnimeList client id on the Server screen, or set MAL_CLIENT_ID or CATALOG_URL.',
    );
  }
  const { maxRequests = Infinity, onProgress, onWarning } = options;
  const spent = new AbortController();
  const signal = AbortSignal.any([spent.signal, options.signal ?? spent.signal]);
  let requests = 0;
  const onRequest = (): void => void (++requests > maxRequests && spent.abort());

  const soFar = new Map<Source, SyncTally>();
  const runs = sources.map((source) => {
    const report = (tally: SyncTally, finished: string): void =>
      onProgress?.(sumOf([...soFar.set(source, tally).values()]), finished);
    return syncFrom(ctx, source, { signal, onRequest, onWarning, onProgress: onProgress && report });
  });
  const tallies = (await Promise.all(runs)).filter((tally) => tally !== null);
  return tallies.length > 0 ? sumOf(tallies) : null;
}
