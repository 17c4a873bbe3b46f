import { isBeingWatched } from '../today/following.util.ts';
import type { ListEntry } from './list.model.ts';

type Dated = Pick<ListEntry, 'progress' | 'loggedAt' | 'updatedAt'>;

const timeOf = (instant: string | null): number => (instant ? Date.parse(instant) : 0);

/** A rating or an import moves an entry's time but is no watching, so a log counts before any other change. */
export const lastLoggedFirst = (a: Dated, b: Dated): number =>
  timeOf(b.loggedAt) - timeOf(a.loggedAt) ||
  Number(b.progress > 0) - Number(a.progress > 0) ||
  timeOf(b.updatedAt) - timeOf(a.updatedAt);

/** The titles under way. The first, the one last logged, is the current watch. */
export const underWay = <Entry extends Dated & Pick<ListEntry, 'status' | 'onHold'>>(
  entries: readonly Entry[],
): Entry[] => entries.filter(isBeingWatched).sort(lastLoggedFirst);
