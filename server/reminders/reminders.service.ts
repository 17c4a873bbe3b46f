import { and, eq, sql } from 'drizzle-orm';

import type { Reminder, ReminderChange } from '../../model/reminders/reminder.model.ts';
import { nextAiring, reminderKindFor } from '../../model/reminders/reminder.util.ts';
import type { CatalogTitle } from '../../model/titles/title.model.ts';
import { summarize } from '../../model/titles/title.util.ts';
import type { Context } from '../context.ts';
import type { Db } from '../db/database.ts';
import { Refusal } from '../http/refusal.ts';
import { oncePer } from '../memo.ts';
import { reminders } from './reminders.tables.ts';

type Setting = Pick<Reminder, 'kind' | 'enabled' | 'dormant'>;

function toReminder(title: CatalogTitle, { kind, enabled, dormant }: Setting, now: Date): Reminder {
  const next = nextAiring(title, now);
  const nextAt = next === null ? null : new Date(next).toISOString();
  return { title: summarize(title), kind, enabled, dormant, nextAt };
}

const enabledOf = oncePer((db: Db) =>
  db
    .select({ titleId: reminders.titleId, kind: reminders.kind, dormant: reminders.dormant })
    .from(reminders)
    .where(and(eq(reminders.uid, sql.placeholder('uid')), reminders.enabled))
    .prepare('enabled_reminders'),
);

export async function readReminders(ctx: Context, uid: string): Promise<Reminder[]> {
  const now = ctx.now();
  return (await enabledOf(ctx.db).execute({ uid })).flatMap((row) => {
    const title = ctx.catalog.current.find(row.titleId);
    return title ? [toReminder(title, { ...row, enabled: true }, now)] : [];
  });
}

/** Refuses to turn on a reminder that could never fire. */
export async function setReminder(ctx: Context, uid: string, change: ReminderChange): Promise<Reminder> {
  const { titleId, enabled, dormant = false } = change;
  const title = ctx.catalog.current.title(titleId);
  const now = ctx.now();
  const fitting = reminderKindFor(title, now);
  const kind = change.kind ?? fitting ?? 'episode';

  if (!enabled) {
    const ofKind = change.kind && eq(reminders.kind, kind);
    await ctx.db
      .update(reminders)
      .set({ enabled })
      .where(and(eq(reminders.uid, uid), eq(reminders.titleId, titleId), ofKind));
    return toReminder(title, { kind, enabled, dormant }, now);
  }

  if (!fitting) throw new Refusal(409, 'not_airing', `${title.name} has no episodes still to air.`);
  if (kind === 'premiere' && fitting !== 'premiere')
    throw new Refusal(409, 'already_started', `${title.name} has already premiered.`);
  // Saving a reminder that is already on must not skip an episode that aired a moment ago.
  const since = sql`case when ${reminders.enabled} then ${reminders.since} else excluded.since end`;
  await ctx.db
    .insert(reminders)
    .values({ uid, titleId, kind, enabled, dormant, since: now })
    .onConflictDoUpdate({
      target: [reminders.uid, reminders.titleId, reminders.kind],
      set: { enabled, dormant, since },
    });
  return toReminder(title, { kind, enabled, dormant }, now);
}

/** For a device that may notify again. */
export async function wakeReminders(db: Db, uid: string): Promise<void> {
  await db
    .update(reminders)
    .set({ dormant: false })
    .where(and(eq(reminders.uid, uid), reminders.dormant));
}
