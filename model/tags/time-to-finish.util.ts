import type { TaggedEpisode } from './episode.model.ts';
import type { TitleSummary } from '../titles/title.model.ts';

/** Times are minutes. */
export interface TimeToFinish {
  total: number;
  /** Without filler. Mixed and Unknown episodes count at full length. */
  fillerAware: number;
  /** Whether any episode counted has no known length. */
  isEstimate: boolean;
  /** The title has no episode count, so only aired episodes were counted. */
  isCatchUp: boolean;
}

type Timed = Pick<TaggedEpisode, 'number' | 'minutes' | 'minutesEstimated' | 'aired' | 'tag'>;

const minutesOf = (episodes: Timed[]): number => episodes.reduce((sum, { minutes }) => sum + minutes, 0);

/** The time that the episodes after `progress` take. For a part of a title, pass only that part. */
export function timeToFinish(
  title: Pick<TitleSummary, 'episodeCount'>,
  episodes: readonly Timed[],
  progress: number,
): TimeToFinish {
  const isCatchUp = title.episodeCount === null;
  const left = episodes.filter(({ number, aired }) => number > progress && (aired || !isCatchUp));
  return {
    total: minutesOf(left),
    fillerAware: minutesOf(left.filter(({ tag }) => tag !== 'filler')),
    isEstimate: left.some(({ minutesEstimated }) => minutesEstimated),
    isCatchUp,
  };
}

/** "4h 48m", "4h 0m", "0h 48m". */
export function formatDuration(minutes: number): string {
  const whole = Math.round(minutes);
  return `${Math.floor(whole / 60)}h ${whole % 60}m`;
}
