import { millisecondsInWeek } from 'date-fns/constants';

import { lastLoggedFirst } from '../../model/list/current-watch.util.ts';
import type { ListEntry } from '../../model/list/list.model.ts';
import type { Outlook } from '../../model/today/outlook.util.ts';

/** Further behind than this, the latest episode is not what the viewer watches next. */
const KEEPING_UP = 3;
const LAST_TOUCHED = 3;

interface Show {
  entry: Pick<ListEntry, 'progress' | 'loggedAt' | 'updatedAt'>;
  outlook: Outlook;
}

/** Whether the viewer keeps up with the show, and an episode of the last week waits. */
export const hasNewEpisode = ({ waiting, latestAt, hasMissedSlot }: Outlook, now: number): boolean =>
  (waiting > 0 || hasMissedSlot) &&
  waiting <= KEEPING_UP &&
  latestAt !== null &&
  now - latestAt < millisecondsInWeek;

/** New episodes, newest first; the three shows last logged; countdowns, soonest first; then the rest. */
export function inWatchingOrder<Item extends Show>(shows: readonly Item[], now: number): Item[] {
  const byTouch = [...shows].sort((a, b) => lastLoggedFirst(a.entry, b.entry));
  const fresh = byTouch
    .filter(({ outlook }) => hasNewEpisode(outlook, now))
    .sort((a, b) => b.outlook.latestAt! - a.outlook.latestAt!);
  const awaited = byTouch
    .filter(({ outlook }) => !outlook.waiting && outlook.coming)
    .sort((a, b) => a.outlook.coming!.airsAt - b.outlook.coming!.airsAt);
  const placed = new Set([...fresh, ...awaited]);
  const touched = byTouch.filter((show) => show.outlook.canLog && !placed.has(show)).slice(0, LAST_TOUCHED);
  return [...new Set([...fresh, ...touched, ...awaited, ...byTouch])];
}
