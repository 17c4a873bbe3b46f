/** A rating from which a title counts as liked. */
export const LIKED = 7;

/** Weights are stored as whole multiples of this, which halves the model. */
export const WEIGHT_UNIT = 1 / 2 ** 14;

/** What viewers watch together. A column is a world, and square matrices are stored row after row. */
export interface CoWatchModel {
  size: number;
  listCount: number;
  /** A title of each column's world, by which the column is found again in a later catalogue. */
  titleIds: string[];
  /** How much having watched a row's world speaks for a column's. */
  weights: Int16Array;
  /** Lists that like both. */
  likedTogether: Uint16Array;
  /** For each column, the lists that are recent enough to hold it. */
  lists: Uint16Array;
  /** For each column, the share of all lists that hold it, and the share of its raters who like it. */
  watched: Float32Array;
  liked: Float32Array;
}

/** Dropping a title without rating it is a poor rating. 0 is no rating. */
export const ratingOf = (rating: number | null, isDropped: boolean): number => rating || (isDropped ? 4 : 0);
