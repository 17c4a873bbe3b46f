import { isDeepStrictEqual } from 'node:util';

import { getTableColumns, max, sql } from 'drizzle-orm';

import type { CatalogTitle } from '../../model/titles/title.model.ts';
import { isAnyOf } from '../db/any-of.ts';
import type { Db } from '../db/database.ts';
import { episodes, titles, type TitleFacts } from './catalog.tables.ts';

const TITLES_PER_READ = 1000;

/** An episode with only a date has aired, at the earliest, when that day starts in Japan. */
const airsAt = sql<number>`(extract(epoch from coalesce(
  ${episodes.airsAt}, (${episodes.airDate}::timestamp - interval '9 hours') at time zone 'UTC')) * 1000)::float8`;

/** PostgreSQL gives a row a new `xmin` whenever it is written. */
const rowKey = sql`${titles.id} || ' ' || xmin`;
const fields = Object.entries(getTableColumns(titles)).map(
  ([field, column]) => sql`${field}::text, ${column}`,
);
/** One JSON value is read several times faster than a column at a time. */
export const titleAsJson = sql`json_build_object(${sql.join(fields, sql`, `)})`;

type EpisodeFacts = Pick<CatalogTitle, 'startsAt' | 'lastListedEpisode' | 'scheduledEpisodes'>;

/** Titles by row key. */
export type TitleRows = Map<string, CatalogTitle>;

async function readEpisodeFacts(
  db: Db,
  now: Date,
): Promise<(title: Pick<TitleFacts, 'id' | 'status'>) => EpisodeFacts> {
  const { titleId, number, isExpected } = episodes;
  const hasTime = sql`${number} = 1 and ${episodes.airsAt} is not null`;
  const listed = await db
    .select({
      titleId,
      last: max(number),
      startsAt: sql<number | null>`min(${airsAt}) filter (where ${hasTime})`,
    })
    .from(episodes)
    .groupBy(titleId);
  const listings = new Map(listed.map((row) => [row.titleId, row]));
  const unaired = await db
    .select({ titleId, number, airsAt, isExpected })
    .from(episodes)
    .where(sql`${airsAt} > ${now.getTime()}`)
    .orderBy(number);
  const scheduled = Map.groupBy(unaired, (row) => row.titleId);
  return ({ id, status }) => {
    const listing = listings.get(id);
    const start = status !== 'finished' && listing?.startsAt;
    return {
      startsAt: start ? new Date(start).toISOString() : undefined,
      lastListedEpisode: listing?.last ?? 0,
      scheduledEpisodes: scheduled.get(id) ?? [],
    };
  };
}

function withEpisodes(title: CatalogTitle, facts: EpisodeFacts): CatalogTitle {
  const isSame =
    title.startsAt === facts.startsAt &&
    title.lastListedEpisode === facts.lastListedEpisode &&
    isDeepStrictEqual(title.scheduledEpisodes, facts.scheduledEpisodes);
  return isSame ? title : { ...title, ...facts };
}

/**
 * Reads only the titles that are not in `known` as they stand, a few at a time, so that a sync does not
 * hold up requests. A title that has not changed stays the same object.
 */
export async function readTitles(db: Db, known: TitleRows, now: Date): Promise<TitleRows> {
  const [{ keys }] = await db.select({ keys: sql<string[] | null>`json_agg(${rowKey})` }).from(titles);
  const episodesOf = await readEpisodeFacts(db, now);
  const rows: TitleRows = new Map();
  const changedIds: string[] = [];
  for (const key of keys ?? []) {
    const title = known.get(key);
    if (title) rows.set(key, withEpisodes(title, episodesOf(title)));
    else changedIds.push(key.split(' ')[0]);
  }
  for (let start = 0; start < changedIds.length; start += TITLES_PER_READ) {
    const [{ read }] = await db
      .select({ read: sql<Record<string, TitleFacts> | null>`json_object_agg(${rowKey}, ${titleAsJson})` })
      .from(titles)
      .where(isAnyOf(titles.id, changedIds.slice(start, start + TITLES_PER_READ)));
    for (const [key, row] of Object.entries(read ?? {})) rows.set(key, { ...row, ...episodesOf(row) });
  }
  return rows;
}
