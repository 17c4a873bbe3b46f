import type { CatalogTitle } from '../../model/titles/title.model.ts';
import { catalogIndex } from '../catalog/catalog-index.ts';
import { isOfferable } from '../catalog/exclusions.util.ts';
import { eachOf } from '../steps.ts';

const POPULAR_TITLES = 30;

/** The best-known series to start with, shown before anything is typed. */
export const popularTitlesOf = catalogIndex((catalog): CatalogTitle[] =>
  catalog.titles
    .values()
    .filter((title) => isOfferable(title) && catalog.placement(title.id).isEntry)
    .take(POPULAR_TITLES)
    .toArray(),
);

/** Every genre that can be recommended, by the members of its titles. */
export const genresOf = catalogIndex(function* ({ titles }) {
  const members = new Map<string, number>();
  yield* eachOf(titles, (title) => {
    if (!isOfferable(title)) return;
    for (const genre of title.genres) members.set(genre, (members.get(genre) ?? 0) + title.popularity);
  });
  return [...members].sort(([, a], [, b]) => b - a).map(([genre]) => genre);
});
