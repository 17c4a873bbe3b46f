import type { TaggedEpisode } from './episode.model.ts';
import { NO_VOTES } from './tag.util.ts';
import type { AiringFacts, CatalogTitle, TitleFormat, TitleSummary } from '../titles/title.model.ts';
import { loggableEpisodes } from '../titles/title.util.ts';

const USUAL_MINUTES: Record<TitleFormat, number> = {
  tv: 24,
  movie: 90,
  ova: 28,
  ona: 12,
  special: 15,
  music: 4,
  promo: 1,
};

/** An episode of which nothing is known beyond its title's facts. */
export function plainEpisode(
  title: Pick<TitleSummary, 'format' | 'episodeMinutes'>,
  number: number,
): TaggedEpisode {
  return {
    number,
    minutes: title.episodeMinutes ?? USUAL_MINUTES[title.format ?? 'tv'],
    minutesEstimated: title.episodeMinutes === null,
    airDate: null,
    aired: true,
    seed: null,
    votes: NO_VOTES,
    tag: 'unknown',
    worthMarks: 0,
  };
}

/** How many episodes have aired. Where the catalogue does not say, the viewer's furthest episode does. */
export function airedEpisodes(title: AiringFacts, furthest: number, now: Date): number {
  const loggable = loggableEpisodes(title, now);
  const isOver = title.status === 'finished' || title.status === null;
  const next = title.scheduledEpisodes.find(({ airsAt }) => airsAt > now.getTime());
  if (loggable !== null && isOver) return loggable;
  const vouchedFor = next ? next.number - 1 : title.lastListedEpisode;
  return Math.min(loggable ?? Infinity, Math.max(vouchedFor, furthest));
}

/** How many episodes a title is known to have, aired or not. */
export function knownEpisodes(title: CatalogTitle, furthest: number, now: Date): number {
  return Math.max(title.episodeCount ?? 0, title.lastListedEpisode, airedEpisodes(title, furthest, now));
}
