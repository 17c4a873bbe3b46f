import { addSeconds } from 'date-fns/addSeconds';
import { and, desc, DrizzleQueryError, eq, lte } from 'drizzle-orm';

import {
  MAX_IMPORT_ENTRIES,
  TOO_MANY_ENTRIES,
  type EntryStep,
  type ImportStep,
  type ListService,
  type SourceEntry,
} from '../../model/import/import.model.ts';
import type { Context } from '../context.ts';
import type { Db } from '../db/database.ts';
import { holdProfile } from '../profile/hold-profile.ts';
import { batchesOf } from './batch.ts';
import { ImportDelay, ImportFailure } from './import-failure.ts';
import { atTurn, endTurn, Overtaken, stage, type Turn } from './import-queue.ts';
import { importBatches, importJobs, type JobRow } from './import.tables.ts';
import { distinctEntries, entryKey, warningOf } from './import.util.ts';
import { addSkippedTitles, pruneSkipped } from './skipped-titles.ts';
import { fitParts } from './sources/anilist-parts.ts';
import { servicesOf } from './sources/services.ts';
import { inSlices, writeSteps } from './step-writer.ts';

const MAX_PAGES = 200;
/** With waits of 2, 4, 8… seconds up to the longest, this is about an hour. */
const MAX_RETRIES = 12;
const LONGEST_WAIT_SECONDS = 900;

/** Two of AniList's entries may be parts of one title, so its own ids tell them apart. */
const rowKey = (entry: SourceEntry): string => entryKey(entry.anilistId ? { ...entry, malId: null } : entry);

const stepsOf = (entries: SourceEntry[]): EntryStep[] => entries.map((entry) => ({ op: 'import', entry }));

/** Takes the entries of the pages read so far out of their batches. */
async function takeStaged(tx: Db, job: JobRow): Promise<SourceEntry[]> {
  const batches = await tx.delete(importBatches).where(eq(importBatches.jobId, job.id)).returning();
  const steps = batches
    .sort((a, b) => a.start - b.start)
    .flatMap(({ steps }): EntryStep[] => JSON.parse(steps));
  return steps.map(({ entry }) => entry);
}

/** Reads one page from the job's service. Nothing reaches the list until the last page is in. */
async function readPage(ctx: Context, job: JobRow, cursor: string): Promise<void> {
  const source = (await servicesOf(ctx)).get(job.source as ListService);
  if (!source) throw new ImportFailure('This server no longer imports from that service.');
  if (job.pages >= MAX_PAGES) throw new ImportFailure('The service kept sending pages without end.');
  const page = await source(job.username ?? '', cursor);

  const earlier = await ctx.db
    .select({ keys: importBatches.keys })
    .from(importBatches)
    .where(eq(importBatches.jobId, job.id));
  const entries = distinctEntries(
    page.entries,
    rowKey,
    earlier.flatMap(({ keys }) => keys),
  );
  const found = job.found + entries.length;
  if (found > MAX_IMPORT_ENTRIES) throw new ImportFailure(TOO_MANY_ENTRIES);

  const now = ctx.now();
  const read = entries.map((entry) => ({
    ...entry,
    changedAt: entry.changedAt && Math.min(entry.changedAt, now.getTime()),
  }));
  const change = {
    cursor: page.next,
    pages: job.pages + 1,
    warning: page.warning ?? job.warning,
    retryAt: page.next !== null && page.waitSeconds ? addSeconds(now, page.waitSeconds) : null,
  };
  await ctx.db.transaction(async (tx) => {
    if (!(await holdProfile(tx, job.uid))) throw new Overtaken();
    if (job.source !== 'anilist' || page.next !== null) {
      await endTurn(ctx, tx, job, { ...change, found, staged: found });
      return stage(tx, job, job.staged, batchesOf(stepsOf(read)), read.map(rowKey));
    }
    // The parts of a title may stand on any pages, so they are put together once all are in.
    const whole = fitParts([...(await takeStaged(tx, job)), ...read], ctx.catalog.current);
    const warning = warningOf([...(change.warning ? [change.warning] : []), ...whole.warnings]);
    await endTurn(ctx, tx, job, {
      ...change,
      warning,
      found: whole.entries.length,
      staged: whole.entries.length,
    });
    await stage(tx, job, 0, batchesOf(stepsOf(whole.entries)));
  });
}

/** Writes the rest of one batch. Each slice commits with its counts, so a restart neither repeats nor loses one. */
async function writeBatch(ctx: Context, job: JobRow): Promise<void> {
  // Entries left from an earlier import go in first, so that they cannot overwrite this one's later.
  if (!job.written) await addSkippedTitles(ctx, job.uid);
  const [batch = { start: 0, steps: '[]' }] = await ctx.db
    .select({ start: importBatches.start, steps: importBatches.steps })
    .from(importBatches)
    .where(and(eq(importBatches.jobId, job.id), lte(importBatches.start, job.written)))
    .orderBy(desc(importBatches.start))
    .limit(1);
  const steps: ImportStep[] = JSON.parse(batch.steps).slice(job.written - batch.start);

  let { written } = job;
  await inSlices(steps, async (slice) => {
    await ctx.db.transaction(async (tx) => {
      // The profile before the job, as everywhere, so that no two transactions wait for each other.
      if (!(await holdProfile(tx, job.uid))) throw new Overtaken();
      const moved = await tx
        .update(importJobs)
        .set({ state: 'running', written: written + slice.length })
        .where(and(atTurn(job), eq(importJobs.written, written)))
        .returning({ id: importJobs.id });
      if (!moved.length) throw new Overtaken();
      await writeSteps(ctx, tx, job, slice);
    });
    written += slice.length;
  });

  await ctx.db.transaction(async (tx) => {
    if (written < job.staged) return endTurn(ctx, tx, job, {});
    if (!(await holdProfile(tx, job.uid))) throw new Overtaken();
    if (job.undoes) await tx.update(importJobs).set({ undoable: false }).where(eq(importJobs.id, job.undoes));
    else await pruneSkipped(tx, job);
    await endTurn(ctx, tx, job, { state: 'done' });
  });
}

function setbackOf(ctx: Context, job: JobRow, error: unknown): Partial<JobRow> {
  if (error instanceof ImportFailure) return { state: 'failed', error: error.message };
  const delay = error instanceof ImportDelay ? error : new ImportDelay('The server met an error.');
  if (delay !== error)
    ctx.log.error(
      { err: error instanceof DrizzleQueryError ? error.cause : error },
      'An import met an error',
    );
  if (job.failures >= MAX_RETRIES) return { state: 'failed', error: `${delay.message} Try again later.` };
  const failures = job.failures + 1;
  const seconds = Math.min(LONGEST_WAIT_SECONDS, delay.seconds ?? 2 ** failures);
  return {
    failures,
    state: 'queued',
    retryAt: addSeconds(ctx.now(), seconds),
    error: `${delay.message} The import will retry by itself.`,
  };
}

/** Plays one turn of a job. It rejects only if a setback could not be recorded; the queue then repeats it. */
export async function playTurn(ctx: Context, turn: Turn): Promise<void> {
  const findJob = async (): Promise<JobRow | undefined> =>
    (await ctx.db.select().from(importJobs).where(atTurn(turn)))[0];
  const job = await findJob();
  try {
    if (job) await (job.cursor === null ? writeBatch(ctx, job) : readPage(ctx, job, job.cursor));
  } catch (error) {
    // A job that is gone, as with a deleted account, has no setback to record.
    const current = error instanceof Overtaken ? undefined : await findJob();
    if (current) await ctx.db.transaction((tx) => endTurn(ctx, tx, current, setbackOf(ctx, current, error)));
  }
}
