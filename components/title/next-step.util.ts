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
