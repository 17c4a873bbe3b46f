// Talk is what says nothing of the story. It is known by what it is made of.
import { withoutHarmless } from './harmless-phrases.util.ts';
import { pointsAhead } from './pointing-ahead.util.ts';
import { tellOfStory } from './strays.util.ts';
import {
  DEFINITE,
  isOnCraft,
  PERSONAL,
  PLOT,
  VIEWING,
  VOCABULARY,
  WORLDLY_NAMES,
  type TalkScope,
} from './talk-vocabulary.ts';
import { isOrdinary, wordsOf, type Word } from './words.util.ts';

const LONGEST_SENTENCE = 300;
/** Of words from outside the vocabulary. Without summaries, nothing tells which of them are the story's. */
const MOST_STRAYS = { told: 6, untold: 3 };
/** Adverbs and adjectives, by their endings. They say how something is, not what happens. */
const QUALITY = /..(?:[^i]ly|ily(?<!family)|ful|ous|less|esque|ish|ier|iest)$/;
const OF_SHOW = /^(?:(?:is |has |does )?(?:it|this)|watching|(?:few|most|some) (?:shows|anime|series))\b/i;
const IMPRESSION = /\b(?:feels?|looks?|sounds?) (?:like|as)\b/i;
const VERDICT =
  /^\W*(?:yes|yep|yeah|nope|no|not|maybe|exactly|absolutely|definitely|(?:good|great|nice) (?:guess|catch|theory))\b|\b(?:right|wrong|close|true)\b/i;

function isName({ text, term, isCapitalised, isOpening }: Word, { index, credits }: TalkScope): boolean {
  if (/^\d+$/.test(term) || (credits.has(term) && !index.names.has(term))) return false;
  if (WORLDLY_NAMES.has(term)) return isCapitalised && term.length === 2 && index.names.has(term);
  // Bands and formats are written in capitals, and characters are not.
  if (/^\p{Lu}{3,}$/u.test(text)) return index.postings.has(term);
  if (isCapitalised && !isOpening) return true;
  if (VOCABULARY.has(term)) return false;
  // A model writes names with capitals, so a rare word in lower case is one only if the story has it.
  if (!isOrdinary(term)) return isOpening || index.postings.has(term);
  return isCapitalised && index.names.has(term);
}

/** A genre and a show's execution share their stems with words of fate, and an animal its stem with animation. */
const isOfPlot = ({ term, text }: Word): boolean =>
  /^animals?$/i.test(text) || (PLOT.has(term) && !/^(?:survival|execution)$/i.test(text));

/** Whether a sentence names nobody, tells no event and does not point ahead. `before` is the talk that leads up to it. */
export function isTalk(sentence: string, scope: TalkScope, before = ''): boolean {
  if (sentence.length > LONGEST_SENTENCE) return false;
  const text = withoutHarmless(sentence, scope, before);
  // An emoji or another script can tell what no word does.
  if (/[^ -~\p{Pd}“”…]/u.test(text) || /[<>{}|\\@]|:\/\//.test(text)) return false;
  const words = wordsOf(text);
  const terms = words.map(({ term }) => term);
  if (!words.length || words.some(isOfPlot) || words.some((word) => isName(word, scope))) return false;
  if (pointsAhead(text, terms, scope)) return false;

  const isKnown = (term: string): boolean =>
    VOCABULARY.has(term) || WORLDLY_NAMES.has(term) || scope.credits.has(term) || /^\d/.test(term);
  const strays = words.filter(({ text, term }) => !isKnown(term) && !QUALITY.test(text));
  // Everyday words can tell of the story too, but then they speak of neither the show nor the viewer.
  const isOfViewer = PERSONAL.test(text) || terms.some((term) => VIEWING.has(term));
  if (!strays.length) return isOfViewer || !DEFINITE.test(words[0].text) || /^that/i.test(text);
  return (
    (isOfViewer || OF_SHOW.test(text) || IMPRESSION.test(text)) &&
    strays.length <= MOST_STRAYS[scope.hasSummaries ? 'told' : 'untold'] &&
    !tellOfStory(strays, words, text, scope)
  );
}

/** Whether talk has a subject of its own. "It is so sad" takes its meaning from what went before. */
export const standsAlone = (sentence: string): boolean =>
  isOnCraft(wordsOf(sentence)) || /^(?:what|how|which) .*\byour?\b.*\?$/i.test(sentence);

/** Whether it confirms or denies. */
export const isVerdict = (sentence: string): boolean => VERDICT.test(sentence);
