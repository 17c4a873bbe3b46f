import { readClaim, type Claim } from './claim.util.ts';
import { FATES, FORESHADOWING, FUTURE, PREDICTION, UNMASKING, VERDICT } from './cues.util.ts';
import { CLEAR_LEAN, SURE_LEAN, weighEvidence, type Evidence } from './evidence.util.ts';
import { hasUntoldDeath, hasUntoldFate, hasUntoldTie } from './fate.util.ts';
import { hasUnseenName } from './names.util.ts';
import { LONGEST_SENTENCE } from './sentences.util.ts';
import type { Story } from './story-index.util.ts';
import { isEnglish, wordsOf } from './words.util.ts';

export type Doubt =
  | 'unreadable'
  | 'unseen-name'
  | 'foreshadowing'
  | 'verdict'
  | 'no-summaries'
  | 'untold-fate'
  | 'closer-to-later'
  | 'unsupported';

export interface GuardScope extends Story {
  showNames: readonly string[];
  /** Names that are no part of the story: its studios and its cast. */
  credits: readonly string[];
  /** Whether any watched episode has a summary to hold a claim against. */
  hasSummaries: boolean;
}

/** The most that each kind of claim may lean toward later episodes. */
const MOST_LEAN = { talk: 3, description: 2, statement: 0.6, recollection: 0, narration: 0 };
/** The least that a fact or a past event needs, of weight in one watched passage less its lean. */
const LEAST_BACKING = 5;

function isReadable({ text, names }: Claim): boolean {
  const words = wordsOf(text).filter((word) => !word.isCapitalised && !/^\d/.test(word.term));
  const strange = words.filter(({ term }) => !isEnglish(term) && !names.some((name) => name.term === term));
  return strange.length * 3 <= words.length && !/(?!\p{Script=Latin})\p{L}/u.test(text);
}

/** Whether one watched passage holds this share of the claim, and no later one rivals it. */
const isRetold = ({ lean, watched, whole }: Evidence, share: number): boolean =>
  lean <= SURE_LEAN && watched >= whole * share;

/** A short claim weighs little, so it is enough that one watched passage holds all of it, unless it denies it. */
const isWhollyTold = ({ text }: Claim, { lean, watched, deeds, whole }: Evidence): boolean =>
  lean < 0 && deeds > 0 && watched >= whole * 0.99 && !/\b(not|never|no)\b|n't/i.test(text);

function isSupported(claim: Claim, evidence: Evidence, scope: Story, previous?: Claim): boolean {
  if (claim.kind === 'narration') return isRetold(evidence, 0.5) && evidence.deeds * 2 >= evidence.watched;
  if (claim.kind !== 'recollection' && hasUntoldTie(claim, evidence, scope)) return false;
  if (isRetold(evidence, 0.25)) return true;
  if (UNMASKING.test(claim.text)) return false;
  const carriesOn = !claim.names.length && previous !== undefined && previous.kind !== 'talk';
  if (carriesOn) return true;
  if (claim.kind === 'description') return claim.subject !== undefined;
  return isWhollyTold(claim, evidence) || evidence.watched - evidence.lean >= LEAST_BACKING;
}

function doubtAbout(claim: Claim, scope: GuardScope, previous?: Claim): Doubt | null {
  if (!isReadable(claim)) return 'unreadable';
  const evidence = weighEvidence(claim, scope);
  if (hasUnseenName(claim, evidence, scope)) return 'unseen-name';
  if (FORESHADOWING.test(claim.text)) return 'foreshadowing';
  const isPlot = claim.kind !== 'talk' || claim.terms.some((term) => FATES.some((fate) => fate.has(term)));
  if (claim.kind !== 'recollection' && (isPlot ? FUTURE : PREDICTION).test(claim.text))
    return 'foreshadowing';
  if (isPlot && !scope.hasSummaries) return 'no-summaries';
  const isClearlyPast = claim.kind === 'recollection' && evidence.lean <= CLEAR_LEAN;
  if (hasUntoldDeath(claim, scope) || (!isClearlyPast && hasUntoldFate(claim, scope))) return 'untold-fate';
  if (evidence.lean > MOST_LEAN[claim.kind]) return 'closer-to-later';
  return isPlot && !isSupported(claim, evidence, scope, previous) ? 'unsupported' : null;
}

/** "Some Show is a classic" is about the show. After "the", or as one word, its name may be a thing or a hero in it. */
function withoutShowName(sentence: string, showNames: readonly string[]): string {
  return showNames
    .filter((name) => name.includes(' ') && !sentence.toLowerCase().includes(`the ${name.toLowerCase()}`))
    .reduce((text, name) => text.replaceAll(name, 'this show'), sentence);
}

/** Judges the sentences of one reply, in order: the doubt about each, or null if it may be sent. */
export type Guard = (sentence: string) => Doubt | null;

export function createGuard(question: string, scope: GuardScope): Guard {
  const credits = new Set(wordsOf([...scope.showNames, ...scope.credits].join(' ')).map(({ term }) => term));
  const read = (sentence: string): Claim =>
    readClaim(withoutShowName(sentence, scope.showNames), scope.index, credits);
  let previous: Claim | undefined;
  return (sentence) => {
    if (sentence.length > LONGEST_SENTENCE) return 'unreadable';
    // "Yes" and "No" hold no story words, and are as telling as the question that they settle.
    if (VERDICT.test(sentence) && read(question.replace(/\W+$/, '')).kind !== 'talk') return 'verdict';
    const claim = read(sentence);
    const doubt = doubtAbout(claim, scope, previous);
    previous = claim;
    return doubt;
  };
}
