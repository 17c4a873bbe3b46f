import { millisecondsInMinute, minutesInDay, minutesInHour } from 'date-fns/constants';

import { countOf } from '../titles/title-label.util.ts';
import type { Outlook } from './outlook.util.ts';

/** "2d 4h", "3h 20m" or "12m". */
export function describeWait(ms: number): string {
  const minutes = Math.ceil(ms / millisecondsInMinute);
  const days = Math.floor(minutes / minutesInDay);
  const hours = Math.floor((minutes % minutesInDay) / minutesInHour);
  if (days) return `${days}d ${hours}h`;
  return hours ? `${hours}h ${minutes % minutesInHour}m` : `${minutes}m`;
}

/** "2 episodes waiting" or "Episode 6 in 2d 4h"; null where the catalogue does not say. */
export function describeOutlook(
  { waiting, coming, canLog, hasMissedSlot }: Outlook,
  now: number,
): string | null {
  if (waiting) return `${countOf(waiting, 'episode')} waiting`;
  if (hasMissedSlot) return 'New episode expected';
  if (coming)
    return `${coming.number ? `Episode ${coming.number}` : 'Next airs'} in ${describeWait(coming.airsAt - now)}`;
  return canLog ? null : 'Caught up';
}
