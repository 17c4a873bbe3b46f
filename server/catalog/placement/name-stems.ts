import { foldName } from '../../../model/titles/name-fold.util.ts';

/** How a name goes on after a stem. */
export type Ending =
  /** "Season 2", "II", "3rd", "The Final". */
  | 'number'
  /** "The Movie", "OVA", "Specials". */
  | 'extra'
  /** A subtitle, after a colon, a dash or the like. */
  | 'subtitle'
  | 'nothing'
  /** More words of the same phrase. */
  | 'words';

/** The first words of a name, folded and run together. */
export interface Stem {
  key: string;
  words: number;
  ending: Ending;
}

const ORDINAL = '(?:2nd|3rd|\\d+th|second|third|fourth|fifth|sixth|final)';
const UNIT = '(?:season|series|part|cour|stage|chapter)';
const LATER = new RegExp(
  `^(?:the )?(?:[2-9]|1\\d|i{2,3}|iv|vi{0,3}|s[2-9]|${UNIT} (?:[2-9]|\\d\\d|i{2,3}|iv|two|three)|${ORDINAL})\\b`,
);
const EXTRA = /^(?:the )?(?:movie|film|ova|oad|ona|special|recap|picture drama|episode|omake|pv)s?\b/;
/** What tells a first entry from the later ones, and so is no part of the name that they share. */
const FIRST = new RegExp(` (?:the animation|(?:1st|first) ${UNIT}|(?:${UNIT}|movie) (?:1|i|one)|i)$`);
/** What films and continuations put before the name. */
const PREFIX = /^(?:(?:gekijou?ban|eiga|zoku|the) )+/;
const BRACKETED = /\([^()]*\)/g;
const BREAK = /[:!?.;]\s|\s[-–—~]/;
export const OPENING_WORDS = 3;
const OPENING_LETTERS = 13;
/** Beyond the longest real name. */
const MOST_LETTERS = 250;

/** A name as folded phrases, parted where its subtitles begin. */
export class Name {
  readonly #text: string;
  readonly #words: string[];
  /** Where in the text each phrase but the last ends. */
  readonly #breaks: number[] = [];

  constructor(spelled: string) {
    let text = '';
    for (const part of spelled.slice(0, MOST_LETTERS).replace(BRACKETED, '').split(BREAK)) {
      const phrase = foldName(part);
      if (!phrase) continue;
      if (text) this.#breaks.push(text.length);
      text = text ? `${text} ${phrase}` : phrase.replace(PREFIX, '');
    }
    this.#text = text.replace(FIRST, '');
    this.#words = this.#text.split(' ');
  }

  #keyTo(end: number): string {
    return this.#text.slice(0, end).replaceAll(' ', '');
  }

  /** The key of the whole name. */
  get whole(): string {
    return this.#words.join('');
  }

  /** The key of the part before the subtitle, if there is one. */
  get head(): string | undefined {
    return this.#breaks[0] < this.#text.length ? this.#keyTo(this.#breaks[0]) : undefined;
  }

  /** The key of a long name's first words, which a sequel may keep while it changes the rest. */
  get opening(): string | undefined {
    const key = this.#words.length > OPENING_WORDS ? this.#words.slice(0, OPENING_WORDS).join('') : '';
    return key.length >= OPENING_LETTERS ? key : undefined;
  }

  /** The stems whose keys are wanted, shortest first. */
  stems(isWanted: (key: string) => boolean): Stem[] {
    const stems: Stem[] = [];
    let [key, end, words] = ['', -1, 0];
    for (const word of this.#words) {
      key += word;
      end += word.length + 1;
      words += 1;
      if (key && isWanted(key)) stems.push({ key, words, ending: this.#endingAt(end) });
    }
    return stems;
  }

  #endingAt(end: number): Ending {
    const rest = this.#text.slice(end + 1);
    if (!rest) return 'nothing';
    if (LATER.test(rest)) return 'number';
    if (EXTRA.test(rest)) return 'extra';
    return this.#breaks.includes(end) ? 'subtitle' : 'words';
  }
}
