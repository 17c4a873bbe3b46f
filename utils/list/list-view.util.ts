import { historyOf, historyOfStanding, merge, standingOf } from '../../model/list/list-merge.util.ts';
import type { ListEntry, ListReply, ListWrite } from '../../model/list/list.model.ts';
import type { QueuedWrite } from '../sync/queue.util.ts';

/** The device's copy of the server's list. */
export type ListCopy = Pick<ListReply, 'entries' | 'revision'>;

export const isListWrite = <Item extends { op: string }>(write: Item): write is Item & ListWrite =>
  write.op === 'list' || write.op === 'correct' || write.op === 'remove';

/** The copy after a reply to `GET /list?since=`; the same object if nothing changed. */
export function applyChanges(copy: ListCopy, { entries, removed, revision }: ListReply): ListCopy {
  if (revision === copy.revision && !entries.length && !removed.length) return copy;
  const replaced = new Set([...removed, ...entries.map(({ titleId }) => titleId)]);
  return { revision, entries: [...entries, ...copy.entries.filter(({ titleId }) => !replaced.has(titleId))] };
}

/** One entry as it will be once the waiting writes have landed; null if it will not be listed. */
export function entryAfter(
  titleId: string,
  known: ListEntry | undefined,
  writes: readonly QueuedWrite[],
): ListEntry | null {
  const own = writes.filter(isListWrite).filter(({ payload }) => payload.titleId === titleId);
  const last = own.at(-1);
  const title = known?.title ?? last?.title;
  if (!last || !title) return known ?? null;
  const history = own.reduce(
    (sum, write) => merge(sum, historyOf(write, Date.parse(write.updatedAt), title.episodeCount)),
    known ? historyOfStanding(known) : {},
  );
  const standing = standingOf(history, title.episodeCount);
  return standing && { ...standing, titleId, title, source: 'manual', updatedAt: last.updatedAt };
}

/** The whole list as it will be once the waiting writes have landed. */
export function listAfter(entries: ListEntry[], writes: readonly QueuedWrite[]): ListEntry[] {
  const touched = new Set(writes.filter(isListWrite).map(({ payload }) => payload.titleId));
  if (!touched.size) return entries;
  const known = new Map(
    entries.filter(({ titleId }) => touched.has(titleId)).map((entry) => [entry.titleId, entry]),
  );
  const changed = [...touched].flatMap((titleId) => entryAfter(titleId, known.get(titleId), writes) ?? []);
  return [...changed, ...entries.filter(({ titleId }) => !touched.has(titleId))];
}
