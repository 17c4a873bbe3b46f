/** The places of the highest scores among those admitted, best first. */
export function topOf(
  scores: ArrayLike<number>,
  count: number,
  admits: (place: number) => boolean,
): number[] {
  const top: number[] = [];
  for (let place = 0; place < scores.length; place++) {
    if ((top.length === count && scores[place] <= scores[top[count - 1]]) || !admits(place)) continue;
    let slot = Math.min(top.length, count - 1);
    for (; slot > 0 && scores[top[slot - 1]] < scores[place]; slot--) top[slot] = top[slot - 1];
    top[slot] = place;
  }
  return top;
}
