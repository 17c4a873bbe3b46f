import type { Claim } from './claim.util.ts';
import { DEATH, FATES, KINSHIPS } from './cues.util.ts';
import { SURE_LEAN, type Evidence } from './evidence.util.ts';
import { placesWith, type Story } from './story-index.util.ts';
import { plainText, type Word } from './words.util.ts';

/** A sentence with no more terms than this, names aside, is there only to say who someone is. */
const BARE_TERMS = 3;
const PASSING_LEAN = 0.5;
/** Later summaries that must leave someone out before they count as gone. */
const ABSENCE = 10;
const LINKING_WORD = / (of|on|in|from|to|with|for|at|behind|who|and) /;

const kindsIn = (kinds: readonly ReadonlySet<string>[], terms: string[]): ReadonlySet<string>[] =>
  kinds.filter((kind) => terms.some((term) => kind.has(term)));

function textAt({ index }: Story, place: number): string {
  const passage = index.passages[place];
  return plainText(`${passage?.name ?? ''}. ${passage?.text ?? ''}`);
}

/** Whether a text speaks of the named one's own death, as opposed to their killing or being threatened. */
function tellsDeathOf(name: string, text: string): boolean {
  const patterns = [
    `${name}(?: \\w+)?'s? (?:death|funeral|grave|murder|demise|sacrifice)`,
    `${name} (?:\\w+ ){0,2}(?:dies|died|perishe[sd]|passe[sd] away|sacrifice[sd] \\w+self)`,
    `${name} (?:is|was|gets|got|has been)(?:n't)? (?:\\w+ )?(?:killed|murdered|slain|executed|assassinated|eaten|dead)`,
    `${name} (?:is [^.]*|\\w+) (?:his|her) (?:own )?death`,
    `(?:kills|killed|killing|murders|murdered|executes|executed|(?:death|murder|loss) of) (?:both )?${name}\\b(?!')`,
  ];
  return new RegExp(`\\b(?:${patterns.join('|')})\\b`, 'i').test(text);
}

/** Whether the story has gone on without someone: in the last watched passage, and in a good many later ones. */
function hasLeftTheStory(term: string, story: Story): boolean {
  const { watched, later } = placesWith(story, [term]);
  if (!watched.length || later.length || watched.includes(story.watched.lastIndexOf(true))) return false;
  return story.index.passages.filter(({ text }, place) => text && !story.watched[place]).length >= ABSENCE;
}

/**
 * Whether the claim names a death that may still lie ahead. One is behind the viewer if a watched passage
 * tells it, or if it is told as past and the story has gone on without the victim.
 */
export function hasUntoldDeath({ text, names, kind }: Claim, story: Story): boolean {
  const isBehind = ({ term, text: name }: Word): boolean =>
    placesWith(story, [term]).watched.some((place) => tellsDeathOf(name, textAt(story, place))) ||
    (kind === 'recollection' && hasLeftTheStory(term, story));
  return names.some((name) => tellsDeathOf(name.text, text) && !isBehind(name));
}

/** Whether the claim tells of a killing, return, betrayal or romance that no watched passage tells of its people. */
export function hasUntoldFate({ text, names, terms, kind }: Claim, story: Story): boolean {
  const people = names.length && kind !== 'talk' ? [names.map(({ term }) => term)] : [];
  const hasVictim = names.some((name) => tellsDeathOf(name.text, text));
  return kindsIn(FATES, terms)
    .filter((fate) => fate !== DEATH || !hasVictim)
    .some((fate) => !placesWith(story, fate, ...people, ...kindsIn(KINSHIPS, terms)).watched.length);
}

/** Whether a text calls one name by the other: "A, a young B" or "the B A". */
function equates(text: string, name: string, other: string): boolean {
  const nameFirst = `\\b${name}(?: \\w+)?(?:,| is| the| as| becomes) (?:[\\w-]+ ){0,4}${other}`;
  return new RegExp(`${nameFirst}|\\b${other},? (?:\\w+ ){0,2}${name}\\b`).test(text);
}

/**
 * Whether a description says who someone is ("A is the B", "A is B's son") where no watched passage does.
 * Said in passing, a tie is doubted only if the sentence leans toward later episodes.
 */
export function hasUntoldTie(
  { text, subject, names, terms }: Claim,
  { lean }: Evidence,
  story: Story,
): boolean {
  if (!subject) return false;
  const rest = text.slice(subject.offset + subject.text.length);
  // "A's father is ..." tells of someone whom the sentence does not even name.
  if (rest.startsWith("'s ") && kindsIn(KINSHIPS, terms.slice(0, 2)).length) return true;
  if (lean <= (terms.length > BARE_TERMS ? PASSING_LEAN : SURE_LEAN)) return false;

  const everyone = names.map(({ term }) => [term]);
  const isUntold = (kinship: ReadonlySet<string>): boolean =>
    !placesWith(story, kinship, ...everyone).watched.length;
  if (kindsIn(KINSHIPS, terms).some(isUntold)) return true;

  const other = names.find((name) => new RegExp(`^ is ([\\w-]+ ){0,3}${name.text}\\b(?!')`).test(rest));
  if (!other || LINKING_WORD.test(rest.slice(0, rest.indexOf(other.text)))) return false;
  const together = placesWith(story, [subject.term], [other.term]).watched;
  return !together.some((place) => equates(textAt(story, place), subject.text, other.text));
}
