// A model is written and read a part at a time, outside any transaction, so that no viewer waits for it.
import { deserialize } from 'node:v8';

import { count, desc, eq, max, min, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';

import type { Context } from '../context.ts';
import type { Db } from '../db/database.ts';
import { holding } from '../db/locks.ts';
import { oncePer } from '../memo.ts';
import type { CoWatchModel } from './co-watch/model.ts';
import { modelParts } from './feed.tables.ts';

const PART_BYTES = 1 << 18;
const CHECK_MS = 5000;

const { part, partCount, trainedAt } = modelParts;

/** A model's parts have numbers that follow one another, above those of any earlier model. */
interface Shelved {
  firstPart: number;
  partCount: number;
  trainedAt: Date;
}

interface Known {
  trainedAt?: number;
  model?: CoWatchModel;
}

async function newestWholeModel(db: Db): Promise<Shelved | undefined> {
  const [newest] = await db
    .select({ firstPart: min(part).mapWith(Number), partCount: count(), trainedAt })
    .from(modelParts)
    .groupBy(trainedAt)
    .having(eq(count(), max(partCount)))
    .orderBy(desc(min(part)))
    .limit(1);
  return newest;
}

export const lastTrainedAt = async (db: Db): Promise<Date | undefined> =>
  (await newestWholeModel(db))?.trainedAt;

async function readNewer(db: Db, known: Known = {}): Promise<Known> {
  const newest = await newestWholeModel(db);
  if (!newest) return {};
  if (newest.trainedAt.getTime() === known.trainedAt) return known;
  // Parts that were kept until the last is in would leave as much memory again in holes.
  const bytes = Buffer.alloc(newest.partCount * PART_BYTES);
  for (let index = 0; index < newest.partCount; index++) {
    const [row] = await db
      .select()
      .from(modelParts)
      .where(eq(part, newest.firstPart + index));
    // A training has ended meanwhile, and the next look finds its model.
    if (row?.trainedAt.getTime() !== newest.trainedAt.getTime()) return known;
    bytes.set(row.bytes, index * PART_BYTES);
  }
  return { trainedAt: newest.trainedAt.getTime(), model: deserialize(bytes) };
}

/** Requests keep the model that they have while a newer one is looked for. */
const stores = oncePer(
  ({ db }: Context) =>
    new LRUCache<'model', Known>({
      max: 1,
      ttl: CHECK_MS,
      allowStale: true,
      noDeleteOnFetchRejection: true,
      ignoreFetchAbort: true,
      fetchMethod: (_key, known) => readNewer(db, known),
    }),
);

export async function currentModel(ctx: Context): Promise<CoWatchModel | undefined> {
  return (await stores(ctx).fetch('model'))?.model;
}

/** Makes the stored model look a day older, so that a server that starts before the next training trains. */
export async function outdateModel(db: Db): Promise<void> {
  await db.update(modelParts).set({ trainedAt: sql`${trainedAt} - interval '1 day'` });
}

async function replaceParts(db: Db, bytes: Uint8Array, now: Date): Promise<number> {
  const old = await db.select({ part, trainedAt }).from(modelParts).orderBy(part);
  const firstPart = (old.at(-1)?.part ?? -1) + 1;
  // Its time tells a model from the others.
  const at = Math.max(now.getTime(), ...old.map((row) => row.trainedAt.getTime() + 1));
  const shared = { trainedAt: new Date(at), partCount: Math.ceil(bytes.length / PART_BYTES) };
  for (let index = 0; index < shared.partCount; index++) {
    const slice = Buffer.from(bytes.subarray(index * PART_BYTES, (index + 1) * PART_BYTES));
    await db.insert(modelParts).values({ ...shared, part: firstPart + index, bytes: slice });
  }
  for (const row of old) await db.delete(modelParts).where(eq(part, row.part));
  return at;
}

/** Replaces the stored model with a serialized one, or with none. */
export async function storeModel(ctx: Context, bytes: Uint8Array | null): Promise<void> {
  const at = await holding(ctx.settings, 'model', 'wait', () =>
    replaceParts(ctx.db, bytes ?? new Uint8Array(), ctx.now()),
  );
  stores(ctx).set('model', bytes ? { trainedAt: at!, model: deserialize(bytes) } : {});
}
