import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { addWeeks } from 'date-fns/addWeeks';
import { set } from 'date-fns/set';

import type { CatalogTitle } from '../../model/titles/title.model.ts';

/** When a title that is on air, and has no dated episode ahead, has its slot between two instants. In epoch ms. */
export function weeklySlots(title: CatalogTitle, from: number, to: number): number[] {
  const { broadcast, status, scheduledEpisodes, lastListedEpisode, episodeCount } = title;
  const isListedToItsEnd = lastListedEpisode >= (episodeCount ?? Infinity);
  if (!broadcast || status !== 'airing' || scheduledEpisodes.length || isListedToItsEnd) return [];
  const start = new TZDate(from, broadcast.timeZone);
  const day = addDays(start, (broadcast.weekday - start.getDay() + 7) % 7);
  const slots: number[] = [];
  let slot = set(day, { hours: broadcast.hour, minutes: broadcast.minute, seconds: 0, milliseconds: 0 });
  for (; slot.getTime() <= to; slot = addWeeks(slot, 1))
    if (slot.getTime() >= from) slots.push(slot.getTime());
  return slots;
}
