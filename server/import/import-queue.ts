import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { fromDrizzle } from 'pg-boss';

import type { Context } from '../context.ts';
import type { Db } from '../db/database.ts';
import { oncePer } from '../memo.ts';
import type { Batch } from './batch.ts';
import { importBatches, importJobs, type JobRow } from './import.tables.ts';

// A job works in short turns, each one message that queues the next. So jobs interleave, and a
// restart repeats one turn at most. Reading has its own queue, so that a slow service delays no file.
export const READ_QUEUE = 'import-read';
export const WRITE_QUEUE = 'import-write';

export type Turn = Pick<JobRow, 'id' | 'turn'>;

/** The job was cancelled or deleted, or another server has played this turn. */
export class Overtaken extends Error {}

export const isUnderWay = inArray(importJobs.state, ['queued', 'running']);

export const atTurn = ({ id, turn }: Turn): SQL | undefined =>
  and(eq(importJobs.id, id), eq(importJobs.turn, turn), isUnderWay);

/** This process's workers, by queue. */
export const workersOf = oncePer((_ctx: Context) => new Map<string, string>());

/** Spares a message that is ready the wait for the next poll. */
export function wakeWorker(ctx: Context, queue: string): void {
  const worker = workersOf(ctx).get(queue);
  if (worker) ctx.jobs.notifyWorker(worker);
}

export const queueOf = ({ cursor }: Pick<JobRow, 'cursor'>): string =>
  cursor === null ? WRITE_QUEUE : READ_QUEUE;

export async function queueTurn(ctx: Context, db: Db, { id, turn, cursor, retryAt }: JobRow): Promise<void> {
  const startAfter = retryAt ? Math.max(0, (retryAt.getTime() - ctx.now().getTime()) / 1000) : 0;
  await ctx.jobs.send(queueOf({ cursor }), { id, turn }, { startAfter, db: fromDrizzle(db, sql) });
}

/** Ends a job's turn with a change: queues its next, or drops its batches if it is over. Call it in a transaction. */
export async function endTurn(ctx: Context, tx: Db, job: Turn, change: Partial<JobRow>): Promise<void> {
  const [next] = await tx
    .update(importJobs)
    .set({ turn: job.turn + 1, state: 'running', failures: 0, retryAt: null, error: null, ...change })
    .where(atTurn(job))
    .returning();
  if (!next) throw new Overtaken();
  if (next.state === 'done' || next.state === 'failed')
    await tx.delete(importBatches).where(eq(importBatches.jobId, job.id));
  else await queueTurn(ctx, tx, next);
}

/** Stores batches after the job's first `start` steps. `keys` go with the first. */
export async function stage(
  tx: Db,
  job: JobRow,
  start: number,
  batches: Batch[],
  keys: string[] = [],
): Promise<void> {
  let next = start;
  const rows = batches.map(({ size, steps }, index) => {
    next += size;
    return { uid: job.uid, jobId: job.id, start: next - size, keys: index ? [] : keys, steps };
  });
  if (rows.length) await tx.insert(importBatches).values(rows).onConflictDoNothing();
}
