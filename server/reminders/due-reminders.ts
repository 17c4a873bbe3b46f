import { setImmediate as letRequestsIn } from 'node:timers/promises';

import { millisecondsInDay } from 'date-fns/constants';
import { and, eq, lt, sql, type SQL } from 'drizzle-orm';

import { episodesToAnnounce, reminderText } from '../../model/reminders/reminder.util.ts';
import { outAt, type Release } from '../seasons/season.util.ts';
import { postAssistantMessages, type AssistantPost } from '../thread/post-message.ts';
import type { Context } from '../context.ts';
import { isAnyOf } from '../db/any-of.ts';
import { listEntries } from '../list/list.tables.ts';
import { currentSchedule } from '../seasons/schedule.ts';
import { reminders } from './reminders.tables.ts';

/** After an outage longer than this, a reminder is old news. */
const LATEST_MS = millisecondsInDay;
const BATCH = 500;

const isBehind = (titleId: string, episode: number): SQL | undefined =>
  and(eq(reminders.titleId, titleId), lt(reminders.lastEpisode, episode), reminders.enabled);

/** Posts first and marks after: a post's key makes it land once, so a crash or a second server does no harm. */
async function announce(ctx: Context, aired: Release[]): Promise<number> {
  const { title, number: latest } = aired.at(-1)!;
  const { uid, since, dormant, lastEpisode, kind } = reminders;
  let posted = 0;
  for (;;) {
    const due = await ctx.db
      .select({
        uid,
        since,
        dormant,
        lastEpisode,
        standing: { status: listEntries.status, furthest: listEntries.furthest },
      })
      .from(reminders)
      .leftJoin(listEntries, and(eq(listEntries.uid, uid), eq(listEntries.titleId, title.id)))
      .where(isBehind(title.id, latest))
      .limit(BATCH);
    if (!due.length) return posted;

    const posts = due.flatMap((row): AssistantPost[] => {
      const unheard = aired.filter(
        (release) => release.number > row.lastEpisode && outAt(release) > row.since.getTime(),
      );
      const numbers = episodesToAnnounce(
        unheard.map(({ number }) => number),
        row.standing,
      );
      if (row.dormant || !numbers.length) return [];
      const text = reminderText(title, numbers);
      return [
        { uid: row.uid, key: `${title.id}:${numbers.at(-1)}`, kind: 'reminder', titleId: title.id, text },
      ];
    });
    // One order for every server, so that two never wait on each other's rows.
    posted += await postAssistantMessages(
      ctx,
      posts.sort((a, b) => (a.uid < b.uid ? -1 : 1)),
    );
    await ctx.db
      .update(reminders)
      .set({ lastEpisode: latest, enabled: sql`${kind} = 'episode'` })
      .where(
        and(
          isBehind(title.id, latest),
          isAnyOf(
            uid,
            due.map((row) => row.uid),
          ),
        ),
      );
    await letRequestsIn();
  }
}

/** Tells each viewer with a reminder of what has just aired. Resolves with how many messages were new. */
export async function sendDueReminders(ctx: Context): Promise<number> {
  const now = ctx.now().getTime();
  const { releases } = await currentSchedule(ctx);
  const aired = releases
    .filter((release) => outAt(release) <= now && outAt(release) > now - LATEST_MS)
    .sort((a, b) => a.number - b.number);
  let posted = 0;
  for (const ofTitle of Map.groupBy(aired, ({ title }) => title.id).values())
    posted += await announce(ctx, ofTitle);
  return posted;
}
