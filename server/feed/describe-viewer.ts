// A viewer's taste is kept world by world, so a change to the list costs only the worlds that it touches.
import type { Favourites } from '../../model/profile/profile.model.ts';
import type { Catalog } from '../catalog/catalog.ts';
import { exposureOf } from '../catalog/exclusions.util.ts';
import { atOnce, eachOf, type Steps } from '../steps.ts';
import { ratingOf } from './co-watch/model.ts';
import { byFactor, countRating, NO_FAVOURITES, weightsOf } from './taste.util.ts';
import type { Listing } from './viewer-list.ts';
import type { ListedTitle, Opinion, ViewerTaste } from './viewer-taste.ts';
import { worldsOf } from './worlds.ts';

/** All that a taste is made of. */
export interface ViewerFacts {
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

/** Takes some worlds out of a taste that is being made. */
function* forget(viewer: ViewerTaste, entries: ListedTitle[]): Steps<void> {
  const { opinions, ratings, history } = viewer;
  yield* eachOf(entries, (entry) => {
    const { title, world, placement } = entry;
    countRating(ratings, entry, -1);
    history.statuses.delete(title.id);
    for (const id of [title.id, ...placement.standsFor]) history.passed.delete(id);
    history.refusedFranchises.delete(placement.franchiseId);
    if (opinions.get(world)?.isBegun) viewer.begunCount--;
    opinions.delete(world);
  });
}

/** Adds all of one world to a taste that is being made. */
function learn(viewer: ViewerTaste, world: number, listings: Listing[]): void {
  const { catalog, ratings, history } = viewer;
  const entries = listings.map(({ titleId, status, rating }) => {
    return { title: catalog.title(titleId), placement: catalog.placement(titleId), world, status, rating };
  });
  for (const entry of entries) {
    countRating(ratings, entry, 1);
    viewer.entries.push(entry);
  }
  exposureOf(listings, (titleId) => catalog.placement(titleId), [], history);
  const opinion = opinionOf(entries);
  if (opinion) viewer.opinions.set(world, opinion);
  if (opinion?.isBegun) viewer.begunCount++;
}

/** The taste of `facts`, made from one whose list differed only in the `changed` titles. `known` stays as it is. */
export function* reviseTaste(known: ViewerTaste, facts: ViewerFacts, changed: string[]): Steps<ViewerTaste> {
  const { catalog, history } = known;
  const { listings, dismissed, favourites } = facts;
  const worlds = worldsOf(catalog).of;
  const stillDismissed = new Set(dismissed);
  const takenBack = known.dismissed.filter((titleId) => !stillDismissed.has(titleId));
  const touched = new Map<number, Listing[]>();
  const named = new Set([...changed, ...takenBack]);
  yield* eachOf([...named], (titleId) => {
    const [world, listing] = [worlds.get(titleId), listings.get(titleId)];
    if (world === undefined) return;
    if (!touched.has(world)) touched.set(world, []);
    if (listing) touched.get(world)!.push(listing);
  });

  const [kept, stale]: ListedTitle[][] = [[], []];
  for (const entry of known.entries) {
    const together = touched.get(entry.world);
    (together ? stale : kept).push(entry);
    if (together && !named.has(entry.title.id)) together.push(listings.get(entry.title.id)!);
  }
  yield;
  const statuses = new Map(history.statuses);
  yield;
  const viewer: ViewerTaste = {
    ...{ ...known, entries: kept, favourites, dismissed },
    opinions: new Map(known.opinions),
    ratings: byFactor((factor) => new Map(known.ratings[factor])),
    history: {
      statuses,
      passed: new Set(history.passed),
      refusedFranchises: new Set(history.refusedFranchises),
    },
  };
  yield;
  yield* forget(viewer, stale);
  for (const titleId of takenBack)
    if (catalog.find(titleId))
      viewer.history.refusedFranchises.delete(catalog.placement(titleId).franchiseId);
  yield* eachOf([...touched], ([world, together]) => learn(viewer, world, together));
  exposureOf([], (titleId) => catalog.placements.get(titleId), dismissed, viewer.history);
  // What was kept is in order already, which the sort makes use of.
  viewer.entries.sort(bestRatedFirst);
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
