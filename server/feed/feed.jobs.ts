import { subHours } from 'date-fns/subHours';

import { trainingLists } from '../catalog/catalog.tables.ts';
import type { Context, FeatureJobs } from '../context.ts';
import { runRegularly } from '../db/recurring-job.ts';
import { modelParts } from './feed.tables.ts';
import { lastTrainedAt } from './model-store.ts';
import { trainModel } from './training.ts';

export const TRAINING_QUEUE = 'train-feed-model';
/** Twice a day, so that a deleted account leaves the model within a day. */
const HOURS_BETWEEN = 12;

/** Whether the server was off at the hour, a load was cut short, or the model is of a kind no longer read. */
export async function isTrainingDue({ db, now }: Context): Promise<boolean> {
  const trainedAt = await lastTrainedAt(db);
  if (trainedAt) return trainedAt < subHours(now(), HOURS_BETWEEN);
  const loaded = await db.select({ rater: trainingLists.rater }).from(trainingLists).limit(1);
  return loaded.length > 0 || (await db.$count(modelParts)) > 0;
}

const jobs: FeatureJobs = async (ctx) => {
  const runsNow = await isTrainingDue(ctx);
  const cron = `40 */${HOURS_BETWEEN} * * *`;
  await runRegularly(ctx, TRAINING_QUEUE, { cron, retries: 3, runsNow }, async (signal) => {
    ctx.log.info({ lists: await trainModel(ctx, signal) }, 'The feed was trained');
  });
};
export default jobs;
