// Phrases that look like the story's and are not. Each is put in plain words before a sentence is judged.
import { CRAFT, GRIEF, PLOT, VIEWING, type TalkScope } from './talk-vocabulary.ts';
import { FUNCTION_TERMS, isOrdinary, plainText, wordsOf, type Word } from './words.util.ts';

const ENDING_SONG =
  /\b(?:ending(?= (?:song|theme|credits|sequence))|(?<=opening (?:and|or) (?:the )?)ending)/gi;
const COMPOSER =
  /(?:\p{Lu}\p{L}+ (?:& )?)?\p{L}+(?='s (?:[\w-]+ ){0,2}(?:score|soundtrack|direction|music|songs?|tune|vocals|compositions?|strings|piano|jazz|opening|delivery|artwork|linework)\b)|(?<=\b(?:composed|directed|scored|sung|performed|music|soundtrack|score|song) (?:is )?by )\p{Lu}\p{L}+(?: \p{Lu}\p{L}+)*/gu;
/** A pronoun for viewers at large. */
const HARMLESS_PRONOUN = new RegExp(
  [
    "(?<=\\bfor )everyone|everyone(?='s (?:taste|cup))|\\b(?:nobody|no one)(?= \\w+ \\w+ you\\b)",
    '(?<=\\b(?:watch|watching|recommend|show)\\b.*\\b(?:to|with|have|\\w+ing) )(?:someone|somebody|(?:your|a) (?:parents?|kids?|mum|mom|dad))',
    '\\bsome(?:one|body)(?= (?:at the studio|recommend))',
  ].join('|'),
  'gi',
);

/** Whether the one whose music it is can only be somebody who made it. */
const isMaker = (name: string, { index }: TalkScope): boolean =>
  wordsOf(name).every(
    ({ term, isCapitalised }, at) =>
      (at > 0 || !index.names.has(term)) &&
      !PLOT.has(term) &&
      !FUNCTION_TERMS.has(term) &&
      (isCapitalised || !isOrdinary(term)),
  );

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

/** Words of the plot that everyday talk has too, as in "Nobody will test you" and "if you lose track". */
const EVERYDAY =
  /\b(?:(?:some|every|no)(?:one|body)(?! (?:in|on|from|you|we|is safe|else)\b)|(?<=\byou (?:\w+ )?)lose|(?<=\b(?:I|you) .*)them|waiting(?= for you)|(?<=\bI .*)afterwards)\b/gi;

/** Beside the viewer or the craft, and with nothing sad or to come, such words are of no story. */
function withoutEveryday(text: string): string {
  const terms = wordsOf(text).map(({ term }) => term);
  const isOfViewing =
    /\b(?:I|me|you)\b/.test(text) ||
    terms.some((term) => CRAFT.has(term)) ||
    /\b(?:anime|watch)\b/.test(text);
  const isCalm =
    !/\b(?:will|won't|wouldn't|soon|next|yet)\b|'ll\b/i.test(text) && !terms.some((term) => GRIEF.has(term));
  return isOfViewing && isCalm ? text.replace(EVERYDAY, 'one') : text;
}

/** `before` is the talk that leads up to the sentence. */
export const withoutHarmless = (sentence: string, scope: TalkScope, before: string): string =>
  withoutEveryday(withoutPlurals(plainText(sentence), before))
    .replace(ENDING_SONG, 'music')
    .replace(HARMLESS_PRONOUN, 'it')
    .replace(COMPOSER, (name) => (isMaker(name, scope) ? 'the studio' : name));
