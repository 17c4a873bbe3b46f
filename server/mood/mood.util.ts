import type { Chip } from '../../model/feed/feed.model.ts';
import { MOOD_RULES } from './mood-rules.util.ts';
import type { Mood } from '../../model/mood/mood.model.ts';
import { countOf, seedOf } from '../../model/titles/title-label.util.ts';
import type { CatalogTitle } from '../../model/titles/title.model.ts';

/** The least fit of a pick: a clear one if there is any, else a faint one. */
export const MOOD_FITS = [2, 1];

/** How well a title's genres suit a mood; -Infinity for one that must never be given. */
export function moodFit(mood: Mood, genres: readonly string[]): number {
  const { suits, clashes, never } = MOOD_RULES[mood];
  if (genres.some((genre) => never.includes(genre))) return -Infinity;
  return genres.reduce((fit, genre) => fit + (suits[genre]?.[0] ?? 0) - (clashes[genre] ?? 0), 0);
}

function describeLength({ episodeCount, episodeMinutes }: CatalogTitle): string | null {
  if (episodeCount === 1)
    return episodeMinutes ? `It takes ${countOf(Math.round(episodeMinutes), 'minute')}.` : null;
  return episodeCount && episodeCount <= 13 ? `It's only ${countOf(episodeCount, 'episode')}.` : null;
}

function describeMatch(chips: readonly Chip[]): string | null {
  const chip = chips.find(({ factor }) => factor === 'studio' || factor === 'voiceActor');
  if (chip) return `${chip.factor === 'studio' ? "It's from" : 'It features'} ${chip.text}.`;
  return chips.some(({ factor }) => factor === 'genre') ? 'It matches your taste, too.' : null;
}

/** Made from the title's facts alone, so it can give nothing away. */
export function moodComment(mood: Mood, title: CatalogTitle, chips: readonly Chip[]): string {
  const { suits, openings } = MOOD_RULES[mood];
  const appeals = Object.entries(suits)
    .filter(([genre]) => title.genres.includes(genre))
    .map(([, [, appeal]]) => appeal);
  const opening = openings[seedOf(title.id) % openings.length];
  const reason = `I picked this for its ${appeals.slice(0, 2).join(' and ')}.`;
  return [opening, reason, describeMatch(chips), describeLength(title)].filter(Boolean).join(' ');
}
