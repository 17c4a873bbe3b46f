import type { CatalogTitle } from '../../model/titles/title.model.ts';
import { eachOf, type Steps } from '../steps.ts';

const MIN_SCORE = 6.5;
/** A famous title is worth a look on less. */
const MIN_FAMOUS_SCORE = 5.5;
/** Shares of the best-known title's members. */
const OBSCURE = 1 / 1000;
const WELL_KNOWN = 1 / 40;
const FAMOUS = 1 / 10;

export interface CatalogScale {
  mostMembers: number;
  /** The start of the newest titles that have started, in years. */
  newestYear: number;
}

/** The start date in years, or null. */
export function yearOf({ startDate }: Pick<CatalogTitle, 'startDate'>): number | null {
  if (!startDate) return null;
  return Number(startDate.slice(0, 4)) + (Number(startDate.slice(5, 7) || 7) - 1) / 12;
}

/** Of titles that come most popular first. */
export function* scaleOf(titles: readonly CatalogTitle[]): Steps<CatalogScale> {
  const years: number[] = [];
  yield* eachOf(titles, (title) => title.status !== 'upcoming' && years.push(yearOf(title) ?? 0));
  // The very newest thousandth is passed over, so that one stray date does not make all else old.
  const newestYear =
    Float64Array.from(years)
      .sort()
      .at(-1 - Math.floor(years.length / 1000)) ?? 0;
  return { mostMembers: titles[0]?.popularity ?? 0, newestYear };
}

/** The share of the most members that a title needs: the briefer it is, the more. */
function fameNeeded({ episodeCount, episodeMinutes }: CatalogTitle): number {
  if (episodeMinutes === null) return 0;
  if (episodeMinutes * (episodeCount ?? 12) < 25) return FAMOUS;
  return episodeMinutes < 10 ? WELL_KNOWN : 0;
}

/** Members, or for a title too new to have a count, about as many as titles of its score come to have. */
export function audienceOf(title: CatalogTitle, { mostMembers }: CatalogScale): number {
  return title.popularity || (Math.max(mostMembers, 1) / 400) * Math.exp((title.score ?? 7) - 7);
}

/** The floor under every card: a gem is good and little known, not merely little known. */
export function meetsQualityFloor(title: CatalogTitle, { mostMembers, newestYear }: CatalogScale): boolean {
  const isWellKnown = title.popularity >= mostMembers * WELL_KNOWN;
  if (title.popularity < mostMembers * fameNeeded(title)) return false;
  const minScore = title.popularity > mostMembers * FAMOUS ? MIN_FAMOUS_SCORE : MIN_SCORE;
  if (title.score !== null && title.score < minScore) return false;
  const isNew = (yearOf(title) ?? 0) >= newestYear - 1;
  if (title.score === null) return isWellKnown || isNew;
  return isNew || title.popularity >= mostMembers * OBSCURE;
}
