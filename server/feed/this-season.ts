import { seasonAt, seasonOf, shiftSeason, type AnimeSeason } from '../../model/seasons/anime-season.util.ts';
import type { CatalogTitle } from '../../model/titles/title.model.ts';
import { catalogIndex } from '../catalog/catalog-index.ts';
import type { Catalog } from '../catalog/catalog.ts';
import { isSuggestible } from '../catalog/exclusions.util.ts';
import type { Sources } from './cards.ts';
import type { PageRequest } from './page.ts';
import { poolOf } from './pool.ts';
import { meetsQualityFloor } from './quality.ts';
import { matchFor } from './ranking/match.ts';
import { eachOf } from '../steps.ts';

/** A story rated below this is not pressed on the viewer. */
const MIN_RATING = 5;

const keyOf = ({ year, season }: AnimeSeason): string => `${season} ${year}`;

const premieresOf = catalogIndex(function* (catalog: Catalog) {
  const bySeason = new Map<string, CatalogTitle[]>();
  yield* eachOf(catalog.titles, (title) => {
    const season = seasonOf(title.startDate);
    if (!season || title.format === 'special') return;
    const key = keyOf(season);
    (bySeason.get(key) ?? bySeason.set(key, []).get(key)!).push(title);
  });
  return (season: AnimeSeason): CatalogTitle[] => bySeason.get(keyOf(season)) ?? [];
});

/**
 * This season's premieres that suit the viewer best, new seasons of their own shows included. In a season's
 * first days little has aired, so last season's titles that are still on the air follow.
 */
export function shortlistOfSeason({ viewer, model }: Sources, request: PageRequest): CatalogTitle[] {
  const { catalog, history, opinions } = viewer;
  const { now, limit, accept } = request;
  const [pool, match] = [poolOf(catalog), matchFor(viewer, model)];
  const isOpen = (title: CatalogTitle): boolean => {
    const placement = catalog.placement(title.id);
    const opinion = opinions.get(pool.described(title).world);
    return (
      (placement.isEntry || (placement.role === 'main' && !!opinion?.isBegun)) &&
      (opinion?.rating || MIN_RATING) >= MIN_RATING &&
      meetsQualityFloor(title, pool.scale) &&
      isSuggestible(title, placement, history, now) &&
      (accept?.(title) ?? true)
    );
  };
  const bestOf = (titles: CatalogTitle[]): CatalogTitle[] =>
    titles
      .filter(isOpen)
      .map((title) => ({ title, chance: match.of(title) }))
      .sort((a, b) => b.chance - a.chance)
      .map(({ title }) => title);

  const premieres = premieresOf(catalog);
  const continuing = premieres(shiftSeason(seasonAt(now), -1)).filter(({ status }) => status === 'airing');
  const titles = [...bestOf(premieres(seasonAt(now))), ...bestOf(continuing)];
  const byFranchise = Map.groupBy(titles, ({ id }) => catalog.placement(id).franchiseId);
  return [...byFranchise.values()].slice(0, limit).map(([first]) => first);
}
