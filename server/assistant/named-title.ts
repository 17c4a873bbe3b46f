import { FUNCTION_TERMS, isEnglish, termOf } from '../../model/guard/words.util.ts';
import { foldName } from '../../model/name-fold.util.ts';
import type { CatalogTitle } from '../../model/title.model.ts';
import type { Catalog } from '../catalog/catalog.ts';
import { oncePer } from '../memo.ts';
import { searchIndexOf } from '../search/search.service.ts';

const LONGEST_NAME = 12;
/** Members from which a title is known well enough to be meant by everyday words, or by its name's first part. */
const WELL_KNOWN = 150_000;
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

/** Each name, and each part before a colon, with the best-known title that goes by it. */
const titlesByName = oncePer((catalog: Catalog) => {
  const titles = new Map<string, CatalogTitle>();
  for (const { title, spelled, folded } of searchIndexOf(catalog).names) {
    const isShortened = title.popularity >= WELL_KNOWN && spelled.includes(': ');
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
  if (terms.every((term) => FUNCTION_TERMS.has(term))) return isIntroduced && isWrittenAsName;
  const isWellKnown = title.popularity >= WELL_KNOWN;
  if (words.length > 1) return isWellKnown || isWrittenAsName || !terms.every(isEnglish);
  if (isEnglish(terms[0])) return isWellKnown && (isIntroduced || isWrittenAsName);
  return isWellKnown || isIntroduced;
}

/** The title that a message names, by its longest name. */
export function titleNamedIn(
  catalog: Catalog,
  message: string,
): { title: CatalogTitle; name: string } | undefined {
  const titles = titlesByName(catalog);
  const words = foldName(message).split(' ');
  for (let length = Math.min(LONGEST_NAME, words.length); length > 0; length--) {
    for (let start = 0; start + length <= words.length; start++) {
      const phrase = words.slice(start, start + length);
      const name = phrase.join(' ');
      const title = name && titles.get(name);
      if (title && isMeant(phrase, words[start - 1], title, message)) return { title, name };
    }
  }
  return undefined;
}
