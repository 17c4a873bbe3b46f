import { TRAIT_FACTORS, type TraitFactor } from '../../model/feed/feed.model.ts';
import type { Favourites } from '../../model/profile/profile.model.ts';
import type { CatalogTitle } from '../../model/titles/title.model.ts';

const LEAD_ACTORS = 5;

export type TitleTraits = Pick<CatalogTitle, 'genres' | 'studios' | 'voiceActors'>;

/** A weight for each genre, studio and voice actor that the viewer has an opinion of. */
export type Taste = Record<TraitFactor, Map<string, number>>;

export const NO_FAVOURITES: Favourites = { genre: [], studio: [], voiceActor: [] };

export const byFactor = <Value>(make: (factor: TraitFactor) => Value): Record<TraitFactor, Value> => ({
  genre: make('genre'),
  studio: make('studio'),
  voiceActor: make('voiceActor'),
});

const distinct = (names: string[]): string[] => names.filter((name, index) => names.indexOf(name) === index);

const knownTraits = new WeakMap<TitleTraits, Record<TraitFactor, string[]>>();

/** The names that a title counts toward, each once. */
export function traitsOf(title: TitleTraits): Record<TraitFactor, string[]> {
  let traits = knownTraits.get(title);
  if (!traits) {
    traits = {
      genre: distinct(title.genres),
      studio: distinct(title.studios),
      voiceActor: distinct(title.voiceActors.slice(0, LEAD_ACTORS)),
    };
    knownTraits.set(title, traits);
  }
  return traits;
}

/** For each name, the sum and the number of the ratings of titles that have it. */
export type Ratings = Record<TraitFactor, Map<string, { sum: number; count: number }>>;
interface Rated {
  title: TitleTraits;
  rating: number | null;
}

/** Counts a rating in, or out again. Each tally is replaced, so a copy of the maps is a copy of all. */
export function countRating(ratings: Ratings, { title, rating }: Rated, times: 1 | -1): void {
  if (rating === null) return;
  const traits = traitsOf(title);
  for (const factor of TRAIT_FACTORS) {
    for (const name of traits[factor]) {
      const before = ratings[factor].get(name);
      const count = (before?.count ?? 0) + times;
      if (count) ratings[factor].set(name, { sum: (before?.sum ?? 0) + times * rating, count });
      else ratings[factor].delete(name);
    }
  }
}

export function ratingsByTrait(entries: Iterable<Rated>): Ratings {
  const ratings: Ratings = byFactor(() => new Map());
  for (const entry of entries) countRating(ratings, entry, 1);
  return ratings;
}

/** A rating of r adds (r − 5.5) / 4.5 to each of its title's traits, and a favourite adds 1. */
export function weightsOf(ratings: Ratings, favourites: Favourites): Taste {
  return byFactor((factor) => {
    const weights = new Map(favourites[factor].map((name) => [name, 1]));
    // Summed before dividing: halves add exactly, so ratings that cancel leave 0 and not a rounding error.
    for (const [name, { sum, count }] of ratings[factor])
      weights.set(name, (sum - 5.5 * count + (weights.has(name) ? 4.5 : 0)) / 4.5);
    return weights;
  });
}

export const tasteWeights = (entries: Iterable<Rated>, favourites: Favourites = NO_FAVOURITES): Taste =>
  weightsOf(ratingsByTrait(entries), favourites);
