import type { FeatureJobs } from '../context.ts';
import {
  isUnderWay,
  queueTurn,
  READ_QUEUE,
  wakeWorker,
  workersOf,
  WRITE_QUEUE,
  type Turn,
} from './import-queue.ts';
import { playTurn } from './import-turns.ts';
import { importJobs } from './import.tables.ts';

/** One writer, so that many imports weigh no more on other viewers than one does. */
const WORKERS = { [READ_QUEUE]: 3, [WRITE_QUEUE]: 1 };

const QUEUE_OPTIONS = {
  expireInSeconds: 120,
  retryLimit: 20,
  retryDelay: 2,
  retryBackoff: true,
  retryDelayMax: 300,
  deleteAfterSeconds: 3600,
};

const jobs: FeatureJobs = async (ctx) => {
  for (const queue of Object.keys(WORKERS)) await ctx.jobs.createQueue(queue, QUEUE_OPTIONS);

  // A turn cut short by a crash would otherwise wait for its message to expire. A second message is harmless.
  for (const job of await ctx.db.select().from(importJobs).where(isUnderWay))
    await queueTurn(ctx, ctx.db, job);

  for (const [queue, localConcurrency] of Object.entries(WORKERS)) {
    const worker = await ctx.jobs.work<Turn>(queue, { localConcurrency }, async ([{ data }]) => {
      await playTurn(ctx, data);
      wakeWorker(ctx, queue);
      wakeWorker(ctx, WRITE_QUEUE);
    });
    workersOf(ctx).set(queue, worker);
  }
};
export default jobs;
