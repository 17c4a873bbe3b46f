import { VIEWING, WORLDLY_NAMES } from './cues.util.ts';
import { tagWords, tellingOf, type Telling } from './grammar.util.ts';
import { pairsOf, placesOf, type StoryIndex } from './story-index.util.ts';
import { isTalk } from './talk.util.ts';
import {
  FUNCTION_TERMS,
  isEnglish,
  isOrdinary,
  plainText,
  termOf,
  wordsOf,
  type Word,
} from './words.util.ts';

/** `talk` is about the show or the viewer, and claims nothing of the story. */
export type ClaimKind = 'talk' | Telling;

export interface Claim {
  text: string;
  kind: ClaimKind;
  names: Word[];
  /** Neighbouring capitalised words. */
  pairs: string[];
  /** The terms that carry its meaning, names aside. Verbs are in their base form. */
  terms: string[];
  /** The name that the sentence opens with, if any. */
  subject: Word | undefined;
}

function namesIn(words: Word[], index: StoryIndex, credits: ReadonlySet<string>): Word[] {
  return words.filter(({ term, isCapitalised, isOpening }, position) => {
    if (FUNCTION_TERMS.has(term) || WORLDLY_NAMES.has(term) || /^\d/.test(term)) return false;
    const usesAsName = index.names.get(term)?.length ?? 0;
    if (!usesAsName && credits.has(term)) return false;
    if (!isCapitalised) return usesAsName > 0 && !isEnglish(term);
    if (!isOpening || !isOrdinary(term)) return !isOpening || !VIEWING.has(term);
    // An ordinary word that opens the sentence: "Near is ..." or "Nearly everyone ...".
    const next = words[position + 1];
    const opensLongerName = next?.isJoined && next.isCapitalised && !index.names.has(next.term);
    const isMostlyName = usesAsName * 2 > placesOf(index, term).length;
    return !VIEWING.has(term) && (isMostlyName || Boolean(opensLongerName && next.text !== 'I'));
  });
}

/** Reads one sentence. `credits` holds the terms of names that are no part of the story, such as its studio. */
export function readClaim(sentence: string, index: StoryIndex, credits: ReadonlySet<string>): Claim {
  const text = plainText(sentence);
  const words = wordsOf(text);
  const names = namesIn(words, index, credits);
  const tagged = tagWords(text, names);
  const bases = new Map(tagged.map(({ normal, root }) => [termOf(normal), termOf(root ?? normal)]));
  const terms = words
    .filter((word) => !names.includes(word) && !FUNCTION_TERMS.has(word.term))
    .map(({ term }) => bases.get(term) ?? term)
    .filter((term) => !FUNCTION_TERMS.has(term));
  const subject = names.find((name) => words.slice(0, 2).includes(name));
  const claim: Claim = { text, kind: tellingOf(tagged), names, pairs: pairsOf(words), terms, subject };
  if (!isTalk(claim, tagged, index)) return claim;
  return { ...claim, kind: 'talk', names: names.filter(({ term }) => index.names.has(term)) };
}
