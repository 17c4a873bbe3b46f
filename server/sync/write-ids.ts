import { subDays } from 'date-fns/subDays';
import { and, eq, gt, lt, lte, max, not } from 'drizzle-orm';

import { isAnyOf } from '../db/any-of.ts';
import type { Db } from '../db/database.ts';
import { upsert } from '../db/upsert.ts';
import { Refusal } from '../http/refusal.ts';
import { appliedWrites } from './sync.tables.ts';

/** Also how many ids an account keeps. It is above the longest list that an import takes. */
export const MAX_WRITES_PER_DAY = 50_000;
export const KEPT_DAYS = 30;

const { uid, id, serial, appliedAt, wasAhead } = appliedWrites;

/** Those of the ids that have been applied. */
export async function appliedAmong(tx: Db, owner: string, ids: string[]): Promise<Set<string>> {
  const applied = await tx
    .select({ id })
    .from(appliedWrites)
    .where(and(eq(uid, owner), isAnyOf(id, ids)));
  return new Set(applied.map((row) => row.id));
}

/** Records ids in place of the account's oldest. Refuses if those are under a day old, which the queue waits out. */
export async function rememberIds(
  tx: Db,
  owner: string,
  writes: { id: string; wasAhead: boolean }[],
  now: Date,
): Promise<void> {
  if (!writes.length) return;
  const own = eq(uid, owner);
  const [newest] = await tx
    .select({ serial: max(serial) })
    .from(appliedWrites)
    .where(own);
  const count = newest?.serial ?? 0;
  const displaced = and(own, lte(serial, count + writes.length - MAX_WRITES_PER_DAY));
  if (count + writes.length > MAX_WRITES_PER_DAY) {
    if (await tx.$count(appliedWrites, and(displaced, gt(appliedAt, subDays(now, 1))))) {
      const limit = MAX_WRITES_PER_DAY.toLocaleString('en');
      throw new Refusal(
        429,
        'too_many_writes',
        `An account may make ${limit} changes a day. The rest will wait.`,
      );
    }
    await tx.delete(appliedWrites).where(displaced);
  }
  const rows = writes.map((write, index) => ({
    ...write,
    uid: owner,
    serial: count + index + 1,
    appliedAt: now,
  }));
  await upsert(tx, appliedWrites, ['uid', 'id'], rows);
}

/**
 * Without its id a repeat still changes nothing, since it merges at the same date. That is not so of a
 * write whose date was brought back from the future, so its id stays until newer ones displace it.
 */
export async function expireIds(db: Db, now: Date): Promise<void> {
  await db.delete(appliedWrites).where(and(lt(appliedAt, subDays(now, KEPT_DAYS)), not(wasAhead)));
}
