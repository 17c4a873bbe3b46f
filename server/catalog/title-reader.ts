import { isDeepStrictEqual } from 'node:util';

import { and, between, getTableColumns, gt, max, sql } from 'drizzle-orm';

import type { CatalogTitle } from '../../model/titles/title.model.ts';
import { isAnyOf } from '../db/any-of.ts';
import type { Db } from '../db/database.ts';
import { episodes, titles, type TitleFacts } from './catalog.tables.ts';

/** The embedded database serves nobody else during a read. */
const TITLES_PER_READ = 250;
/** At the start nobody waits, and fewer reads are quicker. */
const TITLES_PER_FIRST_READ = 2000;

/** An episode with only a date has aired, at the earliest, when that day starts in Japan. */
const airsAt = sql<number>`(extract(epoch from coalesce(
  ${episodes.airsAt}, (${episodes.airDate}::timestamp - interval '9 hours') at time zone 'UTC')) * 1000)::float8`;

/** PostgreSQL gives a row a new `xmin` whenever it is written. */
const rowKey = sql`${titles.id} || ' ' || xmin`;
const fields = sql.join(
  Object.entries(getTableColumns(titles)).map(
    ([field, column]) => sql`${column} as ${sql.identifier(field)}`,
  ),
  sql`, `,
);

/** The stored facts of those of the titles that there are, by row key. */
export async function readFacts(db: Db, ids: string[]): Promise<[string, TitleFacts][]> {
  if (ids.length === 0) return [];
  // A JSON value for each row is parsed while the database makes the next, and faster than its columns would be.
  const { rows } = await db.execute<{ key: string; facts: TitleFacts }>(
    sql`select ${rowKey} as key, to_json(facts) as facts from ${titles}, lateral (select ${fields}) as facts
      where ${isAnyOf(titles.id, ids)}`,
  );
  return rows.map(({ key, facts }) => [key, facts]);
}

type EpisodeFacts = Pick<CatalogTitle, 'startsAt' | 'lastListedEpisode' | 'scheduledEpisodes'>;

/** Titles by row key. */
export type TitleRows = Map<string, CatalogTitle>;

async function readEpisodeFacts(
  db: Db,
  [firstId, lastId]: [string, string],
  now: Date,
): Promise<(title: Pick<TitleFacts, 'id' | 'status'>) => EpisodeFacts> {
  const { titleId, number, isExpected } = episodes;
  const isInRange = between(titleId, firstId, lastId);
  const hasTime = sql`${number} = 1 and ${episodes.airsAt} is not null`;
  const listed = await db
    .select({
      titleId,
      last: max(number),
      startsAt: sql<number | null>`min(${airsAt}) filter (where ${hasTime})`,
    })
    .from(episodes)
    .where(isInRange)
    .groupBy(titleId);
  const listings = new Map(listed.map((row) => [row.titleId, row]));
  const unaired = await db
    .select({ titleId, number, airsAt, isExpected })
    .from(episodes)
    .where(and(isInRange, sql`${airsAt} > ${now.getTime()}`))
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

const idOf = (key: string): string => key.slice(0, key.lastIndexOf(' '));

async function keysAfter(db: Db, id: string, limit: number): Promise<string[]> {
  const page = db
    .select({ id: titles.id, key: rowKey.as('key') })
    .from(titles)
    .where(gt(titles.id, id))
    .orderBy(titles.id)
    .limit(limit)
    .as('page');
  const [{ keys }] = await db
    .select({ keys: sql<string[] | null>`json_agg(${page.key} order by ${page.id})` })
    .from(page);
  return keys ?? [];
}

/**
 * Reads only the titles that are not in `known` as they stand, a few at a time, so that a sync does not
 * hold up requests. A title that has not changed stays the same object.
 */
export async function readTitles(db: Db, known: TitleRows, now: Date): Promise<TitleRows> {
  const rows: TitleRows = new Map();
  const limit = known.size > 0 ? TITLES_PER_READ : TITLES_PER_FIRST_READ;
  for (let keys = await keysAfter(db, '', limit); keys.length > 0;) {
    const range: [string, string] = [idOf(keys[0]), idOf(keys.at(-1)!)];
    const [episodesOf, changed, nextKeys] = await Promise.all([
      readEpisodeFacts(db, range, now),
      readFacts(db, keys.filter((key) => !known.has(key)).map(idOf)),
      keysAfter(db, range[1], limit),
    ]);
    for (const key of keys) {
      const title = known.get(key);
      if (title) rows.set(key, withEpisodes(title, episodesOf(title)));
    }
    for (const [key, row] of changed) rows.set(key, Object.assign(row, episodesOf(row)));
    keys = nextKeys;
  }
  return rows;
}
