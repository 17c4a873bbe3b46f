import { hash } from 'node:crypto';

import { trainingLists } from '../catalog/catalog.tables.ts';
import type { Db } from '../db/database.ts';
import { upsert } from '../db/upsert.ts';
import { outdateModel } from '../feed/model-store.ts';
import { TRAINING_LIMITS } from '../feed/training-data.ts';

/** A fifth of what training reads is left for our own viewers. */
const LIMITS = { lists: TRAINING_LIMITS.lists * 0.8, ratings: TRAINING_LIMITS.ratings * 0.8 };
/** The sample may outgrow its limits by this much between two cuts. */
const SLACK = 1.2;
/** More than there are titles. */
const MAX_LIST = 50_000;
const RATERS_PER_WRITE = 200;
/** An id and its rating are kept as one number, which takes a fraction of the memory. */
const RATING_STEPS = 11;

type StoredList = typeof trainingLists.$inferInsert;

/**
 * The whole lists of as many raters as training reads, out of any number. Raters are drawn by a hash of their
 * names, so each is as likely to be kept, wherever their rows stand and however many they have.
 */
export class RatingsSample {
  readonly #limits: typeof LIMITS;
  readonly #raters = new Map<string, { lot: number; entries: number[] }>();
  #ratings = 0;
  /** Raters with a lot from here up are left out. */
  #ceiling = Infinity;
  #last = { rater: '', lot: 0 };

  constructor(limits = LIMITS) {
    this.#limits = limits;
  }

  /** Whether any rater was left out. */
  get isPartial(): boolean {
    this.#cut();
    return this.#ceiling < Infinity;
  }

  add(rater: string, malId: number, rating: number): void {
    let list = this.#raters.get(rater);
    if (!list) {
      const lot = this.#lotOf(rater);
      if (lot >= this.#ceiling) return;
      this.#raters.set(rater, (list = { lot, entries: [] }));
    }
    if (list.entries.length === MAX_LIST) return;
    list.entries.push(malId * RATING_STEPS + rating);
    const { lists, ratings } = this.#limits;
    if (++this.#ratings > ratings * SLACK || this.#raters.size > lists * SLACK) this.#cut();
  }

  /** A rater's rows mostly stand together, so the last lot is kept. */
  #lotOf(rater: string): number {
    if (rater !== this.#last.rater)
      this.#last = { rater, lot: parseInt(hash('sha256', rater).slice(0, 12), 16) };
    return this.#last.lot;
  }

  #cut(): void {
    const lastFirst = [...this.#raters].sort(([, a], [, b]) => b.lot - a.lot);
    for (const [rater, { lot, entries }] of lastFirst) {
      const fits = this.#ratings <= this.#limits.ratings && this.#raters.size <= this.#limits.lists;
      if (fits && lot < this.#ceiling) return;
      this.#raters.delete(rater);
      this.#ratings -= entries.length;
      this.#ceiling = lot;
    }
  }

  /** Where a rater has a title twice, the later row counts. */
  *lists(): Generator<StoredList> {
    this.#cut();
    for (const [rater, { entries }] of this.#raters) {
      const ratings = new Map(
        entries.map((entry) => [Math.floor(entry / RATING_STEPS), entry % RATING_STEPS]),
      );
      yield { rater, malIds: [...ratings.keys()], ratings: [...ratings.values()] };
    }
  }
}

/** Replaces the loaded ratings, and returns how many there now are. */
export async function replaceRatings(db: Db, sample: RatingsSample): Promise<number> {
  await db.delete(trainingLists);
  await outdateModel(db);
  const lists = sample.lists();
  for (let count = 0; ;) {
    const rows = Array.from({ length: RATERS_PER_WRITE }, () => lists.next().value).filter(
      Boolean,
    ) as StoredList[];
    if (rows.length === 0) return count;
    await upsert(db, trainingLists, ['rater'], rows);
    count += rows.reduce((sum, { malIds }) => sum + malIds.length, 0);
  }
}
