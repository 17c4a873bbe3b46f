import type { ListEntry, Standing } from '../list/list.model.ts';
import { airedEpisodes } from '../tags/episode.util.ts';
import type { AiringFacts } from '../titles/title.model.ts';
import { loggableEpisodes } from '../titles/title.util.ts';

/** What lies ahead of a viewer in one title. Times are in epoch ms. */
export interface Outlook {
  /** The episode after the viewer's progress. */
  next: number;
  canLog: boolean;
  /** Episodes that are known to be out, and are not logged. */
  waiting: number;
  /** The first episode that is still to air, if it has a date. It has no number where only its slot is known. */
  coming: { number: number | null; airsAt: number } | null;
  /** Only the weekly slot is known, and one has passed since the entry last changed. */
  hasMissedSlot: boolean;
  /** When the newest episode came out, if the schedule reaches back to it. */
  latestAt: number | null;
}

export function outlookOf(
  title: AiringFacts & { slots?: number[] },
  standing:
    (Pick<Standing, 'status' | 'progress' | 'furthest'> & Partial<Pick<ListEntry, 'updatedAt'>>) | null,
  now: number,
): Outlook {
  const { status, progress = 0, furthest = 0, updatedAt } = standing ?? {};
  const isOver = status === 'completed';
  const at = new Date(now);
  const last = Math.max(loggableEpisodes(title, at) ?? Infinity, furthest);
  const slots = title.slots ?? [];
  const airings = [...title.scheduledEpisodes, ...slots.map((airsAt) => ({ number: null, airsAt }))];
  const changedAt = updatedAt ? Date.parse(updatedAt) : now;
  return {
    next: progress + 1,
    canLog: !isOver && progress < last,
    waiting: isOver ? 0 : Math.max(0, airedEpisodes(title, furthest, at) - progress),
    coming: airings.find(({ airsAt, number }) => airsAt > now && (number ?? Infinity) > progress) ?? null,
    hasMissedSlot: !isOver && slots.some((slot) => changedAt < slot && slot <= now),
    latestAt: airings.findLast(({ airsAt }) => airsAt <= now)?.airsAt ?? null,
  };
}
