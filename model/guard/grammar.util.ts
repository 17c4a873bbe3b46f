import nlp from 'compromise/two';

import type { Word } from './words.util.ts';

/**
 * How a sentence about the story is put: a `description` says what someone is like, a `recollection`
 * tells an event as past and a `narration` tells one in the present.
 */
export type Telling = 'description' | 'recollection' | 'narration';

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
  /^(comes from|(is|are) (known|used|called|obsessed|devoted|determined|driven|convinced|terrified|scared|haunted|worried))\b|\b(always|constantly|usually|often)\b/;
/** A stative verb may bring in an event all the same: "has to leave", "is angry and gets thrown out". */
const HAPPENINGS = [
  /^(has|have) to\b/,
  /\b(gets?|is|are) (\w+ed|thrown|beaten|taken|caught|sent|torn) (by|out|off|away|into|to)\b/,
  /(?<!when (he|she|they) )\b(becomes|joins|returns|defeats|wins|loses|leaves|comes back|takes over|transforms?|turns? into)\b/,
  /\b(the (\w+ )?(winner|champion|runner)|after \w+ing|during)\b/,
];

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

export function tellingOf(tagged: TaggedWord[]): Telling {
  const [main, second] = tagged.filter((word, position) => isFiniteVerb(word, tagged[position - 1]));
  if (!main) return 'narration';
  const subject = tagged.slice(0, tagged.indexOf(main));
  const mayBePlural = subject.some(({ normal }) => normal === 'the' || normal === 'and');
  if (UNCHANGING_PAST.test(main.normal)) return mayBePlural ? 'narration' : 'recollection';
  if (isPast(main)) return 'recollection';
  const phrase = tagged.slice(tagged.indexOf(main)).map(spelling).join(' ');
  const hasParticiple = main.tags.includes('Auxiliary') && second !== undefined && isPast(second);
  if (HABIT.test(phrase)) return 'description';
  if (BACKSTORY.test(phrase) || (hasParticiple && /^(has|have) (?!to\b)/.test(phrase))) return 'recollection';
  if (hasParticiple || HAPPENINGS.some((pattern) => pattern.test(phrase))) return 'narration';
  return STATIVE.test(main.root ?? spelling(main)) ? 'description' : 'narration';
}
