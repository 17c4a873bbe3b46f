import { localDay } from '../../model/time/local-day.util.ts';
import { isStillToPremiere } from '../../model/reminders/reminder.util.ts';
import type { Seasons } from '../../model/seasons/season.model.ts';
import type { Context } from '../context.ts';
import { comingConventions } from '../conventions/conventions.service.ts';
import type { Viewer } from '../profile/profile.tables.ts';
import { readHype } from './hype.service.ts';
import { currentSchedule } from './schedule.ts';

export async function readSeasons(ctx: Context, { uid, timeZone }: Viewer): Promise<Seasons> {
  const today = localDay(ctx.now(), timeZone);
  const schedule = await currentSchedule(ctx);
  const upcoming = schedule.upcoming.filter((title) => isStillToPremiere(title, ctx.now()));
  const upcomingIds = upcoming.map(({ id }) => id);
  const [hypeOf, conventions] = await Promise.all([
    readHype(ctx.db, uid, upcomingIds),
    comingConventions(ctx.db, today),
  ]);
  return {
    timeZone,
    yesterday: schedule.yesterday(today, timeZone),
    week: schedule.week(today, timeZone),
    upcoming: upcoming.map((title) => ({ title, ...hypeOf(title.id) })),
    conventions,
  };
}
