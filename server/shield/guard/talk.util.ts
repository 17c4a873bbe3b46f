import type { Claim } from './claim.util.ts';
import { CRAFT, VIEWING } from './cues.util.ts';
import { grammaticalSubject, type TaggedWord } from './grammar.util.ts';
import type { StoryIndex } from './story-index.util.ts';
import { termOf } from './words.util.ts';

const THIRD_PERSON = /\b(he|she|him|his|her|hers|himself|herself)\b/i;
const SPEAKER = /\b(i|me|my)\b/i;
const ADDRESS = /\b(i|me|my|you|your)\b/i;
const THIS_SHOW = /\b(here|this)\b/i;
/** Verbs that give an impression. */
const IMPRESSION =
  /\b(feels?|looks?|looked|sounds?|seems?|(makes?|gives?|keeps?) it(?! (home|out|back|to)))\b/;
/** A subject that is the show, the speaker or the viewer, or none at all. */
const OUTSIDE_SUBJECT = /\b(i|we|you|it|who|what|how)\b|\b(this|that)( one)?$|^$/;
/** A scene told inside a remark: "I love the part where the ...". */
const SCENE_CLAUSE =
  /\b(where|once|when|until|after) (the|a|an|they|their|someone) (?!(\w+ )?(episode|season|show|series|opening|music|pacing|credits|story))/i;

/** Whether someone is pointed out without a name: "the old captain". */
function pointsAtSomeone(tagged: TaggedWord[]): boolean {
  const isDefinite = (position: number): boolean =>
    tagged
      .slice(Math.max(0, position - 3), position)
      .some(({ normal }) => /^(the|that|those|both)$/.test(normal));
  return tagged.some(
    ({ tags, normal }, position) =>
      tags.includes('Actor') && !VIEWING.has(termOf(normal)) && isDefinite(position),
  );
}

/** Whether something that the summaries know of ("the ship") does something. */
function isStoryEvent({ kind, text }: Claim, subject: string[], index: StoryIndex): boolean {
  if (kind === 'statement' || SPEAKER.test(text) || !/^(the|an?|both)$/.test(subject[0] ?? '')) return false;
  return subject.some((word) => index.postings.has(termOf(word)));
}

/** Whether a sentence is about the show or the viewer. It is about the story unless something shows otherwise. */
export function isTalk(claim: Claim, tagged: TaggedWord[], index: StoryIndex): boolean {
  const { text, names, terms, pairs, kind } = claim;
  // A name that the story never uses, beside a word such as "soundtrack", is one of the show's makers.
  const isOfMakers =
    names.every(({ term }) => !index.names.has(term)) && terms.some((term) => CRAFT.has(term));
  if (names.length && isOfMakers) return true;
  const plotTerms = terms.filter((term) => !VIEWING.has(term));
  if (names.length) return text.endsWith('?') && ADDRESS.test(text) && plotTerms.length <= 2;
  // Some names are made of everyday words alone, and show only as a pair.
  if (pairs.some((pair) => index.names.has(pair))) return false;
  if (THIRD_PERSON.test(text) || SCENE_CLAUSE.test(text)) return false;

  const subject = grammaticalSubject(tagged)
    .map(({ normal }) => normal.replace(/'.*/, ''))
    .filter(Boolean);
  if (subject.some((word) => VIEWING.has(termOf(word)))) return true;
  const pointsAtSomething = subject.length > 1 && /^(that|those)$/.test(subject[0]!);
  if (subject.includes('they') || pointsAtSomething || pointsAtSomeone(tagged)) return false;
  if (OUTSIDE_SUBJECT.test(subject.join(' ')) || kind === 'description' || terms.length <= 1) return true;
  if (IMPRESSION.test(text)) return true;
  if (isStoryEvent(claim, subject, index)) return false;
  return plotTerms.length < terms.length || ADDRESS.test(text) || THIS_SHOW.test(text);
}
