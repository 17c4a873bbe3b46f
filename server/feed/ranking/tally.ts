import type { Described, Pool } from '../pool.ts';

const FIRST_YEAR = 1960;
const YEARS = 100;
/** A title speaks for the years around its own, half as much with each year between. */
const YEAR_REACH = 6;

export const yearSlot = (year: number): number =>
  Math.min(YEARS - 1, Math.max(0, Math.floor(year) - FIRST_YEAR));

/** What some titles add up to: those that a viewer liked, or the whole pool by audience. */
export class Tally {
  total = 0;
  fame = 0;
  quality = 0;
  films = 0;
  /** By trait number. Only here does a dislike count against anything. */
  readonly traits: Float32Array;
  readonly worlds: Float32Array;
  readonly #years = new Float32Array(YEARS);

  constructor(pool: Pool, worldCount: number) {
    this.traits = new Float32Array(pool.traits.length);
    this.worlds = new Float32Array(worldCount);
  }

  add({ traits, world, fame, quality, isFilm, year }: Described, amount: number): void {
    for (const trait of traits) this.traits[trait] += amount;
    if (amount <= 0) return;
    this.total += amount;
    this.worlds[world] += amount;
    this.fame += amount * fame;
    this.quality += amount * quality;
    if (isFilm) this.films += amount;
    if (year !== null) this.#years[yearSlot(year)] += amount;
  }

  /** By `yearSlot`. */
  aroundYears(): Float32Array {
    return this.#years.map((_, slot) => {
      let sum = 0;
      for (let gap = -YEAR_REACH; gap <= YEAR_REACH; gap++)
        sum += (this.#years[slot + gap] ?? 0) / (1 << Math.abs(gap));
      return sum;
    });
  }
}
