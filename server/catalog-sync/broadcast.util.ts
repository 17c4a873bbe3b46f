import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { addWeeks } from 'date-fns/addWeeks';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { Broadcast } from '../../model/titles/title.model.ts';

export interface Airing {
  number: number;
  airsAt: Date;
}

export interface Run {
  broadcast: Broadcast;
  episodeCount: number | null;
  /** The last episode whose day is known. */
  last: { number: number; airDate: string };
}

const DAYS_AHEAD = 14;
/** Breaks go unannounced, so after half a year the episode number would be a guess. */
const MOST_WEEKS = 26;
/** Listings put a slot after midnight on the day before. */
const LISTING_SLACK_DAYS = 1;

const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];

type Given = string | null | undefined;

/** A slot from a source's words, such as "Saturdays" and "01:25"; null unless all of it is known. */
export function weeklySlot(day: Given, time: Given, timeZone: Given): Broadcast | null {
  const weekday = WEEKDAYS.indexOf(day?.slice(0, 3).toLowerCase() ?? '');
  const [, hour, minute] = /^(\d\d):(\d\d)$/.exec(time ?? '') ?? [];
  if (weekday < 0 || !hour || !timeZone) return null;
  return { weekday, hour: Number(hour), minute: Number(minute), timeZone };
}

function onDay(day: string, { hour, minute, timeZone }: Broadcast): TZDate {
  const [year, month, date] = day.split('-').map(Number) as [number, number, number];
  return new TZDate(year, month - 1, date, hour, minute, timeZone);
}

const slotFrom = (start: TZDate, { weekday }: Broadcast): TZDate =>
  addDays(start, (weekday - start.getDay() + 7) % 7);

/** When an episode listed for that day airs; null if it is not shown in the usual slot. */
export function airTime(airDate: string, broadcast: Broadcast): Date | null {
  const listed = onDay(airDate, broadcast);
  const slot = slotFrom(listed, broadcast);
  return differenceInCalendarDays(slot, listed) <= LISTING_SLACK_DAYS ? new Date(slot.getTime()) : null;
}

/** The episodes after the last known one, a week apart, up to two weeks from now. None if the guess ends before now. */
export function expectedAirings({ broadcast, episodeCount, last }: Run, now: Date): Airing[] {
  const first = slotFrom(addDays(onDay(last.airDate, broadcast), LISTING_SLACK_DAYS + 1), broadcast);
  const weeks = Math.min(MOST_WEEKS, (episodeCount ?? Infinity) - last.number);
  if (weeks === MOST_WEEKS && addWeeks(first, weeks - 1) < now) return [];
  const horizon = addDays(now, DAYS_AHEAD);
  return Array.from({ length: Math.max(0, weeks) }, (_, week) => addWeeks(first, week))
    .filter((slot) => slot <= horizon)
    .map((slot, week) => ({
      number: last.number + 1 + week,
      airsAt: new Date(slot.getTime()),
    }));
}
