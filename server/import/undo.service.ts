import { subDays } from 'date-fns/subDays';
import { and, desc, eq, gt, ne, not, sql } from 'drizzle-orm';

import type { ImportJob, ImportStep } from '../../model/import/import.model.ts';
import type { Context } from '../context.ts';
import type { Db } from '../db/database.ts';
import { Refusal } from '../http/refusal.ts';
import { UNDO_DAYS, UNDOABLE_IMPORTS } from '../list/entry-history.ts';
import { listEntries } from '../list/list.tables.ts';
import { batchesOf } from './batch.ts';
import { isUnderWay } from './import-queue.ts';
import { createJob, refuseUnlessFree, toImportJob } from './import.service.ts';
import { importJobs } from './import.tables.ts';
import { undoWaiting } from './waiting-steps.ts';

/** The imports and restores that entries still hold apart, latest first. */
export async function undoableJobs(ctx: Context, uid: string): Promise<ImportJob[]> {
  const { source, written, createdAt } = importJobs;
  const isRecent = gt(createdAt, subDays(ctx.now(), UNDO_DAYS));
  const jobs = await ctx.db
    .select()
    .from(importJobs)
    .where(and(eq(importJobs.uid, uid), isRecent, ne(source, 'undo'), gt(written, 0), not(isUnderWay)))
    .orderBy(desc(createdAt))
    .limit(UNDOABLE_IMPORTS);
  return jobs.filter(({ undoable }) => undoable).map(toImportJob);
}

async function undoSteps(ctx: Context, tx: Db, uid: string, jobId: string): Promise<ImportStep[]> {
  const holdsAct = sql`${listEntries.history}->'recent' @> ${JSON.stringify([{ id: jobId }])}::text::jsonb`;
  const rows = await tx
    .select({ titleId: listEntries.titleId })
    .from(listEntries)
    .where(and(eq(listEntries.uid, uid), holdsAct));
  const titles = rows.flatMap(({ titleId }) => ctx.catalog.current.find(titleId) ?? []);
  return titles.map(({ malId }) => ({ op: 'undo', entry: { malId }, jobId }));
}

/** Queues a job that leaves the list as it would be had `job` never run. */
export async function startUndo(ctx: Context, uid: string, job: ImportJob): Promise<ImportJob> {
  await refuseUnlessFree(ctx, uid);
  if (!(await undoableJobs(ctx, uid)).some(({ id }) => id === job.id)) {
    const message = `Only the last ${UNDOABLE_IMPORTS} imports and restores can be undone, each once and within ${UNDO_DAYS} days.`;
    throw new Refusal(409, 'not_undoable', message);
  }
  return createJob(ctx, { uid, source: 'undo', undoes: job.id }, async (tx) => {
    await undoWaiting(tx, uid, job.id);
    return batchesOf(await undoSteps(ctx, tx, uid, job.id));
  });
}
