import type { Standing } from '../list/list.model.ts';
import { reachOf, type ReachOf } from '../shield/shield.util.ts';
import type { TaggedEpisode } from '../tags/episode.model.ts';
import { isWorthWatching } from '../tags/tag.util.ts';
import { timeToFinish, type TimeToFinish } from '../tags/time-to-finish.util.ts';
import { passageOf, reachedChapters, type Passage } from './path-reach.util.ts';
import type { PathChapter, PathNode, WatchPath } from './path.model.ts';

/** What a node's own episodes say of its filler. */
export function fillerOf(episodes: readonly TaggedEpisode[]): Pick<PathNode, 'filler' | 'worthWatching'> {
  const filler = episodes.filter(({ tag }) => tag === 'filler');
  return {
    filler: filler.map(({ number }) => number),
    worthWatching: filler.filter(isWorthWatching).map(({ number }) => number),
  };
}

/** The path with some titles' tags as the device knows them, which is newer where it has voted. */
export function withTags(
  path: WatchPath,
  episodes: ReadonlyMap<string, readonly TaggedEpisode[]>,
): WatchPath {
  const nodes = path.nodes.map((node) => {
    const own = episodes.get(node.title.id)?.slice(node.from - 1, node.to ?? undefined);
    return own ? { ...node, ...fillerOf(own) } : node;
  });
  return { ...path, nodes };
}

export interface NodeProgress {
  node: PathNode;
  /** `waiting` has no episode left that has aired. */
  state: Passage | 'open' | 'waiting';
  /** How many of the node's own episodes have been seen. */
  logged: number;
  runtime: TimeToFinish;
  left: TimeToFinish;
  /** All that is left of it is filler, so even a required node may be skipped. */
  isFiller: boolean;
  /** An extra that lies ahead, whose name and poster may give the story away. */
  isVeiled: boolean;
}

function progressOf(node: PathNode, reach: ReachOf): Omit<NodeProgress, 'isVeiled'> {
  const { from, to, available, minutesEstimated } = node;
  const filler = new Set(node.filler);
  const episodes = node.minutes.map((minutes, index) => {
    const number = from + index;
    const tag = filler.has(number) ? ('filler' as const) : ('unknown' as const);
    return { number, minutes, minutesEstimated, tag, aired: number <= (available ?? Infinity) };
  });
  const seen = Math.max(reach(node.title.id).furthest, from - 1);
  const passage = passageOf(node, reach);
  // What has not aired cannot be watched, so it is no part of the time left.
  const left = timeToFinish(node.title, passage ? [] : episodes.filter(({ aired }) => aired), seen);
  const runtime = timeToFinish(node.title, episodes, 0);
  const { total, fillerAware } = left.total ? left : runtime;
  return {
    node,
    state: passage ?? (available !== null && seen >= available ? 'waiting' : 'open'),
    logged: Math.min(seen, to ?? Infinity) - from + 1,
    runtime,
    left,
    isFiller: total > 0 && fillerAware === 0,
  };
}

export interface PathProgress {
  nodes: NodeProgress[];
  /** The first required node with something to watch; null once the viewer has caught up. */
  here: PathNode | null;
  /** Minutes left of the whole franchise. */
  total: number;
  /** Minutes left without filler, optional nodes and recaps. */
  essential: number;
  isEstimate: boolean;
  /** A required node ahead has no known length, so more is left than the minutes say. */
  isPartial: boolean;
}

export function followPath(
  path: readonly PathNode[],
  standingOf: (titleId: string) => Standing | undefined,
): PathProgress {
  const counts = new Map(path.map(({ title }) => [title.id, title.episodeCount]));
  const reach: ReachOf = (titleId) => reachOf(standingOf(titleId), counts.get(titleId) ?? null);
  const measured = path.map((node) => progressOf(node, reach));
  const own = measured.filter(({ node }) => !node.isApart);
  const required = own.filter(({ node }) => node.kind === 'required');
  const here = required.find(({ state }) => state === 'open');
  const ahead = measured.slice(here ? measured.indexOf(here) : measured.length);
  const veiled = new Set(ahead.filter(({ node }) => node.kind !== 'required' && !standingOf(node.title.id)));
  return {
    nodes: measured.map((progress) => ({ ...progress, isVeiled: veiled.has(progress) })),
    here: here?.node ?? null,
    total: own.reduce((sum, { left }) => sum + left.total, 0),
    essential: required.reduce((sum, { left }) => sum + left.fillerAware, 0),
    isEstimate: own.some(({ left }) => left.isEstimate),
    isPartial: required.some(
      ({ node, state, left }) =>
        !left.total && (state === 'open' || (state === 'waiting' && !node.minutes.length)),
    ),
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
  const reached = reachedChapters(nodes, reach);
  return chapters.map((chapter) => ({
    ...chapter,
    name: !chapter.curated || reached.has(chapter.id) ? chapter.name : null,
    start: nodes.findIndex(({ chapterId }) => chapterId === chapter.id),
  }));
}
