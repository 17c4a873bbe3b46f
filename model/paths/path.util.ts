import type { Standing } from '../list/list.model.ts';
import type { PathChapter, PathNode, WatchPath } from './path.model.ts';
import type { Checkpoint } from '../shield/shield.model.ts';
import { hasReached, type ReachOf } from '../shield/shield.util.ts';
import { timeToFinish, type TimeToFinish } from '../tags/time-to-finish.util.ts';

/** What a viewer must have seen to be told a chapter's name: every required node before it. */
export function opensAfter(
  chapter: Pick<PathChapter, 'id' | 'curated'>,
  nodes: readonly PathNode[],
): Checkpoint[] {
  if (!chapter.curated) return [];
  const ends = new Map<string, number | null>();
  for (const { chapterId, kind, title, to } of nodes) {
    if (chapterId === chapter.id) break;
    if (kind === 'required') ends.set(title.id, to === title.episodeCount ? null : to);
  }
  return [...ends].map(([titleId, episode]) => ({ titleId, episode }));
}

export interface NodeProgress {
  node: PathNode;
  /** `waiting` has no episode left that has aired. */
  state: 'watched' | 'open' | 'waiting';
  /** How many of the node's own episodes are logged. */
  logged: number;
  runtime: TimeToFinish;
  left: TimeToFinish;
}

function progressOf(node: PathNode, standing?: Standing): NodeProgress {
  const { from, to, available, minutesEstimated } = node;
  const filler = new Set(node.filler);
  const episodes = node.minutes.map((minutes, index) => {
    const number = from + index;
    const tag = filler.has(number) ? ('filler' as const) : ('unknown' as const);
    return { number, minutes, minutesEstimated, tag, aired: number <= (available ?? Infinity) };
  });
  const progress = Math.max(standing?.progress ?? 0, from - 1);
  const isWatched = standing?.status === 'completed' || (to !== null && progress >= to);
  const unwatched = available !== null && progress >= available ? 'waiting' : 'open';
  // What has not aired cannot be watched, so it is no part of the time left.
  const aired = episodes.filter((episode) => episode.aired);
  return {
    node,
    state: isWatched ? 'watched' : unwatched,
    logged: Math.min(progress, to ?? Infinity) - from + 1,
    runtime: timeToFinish(node.title, episodes, 0),
    left: timeToFinish(node.title, isWatched ? [] : aired, progress),
  };
}

export interface PathProgress {
  nodes: NodeProgress[];
  /** The first required node with something to watch; null once the viewer has caught up. */
  here: PathNode | null;
  /** Minutes left of everything. */
  total: number;
  /** Minutes left without filler, optional nodes and recaps. */
  essential: number;
  isEstimate: boolean;
}

export function followPath(
  path: readonly PathNode[],
  standingOf: (titleId: string) => Standing | undefined,
): PathProgress {
  const nodes = path.map((node) => progressOf(node, standingOf(node.title.id)));
  const required = nodes.filter(({ node }) => node.kind === 'required');
  return {
    nodes,
    here: required.find(({ state }) => state === 'open')?.node ?? null,
    total: nodes.reduce((sum, { left }) => sum + left.total, 0),
    essential: required.reduce((sum, { left }) => sum + left.fillerAware, 0),
    isEstimate: nodes.some(({ left }) => left.isEstimate),
  };
}

/** The episode that "Mark watched" logs; null where no end is known. */
export function lastWatchable({ to, available }: PathNode): number | null {
  return to === null || available === null ? (to ?? available) : Math.min(to, available);
}

export interface ShownChapter extends PathChapter {
  /** The index of its first node. */
  start: number;
}

/** The chapters as a device shows them: a name fetched earlier is hidden again after a correction. */
export function chaptersOf({ chapters, nodes }: WatchPath, reach: ReachOf): ShownChapter[] {
  return chapters.map((chapter) => ({
    ...chapter,
    name: hasReached(opensAfter(chapter, nodes), reach) ? chapter.name : null,
    start: nodes.findIndex(({ chapterId }) => chapterId === chapter.id),
  }));
}
