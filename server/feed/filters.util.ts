import type { Era, FeedFilters } from '../../model/feed/feed.model.ts';
import type { CatalogTitle } from '../../model/titles/title.model.ts';

/** About one season, and about two. */
const SHORT_MINUTES = 6 * 60;
const MEDIUM_MINUTES = 12 * 60;
const USUAL_EPISODE_MINUTES = 24;
const WEEK_MS = 7 * 24 * 3600 * 1000;

/** Of a series with no count: the episodes that are listed, or one for each week that it has been on the air. */
function episodesSoFar({ lastListedEpisode, status, startDate }: CatalogTitle, now: Date): number {
  const weeks = status === 'airing' && startDate ? (now.getTime() - Date.parse(startDate)) / WEEK_MS : 0;
  return Math.max(lastListedEpisode, weeks);
}

/** A series with no count may end at any length, until it is long already. */
function lengthOf(title: CatalogTitle, now: Date): FeedFilters['length'] {
  const { episodeCount, episodeMinutes } = title;
  const minutes = (episodeCount ?? episodesSoFar(title, now)) * (episodeMinutes ?? USUAL_EPISODE_MINUTES);
  if (minutes > MEDIUM_MINUTES) return 'long';
  if (episodeCount === null) return undefined;
  return minutes > SHORT_MINUTES ? 'medium' : 'short';
}

function formatOf({ format, episodeCount }: CatalogTitle): FeedFilters['format'] {
  if (format === 'movie') return 'movie';
  return episodeCount === 1 ? undefined : 'series';
}

function eraOf({ startDate }: CatalogTitle): string | undefined {
  if (!startDate) return undefined;
  return startDate < '1990' ? ('earlier' satisfies Era) : `${startDate.slice(0, 3)}0s`;
}

export const fitsFilters = (title: CatalogTitle, filters: FeedFilters, now: Date): boolean =>
  (!filters.genre || title.genres.includes(filters.genre)) &&
  (!filters.era || eraOf(title) === filters.era) &&
  (!filters.length || lengthOf(title, now) === filters.length) &&
  (!filters.format || formatOf(title) === filters.format);
