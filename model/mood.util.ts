import type { Chip } from './feed.model.ts';
import type { Mood } from './mood.model.ts';
import { countOf, seedOf } from './title-label.util.ts';
import type { CatalogTitle } from './title.model.ts';

interface MoodRule {
  /** How much each genre speaks for the mood, or against it. */
  genres: Record<string, number>;
  never: string[];
  openings: string[];
}

const GRIM = ['Horror', 'Gore'];

const MOOD_RULES: Record<Mood, MoodRule> = {
  cozy: {
    genres: {
      Iyashikei: 3,
      CGDCT: 2,
      'Slice of Life': 2,
      Gourmet: 1,
      Childcare: 1,
      Pets: 1,
      Drama: -1,
      Action: -2,
      Ecchi: -2,
      Military: -2,
      Mystery: -1,
    },
    never: [...GRIM, 'Suspense', 'Thriller', 'Psychological', 'Survival'],
    openings: ['Get a blanket and something warm to drink.', 'Time to slow down.', 'Settle in.'],
  },
  hype: {
    genres: {
      Action: 2,
      Sports: 2,
      'Martial Arts': 1,
      'Super Power': 1,
      Racing: 1,
      Mecha: 1,
      Adventure: 1,
      'Slice of Life': -2,
      Psychological: -1,
      Romance: -1,
      Horror: -1,
    },
    never: ['Iyashikei'],
    openings: ['Turn the volume up.', 'You may not stay seated for this.', "Let's get your pulse going."],
  },
  sad: {
    genres: {
      Drama: 2,
      Romance: 0.5,
      Action: -1.5,
      Comedy: -1,
      Sports: -1,
      Suspense: -1,
      Mecha: -1,
      Mystery: -1,
      Harem: -1,
      Horror: -1,
    },
    never: ['Ecchi', 'Parody', 'Gag Humor'],
    openings: ['Some days call for a story with feeling.', 'Go easy on yourself today.', 'Let it all out.'],
  },
  funny: {
    genres: {
      Comedy: 2,
      'Gag Humor': 2,
      Parody: 2,
      Drama: -1,
      Action: -1,
      Mystery: -1,
      Psychological: -1,
      Suspense: -1,
      Ecchi: -0.5,
    },
    never: GRIM,
    openings: ['You could use a laugh.', "Don't take today too seriously.", 'Keep it light.'],
  },
  dark: {
    genres: {
      Horror: 2,
      Gore: 2,
      Thriller: 2,
      Suspense: 1,
      Psychological: 1,
      Survival: 1,
      'Organized Crime': 1,
      Comedy: -1.5,
      Ecchi: -1,
    },
    never: ['Kids', 'Iyashikei', 'CGDCT', 'Gag Humor'],
    openings: ['Lights off.', 'Into the shadows, then.', 'Best saved for after sunset.'],
  },
  thoughtful: {
    genres: {
      Psychological: 2,
      'Avant Garde': 2,
      Mystery: 1.5,
      'Sci-Fi': 1,
      Detective: 1,
      'Time Travel': 1,
      Drama: 0.5,
      Action: -1,
      Comedy: -1,
      Gore: -1,
      Horror: -1,
    },
    never: ['Ecchi', 'Gag Humor', 'Kids'],
    openings: [
      'Put your phone away for this one.',
      'Something to turn over afterwards.',
      'Give it your full attention.',
    ],
  },
};

/** The least fit of a pick: a clear one if there is any, else a faint one. */
export const MOOD_FITS = [2, 1];

/** How well a title's genres suit a mood; -Infinity for one that must never be given. */
export function moodFit(mood: Mood, genres: readonly string[]): number {
  const rule = MOOD_RULES[mood];
  if (genres.some((genre) => rule.never.includes(genre))) return -Infinity;
  return genres.reduce((fit, genre) => fit + (rule.genres[genre] ?? 0), 0);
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
  const { genres, openings } = MOOD_RULES[mood];
  const fitting = Object.keys(genres).filter((genre) => genres[genre]! > 0 && title.genres.includes(genre));
  const opening = openings[seedOf(title.id) % openings.length];
  const reason = `I picked this for its ${fitting.slice(0, 2).join(' and ')} side.`;
  return [opening, reason, describeMatch(chips), describeLength(title)].filter(Boolean).join(' ');
}
