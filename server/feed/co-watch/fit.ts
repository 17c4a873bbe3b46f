import { examplesOf } from './examples.ts';
import { fitNetwork } from './fit-network.ts';
import { invertWithRidge } from './linear-algebra.ts';
import { LIKED, meanRating, type ColumnFacts, type CoWatchModel, type Watched } from './model.ts';
import { seededRandom } from './random.ts';

/** Columns are in order of viewers, most first. */
export interface TrainingData {
  titleIds: string[];
  facts: ColumnFacts[];
  lists: Watched[];
}

const RIDGE = 400;
const MIN_EXAMPLES = 200;

export function countPairs(sets: Uint16Array[], size: number): Uint16Array {
  const counts = new Uint16Array(size * size);
  for (const columns of sets) {
    for (const row of columns) {
      for (let index = 0; index < columns.length; index++) counts[row * size + columns[index]]++;
    }
  }
  return counts;
}

/** How widely each column is watched, how often it is liked, and how far above its raters' own average. */
function receptionOf(lists: Watched[], size: number): ColumnFacts[] {
  const tallies = Array.from({ length: size }, () => ({ viewers: 0, raters: 0, likers: 0, excess: 0 }));
  for (const list of lists) {
    const mean = meanRating(list);
    list.ratings.forEach((rating, entry) => {
      const tally = tallies[list.columns[entry]];
      tally.viewers++;
      if (rating === 0) return;
      tally.raters++;
      tally.likers += Number(rating >= LIKED);
      tally.excess += rating - mean;
    });
  }
  return tallies.map(({ viewers, raters, likers, excess }) => [
    Math.log(viewers / lists.length),
    (likers + 16) / (raters + 20),
    excess / (raters + 20),
  ]);
}

/** Null if the lists hold too few ratings to learn from. */
export function fitModel({ titleIds, facts, lists }: TrainingData): CoWatchModel | null {
  const size = titleIds.length;
  const random = seededRandom(20_160_901);
  const together = countPairs(
    lists.map(({ columns }) => columns),
    size,
  );
  const counts = {
    size,
    listCount: lists.length,
    together,
    precision: invertWithRidge(together, size, RIDGE),
    facts: receptionOf(lists, size).map((reception, column) => [...reception, ...facts[column]]),
  };
  const examples = examplesOf(counts, lists, random);
  if (examples.length < MIN_EXAMPLES) return null;
  const liked = lists.map(({ columns, ratings }) => columns.filter((_, entry) => ratings[entry] >= LIKED));
  return {
    ...counts,
    titleIds,
    likedTogether: countPairs(liked, size),
    network: fitNetwork(examples, random),
  };
}
