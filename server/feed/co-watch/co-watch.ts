import type { Catalog } from '../../catalog/catalog.ts';
import { oncePer } from '../../memo.ts';
import { eachOf, type Steps } from '../../steps.ts';
import type { ViewerTaste } from '../viewer-taste.ts';
import { worldsOf } from '../worlds.ts';
import { LIKED, WEIGHT_UNIT, type CoWatchModel } from './model.ts';

const DISLIKED = 4;

/** How loudly a watched world speaks for its neighbours. */
function voiceOf(rating: number): number {
  if (rating >= LIKED) return 1.15;
  return rating && rating <= DISLIKED ? 0.4 : 0.65;
}

/** Four rows to a pass take half the time of one to a pass. */
function addFourRows(sums: Float32Array, weights: Int16Array, starts: number[], voices: number[]): void {
  const [a, b = 0, c = 0, d = 0] = starts;
  const [ofA, ofB = 0, ofC = 0, ofD = 0] = voices;
  for (let column = 0; column < sums.length; column++)
    sums[column] +=
      ofA * weights[a + column] +
      ofB * weights[b + column] +
      ofC * weights[c + column] +
      ofD * weights[d + column];
}

/** A trained model, laid over a catalogue that may have changed since. */
export class CoWatch {
  readonly model: CoWatchModel;
  /** By world; -1 for one that the model lacks. */
  readonly columns: Int16Array;

  constructor(model: CoWatchModel, catalog: Catalog) {
    const worlds = worldsOf(catalog);
    this.model = model;
    this.columns = new Int16Array(worlds.leads.length).fill(-1);
    model.titleIds.forEach((titleId, column) => {
      const world = worlds.of.get(titleId);
      if (world !== undefined && this.columns[world] < 0) this.columns[world] = column;
    });
  }

  /** For each column, about how likely a viewer with this list is to have it too. */
  *estimatesFor({ opinions }: ViewerTaste): Steps<Float32Array> {
    const { size, weights } = this.model;
    const starts: number[] = [];
    const voices: number[] = [];
    yield* eachOf(opinions, ([world, { rating, isBegun }]) => {
      if (!isBegun || this.columns[world] < 0) return;
      starts.push(this.columns[world] * size);
      voices.push(voiceOf(rating) * WEIGHT_UNIT);
    });
    const sums = new Float32Array(size);
    for (let row = 0; row < starts.length; row += 4) {
      addFourRows(sums, weights, starts.slice(row, row + 4), voices.slice(row, row + 4));
      yield;
    }
    return sums;
  }

  /** How much having watched one world speaks for another. */
  weight(from: number, to: number): number {
    return WEIGHT_UNIT * this.#at(this.model.weights, from, to);
  }

  likedTogether(one: number, other: number): number {
    return this.#at(this.model.likedTogether, one, other);
  }

  #at(matrix: Int16Array | Uint16Array, from: number, to: number): number {
    const [row, column] = [this.columns[from], this.columns[to]];
    return row < 0 || column < 0 ? 0 : matrix[row * this.model.size + column];
  }
}

const laidOver = oncePer((model: CoWatchModel) => oncePer((catalog: Catalog) => new CoWatch(model, catalog)));

export const coWatchOf = (model: CoWatchModel, catalog: Catalog): CoWatch => laidOver(model)(catalog);
