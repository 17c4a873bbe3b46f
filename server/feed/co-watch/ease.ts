import { addRow } from './linear-algebra.ts';
import { LIKED, type CoWatchCounts, type Watched } from './model.ts';

/** A short list is mostly what its owner has not told us yet, so popularity stands in for the rest. */
const POPULARITY_PRIOR = 0.6;
const PRIOR_HALVED_AT = 5;

/**
 * EASE (Steck 2019, arXiv 1905.03375): a ridge regression of each column on all the others.
 *
 * Given one of its own training lists, it answers as if it had never seen that list (by the
 * Sherman-Morrison identity), so one inverse yields honest examples from every list for the network.
 */
export class Ease {
  readonly counts: CoWatchCounts;
  /** 1 for each column of the list left out. */
  readonly leftOut: Uint8Array;
  readonly #shift: Float32Array;
  readonly #gain: number;
  readonly #diagonal: Float32Array;

  constructor(counts: CoWatchCounts, leftOut: Iterable<number> = []) {
    const { size, precision } = counts;
    this.counts = counts;
    this.leftOut = new Uint8Array(size);
    this.#shift = new Float32Array(size);
    for (const column of leftOut) {
      this.leftOut[column] = 1;
      addRow(this.#shift, precision, column, 1);
    }
    let leverage = 0;
    for (const column of leftOut) leverage += this.#shift[column];
    this.#gain = 1 / (1 - leverage);
    this.#diagonal = this.#shift.map(
      (shift, column) => precision[column * size + column] + this.#gain * shift * shift,
    );
  }

  /** How much having watched one column speaks for another. */
  weight(from: number, to: number): number {
    const { size, precision } = this.counts;
    return (
      -(precision[from * size + to] + this.#gain * this.#shift[from] * this.#shift[to]) / this.#diagonal[to]
    );
  }

  /** A score for every column outside the list. What was liked counts double. */
  scores({ columns, ratings }: Watched): Float32Array {
    const sums = new Float32Array(this.counts.size);
    let overlap = 0;
    columns.forEach((column, index) => {
      const times = ratings[index] >= LIKED ? 2 : 1;
      addRow(sums, this.counts.precision, column, times);
      overlap += times * this.#shift[column];
    });
    const { size, together, listCount } = this.counts;
    const prior = POPULARITY_PRIOR / (1 + columns.length / PRIOR_HALVED_AT) / listCount;
    for (let column = 0; column < size; column++) {
      const evidence = -(sums[column] + this.#gain * overlap * this.#shift[column]) / this.#diagonal[column];
      sums[column] = evidence + prior * together[column * size + column];
    }
    return sums;
  }
}
