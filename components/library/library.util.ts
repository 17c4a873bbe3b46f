import type { ListEntry, Standing } from '../../model/list/list.model.ts';
import { MAX_EPISODE, type TitleSummary } from '../../model/titles/title.model.ts';
import { hasStarted } from '../../model/titles/title.util.ts';

export const isFinished = ({ status, progress, title }: ListEntry): boolean =>
  status === 'completed' || (!!title.episodeCount && progress >= title.episodeCount);

export const isInProgress = (entry: ListEntry): boolean => entry.progress > 0 && !isFinished(entry);

/** "3 / 12", or "1098 / ?" where the total is unknown. */
export const describeProgress = (progress: number, { episodeCount }: TitleSummary): string =>
  `${progress} / ${episodeCount ?? '?'}`;

/** The highest episode that the Library offers. The server also knows which have aired. */
export function lastEpisodeOf(title: TitleSummary, standing: Standing | null, now: Date): number {
  const last = hasStarted(title, now) ? (title.episodeCount ?? MAX_EPISODE) : 0;
  return Math.max(last, standing?.furthest ?? 0);
}

/** Typed progress as a number, or what is wrong with it. */
export function readProgress(
  typed: string,
  last: number,
): { progress: number; error?: never } | { progress?: never; error: string } {
  const progress = /^\d+$/.test(typed.trim()) ? Number(typed) : NaN;
  return progress <= last ? { progress } : { error: `Enter a number from 0 to ${last}.` };
}
