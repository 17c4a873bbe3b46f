/**
 * The episode numbers that cannot be a title's own, given all that a source lists for it.
 *
 * Counts lag behind bonus episodes, so numbers past the count stand if the list starts at 1 and runs
 * on from the count without a gap. A source that numbers a later season on from the one before fails
 * that, and if its list does not start at 1, its numbers below the count are as wrong as the rest.
 */
export function misnumberedEpisodes(numbers: readonly number[], episodeCount: number | null): number[] {
  if (episodeCount === null || numbers.every((number) => number <= episodeCount)) return [];
  const listed = new Set(numbers);
  if (!listed.has(1)) return [...numbers];
  let last = episodeCount;
  while (listed.has(last) && listed.has(last + 1)) last++;
  return numbers.filter((number) => number > last);
}
