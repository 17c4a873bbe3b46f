import { stateOf } from '../../model/list/entry-state.util.ts';
import { DETAIL_NAMES, editsOf, merge, stampDetails, type Edits } from '../../model/list/list-merge.util.ts';
import type { ListEntry, ListWrite } from '../../model/list/list.model.ts';
import { shelfOf } from '../../model/list/shelf.util.ts';
import type { QueuedWrite } from '../sync/queue.util.ts';
import { changesOn, withReplaced, type ListChanges, type WholeList } from './list-copy.util.ts';

type QueuedListWrite = QueuedWrite & ListWrite;

export const isListWrite = <Item extends { op: string }>(write: Item): write is Item & ListWrite =>
  write.op === 'list' || write.op === 'correct' || write.op === 'remove' || write.op === 'undo';

/** A known entry as edits older than any write, for the waiting writes to be laid on. */
function editsOfEntry(entry: ListEntry): Edits {
  const { progress, furthest } = entry.logged ?? entry;
  return {
    touchedAt: 0,
    loggedAt: entry.loggedAt ? Date.parse(entry.loggedAt) : undefined,
    status: { at: 0, value: shelfOf(entry), filled: entry.progress },
    rating: { at: 0, value: entry.rating },
    correction: { at: 0, progress, furthest },
    details: stampDetails(entry, DETAIL_NAMES, 0),
  };
}

/** An entry as it will be once its waiting writes have landed; null if it will not be listed. */
export function entryAfter(held: ListEntry | null, writes: readonly QueuedListWrite[]): ListEntry | null {
  // Only the server knows what an Undo leaves, so one comes with the device's own reckoning.
  const lastUndo = writes.findLastIndex(({ shows }) => shows !== undefined);
  const known = lastUndo < 0 ? held : (writes[lastUndo]?.shows ?? null);
  const edits = writes.slice(lastUndo + 1).flatMap((write) => (write.op === 'undo' ? [] : write));
  const last = edits.at(-1);
  const title = known?.title ?? last?.title;
  if (!last || !title) return known;

  const merged = edits.reduce(
    (sum, write) => merge(sum, editsOf(write, Date.parse(write.updatedAt), title.episodeCount)),
    known ? editsOfEntry(known) : {},
  );
  const state = stateOf(merged, title.episodeCount);
  if (!state) return null;
  const { details, ...standing } = state;
  return {
    ...{ titleId: title.id, title, originalName: known?.originalName, altNames: known?.altNames },
    ...{ ...standing, ...details, source: 'manual', updatedAt: last.updatedAt },
    loggedAt: merged.loggedAt && state.progress ? new Date(merged.loggedAt).toISOString() : null,
  };
}

const UNDONE_TOGETHER: (keyof ListEntry)[][] = [
  ['status', 'onHold'],
  ['progress', 'furthest', 'logged', 'loggedAt'],
  ['rating'],
  ...DETAIL_NAMES.map((name) => [name]),
];
const UNTOUCHED = { status: 'watching', progress: 0, furthest: 0, rating: null, loggedAt: null };

/** An entry without the write that turned `before` into `after`. What has changed since stays. */
export function entryWithout(
  now: ListEntry | null,
  before: ListEntry | null,
  after: ListEntry | null,
): ListEntry | null {
  if (!now || !after) return after ? null : (now ?? before);
  const valuesOf = (entry: Partial<ListEntry>, names: (keyof ListEntry)[]): string =>
    JSON.stringify(names.map((name) => name !== 'loggedAt' && entry[name]));
  const unchanged = UNDONE_TOGETHER.filter((names) => valuesOf(now, names) === valuesOf(after, names));
  if (unchanged.length === UNDONE_TOGETHER.length) return before;
  const earlier: Record<string, unknown> = { ...(before ?? UNTOUCHED) };
  return { ...now, ...Object.fromEntries(unchanged.flat().map((name) => [name, earlier[name]])) };
}

const indexes = new WeakMap<WholeList, Map<string, ListEntry>>();

function indexOf(whole: WholeList): Map<string, ListEntry> {
  const index = indexes.get(whole) ?? new Map(whole.entries.map((entry) => [entry.titleId, entry]));
  indexes.set(whole, index);
  return index;
}

/** The list as the viewer sees it. Making one costs as much as there are changes, not entries. */
export class ListView {
  /** Undefined until the list has been read. */
  readonly whole: WholeList | undefined;
  /** The titles that differ from the whole list, by a change on the server or a waiting write. */
  readonly replaced: ReadonlyMap<string, ListEntry | null>;
  private all?: ListEntry[];

  constructor(whole?: WholeList, changes?: ListChanges, writes: readonly QueuedWrite[] = []) {
    const replaced = new Map(Object.entries(whole ? changesOn(whole, changes).entries : {}));
    this.whole = whole;
    this.replaced = replaced;
    const waiting = new Map<string, QueuedListWrite[]>();
    for (const write of writes.filter(isListWrite))
      waiting.set(write.payload.titleId, [...(waiting.get(write.payload.titleId) ?? []), write]);
    for (const [titleId, own] of waiting) replaced.set(titleId, entryAfter(this.entry(titleId), own));
  }

  /** The same object for as long as the entry has not changed. */
  entry(titleId: string): ListEntry | null {
    const replaced = this.replaced.get(titleId);
    return replaced !== undefined ? replaced : ((this.whole && indexOf(this.whole).get(titleId)) ?? null);
  }

  /** How many titles are listed. */
  size(): number | undefined {
    const { whole } = this;
    if (!whole) return undefined;
    let size = whole.entries.length;
    for (const [titleId, entry] of this.replaced)
      size += Number(!!entry) - Number(indexOf(whole).has(titleId));
    return size;
  }

  entries(): ListEntry[] | undefined {
    return (this.all ??= this.whole && withReplaced(this.whole.entries, this.replaced));
  }
}
