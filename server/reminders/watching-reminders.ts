// The one switch for all that a viewer watches. A title gets a row of its own when it first airs under the switch.
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';

import type { AllWatchingChange } from '../../model/reminders/reminder.model.ts';
import type { Context } from '../context.ts';
import { isAnyOf } from '../db/any-of.ts';
import type { Db } from '../db/database.ts';
import { listEntries } from '../list/list.tables.ts';
import { reminders, watchingReminders } from './reminders.tables.ts';

/** `isBeingWatched`, for the database. */
export const beingWatched: SQL = sql`${listEntries.status} = 'watching' and not ${listEntries.onHold}`;

/** Sets every watched title's reminder, whichever way each was set before. */
export async function setAllWatching(ctx: Context, uid: string, change: AllWatchingChange): Promise<void> {
  const { enabled, dormant = false } = change;
  await ctx.db.transaction(async (tx) => {
    const watched = tx
      .select({ titleId: listEntries.titleId })
      .from(listEntries)
      .where(and(eq(listEntries.uid, uid), eq(listEntries.status, 'watching')));
    const against = and(eq(reminders.kind, 'episode'), eq(reminders.enabled, !enabled));
    await tx
      .delete(reminders)
      .where(and(eq(reminders.uid, uid), inArray(reminders.titleId, watched), against));
    if (!enabled) return void (await tx.delete(watchingReminders).where(eq(watchingReminders.uid, uid)));
    await tx
      .insert(watchingReminders)
      .values({ uid, dormant, since: ctx.now() })
      .onConflictDoUpdate({ target: watchingReminders.uid, set: { dormant } });
  });
}

/** Gives these titles a reminder for each viewer whose switch covers them. It reaches back to their last change. */
export async function addWatchingReminders(db: Db, titleIds: string[]): Promise<void> {
  const covered = db
    .select({
      uid: watchingReminders.uid,
      titleId: listEntries.titleId,
      kind: sql`'episode'`.as('kind'),
      enabled: sql`true`.as('enabled'),
      dormant: watchingReminders.dormant,
      since: sql`greatest(${watchingReminders.since}, ${listEntries.updatedAt})`.as('since'),
      lastEpisode: sql`0`.as('last_episode'),
    })
    .from(watchingReminders)
    .innerJoin(listEntries, eq(listEntries.uid, watchingReminders.uid))
    .where(and(beingWatched, isAnyOf(listEntries.titleId, titleIds)));
  await db.insert(reminders).select(covered).onConflictDoNothing();
}
