import { LRUCache } from 'lru-cache';

import type { AiringDay } from '../../model/seasons/season.model.ts';
import { localDay, shiftDay } from '../../model/time/local-day.util.ts';
import type { TitleSummary } from '../../model/titles/title.model.ts';
import { summarize } from '../../model/titles/title.util.ts';
import type { Catalog } from '../catalog/catalog.ts';
import type { Context } from '../context.ts';
import { oncePer } from '../memo.ts';
import { readReleases } from './releases.ts';
import { dayOf, DAYS_IN_WEEK, inPremiereOrder, isUpcoming, weekOf, type Release } from './season.util.ts';

/** A week on each side of today, and two days that cover every time zone. */
const REACH_DAYS = DAYS_IN_WEEK + 2;

/** What airs around one UTC day. It is the same for all viewers, so it is worked out once. */
export interface Schedule {
  releases: Release[];
  releasesOf: (titleId: string) => Release[];
  /** Still to premiere when the UTC day began. */
  upcoming: TitleSummary[];
  yesterday: (today: string, timeZone: string) => AiringDay;
  week: (today: string, timeZone: string) => AiringDay[];
}

async function buildSchedule(ctx: Context, catalog: Catalog, utcDay: string): Promise<Schedule> {
  const releases = await readReleases(ctx.db, catalog, [
    shiftDay(utcDay, -REACH_DAYS),
    shiftDay(utcDay, REACH_DAYS),
  ]);
  const byTitle = Map.groupBy(releases, ({ title }) => title.id);
  const dayStart = new Date(utcDay);
  const upcoming = catalog.titles.filter((title) => isUpcoming(title, dayStart)).map(summarize);
  const views = new LRUCache<string, { yesterday: AiringDay; week: AiringDay[] }, [string, string]>({
    max: 200,
    memoMethod: (_key, _stale, { context: [today, timeZone] }) => ({
      yesterday: dayOf(releases, shiftDay(today, -1), timeZone),
      week: weekOf(releases, today, timeZone),
    }),
  });
  const viewFrom = (today: string, timeZone: string): ReturnType<typeof views.memo> =>
    views.memo(`${today} ${timeZone}`, { context: [today, timeZone] });
  return {
    releases,
    releasesOf: (titleId) => byTitle.get(titleId) ?? [],
    upcoming: upcoming.sort(inPremiereOrder),
    yesterday: (today, timeZone) => viewFrom(today, timeZone).yesterday,
    week: (today, timeZone) => viewFrom(today, timeZone).week,
  };
}

const schedulesOf = oncePer(
  (catalog: Catalog) =>
    new LRUCache<string, Schedule, Context>({
      max: 3,
      fetchMethod: (utcDay, _stale, { context }) => buildSchedule(context, catalog, utcDay),
    }),
);

export const currentSchedule = (ctx: Context): Promise<Schedule> =>
  schedulesOf(ctx.catalog.current).forceFetch(localDay(ctx.now(), 'UTC'), { context: ctx });
