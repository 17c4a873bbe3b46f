import { asc, gt, ne, sql } from 'drizzle-orm';

import { titleIdOf } from '../../model/titles/title.util.ts';
import { trainingLists } from '../catalog/catalog.tables.ts';
import type { Catalog } from '../catalog/catalog.ts';
import type { Db } from '../db/database.ts';
import { eachEntry } from '../list/list.service.ts';
import { listEntries } from '../list/list.tables.ts';
import { profiles } from '../profile/profile.tables.ts';
import type { TrainingData } from './co-watch/fit.ts';
import { ratingOf } from './co-watch/model.ts';
import { yearOf } from './quality.ts';
import { worldsOf } from './worlds.ts';

/** Training reads no more than this. Counts of lists are kept in 16 bits. */
export const TRAINING_LIMITS = { lists: 50_000, ratings: 8_000_000 };
/** Small, since the embedded database serves nobody else during a query. */
const LISTS_PER_QUERY = 25;

/** Title ids, each with its rating, or 0 for none. */
export type RatedList = [titleId: string, rating: number][];

async function* viewersLists(db: Db): AsyncGenerator<RatedList> {
  const { titleId, status, rating } = listEntries;
  const begun = { columns: { titleId, status, rating }, where: ne(status, 'planned') };
  for (let last = ''; ;) {
    const page = await db
      .select({ uid: profiles.uid })
      .from(profiles)
      .where(gt(profiles.uid, last))
      .orderBy(asc(profiles.uid))
      .limit(LISTS_PER_QUERY);
    if (page.length === 0) return;
    for (const { uid } of page) {
      const list: RatedList = [];
      await eachEntry(db, uid, begun, (row) =>
        list.push([row.titleId, ratingOf(row.rating, row.status === 'dropped')]),
      );
      yield list;
      last = uid;
    }
  }
}

async function* loadedLists(db: Db): AsyncGenerator<RatedList> {
  const { rater } = trainingLists;
  for (let last = ''; ;) {
    const page = await db
      .select({
        rater,
        malIds: sql<number[]>`to_json(${trainingLists.malIds})`,
        ratings: sql<number[]>`to_json(${trainingLists.ratings})`,
      })
      .from(trainingLists)
      .where(gt(rater, last))
      .orderBy(asc(rater))
      .limit(LISTS_PER_QUERY);
    if (page.length === 0) return;
    for (const { malIds, ratings } of page)
      yield malIds.map((malId, index) => [titleIdOf(malId), ratings[index]]);
    last = page.at(-1)!.rater;
  }
}

/** Our viewers' lists come first, so that they are the ones kept when there are too many. */
export async function* storedLists(db: Db): AsyncGenerator<RatedList> {
  yield* viewersLists(db);
  yield* loadedLists(db);
}

/** Puts each list in terms of the catalogue's worlds. Adult titles, and those that it lacks, are left out. */
export async function trainingDataOf(
  catalog: Catalog,
  source: AsyncIterable<RatedList> | Iterable<RatedList>,
): Promise<TrainingData> {
  const { of: worldOf, leads } = worldsOf(catalog);
  // Memory is only taken up as far as these are filled.
  const [worlds, ratings] = [
    new Uint32Array(TRAINING_LIMITS.ratings),
    new Uint8Array(TRAINING_LIMITS.ratings),
  ];
  const [ends, horizons]: number[][] = [[], []];
  let end = 0;
  for await (const entries of source) {
    const best = new Map<number, number>();
    let horizon = 0;
    for (const [titleId, rating] of entries) {
      const title = catalog.find(titleId);
      if (!title || title.adult) continue;
      const world = worldOf.get(titleId)!;
      best.set(world, Math.max(rating, best.get(world) ?? 0));
      horizon = Math.max(horizon, yearOf(title) ?? 0);
    }
    if (best.size < 2) continue;
    if (ends.length === TRAINING_LIMITS.lists || end + best.size > worlds.length) break;
    for (const [world, rating] of best) {
      worlds[end] = world;
      ratings[end++] = rating;
    }
    ends.push(end);
    horizons.push(horizon);
  }
  return {
    titleIds: leads.map(({ id }) => id),
    years: leads.map((lead) => yearOf(lead) ?? 0),
    ends,
    horizons,
    worlds: worlds.subarray(0, end),
    ratings: ratings.subarray(0, end),
  };
}
