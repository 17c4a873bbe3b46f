import {
  currentDay,
  localDay,
  shiftDay,
  startOfLocalDay,
  type ViewerDay,
} from '../../model/time/local-day.util.ts';

/** A viewer's latest mood check. */
export interface LastCheck {
  day: string;
  /** Where the viewer was. */
  timeZone: string;
  /** The streak that it made. */
  streak: number;
}

export interface StreakDay extends ViewerDay {
  done: boolean;
  /** The streak as it stands: 0 after a gap. A check makes it one more. */
  streak: number;
}

export function streakDay(now: Date, timeZone: string, last: LastCheck | null): StreakDay {
  if (!last) return { ...currentDay(now, timeZone), done: false, streak: 0 };
  const dayAfter = shiftDay(last.day, 1);
  const today = currentDay(now, timeZone, {
    day: last.day,
    endsAt: startOfLocalDay(dayAfter, last.timeZone),
  });
  // Flying east can skip a date, so a day is missed only once it is over in both places.
  const isAlive = [timeZone, last.timeZone].some((zone) => localDay(now, zone) <= dayAfter);
  return { ...today, done: today.day === last.day, streak: isAlive ? last.streak : 0 };
}
