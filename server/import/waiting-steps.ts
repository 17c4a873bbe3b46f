import { and, eq, isNotNull, or } from 'drizzle-orm';

import { isAnyOf } from '../db/any-of.ts';
import type { Db } from '../db/database.ts';
import { upsert } from '../db/upsert.ts';
import { UNDOABLE_IMPORTS } from '../list/entry-history.ts';
import { clearedEntries, skippedEntries, type SkippedRow, type WaitingStep } from './import.tables.ts';
import { entryKey } from './import.util.ts';

export const UNREAD_KEY = 'unread-';

const keyOf = ({ step }: WaitingStep): string =>
  step.op === 'skip' ? UNREAD_KEY + step.row : entryKey(step.entry);

/** All that waits for one title, oldest first. */
export const stepsOf = ({ earlier, jobId, step, skippedAt }: SkippedRow): WaitingStep[] => [
  ...(earlier ?? []),
  { jobId, step, since: skippedAt.getTime() },
];

function rowOf(uid: string, steps: WaitingStep[]): SkippedRow {
  const last = steps.at(-1)!;
  const { jobId, step, since } = last;
  const key = keyOf(last);
  const {
    malId,
    anilistId = null,
    name,
  } = step.op === 'skip' ? { ...step, malId: null, anilistId: null } : step.entry;
  const earlier = steps.length > 1 && step.op !== 'skip' ? steps.slice(-1 - UNDOABLE_IMPORTS, -1) : null;
  return { uid, key, malId, anilistId, name: name || key, step, jobId, earlier, skippedAt: new Date(since) };
}

/** Stores steps among those that already wait for the same titles. */
export async function keepWaiting(tx: Db, uid: string, steps: WaitingStep[]): Promise<void> {
  if (!steps.length) return;
  const held = await tx
    .select()
    .from(skippedEntries)
    .where(and(eq(skippedEntries.uid, uid), isAnyOf(skippedEntries.key, steps.map(keyOf))));
  const all = [...held.flatMap(stepsOf), ...steps].sort((a, b) => a.since - b.since);
  const rows = [...Map.groupBy(all, keyOf).values()].map((stack) => rowOf(uid, stack));
  await upsert(tx, skippedEntries, ['uid', 'key'], rows);
}

/** Takes back what a job left waiting, and puts back what it cleared. */
export async function undoWaiting(tx: Db, uid: string, jobId: string): Promise<void> {
  const { earlier, jobId: lastJob } = skippedEntries;
  const taken = await tx
    .delete(skippedEntries)
    .where(and(eq(skippedEntries.uid, uid), or(eq(lastJob, jobId), isNotNull(earlier))))
    .returning();
  const cleared = await tx.delete(clearedEntries).where(eq(clearedEntries.jobId, jobId)).returning();
  const steps = [...taken.flatMap(stepsOf), ...cleared.flatMap((row) => row.steps)];
  await keepWaiting(
    tx,
    uid,
    steps.filter((step) => step.jobId !== jobId),
  );
}
