import type { Context } from '../context.ts';
import { oncePer } from '../memo.ts';
import { noteFullDisk } from './disk-room.ts';

interface Recurrence {
  cron: string;
  /** A run that takes longer is told to stop. */
  limitSeconds?: number;
  /** How often a failed run is tried again before the next is due. */
  retries?: number;
  /** Also runs at once. */
  runsNow?: boolean;
}

const stateOf = oncePer((_: Context['jobs']) => ({
  workers: new Map<string, string>(),
  stop: new AbortController(),
}));

/** Starts a recurring job at once, or once more if it is running. */
export async function runNow({ jobs }: Context, queue: string): Promise<void> {
  await jobs.send(queue);
  const worker = stateOf(jobs).workers.get(queue);
  if (worker) jobs.notifyWorker(worker);
}

/** Tells the runs under way to stop, so that a long one does not hold up the server's end. */
export function stopRuns({ jobs }: Context): void {
  stateOf(jobs).stop.abort();
}

/** Runs `work` on a schedule, on one server at a time. A failed run is made good by the next. */
export async function runRegularly(
  ctx: Context,
  queue: string,
  { cron, limitSeconds = 900, retries = 0, runsNow }: Recurrence,
  work: (signal: AbortSignal) => Promise<unknown>,
): Promise<void> {
  await ctx.jobs.createQueue(queue, {
    policy: 'stately',
    retryLimit: retries,
    retryDelay: 300,
    expireInSeconds: limitSeconds,
    heartbeatSeconds: 60,
    deleteAfterSeconds: 3600,
  });
  await ctx.jobs.schedule(queue, cron);
  if (runsNow) await ctx.jobs.send(queue);
  const { workers, stop } = stateOf(ctx.jobs);
  const worker = await ctx.jobs.work(queue, { pollingIntervalSeconds: 10 }, async ([{ signal }]) => {
    await work(AbortSignal.any([signal, stop.signal])).catch((error: Error) => {
      noteFullDisk(ctx.db, error);
      ctx.log.warn({ queue, err: error.cause ?? error }, 'A job failed');
      // pg-boss stores a failure whole, and a query's holds its values.
      throw new Error(`The job ${queue} failed; the log has the cause.`);
    });
  });
  workers.set(queue, worker);
}
