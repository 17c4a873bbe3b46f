import { MIN_VIEWERS, FACTOR_WEIGHTS, type Parts, type TraitFactor } from '../../model/feed/feed.model.ts';
import { byFactor, traitsOf, type Taste, type TitleTraits } from './taste.util.ts';

const GEMS_WEIGHT = 0.3;

/** How many of the viewer's best-liked names a title must have for a full part. */
const FULL_MATCH: Record<TraitFactor, number> = { genre: 4, studio: 1, voiceActor: 3 };

/** The region outweighs the world once its leading title has this many viewers. */
const REGION_CONFIDENCE = 20;

export function matchScore(parts: Parts, popularityPercentile: number, gems: number): number {
  const match =
    FACTOR_WEIGHTS.genre * parts.genre +
    FACTOR_WEIGHTS.studio * parts.studio +
    FACTOR_WEIGHTS.voiceActor * parts.voiceActor +
    FACTOR_WEIGHTS.regionalTrend * parts.regionalTrend;
  return match - (gems / 100) * popularityPercentile * GEMS_WEIGHT;
}

function bestPossibleSum(weights: Map<string, number>, count: number): number {
  const best = new Array<number>(count).fill(0);
  for (const weight of weights.values()) {
    if (weight <= best[count - 1]!) continue;
    best[count - 1] = weight;
    best.sort((a, b) => b - a);
  }
  return best.reduce((sum, weight) => sum + weight);
}

/**
 * Returns the function that gives a title's three taste parts: its summed weights against the viewer's
 * best, under a square root so that one much-rated studio does not flatten all others to nothing.
 */
export function traitPartsFor(taste: Taste): (title: TitleTraits) => Record<TraitFactor, number> {
  const ceilings = byFactor((factor) => bestPossibleSum(taste[factor], FULL_MATCH[factor]));
  return (title) => {
    const traits = traitsOf(title);
    return byFactor((factor) => {
      const sum = traits[factor].reduce((total, name) => total + (taste[factor].get(name) ?? 0), 0);
      return sum > 1e-9 ? Math.sqrt(Math.min(1, sum / ceilings[factor])) : 0;
    });
  };
}

export interface TrendFacts {
  members: number;
  mostMembers: number;
  /** A title is popular if it has more members than this: the slider at 100 passes it over. */
  popularAbove: number;
  /** Distinct viewers in the region who logged the title lately. */
  viewers: number;
  /** The same count for the region's leading title. */
  mostViewers: number;
}

/** The region's recent viewers, blended toward global popularity while they are few. */
export function trendPart({ members, mostMembers, popularAbove, viewers, mostViewers }: TrendFacts): number {
  const global =
    members > popularAbove ? Math.log(members / popularAbove) / Math.log(mostMembers / popularAbove) : 0;
  if (mostViewers < MIN_VIEWERS) return Math.min(1, global);
  const regional = viewers < MIN_VIEWERS ? 0 : viewers / mostViewers;
  const confidence = mostViewers / (mostViewers + REGION_CONFIDENCE);
  return Math.min(1, confidence * regional + (1 - confidence) * global);
}
