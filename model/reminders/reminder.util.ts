import type { CatalogTitle, StartFacts, TitleSummary } from '../titles/title.model.ts';
import { hasStarted } from '../titles/title.util.ts';
import type { Reminder, ReminderKind } from './reminder.model.ts';

/** A premiere with a date and no time may be logged from the start of its day, and awaited until the end. */
export function isStillToPremiere(title: StartFacts, now: Date): boolean {
  const day = title.status === 'upcoming' && !title.startsAt && premiereDayOf(title);
  return day ? now.getTime() < endOfBroadcastDay(day) : !hasStarted(title, now);
}

/** The reminder that a title can have now; null once it has finished airing. */
export function reminderKindFor(title: StartFacts, now: Date): ReminderKind | null {
  if (isStillToPremiere(title, now)) return 'premiere';
  return title.status === 'airing' || title.status === 'upcoming' ? 'episode' : null;
}

/** The day of the premiere, where the catalogue knows more than its month. */
export const premiereDayOf = ({ startDate }: Pick<TitleSummary, 'startDate'>): string | null =>
  startDate?.length === 10 ? startDate : null;

/** What has a date but no time is surely out once that day ends in Japan. In epoch ms. */
export const endOfBroadcastDay = (day: string): number => Date.parse(`${day}T15:00:00Z`);

/** When the title next airs, in epoch ms; null if the catalogue does not say. */
export function nextAiring(title: CatalogTitle, now: Date): number | null {
  const scheduled = title.scheduledEpisodes.find(({ airsAt }) => airsAt > now.getTime());
  if (scheduled) return scheduled.airsAt;
  const day = premiereDayOf(title);
  return day && endOfBroadcastDay(day) > now.getTime() ? endOfBroadcastDay(day) : null;
}

/** Names episodes by number alone, since their names tell the story. `numbers` is rising and not empty. */
export function reminderText(title: Pick<TitleSummary, 'name' | 'format'>, numbers: number[]): string {
  const [first, last] = [numbers[0], numbers.at(-1)];
  if (first !== last) return `Episodes ${first} to ${last} of ${title.name} are out.`;
  if (first !== 1) return `Episode ${first} of ${title.name} is out.`;
  return title.format === 'movie'
    ? `${title.name} has premiered.`
    : `${title.name} has begun. Episode 1 is out.`;
}

/** For a title of which only the weekly slot is known. Breaks go unannounced, so it promises nothing. */
export const slotReminderText = ({ name }: Pick<TitleSummary, 'name'>): string =>
  `${name} airs at this time each week, so a new episode should be out.`;

/** What to tell a viewer who has just changed a reminder. */
export function confirmReminder({ title, kind, enabled, nextAt }: Reminder): string {
  if (!enabled) return `No more reminders for ${title.name}.`;
  const promise =
    kind === 'premiere'
      ? `You'll get a reminder when ${title.name} premieres.`
      : `You'll get a reminder for each new episode of ${title.name}.`;
  return nextAt ? promise : `${promise} No date is known yet.`;
}
