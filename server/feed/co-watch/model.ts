import type { Network } from './network.ts';

/** A rating from which a title counts as liked. */
export const LIKED = 7;

/** One list as the model sees it: its columns, each with the best rating given there, or 0 for none. */
export interface Watched {
  columns: Uint16Array;
  ratings: Uint8Array;
}

/** What the catalogue says of a column, as numbers of about unit size. */
export type ColumnFacts = number[];

/** A column is a world. Square matrices are stored row after row. */
export interface CoWatchCounts {
  size: number;
  listCount: number;
  /** Lists that hold both columns; the diagonal counts each column's viewers. */
  together: Uint16Array;
  /** The inverse of `together` with a ridge on its diagonal, from which EASE's weights follow. */
  precision: Float32Array;
  /** For each column, the features that are the same for every viewer. */
  facts: ColumnFacts[];
}

export interface CoWatchModel extends CoWatchCounts {
  /** A title of each column's world, by which the column is found again in a later catalogue. */
  titleIds: string[];
  /** Lists that like both columns. */
  likedTogether: Uint16Array;
  network: Network;
}

/** Folds a list of titles into one entry for each column. */
export function watchedOf(entries: Iterable<[column: number | undefined, rating: number]>): Watched {
  const best = new Map<number, number>();
  for (const [column, rating] of entries) {
    if (column !== undefined) best.set(column, Math.max(rating, best.get(column) ?? 0));
  }
  return { columns: Uint16Array.from(best.keys()), ratings: Uint8Array.from(best.values()) };
}

/** The list's average rating, drawn toward the usual 8 while it has few. */
export function meanRating({ ratings }: Watched): number {
  let sum = 16;
  let count = 2;
  for (const rating of ratings) {
    sum += rating;
    if (rating) count++;
  }
  return sum / count;
}
