import type { Standing } from '../list/list.model.ts';
import { kindsOf } from '../paths/path-kinds.util.ts';
import { linksAmong, type PlacementOf } from '../paths/path-order.util.ts';
import type { Checkpoint } from './shield.model.ts';
import type { CatalogTitle } from '../titles/title.model.ts';
import { releaseOf } from '../titles/title.util.ts';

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
 * The films between a sequel and the series before it, which it picks up from though the feed does not
 * wait for them. With no series before it, every prequel counts. What its path may skip never does.
 */
function bridgesTo(
  title: CatalogTitle,
  franchise: readonly CatalogTitle[],
  placementOf: PlacementOf,
): string[] {
  const { requires } = placementOf(title.id);
  const prequelsOf = linksAmong(franchise, ['prequel'], ['sequel']);
  const reached = new Set([title]);
  for (const step of reached) {
    const isSeriesBefore = step.format === 'tv' && requires.includes(step.id);
    if (!isSeriesBefore) prequelsOf(step).forEach((prequel) => reached.add(prequel));
  }
  const bridges = [...reached].filter(
    (other) => releaseOf(other) < releaseOf(title) && (other.format === 'movie' || !requires.length),
  );
  const entry = franchise.find(({ id }) => placementOf(id).isEntry);
  if (!entry || !bridges.length) return [];
  const kindOf = kindsOf(franchise, entry, placementOf);
  return bridges.filter((other) => kindOf(other) === 'required').map(({ id }) => id);
}

/**
 * The titles whose story a title's synopsis may give away: those that a sequel follows, and those that a
 * side story or recap draws on.
 */
export function synopsisRequirements(
  title: CatalogTitle,
  franchise: readonly CatalogTitle[],
  placementOf: PlacementOf,
): string[] {
  const { requires, role, isEntry } = placementOf(title.id);
  if (isEntry) return requires;
  if (role === 'main') return [...new Set([...requires, ...bridgesTo(title, franchise, placementOf)])];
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
