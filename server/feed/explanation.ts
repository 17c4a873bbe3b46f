import { likedTraits } from './chips.util.ts';
import type { Explanation, Reason, TraitFactor } from '../../model/feed/feed.model.ts';
import { byFactor, traitsOf } from './taste.util.ts';
import type { Context } from '../context.ts';
import type { Viewer } from '../profile/profile.tables.ts';
import { cardFor, opinionsOf } from './cards.ts';
import { coWatchOf } from './co-watch-ranking.ts';
import { currentModel } from './model-store.ts';
import { trendOf } from './trends.ts';
import { viewerTasteOf, type ViewerTaste } from './viewer-taste.ts';
import { worldsOf } from './worlds.ts';

const MAX_SHOWN = 3;
/** The lowest rating that adds to a weight. */
const POSITIVE_RATING = 6;

function reasonFor(viewer: ViewerTaste, factor: TraitFactor, value: string): Reason {
  const titles = viewer.entries
    .filter(({ title }) => !title.adult && traitsOf(title)[factor].includes(value))
    .map(({ title, world, rating }) => ({ title, world, rating: rating ?? 0 }))
    .filter(({ rating }) => rating >= POSITIVE_RATING)
    .sort((a, b) => b.rating - a.rating || b.title.popularity - a.title.popularity);
  // Three seasons of one show would be one piece of evidence told three times.
  const distinct = [...Map.groupBy(titles, ({ world }) => world).values()].slice(0, MAX_SHOWN);
  return {
    value,
    isFavourite: viewer.favourites[factor].includes(value),
    titles: distinct.map(([{ title, rating }]) => ({ id: title.id, name: title.name, rating })),
  };
}

/** A title's four parts, and the viewer's own titles behind each. */
export async function explain(ctx: Context, profile: Viewer, titleId: string): Promise<Explanation> {
  const [viewer, model, trend] = await Promise.all([
    viewerTasteOf(ctx, profile),
    currentModel(ctx),
    trendOf(ctx, profile.region),
  ]);
  const title = viewer.catalog.title(titleId);
  const { parts } = cardFor(title, viewer, trend, 0);
  const world = worldsOf(viewer.catalog).of.get(title.id)!;
  const alsoLiked = model ? coWatchOf(model, viewer.catalog).alsoLiked(viewer, world) : [];
  return {
    parts,
    reasons: byFactor((factor) => {
      const values = parts[factor] > 0 ? likedTraits(title, factor, opinionsOf(viewer)) : [];
      return values.slice(0, MAX_SHOWN).map((value) => reasonFor(viewer, factor, value));
    }),
    regionalViewers: trend.viewers.get(title.id) ?? 0,
    alsoLiked: alsoLiked
      .slice(0, MAX_SHOWN)
      .map(({ title, viewers }) => ({ id: title.id, name: title.name, viewers })),
  };
}
