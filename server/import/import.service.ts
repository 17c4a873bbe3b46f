import { randomUUID } from 'node:crypto';

import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';
import { and, desc, eq, gt, lt, ne, not, type SQL } from 'drizzle-orm';

import { MAX_IMPORTS_PER_HOUR, type ImportJob } from '../../model/import/import.model.ts';
import type { Context } from '../context.ts';
import type { Db } from '../db/database.ts';
import { Refusal, signedOut } from '../http/refusal.ts';
import { holdProfile } from '../profile/hold-profile.ts';
import type { Batch } from './batch.ts';
import { isUnderWay, queueOf, queueTurn, stage, wakeWorker } from './import-queue.ts';
import { importBatches, importJobs, type JobRow } from './import.tables.ts';

const KEPT_DAYS = 30;

export function toImportJob(job: JobRow): ImportJob {
  const { id, source, username, state, found, imported, skipped, added, changed, kept } = job;
  const share = job.staged ? job.written / job.staged : Number(state === 'done');
  return {
    ...{ id, source, username, state, found, imported, skipped, added, changed, kept },
    createdAt: job.createdAt.toISOString(),
    progress: job.cursor === null ? share : null,
    error: job.error ?? undefined,
    retryAt: job.retryAt?.toISOString(),
    warning: job.warning ?? undefined,
  };
}

const alreadyUnderWay = (): Refusal =>
  new Refusal(409, 'import_under_way', 'An import or restore is under way. Wait for it, or stop it.');

/** An account has one job at a time, and a limited number an hour. */
export async function refuseUnlessFree(ctx: Context, uid: string): Promise<void> {
  const own = eq(importJobs.uid, uid);
  if (await ctx.db.$count(importJobs, and(own, isUnderWay))) throw alreadyUnderWay();
  const recent = await ctx.db.$count(importJobs, and(own, gt(importJobs.createdAt, subHours(ctx.now(), 1))));
  if (recent >= MAX_IMPORTS_PER_HOUR)
    throw new Refusal(
      429,
      'too_many_imports',
      `You may start ${MAX_IMPORTS_PER_HOUR} imports an hour. Try again later.`,
    );
}

type NewJob = Pick<JobRow, 'uid' | 'source'> & Partial<JobRow>;

/** Records a job with its batches and queues it, all or nothing. One that has failed already is only recorded. */
export async function createJob(
  ctx: Context,
  facts: NewJob,
  prepare: (tx: Db) => Batch[] | Promise<Batch[]> = () => [],
): Promise<ImportJob> {
  const job = await ctx.db.transaction(async (tx) => {
    if (!(await holdProfile(tx, facts.uid))) throw signedOut();
    const batches = await prepare(tx);
    const staged = batches.reduce((sum, { size }) => sum + size, 0);
    const isOld = lt(importJobs.createdAt, subDays(ctx.now(), KEPT_DAYS));
    await tx.delete(importJobs).where(and(eq(importJobs.uid, facts.uid), isOld));
    const [created] = await tx
      .insert(importJobs)
      .values({ id: randomUUID(), state: 'queued', staged, createdAt: ctx.now(), ...facts })
      .onConflictDoNothing()
      .returning();
    if (!created) throw alreadyUnderWay();
    await stage(tx, created, 0, batches);
    if (created.state === 'queued') await queueTurn(ctx, tx, created);
    return created;
  });
  wakeWorker(ctx, queueOf(job));
  return toImportJob(job);
}

const ownJob = (uid: string, id: string): SQL | undefined =>
  and(eq(importJobs.uid, uid), eq(importJobs.id, id));

export async function readJob(ctx: Context, uid: string, id: string): Promise<ImportJob> {
  const [job] = await ctx.db.select().from(importJobs).where(ownJob(uid, id));
  if (!job) throw new Refusal(404, 'unknown_import', 'There is no such import.');
  return toImportJob(job);
}

export async function latestJob(ctx: Context, uid: string): Promise<ImportJob | null> {
  const [job] = await ctx.db
    .select()
    .from(importJobs)
    .where(eq(importJobs.uid, uid))
    .orderBy(desc(isUnderWay), desc(importJobs.createdAt))
    .limit(1);
  return job && !job.dismissed ? toImportJob(job) : null;
}

/** Stops a job under way. What it has written stays, and can be undone. An Undo is never left half done. */
export function cancelJob(ctx: Context, uid: string, id: string): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    const stopped = await tx
      .update(importJobs)
      .set({ state: 'stopped', error: null, retryAt: null })
      .where(and(ownJob(uid, id), isUnderWay, ne(importJobs.source, 'undo')))
      .returning({ id: importJobs.id });
    if (stopped.length) await tx.delete(importBatches).where(eq(importBatches.jobId, id));
  });
}

export async function dismissJob(ctx: Context, uid: string, id: string): Promise<void> {
  await ctx.db
    .update(importJobs)
    .set({ dismissed: true })
    .where(and(ownJob(uid, id), not(isUnderWay)));
}
