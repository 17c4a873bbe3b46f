import { and, desc, eq, gt, lt, sql } from 'drizzle-orm';

import { DAILY_LIMIT_CODE, DAILY_MESSAGES, type Usage } from '../../model/assistant/assistant.model.ts';
import { currentDay, type ViewerDay } from '../../model/time/local-day.util.ts';
import type { Context } from '../context.ts';
import type { Db } from '../db/database.ts';
import { Refusal } from '../http/refusal.ts';
import { oncePer } from '../memo.ts';
import type { Viewer } from '../profile/profile.tables.ts';
import { usageCounters } from './usage.tables.ts';

/** How many messages that got no answer are taken off a day's count. */
const DAILY_GIVEN_BACK = 3;

const { uid, day, assistantMessages, givenBack } = usageCounters;

const lastDayQuery = oncePer((db: Db) =>
  db
    .select()
    .from(usageCounters)
    .where(eq(uid, sql.placeholder('uid')))
    .orderBy(desc(day))
    .limit(1)
    .prepare('last_usage'),
);

async function today(ctx: Context, viewer: Viewer): Promise<ViewerDay & { used: number }> {
  const [last] = await lastDayQuery(ctx.db).execute({ uid: viewer.uid });
  const current = currentDay(
    ctx.now(),
    viewer.timeZone,
    last && { day: last.day, endsAt: last.endsAt.getTime() },
  );
  return { ...current, used: current.day === last?.day ? last.assistantMessages : 0 };
}

const usageAt = ({ plan }: Viewer, used: number, endsAt: number): Usage => ({
  plan,
  used,
  limit: DAILY_MESSAGES[plan],
  resetsAt: new Date(endsAt).toISOString(),
});

export async function usageOf(ctx: Context, viewer: Viewer): Promise<Usage> {
  const { used, endsAt } = await today(ctx, viewer);
  return usageAt(viewer, used, endsAt);
}

/** A message that has been counted. */
export interface Reservation {
  usage: Usage;
  /** Takes it off the count, since its answer failed. */
  refund: () => Promise<void>;
  /** The same for one that could not be answered. False once the day's share of those is used. */
  giveBack: () => Promise<boolean>;
}

/** Counts one message, or refuses with 429. */
export async function reserveMessage(ctx: Context, viewer: Viewer): Promise<Reservation> {
  const limit = DAILY_MESSAGES[viewer.plan];
  const current = await today(ctx, viewer);
  const endsAt = new Date(current.endsAt);
  // One statement checks and counts, so simultaneous messages cannot pass the limit together.
  const [counted] = await ctx.db
    .insert(usageCounters)
    .values({ uid: viewer.uid, day: current.day, endsAt, assistantMessages: 1 })
    .onConflictDoUpdate({
      target: [uid, day],
      set: { assistantMessages: sql`${assistantMessages} + 1`, endsAt },
      setWhere: lt(assistantMessages, limit),
    })
    .returning({ used: assistantMessages });
  if (!counted) throw new Refusal(429, DAILY_LIMIT_CODE, `You have used today's ${limit} messages.`);

  const usage = usageAt(viewer, counted.used, current.endsAt);
  const own = and(eq(uid, viewer.uid), eq(day, current.day), gt(assistantMessages, 0));
  const oneLess = { assistantMessages: sql`${assistantMessages} - 1` };
  return {
    usage,
    async refund() {
      await ctx.db.update(usageCounters).set(oneLess).where(own);
    },
    async giveBack() {
      const [left] = await ctx.db
        .update(usageCounters)
        .set({ ...oneLess, givenBack: sql`${givenBack} + 1` })
        .where(and(own, lt(givenBack, DAILY_GIVEN_BACK)))
        .returning({ used: assistantMessages });
      Object.assign(usage, left);
      return Boolean(left);
    },
  };
}
