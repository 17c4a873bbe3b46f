import type { ListEntry, ListReply } from '../../model/list/list.model.ts';

/** The server's list as the device last read it whole. */
export type WholeList = Pick<ListReply, 'entries' | 'revision'>;

/** What has changed since. It is kept apart, so that a change costs the same however long the list is. */
export interface ListChanges {
  /** The revision of the whole list that these build on. */
  since: number;
  revision: number;
  /** By title id; null for a title that was removed. */
  entries: Record<string, ListEntry | null>;
}

export const noChanges = ({ revision }: WholeList): ListChanges => ({
  since: revision,
  revision,
  entries: {},
});

/** The changes at hand, unless the whole list has been read again since. */
export const changesOn = (whole: WholeList, changes?: ListChanges): ListChanges =>
  changes?.since === whole.revision ? changes : noChanges(whole);

/** The changes after a reply to `GET /list?since=`; the same object if there is no news. */
export function applyChanges(changes: ListChanges, { entries, removed, revision }: ListReply): ListChanges {
  if (revision === changes.revision && !entries.length && !removed.length) return changes;
  const news = [...removed.map((id) => [id, null]), ...entries.map((entry) => [entry.titleId, entry])];
  return { ...changes, revision, entries: { ...changes.entries, ...Object.fromEntries(news) } };
}

/** A list with some entries replaced or removed. Those come first. */
export function withReplaced(
  entries: ListEntry[],
  replaced: ReadonlyMap<string, ListEntry | null>,
): ListEntry[] {
  if (!replaced.size) return entries;
  const listed = [...replaced.values()].filter((entry) => entry !== null);
  return listed.concat(entries.filter(({ titleId }) => !replaced.has(titleId)));
}
