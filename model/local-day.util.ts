import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';

/** A day on which a viewer used something that is allowed once, or so many times, a day. */
export interface ViewerDay {
  /** `2027-01-06`. */
  day: string;
  /** The local midnight that ends it, in epoch ms. */
  endsAt: number;
}

export const localDay = (at: Date | number, timeZone: string): string =>
  format(new TZDate(Number(at), timeZone), 'yyyy-MM-dd');

function midnightAfter(day: string, timeZone: string): number {
  const [year = 0, month = 1, date = 1] = day.split('-').map(Number);
  return new TZDate(year, month - 1, date + 1, timeZone).getTime();
}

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
