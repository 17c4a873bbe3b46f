import type { Standing } from '../list/list.model.ts';
import type { Checkpoint } from './shield.model.ts';

/** How far a viewer has ever been in one title. */
export interface Reach {
  furthest: number;
  isFinished: boolean;
  isDropped?: boolean;
}

export type ReachOf = (titleId: string) => Reach;

/** A rewatch leaves a title finished, since its furthest episode stays. A correction does not. */
export function reachOf(standing: Standing | null | undefined, episodeCount: number | null): Reach {
  if (!standing) return { furthest: 0, isFinished: false };
  const { furthest, status } = standing;
  return {
    furthest,
    isFinished: status === 'completed' || (!!episodeCount && furthest >= episodeCount),
    isDropped: status === 'dropped',
  };
}

export function hasReached(checkpoints: readonly Checkpoint[], reach: ReachOf): boolean {
  return checkpoints.every(({ titleId, episode }) =>
    episode === null ? reach(titleId).isFinished : reach(titleId).furthest >= episode,
  );
}

export const endOf = (titleId: string): Checkpoint => ({ titleId, episode: null });

/** Having finished the title itself also opens its synopsis, which can then tell nothing new. */
export function isSynopsisOpen(titleId: string, requires: readonly string[], reach: ReachOf): boolean {
  return reach(titleId).isFinished || hasReached(requires.map(endOf), reach);
}

/** An arc is named once its first episode is the next one. */
export const isArcOpen = (from: number, furthest: number): boolean => furthest >= from - 1;

interface EpisodeWithText {
  number: number;
  name: string | null;
  summary: string | null;
}

/** The episode without its text if it lies past `furthest`; else the same object. */
export function shieldEpisode<Episode extends EpisodeWithText>(episode: Episode, furthest: number): Episode {
  const hasText = episode.name !== null || episode.summary !== null;
  return hasText && episode.number > furthest ? { ...episode, name: null, summary: null } : episode;
}
