import type { Context } from '../context.ts';

interface Recurrence {
  cron: string;
  /** A run that takes longer is told to stop. */
  limitSeconds?: number;
  /** How often a failed run is tried again before the next is due. */
  retries?: number;
  /** Also runs at once. */
  runsNow?: boolean;
}

/**
 * Runs `work` on a schedule, on one server at a time. A failed run is made good by the next.
 */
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
  await ctx.jobs.work(queue, { pollingIntervalSeconds: 10 }, async ([{ signal }]) => {
    await work(signal).catch((error: Error) => {
      ctx.log.warn({ queue, err: error.cause ?? error }, 'A job failed');
      // pg-boss stores a failure whole, and a query's holds its values.
      throw new Error(`The job ${queue} failed; the log has the cause.`);
    });
  });
}
