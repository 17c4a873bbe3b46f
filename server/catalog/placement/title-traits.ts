import type { StepKind } from '../../../model/paths/path.model.ts';
import type { CatalogTitle } from '../../../model/titles/title.model.ts';

const FEWEST_SERIES_EPISODES = 6;
const SHORTEST_FULL_EPISODE = 15;

export const hasFullEpisodes = ({ episodeMinutes }: CatalogTitle): boolean =>
  (episodeMinutes ?? Infinity) >= SHORTEST_FULL_EPISODE;

/** A TV series, or a streamed one of the same build. */
export const isSeries = (title: CatalogTitle): boolean =>
  title.format === 'tv' ||
  (title.format === 'ona' &&
    (title.episodeCount ?? Infinity) >= FEWEST_SERIES_EPISODES &&
    hasFullEpisodes(title));

/** An OVA can run as long as a series does. */
export const hasSeriesLength = (title: CatalogTitle): boolean =>
  (title.episodeCount ?? 0) >= FEWEST_SERIES_EPISODES && hasFullEpisodes(title);

export const isClip = ({ format }: CatalogTitle): boolean => format === 'music' || format === 'promo';

/** In minutes; null where the catalogue does not say. */
export const runtimeOf = ({ episodeCount, episodeMinutes }: CatalogTitle): number | null =>
  episodeCount && episodeMinutes && episodeCount * episodeMinutes;

/** Whether `earlier` can keep `title` waiting. An extra between two seasons never holds back the second. */
export const holdsBack = (earlier: CatalogTitle, title: CatalogTitle): boolean =>
  isSeries(earlier) || (earlier.format === title.format && !isSeries(title));

/** False where the dates cannot tell: "2013" holds "2013-04-07". A title with no date is the newest. */
export function releasedBefore({ startDate: a }: CatalogTitle, { startDate: b }: CatalogTitle): boolean {
  return a !== null && (b === null || (a < b && !b.startsWith(a)));
}

export const byPopularity = (a: CatalogTitle, b: CatalogTitle): number =>
  b.popularity - a.popularity || a.malId - b.malId;

/** Clips have no place on a path, and adult titles have one only in an adult franchise. */
export const belongsOnPath = (title: CatalogTitle, entry: CatalogTitle): boolean =>
  title === entry || (!isClip(title) && (!title.adult || entry.adult));

/** On a path that nobody wrote, each required series or film opens a chapter. */
export const opensChapter = (
  { title, kind }: { title: CatalogTitle; kind: StepKind },
  entry: CatalogTitle,
): boolean =>
  kind === 'required' && (isSeries(title) || title.format === 'movie' || title.format === entry.format);
