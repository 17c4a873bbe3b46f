import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { TaggedEpisode } from '../../model/tags/episode.model.ts';
import type { TitleSummary } from '../../model/titles/title.model.ts';

/** "23 min · 3 Oct 2002", "about 24 min · airs 9 Jan 2027". */
export function describeEpisode({ minutes, minutesEstimated, airDate, aired }: TaggedEpisode): string {
  const length = `${minutesEstimated ? 'about ' : ''}${Math.max(1, Math.round(minutes))} min`;
  const day = airDate && format(parseISO(airDate), 'd MMM yyyy');
  if (!day) return length;
  return `${length} · ${aired ? day : `airs ${day}`}`;
}

/** What an episode is called where its name is not shown. A film is not its own "Episode 1". */
export function plainEpisodeName(
  title: Pick<TitleSummary, 'format' | 'episodeCount'>,
  number: number,
): string {
  return title.format === 'movie' && title.episodeCount === 1 ? 'The film' : `Episode ${number}`;
}
