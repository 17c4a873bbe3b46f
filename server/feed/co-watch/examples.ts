import { Ease } from './ease.ts';
import { featuresOf } from './features.ts';
import type { Example } from './fit-network.ts';
import { topOf } from './linear-algebra.ts';
import { LIKED, type CoWatchCounts, type Watched } from './model.ts';
import { shuffled } from './random.ts';

/** How many of EASE's best the network re-ranks. */
export const RERANKED = 70;

const MAX_LISTS = 3500;
const MIN_LIKED = 6;
/** The share of columns, most-watched first, that an example for the slider's far end may pass over. */
const MAINSTREAM = 0.2;

/** The situations that each list is played in: mostly as it is, as a newcomer, and looking for gems. */
const SITUATIONS = ['whole', 'whole', 'whole', 'whole', 'newcomer', 'gems'] as const;

function exampleOf(
  ease: Ease,
  list: Watched,
  situation: (typeof SITUATIONS)[number],
  random: () => number,
): Example {
  const entries = [...list.columns.keys()];
  const liked = shuffled(
    entries.filter((entry) => list.ratings[entry] >= LIKED),
    random,
  );
  const isNewcomer = situation === 'newcomer';
  const kept = isNewcomer ? 1 + random() * Math.min(7, liked.length - 1) : liked.length * 0.8;
  const hidden = new Set(liked.slice(kept).map((entry) => list.columns[entry]));
  const visible = isNewcomer
    ? liked.slice(0, kept)
    : entries.filter((entry) => !hidden.has(list.columns[entry]));
  const shown = {
    columns: new Uint16Array(visible.map((entry) => list.columns[entry])),
    ratings: new Uint8Array(visible.map((entry) => list.ratings[entry])),
  };

  const known = new Set(shown.columns);
  const first = situation === 'gems' ? ease.counts.size * MAINSTREAM * Math.sqrt(random()) : 0;
  const candidates = topOf(ease.scores(shown), RERANKED, (column) => column >= first && !known.has(column));
  const found = candidates.filter((column) => hidden.has(column)).length;
  // A find matters more to someone with little left to find, so long lists do not drown out short ones.
  const worth = 1 / Math.sqrt(Math.max(1, found) * Math.min(20, hidden.size));
  return {
    features: featuresOf(ease, shown, candidates),
    targets: candidates.map((column) => (hidden.has(column) ? worth : 0)),
  };
}

/** Hides some of what each viewer liked, and records how it looked among the other candidates. */
export function examplesOf(counts: CoWatchCounts, lists: Watched[], random: () => number): Example[] {
  const usable = lists.filter(
    ({ ratings }) => ratings.filter((rating) => rating >= LIKED).length >= MIN_LIKED,
  );
  return shuffled(usable, random)
    .slice(0, MAX_LISTS)
    .flatMap((list) => {
      const ease = new Ease(counts, list.columns);
      return SITUATIONS.map((situation) => exampleOf(ease, list, situation, random));
    })
    .filter(({ targets }) => targets.some((target) => target > 0));
}
