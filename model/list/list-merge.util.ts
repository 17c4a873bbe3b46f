import type { ListStatus, ListWrite, Standing } from './list.model.ts';

interface Stamped<Value> {
  at: number;
  value: Value;
}

interface Position {
  at: number;
  progress: number;
  furthest: number;
}

/**
 * All that must be remembered of an entry's writes for `merge` to give one result in any order
 * and with any repeats. Times are epoch milliseconds.
 */
export interface EntryHistory {
  /** The time of the latest write other than a removal. */
  touchedAt?: number;
  removedAt?: number;
  status?: Stamped<ListStatus>;
  rating?: Stamped<number | null>;
  correction?: Position;
  /** Only logs that no later, higher log makes irrelevant. Watching forward leaves one. */
  logs?: Position[];
}

const NEVER = -Infinity;

/** One write as a history. `episodeCount` is how far Completed fills progress. */
export function historyOf(write: ListWrite, at: number, episodeCount: number | null): EntryHistory {
  if (write.op === 'remove') return { removedAt: at };
  const { status } = write.payload;
  const history: EntryHistory = { touchedAt: at, ...(status && { status: { at, value: status } }) };
  if (write.op === 'correct') {
    const { progress, furthest = 0 } = write.payload;
    return { ...history, correction: { at, progress, furthest: Math.max(progress, furthest) } };
  }
  const { rating } = write.payload;
  const filled = status === 'completed' ? episodeCount : null;
  const progress = filled ? Math.max(filled, write.payload.progress ?? 0) : write.payload.progress;
  return {
    ...history,
    ...(rating !== undefined && { rating: { at, value: rating } }),
    ...(progress !== undefined && { logs: [{ at, progress, furthest: progress }] }),
  };
}

/** A known standing as a history older than any write, for a device to lay its waiting writes on. */
export function historyOfStanding({ status, rating, progress, furthest }: Standing): EntryHistory {
  return {
    touchedAt: 0,
    status: { at: 0, value: status },
    rating: { at: 0, value: rating },
    correction: { at: 0, progress, furthest },
  };
}

/** The later of two. Equal times are settled by content, so that every device picks the same. */
function later<Item extends { at: number }>(a?: Item, b?: Item): Item | undefined {
  if (!a || !b) return a ?? b;
  if (a.at !== b.at) return a.at > b.at ? a : b;
  const content = (item: Item): string => JSON.stringify(item, Object.keys(item).sort());
  return content(a) >= content(b) ? a : b;
}

const latest = (a?: number, b?: number): number | undefined =>
  a === undefined || b === undefined ? (a ?? b) : Math.max(a, b);

function tellingLogs(logs: Position[]): Position[] {
  const kept: Position[] = [];
  for (const log of logs.sort((a, b) => b.at - a.at || b.progress - a.progress || b.furthest - a.furthest)) {
    if (!kept.some((other) => other.progress >= log.progress && other.furthest >= log.furthest))
      kept.push(log);
  }
  return kept;
}

export function merge(a: EntryHistory, b: EntryHistory): EntryHistory {
  const removedAt = latest(a.removedAt, b.removedAt);
  const live = <Item extends { at: number }>(item?: Item): Item | undefined =>
    item && item.at > (removedAt ?? NEVER) ? item : undefined;
  const correction = live(later(a.correction, b.correction));
  const logs = [...(a.logs ?? []), ...(b.logs ?? [])];
  return {
    touchedAt: latest(a.touchedAt, b.touchedAt),
    removedAt,
    status: live(later(a.status, b.status)),
    rating: live(later(a.rating, b.rating)),
    correction,
    logs: tellingLogs(logs.filter((log) => live(log) && log.at > (correction?.at ?? NEVER))),
  };
}

/** What a history comes to; null if the title is not on the list. */
export function standingOf(history: EntryHistory, episodeCount: number | null): Standing | null {
  if ((history.touchedAt ?? NEVER) <= (history.removedAt ?? NEVER)) return null;
  const positions = [...(history.logs ?? []), ...(history.correction ? [history.correction] : [])];
  const progress = Math.max(0, ...positions.map((position) => position.progress));
  const furthest = Math.max(0, ...positions.map((position) => position.furthest));
  const movedAt = Math.max(...positions.map(({ at }) => at));
  const rating = history.rating?.value ?? null;

  // A chosen status stands until progress moves. A rating alone never completes: that would lift the shield.
  let status: ListStatus = positions.length || rating !== null ? 'watching' : 'planned';
  if (episodeCount && progress >= episodeCount) status = 'completed';
  if (history.status && history.status.at >= movedAt) status = history.status.value;
  return { status, progress, furthest, rating };
}
