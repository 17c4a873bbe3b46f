import type { EpisodeRange } from './episode.model.ts';
import { MAX_EPISODE } from '../titles/title.model.ts';

export const sizeOf = ({ from, to }: EpisodeRange): number => to - from + 1;

export const numbersOf = (range: EpisodeRange): number[] =>
  Array.from({ length: sizeOf(range) }, (_, index) => range.from + index);

/** The same episodes in order, with ranges that overlap or touch made one. */
function joinRanges(ranges: EpisodeRange[]): EpisodeRange[] {
  const joined: EpisodeRange[] = [];
  for (const { from, to } of ranges.sort((a, b) => a.from - b.from)) {
    const last = joined.at(-1);
    if (last && from <= last.to + 1) last.to = Math.max(last.to, to);
    else joined.push({ from, to });
  }
  return joined;
}

export const rangesOf = (numbers: readonly number[]): EpisodeRange[] =>
  joinRanges(numbers.map((number) => ({ from: number, to: number })));

export const formatRange = ({ from, to }: EpisodeRange): string =>
  from === to ? `${from}` : `${from}–${to}`;

/** "26, 97, 101–106". */
export const formatRanges = (ranges: readonly EpisodeRange[]): string => ranges.map(formatRange).join(', ');

const DASH = /[^\S\n]?(?:[\p{Dash}~]|\bto\b)[^\S\n]?/giu;
const GROUPED = /(?<!\d)(\d{1,2}),(\d{3})(?!\d)/g;
const SEPARATORS = /[\s,;、]+/;

export type ParsedRanges =
  { ranges: EpisodeRange[]; error?: undefined } | { ranges?: undefined; error: string };

/** Reads episodes as filler lists write them. The error names the first piece that is wrong. */
export function parseRanges(text: string, lastEpisode = MAX_EPISODE): ParsedRanges {
  const tidy = text
    .normalize('NFKC')
    .replace(/[^\S\n]+/g, ' ')
    .replace(DASH, '-')
    // "1,084" is one episode, and "97,101" is two unless the title is that long.
    .replace(GROUPED, (both, thousands: string, rest: string) =>
      rest.startsWith('0') || Number(thousands + rest) <= lastEpisode ? thousands + rest : both,
    );
  const ranges: EpisodeRange[] = [];
  for (const piece of tidy.split(SEPARATORS).filter(Boolean)) {
    const match = /^(\d{1,9})(?:-(\d{1,9}))?$/.exec(piece);
    if (!match)
      return { error: `"${piece.slice(0, 30)}" is not an episode or a range, such as 26 or 101-106.` };
    const [from, to] = [Number(match[1]), Number(match[2] ?? match[1])];
    if (from > to) return { error: `${piece} runs backwards.` };
    if (from < 1) return { error: 'Episodes are numbered from 1.' };
    if (to > lastEpisode) {
      return {
        error: `There is no episode ${to}: this title has ${lastEpisode}, and each season counts from 1.`,
      };
    }
    ranges.push({ from, to });
  }
  return ranges.length ? { ranges: joinRanges(ranges) } : { error: 'Name at least one episode.' };
}
