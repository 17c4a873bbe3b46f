import type { Context } from '../context.ts';

/** Runs `work` on a cron schedule, on one server at a time. A failed run is made good by the next. */
export async function runRegularly(
  ctx: Context,
  queue: string,
  cron: string,
  work: (ctx: Context) => Promise<unknown>,
): Promise<void> {
  await ctx.jobs.createQueue(queue, {
    policy: 'exclusive',
    retryLimit: 0,
    expireInSeconds: 300,
    deleteAfterSeconds: 3600,
  });
  await ctx.jobs.schedule(queue, cron);
  await ctx.jobs.work(queue, { pollingIntervalSeconds: 10 }, async () => {
    await work(ctx).catch((error: Error) =>
      ctx.log.warn({ queue, err: error.cause ?? error }, 'A job failed'),
    );
  });
}
