import {
  factorSchema,
  MIN_VIEWERS,
  FACTOR_WEIGHTS,
  type Chip,
  type Parts,
  type TraitFactor,
} from '../../model/feed/feed.model.ts';
import type { Favourites } from '../../model/profile/profile.model.ts';
import { traitsOf, type Taste, type TitleTraits } from './taste.util.ts';

const MAX_CHIPS = 3;
/** What one rating of 8 adds. */
const HIGH_WEIGHT = 0.55;

const NOUNS: Record<TraitFactor, string> = { genre: 'genre', studio: 'studio', voiceActor: 'voice' };

export interface Opinions {
  taste: Taste;
  favourites: Favourites;
  /** How much a name says about a title: a rare genre more than Comedy. Above 0. */
  rarity: (factor: TraitFactor, name: string) => number;
}

/** The title's names of one kind that the viewer likes, the most telling first. */
export function likedTraits(title: TitleTraits, factor: TraitFactor, opinions: Opinions): string[] {
  const { taste, favourites, rarity } = opinions;
  return traitsOf(title)
    [factor].map((name) => ({
      name,
      picked: Number(favourites[factor].includes(name)),
      strength: (taste[factor].get(name) ?? 0) * rarity(factor, name),
    }))
    .filter(({ strength }) => strength > 0)
    .sort((a, b) => b.picked - a.picked || b.strength - a.strength)
    .map(({ name }) => name);
}

function traitChip(title: TitleTraits, factor: TraitFactor, opinions: Opinions): Chip {
  // A part above 0 has at least one liked name behind it.
  const value = likedTraits(title, factor, opinions)[0]!;
  const noun = NOUNS[factor];
  if (opinions.favourites[factor].includes(value))
    return { factor, value, text: `${value}, a favourite ${noun}` };
  const verdict = opinions.taste[factor].get(value)! >= HIGH_WEIGHT ? 'rate highly' : 'have liked';
  return { factor, value, text: `${value}, a ${noun} you ${verdict}` };
}

/** The three largest weighted parts above 0, each naming its evidence. */
export function chipsFor(
  title: TitleTraits,
  parts: Parts,
  opinions: Opinions,
  trend: { region: string; viewers: number },
): Chip[] {
  return factorSchema.options
    .filter((factor) => parts[factor] > 0)
    .sort((a, b) => FACTOR_WEIGHTS[b] * parts[b] - FACTOR_WEIGHTS[a] * parts[a])
    .slice(0, MAX_CHIPS)
    .map((factor) => {
      if (factor !== 'regionalTrend') return traitChip(title, factor, opinions);
      return trend.viewers >= MIN_VIEWERS
        ? { factor, value: trend.region, text: 'Trending in your region' }
        : { factor, value: 'global', text: 'Popular' };
    });
}
