import type { FeedFilters } from './feed.model.ts';

export const FILTER_NAMES: Record<NonNullable<FeedFilters[Exclude<keyof FeedFilters, 'genre'>]>, string> = {
  short: 'Up to 6 hours',
  medium: '6 to 12 hours',
  long: 'Over 12 hours',
  series: 'Series',
  movie: 'Films',
  mine: 'On my services',
  '2020s': '2020s',
  '2010s': '2010s',
  '2000s': '2000s',
  '1990s': '1990s',
  earlier: 'Before 1990',
};

/** "Mystery · Up to 6 hours · Films"; empty with no filter. */
export const describeFilters = ({ genre, era, length, format, services }: FeedFilters): string =>
  [genre, ...[era, length, format, services].map((value) => value && FILTER_NAMES[value])]
    .filter(Boolean)
    .join(' · ');
