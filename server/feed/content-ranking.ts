import { oncePer } from '../memo.ts';
import { topOf } from './co-watch/linear-algebra.ts';
import { leaningsOf, yearSlot, type Leanings } from './leanings.ts';
import { poolOf, type Candidate, type Pool } from './pool.ts';
import type { ViewerTaste } from './viewer-taste.ts';

/** In units of log audience, for each point of average rating. */
const QUALITY = 0.1;
/** A new title has not had the time to gather its audience. This much is made up, fading over two years. */
const HEAD_START = 0.3;

/** How far each of the pool's lists is read, counting only candidates that may be shown. */
const DEPTH = { popular: 150, recent: 40, trait: 12 };
const LEADING_TRAITS = 6;

const leadingTraitsOf = oncePer(({ traits }: Leanings) =>
  topOf(traits, LEADING_TRAITS, (trait) => traits[trait] > 0),
);

function appealOf({ audience, title, traits, year }: Candidate, leanings: Leanings, pool: Pool): number {
  let appeal = Math.log(audience) + QUALITY * ((title.score ?? 7) - 7);
  for (const trait of traits) appeal += leanings.traits[trait];
  if (year === null) return appeal;
  const freshness = Math.min(1, Math.max(0, 1 - (pool.scale.newestYear - year) / 2));
  return appeal + leanings.years[yearSlot(year)] + HEAD_START * freshness;
}

/** Candidates by content, quality and popularity, best first. It needs no ratings but the viewer's own. */
export function rankByContent(viewer: ViewerTaste, admits: (candidate: Candidate) => boolean): Candidate[] {
  const pool = poolOf(viewer.catalog);
  const leanings = leaningsOf(viewer);
  const found = new Set<Candidate>();
  const read = (list: Candidate[], depth: number): void => {
    for (let index = 0, left = depth; index < list.length && left > 0; index++) {
      if (!admits(list[index])) continue;
      found.add(list[index]);
      left--;
    }
  };
  read(pool.candidates, DEPTH.popular);
  read(pool.recent, DEPTH.recent);
  for (const trait of leadingTraitsOf(leanings)) read(pool.traits[trait].candidates, DEPTH.trait);
  return [...found]
    .map((candidate) => ({ candidate, appeal: appealOf(candidate, leanings, pool) }))
    .sort((a, b) => b.appeal - a.appeal)
    .map(({ candidate }) => candidate);
}
