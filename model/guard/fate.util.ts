import type { Claim } from './claim.util.ts';
import { FATES, KINSHIPS } from './cues.util.ts';
import { placesOf, type Story } from './story-index.util.ts';
import { plainText } from './words.util.ts';

const KILLED = 'killed|murdered|slain|executed|assassinated|eaten|dead';
const KILLS = 'kills|killed|killing|murders|murdered|executes|executed|(?:death|murder|loss) of';

/** Whether a text says that the named one died, as opposed to killing or being threatened. */
function tellsDeathOf(name: string, text: string): boolean {
  const afterName = `'s? (?:death|funeral|grave|murder|demise|sacrifice)| (?:\\w+ ){0,2}(?:dies|died|perishe[sd]|passe[sd] away|sacrifice[sd] \\w+self)| (?:is|was|gets|got|been)(?:n't)? (?:\\w+ )?(?:${KILLED})| (?:is [^.]*|\\w+) (?:his|her) (?:own )?death`;
  return new RegExp(`\\b${name}(?:${afterName})\\b|\\b(?:${KILLS}) (?:both )?${name}\\b(?!')`, 'i').test(
    plainText(text),
  );
}

const kindsIn = (kinds: readonly ReadonlySet<string>[], terms: string[]): ReadonlySet<string>[] =>
  kinds.filter((kind) => terms.some((term) => kind.has(term)));

function watchedWith({ index, watched }: Story, terms: Iterable<string>): Set<number> {
  return new Set([...terms].flatMap((term) => placesOf(index, term)).filter((place) => watched[place]));
}

/** The watched passages that hold a term of every group. */
function watchedWithAll(story: Story, groups: Iterable<string>[]): number[] {
  const [first = new Set<number>(), ...others] = groups.map((terms) => watchedWith(story, terms));
  return [...first].filter((place) => others.every((places) => places.has(place)));
}

/** Whether the claim tells of a death, return, betrayal or romance that no watched passage tells of the same people. */
export function hasUntoldFate({ text, names, terms, kind }: Claim, story: Story): boolean {
  const victims = names.filter((name) => tellsDeathOf(name.text, text));
  const isTold = ({ term, text: name }: (typeof victims)[number]): boolean =>
    [...watchedWith(story, [term])].some((place) => {
      const passage = story.index.passages[place]!;
      return tellsDeathOf(name, `${passage.name}. ${passage.text}`);
    });
  if (!victims.every(isTold)) return true;

  const people = names.length && kind !== 'talk' ? [names.map(({ term }) => term)] : [];
  const kin = kindsIn(KINSHIPS, terms);
  return kindsIn(FATES, terms).some((fate) => !watchedWithAll(story, [fate, ...people, ...kin]).length);
}

/** Whether a text calls one name by the other: "A, a young B" or "the B A". */
function equates(text: string, name: string, other: string): boolean {
  const pattern = `\\b${name}(?: \\w+)?(?:,| is| the| as| becomes) (?:[\\w-]+ ){0,4}${other}|\\b${other},? (?:\\w+ ){0,2}${name}\\b`;
  return new RegExp(pattern).test(plainText(text));
}

/** Whether a description says who someone is ("A is the B", "A is B's son") where no watched passage does. */
export function hasUntoldTie({ text, subject, names, terms }: Claim, story: Story): boolean {
  if (!subject) return false;
  const people = names.map(({ term }) => term);
  const rest = text.slice(subject.offset + subject.text.length);
  const isTold = (kinship: ReadonlySet<string>): boolean =>
    watchedWithAll(story, [people, kinship]).length > 0;
  if (!kindsIn(KINSHIPS, terms).every(isTold)) return true;
  // "A's father is ..." tells of someone whom the sentence does not even name.
  if (rest.startsWith("'s ") && kindsIn(KINSHIPS, terms.slice(0, 2)).length) return true;

  const other = names.find((name) => new RegExp(`^ is ([\\w-]+ ){0,3}${name.text}\\b`).test(rest));
  if (!other) return false;
  const together = watchedWithAll(story, [[subject.term], [other.term]]);
  if (rest.includes(`${other.text}'`)) return kindsIn(KINSHIPS, terms).length > 0 && !together.length;
  const isIdentity = !/ (of|on|in|from|to|with|for|at|behind|who|and) /.test(
    rest.slice(0, rest.indexOf(other.text)),
  );
  return (
    isIdentity &&
    !together.some((place) => equates(story.index.passages[place]!.text ?? '', subject.text, other.text))
  );
}
