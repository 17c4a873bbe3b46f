import { chipsFor, type Opinions } from './chips.util.ts';
import type { Card } from '../../model/feed/feed.model.ts';
import { matchScore, traitPartsFor, trendPart } from './score.util.ts';
import type { CatalogTitle } from '../../model/titles/title.model.ts';
import { summarize } from '../../model/titles/title.util.ts';
import type { Catalog } from '../catalog/catalog.ts';
import { oncePer } from '../memo.ts';
import { poolOf } from './pool.ts';
import type { Trend } from './trends.ts';
import type { ViewerTaste } from './viewer-taste.ts';

/** For each member count, the share of titles that have fewer. */
export const percentilesOf = oncePer(
  ({ titles }: Catalog) =>
    new Map(titles.map(({ popularity }, index) => [popularity, (titles.length - 1 - index) / titles.length])),
);

const traitPartsOf = oncePer((viewer: ViewerTaste) => traitPartsFor(viewer.taste));

export function opinionsOf({ catalog, taste, favourites }: ViewerTaste): Opinions {
  return { taste, favourites, rarity: (factor, name) => poolOf(catalog).rarity(factor, name) };
}

/** Scores a title for a viewer, and says why. */
export function cardFor(title: CatalogTitle, viewer: ViewerTaste, trend: Trend, gems: number): Card {
  const viewers = trend.viewers.get(title.id) ?? 0;
  const { mostMembers } = poolOf(viewer.catalog).scale;
  const parts = {
    ...traitPartsOf(viewer)(title),
    regionalTrend: trendPart({
      members: title.popularity,
      mostMembers,
      viewers,
      mostViewers: trend.mostViewers,
    }),
  };
  const popularityPercentile = percentilesOf(viewer.catalog).get(title.popularity)!;
  return {
    title: summarize(title),
    score: matchScore(parts, popularityPercentile, gems),
    parts,
    popularityPercentile,
    chips: chipsFor(title, parts, opinionsOf(viewer), { region: trend.region, viewers }),
    communityScore: title.score,
  };
}
