import type { ListStatus } from '../list/list.model.ts';
import type { Reminder, ReminderKind } from './reminder.model.ts';
import type { CatalogTitle, TitleSummary } from '../titles/title.model.ts';
import { hasStarted } from '../titles/title.util.ts';

/** The reminder that a title can have now; null once it has finished airing. */
export function reminderKindFor(
  title: Pick<TitleSummary, 'status' | 'startDate'>,
  now: Date,
): ReminderKind | null {
  if (!hasStarted(title, now)) return 'premiere';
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

/** Of the episodes that just aired, those that are news to a viewer. */
export function episodesToAnnounce(
  aired: readonly number[],
  standing: { status: ListStatus | null; furthest: number } | null,
): number[] {
  if (standing?.status === 'dropped' || standing?.status === 'completed') return [];
  return aired.filter((number) => number > (standing?.furthest ?? 0));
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

/** What to tell a viewer who has just changed a reminder. */
export function confirmReminder({ title, kind, enabled, nextAt }: Reminder): string {
  if (!enabled) return `No more reminders for ${title.name}.`;
  const promise =
    kind === 'premiere'
      ? `You'll get a reminder when ${title.name} premieres.`
      : `You'll get a reminder for each new episode of ${title.name}.`;
  return nextAt ? promise : `${promise} No date is known yet.`;
}
