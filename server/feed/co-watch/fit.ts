import { invert } from './linear-algebra.ts';
import { LIKED, WEIGHT_UNIT, type CoWatchModel } from './model.ts';

/** The model's size goes by the square of its columns, and its training time by the cube. */
const MAX_COLUMNS = 2000;
const MIN_COLUMN_VIEWERS = 8;
export const MIN_LISTS = 50;
/** The ridge on a column: a fixed part, and a share of its own viewers, which keeps famous titles from ruling. */
const RIDGE = 200;
const RIDGE_SHARE = 0.3;

/** Lists in the terms of one catalogue, flat so that they pass to a worker without being copied. */
export interface TrainingData {
  /** For each world, its lead and when that started. */
  titleIds: string[];
  years: number[];
  /** For each list, where its entries end, and when its newest title started. */
  ends: number[];
  horizons: number[];
  /** A list has a world once, with the best rating given there, or 0 for none. */
  worlds: Uint32Array<ArrayBuffer>;
  ratings: Uint8Array<ArrayBuffer>;
}

interface Watched {
  columns: Uint16Array;
  ratings: Uint8Array;
}

/** The most-watched worlds, most first. */
function chooseColumns({ titleIds, worlds }: TrainingData): number[] {
  const viewers = new Uint32Array(titleIds.length);
  for (const world of worlds) viewers[world]++;
  return [...viewers.keys()]
    .filter((world) => viewers[world] >= MIN_COLUMN_VIEWERS)
    .sort((a, b) => viewers[b] - viewers[a])
    .slice(0, MAX_COLUMNS);
}

function* listsIn(data: TrainingData, chosen: number[]): Generator<Watched> {
  const columnOf = new Int16Array(data.titleIds.length).fill(-1);
  chosen.forEach((world, column) => (columnOf[world] = column));
  let entry = 0;
  for (const end of data.ends) {
    const kept: number[] = [];
    for (; entry < end; entry++) if (columnOf[data.worlds[entry]] >= 0) kept.push(entry);
    yield {
      columns: new Uint16Array(kept.map((place) => columnOf[data.worlds[place]])),
      ratings: new Uint8Array(kept.map((place) => data.ratings[place])),
    };
  }
}

function addPairs(
  matrix: Float64Array | Uint16Array,
  size: number,
  columns: Uint16Array,
  amount: number,
): void {
  for (const row of columns) {
    for (let index = 0; index < columns.length; index++) matrix[row * size + columns[index]] += amount;
  }
}

/** EASE (Steck 2019, arXiv 1905.03375): a ridge regression of each column on all the others. */
function regress(together: Float64Array, size: number): Int16Array {
  for (let column = 0; column < size; column++)
    together[column * size + column] = together[column * size + column] * (1 + RIDGE_SHARE) + RIDGE;
  const inverse = invert(together, size);
  return new Int16Array(size * size).map((_, place) => {
    const diagonal = (place % size) * (size + 1);
    return place === diagonal ? 0 : Math.round(-inverse[place] / inverse[diagonal] / WEIGHT_UNIT);
  });
}

/** Null if the lists have too little in common to learn from. */
export function fitModel(data: TrainingData): CoWatchModel | null {
  const chosen = chooseColumns(data);
  const [size, listCount] = [chosen.length, data.ends.length];
  if (size < 2) return null;

  const together = new Float64Array(size * size);
  const likedTogether = new Uint16Array(size * size);
  const [viewers, raters] = [new Float32Array(size), new Float32Array(size)];
  let [entries, weightedEntries] = [0, 0];
  for (const { columns, ratings } of listsIn(data, chosen)) {
    // A list's pairs go by the square of its length, so unweighted the longest lists would say nearly all.
    const weight = 1 / Math.sqrt(columns.length + 5);
    addPairs(together, size, columns, weight);
    const liked = columns.filter((_, entry) => ratings[entry] >= LIKED);
    addPairs(likedTogether, size, liked, 1);
    columns.forEach((column, entry) => {
      viewers[column]++;
      if (ratings[entry]) raters[column]++;
    });
    entries += columns.length;
    weightedEntries += weight * columns.length;
  }
  for (let place = 0; place < together.length; place++) together[place] *= entries / weightedEntries;

  const reaching = (world: number): number =>
    data.horizons.reduce((count, horizon) => count + Number(horizon >= data.years[world]), 0);
  return {
    size,
    listCount,
    titleIds: chosen.map((world) => data.titleIds[world]),
    weights: regress(together, size),
    likedTogether,
    lists: Uint16Array.from(chosen, (world, column) => Math.max(viewers[column], reaching(world))),
    watched: viewers.map((count) => count / listCount),
    liked: raters.map((count, column) => (likedTogether[column * (size + 1)] + 16) / (count + 20)),
  };
}
