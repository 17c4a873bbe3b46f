import type { Ease } from './ease.ts';
import { LIKED, meanRating, type Watched } from './model.ts';

/** Added to a column's viewers, so that a handful of them cannot make a perfect match. */
const DOUBT = 10;

/** How each candidate relates to the columns of a list, summed or at its strongest. */
function measureLinks(ease: Ease, list: Watched, candidates: number[]): Record<string, Float64Array> {
  const { size, together } = ease.counts;
  const zeros = (): Float64Array => new Float64Array(candidates.length);
  const [watched, liked, preferred, strongest, weakest] = [zeros(), zeros(), zeros(), zeros(), zeros()];
  const [cosine, cosineSum, share, lift] = [zeros(), zeros(), zeros(), zeros()];
  const viewersOf = (column: number): number =>
    together[column * size + column] - ease.leftOut[column] + DOUBT;
  const scales = candidates.map((column) => 1 / Math.sqrt(viewersOf(column)));
  const mean = meanRating(list);
  for (let entry = 0; entry < list.columns.length; entry++) {
    const from = list.columns[entry];
    const rating = list.ratings[entry];
    const isLiked = Number(rating >= LIKED);
    const preference = rating && rating - mean;
    const scale = 1 / Math.sqrt(viewersOf(from));
    for (let index = 0; index < candidates.length; index++) {
      const to = candidates[index];
      const weight = ease.weight(from, to);
      watched[index] += weight;
      liked[index] += weight * isLiked;
      preferred[index] += weight * preference;
      if (weight > strongest[index]) strongest[index] = weight;
      if (weight < weakest[index]) weakest[index] = weight;

      const both = together[from * size + to] - ease.leftOut[to];
      const similarity = both * scale * scales[index];
      cosineSum[index] += similarity;
      if (similarity > cosine[index]) cosine[index] = similarity;
      if (both * scale * scale > share[index]) share[index] = both * scale * scale;
      if (similarity * scale * scales[index] > lift[index]) lift[index] = similarity * scale * scales[index];
    }
  }
  return { watched, liked, preferred, strongest, weakest, cosine, cosineSum, share, lift };
}

/** The kind of viewer: how much they watch, how they rate, and how mainstream they are. */
function describeList(ease: Ease, list: Watched): number[] {
  const { size, together, listCount } = ease.counts;
  const { columns, ratings } = list;
  const fame = columns.reduce(
    (sum, column) => sum + Math.log(together[column * size + column] / listCount),
    0,
  );
  return [
    Math.log(1 + columns.length),
    meanRating(list),
    (ratings.filter((rating) => rating >= LIKED).length + 1) / (columns.length + 2),
    (ratings.filter((rating) => rating > 0).length + 1) / (columns.length + 2),
    (fame - 2) / (columns.length + 1),
  ];
}

/** Linear near 0 and logarithmic beyond, as `Math.asinh` is, at a fraction of its cost. */
const squash = (value: number): number => Math.sign(value) * Math.log(1 + 15 * Math.abs(value));

/** The network's input: a row of features for each candidate, which come best first. */
export function featuresOf(ease: Ease, list: Watched, candidates: number[]): Float32Array {
  const links = measureLinks(ease, list, candidates);
  const viewer = describeList(ease, list);
  const leading = links.watched.subarray(0, 20);
  const typical = Math.abs(leading.reduce((sum, score) => sum + score, 0)) / leading.length + 0.001;
  const features: number[] = [];
  candidates.forEach((column, index) => {
    features.push(
      squash(links.watched[index]),
      squash(links.liked[index]),
      squash(links.preferred[index]),
      squash(links.watched[index] / typical / 15),
      links.strongest[index],
      links.weakest[index],
      links.cosine[index],
      links.cosineSum[index] / list.columns.length,
      links.share[index],
      Math.log(0.1 + links.lift[index] * ease.counts.listCount),
    );
    for (const value of viewer) features.push(value);
    for (const value of ease.counts.facts[column]) features.push(value);
  });
  return new Float32Array(features);
}
