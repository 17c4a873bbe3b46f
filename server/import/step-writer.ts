import { setTimeout as sleep } from 'node:timers/promises';

import { eq, sql, type SQL } from 'drizzle-orm';

import type { ImportStep, SourceEntry } from '../../model/import/import.model.ts';
import type { CatalogTitle } from '../../model/titles/title.model.ts';
import { titleIdOf } from '../../model/titles/title.util.ts';
import type { Catalog } from '../catalog/catalog.ts';
import type { Context } from '../context.ts';
import type { Db } from '../db/database.ts';
import { upsert } from '../db/upsert.ts';
import { changeEntries, type EntryChange } from '../list/list-writer.ts';
import { oncePer } from '../memo.ts';
import { chunksOf } from './batch.ts';
import { importJobs, keptEntries, type JobRow, type WaitingStep } from './import.tables.ts';
import { applyStep, outcomeOf } from './step-rules.ts';
import { keepWaiting } from './waiting-steps.ts';

const SLICE_SIZE = 25;
const REST_PER_WORK = 1.5;
const MAX_REST_MS = 50;

const byAnilistId = oncePer(
  (catalog: Catalog) => new Map(catalog.titles.toReversed().map((title) => [title.anilistId, title])),
);

export function titleOf(
  catalog: Catalog,
  { malId, anilistId }: Pick<SourceEntry, 'malId' | 'anilistId'>,
): CatalogTitle | undefined {
  const title = malId ? catalog.find(titleIdOf(malId)) : undefined;
  return title ?? (anilistId ? byAnilistId(catalog).get(anilistId) : undefined);
}

/**
 * Works through items a few at a time, and rests in between. The embedded database has one
 * connection, so other viewers' requests get in only while it rests.
 */
export async function inSlices<Item>(
  items: Item[],
  work: (slice: Item[]) => Promise<unknown>,
): Promise<void> {
  for (const slice of chunksOf(items, SLICE_SIZE)) {
    const start = performance.now();
    await work(slice);
    await sleep(Math.min(MAX_REST_MS, (performance.now() - start) * REST_PER_WORK));
  }
}

/**
 * Writes a job's steps to its list, keeps those whose titles the catalogue lacks, and adds to the job's
 * counts. Steps that `haveWaited` are no longer counted as skipped. Call it in a transaction.
 */
export async function writeSteps(
  ctx: Context,
  tx: Db,
  { id, uid, createdAt }: Pick<JobRow, 'id' | 'uid' | 'createdAt'>,
  steps: ImportStep[],
  { haveWaited = false } = {},
): Promise<void> {
  const counts = { imported: 0, skipped: haveWaited ? -steps.length : 0, added: 0, changed: 0, kept: 0 };
  const changes: EntryChange[] = [];
  const waiting: WaitingStep[] = [];
  const kept = new Map<string, typeof keptEntries.$inferInsert>();
  const job = { id, now: ctx.now().getTime() };

  for (const step of steps) {
    const title = step.op === 'skip' ? undefined : titleOf(ctx.catalog.current, step.entry);
    if (step.op === 'remove' || step.op === 'undo') {
      if (title) changes.push({ title, apply: (history) => applyStep(history, step, title, job) });
    } else if (step.op === 'skip' || !title) {
      counts.skipped++;
      waiting.push({ jobId: id, since: createdAt.getTime(), step });
    } else {
      const apply: EntryChange['apply'] = (before) => {
        const after = applyStep(before, step, title, job);
        const outcome = outcomeOf(step, title, before, after);
        counts.imported++;
        if (outcome.kind !== 'same') counts[outcome.kind]++;
        if (outcome.kind === 'kept')
          kept.set(title.id, { uid, jobId: id, titleId: title.id, offered: outcome.offered });
        return after;
      };
      changes.push({ title, apply });
    }
  }
  await changeEntries(tx, uid, changes);
  await keepWaiting(tx, uid, waiting);

  const sums = (Object.keys(counts) as (keyof typeof counts)[]).map((name): [string, SQL] => [
    name,
    sql`${importJobs[name]} + ${counts[name]}`,
  ]);
  const counted = await tx
    .update(importJobs)
    .set(Object.fromEntries(sums))
    .where(eq(importJobs.id, id))
    .returning({ id: importJobs.id });
  // A title may join the list long after its job has been forgotten.
  if (counted.length) await upsert(tx, keptEntries, ['jobId', 'titleId'], [...kept.values()]);
}
