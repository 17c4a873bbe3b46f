import {
  FACTOR_WEIGHTS,
  factorSchema,
  MIN_VIEWERS,
  type Chip,
  type Parts,
  type TraitFactor,
} from '../../model/feed/feed.model.ts';
import type { Favourites } from '../../model/profile/profile.model.ts';
import { traitsOf, type Ratings, type Taste, type TitleTraits } from './taste.util.ts';

const MAX_CHIPS = 3;
const NOUNS: Record<TraitFactor, string> = { genre: 'genre', studio: 'studio', voiceActor: 'voice' };
/** Each from the average rating that earns it. */
const VERDICTS = [
  { from: 8, words: 'rate highly' },
  { from: 7, words: 'like' },
  { from: 0, words: 'find decent' },
];

export interface Likings {
  ratings: Ratings;
  taste: Taste;
  favourites: Favourites;
  /** How much a name says about a title: a rare genre more than Comedy. Above 0. */
  rarity: (factor: TraitFactor, name: string) => number;
}

/**
 * A studio or actor tells more the more of their work the viewer liked. A genre does not: one that runs
 * through the viewer's whole list fits every card, and so says nothing of this one.
 */
function tellingOf(
  factor: TraitFactor,
  name: string,
  { ratings, taste, favourites, rarity }: Likings,
): number {
  const strength = (taste[factor].get(name) ?? 0) * rarity(factor, name);
  const isFavourite = favourites[factor].includes(name);
  if (factor !== 'genre') return isFavourite ? strength * 10 : strength;
  const count = (ratings.genre.get(name)?.count ?? 0) + Number(isFavourite);
  return (isFavourite ? strength * 1.5 : strength) / (count + 1) ** 1.25;
}

/** The title's names of one kind that the viewer likes, the most telling first. */
export function likedTraits(title: TitleTraits, factor: TraitFactor, likings: Likings): string[] {
  return traitsOf(title)
    [factor].map((name) => ({ name, telling: tellingOf(factor, name, likings) }))
    .filter(({ telling }) => telling > 0)
    .sort((a, b) => b.telling - a.telling)
    .map(({ name }) => name);
}

function traitChip(title: TitleTraits, factor: TraitFactor, likings: Likings): Chip {
  // A part above 0 has at least one liked name behind it.
  const value = likedTraits(title, factor, likings)[0]!;
  const noun = NOUNS[factor];
  if (likings.favourites[factor].includes(value))
    return { factor, value, text: `${value}, a favourite ${noun}` };
  const { sum, count } = likings.ratings[factor].get(value)!;
  const { words } = VERDICTS.find(({ from }) => sum / count >= from)!;
  return { factor, value, text: `${value}, a ${noun} you ${words}` };
}

/** The three largest weighted parts above 0, each naming its evidence. */
export function chipsFor(
  title: TitleTraits,
  parts: Parts,
  likings: Likings,
  trend: { region: string; viewers: number },
): Chip[] {
  return factorSchema.options
    .filter((factor) => parts[factor] > 0)
    .sort((a, b) => FACTOR_WEIGHTS[b] * parts[b] - FACTOR_WEIGHTS[a] * parts[a])
    .slice(0, MAX_CHIPS)
    .map((factor) => {
      if (factor !== 'regionalTrend') return traitChip(title, factor, likings);
      return trend.viewers >= MIN_VIEWERS
        ? { factor, value: trend.region, text: 'Trending in your region' }
        : { factor, value: 'global', text: 'Popular' };
    });
}
