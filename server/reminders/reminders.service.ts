import { millisecondsInWeek } from 'date-fns/constants';
import { and, eq, sql } from 'drizzle-orm';

import type { Reminder, ReminderChange, ReminderList } from '../../model/reminders/reminder.model.ts';
import { nextAiring, reminderKindFor } from '../../model/reminders/reminder.util.ts';
import type { CatalogTitle } from '../../model/titles/title.model.ts';
import { summarize } from '../../model/titles/title.util.ts';
import type { Context } from '../context.ts';
import type { Db } from '../db/database.ts';
import { Refusal } from '../http/refusal.ts';
import { listEntries } from '../list/list.tables.ts';
import { oncePer } from '../memo.ts';
import { profiles } from '../profile/profile.tables.ts';
import { weeklySlots } from '../seasons/weekly-slots.ts';
import { reminders, watchingReminders } from './reminders.tables.ts';
import { beingWatched } from './watching-reminders.ts';

type Setting = Pick<Reminder, 'kind' | 'enabled' | 'dormant'>;

function toReminder(title: CatalogTitle, { kind, enabled, dormant }: Setting, now: Date): Reminder {
  const [slot = null] = weeklySlots(title, now.getTime(), now.getTime() + millisecondsInWeek);
  const next = nextAiring(title, now) ?? slot;
  const nextAt = next === null ? null : new Date(next).toISOString();
  return { title: summarize(title), kind, enabled, dormant, nextAt };
}

type Row = Setting & { titleId: string };

const settingsOf = oncePer((db: Db) => {
  const uid = sql.placeholder('uid');
  const { titleId, kind, enabled, dormant } = reminders;
  const row = sql`json_build_object('titleId', ${titleId}, 'kind', ${kind}, 'enabled', ${enabled}, 'dormant', ${dormant})`;
  return db
    .select({
      own: sql<Row[] | null>`(select json_agg(${row}) from ${reminders} where ${reminders.uid} = ${uid})`,
      watched: sql<string[]>`array(select ${listEntries.titleId} from ${listEntries}
        where ${listEntries.uid} = ${watchingReminders.uid} and ${beingWatched})`,
      isSwitchDormant: watchingReminders.dormant,
    })
    .from(profiles)
    .leftJoin(watchingReminders, eq(watchingReminders.uid, profiles.uid))
    .where(eq(profiles.uid, uid))
    .prepare('reminder_settings');
});

/** The reminders that are on, those of the switch for all watched titles included. */
export async function readReminderList(ctx: Context, uid: string): Promise<ReminderList> {
  const now = ctx.now();
  const [settings] = await settingsOf(ctx.db).execute({ uid });
  const { own, watched = [], isSwitchDormant = null } = settings ?? {};
  const rows = own ?? [];
  const isSet = new Set(rows.filter(({ kind }) => kind === 'episode').map(({ titleId }) => titleId));
  const covered = watched
    .filter((titleId) => !isSet.has(titleId))
    .flatMap((titleId) => ctx.catalog.current.find(titleId) ?? [])
    .filter((title) => reminderKindFor(title, now))
    .map((title) => toReminder(title, { kind: 'episode', enabled: true, dormant: !!isSwitchDormant }, now));
  const set = rows.flatMap((row) => {
    const title = row.enabled && ctx.catalog.current.find(row.titleId);
    return title ? [toReminder(title, row, now)] : [];
  });
  return { reminders: [...set, ...covered], allWatching: isSwitchDormant !== null };
}

export const readReminders = async (ctx: Context, uid: string): Promise<Reminder[]> =>
  (await readReminderList(ctx, uid)).reminders;

/** Refuses to turn on a reminder that could never fire. */
export async function setReminder(ctx: Context, uid: string, change: ReminderChange): Promise<Reminder> {
  const { titleId, enabled, dormant = false } = change;
  const title = ctx.catalog.current.title(titleId);
  const now = ctx.now();
  const fitting = reminderKindFor(title, now);
  const kind = change.kind ?? fitting ?? 'episode';

  if (!enabled) {
    // A row that says "off" keeps the switch for all watched titles from turning it on again.
    if (fitting && change.kind !== 'premiere') {
      const off = { uid, titleId, kind: 'episode', enabled, dormant, since: now } as const;
      await ctx.db.insert(reminders).values(off).onConflictDoNothing();
    }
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
  for (const table of [reminders, watchingReminders])
    await db
      .update(table)
      .set({ dormant: false })
      .where(and(eq(table.uid, uid), table.dormant));
}
