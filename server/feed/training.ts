import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

import type { Context } from '../context.ts';
import { MIN_LISTS, type TrainingData } from './co-watch/fit.ts';
import { storeModel } from './model-store.ts';
import { storedLists, trainingDataOf } from './training-data.ts';

async function fitInWorker(data: TrainingData, signal?: AbortSignal): Promise<Uint8Array | null> {
  const worker = new Worker(new URL('./co-watch/fit.worker.ts', import.meta.url), {
    workerData: data,
    transferList: [data.worlds.buffer, data.ratings.buffer],
    resourceLimits: { maxYoungGenerationSizeMb: 16 },
  });
  try {
    const [model] = await once(worker, 'message', { signal });
    return model;
  } finally {
    await worker.terminate();
  }
}

/**
 * Trains the co-watch model afresh on our viewers' lists and the loaded ratings, and stores it for every
 * server. With too few lists it stores none. Returns how many lists the model learned from.
 */
export async function trainModel(ctx: Context, signal?: AbortSignal): Promise<number> {
  const data = await trainingDataOf(ctx.catalog.current, storedLists(ctx.db));
  const model = data.ends.length < MIN_LISTS ? null : await fitInWorker(data, signal);
  await storeModel(ctx, model);
  return model ? data.ends.length : 0;
}
