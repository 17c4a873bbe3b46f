import { rangesOf } from '../../../model/tags/episode-range.util.ts';
import type { EpisodeRange } from '../../../model/tags/episode.model.ts';
import { MAX_EPISODE } from '../../../model/titles/title.model.ts';

const ORDINALS = 'first second third fourth fifth sixth seventh eighth ninth tenth'.split(' ');
export const ORDINAL = `(?:${ORDINALS.join('|')}|\\d+(?:st|nd|rd|th))`;
export const ordinalOf = (word: string): number => ORDINALS.indexOf(word) + 1 || parseInt(word);

const A_FEW = 3;
const COUNT = '(\\d+|few|couple)';
const countOf = (word: string | undefined): number =>
  word ? Number(word) || (word === 'few' ? A_FEW : 2) : 1;
/** Numbers that count something other than episodes. */
const OTHER_NUMBERS = new RegExp(
  `(?:season|part|movie|film) \\d+|${ORDINAL} season|[\\d.]+ ?(?:/|out of) ?\\d+|\\d+ (?:episodes? )?(?:a|per|each|every) \\w+|\\d+ ?(?:%|hours?|min\\w*|days?|weeks?|months?|years?|stars?)`,
  'g',
);
const RANGE = /(\d+)(?: ?(?:-|–|to|through|thru|till|until) ?(?:episode )?(\d+))?/g;

export interface Place {
  progress: number;
  /** The episodes that the answer before spoke of. */
  earlier?: EpisodeRange;
}

function relativeRange(text: string, { progress, earlier }: Place): EpisodeRange | undefined {
  const find = (pattern: string): RegExpExecArray | null => new RegExp(`\\b${pattern}\\b`).exec(text);
  const following = (episode: number, count?: string): EpisodeRange => ({
    from: episode + 1,
    to: episode + countOf(count),
  });
  const ending = (episode: number, count?: string): EpisodeRange => ({
    from: episode - countOf(count) + 1,
    to: episode,
  });
  let match;
  if (
    (match = find(
      `(?:${COUNT} |one )?(?:episodes? )?after (?:that|it|those)|(?:one|episode) after(?=\\W*$)|one after`,
    ))
  )
    return following(earlier?.to ?? progress, match[1]);
  if (
    (match = find(
      `(?:${COUNT} |one )?(?:episodes? )?before (?:that|it|those)|episode before(?=\\W*$)|one before`,
    ))
  )
    return ending((earlier?.from ?? progress) - 1, match[1]);
  if ((match = find(`(?:next|following|upcoming) (?:${COUNT}|one|episode)|the next(?=\\W*$)`)))
    return following(earlier?.to ?? progress, match[1]);
  if ((match = find(`(?:last|previous|past|latest) (?:${COUNT}|one|episode|time)`)))
    return ending(progress, match[1]);
  if ((match = find(`first ${COUNT}`))) return following(0, match[1]);
  if ((match = find('between (?:episodes? )?(\\d+) and (?:episode )?(\\d+)')))
    return { from: Number(match[1]), to: Number(match[2]) };
  if ((match = find('(?<!\\d )(?:up to|up until|until|till|through) (?:episode )?(\\d+)')))
    return { from: 1, to: Number(match[1]) };
  if ((match = find('since (?:episode )?(\\d+)')))
    return { from: Number(match[1]), to: Math.max(progress, Number(match[1])) };
  if ((match = find(`(${ORDINAL}) (?:episode|one)`))) return ending(ordinalOf(match[1]));
  if (find('pilot')) return ending(1);
  return find('(?:this|that|current) episode') && !/\d/.test(text)
    ? (earlier ?? ending(progress))
    : undefined;
}

/** The episodes that a marked text speaks of, in order. A range may reach past the title's end. */
export function episodesIn(marked: string, place: Place): EpisodeRange[] {
  const text = marked.replace(OTHER_NUMBERS, '');
  const relative = relativeRange(text, place);
  const spans = relative
    ? [[Math.max(1, relative.from), Math.max(1, relative.to)]]
    : [...text.matchAll(RANGE)].map(([, from, to = from]) => [Number(from), Number(to)]);
  const ranges = spans
    .map((ends) => ends.map((end) => Math.min(end, MAX_EPISODE)))
    .map((ends) => ({ from: Math.min(...ends), to: Math.max(...ends) }));
  return ranges.every(({ from, to }) => from === to)
    ? rangesOf(ranges.map(({ from }) => from))
    : ranges.sort((a, b) => a.from - b.from);
}

export const spanOf = (ranges: readonly EpisodeRange[]): EpisodeRange | undefined =>
  ranges.length ? { from: ranges[0].from, to: Math.max(...ranges.map(({ to }) => to)) } : undefined;

export const isAmong = (ranges: readonly EpisodeRange[], episode: number): boolean =>
  ranges.some(({ from, to }) => from <= episode && episode <= to);
