import { CRAFT, VIEWING, WORLDLY_NAMES } from './cues.util.ts';
import { tagWords, tellingOf, type Telling } from './grammar.util.ts';
import { pairsOf, placesOf, type StoryIndex } from './story-index.util.ts';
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

const THIRD_PERSON = /\b(he|she|him|his|her|hers|himself|herself)\b/i;
const OPINION = /\bI (\w+ )?(like|love|think|find|adore)\b/;
const ADDRESS = /\b(i|me|my|you|your)\b/i;
/** How a sentence about someone or something in the story opens, when it names nobody. */
const STORY_OPENING =
  /^\W*((but|and|then|so|yes|no),? )?(the|a|an|there|they|their|every\w*|some\w*|no one|nobody|both|one|all|in|at|for|after|during|when|once)\b/i;
/** A scene told inside a remark: "I love the part where the ...". */
const SCENE_CLAUSE =
  /\b(where|once|when|until|after) (the|a|an|they|their|someone) (?!(\w+ )?(episode|season|show|series|opening|music|pacing|credits|story))/i;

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

function isTalk(text: string, names: Word[], terms: string[], index: StoryIndex): boolean {
  // A name that the story never uses, beside a word such as "soundtrack", is one of the show's makers.
  const isOfMakers =
    names.every(({ term }) => !index.names.has(term)) && terms.some((term) => CRAFT.has(term));
  if (names.length && isOfMakers) return true;
  const plotTerms = terms.filter((term) => !VIEWING.has(term));
  if (names.length) return text.endsWith('?') && ADDRESS.test(text) && plotTerms.length <= 2;
  // Some names are made of everyday words alone, and show only as a pair.
  if (pairsOf(wordsOf(text)).some((pair) => index.names.has(pair))) return false;
  if (THIRD_PERSON.test(text) || SCENE_CLAUSE.test(text)) return false;
  if (!STORY_OPENING.test(text) || plotTerms.length < terms.length) return true;
  return OPINION.test(text) || (ADDRESS.test(text) && terms.length <= 4) || terms.length <= 1;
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
  const kind = isTalk(text, names, terms, index) ? 'talk' : tellingOf(tagged);
  return {
    text,
    kind,
    names: kind === 'talk' ? names.filter(({ term }) => index.names.has(term)) : names,
    pairs: pairsOf(words),
    terms,
    subject,
  };
}
