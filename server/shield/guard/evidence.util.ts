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

/** How many passages ahead one is half as likely to be given away as the next. */
const HORIZON = 10;

const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);

/**
 * The log of the mean odds that one side's passages are the source. A mean, unlike a best match, does not let
 * a thousand episodes win by chance.
 */
function meanOdds(priors: number[], matches: Map<number, number>): number {
  const total = sum(priors);
  const gain = sum([...matches].map(([place, weight]) => priors[place]! * Math.expm1(weight)));
  return total ? Math.log1p(gain / total) : 0;
}

export function weighEvidence({ names, terms }: Claim, { index, watched }: Story): Evidence {
  const all = new Set([...names.map(({ term }) => term), ...terms]);
  const matches = matchesOf(index, all);
  const here = watched.lastIndexOf(true);
  const nearness = (place: number): number => HORIZON / (HORIZON + Math.abs(place - here));
  const laterPriors = watched.map((isWatched, place) => (isWatched ? 0 : nearness(place)));
  const bestWatched = (weights: Map<number, number>): number =>
    [...weights].reduce((best, [place, weight]) => (watched[place] ? Math.max(best, weight) : best), 0);
  return {
    watched: bestWatched(matches),
    deeds: bestWatched(matchesOf(index, terms)),
    whole: sum([...all].map((term) => weightOf(index, term))),
    lean: meanOdds(laterPriors, matches) - meanOdds(watched.map(Number), matches),
  };
}
