import type { Explanation, Reason, TraitFactor } from '../../model/feed/feed.model.ts';
import type { Context } from '../context.ts';
import { oncePer } from '../memo.ts';
import type { Viewer } from '../profile/profile.tables.ts';
import { likingsOf, partsOf } from './cards.ts';
import { likedTraits } from './chips.util.ts';
import { likedWith, pairedWith } from './evidence.ts';
import { sourcesFor } from './feed.service.ts';
import { poolOf } from './pool.ts';
import { byFactor, traitsOf } from './taste.util.ts';
import type { ListedTitle, ViewerTaste } from './viewer-taste.ts';

const MAX_SHOWN = 3;

/** Best rated first, and without adult titles, which are never shown as evidence. */
const ratedBy = oncePer(({ entries }: ViewerTaste) =>
  entries.filter(({ title, rating }) => rating !== null && !title.adult),
);

function reasonFor(viewer: ViewerTaste, factor: TraitFactor, value: string): Reason {
  const hasIt = ({ title }: ListedTitle): boolean => traitsOf(title)[factor].includes(value);
  const shown: ListedTitle[] = [];
  for (const entry of ratedBy(viewer)) {
    // Three seasons of one show would be one piece of evidence told three times.
    if (hasIt(entry) && !shown.some(({ world }) => world === entry.world)) shown.push(entry);
    if (shown.length === MAX_SHOWN) break;
  }
  const worst = ratedBy(viewer).findLast(hasIt);
  if (worst && worst.rating! < shown.at(-1)!.rating!) shown.push(worst);
  const { sum = 0, count = 0 } = viewer.ratings[factor].get(value) ?? {};
  return {
    value,
    isFavourite: viewer.favourites[factor].includes(value),
    count,
    average: count ? sum / count : null,
    titles: shown.map(({ title, rating }) => ({ id: title.id, name: title.name, rating: rating! })),
  };
}

/** A title's four parts, and the viewer's own titles behind each. */
export async function explain(ctx: Context, profile: Viewer, titleId: string): Promise<Explanation> {
  const sources = await sourcesFor(ctx, profile);
  const { viewer, model, trend } = sources;
  const title = viewer.catalog.title(titleId);
  const described = poolOf(viewer.catalog).described(title);
  const parts = partsOf(title, sources);
  return {
    parts,
    reasons: byFactor((factor) => {
      const values = parts[factor] > 0 ? likedTraits(title, factor, likingsOf(viewer)) : [];
      return values.slice(0, MAX_SHOWN).map((value) => reasonFor(viewer, factor, value));
    }),
    regionalViewers: trend.viewers.get(title.id) ?? 0,
    alsoLiked: likedWith(viewer, described, model)
      .slice(0, MAX_SHOWN)
      .map(({ title: { id, name }, people }) => ({ id, name, viewers: people })),
    fanPairs: pairedWith(viewer, described)
      .filter(({ people }) => people > 0)
      .slice(0, MAX_SHOWN)
      .map(({ title: { id, name }, people }) => ({ id, name, fans: people })),
  };
}
