import { TRAIT_FACTORS } from '../../model/feed/feed.model.ts';
import { traitsOf } from './taste.util.ts';
import type { CatalogTitle } from '../../model/titles/title.model.ts';
import { oncePer } from '../memo.ts';
import { poolOf, type Pool } from './pool.ts';
import { yearOf } from './quality.ts';
import type { ListedTitle, ViewerTaste } from './viewer-taste.ts';

/** In units of log audience: a leaning of 1 is worth as much as being e times better known. */
const WEIGHTS = { genre: 0.7, studio: 1, voiceActor: 1 };
const FAVOURITE = 1.5;
/** Imagined titles of average taste, which keep a short list from saying too much. */
const DOUBT = 3;
const FIRST_YEAR = 1960;
const YEARS = 100;

/** How far a viewer's list departs from what everyone watches. */
export interface Leanings {
  /** By trait number. */
  traits: Float32Array;
  /** By `yearSlot`. */
  years: Float32Array;
}

export const yearSlot = (year: number): number =>
  Math.min(YEARS - 1, Math.max(0, Math.floor(year) - FIRST_YEAR));

/** Liked titles, or shares of the audience, for each trait and around each year. */
class Tally {
  readonly traits: Float32Array;
  readonly years = new Float32Array(YEARS);
  total = 0;
  readonly #traitsOf: (title: CatalogTitle) => number[];

  constructor(pool: Pool) {
    this.traits = new Float32Array(pool.traits.length);
    this.#traitsOf = traitNumbersOf(pool);
  }

  add(title: CatalogTitle, amount: number): void {
    for (const trait of this.#traitsOf(title)) this.traits[trait] += amount;
    if (amount <= 0) return;
    this.total += amount;
    const year = yearOf(title);
    if (year === null) return;
    for (let gap = -2; gap <= 2; gap++) this.years[yearSlot(year + gap)] += amount / (1 + Math.abs(gap));
  }
}

const traitNumbersOf = oncePer((pool: Pool) =>
  oncePer((title: CatalogTitle) =>
    TRAIT_FACTORS.flatMap((factor) =>
      traitsOf(title)[factor].flatMap((name) => pool.traitNumbers[factor].get(name) ?? []),
    ),
  ),
);

const baselineOf = oncePer((pool: Pool) => {
  const everyone = new Tally(pool);
  for (const { title, audience } of pool.candidates) everyone.add(title, audience);
  return { everyone, weights: Float32Array.from(pool.traits, ({ factor }) => WEIGHTS[factor]) };
});

/** Listing a title at all says something for it; a low rating says the opposite. */
function approvalOf({ status, rating }: ListedTitle): number {
  if (rating !== null) return (rating - 5.5) / 3;
  return status === 'dropped' ? -0.5 : 0.5;
}

export const leaningsOf = oncePer((viewer: ViewerTaste): Leanings => {
  const pool = poolOf(viewer.catalog);
  const { everyone, weights } = baselineOf(pool);
  const own = new Tally(pool);
  const listed = viewer.entries.filter(({ title }) => !title.adult);
  // Six seasons of one show are one opinion.
  for (const entries of Map.groupBy(listed, ({ world }) => world).values()) {
    for (const entry of entries) own.add(entry.title, approvalOf(entry) / entries.length);
  }
  const scale = own.total / (everyone.total || 1);
  const { traits } = own;
  for (let trait = 0; trait < traits.length; trait++) {
    const expected = scale * everyone.traits[trait];
    traits[trait] =
      (weights[trait] * (traits[trait] - expected)) / Math.sqrt((expected + DOUBT) * (own.total + DOUBT));
  }
  for (const factor of TRAIT_FACTORS) {
    for (const name of viewer.favourites[factor]) {
      const trait = pool.traitNumbers[factor].get(name);
      if (trait !== undefined) traits[trait] += FAVOURITE;
    }
  }
  const years = own.years.map((seen, slot) =>
    Math.log((seen + DOUBT) / (scale * everyone.years[slot] + DOUBT)),
  );
  return { traits, years };
});
