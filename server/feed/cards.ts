import type { Card, Parts } from '../../model/feed/feed.model.ts';
import type { CatalogTitle } from '../../model/titles/title.model.ts';
import { summarize } from '../../model/titles/title.util.ts';
import type { Catalog } from '../catalog/catalog.ts';
import { oncePer } from '../memo.ts';
import { chipsFor, type Likings } from './chips.util.ts';
import type { CoWatchModel } from './co-watch/model.ts';
import { becauseOf } from './evidence.ts';
import { poolOf, type Pool } from './pool.ts';
import { matchScore, traitPartsFor, trendPart } from './score.util.ts';
import type { Trend } from './trends.ts';
import type { ViewerTaste } from './viewer-taste.ts';

/** What a viewer's suggestions are made from. */
export interface Sources {
  viewer: ViewerTaste;
  model: CoWatchModel | undefined;
  trend: Trend;
}

/** The share of titles that have fewer members. */
export function percentileOf({ titles }: Catalog, members: number): number {
  let [low, high] = [0, titles.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (titles[middle].popularity < members) high = middle;
    else low = middle + 1;
  }
  return (titles.length - low) / titles.length;
}

const traitPartsOf = oncePer((viewer: ViewerTaste) => traitPartsFor(viewer.taste));
const popularAboveIn = oncePer((pool: Pool) => pool.popularAbove);

export function likingsOf({ catalog, ratings, taste, favourites }: ViewerTaste): Likings {
  return { ratings, taste, favourites, rarity: (factor, name) => poolOf(catalog).rarity(factor, name) };
}

export function partsOf(title: CatalogTitle, { viewer, trend }: Sources): Parts {
  const pool = poolOf(viewer.catalog);
  const regionalTrend = trendPart({
    members: title.popularity,
    mostMembers: pool.scale.mostMembers,
    popularAbove: popularAboveIn(pool),
    viewers: trend.viewers.get(title.id) ?? 0,
    mostViewers: trend.mostViewers,
  });
  return { ...traitPartsOf(viewer)(title), regionalTrend };
}

/** Scores a title for a viewer, and says why. */
export function cardFor(title: CatalogTitle, sources: Sources, gems: number): Omit<Card, 'premise'> {
  const { viewer, model, trend } = sources;
  const parts = partsOf(title, sources);
  const popularityPercentile = percentileOf(viewer.catalog, title.popularity);
  const viewers = trend.viewers.get(title.id) ?? 0;
  return {
    title: summarize(title),
    score: matchScore(parts, popularityPercentile, gems),
    parts,
    popularityPercentile,
    chips: chipsFor(title, parts, likingsOf(viewer), { region: trend.region, viewers }),
    communityScore: title.score,
    because: becauseOf(viewer, poolOf(viewer.catalog).described(title), model),
  };
}
