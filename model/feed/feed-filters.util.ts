import type { FeedFilters } from './feed.model.ts';
import type { TitleSummary } from '../titles/title.model.ts';

/** About one season, and about two. */
const SHORT_MINUTES = 6 * 60;
const MEDIUM_MINUTES = 12 * 60;
const USUAL_EPISODE_MINUTES = 24;

/** Undefined where the episodes are not counted yet. */
function lengthOf({ episodeCount, episodeMinutes }: TitleSummary): FeedFilters['length'] {
  if (episodeCount === null) return undefined;
  const minutes = episodeCount * (episodeMinutes ?? USUAL_EPISODE_MINUTES);
  if (minutes <= SHORT_MINUTES) return 'short';
  return minutes <= MEDIUM_MINUTES ? 'medium' : 'long';
}

function formatOf({ format, episodeCount }: TitleSummary): FeedFilters['format'] {
  if (format === 'movie') return 'movie';
  return episodeCount === 1 ? undefined : 'series';
}

export const fitsFilters = (title: TitleSummary, { length, format }: FeedFilters): boolean =>
  (!length || lengthOf(title) === length) && (!format || formatOf(title) === format);

export const FILTER_NAMES: Record<NonNullable<FeedFilters[keyof FeedFilters]>, string> = {
  short: 'Up to 6 hours',
  medium: '6 to 12 hours',
  long: 'Over 12 hours',
  series: 'Series',
  movie: 'Films',
  mine: 'On my services',
};

/** "Up to 6 hours · Films"; empty with no filter. */
export const describeFilters = ({ length, format, services }: FeedFilters): string =>
  [length, format, services].flatMap((value) => (value ? FILTER_NAMES[value] : [])).join(' · ');
