import { isOfferable } from '../catalog/exclusions.util.ts';
import { TRAIT_FACTORS, type TraitFactor } from '../../model/feed/feed.model.ts';
import type { Favourites } from '../../model/profile/profile.model.ts';
import {
  LOVED_RATING,
  MAX_LOVED,
  MAX_SHARED,
  TOP_TASTES,
  type CardSnapshot,
} from '../../model/taste-card/taste-card.model.ts';
import { localDay, shiftDay } from '../../model/time/local-day.util.ts';
import { byFactor, countRating, ratingsByTrait, weightsOf, type Taste } from '../feed/taste.util.ts';
import { eachOf, type Steps } from '../steps.ts';
import type { CatalogTitle, PlacementOf } from '../../model/titles/title.model.ts';

interface Rated {
  title: CatalogTitle;
  rating: number | null;
}

/** Names with their weights. */
export type Weights = Record<TraitFactor, Iterable<[string, number]>>;

/** The positive weights, best liked first. Adult titles count toward none. */
export function* likingsOf(entries: readonly Rated[], favourites: Favourites): Steps<Taste> {
  const ratings = ratingsByTrait([]);
  yield* eachOf(entries, (entry) => entry.title.adult || countRating(ratings, entry, 1));
  const taste = weightsOf(ratings, favourites);
  yield;
  return byFactor((factor) => {
    const liked = [...taste[factor]].filter(([, weight]) => weight > 0);
    return new Map(liked.sort(([a, weightOfA], [b, weightOfB]) => weightOfB - weightOfA || (a < b ? -1 : 1)));
  });
}

export const likesAnything = (likings: Taste): boolean =>
  TRAIT_FACTORS.some((factor) => likings[factor].size);

export const topTastes = (likings: Taste): CardSnapshot['top'] =>
  byFactor((factor) => [...likings[factor].keys()].slice(0, TOP_TASTES));

export const likedNames = ({ genre, studio }: Taste): NonNullable<CardSnapshot['liked']> => ({
  genre: [...genre.keys()],
  studio: [...studio.keys()],
});

/** The names in both lists, which are best first. What both put high comes first. */
export function sharedNames(mine: string[], theirs: string[]): string[] {
  const myPlaces = new Map(mine.map((name, place) => [name, place]));
  return theirs
    .flatMap((name, place) =>
      myPlaces.has(name) ? { name, place: Math.max(place, myPlaces.get(name)!) } : [],
    )
    .sort((a, b) => a.place - b.place)
    .slice(0, MAX_SHARED)
    .map(({ name }) => name);
}

const FRESH_DAYS = 30;

export const isOld = ({ madeOn }: CardSnapshot, now: Date): boolean =>
  !madeOn || shiftDay(madeOn, FRESH_DAYS) < localDay(now, 'UTC');

/** The cosine of two viewers' positive weights, from 0 to 1. */
export function tasteOverlap(mine: Taste, theirs: Weights): number {
  let [product, mySquares, theirSquares] = [0, 0, 0];
  for (const factor of TRAIT_FACTORS) {
    for (const weight of mine[factor].values()) mySquares += weight ** 2;
    for (const [name, weight] of theirs[factor]) {
      theirSquares += weight ** 2;
      product += weight * (mine[factor].get(name) ?? 0);
    }
  }
  return product && Math.min(1, product / Math.sqrt(mySquares * theirSquares));
}

/** Keeps each franchise's first title. */
export function onePerFranchise(titles: readonly CatalogTitle[], placementOf: PlacementOf): CatalogTitle[] {
  const firsts = new Map<string, CatalogTitle>();
  for (const title of titles) {
    const { franchiseId } = placementOf(title.id);
    if (!firsts.has(franchiseId)) firsts.set(franchiseId, title);
  }
  return [...firsts.values()];
}

/**
 * The best-rated titles. One place to start from each franchise comes before any sequel, so that the
 * seasons of one favourite cannot fill the card with titles that a friend may not be offered.
 */
export function* lovedTitles(entries: readonly Rated[], placementOf: PlacementOf): Steps<CatalogTitle[]> {
  const loved: { title: CatalogTitle; rating: number; score: number; malId: number }[] = [];
  yield* eachOf(entries, ({ title, rating }) => {
    if (rating && rating >= LOVED_RATING && isOfferable(title))
      loved.push({ title, rating, score: title.score ?? 0, malId: title.malId });
  });
  loved.sort((a, b) => b.rating - a.rating || b.score - a.score || a.malId - b.malId);
  yield;
  const starts = new Map<string, CatalogTitle>();
  for (const { title } of loved) {
    const { role, requires, franchiseId } = placementOf(title.id);
    if (role === 'main' && !requires.length && !starts.has(franchiseId)) starts.set(franchiseId, title);
    if (starts.size === MAX_LOVED) break;
  }
  const best = loved.slice(0, MAX_LOVED).map(({ title }) => title);
  return [...new Set([...starts.values(), ...best])].slice(0, MAX_LOVED);
}
