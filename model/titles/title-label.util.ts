import type { TitleFormat, TitleSummary } from './title.model.ts';

export const FORMAT_NAMES: Record<TitleFormat, string> = {
  tv: 'TV',
  movie: 'Film',
  ova: 'OVA',
  ona: 'ONA',
  special: 'Special',
  music: 'Music video',
  promo: 'Promo',
};

/** "1 change", "1,200 changes". */
export function countOf(count: number, noun: string): string {
  // A browser's first formatted number loads its locale data, which a first screen can do without.
  const figure = count < 1000 ? count : count.toLocaleString('en');
  return `${figure} ${noun}${count === 1 ? '' : 's'}`;
}

/** "TV · 2013 · 25 episodes", with whatever of that is known. */
export function describeTitle({ format, startDate, episodeCount, episodeMinutes }: TitleSummary): string {
  const length =
    episodeCount === 1
      ? episodeMinutes && `${episodeMinutes} min`
      : episodeCount && countOf(episodeCount, 'episode');
  return [format && FORMAT_NAMES[format], startDate?.slice(0, 4), length].filter(Boolean).join(' · ');
}

const SMALL_WORDS = new Set(['a', 'an', 'and', 'in', 'no', 'of', 'on', 'the', 'to']);

export function initialsOf(name: string): string {
  const words: string[] = name.replace(/['’]/g, '').match(/[\p{L}\p{N}]+/gu) ?? [];
  const telling = words.filter((word) => !SMALL_WORDS.has(word.toLowerCase()));
  const initials = (telling.length ? telling : words).slice(0, 2).map((word) => [...word][0]);
  return initials.join('').toUpperCase();
}

/** A small number that is always the same for one id. */
export function seedOf(id: string): number {
  return [...id].reduce((seed, letter) => (seed * 31 + letter.charCodeAt(0)) % 9973, 7);
}
