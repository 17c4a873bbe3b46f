import { foldName } from '../../../model/titles/name-fold.util.ts';
import type { CatalogTitle } from '../../../model/titles/title.model.ts';
import type { Catalog } from '../../catalog/catalog.ts';
import { searchTitles } from '../../search/search.service.ts';
import { FUNCTION_TERMS, isEnglish, isOrdinary, spokenShare, termOf } from '../../shield/guard/words.util.ts';
import { isAskingPhrase } from './classifier.ts';
import { CREDIT, TITLE } from './features.ts';
import { keyOf, type Credit, type NameTables } from './name-tables.ts';
import { mended, plainWords } from './spelling.ts';

const LONGEST_NAME = 14;
/** Members from which everyday words, or a part of its name, may mean a title. */
const HOUSEHOLD_NAME = 100_000;
/** Search costs far more than a look-up, so only this many runs of words, of this length, are searched for. */
const MOST_SEARCHES = 2;
const LONGEST_SEARCH = 50;
/** The share of letters that may be wrong in a mistyped name. */
const NEAR = 0.2;
/** A word that makes up more of spoken English than this is too common to stand alone for a title that holds it. */
const RARE_SHARE = { near: 4e-5, other: 8e-6 };
const INTRODUCER = /^(?:in|of|from|on|like|about|with)$/;

interface TypedWord {
  typed: string;
  folded: string;
  start: number;
  end: number;
  /** Capitalised where the start of a sentence does not explain it. */
  isStressed: boolean;
}

/** Words of a message that name something. With neither `title` nor `credit`, the catalogue has no such name. */
export interface Mention {
  start: number;
  end: number;
  typed: string;
  title?: CatalogTitle;
  credit?: Credit;
  /** Whether the words can hardly be anything else, such as a character or a subject. */
  isSure: boolean;
  /** The word before it, in lower case. */
  after: string;
}

function wordsIn(message: string): TypedWord[] {
  const hasCase = /\p{Ll}/u.test(message);
  return [...message.matchAll(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]*(?:'\p{L}+)?/gu)].map(({ 0: typed, index }) => ({
    typed,
    folded: foldName(typed),
    start: index,
    end: index + typed.length,
    isStressed:
      hasCase &&
      /^\p{Lu}(?!'|$)/u.test(typed) &&
      !/(?:^|[.!?:])\W*$/.test(message.slice(Math.max(0, index - 4), index)),
  }));
}

const phraseOf = (words: TypedWord[]): string => words.map(({ typed }) => typed.toLowerCase()).join(' ');
const isPlain = ({ typed }: TypedWord): boolean => isEnglish(termOf(typed));
const isGrammar = ({ typed }: TypedWord): boolean => FUNCTION_TERMS.has(termOf(typed));
const isAsking = (word: TypedWord): boolean =>
  isGrammar(word) || /^(?:\d|[se]p?\d)/.test(word.folded) || isAskingPhrase(word.typed.toLowerCase());

/** Thousands of titles are called "Why" or "Happy Ending", so everyday words need more than a match. */
function sureness(words: TypedWord[], before: string, isKnown: boolean): 'sure' | 'doubtful' | undefined {
  const isStressed = words.some((word) => word.isStressed);
  if (words.every(({ folded }) => /^\d+$/.test(folded)))
    return isKnown &&
      /^(?:about|like|of|to|finish(?:ed)?|watch|add|drop|long is)$/.test(before) &&
      words.length === 1 &&
      words[0].folded.length > 1
      ? 'doubtful'
      : undefined;
  if (words.every(isGrammar) || isAskingPhrase(phraseOf(words)))
    return isKnown &&
      words.every((word) => word.isStressed || isGrammar(word)) &&
      isStressed &&
      words[0].folded.length > 1
      ? 'doubtful'
      : undefined;
  if (isKnown) return words.length > 1 || !isOrdinary(termOf(words[0].typed)) ? 'sure' : 'doubtful';
  if (words.every(isAsking) && !isStressed) return undefined;
  const telling = words.filter((word) => !isAsking(word));
  if (words.length > 1 && telling.length > 1) return 'sure';
  return isStressed || !words.every(isPlain) ? 'doubtful' : undefined;
}

export interface NameScope {
  catalog: Catalog;
  tables: NameTables;
  /** The titles that the viewer is watching or has just been shown. Any telling word of their names will do. */
  near: readonly CatalogTitle[];
}

type Found = Pick<Mention, 'title' | 'credit' | 'isSure'>;

function lookUp({ tables, near }: NameScope, words: TypedWord[], before: string): Found | undefined {
  const key = words.map(({ folded }) => folded).join('');
  const keys = (words.length > 1 ? /s$/i : /'s$/i).test(words.at(-1)!.typed)
    ? [key, key.slice(0, -1)]
    : [key];
  const [credit] = keys.flatMap((form) => tables.credits.get(form) ?? []);
  const [best] = keys.flatMap((form) => tables.titles.get(form) ?? []);
  if (!credit && !best) return undefined;
  // Studios are called Bones and Trigger, so such a name alone is not enough.
  const isCredited =
    /^(?:by|from|studio)$/.test(before) ||
    words[0].isStressed ||
    !words.every((word) => isOrdinary(termOf(word.typed)));
  if (credit && isCredited && !words.every(isAsking) && (best?.popularity ?? 0) < HOUSEHOLD_NAME)
    return { credit, isSure: true };
  // Of two tellings under one name, the one under way is meant.
  const own = near.find(({ name, originalName }) =>
    [name, originalName].some((form) => keyOf(form.replace(/\(.*\)$/, '')) === key),
  );
  const title = own ?? best;
  const isSlip = words.length === 1 && mended(key) && (title?.popularity ?? 0) < HOUSEHOLD_NAME;
  const sure =
    title && !isSlip && sureness(words, before, Boolean(own) || title.popularity >= HOUSEHOLD_NAME);
  return sure
    ? { title, isSure: sure === 'sure' || (!!own && spokenShare(termOf(key)) < RARE_SHARE.other) }
    : undefined;
}

/** A stretch of a well-known name: "shield hero", "sacred star of milos". Everyday words alone leave a doubt. */
function partOfName({ tables, near }: NameScope, words: TypedWord[]): Found | undefined {
  const holders = words.length > 1 && tables.byWordPair.get(`${words[0].folded} ${words[1].folded}`);
  const isLoose = (word: TypedWord): boolean =>
    isGrammar(word) || /^(?:season|part|movie|film|episode|\d)/.test(word.folded);
  if (!holders || isLoose(words[0]) || isLoose(words.at(-1)!) || words.every(isAsking)) return undefined;
  const phrase = ` ${words.map(({ folded }) => folded).join(' ')} `;
  const titles = holders.filter(({ name, originalName }) =>
    ` ${foldName(`${name} ${originalName}`)} `.includes(phrase),
  );
  const own = titles.find((title) => near.includes(title));
  const isTelling = words.filter((word) => !isGrammar(word)).length > 2;
  return titles.length ? { title: own ?? titles[0], isSure: !!own || isTelling } : undefined;
}

/** A name that is cut short or mistyped. */
function search({ catalog, near }: NameScope, words: TypedWord[], before: string): CatalogTitle | undefined {
  const query = words
    .map(({ typed }) => foldName(typed.replace(/'s$/i, '')))
    .join(' ')
    .slice(0, LONGEST_SEARCH);
  const holdsQuery = (name: string): boolean => new RegExp(` ${query}s? `).test(` ${foldName(name)} `);
  const share = words.length > 1 || words[0].isStressed ? 0 : spokenShare(termOf(query));
  if (share > RARE_SHARE.near) return undefined;
  const own = near.find(({ name, originalName }) => holdsQuery(name) || holdsQuery(originalName));
  if (own || query.length < 3 || share > RARE_SHARE.other) return own;
  // One stray word is more often mistyped English, or a word of a title's name in another language.
  const isLone = words.length === 1 && !words[0].isStressed;
  const isMistyped =
    !words.every(isPlain) && query.length > 4 && !(isLone && /^(?:a|an|so|very|i)$/.test(before));
  const matches = searchTitles(catalog, query, 3).filter(
    ({ title, name, distance }) =>
      (title.popularity >= HOUSEHOLD_NAME || words.length > 1) &&
      ((isLone ? [title.name, title.originalName] : [name]).some(holdsQuery) ||
        (isMistyped && distance <= NEAR)),
  );
  const closest = matches
    .filter(({ distance }) => distance - matches[0].distance < 0.01)
    .map(({ title }) => title);
  return closest.sort((a, b) => b.popularity - a.popularity)[0];
}

/** The runs of words that ask nothing, with the grammar between them: "lord of mysteries". */
function strangeRuns(words: TypedWord[], isTaken: (word: TypedWord) => boolean): TypedWord[][] {
  const isStrange = (word: TypedWord | undefined): boolean =>
    !!word &&
    !isTaken(word) &&
    (!isAsking(word) || (word.isStressed && !isGrammar(word) && !isAskingPhrase(`is ${word.folded}`)));
  const runs: TypedWord[][] = [];
  for (const [at, word] of words.entries()) {
    const joins = /^(?:of|on|no|x|the|in)$/.test(word.folded) && isStrange(words[at + 1]);
    const run = runs.at(-1);
    if (run?.at(-1) === words[at - 1] && run && (isStrange(word) || joins)) run.push(word);
    else if (isStrange(word) && !mended(word.folded)) runs.push([word]);
  }
  return runs;
}

/** A series' name and then a part of its film's are one name, the film's. */
function withSubtitlesJoined(mentions: Mention[], message: string, catalog: Catalog): Mention[] {
  const franchiseOf = ({ title }: Mention): string | undefined =>
    title && catalog.placement(title.id).franchiseId;
  const joined: Mention[] = [];
  for (const mention of mentions) {
    const last = joined.at(-1);
    const goesOn =
      last?.title &&
      franchiseOf(last) === franchiseOf(mention) &&
      /^:? $/.test(message.slice(last.end, mention.start));
    if (!goesOn) joined.push(mention);
    else
      Object.assign(last, {
        end: mention.end,
        typed: message.slice(last.start, mention.end),
        title: mention.title,
        isSure: true,
      });
  }
  return joined;
}

/** All that a message names, in order. The longest name wins. */
export function mentionsIn(message: string, scope: NameScope): Mention[] {
  const words = wordsIn(message);
  const mentions: Mention[] = [];
  const isTaken = (word: TypedWord): boolean =>
    mentions.some(({ start, end }) => start <= word.start && word.end <= end);
  const before = ([first]: TypedWord[]): string => words[words.indexOf(first) - 1]?.folded ?? '';
  const take = (run: TypedWord[], found: Found): void => {
    const [start, end] = [run[0].start, run.at(-1)!.end];
    mentions.push({ ...found, start, end, typed: message.slice(start, end), after: before(run) });
  };

  for (let length = Math.min(LONGEST_NAME, words.length); length > 0; length--) {
    for (let at = 0; at + length <= words.length; at++) {
      const run = words.slice(at, at + length);
      const found = lookUp(scope, run, words[at - 1]?.folded ?? '') ?? partOfName(scope, run);
      if (found && !run.some(isTaken)) take(run, found);
    }
  }
  const likeness = (run: TypedWord[]): number =>
    run.length +
    2 * run.filter((word) => word.isStressed || !isPlain(word)).length +
    3 * Number(INTRODUCER.test(before(run)));
  for (const [at, run] of strangeRuns(words, isTaken)
    .sort((a, b) => likeness(b) - likeness(a))
    .entries()) {
    // "Faye in Bebop" is a character and a title.
    const tail = run.slice(run.findLastIndex(({ folded }) => /^(?:in|of|on|\w+ing)$/.test(folded)) + 1);
    const [found] = (
      at < MOST_SEARCHES ? (tail.length && tail.length < run.length ? [run, tail] : [run]) : []
    )
      .values()
      .flatMap((part) => [search(scope, part, before(part)) ?? []].flat().map((title) => ({ title, part })));
    if (found) take(found.part, { title: found.title, isSure: false });
    else if (run.some((word) => word.isStressed || !isPlain(word))) take(run, { isSure: false });
  }
  // Beside a household name, plain words that happen to be a little-known title's are rather of its story.
  const isHousehold = ({ title, isSure }: Mention): boolean =>
    isSure && (title?.popularity ?? 0) >= HOUSEHOLD_NAME;
  const isChance = (mention: Mention): boolean =>
    !!mention.title && !isHousehold(mention) && mention.after === 'the' && mentions.some(isHousehold);
  const inOrder = mentions
    .map((mention) => (isChance(mention) ? { ...mention, isSure: false } : mention))
    .sort((a, b) => a.start - b.start);
  return withSubtitlesJoined(inOrder, message, scope.catalog);
}

/** The message in lower case, with slips mended, numbers in digits and a mark in place of each of these names. */
export function markedText(message: string, mentions: readonly Mention[]): string {
  const pieces = mentions.map(
    ({ start, credit }, at) =>
      plainWords(message.slice(mentions[at - 1]?.end ?? 0, start)) + (credit ? CREDIT : TITLE),
  );
  return pieces.join('') + plainWords(message.slice(mentions.at(-1)?.end ?? 0));
}
