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

/** A rating of r adds (r − 5.5) / 4.5 to each of its title's traits, and a favourite adds 1. */
export function tasteWeights(
  entries: Iterable<{ title: TitleTraits; rating: number | null }>,
  favourites: Favourites = NO_FAVOURITES,
): Taste {
  // Summed before dividing: halves add exactly, so ratings that cancel leave 0 and not a rounding error.
  const taste = byFactor((factor) => new Map(favourites[factor].map((name) => [name, 4.5])));
  for (const { title, rating } of entries) {
    if (rating === null) continue;
    const traits = traitsOf(title);
    for (const factor of TRAIT_FACTORS) {
      const sums = taste[factor];
      for (const name of traits[factor]) sums.set(name, (sums.get(name) ?? 0) + rating - 5.5);
    }
  }
  for (const sums of Object.values(taste)) sums.forEach((sum, name) => sums.set(name, sum / 4.5));
  return taste;
}
