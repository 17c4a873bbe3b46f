import { readClaim, type Claim } from './claim.util.ts';
import { FATES, FORESHADOWING, FUTURE, UNMASKING } from './cues.util.ts';
import { weighEvidence, type Evidence } from './evidence.util.ts';
import { hasUntoldFate, hasUntoldTie } from './fate.util.ts';
import type { Story } from './story-index.util.ts';
import { isEnglish, isOrdinary, wordsOf } from './words.util.ts';

export type Doubt =
  | 'unreadable'
  | 'unseen-name'
  | 'foreshadowing'
  | 'no-summaries'
  | 'untold-fate'
  | 'closer-to-later'
  | 'unsupported';

export interface GuardScope extends Story {
  /** Names that are no part of the story: the title, its studios and its cast. */
  credits: readonly string[];
  /** Whether any watched episode has a summary to hold a claim against. */
  hasSummaries: boolean;
}

/** The most that each kind of claim may lean toward later episodes. */
const MOST_LEAN = { talk: 4, description: 2, recollection: 0.6, narration: 0 };
/** The lean at which the watched episodes plainly are the claim's source. */
const SURE_LEAN = -3;
/** The least weight that a recollection must share with one watched passage, with its names and without. */
const LEAST_SUPPORT = 4;
const LEAST_DEEDS = 1.5;

function isReadable({ text, names }: Claim): boolean {
  const words = wordsOf(text).filter((word) => !word.isCapitalised && !/^\d/.test(word.term));
  const strange = words.filter(({ term }) => !isEnglish(term) && !names.some((name) => name.term === term));
  return strange.length * 3 <= words.length && !/(?!\p{Script=Latin})\p{L}/u.test(text);
}

function hasUnseenName({ names, pairs }: Claim, { index, watched }: Story): boolean {
  const isSeen = (places: readonly number[] = []): boolean => places.some((place) => watched[place]);
  const isKnown = (term: string): boolean =>
    isSeen(index.names.get(term)) ||
    (!index.names.has(term) && isOrdinary(term) && isSeen(index.postings.get(term)));
  const isLaterPair = (pair: string): boolean =>
    index.names.has(pair) && !isSeen(index.names.get(pair)) && pair.split(' ').some(isOrdinary);
  return !names.every(({ term }) => isKnown(term)) || pairs.some(isLaterPair);
}

function isSupported(claim: Claim, evidence: Evidence, scope: Story, previous?: Claim): boolean {
  if (claim.kind === 'description' && hasUntoldTie(claim, scope)) return false;
  if (evidence.lean <= SURE_LEAN && evidence.watched * 4 >= evidence.whole) return true;
  if (UNMASKING.test(claim.text)) return false;
  const carriesOn = !claim.names.length && previous !== undefined && previous.kind !== 'talk';
  if (claim.kind === 'recollection')
    return carriesOn || (evidence.watched >= LEAST_SUPPORT && evidence.deeds >= LEAST_DEEDS);
  if (claim.kind === 'description') return carriesOn || claim.subject !== undefined;
  return false;
}

function doubtAbout(claim: Claim, scope: GuardScope, previous?: Claim): Doubt | null {
  if (!isReadable(claim)) return 'unreadable';
  if (hasUnseenName(claim, scope)) return 'unseen-name';
  if (FORESHADOWING.test(claim.text)) return 'foreshadowing';
  const isPlot = claim.kind !== 'talk' || claim.terms.some((term) => FATES.some((fate) => fate.has(term)));
  if (isPlot && claim.kind !== 'recollection' && FUTURE.test(claim.text)) return 'foreshadowing';
  if (isPlot && !scope.hasSummaries) return 'no-summaries';
  if (hasUntoldFate(claim, scope)) return 'untold-fate';
  const evidence = weighEvidence(claim, scope);
  if (evidence.lean > MOST_LEAN[claim.kind]) return 'closer-to-later';
  return isPlot && !isSupported(claim, evidence, scope, previous) ? 'unsupported' : null;
}

/** A judge of one reply, fed its sentences in order. It answers with its doubt, or null if the sentence may be sent. */
export function createGuard(scope: GuardScope): (sentence: string) => Doubt | null {
  const credits = new Set(wordsOf(scope.credits.join(' ')).map(({ term }) => term));
  let previous: Claim | undefined;
  return (sentence) => {
    const claim = readClaim(sentence, scope.index, credits);
    const doubt = doubtAbout(claim, scope, previous);
    previous = claim;
    return doubt;
  };
}
