import { detailsSchema, type ListEdit, type Logged, type Shelf, type StoredDetails } from './list.model.ts';
import { shelfOf } from './shelf.util.ts';

export interface Stamped<Value> {
  at: number;
  value: Value;
}

export interface Position extends Logged {
  at: number;
}

/** `filled` is how far Completed shows progress for as long as it stands. */
export interface ChosenShelf extends Stamped<Shelf> {
  filled?: number;
}

export type DetailName = keyof StoredDetails;

/**
 * All that must be remembered of the edits to an entry for `merge` to give one result in any order
 * and with any repeats. Times are epoch milliseconds.
 */
export interface Edits {
  /** The time of the latest edit other than a removal. */
  touchedAt?: number;
  removedAt?: number;
  loggedAt?: number;
  status?: ChosenShelf;
  rating?: Stamped<number | null>;
  correction?: Position;
  /** Only logs that no later, higher log makes irrelevant. Watching forward leaves one. */
  logs?: Position[];
  details?: Partial<Record<DetailName, Stamped<unknown>>>;
}

export const NEVER = -Infinity;
export const DETAIL_NAMES = detailsSchema.keyof().options;

export function stampDetails(
  details: StoredDetails,
  names: readonly DetailName[],
  at: number,
): Edits['details'] {
  const given = names.filter((name) => details[name] !== undefined);
  return given.length
    ? Object.fromEntries(given.map((name) => [name, { at, value: details[name] }]))
    : undefined;
}

/** One write as edits. `end` is how far Completed fills progress. */
export function editsOf(write: ListEdit, at: number, end: number | null): Edits {
  if (write.op === 'remove') return { removedAt: at };
  const { onHold, status = onHold === undefined ? undefined : 'watching', rating, progress } = write.payload;
  const filled = (write.op === 'list' && status === 'completed' && end) || undefined;
  const edits: Edits = {
    touchedAt: at,
    status: status && { at, value: shelfOf({ status, onHold }), filled },
    rating: rating === undefined ? undefined : { at, value: rating },
    details: stampDetails(write.payload, DETAIL_NAMES, at),
  };
  if (write.op === 'correct') {
    const { progress, furthest = 0 } = write.payload;
    return { ...edits, correction: { at, progress, furthest: Math.max(progress, furthest) } };
  }
  return {
    ...edits,
    loggedAt: progress ? at : undefined,
    logs: progress === undefined ? undefined : [{ at, progress, furthest: progress }],
  };
}

/** The later of two. Equal times are settled by content, so that every device picks the same. */
export function later<Item extends { at: number }>(a?: Item, b?: Item): Item | undefined {
  if (!a || !b) return a ?? b;
  if (a.at !== b.at) return a.at > b.at ? a : b;
  const content = (item: Item): string =>
    JSON.stringify(
      Object.entries(item)
        .filter(([, value]) => value !== undefined)
        .sort()
        .reverse(),
    );
  return content(a) >= content(b) ? a : b;
}

const latest = (a?: number, b?: number): number | undefined =>
  a === undefined || b === undefined ? (a ?? b) : Math.max(a, b);

function tellingLogs(logs: Position[]): Position[] | undefined {
  const kept: Position[] = [];
  for (const log of logs.sort((a, b) => b.at - a.at || b.progress - a.progress || b.furthest - a.furthest)) {
    if (!kept.some((other) => other.progress >= log.progress && other.furthest >= log.furthest))
      kept.push(log);
  }
  return kept.length ? kept : undefined;
}

export function merge(a: Edits, b: Edits): Edits {
  const removedAt = latest(a.removedAt, b.removedAt);
  const live = <Item extends { at: number }>(item?: Item): Item | undefined =>
    item && item.at > (removedAt ?? NEVER) ? item : undefined;
  const correction = live(later(a.correction, b.correction));
  const logs = [...(a.logs ?? []), ...(b.logs ?? [])];
  const loggedAt = latest(a.loggedAt, b.loggedAt);
  const details = (Object.keys({ ...a.details, ...b.details }) as DetailName[]).flatMap((name) => {
    const stamp = live(later(a.details?.[name], b.details?.[name]));
    return stamp ? [[name, stamp] as const] : [];
  });
  return {
    touchedAt: latest(a.touchedAt, b.touchedAt),
    removedAt,
    loggedAt: live({ at: loggedAt ?? NEVER })?.at,
    status: live(later(a.status, b.status)),
    rating: live(later(a.rating, b.rating)),
    correction,
    logs: tellingLogs(logs.filter((log) => live(log) && log.at > (correction?.at ?? NEVER))),
    details: details.length ? Object.fromEntries(details) : undefined,
  };
}
