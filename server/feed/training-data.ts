import { setImmediate } from 'node:timers/promises';

import { and, asc, gt, inArray, ne, sql } from 'drizzle-orm';

import type { ListStatus } from '../../model/list/list.model.ts';
import { titleIdOf } from '../../model/titles/title.util.ts';
import { trainingLists } from '../catalog/catalog.tables.ts';
import type { Catalog } from '../catalog/catalog.ts';
import type { Db } from '../db/database.ts';
import { listEntries } from '../list/list.tables.ts';
import { profiles } from '../profile/profile.tables.ts';
import type { TrainingData } from './co-watch/fit.ts';
import { watchedOf, type ColumnFacts } from './co-watch/model.ts';
import { yearOf } from './quality.ts';
import { worldsOf } from './worlds.ts';

/** The model's size goes by the square of its columns, and its training time by the cube. */
const MAX_COLUMNS = 2000;
const MIN_COLUMN_VIEWERS = 8;
/** Counts of lists are kept in 16 bits. */
const MAX_LISTS = 65_000;
const MIN_LISTS = 50;
const LISTS_PER_QUERY = 100;

/** Title ids, each with its rating, or 0 for none. */
export type RatedList = [titleId: string, rating: number][];

/** Dropping a title without rating it is a poor rating. */
export const ratingOf = (status: ListStatus, rating: number | null): number =>
  rating ?? (status === 'dropped' ? 4 : 0);

async function* viewersLists(db: Db): AsyncGenerator<RatedList> {
  const { uid, titleId, status, rating } = listEntries;
  for (let last = ''; ;) {
    const page = await db
      .select({ uid: profiles.uid })
      .from(profiles)
      .where(gt(profiles.uid, last))
      .orderBy(asc(profiles.uid))
      .limit(LISTS_PER_QUERY);
    if (page.length === 0) return;
    const uids = page.map((profile) => profile.uid);
    const rows = await db
      .select({
        entries: sql<
          [string, ListStatus, number | null][]
        >`json_agg(json_build_array(${titleId}, ${status}, ${rating}))`,
      })
      .from(listEntries)
      .where(and(inArray(uid, uids), ne(status, 'planned')))
      .groupBy(uid);
    for (const { entries } of rows) yield entries.map(([id, state, given]) => [id, ratingOf(state, given)]);
    last = uids.at(-1)!;
    await setImmediate();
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
    await setImmediate();
  }
}

/** Our viewers' lists come first, so that they are the ones kept when there are too many. */
export async function* storedLists(db: Db): AsyncGenerator<RatedList> {
  yield* viewersLists(db);
  yield* loadedLists(db);
}

function factsOf(catalog: Catalog, world: number): ColumnFacts {
  const lead = worldsOf(catalog).leads[world];
  return [
    Math.log(1 + lead.popularity),
    lead.score ?? 7,
    Math.log(lead.episodeCount ?? 12),
    Math.log(catalog.franchise(catalog.placement(lead.id).franchiseId).length),
    yearOf(lead) ?? 2000,
  ];
}

/** Chooses the most-watched worlds as columns, and puts each list in their terms. Null if there is too little. */
export async function trainingDataOf(
  catalog: Catalog,
  source: AsyncIterable<RatedList>,
): Promise<TrainingData | null> {
  const worlds = worldsOf(catalog);
  const viewers = new Uint32Array(worlds.leads.length);
  const lists: { worlds: Uint32Array; ratings: Uint8Array }[] = [];
  for await (const entries of source) {
    const known = entries.filter(([titleId]) => catalog.find(titleId)?.adult === false);
    const listed = known.map(([titleId]) => worlds.of.get(titleId)!);
    const distinct = new Set(listed);
    if (distinct.size < 2) continue;
    for (const world of distinct) viewers[world]++;
    lists.push({
      worlds: new Uint32Array(listed),
      ratings: new Uint8Array(known.map(([, rating]) => rating)),
    });
    if (lists.length === MAX_LISTS) break;
  }
  const chosen = [...viewers.keys()]
    .filter((world) => viewers[world] >= MIN_COLUMN_VIEWERS)
    .sort((a, b) => viewers[b] - viewers[a])
    .slice(0, MAX_COLUMNS);
  if (lists.length < MIN_LISTS || chosen.length < 2) return null;

  const columns = new Map(chosen.map((world, column) => [world, column]));
  return {
    titleIds: chosen.map((world) => worlds.leads[world].id),
    facts: chosen.map((world) => factsOf(catalog, world)),
    lists: lists.map((list) =>
      watchedOf([...list.worlds].map((world, entry) => [columns.get(world), list.ratings[entry]])),
    ),
  };
}
