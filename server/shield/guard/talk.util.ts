// Talk is what says nothing of the story. It is known by what it is made of, so an unforeseen sentence is not talk.
import { liesAhead, placesOf, type Story } from './story-index.util.ts';
import lists from './talk-words.json' with { type: 'json' };
import {
  FUNCTION_TERMS,
  isOrdinary,
  plainText,
  spokenShare,
  termSet,
  wordsOf,
  type Word,
} from './words.util.ts';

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
  termSet(`i english japanese japan western european american korean chinese french british victorian j k tv ova ona op ed ost cgi cg dvd netflix crunchyroll
  studio season episode monday tuesday wednesday thursday friday saturday sunday`);

const LONGEST_SENTENCE = 300;
/** Of words from outside the vocabulary. Without summaries, nothing tells which of them are the story's. */
const MOST_STRAYS = { told: 6, untold: 3 };
/** A word that makes up more of spoken English than this turns up in any story. */
const COMMON_SHARE = 5e-5;

const ENDING_SONG =
  /\b(?:ending(?= (?:song|theme|credits|sequence))|(?<=opening (?:and|or) (?:the )?)ending)/gi;
const COMPOSER =
  /(?:\p{Lu}\p{L}+ (?:& )?)?\p{L}+(?='s (?:[\w-]+ ){0,2}(?:score|soundtrack|direction|music|songs?|tune|vocals|compositions?|strings|piano|jazz|opening|delivery|artwork|linework)\b)|(?<=\b(?:composed|directed|scored|sung|performed|music|soundtrack|score|song) (?:is )?by )\p{Lu}\p{L}+(?: \p{Lu}\p{L}+)*/gu;
const FUTURE =
  /\b(?:will|won't|gonna|going to|about to|gets|things get|coming|soon|next|yet|ahead|ready)\b|'ll\b/i;
/** Everyday words that together point past the viewer's episode. */
const POINTING = new RegExp(
  [
    '(?:the|it|this|show|story|series|season|arc) ends?(?! of (?:the (?:day|week)|each|every))|end(?:s|ed|ings?)|end (?:up|well|badly|happily)|turns? out|end of the (?:season|arc|series|show)',
    'while (?:it|you) (?:lasts?|can)|for now|from here|down the (?:line|road)|(?<!did )not expect|(?:second|last|back) half|(?:just )?you see',
    'keep (?:an|a close|your) eyes?|attention to|in mind|seen the last|more than meets|(?:what|as) it (?:seems|looks)',
    "(?:not|never) (?:make it|last|stay|real|trust\\w*|bother|met)|just say|not say|not saying|all i(?:'ll| will| can) say",
    "there(?:'s| is| will be) an? (?:\\w+ )?(?:episode|scene|moment|arc|reason)|no one|all along|the whole time",
    '(?:last|next) (?:few )?(?:arcs?|seasons?|scene|stretch|fight|battle)|in the manga|never the same|too comfortable',
    '(?:part|scene|episode|moment|bit) where|(?:part|scene|moment|bit) when|(?:second|third|final) season|season (?:\\d|two)|time.?(?:skip|travel)',
    'turns? into|becomes? an?|actually (?:set|about|an?)|(?:was|is|.s) all (?:an?|one)|gives? away|without knowing|once you know|if i were you|new favou?rite|switch\\w* sides',
    '(?:gets?|grows?) (?:a lot |much )?(?:smaller|darker|worse)|jumps? \\w+ years',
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
/** A pronoun for viewers at large. */
const HARMLESS_PRONOUN = new RegExp(
  [
    "(?<=\\bfor )everyone|everyone(?='s (?:taste|cup))|\\b(?:nobody|no one)(?= \\w+ \\w+ you\\b)",
    '(?<=\\b(?:watch|watching|recommend|show)\\b.*\\b(?:to|with|have|\\w+ing) )(?:someone|somebody|(?:your|a) (?:parents?|kids?|mum|mom|dad))',
    '\\bsome(?:one|body)(?= (?:at the studio|recommend))',
  ].join('|'),
  'gi',
);
/** What follows these is something that happens. */
const EVENT_CLAUSE = /\b(?:when|during|as the|once|until|after the|who|how the|that the|imagine)\b/i;
/** Adverbs and adjectives, by their endings. They say how something is, not what happens. */
const QUALITY = /..(?:[^i]ly|ily(?<!family)|ful|ous|less|esque|ish)$/;
const FORETELLING = /\b(?:will|won't|wouldn't|gonna|going to|soon|start|might want)\b|'ll\b/i;
const OF_SHOW = /^(?:(?:is |has |does )?(?:it|this)|watching|(?:few|most|some) (?:shows|anime|series))\b/i;
const IMPRESSION = /\b(?:feels?|looks?|sounds?) (?:like|as)\b/i;
const DEMONSTRATIVE = /^(?:that|those)$/i;
const DEFINITE = /^(?:the|that|those)$/i;
const VERDICT =
  /^\W*(?:yes|yep|yeah|nope|no|not|maybe|exactly|absolutely|definitely|(?:good|great|nice) (?:guess|catch|theory))\b|\b(?:right|wrong|close|true)\b/i;

function pointsAhead(text: string, terms: string[], { furthest }: TalkScope): boolean {
  const episodes = [...text.matchAll(NUMBERED)].map(([, n]) => Number(n) || SPELLED.indexOf(n.toLowerCase()));
  return (
    POINTING.test(text.replace(/n't\b/g, ' not')) ||
    terms.some((term) => AHEAD.has(term)) ||
    episodes.some((episode) => episode > furthest) ||
    (FUTURE.test(text) && terms.some((term) => GRIEF.has(term)))
  );
}

function isName({ term, isCapitalised, isOpening }: Word, { index, credits }: TalkScope): boolean {
  if (/^\d+$/.test(term) || (credits.has(term) && !index.names.has(term))) return false;
  if (WORLDLY_NAMES.has(term)) return isCapitalised && term.length === 2 && index.names.has(term);
  if (isCapitalised && !isOpening) return true;
  if (VOCABULARY.has(term)) return false;
  // A model writes names with capitals, so a rare word in lower case is one only if the story has it.
  if (!isOrdinary(term)) return isOpening || index.postings.has(term);
  return isCapitalised && index.names.has(term);
}

/** Whether the one whose music it is can only be somebody who made it. */
const isMaker = (name: string, { index }: TalkScope): boolean =>
  wordsOf(name).every(
    ({ term, isCapitalised }, at) =>
      (at > 0 || !index.names.has(term)) &&
      !PLOT.has(term) &&
      !FUNCTION_TERMS.has(term) &&
      (isCapitalised || !isOrdinary(term)),
  );

/** A genre and a show's execution share their stems with words of fate, and an animal its stem with animation. */
const isOfPlot = ({ term, text }: Word): boolean =>
  /^animals?$/i.test(text) || (PLOT.has(term) && !/^(?:survival|execution)$/i.test(text));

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

/** "Like a mountain" and "with a friend" are of no story. */
function isAnyOne(stray: Word, words: Word[]): boolean {
  const before = words.slice(0, words.indexOf(stray)).map(({ text }) => text);
  return /\b(?:like|with|as|than|phone|call|tell) an?(?: \w+)?$/i.test(before.join(' '));
}

/** "They" is harmless after a plural of the craft or of viewing, such as "the songs". Characters are none. */
function withoutPlurals(text: string, before: string): string {
  const isOfViewing = ({ text: word, term }: Word): boolean =>
    /[^s]s$/.test(word) && VIEWING.has(term) && !/^(?:characters|series|narrators)$/i.test(word);
  return text.replace(/\b(?:they|them|their)\b/gi, (pronoun, at: number) => {
    const earlier = `${before} ${text.slice(0, at)}`;
    return wordsOf(earlier).some(isOfViewing) || /\b(?:voice cast|theories)\b/i.test(earlier)
      ? 'it'
      : pronoun;
  });
}

/** Whether some of the words from outside the vocabulary stand for a thing or an event in the story. */
function tellOfStory(strays: Word[], words: Word[], text: string, scope: TalkScope): boolean {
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
  if (isOnCraft(words)) return false;
  const ahead = strays.filter(
    (stray) =>
      liesAhead(scope, stray.term) && spokenShare(stray.term) < COMMON_SHARE && !isAnyOne(stray, words),
  );
  return (
    !scope.hasSummaries ||
    FORETELLING.test(text) ||
    strays.some((stray) => isPointedAt(stray, words)) ||
    (!PERSONAL.test(text) && strays.filter(mayBeOwn).length > 1) ||
    ahead.reduce((places, { term }) => places + placesOf(scope.index, term).length, 0) > 1
  );
}

/** Whether a sentence names nobody, tells no event and does not point ahead. `before` is the talk that leads up to it. */
export function isTalk(sentence: string, scope: TalkScope, before = ''): boolean {
  if (sentence.length > LONGEST_SENTENCE) return false;
  const text = withoutPlurals(plainText(sentence), before)
    .replace(ENDING_SONG, 'music')
    .replace(HARMLESS_PRONOUN, 'it')
    .replace(COMPOSER, (name) => (isMaker(name, scope) ? 'the studio' : name));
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
