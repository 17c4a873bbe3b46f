import { subHours } from 'date-fns';

import type { FeatureJobs } from '../context.ts';
import { runRegularly } from '../db/recurring-job.ts';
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

  // A server that was off at the hour catches up.
  const trainedAt = await lastTrainedAt(ctx.db);
  const runsNow = !!trainedAt && trainedAt < subHours(ctx.now(), HOURS_BETWEEN);
  const cron = `40 */${HOURS_BETWEEN} * * *`;
  await runRegularly(ctx, TRAINING_QUEUE, { cron, retries: 3, runsNow }, async (signal) => {
    ctx.log.info({ lists: await trainModel(ctx, signal) }, 'The feed was trained');
  });
};
export default jobs;
