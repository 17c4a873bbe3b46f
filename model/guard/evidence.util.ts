import type { Claim } from './claim.util.ts';
import { matchesOf, weightOf, type Story } from './story-index.util.ts';

/** How well the watched and the later passages bear a claim out. Weights are in nats. */
export interface Evidence {
  /** The most weight of the claim's words that one watched passage holds. */
  watched: number;
  /** The same without its names, which show who was there but not what happened. */
  deeds: number;
  /** The weight of all its words. */
  whole: number;
  /** The log of how much likelier a later passage is to be its source than a watched one. */
  lean: number;
}

/** Leans at which the watched episodes are likely, and plainly, the claim's source. */
export const CLEAR_LEAN = -1;
export const SURE_LEAN = -3;

export function weighEvidence({ names, terms }: Claim, { index, watched }: Story): Evidence {
  const all = new Set([...names.map(({ term }) => term), ...terms]);
  const watchedCount = watched.filter(Boolean).length;
  // Averaging over each side keeps a thousand later episodes from winning by chance matches alone.
  const sides = {
    watched: { count: watchedCount, odds: watchedCount },
    later: { count: watched.length - watchedCount, odds: watched.length - watchedCount },
  };
  const matches = matchesOf(index, all);
  for (const [place, weight] of matches)
    sides[watched[place] ? 'watched' : 'later'].odds += Math.expm1(weight);
  const bestWatched = (weights: Map<number, number>): number =>
    [...weights].reduce((best, [place, weight]) => (watched[place] ? Math.max(best, weight) : best), 0);
  const meanOdds = ({ odds, count }: typeof sides.later): number => (count ? Math.log(odds / count) : 0);
  return {
    watched: bestWatched(matches),
    deeds: bestWatched(matchesOf(index, terms)),
    whole: [...all].reduce((sum, term) => sum + weightOf(index, term), 0),
    lean: meanOdds(sides.later) - meanOdds(sides.watched),
  };
}
