import { tzOffset } from '@date-fns/tz';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

/** A day on which a viewer used something that is allowed once, or so many times, a day. */
export interface ViewerDay {
  /** `2027-01-06`. */
  day: string;
  /** The local midnight that ends it, in epoch ms. */
  endsAt: number;
}

const utcDay = (at: number): string => new Date(at).toISOString().slice(0, 10);

const offsetAt = (at: number, timeZone: string): number =>
  tzOffset(timeZone, new Date(at)) * millisecondsInMinute;

export const localDay = (at: Date | number, timeZone: string): string =>
  utcDay(Number(at) + offsetAt(Number(at), timeZone));

/** The calendar day so many days later, or earlier. */
export const shiftDay = (day: string, days: number): string =>
  utcDay(Date.parse(day) + days * millisecondsInDay);

/**
 * The first instant of a day, in epoch ms. Clocks may skip or repeat midnight, and `new TZDate(y, m, d)`
 * then answers by the machine's own zone, so the offsets from both sides of the day are tried.
 */
export function startOfLocalDay(day: string, timeZone: string): number {
  const midnight = Date.parse(day);
  const candidates = [-1, 1].map(
    (side) => midnight - offsetAt(midnight + side * millisecondsInDay, timeZone),
  );
  return Math.min(...candidates.filter((at) => localDay(at, timeZone) >= day));
}

const midnightAfter = (day: string, timeZone: string): number => startOfLocalDay(shiftDay(day, 1), timeZone);

/**
 * The day that `now` counts toward. A used day lasts until its midnight has passed both where it was
 * used and where the viewer is now, so a change of zone never reopens it.
 */
export function currentDay(now: Date, timeZone: string, lastUsed?: ViewerDay | null): ViewerDay {
  if (lastUsed) {
    const endsAt = Math.max(lastUsed.endsAt, midnightAfter(lastUsed.day, timeZone));
    if (now.getTime() < endsAt) return { day: lastUsed.day, endsAt };
  }
  const day = localDay(now, timeZone);
  return { day, endsAt: midnightAfter(day, timeZone) };
}

const SHORTEST_WAIT_MS = 10_000;

/**
 * How long a device waits before it asks about a day again. Its clock may be wrong either way, and a
 * timer that is too long fires at once.
 */
export const waitForDayEnd = (endsAt: string, now: number): number =>
  Math.min(millisecondsInDay, Math.max(SHORTEST_WAIT_MS, Date.parse(endsAt) - now));
