import { millisecondsInDay } from 'date-fns/constants';
import { and, eq, lt, sql } from 'drizzle-orm';

import { reminderText, slotReminderText } from '../../model/reminders/reminder.util.ts';
import { isSetAside } from '../../model/today/following.util.ts';
import { outAt, type Release } from '../seasons/season.util.ts';
import { postAssistantMessages, type AssistantPost } from '../thread/post-message.ts';
import type { Context } from '../context.ts';
import { isAnyOf } from '../db/any-of.ts';
import { listEntries } from '../list/list.tables.ts';
import { currentSchedule } from '../seasons/schedule.ts';
import { reminders } from './reminders.tables.ts';
import { addWatchingReminders } from './watching-reminders.ts';

/** After an outage longer than this, a reminder is old news. */
const LATEST_MS = millisecondsInDay;
const BATCH = 500;

/** What a viewer hears of a title's releases; null if none is news to them. */
function newsOf(unheard: Release[], furthest: number): Pick<AssistantPost, 'key' | 'text'> | null {
  const latest = unheard.at(-1);
  if (!latest) return null;
  const { title } = latest;
  if (latest.number === null) return { key: `${title.id}@${outAt(latest)}`, text: slotReminderText(title) };
  const numbers = unheard.map(({ number }) => number ?? 0).filter((number) => number > furthest);
  return numbers.length ? { key: `${title.id}:${latest.number}`, text: reminderText(title, numbers) } : null;
}

/** Posts first and marks after: a post's key makes it land once, so a crash or a second server does no harm. */
async function announce(ctx: Context, aired: Release[]): Promise<number> {
  const latest = aired.at(-1)!;
  const { title, number } = latest;
  const { uid, since, dormant, lastEpisode, kind } = reminders;
  // A weekly slot has no number, so it is marked by its time.
  const mark = number === null ? { since: new Date(outAt(latest)) } : { lastEpisode: number };
  const isUnmarked = mark.since ? lt(since, mark.since) : lt(lastEpisode, mark.lastEpisode);
  const isBehind = and(eq(reminders.titleId, title.id), isUnmarked, reminders.enabled);
  let posted = 0;
  for (;;) {
    const due = await ctx.db
      .select({
        uid,
        since,
        dormant,
        lastEpisode,
        standing: { status: listEntries.status, onHold: listEntries.onHold, furthest: listEntries.furthest },
      })
      .from(reminders)
      .leftJoin(listEntries, and(eq(listEntries.uid, uid), eq(listEntries.titleId, title.id)))
      .where(isBehind)
      .limit(BATCH);
    if (!due.length) return posted;

    const posts = due.flatMap((row): AssistantPost[] => {
      if (row.dormant || isSetAside(row.standing)) return [];
      const unheard = aired.filter(
        (release) => (release.number ?? Infinity) > row.lastEpisode && outAt(release) > row.since.getTime(),
      );
      const news = newsOf(unheard, row.standing?.furthest ?? 0);
      return news ? [{ uid: row.uid, kind: 'reminder', titleId: title.id, ...news }] : [];
    });
    // One order for every server, so that two never wait on each other's rows.
    posted += await postAssistantMessages(
      ctx,
      posts.sort((a, b) => (a.uid < b.uid ? -1 : 1)),
    );
    await ctx.db
      .update(reminders)
      .set({ ...mark, enabled: sql`${kind} = 'episode'` })
      .where(
        and(
          isBehind,
          isAnyOf(
            uid,
            due.map((row) => row.uid),
          ),
        ),
      );
  }
}

/** Tells each viewer with a reminder of what has just aired. Resolves with how many messages were new. */
export async function sendDueReminders(ctx: Context): Promise<number> {
  const now = ctx.now().getTime();
  const { releases } = await currentSchedule(ctx);
  const aired = releases
    .filter((release) => outAt(release) <= now && outAt(release) > now - LATEST_MS)
    .sort((a, b) => (a.number ?? 0) - (b.number ?? 0));
  const byTitle = Map.groupBy(aired, ({ title }) => title.id);
  if (byTitle.size) await addWatchingReminders(ctx.db, [...byTitle.keys()]);
  let posted = 0;
  for (const ofTitle of byTitle.values()) posted += await announce(ctx, ofTitle);
  return posted;
}
