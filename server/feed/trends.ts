import { subDays } from 'date-fns/subDays';
import { and, count, desc, eq, gte, isNull, ne, or, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';

import { MIN_VIEWERS } from '../../model/feed/feed.model.ts';
import type { Context } from '../context.ts';
import { listEntries } from '../list/list.tables.ts';
import { oncePer } from '../memo.ts';
import { profiles } from '../profile/profile.tables.ts';

const TREND_DAYS = 14;
/** The lowest rating that is not a thumbs down. */
const MIN_RATING = 6;
const FRESH_MS = 60_000;

export interface Trend {
  region: string;
  /** Distinct viewers by title id, most first. Titles with fewer than `MIN_VIEWERS` are left out. */
  viewers: Map<string, number>;
  mostViewers: number;
}

async function readTrend(ctx: Context, region: string): Promise<Trend> {
  const rows = await ctx.db
    .select({ titleId: listEntries.titleId, viewers: count() })
    .from(listEntries)
    .innerJoin(profiles, eq(profiles.uid, listEntries.uid))
    .where(
      and(
        eq(profiles.region, region),
        gte(listEntries.loggedAt, subDays(ctx.now(), TREND_DAYS)),
        ne(listEntries.status, 'dropped'),
        or(isNull(listEntries.rating), gte(listEntries.rating, MIN_RATING)),
      ),
    )
    .groupBy(listEntries.titleId)
    .having(sql`count(*) >= ${MIN_VIEWERS}`)
    .orderBy(desc(count()), listEntries.titleId);
  const viewers = new Map(rows.map((row) => [row.titleId, row.viewers]));
  return { region, viewers, mostViewers: rows[0]?.viewers ?? 0 };
}

const trends = oncePer(
  (ctx: Context) =>
    new LRUCache<string, Trend>({
      max: 300,
      ttl: FRESH_MS,
      perf: { now: () => ctx.now().getTime() },
      ttlResolution: 0,
      ignoreFetchAbort: true,
      fetchMethod: (region) => readTrend(ctx, region),
    }),
);

/** What a region logged by hand in the last 14 days and did not turn against, as of at most a minute ago. */
export const trendOf = (ctx: Context, region: string): Promise<Trend> => trends(ctx).forceFetch(region);
