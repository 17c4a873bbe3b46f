const STEP_MS = 0.001;

/**
 * Brings times in the future back to now. They keep their order, a thousandth of a millisecond
 * apart, so that an undo from a phone whose clock runs fast still follows the log that it undoes.
 * A clock set before 1970 counts as 1970.
 */
export function clampTimes(times: number[], now: number): number[] {
  const future = [...new Set(times.filter((at) => at > now))].sort((a, b) => a - b);
  const clamped = new Map(future.map((at, rank) => [at, now + (rank + 1) * STEP_MS]));
  return times.map((at) => clamped.get(at) ?? Math.max(at, 1));
}
