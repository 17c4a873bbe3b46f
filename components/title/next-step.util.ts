import type { Standing } from '../../model/list/list.model.ts';
import type { TitleDetail } from '../../model/titles/title.model.ts';

/** What a title's main button does. */
export type NextStep =
  { kind: 'log'; label: string; episode: number } | { kind: 'rewatch' | 'complete' | 'wait'; label: string };

type Title = Pick<TitleDetail, 'episodeCount' | 'loggableEpisodes'>;

export function nextStepOf({ episodeCount, loggableEpisodes }: Title, standing: Standing | null): NextStep {
  if (standing?.status === 'completed') return { kind: 'rewatch', label: 'Watch again' };
  const episode = (standing?.progress ?? 0) + 1;
  if (episode <= (loggableEpisodes ?? Infinity)) {
    return { kind: 'log', episode, label: episodeCount === 1 ? 'Mark watched' : `Log episode ${episode}` };
  }
  if (episodeCount && episode > episodeCount) return { kind: 'complete', label: 'Mark completed' };
  return { kind: 'wait', label: episode === 1 ? 'Not aired yet' : 'Caught up' };
}

/** A rating alone leaves a title Watching, though whoever rates a finished one has often seen it all. */
export function isOnlyRated(title: Pick<TitleDetail, 'status'>, standing: Standing | null): boolean {
  const isOver = title.status === 'finished' || title.status === null;
  return (
    isOver &&
    !!standing?.rating &&
    standing.status !== 'completed' &&
    standing.status !== 'dropped' &&
    standing.furthest === 0
  );
}
