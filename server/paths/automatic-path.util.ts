import { differenceInCalendarDays, parseISO } from 'date-fns';

import type { TaggedEpisode } from '../../model/tags/episode.model.ts';
import { isOfferable } from '../catalog/exclusions.util.ts';
import { kindsOf } from '../../model/paths/path-kinds.util.ts';
import { viewingOrder, type PlacementOf } from '../../model/paths/path-order.util.ts';
import { MAX_CHAPTER_NAME, type Chapter, type Step } from '../../model/paths/path.model.ts';
import { describeRange } from '../../model/paths/path-label.util.ts';
import type { CatalogTitle } from '../../model/titles/title.model.ts';
import { releaseOf } from '../../model/titles/title.util.ts';

/** A series of up to half a year is watched in one go, with its films after it. */
const LONGEST_UNBROKEN = 26;

export interface FranchiseFacts {
  /** The entry to start with. */
  entry: CatalogTitle;
  placementOf: PlacementOf;
  episodesOf: (titleId: string) => readonly Pick<TaggedEpisode, 'airDate'>[];
}

interface Stop extends Step {
  title: CatalogTitle;
}

/** Clips have no place on a path, and adult titles have one only in an adult franchise. */
export const belongsOnPath = (title: CatalogTitle, entry: CatalogTitle): boolean =>
  title === entry || isOfferable({ format: title.format, adult: title.adult && !entry.adult });

/** How many episodes were out by a day. Undated ones are taken as weekly, which errs late. */
function airedBy(day: string, series: CatalogTitle, facts: FranchiseFacts): number {
  const weeks = differenceInCalendarDays(parseISO(day), parseISO(series.startDate ?? day)) / 7;
  const episodes = facts.episodesOf(series.id);
  const firstLater = episodes.findIndex(({ airDate }, index) => (airDate ? airDate > day : index > weeks));
  return firstLater < 0 ? Infinity : firstLater;
}

/** Breaks each long series where a film came out during its run, and resumes it after the film. */
function interleaveFilms(stops: Stop[], facts: FranchiseFacts): Stop[] {
  const path: Stop[] = [];
  let running: Stop | undefined;
  for (const stop of stops) {
    const { title } = stop;
    path.push(stop);
    if (title.format === 'tv' && stop.kind === 'required') {
      running = facts.episodesOf(title.id).length > LONGEST_UNBROKEN ? stop : undefined;
    }
    const isDatedFilm = title.format === 'movie' && releaseOf(title) === title.startDate;
    if (!running || !isDatedFilm || stop.kind === 'recap') continue;
    const aired = airedBy(releaseOf(title), running.title, facts);
    if (aired < running.from || aired === Infinity) continue;
    running.to = aired;
    running = { ...running, from: aired + 1, to: null };
    path.push(running);
  }
  return path;
}

/** "Season 2" for "Lantern Road: Season 2", where the franchise is "Lantern Road". */
function chapterNameOf(stop: Stop, entry: CatalogTitle): string {
  const { name } = stop.title;
  const rest = name.startsWith(entry.name) ? name.slice(entry.name.length) : '';
  const [, own] = /^[\s:–-]+(.*\p{L}{3}.*)$/u.exec(rest) ?? [];
  const range = describeRange(stop, stop.title.episodeCount);
  const parts = range && stop.title === entry ? [range] : [own ?? name, range];
  return [...parts.filter(Boolean).join(', ')].slice(0, MAX_CHAPTER_NAME).join('');
}

/** The path through some of a franchise's titles. Each required series or film opens a chapter. */
export function automaticPath(members: readonly CatalogTitle[], facts: FranchiseFacts): Chapter[] {
  const { entry, placementOf } = facts;
  const titles = members.filter((title) => belongsOnPath(title, entry));
  const kindOf = kindsOf(titles, entry, placementOf);
  const whole = viewingOrder(titles, placementOf).map((title): Stop => ({
    title,
    titleId: title.id,
    kind: kindOf(title),
    from: 1,
    to: null,
  }));
  const stops = interleaveFilms(whole, facts);
  const openers = stops.filter(
    ({ kind, title }) => kind === 'required' && ['tv', 'movie', entry.format].includes(title.format),
  );

  const chapters: Chapter[] = [];
  for (const stop of stops) {
    const { title: _title, ...step } = stop;
    // Whatever comes before the first opener joins its chapter.
    const opener = chapters.length ? openers.indexOf(stop) > 0 && stop : (openers[0] ?? stop);
    if (opener) chapters.push({ name: chapterNameOf(opener, entry), steps: [] });
    chapters.at(-1)?.steps.push(step);
  }
  return chapters;
}
