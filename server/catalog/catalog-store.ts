import { max, sql } from 'drizzle-orm';

import type { CatalogTitle } from '../../model/title.model.ts';
import type { Db } from '../db/database.ts';
import { catalogVersion, episodes, titles } from './catalog.tables.ts';
import { Catalog } from './catalog.ts';

/** An episode with only a date has aired, at the earliest, when that day starts in Japan. */
const airsAt = sql<number>`(extract(epoch from coalesce(
  ${episodes.airsAt}, (${episodes.airDate}::timestamp - interval '9 hours') at time zone 'UTC')) * 1000)::float8`;

async function readTitles(db: Db, now: Date): Promise<CatalogTitle[]> {
  const { titleId, number } = episodes;
  const listed = await db
    .select({ titleId, last: max(number) })
    .from(episodes)
    .groupBy(titleId);
  const lastListed = new Map(listed.map((row) => [row.titleId, row.last]));
  const unaired = await db
    .select({ titleId, number, airsAt })
    .from(episodes)
    .where(sql`${airsAt} > ${now.getTime()}`)
    .orderBy(number);
  const scheduled = Map.groupBy(unaired, (row) => row.titleId);
  return (await db.select().from(titles)).map((title) => ({
    ...title,
    lastListedEpisode: lastListed.get(title.id) ?? 0,
    scheduledEpisodes: scheduled.get(title.id) ?? [],
  }));
}

/** Holds the current snapshot of the catalogue. */
export class CatalogStore {
  current = new Catalog(0, []);
  readonly #db: Db;
  readonly #now: () => Date;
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
      this.current = new Catalog(version, await readTitles(this.#db, this.#now()));
    });
    this.#reading = read.catch(() => undefined);
    return read;
  }
}
