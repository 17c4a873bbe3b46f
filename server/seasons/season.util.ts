import { isOfferable } from '../catalog/exclusions.util.ts';
import { shiftDay, startOfLocalDay } from '../../model/time/local-day.util.ts';
import { endOfBroadcastDay, isStillToPremiere } from '../../model/reminders/reminder.util.ts';
import type { Airing, AiringDay } from '../../model/seasons/season.model.ts';
import type { CatalogTitle, TitleSummary } from '../../model/titles/title.model.ts';
import { releaseOf } from '../../model/titles/title.util.ts';

export const DAYS_IN_WEEK = 7;

/** One episode coming out: at an instant (epoch ms), or on a date whose time the catalogue lacks. */
export type Release = {
  title: TitleSummary;
  /** Null where only the title's weekly slot is known. */
  number: number | null;
} & ({ airsAt: number; airDate?: undefined } | { airsAt?: undefined; airDate: string });

/** From when a release can be called out, in epoch ms. */
export const outAt = (release: Release): number => release.airsAt ?? endOfBroadcastDay(release.airDate!);

/** By time, those without one last; then the best known first. */
const inAiringOrder = (a: Release, b: Release): number =>
  (a.airsAt ?? Number.MAX_SAFE_INTEGER) - (b.airsAt ?? Number.MAX_SAFE_INTEGER) ||
  b.title.popularity - a.title.popularity ||
  a.title.id.localeCompare(b.title.id) ||
  (a.number ?? 0) - (b.number ?? 0);

/** A season that drops at once takes one row. */
export function toAirings(releases: Release[]): Airing[] {
  const airings: Airing[] = [];
  for (const { title, number, airsAt: at } of releases.sort(inAiringOrder)) {
    const airsAt = at === undefined ? null : new Date(at).toISOString();
    const previous = airings.at(-1);
    if (previous?.title.id === title.id && previous.airsAt === airsAt) previous.lastEpisode = number;
    else airings.push({ title, firstEpisode: number, lastEpisode: number, airsAt });
  }
  return airings;
}

/** One of the viewer's own days. A release with no time stays under its date. */
export function dayOf(releases: readonly Release[], day: string, timeZone: string): AiringDay {
  const start = startOfLocalDay(day, timeZone);
  const end = startOfLocalDay(shiftDay(day, 1), timeZone);
  const onDay = releases.filter(({ airsAt, airDate }) =>
    airsAt === undefined ? airDate === day : airsAt >= start && airsAt < end,
  );
  return { day, airings: toAirings(onDay) };
}

/** The week from `today`, without the days on which nothing airs. */
export const weekOf = (releases: readonly Release[], today: string, timeZone: string): AiringDay[] =>
  Array.from({ length: DAYS_IN_WEEK }, (_, ahead) =>
    dayOf(releases, shiftDay(today, ahead), timeZone),
  ).filter(({ airings }) => airings.length > 0);

export const isUpcoming = (title: CatalogTitle, now: Date): boolean =>
  isOfferable(title) && isStillToPremiere(title, now);

/** A month comes after its days, a year after its months, and no date last. */
export function inPremiereOrder(a: TitleSummary, b: TitleSummary): number {
  const [keyA, keyB] = [a.startsAt ?? releaseOf(a), b.startsAt ?? releaseOf(b)];
  if (keyA === keyB) return b.popularity - a.popularity;
  return keyA < keyB ? -1 : 1;
}
