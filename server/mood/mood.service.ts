import { and, desc, eq, gte, sql } from 'drizzle-orm';

import type { Card } from '../../model/feed/feed.model.ts';
import { shiftDay } from '../../model/time/local-day.util.ts';
import { NO_REPEAT_DAYS, type Mood, type MoodDay, type MoodPick } from '../../model/mood/mood.model.ts';
import { MOOD_FITS, moodComment, moodFit } from './mood.util.ts';
import { streakDay, type StreakDay } from './streak.util.ts';
import type { CatalogTitle } from '../../model/titles/title.model.ts';
import { summarize } from '../../model/titles/title.util.ts';
import type { Context } from '../context.ts';
import type { Db } from '../db/database.ts';
import { recommend } from '../feed/feed.service.ts';
import { Refusal } from '../http/refusal.ts';
import { oncePer } from '../memo.ts';
import { profiles, type Viewer } from '../profile/profile.tables.ts';
import { moodPicks } from './mood.tables.ts';

/** The pick is the best scored of this many that suit the mood. */
const SHORTLIST = 5;

const latestPickOf = oncePer((db: Db) =>
  db
    .select()
    .from(moodPicks)
    .where(eq(moodPicks.uid, sql.placeholder('uid')))
    .orderBy(desc(moodPicks.day))
    .limit(1)
    .prepare('latest_mood_pick'),
);

async function readToday(ctx: Context, viewer: Viewer): Promise<StreakDay & { pick: MoodPick | null }> {
  const { uid, lastMoodDate, streak, timeZone } = viewer;
  if (!lastMoodDate) return { ...streakDay(ctx.now(), timeZone, null), pick: null };
  const latest = (await latestPickOf(ctx.db).execute({ uid })).find(({ day }) => day === lastMoodDate);
  const today = streakDay(ctx.now(), timeZone, {
    day: lastMoodDate,
    timeZone: latest?.timeZone ?? timeZone,
    streak,
  });
  const title = today.done && latest && ctx.catalog.current.find(latest.titleId);
  return {
    ...today,
    pick: title ? { mood: latest.mood, title: summarize(title), comment: latest.comment } : null,
  };
}

export async function readMoodDay(ctx: Context, viewer: Viewer): Promise<MoodDay> {
  const { done, pick, streak, endsAt } = await readToday(ctx, viewer);
  return { done, pick, streak, endsAt: new Date(endsAt).toISOString() };
}

async function choose(ctx: Context, viewer: Viewer, mood: Mood, today: string): Promise<Card> {
  const recent = await ctx.db
    .select({ titleId: moodPicks.titleId })
    .from(moodPicks)
    .where(and(eq(moodPicks.uid, viewer.uid), gte(moodPicks.day, shiftDay(today, -NO_REPEAT_DAYS))));
  const given = new Set(recent.map(({ titleId }) => titleId));
  for (const least of MOOD_FITS) {
    const accept = (title: CatalogTitle): boolean =>
      !given.has(title.id) && moodFit(mood, title.genres) >= least;
    const [best] = await recommend(ctx, viewer, { accept, limit: SHORTLIST });
    if (best) return best;
  }
  throw new Refusal(
    409,
    'no_pick',
    `Nothing new is left for a ${mood} mood. Try another: today's check is still open.`,
  );
}

const alreadyDone = (): Refusal =>
  new Refusal(409, 'mood_done', "You've done today's mood check. The next one opens tomorrow.");

export async function checkMood(ctx: Context, viewer: Viewer, mood: Mood): Promise<MoodDay> {
  const { uid, timeZone, lastMoodDate } = viewer;
  const { day, done, endsAt, streak: before } = await readToday(ctx, viewer);
  if (done) throw alreadyDone();
  const { title, chips } = await choose(ctx, viewer, mood, day);
  const comment = moodComment(mood, ctx.catalog.current.title(title.id), chips);
  const streak = before + 1;

  await ctx.db.transaction(async (tx) => {
    // Of two checks at once, only the first still finds the date that it read.
    const claimed = await tx
      .update(profiles)
      .set({ streak, lastMoodDate: day })
      .where(and(eq(profiles.uid, uid), sql`${profiles.lastMoodDate} is not distinct from ${lastMoodDate}`))
      .returning({ uid: profiles.uid });
    if (!claimed.length) throw alreadyDone();
    await tx.insert(moodPicks).values({ uid, day, timeZone, mood, titleId: title.id, comment });
  });
  return { done: true, pick: { mood, title, comment }, streak, endsAt: new Date(endsAt).toISOString() };
}
