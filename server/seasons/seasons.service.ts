import { localDay } from '../../model/time/local-day.util.ts';
import type { Seasons } from '../../model/seasons/season.model.ts';
import type { Context } from '../context.ts';
import { comingConventions } from '../conventions/conventions.service.ts';
import type { Viewer } from '../profile/profile.tables.ts';
import { readHype } from './hype.service.ts';
import { currentSchedule } from './schedule.ts';

export async function readSeasons(ctx: Context, { uid, timeZone }: Viewer): Promise<Seasons> {
  const today = localDay(ctx.now(), timeZone);
  const { week, upcoming } = await currentSchedule(ctx);
  const upcomingIds = upcoming.map(({ id }) => id);
  const [hypeOf, conventions] = await Promise.all([
    readHype(ctx.db, uid, upcomingIds),
    comingConventions(ctx.db, today),
  ]);
  return {
    timeZone,
    week: week(today, timeZone),
    upcoming: upcoming.map((title) => ({ title, ...hypeOf(title.id) })),
    conventions,
  };
}
