import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { shiftDay } from './local-day.util.ts';

const formatDay = (day: string, pattern: string): string => format(parseISO(day), pattern);

/** "8 Jan 2027"; for a month or a year alone, "January 2027" or "2027". */
export function describeDate(date: string): string {
  if (date.length === 10) return formatDay(date, 'd MMM yyyy');
  return date.length === 7 ? formatDay(date, 'MMMM yyyy') : date;
}

/** "8–10 Jan 2027", saying a shared month or year once. */
export function describeDays(first: string, last: string): string {
  if (first === last) return describeDate(first);
  if (first.slice(0, 7) === last.slice(0, 7)) return `${formatDay(first, 'd')}–${describeDate(last)}`;
  const start = first.slice(0, 4) === last.slice(0, 4) ? formatDay(first, 'd MMM') : describeDate(first);
  return `${start} – ${describeDate(last)}`;
}

/** `{ name: 'Friday', date: '8 Jan' }`, or with "Yesterday", "Today" or "Tomorrow" as the name. */
export function describeWeekday(day: string, today: string): { name: string; date: string } {
  const name = ['Yesterday', 'Today', 'Tomorrow'].find((_, place) => day === shiftDay(today, place - 1));
  if (name) return { name, date: formatDay(day, 'EEEE d MMM') };
  return { name: formatDay(day, 'EEEE'), date: formatDay(day, 'd MMM') };
}

export const calendarLeafOf = (day: string): { month: string; date: string } => ({
  month: formatDay(day, 'MMM'),
  date: formatDay(day, 'd'),
});

/** The day on the device, whose zone is the profile's. `localDay` needs an Intl format that Hermes may lack. */
export const deviceDay = (at: number | string): string => format(at, 'yyyy-MM-dd');

export const describeTime = (at: string): string =>
  new Date(at).toLocaleTimeString(undefined, { timeStyle: 'short' });

/** "8 Jan 2027, 14:05", on the device's clock. */
export const describeMoment = (at: string): string => `${describeDate(deviceDay(at))}, ${describeTime(at)}`;
