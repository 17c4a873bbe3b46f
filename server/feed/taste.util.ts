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
type Rated = Iterable<{ title: TitleTraits; rating: number | null }>;

export function ratingsByTrait(entries: Rated): Ratings {
  const ratings: Ratings = byFactor(() => new Map());
  for (const { title, rating } of entries) {
    if (rating === null) continue;
    const traits = traitsOf(title);
    for (const factor of TRAIT_FACTORS) {
      for (const name of traits[factor]) {
        let tally = ratings[factor].get(name);
        if (!tally) ratings[factor].set(name, (tally = { sum: 0, count: 0 }));
        tally.sum += rating;
        tally.count++;
      }
    }
  }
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

export const tasteWeights = (entries: Rated, favourites: Favourites = NO_FAVOURITES): Taste =>
  weightsOf(ratingsByTrait(entries), favourites);
