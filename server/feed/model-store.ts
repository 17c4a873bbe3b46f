import { deserialize } from 'node:v8';

import { eq, sql, type SQL } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';

import type { Context } from '../context.ts';
import type { Db } from '../db/database.ts';
import { oncePer } from '../memo.ts';
import type { CoWatchModel } from './co-watch/model.ts';
import { modelParts } from './feed.tables.ts';

const PART_BYTES = 1 << 20;
const CHECK_MS = 5000;

// Parts travel as base64, because the embedded driver turns every byte of a bytea into a string of its own.
const asBase64 = sql<string>`encode(${modelParts.bytes}, 'base64')`;
const fromBase64 = (bytes: Uint8Array): SQL =>
  sql`decode(${Buffer.from(bytes).toString('base64')}, 'base64')`;

interface Stored {
  trainedAt?: number;
  model?: CoWatchModel;
}

export async function lastTrainedAt(db: Db): Promise<Date | undefined> {
  const [first] = await db.select({ at: modelParts.trainedAt }).from(modelParts).limit(1);
  return first?.at;
}

function readStored(db: Db): Promise<Stored> {
  // One snapshot, so that a training that ends meanwhile cannot mix two models' parts.
  const readAll = async (tx: Db): Promise<Stored> => {
    const parts: Uint8Array[] = [];
    const count = await tx.$count(modelParts);
    if (count === 0) return {};
    for (let part = 0; part < count; part++) {
      const [{ text }] = await tx
        .select({ text: asBase64 })
        .from(modelParts)
        .where(eq(modelParts.part, part));
      parts.push(Buffer.from(text, 'base64'));
    }
    return { trainedAt: (await lastTrainedAt(tx))?.getTime(), model: deserialize(Buffer.concat(parts)) };
  };
  return db.transaction(readAll, { isolationLevel: 'repeatable read' });
}

/** Requests keep the model that they have while a newer one is looked for. */
const stores = oncePer(
  ({ db }: Context) =>
    new LRUCache<'model', Stored>({
      max: 1,
      ttl: CHECK_MS,
      allowStale: true,
      noDeleteOnFetchRejection: true,
      ignoreFetchAbort: true,
      fetchMethod: async (_key, known) =>
        known && known.trainedAt === (await lastTrainedAt(db))?.getTime() ? known : readStored(db),
    }),
);

export async function currentModel(ctx: Context): Promise<CoWatchModel | undefined> {
  return (await stores(ctx).fetch('model'))?.model;
}

/** Replaces the stored model with a serialized one, or with none. */
export async function storeModel(ctx: Context, model: Uint8Array | null): Promise<void> {
  if (!model && !(await lastTrainedAt(ctx.db))) return;
  const trainedAt = ctx.now();
  await ctx.db.transaction(async (tx) => {
    await tx.execute(sql`lock table ${modelParts} in exclusive mode`);
    await tx.delete(modelParts);
    for (let part = 0; model && part * PART_BYTES < model.length; part++) {
      const bytes = fromBase64(model.subarray(part * PART_BYTES, (part + 1) * PART_BYTES));
      await tx.insert(modelParts).values({ part, trainedAt, bytes });
    }
  });
  // The embedded database has no autovacuum, and would grow by a model with every training.
  await ctx.db.execute(sql`vacuum ${modelParts}`);
  stores(ctx).clear();
}
