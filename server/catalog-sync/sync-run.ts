import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';

import { addMilliseconds } from 'date-fns/addMilliseconds';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import type { Context } from '../context.ts';
import { holding } from '../db/locks.ts';
import { addSkippedTitles } from '../import/skipped-titles.ts';
import type { Task } from './catalog-sync.tables.ts';
import { clearHitch, hitchOf, noteHitch } from './hitches.ts';
import { NEED, planListed, planSkipped } from './needs.ts';
import { Publisher } from './publisher.ts';
import { SourceClient, SourceError, type SourceAddress } from './source-client.ts';
import { kindsOf, listingKindsOf, rateOf, type Source } from './source.ts';
import { countDue, nextTask, plan, retryLater } from './task-list.ts';

export interface SyncTally {
  requests: number;
  titles: number;
  summaries: number;
  failures: number;
  /** Tasks that are due and not done. It grows while listings and titles turn up more. */
  waiting: number;
}

export interface RunOptions {
  /** Ends the run. The next one goes on from there. */
  signal?: AbortSignal;
  /** Hears of each request before it is sent, and may abort `signal` to stop it. */
  onRequest?: () => void;
  onProgress?: (tally: SyncTally, finished: string) => void;
  onWarning?: (message: string) => void;
}

/** So many failures in a row mean that the source is down, not that a page is broken. */
const OUTAGE_FAILURES = 5;
const COUNT_EVERY_MS = 2000;
const READ_LISTS_EVERY_MS = 60_000;

function nameOf({ malId, part }: Task): string {
  if (malId === 0) return `Page ${part} of a listing`;
  return part === 0 ? `Title ${malId}` : `Episode ${part} of title ${malId}`;
}

/** A database error quotes its whole query, story text included; its cause does not. */
function causeOf(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return error.cause instanceof Error ? causeOf(error.cause) : error.message || String(Object(error).code);
}

/** One source's tasks, worked through until none is due. */
class Run {
  readonly #ctx: Context;
  readonly #source: Source;
  readonly #address: SourceAddress;
  readonly #signal: AbortSignal;
  readonly #onProgress: RunOptions['onProgress'];
  readonly #warn: (message: string) => void;
  readonly #client: SourceClient;
  readonly #publisher: Publisher;
  readonly #tally: SyncTally = { requests: 0, titles: 0, summaries: 0, failures: 0, waiting: 0 };
  #failuresInARow = 0;
  #hasHitch = true;
  #countedAt = 0;
  #listsReadAt = 0;

  constructor(
    ctx: Context,
    source: Source,
    address: SourceAddress,
    options: RunOptions & { signal: AbortSignal },
  ) {
    const { signal, onRequest, onProgress, onWarning = (message) => ctx.log.warn(message) } = options;
    this.#ctx = ctx;
    this.#source = source;
    this.#address = address;
    this.#signal = signal;
    this.#onProgress = onProgress;
    this.#warn = onWarning;
    this.#publisher = new Publisher(ctx);
    const onPause = (ms: number): Promise<void> => this.#pause(ms);
    this.#client = new SourceClient(address, { perMinute: rateOf(ctx, source), signal, onRequest, onPause });
  }

  async work(): Promise<SyncTally> {
    try {
      await this.#prepare();
      for (let task = await this.#next(); task; task = await this.#next(task)) {
        await this.#attempt(task);
        await this.#report(task);
      }
    } finally {
      await this.#publisher.flush();
    }
    return { ...this.#tally, requests: this.#client.requests, waiting: await this.#countDue() };
  }

  async #prepare(): Promise<void> {
    const { db, now } = this.#ctx;
    const firstPages = listingKindsOf(this.#source).map((kind) => ({
      kind,
      malId: 0,
      part: 1,
      priority: NEED.listing,
    }));
    await plan(db, firstPages, now());
    // A run that was killed may have stored titles that imports wait for.
    await addSkippedTitles(this.#ctx);
    await planSkipped(this.#ctx, this.#source);
    const pauseLeft = Number((await hitchOf(db, this.#source.id))?.pausedUntil) - now().getTime();
    if (pauseLeft > 0) await sleep(pauseLeft, null, { signal: this.#signal }).catch(() => undefined);
  }

  async #next(last?: Task): Promise<Task | undefined> {
    const ctx = this.#ctx;
    if (this.#signal.aborted || this.#failuresInARow >= OUTAGE_FAILURES) return undefined;
    if (!isDeepStrictEqual(await this.#source.addressOf(ctx), this.#address)) return undefined;
    if (Date.now() - this.#listsReadAt > READ_LISTS_EVERY_MS) {
      await planListed(ctx, this.#source);
      this.#listsReadAt = Date.now();
    }
    const task = await nextTask(ctx.db, kindsOf(this.#source), ctx.now());
    if (last?.priority !== NEED.listing || task?.priority === NEED.listing) return task;
    // With the listings, the titles that imports skipped have joined their lists.
    this.#listsReadAt = 0;
    return this.#next();
  }

  async #attempt(task: Task): Promise<void> {
    const { db } = this.#ctx;
    const { id, listings, steps } = this.#source;
    try {
      const step = listings[task.kind] ?? steps[task.kind]!;
      const publish = (): Promise<void> => this.#publisher.publishNow();
      const run = { ctx: this.#ctx, client: this.#client, warn: this.#warn, publish };
      const { titles = 0, summaries = 0 } = await step(run, task);
      this.#tally.titles += titles;
      this.#tally.summaries += summaries;
      if (titles + summaries > 0) this.#publisher.changed(task.priority);
      if (this.#hasHitch) await clearHitch(db, id);
      this.#hasHitch = false;
      this.#failuresInARow = 0;
    } catch (error) {
      if (!this.#signal.aborted) await this.#fail(task, error);
    }
  }

  async #fail(task: Task, error: unknown): Promise<void> {
    const { db, now } = this.#ctx;
    const isRefused = error instanceof SourceError && error.isRefusal;
    const problem = isRefused
      ? `${this.#source.name} does not accept this server's client id.`
      : `${nameOf(task)} failed and will be tried again: ${causeOf(error)}`;
    this.#tally.failures++;
    this.#failuresInARow = isRefused ? OUTAGE_FAILURES : this.#failuresInARow + 1;
    this.#hasHitch = true;
    this.#warn(problem);
    await noteHitch(db, this.#source.id, { problem });
    if (!isRefused) await retryLater(db, task, now());
  }

  async #pause(ms: number): Promise<void> {
    const { db, now } = this.#ctx;
    this.#hasHitch = true;
    this.#warn(`${this.#source.name} is throttling, so the sync waits ${formatDistanceStrict(0, ms)}.`);
    await noteHitch(db, this.#source.id, { pausedUntil: addMilliseconds(now(), ms) });
  }

  #countDue(): Promise<number> {
    return countDue(this.#ctx.db, kindsOf(this.#source), this.#ctx.now());
  }

  async #report(task: Task): Promise<void> {
    if (!this.#onProgress) return;
    if (Date.now() - this.#countedAt > COUNT_EVERY_MS) {
      this.#tally.waiting = await this.#countDue();
      this.#countedAt = Date.now();
    }
    this.#onProgress({ ...this.#tally, requests: this.#client.requests }, nameOf(task));
  }
}

/** Fetches whatever is due from a source. Null if it is not set up, or is being synced already. */
export async function syncFrom(ctx: Context, source: Source, options: RunOptions): Promise<SyncTally | null> {
  const address = await source.addressOf(ctx);
  if (!address) return null;
  return holding(ctx.settings, source.lock, 'skip', (lockLost) => {
    const signal = AbortSignal.any([lockLost, options.signal ?? lockLost]);
    return new Run(ctx, source, address, { ...options, signal }).work();
  });
}
