import { setImmediate as breathe } from 'node:timers/promises';

import { getTableColumns, max, sql } from 'drizzle-orm';

import type { CatalogTitle } from '../../model/titles/title.model.ts';
import { isAnyOf } from '../db/any-of.ts';
import type { Db } from '../db/database.ts';
import { catalogVersion, episodes, titles, type TitleFacts } from './catalog.tables.ts';
import { Catalog } from './catalog.ts';

/** An episode with only a date has aired, at the earliest, when that day starts in Japan. */
const airsAt = sql<number>`(extract(epoch from coalesce(
  ${episodes.airsAt}, (${episodes.airDate}::timestamp - interval '9 hours') at time zone 'UTC')) * 1000)::float8`;

const TITLES_PER_READ = 1000;

/** PostgreSQL gives a row a new `xmin` whenever it is written. */
const rowKey = sql`${titles.id} || ' ' || xmin`;
const fields = Object.entries(getTableColumns(titles)).map(
  ([field, column]) => sql`${field}::text, ${column}`,
);
const asJson = sql`json_build_object(${sql.join(fields, sql`, `)})`;

/** Titles by row key. */
type Rows = Map<string, TitleFacts>;

/**
 * Reads only the titles that are not in `known` as they stand, a few at a time, so that a sync
 * does not hold up requests. One JSON value is read several times faster than a column at a time.
 */
async function readRows(db: Db, known: Rows): Promise<Rows> {
  const [{ keys }] = await db.select({ keys: sql<string[] | null>`json_agg(${rowKey})` }).from(titles);
  const rows: Rows = new Map();
  const changedIds: string[] = [];
  for (const key of keys ?? []) {
    const row = known.get(key);
    if (row) rows.set(key, row);
    else changedIds.push(key.split(' ')[0]);
  }
  for (let start = 0; start < changedIds.length; start += TITLES_PER_READ) {
    const [{ read }] = await db
      .select({ read: sql<Record<string, TitleFacts> | null>`json_object_agg(${rowKey}, ${asJson})` })
      .from(titles)
      .where(isAnyOf(titles.id, changedIds.slice(start, start + TITLES_PER_READ)));
    for (const [key, row] of Object.entries(read ?? {})) rows.set(key, row);
    await breathe();
  }
  return rows;
}

async function withEpisodes(db: Db, rows: Rows, now: Date): Promise<CatalogTitle[]> {
  const { titleId, number, isExpected } = episodes;
  const startsAt = sql<
    number | null
  >`min(${airsAt}) filter (where ${number} = 1 and ${episodes.airsAt} is not null)`;
  const listed = await db
    .select({ titleId, last: max(number), startsAt })
    .from(episodes)
    .groupBy(titleId);
  const listings = new Map(listed.map((row) => [row.titleId, row]));
  const unaired = await db
    .select({ titleId, number, airsAt, isExpected })
    .from(episodes)
    .where(sql`${airsAt} > ${now.getTime()}`)
    .orderBy(number);
  const scheduled = Map.groupBy(unaired, (row) => row.titleId);
  return [...rows.values()].map((title) => {
    const listing = listings.get(title.id);
    const start = title.status !== 'finished' && listing?.startsAt;
    return {
      ...title,
      startsAt: start ? new Date(start).toISOString() : undefined,
      lastListedEpisode: listing?.last ?? 0,
      scheduledEpisodes: scheduled.get(title.id) ?? [],
    };
  });
}

/** Holds the current snapshot of the catalogue. */
export class CatalogStore {
  current = new Catalog(0, []);
  readonly #db: Db;
  readonly #now: () => Date;
  #rows: Rows = new Map();
  #reading: Promise<unknown> = Promise.resolve();

  constructor(db: Db, now: () => Date) {
    this.#db = db;
    this.#now = now;
  }

  /** Reads the catalogue again if it has changed. Calls take turns, so a large one is read once. */
  refresh(): Promise<void> {
    const read = this.#reading.then(async () => {
      const [{ version } = { version: 0 }] = await this.#db.select().from(catalogVersion);
      if (version === this.current.version) return;
      this.#rows = await readRows(this.#db, this.#rows);
      this.current = new Catalog(version, await withEpisodes(this.#db, this.#rows, this.#now()));
    });
    this.#reading = read.catch(() => undefined);
    return read;
  }
}
