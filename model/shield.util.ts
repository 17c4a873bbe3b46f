import type { Standing } from './list.model.ts';
import type { Checkpoint } from './shield.model.ts';
import type { CatalogTitle, Placement } from './title.model.ts';

/** How far a viewer has ever been in one title. */
export interface Reach {
  furthest: number;
  isFinished: boolean;
}

export type ReachOf = (titleId: string) => Reach;

/** A rewatch leaves a title finished, since its furthest episode stays. A correction does not. */
export function reachOf(standing: Standing | null | undefined, episodeCount: number | null): Reach {
  if (!standing) return { furthest: 0, isFinished: false };
  const { furthest, status } = standing;
  return { furthest, isFinished: status === 'completed' || (!!episodeCount && furthest >= episodeCount) };
}

export function hasReached(checkpoints: readonly Checkpoint[], reach: ReachOf): boolean {
  return checkpoints.every(({ titleId, episode }) =>
    episode === null ? reach(titleId).isFinished : reach(titleId).furthest >= episode,
  );
}

export const endOf = (titleId: string): Checkpoint => ({ titleId, episode: null });

/**
 * The titles whose story a title's synopsis may give away: those that a sequel follows, and those that a
 * side story or recap draws on.
 */
export function synopsisRequirements(
  title: CatalogTitle,
  franchise: readonly CatalogTitle[],
  placementOf: (titleId: string) => Placement,
): string[] {
  const { requires, role, isEntry } = placementOf(title.id);
  if (role === 'main' || isEntry) return requires;
  const links = (from: CatalogTitle, to: CatalogTitle): boolean =>
    from.relations.some(({ titleId }) => titleId === to.id);
  const earlierMain = franchise.filter(
    (other) => placementOf(other.id).role === 'main' && (other.startDate ?? '') <= (title.startDate ?? '~'),
  );
  const linked = earlierMain.filter((other) => links(title, other) || links(other, title));
  const sources = linked.length ? linked : earlierMain.filter(({ id }) => placementOf(id).isEntry);
  return [...new Set([...sources.flatMap(({ id }) => [...placementOf(id).requires, id]), ...requires])];
}

/** Having finished the title itself also opens its synopsis, which can then tell nothing new. */
export function isSynopsisOpen(titleId: string, requires: readonly string[], reach: ReachOf): boolean {
  return reach(titleId).isFinished || hasReached(requires.map(endOf), reach);
}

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
