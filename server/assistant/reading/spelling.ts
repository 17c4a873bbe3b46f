import { MAX_MESSAGE_LENGTH } from '../../../model/assistant/assistant.model.ts';
import { isEnglish, termOf } from '../../shield/guard/words.util.ts';
import chatSpelling from './chat-spelling.json' with { type: 'json' };
import { EXAMPLES } from './examples.ts';
import wishWords from './wish-words.json' with { type: 'json' };
import wordClasses from './word-classes.json' with { type: 'json' };

const SPELLED_OUT = new Map(Object.entries(chatSpelling.spelledOut));
const ASIDES = new Set(chatSpelling.asides.split(' '));

/** The message in plain spelling. One character can stand for eighteen, so its length is bounded again. */
export function normalised(message: string): string {
  const text = message.normalize('NFKC').slice(0, MAX_MESSAGE_LENGTH).toWellFormed().replace(/[‘’]/g, "'");
  const spelled = text.replace(/(?<![\p{L}\p{N}'.;:-])[\p{L}\p{N}]+(?![\p{L}\p{N}';:-])/gu, (word) => {
    const isLetterName = word.length === 1 && word !== word.toLowerCase();
    return isLetterName
      ? word
      : ASIDES.has(word.toLowerCase())
        ? ','
        : (SPELLED_OUT.get(word.toLowerCase()) ?? word);
  });
  return spelled.replace(/^[\s,]+|[\s,]+$/g, '').replace(/\s+/g, ' ') || text.trim();
}

const withOneLetterLess = (word: string): string[] =>
  [...word].map((_, at) => word.slice(0, at) + word.slice(at + 1));

const written = [
  ...EXAMPLES.map(({ text }) => text),
  ...Object.values(wordClasses),
  ...Object.values(wishWords.genres),
  ...Object.values(wishWords.moods),
  'anything everything without',
];
const USES = Map.groupBy(written.join(' ').match(/\b[a-z]{4,}\b/g) ?? [], (word) => word);
/** Each word that viewers ask with, under itself and under each slip that leaves a letter out. The commonest wins. */
const SLIPS = new Map(
  [...USES]
    .sort(([, a], [, b]) => a.length - b.length)
    .flatMap(([word]) => [...withOneLetterLess(word), word].map((slip): [string, string] => [slip, word])),
);

/** The word that viewers ask with, if a lower-case word is no English but one slip away from it: "recomend". */
export function mended(word: string): string | undefined {
  if (word.length < 4 || isEnglish(termOf(word))) return undefined;
  const forms = word.length > 4 ? [word, ...withOneLetterLess(word)] : [word];
  // Any two names of five letters are close, so one so short must keep all its letters or lose just one.
  const sorted = (letters: string): string => [...letters].sort().join('');
  return forms
    .flatMap((form) => SLIPS.get(form) ?? [])
    .sort((a, b) => USES.get(b)!.length - USES.get(a)!.length)
    .find(
      (meant) =>
        meant[0] === word[0] &&
        (word.length > 5 || meant.length > word.length || sorted(meant) === sorted(word)),
    );
}

const UNITS =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' ',
  );
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
// "The second one" points at a pick, so "one" is a number only where nothing else fits.
const NUMBER_WORDS = new RegExp(
  `\\b(?:(${TENS.join('|')})(?:[ -](${UNITS.slice(1, 10).join('|')}))?|(${UNITS.slice(2).join('|')}|(?<=(?:episodes?|ep|season|part) )one|one(?= (?:episode|ep|hour|season)\\b)))\\b`,
  'g',
);

/** Words in lower case, with slips mended, numbers in digits and "s2 ep4" spelled out. */
export const plainWords = (text: string): string =>
  text
    .toLowerCase()
    .replace(/[a-z]{4,}/g, (word) => mended(word) ?? word)
    .replace(NUMBER_WORDS, (_whole, tens: string | undefined, unit = 'zero', small: string | undefined) =>
      String(small ? UNITS.indexOf(small) : TENS.indexOf(tens!) * 10 + 20 + UNITS.indexOf(unit)),
    )
    .replace(/\b(?:s|season ?)(\d+) ?e(\d+)\b/g, 'season $1 episode $2')
    .replace(/\bs(\d{1,2})\b/g, 'season $1')
    .replace(/\b(?:eps?\.? ?|e|episode ?)#?(?=\d)/g, 'episode ')
    .replace(/\bep(s?)\b/g, 'episode$1')
    .replace(/(?<=\d),(?=\d{3}\b)/g, '');
