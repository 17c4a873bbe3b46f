// Talk is what says nothing of the story. It is known by what it is made of, so an unforeseen sentence is not talk.
import { liesAhead, type Story } from './story-index.util.ts';
import lists from './talk-words.json' with { type: 'json' };
import { FUNCTION_TERMS, isOrdinary, plainText, termOf, termSet, wordsOf, type Word } from './words.util.ts';

export interface TalkScope extends Story {
  /** The terms of the show's studios and cast. */
  credits: ReadonlySet<string>;
  furthest: number;
  /** Whether summaries can tell a stray word from one that the story comes to use. */
  hasSummaries: boolean;
}

const setOf = (...parts: string[][]): ReadonlySet<string> => termSet(parts.flat().join(' '));
const CRAFT = setOf(lists.craft);
/** Words for a show and for watching it, as opposed to what happens in it. */
export const VIEWING = setOf(lists.craft, lists.viewing);
export const VOCABULARY = setOf(lists.craft, lists.viewing, lists.general, lists.ahead, [...FUNCTION_TERMS]);
const PLOT = setOf(lists.plot);
const AHEAD = setOf(lists.ahead);
const GRIEF = setOf(lists.grief);
const WORLDLY_NAMES =
  termSet(`i english japanese japan western tv ova ona op ed ost cgi cg dvd netflix crunchyroll
  studio season episode monday tuesday wednesday thursday friday saturday sunday`);

const LONGEST_SENTENCE = 300;
/** How many words from outside the vocabulary a remark on the craft, and one to the viewer, may hold. */
const MOST_STRAYS = { craft: 4, personal: 2 };

const ENDING_SONG =
  /\b(?:ending(?= (?:song|theme|credits|sequence))|(?<=opening (?:and|or) (?:the )?)ending)/gi;
const COMPOSER =
  /(?:\p{Lu}\p{Ll}+ )?\p{Lu}\p{Ll}+(?='s (?:\w+ )?(?:score|soundtrack|direction))|(?<=\b(?:composed|directed|scored|sung|performed|music|soundtrack|score|song) (?:is )?by )\p{Lu}\p{L}+(?: \p{Lu}\p{L}+)*/gu;
const FUTURE =
  /\b(?:will|won't|gonna|going to|about to|gets|things get|coming|soon|next|yet|ahead|ready)\b|'ll\b/i;
/** Everyday words that together point past the viewer's episode. */
const POINTING = new RegExp(
  [
    '(?:the|it|this|show|story|series|season|arc) ends?(?! of (?:the (?:day|week)|each|every))|end(?:s|ed|ings?)|end (?:up|well|badly|happily)|turns? out',
    'while (?:it|you) (?:lasts?|can)|for now|from here|down the (?:line|road)|n.t expect|(?:second|last|back) half|(?:just )?you see',
    'keep (?:an|a close|your) eyes?|attention to|in mind|seen the last|more than meets|(?:what|as) it (?:seems|looks)',
    "(?:n't|not|never) (?:make it|last|stay|real)|just say|(?:n't|not) say|not saying|all i(?:'ll| will| can) say",
    "there(?:'s| is| will be) an? (?:\\w+ )?(?:episode|scene|moment|arc|reason)|no one|all along|the whole time",
    '(?:last|next) (?:few )?(?:arcs?|seasons?|scene|stretch|fight|battle)|in the manga|never the same|too comfortable',
    '(?:part|scene|episode|moment|bit) where|(?:part|scene|moment|bit) when|(?:second|third|final) season|season (?:\\d|two)|time.?(?:skip|travel)',
    'around for|for long|more than you|only (?:looks|seems)|used to be|takes place|(?:theory|guess) is|new (?:cast|lead)',
    '(?:main|best|favou?rite|that|one) character(?! (?:design|so far))(?!.*\\?)|one of the (?:\\w+ )?(?:cast|characters|team|group)',
  ]
    .map((phrases) => `\\b(?:${phrases})\\b`)
    .join('|'),
  'i',
);
const NUMBERED = /\b(?:episodes?|eps?) (\d+|[a-z]+)/gi;
const SPELLED = 'zero one two three four five six seven eight nine ten eleven twelve'.split(' ');
const PERSONAL = /\b(?:i|me|my|you|your|we)\b|^(?:please|don't|try|grab|take|give|feel free)\b/i;
/** A pronoun for some part of the show that its own sentence names, or for viewers at large. */
const HARMLESS_PRONOUN =
  /(?<=\b(?:episodes|fights|scenes|songs|openings|flashbacks|recaps|jokes|visuals|backgrounds|arcs|fillers?)\b.*)\b(?:they|them|their)\b|(?<=\bfor )everyone|\b(?:nobody|no one)(?= \w+ \w+ you\b)/gi;
/** Adverbs and adjectives, by their endings. They say how something is, not what happens. */
const QUALITY = /..(?:[^i]ly|ily(?<!family)|ful|ous|less|esque|ish)$/;
const IMPRESSION = /\b(?:feels?|looks?|sounds?) (?:like|as)\b/i;
const DEFINITE = /^(?:the|that|those)$/i;
const VERDICT =
  /^\W*(?:yes|yep|yeah|nope|no|not|maybe|exactly|absolutely|definitely|(?:good|great|nice) (?:guess|catch|theory))\b|\b(?:right|wrong|close|true)\b/i;

function pointsAhead(text: string, terms: string[], { furthest }: TalkScope): boolean {
  const episodes = [...text.matchAll(NUMBERED)].map(([, n]) => Number(n) || SPELLED.indexOf(n.toLowerCase()));
  return (
    POINTING.test(text) ||
    terms.some((term) => AHEAD.has(term)) ||
    episodes.some((episode) => episode > furthest) ||
    (FUTURE.test(text) && terms.some((term) => GRIEF.has(term)))
  );
}

function isName({ term, isCapitalised, isOpening }: Word, { index, credits }: TalkScope): boolean {
  if (/^\d+$/.test(term) || (credits.has(term) && !index.names.has(term))) return false;
  if (WORLDLY_NAMES.has(term)) return isCapitalised && term.length === 2 && index.names.has(term);
  if (isCapitalised && !isOpening) return true;
  return !VOCABULARY.has(term) && (!isOrdinary(term) || (isCapitalised && index.names.has(term)));
}

/** A genre and a show's execution share their stems with words of fate. */
const isOfPlot = ({ term, text }: Word): boolean => PLOT.has(term) && !/^(?:survival|execution)$/i.test(text);

const isOnCraft = (words: Word[]): boolean => words.slice(0, 5).some(({ term }) => CRAFT.has(term));

/** "The dog" and "that old key" can only be the story's. */
function isPointedAt(stray: Word, words: Word[]): boolean {
  const at = words.indexOf(stray);
  const [second, first] = [words[at - 1], words[at - 2]];
  return (
    DEFINITE.test(second?.text ?? '') ||
    (!!first && DEFINITE.test(first.text) && !FUNCTION_TERMS.has(second.term))
  );
}

/** Whether a sentence names nobody, tells no event and does not point ahead. */
export function isTalk(sentence: string, scope: TalkScope): boolean {
  if (sentence.length > LONGEST_SENTENCE) return false;
  const text = plainText(sentence)
    .replace(ENDING_SONG, 'music')
    .replace(HARMLESS_PRONOUN, 'it')
    .replace(COMPOSER, (name) => (scope.index.names.has(termOf(name.split(' ')[0])) ? name : 'the studio'));
  // An emoji or another script can tell what no word does.
  if (/[^ -~\p{Pd}“”…]/u.test(text) || /[<>{}|\\@]|:\/\//.test(text)) return false;
  const words = wordsOf(text);
  const terms = words.map(({ term }) => term);
  if (!words.length || words.some(isOfPlot) || words.some((word) => isName(word, scope))) return false;
  if (pointsAhead(text, terms, scope)) return false;

  const isKnown = (term: string): boolean =>
    VOCABULARY.has(term) || WORLDLY_NAMES.has(term) || scope.credits.has(term) || /^\d+$/.test(term);
  const strays = words.filter(({ text, term }) => !isKnown(term) && !QUALITY.test(text));
  // Everyday words can tell of the story too, but then they speak of neither the show nor the viewer.
  const isOfViewer = PERSONAL.test(text) || terms.some((term) => VIEWING.has(term));
  if (!strays.length) return isOfViewer || !DEFINITE.test(words[0].text) || /^that/i.test(text);
  if (isOnCraft(words)) return strays.length <= MOST_STRAYS.craft;
  const isOfViewing = (word: Word): boolean => word.isOpening && VIEWING.has(words[1]?.term);
  return (
    scope.hasSummaries &&
    (PERSONAL.test(text) || IMPRESSION.test(text) || strays.every(isOfViewing)) &&
    strays.length <= MOST_STRAYS.personal &&
    !strays.some((stray) => liesAhead(scope, stray.term) || isPointedAt(stray, words))
  );
}

/** Whether talk has a subject of its own. "It is so sad" takes its meaning from what went before. */
export const standsAlone = (sentence: string): boolean =>
  isOnCraft(wordsOf(sentence)) || /^(?:what|how|which) .*\byour?\b.*\?$/i.test(sentence);

/** Whether it confirms or denies. */
export const isVerdict = (sentence: string): boolean => VERDICT.test(sentence);
