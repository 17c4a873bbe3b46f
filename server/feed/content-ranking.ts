import { TRAIT_FACTORS } from '../../model/feed.model.ts';
import { traitsOf } from '../../model/taste.util.ts';
import { oncePer } from '../memo.ts';
import { poolOf, type Candidate } from './pool.ts';
import { yearOf } from './quality.ts';
import type { ViewerTaste } from './viewer-taste.ts';

/** Each weight is in units of log audience: 1 is worth being e times better known. */
export const CONTENT = {
  genre: 1,
  studio: 0.5,
  voiceActor: 0.5,
  quality: 0.5,
  era: 0.5,
  favourite: 1.5,
  smooth: 2,
};

/** How far each list of the pool is read, counting only candidates that may be shown. */
const DEPTH = { popular: 250, recent: 40, trait: 20 };
const LEADING_TRAITS = 8;
const FIRST_YEAR = 1960;
const YEARS = 100;

interface Leanings {
  /** By trait number. */
  traits: Float32Array;
  leadingTraits: number[];
  /** By year since `FIRST_YEAR`. */
  years: Float32Array;
}

const yearSlot = (year: number): number => Math.min(YEARS - 1, Math.max(0, Math.floor(year) - FIRST_YEAR));

/** How much a listed title says for its traits: watching it at all says something, a low rating the opposite. */
function approvalOf({ status, rating }: ViewerTaste['entries'][number]): number {
  if (rating !== null) return (rating - 5.5) / 3;
  return status === 'dropped' ? -0.5 : 0.5;
}

/** Compares how often the viewer likes each trait and year with how often anyone would, by audience. */
const leaningsOf = oncePer((viewer: ViewerTaste): Leanings => {
  const pool = poolOf(viewer.catalog);
  const shares = audienceSharesOf(pool);
  const traits = new Float32Array(pool.traits.length);
  const years = new Float32Array(YEARS);
  const sizes = new Map<number, number>();
  for (const { world } of viewer.entries) sizes.set(world, (sizes.get(world) ?? 0) + 1);
  let total = 0;
  for (const entry of viewer.entries) {
    const approval = approvalOf(entry) / sizes.get(entry.world)!;
    total += Math.max(0, approval);
    const year = yearOf(entry.title);
    if (year !== null && approval > 0) addAround(years, year, approval);
    for (const factor of TRAIT_FACTORS) {
      for (const name of traitsOf(entry.title)[factor]) {
        const trait = pool.traitNumbers[factor].get(name);
        if (trait !== undefined) traits[trait] += approval;
      }
    }
  }
  const lift = (seen: number, share: number): number =>
    (seen - total * share) / Math.sqrt((total * share + CONTENT.smooth) * (total + CONTENT.smooth));
  years.forEach(
    (seen, slot) =>
      (years[slot] =
        CONTENT.era * Math.log((seen + CONTENT.smooth) / (total * shares.years[slot] + CONTENT.smooth))),
  );
  const liked: number[] = [];
  traits.forEach((seen, trait) => {
    traits[trait] = CONTENT[pool.traits[trait].factor] * lift(seen, shares.traits[trait]);
    if (seen > 0) liked.push(trait);
  });
  for (const factor of TRAIT_FACTORS) {
    for (const name of viewer.favourites[factor]) {
      const trait = pool.traitNumbers[factor].get(name);
      if (trait === undefined) continue;
      traits[trait] += CONTENT.favourite;
      liked.push(trait);
    }
  }
  return {
    traits,
    years,
    leadingTraits: liked.sort((a, b) => traits[b] - traits[a]).slice(0, LEADING_TRAITS),
  };
});

function addAround(years: Float32Array, year: number, amount: number): void {
  for (let gap = -2; gap <= 2; gap++) years[yearSlot(year + gap)] += amount / (1 + Math.abs(gap));
}

const audienceSharesOf = oncePer((pool: ReturnType<typeof poolOf>) => {
  const total = pool.candidates.reduce((sum, { audience }) => sum + audience, 0);
  const traits = new Float32Array(pool.traits.length);
  const years = new Float32Array(YEARS);
  for (const candidate of pool.candidates) {
    for (const trait of candidate.traits) traits[trait] += candidate.audience / total;
    if (candidate.year !== null) addAround(years, candidate.year, candidate.audience / total);
  }
  return { traits, years };
});

function appealOf(candidate: Candidate, leanings: Leanings): number {
  let appeal = Math.log(candidate.audience) + CONTENT.quality * ((candidate.title.score ?? 7) - 7);
  for (const trait of candidate.traits) appeal += leanings.traits[trait];
  return candidate.year === null ? appeal : appeal + leanings.years[yearSlot(candidate.year)];
}

/** Candidates by content, quality and popularity, best first. It needs no ratings but the viewer's own. */
export function rankByContent(viewer: ViewerTaste, admits: (candidate: Candidate) => boolean): Candidate[] {
  const pool = poolOf(viewer.catalog);
  const leanings = leaningsOf(viewer);
  const appeals = new Map<Candidate, number>();
  const read = (list: Candidate[], depth: number): void => {
    for (let index = 0; index < list.length && depth > 0; index++) {
      if (!admits(list[index])) continue;
      appeals.set(list[index], appealOf(list[index], leanings));
      depth--;
    }
  };
  read(pool.candidates, DEPTH.popular);
  read(pool.recent, DEPTH.recent);
  for (const trait of leanings.leadingTraits) read(pool.traits[trait].candidates, DEPTH.trait);
  return [...appeals].sort((a, b) => b[1] - a[1]).map(([candidate]) => candidate);
}
