import { subHours } from 'date-fns';

import type { FeatureJobs } from '../context.ts';
import { currentModel, lastTrainedAt } from './model-store.ts';
import { poolOf } from './pool.ts';
import { trainModel } from './training.ts';

export const TRAINING_QUEUE = 'train-feed-model';
/** Twice a day, so that a deleted account leaves the model within a day. */
const HOURS_BETWEEN = 12;

const jobs: FeatureJobs = async (ctx) => {
  // Before the server listens, so that its first viewer does not wait for them.
  poolOf(ctx.catalog.current);
  await currentModel(ctx);

  await ctx.jobs.createQueue(TRAINING_QUEUE, { policy: 'stately', retryLimit: 3, retryDelay: 300 });
  await ctx.jobs.schedule(TRAINING_QUEUE, `40 */${HOURS_BETWEEN} * * *`);
  // A server that was off at the hour catches up.
  const trainedAt = await lastTrainedAt(ctx.db);
  if (trainedAt && trainedAt < subHours(ctx.now(), HOURS_BETWEEN)) await ctx.jobs.send(TRAINING_QUEUE);
  await ctx.jobs.work(TRAINING_QUEUE, { pollingIntervalSeconds: 10 }, async ([{ signal }]) => {
    ctx.log.info({ lists: await trainModel(ctx, signal) }, 'The feed was trained');
  });
};
export default jobs;
