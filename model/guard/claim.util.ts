import nlp from 'compromise/two';

import { CRAFT, VIEWING, WORLDLY_NAMES } from './cues.util.ts';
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

/**
 * What a sentence does: `talk` is about the show or the viewer, a `description` says what someone is like,
 * a `recollection` tells an event in the past tense and a `narration` tells one in the present.
 */
export type ClaimKind = 'talk' | 'description' | 'recollection' | 'narration';

export interface Claim {
  text: string;
  kind: ClaimKind;
  names: Word[];
  pairs: string[];
  /** The terms that carry its meaning, names aside. Verbs are in their base form. */
  terms: string[];
  /** The name that the sentence opens with, if any. */
  subject: Word | undefined;
}

interface Tagged {
  normal: string;
  post: string;
  implicit?: string;
  root?: string;
  tags: string[];
}

/** A name that the tagger knows, so that it does not read Light or Spike as a verb. */
const PLAIN_NAME = 'John';
const THIRD_PERSON = /\b(he|she|him|his|her|hers|himself|herself)\b/i;
const ADDRESS = /\b(i|me|my|you|your)\b/i;
/** How a sentence about someone or something in the story opens, when it names nobody. */
const STORY_OPENING =
  /^\W*((but|and|then|so|yes|no),? )?(the|a|an|there|they|their|every\w*|some\w*|no one|nobody|both|one|all|in|at|for|after|during|when|once)\b/i;
/** A scene told inside a remark: "I love the part where the ...". */
const SCENE_CLAUSE =
  /\b(where|once|when|until|after) (the|a|an|they|their|someone) (?!(\w+ )?(episode|season|show|series|opening|music|pacing|credits|story))/i;
const BACKSTORY = /\b(because|after|since) (he|she|they) (was|were|had|\w+ed)\b/;
/** After a name these are past: the present would end in -s. */
const UNCHANGING_PAST = /^(put|beat|set|hit|cut|hurt|quit|shut|split|cast)$/;
const PAST_AUXILIARY = /^(was|were|had|did)(n't)?$/;
/** Verbs that say how someone is rather than what happens. */
const STATIVE =
  /^(be|is|are|have|has|love|like|hate|want|care|seem|feel|work|live|act|tend|can|know|dream|believe|remain|serve|look|prefer|rely)$/;

const HABIT =
  /^(comes from|is (known|used|called|obsessed|devoted|determined|driven))\b|\b(always|constantly|usually|often)\b/;
/** A stative verb that brings in an event all the same: "has to", "is ... and gets thrown". */
const HAPPENING =
  /^(has|have) to\b|\b(gets?|is|are) (\w+ed|thrown|beaten|taken|caught|sent|torn) (by|out|off|away|into|to)\b|\b(becomes?|joins?|returns?|defeats?|wins?|loses|leaves|comes back|takes over|transforms?|turns? into|winner|champion|runner-up|after \w+ing|during)\b/;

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

function tag(text: string, names: Word[]): Tagged[] {
  const masked = names.reduceRight(
    (rest, { offset, text: name }) => rest.slice(0, offset) + PLAIN_NAME + rest.slice(offset + name.length),
    text,
  );
  const sentences: { terms: Tagged[] }[] = nlp(masked).compute('root').json();
  return sentences.flatMap(({ terms }) => terms);
}

const spelling = ({ implicit, normal }: Tagged): string => implicit ?? normal;

function tenseOf(verb: Tagged): 'past' | 'present' | undefined {
  if (!verb.tags.includes('Verb') || verb.tags.includes('Particle') || verb.tags.includes('Gerund')) return;
  return verb.tags.includes('PastTense') || PAST_AUXILIARY.test(spelling(verb)) ? 'past' : 'present';
}

/** The tagger takes some verbs in -s for nouns, and would then read a later clause as the main one. */
function followsNameAsVerb(word: Tagged, previous: Tagged | undefined): boolean {
  return (
    previous?.normal === PLAIN_NAME.toLowerCase() && !previous.post.trim() && word.tags.includes('Plural')
  );
}

const isPast = (verb: Tagged): boolean => tenseOf(verb) === 'past' || UNCHANGING_PAST.test(verb.normal);

function kindOfPlot(tagged: Tagged[]): ClaimKind {
  const verbs = tagged.filter((word, position) => {
    const previous = tagged[position - 1];
    return (tenseOf(word) && previous?.normal !== 'to') || followsNameAsVerb(word, previous);
  });
  const [main] = verbs;
  if (!main) return 'narration';
  if (isPast(main)) return 'recollection';
  const phrase = tagged.slice(tagged.indexOf(main)).map(spelling).join(' ');
  const isPassive = main.tags.includes('Auxiliary') && verbs[1]?.tags.includes('PastTense');
  if (HABIT.test(phrase)) return 'description';
  if (BACKSTORY.test(phrase)) return 'recollection';
  if (isPassive || HAPPENING.test(phrase)) return 'narration';
  return STATIVE.test(main.root ?? spelling(main)) ? 'description' : 'narration';
}

function isTalk(text: string, names: Word[], terms: string[], index: StoryIndex): boolean {
  // A name that the story never uses, beside a word such as "soundtrack", is one of the show's makers.
  const isOfMakers =
    names.every(({ term }) => !index.names.has(term)) && terms.some((term) => CRAFT.has(term));
  if (names.length && isOfMakers) return true;
  const plotTerms = terms.filter((term) => !VIEWING.has(term));
  if (names.length) return text.endsWith('?') && ADDRESS.test(text) && plotTerms.length <= 2;
  if (THIRD_PERSON.test(text) || SCENE_CLAUSE.test(text)) return false;
  return ADDRESS.test(text) || !STORY_OPENING.test(text) || terms.some((term) => VIEWING.has(term));
}

/** Reads one sentence. `credits` holds the terms of names that are no part of the story, such as its studio. */
export function readClaim(sentence: string, index: StoryIndex, credits: ReadonlySet<string>): Claim {
  const text = plainText(sentence);
  const words = wordsOf(text);
  const names = namesIn(words, index, credits);
  const tagged = tag(text, names);
  const bases = new Map(tagged.map(({ normal, root }) => [termOf(normal), termOf(root ?? normal)]));
  const terms = words
    .filter((word) => !names.includes(word) && !FUNCTION_TERMS.has(word.term))
    .map(({ term }) => bases.get(term) ?? term)
    .filter((term) => !FUNCTION_TERMS.has(term));
  const subject = names.find((name) => words.slice(0, 2).includes(name));
  const kind = isTalk(text, names, terms, index) ? 'talk' : kindOfPlot(tagged);
  return {
    text,
    kind,
    names: kind === 'talk' ? names.filter(({ term }) => index.names.has(term)) : names,
    pairs: pairsOf(words),
    terms,
    subject,
  };
}
