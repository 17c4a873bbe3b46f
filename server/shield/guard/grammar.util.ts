import nlp from 'compromise/two';

import type { Word } from './words.util.ts';

/**
 * How a sentence about the story is put: a `description` says what someone is like, a `statement` gives
 * a fact about them, a `recollection` tells an event as past and a `narration` tells one in the present.
 */
export type Telling = 'description' | 'statement' | 'recollection' | 'narration';

export interface TaggedWord {
  normal: string;
  post: string;
  /** The full form of half a contraction. */
  implicit?: string;
  root?: string;
  tags: string[];
}

/** A name that the tagger knows, so that it does not read a character called Dash as a verb. */
const PLAIN_NAME = 'John';
const PAST_AUXILIARY = /^(was|were|had|did|got)(n't)?$/;
/** After one name these are past: the present would end in -s. */
const UNCHANGING_PAST = /^(put|beat|set|hit|cut|hurt|quit|shut|split|cast)$/;
const BACKSTORY = /\b(because|after|since) (he|she|they) (was|were|had|\w+ed)\b/;
/** Verbs that say how someone is rather than what happens. */
const STATIVE =
  /^(be|is|are|have|has|love|like|hate|want|care|seem|feel|work|live|act|tend|can|know|dream|believe|remain|serve|look|prefer|rely|adore|resent|enjoy|hope|lead|admire|fear|dislike|struggle)$/;
const HABIT =
  /^((is|are) (known|used|called|obsessed|devoted|determined|driven|convinced|terrified|scared|haunted|worried))\b|\b(always|constantly|usually|often)\b/;
/** A stative verb may bring in an event all the same: "has to leave", "is angry and gets thrown out". */
const HAPPENINGS = [
  /^(has|have) to\b/,
  /\b(gets?|is|are) (\w+ed|thrown|beaten|taken|caught|sent|torn) (by|out|off|away|into)\b|\b(sent|taken|forced) to\b/,
  /(?<!when (he|she|they) )\b(becomes|joins|returns|defeats|wins|loses|leaves|comes back|takes over|transforms?|turns? into)\b/,
  /\b(the (\w+ )?(winner|champion|runner)|after \w+ing|during)\b/,
];

/** "Has royal blood", "is not", "is in" and "is hiding a" give facts, whatever adjectives come with them. */
const BARE_FACT =
  /^((has|have)(?! an? )|(is|are) (not|in|(\w+ly |only |still )?\w+ing (an?|the|his|her|their|him|them|to)))\b/;
/** "... is a cook who hates fish". */
const HABITUAL_ROLE = /^(is|are) (an?|the) .*\bwho (\w+s|can)\b/;
/** Makes a habit of the verb before it: "... scowls, but he is kind". */
const CHARACTER_CLAUSE = /\b(he|she) is\b/;

export function tagWords(text: string, names: Word[]): TaggedWord[] {
  const masked = names.reduceRight(
    (rest, { offset, text: name }) => rest.slice(0, offset) + PLAIN_NAME + rest.slice(offset + name.length),
    text,
  );
  const sentences: { terms: TaggedWord[] }[] = nlp(masked).compute('root').json();
  return sentences.flatMap(({ terms }) => terms);
}

const spelling = ({ implicit, normal }: TaggedWord): string => implicit ?? normal;

function isFiniteVerb({ tags, normal }: TaggedWord, previous: TaggedWord | undefined): boolean {
  // The tagger takes some verbs for nouns, and a later clause would then pass for the main one.
  const followsName = previous?.normal === PLAIN_NAME.toLowerCase() && !previous.post.trim();
  if (followsName && (tags.includes('Plural') || UNCHANGING_PAST.test(normal))) return true;
  return (
    tags.includes('Verb') &&
    !tags.includes('Particle') &&
    !tags.includes('Gerund') &&
    previous?.normal !== 'to'
  );
}

const isPast = (verb: TaggedWord): boolean =>
  verb.tags.includes('PastTense') || PAST_AUXILIARY.test(spelling(verb)) || UNCHANGING_PAST.test(verb.normal);

const finiteVerbs = (tagged: TaggedWord[]): TaggedWord[] =>
  tagged.filter((word, position) => isFiniteVerb(word, tagged[position - 1]));

/** The words before the main verb: none in an order or a fragment. */
export function grammaticalSubject(tagged: TaggedWord[]): TaggedWord[] {
  const [main] = finiteVerbs(tagged);
  return main ? tagged.slice(0, tagged.indexOf(main)) : [];
}

/** An adjective that says what someone is like, unlike "first" or the "able" of "able to". */
function isTrait({ tags }: TaggedWord, position: number, words: TaggedWord[]): boolean {
  // The tagger takes the participle of "the unhinged officer" for a verb.
  if (tags.includes('PastTense')) return Boolean(words[position - 1]?.tags.includes('Determiner'));
  return tags.includes('Adjective') && !tags.includes('Ordinal') && words[position + 1]?.normal !== 'to';
}

/** One adjective may only dress up a fact ("is the new captain"), so a named person needs two, or a further clause. */
function isPortrait(tagged: TaggedWord[], predicate: TaggedWord[]): boolean {
  const isNamed = tagged.some(({ normal }) => normal === PLAIN_NAME.toLowerCase());
  const goesOn = tagged.some(({ normal, post }) => normal === 'who' || post.includes(','));
  return predicate.filter(isTrait).length >= (isNamed && !goesOn ? 2 : 1);
}

export function tellingOf(tagged: TaggedWord[]): Telling {
  const [main, second] = finiteVerbs(tagged);
  if (!main) return 'narration';
  const predicate = tagged.slice(tagged.indexOf(main));
  const mayBePlural = grammaticalSubject(tagged).some(({ normal }) => normal === 'the' || normal === 'and');
  if (UNCHANGING_PAST.test(main.normal)) return mayBePlural ? 'narration' : 'recollection';
  if (isPast(main)) return 'recollection';
  const phrase = predicate.map(spelling).join(' ');
  const hasParticiple = main.tags.includes('Auxiliary') && second !== undefined && isPast(second);
  if (HABIT.test(phrase)) return 'description';
  if (BACKSTORY.test(phrase) || (hasParticiple && /^(has|have) (?!to\b)/.test(phrase))) return 'recollection';
  if (hasParticiple || HAPPENINGS.some((pattern) => pattern.test(phrase))) return 'narration';
  if (!STATIVE.test(main.root ?? spelling(main)))
    return CHARACTER_CLAUSE.test(phrase) ? 'statement' : 'narration';
  if (BARE_FACT.test(phrase)) return 'statement';
  return isPortrait(tagged, predicate) || HABITUAL_ROLE.test(phrase) ? 'description' : 'statement';
}
