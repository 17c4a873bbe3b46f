import { and, between, isNull, or } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';

import { isOfferable } from '../catalog/exclusions.util.ts';
import { localDay, shiftDay } from '../../model/time/local-day.util.ts';
import { premiereDayOf } from '../../model/reminders/reminder.util.ts';
import type { AiringDay } from '../../model/seasons/season.model.ts';
import { DAYS_IN_WEEK, inPremiereOrder, isUpcoming, weekOf, type Release } from './season.util.ts';
import type { TitleSummary } from '../../model/titles/title.model.ts';
import { summarize } from '../../model/titles/title.util.ts';
import { episodes } from '../catalog/catalog.tables.ts';
import type { Catalog } from '../catalog/catalog.ts';
import type { Context } from '../context.ts';
import { oncePer } from '../memo.ts';

/** Days on each side of the week, which cover every time zone and reminders that are late. */
const MARGIN_DAYS = 2;

/** What airs around one UTC day. It is the same for all viewers, so it is worked out once. */
export interface Schedule {
  releases: Release[];
  upcoming: TitleSummary[];
  week: (today: string, timeZone: string) => AiringDay[];
}

async function readReleases(ctx: Context, catalog: Catalog, from: string, to: string): Promise<Release[]> {
  const { titleId, number, airsAt, airDate } = episodes;
  const rows = await ctx.db
    .select({ titleId, number, airsAt, airDate })
    .from(episodes)
    .where(
      or(between(airsAt, new Date(from), new Date(to)), and(isNull(airsAt), between(airDate, from, to))),
    );
  const listed = rows.flatMap((row): Release[] => {
    const title = catalog.find(row.titleId);
    if (!title || !isOfferable(title)) return [];
    const when = row.airsAt ? { airsAt: row.airsAt.getTime() } : { airDate: row.airDate! };
    return [{ title: summarize(title), number: row.number, ...when }];
  });

  // A premiere often has a start date before it has any dated episode.
  const dated = new Set(rows.map((row) => row.titleId));
  const premieres = catalog.titles.flatMap((title): Release[] => {
    const day = premiereDayOf(title);
    if (!day || day < from || day > to || !isOfferable(title)) return [];
    const isDated = dated.has(title.id) || title.scheduledEpisodes[0]?.number === 1;
    return isDated ? [] : [{ title: summarize(title), number: 1, airDate: day }];
  });
  return [...listed, ...premieres];
}

async function buildSchedule(ctx: Context, catalog: Catalog, utcDay: string): Promise<Schedule> {
  const [from, to] = [shiftDay(utcDay, -MARGIN_DAYS), shiftDay(utcDay, DAYS_IN_WEEK + MARGIN_DAYS)];
  const releases = await readReleases(ctx, catalog, from, to);
  const dayStart = new Date(utcDay);
  const upcoming = catalog.titles.filter((title) => isUpcoming(title, dayStart)).map(summarize);
  const weeks = new LRUCache<string, AiringDay[], [string, string]>({
    max: 200,
    memoMethod: (_key, _stale, { context }) => weekOf(releases, ...context),
  });
  return {
    releases,
    upcoming: upcoming.sort(inPremiereOrder),
    week: (today, timeZone) => weeks.memo(`${today} ${timeZone}`, { context: [today, timeZone] }),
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
