export const SEASONS = ['winter', 'spring', 'summer', 'fall'] as const;
export type Season = (typeof SEASONS)[number];

/** A quarter of the broadcast year. Winter is January to March. */
export interface AnimeSeason {
  year: number;
  season: Season;
}

export const SEASON_NAMES: Record<Season, string> = {
  winter: 'Winter',
  spring: 'Spring',
  summer: 'Summer',
  fall: 'Fall',
};

/** The season of a day or month, such as `2013-04-07`; null for a year alone. */
export function seasonOf(date: string | null): AnimeSeason | null {
  const season = date && SEASONS[Math.floor((Number(date.slice(5, 7)) - 1) / 3)];
  return season ? { year: Number(date.slice(0, 4)), season } : null;
}

export const seasonAt = (now: Date | number): AnimeSeason => seasonOf(new Date(now).toISOString())!;

/** So many seasons later, or earlier. */
export function shiftSeason({ year, season }: AnimeSeason, by: number): AnimeSeason {
  const quarters = year * SEASONS.length + SEASONS.indexOf(season) + by;
  return { year: Math.floor(quarters / SEASONS.length), season: SEASONS[quarters % SEASONS.length]! };
}
