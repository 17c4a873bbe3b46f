import type { Claim } from './claim.util.ts';
import { CLEAR_LEAN, SURE_LEAN, type Evidence } from './evidence.util.ts';
import { placesWith, type Story } from './story-index.util.ts';
import { isOrdinary, type Word } from './words.util.ts';

/** Whether the claim names someone or something that the watched passages do not. */
export function hasUnseenName(
  { names, pairs, subject, kind }: Claim,
  { lean }: Evidence,
  story: Story,
): boolean {
  const { index, watched } = story;
  const usesOf = (key: string): readonly number[] => index.names.get(key) ?? [];
  const isSeenAsName = (key: string): boolean => usesOf(key).some((place) => watched[place]);
  const isSeenAsWords = (...terms: string[]): boolean =>
    placesWith(story, ...terms.map((term) => [term])).watched.length > 0;

  // Summaries skip many places, techniques and minor figures. Beside a known subject, a name is taken for
  // such a gap if no later passage makes much of it.
  const hasKnownSubject = kind !== 'narration' && (subject ? isSeenAsName(subject.term) : lean <= CLEAR_LEAN);
  const mostLaterUses = kind === 'recollection' && lean <= CLEAR_LEAN ? 1 : 0;
  const isPlainlyWatched = hasKnownSubject && lean <= SURE_LEAN;
  const isAside = (term: string): boolean =>
    hasKnownSubject &&
    (usesOf(term).length <= mostLaterUses || isSeenAsWords(term) || (isPlainlyWatched && isOrdinary(term)));

  const isKnown = ({ term }: Word): boolean =>
    isSeenAsName(term) || isAside(term) || (!usesOf(term).length && isSeenAsWords(term));
  const isLaterPair = (pair: string): boolean => {
    const terms = pair.split(' ');
    return (
      usesOf(pair).length > 0 && !isSeenAsName(pair) && terms.some(isOrdinary) && !isSeenAsWords(...terms)
    );
  };
  return !names.every(isKnown) || (!isPlainlyWatched && pairs.some(isLaterPair));
}
