// A viewer's taste is kept world by world, so a change to the list costs only the worlds that it touches.
import type { Favourites } from '../../model/profile/profile.model.ts';
import type { Catalog } from '../catalog/catalog.ts';
import { exposureOf, type History } from '../catalog/exclusions.util.ts';
import { atOnce, eachOf, type Steps } from '../steps.ts';
import { ratingOf } from './co-watch/model.ts';
import { byFactor, countRating, NO_FAVOURITES, weightsOf } from './taste.util.ts';
import type { Listing } from './viewer-list.ts';
import type { ListedTitle, Opinion, ViewerTaste } from './viewer-taste.ts';
import { worldsOf } from './worlds.ts';

/** All that a taste is made of. */
export interface ViewerFacts {
  /** Not copied, so an earlier taste's statuses follow later changes. */
  listings: ReadonlyMap<string, Listing>;
  dismissed: string[];
  favourites: Favourites;
}

const bestRatedFirst = (a: ListedTitle, b: ListedTitle): number =>
  (b.rating ?? 0) - (a.rating ?? 0) ||
  b.title.popularity - a.title.popularity ||
  a.title.malId - b.title.malId;

function opinionOf(entries: ListedTitle[]): Opinion | undefined {
  let opinion: Opinion | undefined;
  for (const { title, status, rating: given } of entries) {
    if (title.adult) continue;
    const rating = ratingOf(given, status === 'dropped');
    opinion ??= { rating, title, isBegun: false };
    const best = opinion.title;
    if ((rating - opinion.rating || title.popularity - best.popularity || best.malId - title.malId) > 0)
      Object.assign(opinion, { rating, title });
    opinion.isBegun ||= status !== 'planned';
  }
  return opinion;
}

export const noTaste = (catalog: Catalog): ViewerTaste => ({
  catalog,
  entries: [],
  opinions: new Map(),
  begunCount: 0,
  favourites: NO_FAVOURITES,
  ratings: byFactor(() => new Map()),
  taste: byFactor(() => new Map()),
  dismissed: [],
  history: exposureOf([], () => undefined),
});

const statusesIn = (listings: ViewerFacts['listings']): History['statuses'] => ({
  get: (titleId) => listings.get(titleId)?.status,
  *[Symbol.iterator]() {
    for (const { titleId, status } of listings.values()) yield [titleId, status];
  },
});

/** Takes some worlds out of a taste that is being made. */
function* forget(viewer: ViewerTaste, entries: ListedTitle[]): Steps<void> {
  const { catalog, opinions, ratings, history } = viewer;
  yield* eachOf(entries, (entry) => {
    const { title, world } = entry;
    const placement = catalog.placement(title.id);
    countRating(ratings, entry, -1);
    for (const id of [title.id, ...placement.standsFor]) history.passed.delete(id);
    history.refusedFranchises.delete(placement.franchiseId);
    if (opinions.get(world)?.isBegun) viewer.begunCount--;
    opinions.delete(world);
  });
}

function expose({ catalog, history }: ViewerTaste, listings: Listing[], dismissed?: string[]): void {
  const { passed, refusedFranchises } = exposureOf(listings, (id) => catalog.placements.get(id), dismissed);
  for (const titleId of passed) history.passed.add(titleId);
  for (const franchiseId of refusedFranchises) history.refusedFranchises.add(franchiseId);
}

/** Adds all of one world to a taste that is being made, but for the entries, which it returns. */
function learn(viewer: ViewerTaste, world: number, listings: Listing[]): ListedTitle[] {
  const { catalog, ratings } = viewer;
  const entries = listings.map(({ titleId, status, rating, progress, furthest, onHold }) => ({
    title: catalog.title(titleId),
    world,
    status,
    rating,
    progress,
    furthest,
    onHold,
  }));
  for (const entry of entries) countRating(ratings, entry, 1);
  expose(viewer, listings);
  const opinion = opinionOf(entries);
  if (opinion) viewer.opinions.set(world, opinion);
  if (opinion?.isBegun) viewer.begunCount++;
  return entries;
}

/** Merges two lists that are in order, looking at few entries of the first. */
function merged(many: ListedTitle[], few: ListedTitle[]): ListedTitle[] {
  const all: ListedTitle[] = [];
  let taken = 0;
  for (const entry of few) {
    let [low, high] = [taken, many.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (bestRatedFirst(many[middle], entry) < 0) low = middle + 1;
      else high = middle;
    }
    while (taken < low) all.push(many[taken++]);
    all.push(entry);
  }
  return all.concat(many.slice(taken));
}

/** The taste of `facts`, made from one whose list differed only in the `changed` titles. */
export function* reviseTaste(known: ViewerTaste, facts: ViewerFacts, changed: string[]): Steps<ViewerTaste> {
  const { catalog, history } = known;
  const { listings, dismissed, favourites } = facts;
  const worlds = worldsOf(catalog).of;
  const stillDismissed = new Set(dismissed);
  const takenBack = known.dismissed.filter((titleId) => !stillDismissed.has(titleId));
  const touched = new Map<number, Listing[]>();
  const named = new Set([...changed, ...takenBack]);
  yield* eachOf(named, (titleId) => {
    const [world, listing] = [worlds.get(titleId), listings.get(titleId)];
    if (world === undefined) return;
    if (!touched.has(world)) touched.set(world, []);
    if (listing) touched.get(world)!.push(listing);
  });

  const [kept, stale]: ListedTitle[][] = [[], []];
  yield* eachOf(known.entries, (entry) => {
    const together = touched.get(entry.world);
    (together ? stale : kept).push(entry);
    if (together && !named.has(entry.title.id)) together.push(listings.get(entry.title.id)!);
  });
  const opinions = new Map(known.opinions);
  yield;
  const passed = new Set(history.passed);
  yield;
  const viewer: ViewerTaste = {
    ...{ ...known, favourites, dismissed, opinions },
    ratings: byFactor((factor) => new Map(known.ratings[factor])),
    history: {
      statuses: statusesIn(listings),
      passed,
      refusedFranchises: new Set(history.refusedFranchises),
    },
  };
  yield;
  yield* forget(viewer, stale);
  for (const titleId of takenBack)
    if (catalog.find(titleId))
      viewer.history.refusedFranchises.delete(catalog.placement(titleId).franchiseId);
  const fresh: ListedTitle[] = [];
  yield* eachOf(touched, ([world, together]) => fresh.push(...learn(viewer, world, together)));
  expose(viewer, [], dismissed);
  viewer.entries = merged(kept, fresh.sort(bestRatedFirst));
  yield;
  viewer.taste = weightsOf(viewer.ratings, favourites);
  return viewer;
}

export function describeViewer(
  catalog: Catalog,
  list: Listing[],
  favourites: Favourites,
  dismissed: string[] = [],
): ViewerTaste {
  const listings = new Map(list.map((listing) => [listing.titleId, listing]));
  return atOnce(reviseTaste(noTaste(catalog), { listings, dismissed, favourites }, [...listings.keys()]));
}
