import type { AiringFacts, StartFacts, TitleSummary } from './title.model.ts';

export const titleIdOf = (malId: number): string => `mal-${malId}`;

export const episodeIdOf = (titleId: string, number: number): string => `${titleId}:${number}`;

export function parseEpisodeId(id: string): { titleId: string; number: number } | null {
  const [, titleId, number] = /^(.+):([1-9]\d{0,5})$/.exec(id) ?? [];
  return titleId ? { titleId, number: Number(number) } : null;
}

export function summarize(title: TitleSummary): TitleSummary {
  const { id, name, format, status, startDate, episodeCount, episodeMinutes, popularity, posterUrl } = title;
  const summary = {
    id,
    name,
    format,
    status,
    startDate,
    episodeCount,
    episodeMinutes,
    popularity,
    posterUrl,
  };
  return title.startsAt ? { ...summary, startsAt: title.startsAt } : summary;
}

/** Sorts after every real date: a title with none is taken to be the newest. */
const UNDATED = '9999';

/** A key to sort by. "2013" and "2013-04" come after every day that they hold, since too late spoils nothing. */
export const releaseOf = ({ startDate }: Pick<TitleSummary, 'startDate'>): string =>
  (startDate ?? UNDATED).padEnd(10, '~');

/** The one release order, oldest first. */
export function byRelease(a: Pick<TitleSummary, 'startDate'>, b: Pick<TitleSummary, 'startDate'>): number {
  const [first, second] = [releaseOf(a), releaseOf(b)];
  return Number(first > second) - Number(first < second);
}

/** By its air time where there is one. Without, a title marked upcoming starts when its exact day has come. */
export function hasStarted(title: StartFacts, now: Date): boolean {
  if (title.startsAt) return Date.parse(title.startsAt) <= now.getTime();
  return title.status !== 'upcoming' || releaseOf(title) <= now.toISOString().slice(0, 10);
}

/** The highest episode that a viewer may log; null where the catalogue knows no end. A guessed date bars nothing. */
export function loggableEpisodes(title: AiringFacts, now: Date): number | null {
  const firstUnaired = title.scheduledEpisodes.find(
    ({ airsAt, isExpected }) => airsAt > now.getTime() && !isExpected,
  );
  if (firstUnaired) return firstUnaired.number - 1;
  if (!hasStarted(title, now)) return 0;
  return title.episodeCount === null ? null : Math.max(title.episodeCount, title.lastListedEpisode);
}
