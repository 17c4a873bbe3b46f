import { and, desc, eq, gt, lt, sql } from 'drizzle-orm';

import { DAILY_LIMIT_CODE, DAILY_MESSAGES, type Usage } from '../../model/assistant/assistant.model.ts';
import { currentDay, type ViewerDay } from '../../model/time/local-day.util.ts';
import type { Context } from '../context.ts';
import { Refusal } from '../http/refusal.ts';
import type { Viewer } from '../profile/profile.tables.ts';
import { usageCounters } from './usage.tables.ts';

const { uid, day, assistantMessages } = usageCounters;

async function today(ctx: Context, viewer: Viewer): Promise<ViewerDay & { used: number }> {
  const [last] = await ctx.db
    .select()
    .from(usageCounters)
    .where(eq(uid, viewer.uid))
    .orderBy(desc(day))
    .limit(1);
  const current = currentDay(
    ctx.now(),
    viewer.timeZone,
    last && { day: last.day, endsAt: last.endsAt.getTime() },
  );
  return { ...current, used: current.day === last?.day ? last.assistantMessages : 0 };
}

export async function usageOf(ctx: Context, viewer: Viewer): Promise<Usage> {
  const { used, endsAt } = await today(ctx, viewer);
  const { plan } = viewer;
  return { plan, used, limit: DAILY_MESSAGES[plan], resetsAt: new Date(endsAt).toISOString() };
}

/** Counts one message, or refuses with 429. Resolves with the function that gives the message back. */
export async function reserveMessage(ctx: Context, viewer: Viewer): Promise<() => Promise<void>> {
  const limit = DAILY_MESSAGES[viewer.plan];
  const current = await today(ctx, viewer);
  const endsAt = new Date(current.endsAt);
  // One statement checks and counts, so simultaneous messages cannot pass the limit together.
  const counted = await ctx.db
    .insert(usageCounters)
    .values({ uid: viewer.uid, day: current.day, endsAt, assistantMessages: 1 })
    .onConflictDoUpdate({
      target: [uid, day],
      set: { assistantMessages: sql`${assistantMessages} + 1`, endsAt },
      setWhere: lt(assistantMessages, limit),
    })
    .returning({ day });
  if (!counted.length) throw new Refusal(429, DAILY_LIMIT_CODE, `You have used today's ${limit} messages.`);

  return async () => {
    await ctx.db
      .update(usageCounters)
      .set({ assistantMessages: sql`${assistantMessages} - 1` })
      .where(and(eq(uid, viewer.uid), eq(day, current.day), gt(assistantMessages, 0)));
  };
}
