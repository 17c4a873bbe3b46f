import type { ListStatus } from '../list/list.model.ts';

type Place = { status: ListStatus | null; onHold?: boolean } | null | undefined;

export const isBeingWatched = (standing: Place): boolean =>
  standing?.status === 'watching' && !standing.onHold;

/** Whether the viewer is done with a title or has put it on hold, so that its new episodes are no news. */
export const isSetAside = (standing: Place): boolean =>
  standing?.status === 'dropped' || standing?.status === 'completed' || !!standing?.onHold;

/** "My shows", in Seasons and in the calendar. */
export const isMyShow = (standing: Place, hasReminder: boolean): boolean =>
  isBeingWatched(standing) || (hasReminder && !isSetAside(standing));
