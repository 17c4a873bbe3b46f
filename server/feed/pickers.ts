import Fuse from 'fuse.js';

import type { TitleList, TraitFactor, TraitList } from '../../model/feed/feed.model.ts';
import { byFactor } from './taste.util.ts';
import { hasStarted, summarize } from '../../model/titles/title.util.ts';
import { oncePer } from '../memo.ts';
import { poolOf, type Pool } from './pool.ts';
import type { ViewerTaste } from './viewer-taste.ts';

const MAX_ITEMS = 40;
const TITLES_TO_CHOOSE_FROM = 120;

/** Well-known titles that the viewer has not rated, those of their favourite genres first. */
export function titlesToRate({ catalog, entries, favourites }: ViewerTaste, now: Date): TitleList {
  const bestKnown = poolOf(catalog).candidates.slice(0, TITLES_TO_CHOOSE_FROM);
  const unrated = new Set(bestKnown.map(({ title }) => title));
  for (const { title, rating } of entries) if (rating !== null) unrated.delete(title);
  const titles = [...unrated].filter((title) => hasStarted(title, now));
  const fame = ({ popularity, genres }: (typeof titles)[number]): number =>
    popularity * (genres.some((genre) => favourites.genre.includes(genre)) ? 1.5 : 1);
  return {
    items: titles
      .sort((a, b) => fame(b) - fame(a))
      .slice(0, MAX_ITEMS)
      .map(summarize),
  };
}

const traitIndexOf = oncePer((pool: Pool) =>
  byFactor((factor) => {
    const items = pool.traits
      .filter((trait) => trait.factor === factor)
      .map(({ name, candidates }) => ({
        name,
        knownFor: candidates[0].title.name,
        audience: candidates.reduce((sum, { audience }) => sum + audience, 0),
      }))
      .sort((a, b) => b.audience - a.audience);
    const options = {
      keys: ['name'],
      threshold: 0.25,
      ignoreLocation: true,
      ignoreFieldNorm: true,
      ignoreDiacritics: true,
    };
    return { items, fuse: new Fuse(items, options) };
  }),
);

/** Names that a favourite can be picked from, best known first. Words may come in any order. */
export function findTraits(pool: Pool, factor: TraitFactor, query: string): TraitList {
  const { items, fuse } = traitIndexOf(pool)[factor];
  const words = query
    .split(/[\s,]+/)
    .filter(Boolean)
    .slice(0, 4);
  if (words.length === 0) return { items: items.slice(0, factor === 'genre' ? undefined : MAX_ITEMS) };
  const found = fuse.search({ $and: words.map((word) => ({ name: word })) });
  return { items: found.slice(0, MAX_ITEMS).map(({ item }) => item) };
}
