import { isOfferable } from '../catalog/exclusions.util.ts';
import type { CatalogTitle } from '../../model/titles/title.model.ts';
import type { Catalog } from '../catalog/catalog.ts';
import { oncePer } from '../memo.ts';

const POPULAR_TITLES = 30;

/** The best-known series to start with, shown before anything is typed. */
export const popularTitlesOf: (catalog: Catalog) => CatalogTitle[] = oncePer((catalog: Catalog) =>
  catalog.titles
    .filter((title) => isOfferable(title) && catalog.placement(title.id).isEntry)
    .slice(0, POPULAR_TITLES),
);

/** Every genre that can be recommended, by the members of its titles. */
export const genresOf: (catalog: Catalog) => string[] = oncePer((catalog: Catalog) => {
  const members = new Map<string, number>();
  for (const { genres, popularity } of catalog.titles.filter(isOfferable)) {
    for (const genre of genres) members.set(genre, (members.get(genre) ?? 0) + popularity);
  }
  return [...members].sort(([, a], [, b]) => b - a).map(([genre]) => genre);
});
