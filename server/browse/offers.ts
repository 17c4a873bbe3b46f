import { FIRST_YEAR, type BrowseFilters, type BrowseOffer } from '../../model/browse/browse.model.ts';
import { TRAIT_FACTORS, type TraitFactor } from '../../model/feed/feed.model.ts';
import { seasonAt, SEASONS, shiftSeason, type Season } from '../../model/seasons/anime-season.util.ts';
import { foldName } from '../../model/titles/name-fold.util.ts';
import { catalogIndex } from '../catalog/catalog-index.ts';
import type { Catalog } from '../catalog/catalog.ts';
import { browseIndexOf } from './browse-index.ts';

const MAX_OFFERS = 3;
const OPENING_GENRES = 8;
const MIN_LETTERS = 3;
const MAX_WORDS = 8;
const SEASON_STEPS: Record<string, number> = { last: -1, this: 0, next: 1 };
/** Words that say only that titles are wanted. */
const IDLE_WORDS = new Set(['anime', 'show', 'shows', 'season', 'from', 'by', 'in', 'of', 'best', 'top']);

const RELATIVE_SEASON = /\b(last|this|next) season\b/;
const SEASON = new RegExp(`\\b(${SEASONS.join('|')}|autumn)\\b`);
const YEAR = /\b[12]\d{3}\b/;

interface Name {
  factor: TraitFactor;
  name: string;
  /** Folded, with a space before each word. */
  words: string;
  members: number;
}

/** Every genre, studio and actor, by the members of their titles. */
const namesOf = catalogIndex(function* (catalog) {
  const names: Name[] = [];
  for (const factor of TRAIT_FACTORS) {
    for (const [name, titles] of browseIndexOf(catalog).byName[factor]) {
      const members = titles.reduce((sum, { popularity }) => sum + popularity, 0);
      names.push({ factor, name, words: ` ${foldName(name)}`, members });
      yield;
    }
  }
  return names.sort((a, b) => b.members - a.members);
});

/** The year or season that folded words name, and the other words. */
function takePeriod(text: string, now: Date): { period: BrowseFilters; rest: string } {
  const [phrase, step] = RELATIVE_SEASON.exec(text) ?? [];
  if (phrase)
    return { period: shiftSeason(seasonAt(now), SEASON_STEPS[step]), rest: text.replace(phrase, '') };
  const year = Number(YEAR.exec(text)?.[0]);
  if (!(year >= FIRST_YEAR)) return { period: {}, rest: text };
  const word = SEASON.exec(text)?.[0];
  const season = (word === 'autumn' ? 'fall' : word) as Season | undefined;
  return { period: { year, season }, rest: text.replace(YEAR, '').replace(SEASON, '') };
}

/** Names in which each word starts a word, in any order. One that is typed whole leaves out the others. */
function namesMatching(catalog: Catalog, words: string[]): Name[] {
  if (words.length > MAX_WORDS || words.join('').length < MIN_LETTERS) return [];
  const starts = words.map((word) => ` ${word}`);
  const found = namesOf(catalog).filter((name) => starts.every((start) => name.words.includes(start)));
  const whole = found.filter((name) => name.words.length === starts.join('').length);
  return (whole.length ? whole : found).slice(0, MAX_OFFERS);
}

function filtersNamed(catalog: Catalog, text: string, now: Date): BrowseFilters[] {
  const { period, rest } = takePeriod(text, now);
  const typed = rest.split(' ').filter(Boolean);
  const words = typed.filter((word) => !IDLE_WORDS.has(word));
  if (!words.length) return period.year ? [period] : [];
  // An idle word may be part of the name: "Slice of Life".
  const [names = []] = [typed, words].map((some) => namesMatching(catalog, some)).filter((all) => all.length);
  return names.map(({ factor, name }) => ({ ...period, [factor]: name }));
}

function openingFilters(catalog: Catalog, now: Date): BrowseFilters[] {
  const genres = namesOf(catalog).filter(({ factor }) => factor === 'genre');
  return [
    ...[0, 1].map((ahead) => shiftSeason(seasonAt(now), ahead)),
    ...genres.slice(0, OPENING_GENRES).map(({ name }) => ({ genre: name })),
  ];
}

/**
 * The Browse filters that text such as "Kyoto Animation" or "romance winter 2027" names. For no text, this
 * season, the next and the main genres. Filters that find nothing are not offered.
 */
export function browseOffers(catalog: Catalog, text: string, now: Date): BrowseOffer[] {
  const folded = foldName(text);
  return (folded ? filtersNamed(catalog, folded, now) : openingFilters(catalog, now))
    .map((filters) => ({ filters, total: browseIndexOf(catalog).find(filters).length }))
    .filter(({ total }) => total > 0);
}
