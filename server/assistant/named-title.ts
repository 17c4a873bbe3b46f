import { TITLE_MARK } from './intent.util.ts';
import { FUNCTION_TERMS, isEnglish, termOf } from '../shield/guard/words.util.ts';
import { foldName } from '../../model/titles/name-fold.util.ts';
import type { CatalogTitle } from '../../model/titles/title.model.ts';
import type { Catalog } from '../catalog/catalog.ts';
import { oncePer } from '../memo.ts';
import { searchIndexOf, searchTitles } from '../search/search.service.ts';

const LONGEST_NAME = 12;
/** Members from which a title is known well enough to be meant by everyday words, or by its name's first part. */
const HOUSEHOLD_NAME_MEMBERS = 150_000;
const INTRODUCERS = new Set([
  'about',
  'finish',
  'for',
  'from',
  'in',
  'like',
  'of',
  'on',
  'recap',
  'to',
  'watch',
  'watching',
]);

/** "The last episode" and "episodes 1-3" name no title, though there are titles so called. */
const PLACE = /^(?:\d+|last|next|first|final|end|ending|beginning|movie|story|remind)$/;
/** The share of letters that may be wrong in a name that is cut short or mistyped. */
const NEAR = 0.2;
const BEFORE_TITLE = /\b(?:about|finish|for|in|of|recap|long is)$/;

export interface Named {
  /** Undefined for what is written as a name, though the catalogue has nothing like it. */
  title: CatalogTitle | undefined;
  /** As the viewer typed it. */
  name: string;
  /** The message with the mark in the name's place. */
  rest: string;
}

/** Each name, and each part before a colon, with the best-known title that goes by it. */
const titlesByName = oncePer((catalog: Catalog) => {
  const titles = new Map<string, CatalogTitle>();
  for (const { title, spelled, folded } of searchIndexOf(catalog).names) {
    const isShortened = title.popularity >= HOUSEHOLD_NAME_MEMBERS && spelled.includes(': ');
    for (const name of isShortened ? [folded, foldName(spelled.split(': ')[0])] : [folded])
      if (!titles.has(name)) titles.set(name, title);
  }
  return titles;
});

/** Thousands of titles are called "Why" or "Next", so everyday words need more than a match. */
function isMeant(words: string[], before: string | undefined, title: CatalogTitle, message: string): boolean {
  const terms = words.map(termOf);
  const isIntroduced = INTRODUCERS.has(before ?? '');
  const capitalised = words[0][0].toUpperCase() + words[0].slice(1);
  const isWrittenAsName = before !== undefined && capitalised !== words[0] && message.includes(capitalised);
  const isWellKnown = title.popularity >= HOUSEHOLD_NAME_MEMBERS;
  if (words.every((word) => /^\d+$/.test(word)))
    return isWellKnown && (BEFORE_TITLE.test(before ?? '') || message.includes(`long is ${words[0]}`));
  if (words.every((word, at) => FUNCTION_TERMS.has(terms[at]) || PLACE.test(word)))
    return isWrittenAsName && (isIntroduced || (isWellKnown && words[0].length > 2));
  if (words.length > 1) return isWellKnown || isWrittenAsName || !terms.every(isEnglish);
  if (isEnglish(terms[0])) return isWellKnown && (isIntroduced || isWrittenAsName);
  return isWellKnown || isIntroduced;
}

function namedAt(message: string, start: number, end: number, title: CatalogTitle | undefined): Named {
  return {
    title,
    name: message.slice(start, end),
    rest: message.slice(0, start) + TITLE_MARK + message.slice(end),
  };
}

const wordsAt = (message: string): RegExpExecArray[] => [
  ...message.matchAll(/[\p{L}\p{N}][\p{L}\p{N}\p{M}'’]*/gu),
];
const endOf = (word: RegExpExecArray): number => word.index + word[0].length;

/** The title that a message names, by its longest name. */
export function titleNamedIn(catalog: Catalog, message: string): Named | undefined {
  const titles = titlesByName(catalog);
  const typed = wordsAt(message);
  const words = typed.map(([word]) => foldName(word));
  for (let length = Math.min(LONGEST_NAME, words.length); length > 0; length--) {
    for (let start = 0; start + length <= words.length; start++) {
      const phrase = words.slice(start, start + length);
      const title = phrase[0] && titles.get(phrase.join(' '));
      if (title && isMeant(phrase, words[start - 1], title, message))
        return namedAt(message, typed[start].index, endOf(typed[start + length - 1]), title);
    }
  }
  return undefined;
}

/** What stands where a title would and is no everyday word: a name cut short, mistyped or unknown. */
export function titleGuessedIn(catalog: Catalog, message: string): Named | undefined {
  const typed = wordsAt(message);
  const words = typed.map(([word]) => foldName(word));
  const hasCase = /\p{Ll}/u.test(message);
  const isName = (at: number): boolean =>
    /^\p{L}{2}/u.test(words[at] ?? '') &&
    !/^(?:ep|filler|canon|anime|ova|manga|season)/.test(words[at]) &&
    ((hasCase && /^\p{Lu}\p{Ll}/u.test(typed[at][0])) || !isEnglish(termOf(words[at])));
  const start = words.findIndex((_, at) => isName(at) && BEFORE_TITLE.test(words.slice(0, at).join(' ')));
  if (start < 0) return undefined;
  let last = start;
  while (isName(last + 1)) last++;
  const [match] = searchTitles(catalog, words.slice(start, last + 1).join(' '), 1);
  const isNear = match && match.distance <= NEAR && match.title.popularity >= HOUSEHOLD_NAME_MEMBERS;
  return namedAt(message, typed[start].index, endOf(typed[last]), isNear ? match.title : undefined);
}
