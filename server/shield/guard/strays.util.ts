// A stray is a word from outside the vocabulary of talk.
import { liesAhead, placesOf } from './story-index.util.ts';
import { DEFINITE, GRIEF, isOnCraft, PERSONAL, type TalkScope } from './talk-vocabulary.ts';
import { FUNCTION_TERMS, spokenShare, wordsOf, type Word } from './words.util.ts';

/** A word that makes up more of spoken English than this turns up in any story. */
const COMMON_SHARE = 5e-5;
/** What follows these is something that happens. */
const EVENT_CLAUSE = /\b(?:when|during|as the|once|until|after the|who|how the|that the|imagine)\b/i;
const FORETELLING = /\b(?:will|won't|wouldn't|gonna|going to|soon|start|might want)\b|'ll\b/i;
const DEMONSTRATIVE = /^(?:that|those)$/i;

/** "The dog" and "that old key" can only be the story's. */
function isPointedAt(stray: Word, words: Word[]): boolean {
  const at = words.indexOf(stray);
  const [second, first] = [words[at - 1], words[at - 2]];
  return (
    DEFINITE.test(second?.text ?? '') ||
    (!!first && DEFINITE.test(first.text) && !FUNCTION_TERMS.has(second.term))
  );
}

/** "The fight on the roof" and "the scene with the dog" tell of something, whatever the summaries hold. */
function isPlaced(stray: Word, words: Word[]): boolean {
  const before = words.slice(0, words.indexOf(stray)).map(({ text }) => text);
  return /(?:^|\b(?:with|on|at|in|about) )(?:the|that|those)$|\b(?:that|those)(?: \w+)?$/i.test(
    before.join(' '),
  );
}

/** "Like a mountain" and "with a friend" are of no story. */
function isAnyOne(stray: Word, words: Word[]): boolean {
  const before = words.slice(0, words.indexOf(stray)).map(({ text }) => text);
  return /\b(?:like|with|as|than|phone|call|tell) an?(?: \w+)?$/i.test(before.join(' '));
}

/** Whether some of the strays stand for a thing or an event in the story. */
export function tellOfStory(strays: Word[], words: Word[], text: string, scope: TalkScope): boolean {
  const event = EVENT_CLAUSE.exec(text);
  const told = event ? wordsOf(text.slice(event.index)).map(({ term }) => term) : [];
  const isSad = words.some(({ term }) => GRIEF.has(term));
  const mayBeOwn = ({ term }: Word): boolean =>
    !scope.hasSummaries || isSad || placesOf(scope.index, term).length > 0;
  if (strays.some((stray) => told.includes(stray.term) && (mayBeOwn(stray) || isPointedAt(stray, words))))
    return true;
  if (
    strays.some((stray) => DEMONSTRATIVE.test(words[words.indexOf(stray) - 1]?.text ?? '') && mayBeOwn(stray))
  )
    return true;
  if (isOnCraft(words)) return scope.hasSummaries && !isSad && strays.filter(mayBeOwn).length > 2;
  const ahead = strays.filter(
    (stray) =>
      liesAhead(scope, stray.term) && spokenShare(stray.term) < COMMON_SHARE && !isAnyOne(stray, words),
  );
  return (
    !scope.hasSummaries ||
    FORETELLING.test(text) ||
    strays.some((stray) => isPointedAt(stray, words) && (mayBeOwn(stray) || isPlaced(stray, words))) ||
    (!PERSONAL.test(text) && strays.filter(mayBeOwn).length > 1) ||
    ahead.reduce((places, { term }) => places + placesOf(scope.index, term).length, 0) > 1
  );
}
