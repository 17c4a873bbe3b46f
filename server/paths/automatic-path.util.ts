import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import { STEP_KINDS, type Step } from '../../model/paths/path.model.ts';
import type { TaggedEpisode } from '../../model/tags/episode.model.ts';
import type { CatalogTitle, Placement } from '../../model/titles/title.model.ts';
import { releaseOf } from '../../model/titles/title.util.ts';
import { belongsOnPath, opensChapter } from '../catalog/placement/title-traits.ts';
import type { WrittenChapter } from '../catalog/placement/written-path.ts';

/** A series of up to half a year is watched in one go, with its films after it. */
const LONGEST_UNBROKEN = 26;

export interface FranchiseFacts {
  /** The entry to start with. */
  entry: CatalogTitle;
  placementOf: (titleId: string) => Placement;
  episodesOf: (titleId: string) => readonly Pick<TaggedEpisode, 'airDate'>[];
}

interface Stop extends Step {
  title: CatalogTitle;
}

/** How many episodes were out by a day. Undated ones are taken as weekly, which errs late. */
function airedBy(day: string, series: CatalogTitle, facts: FranchiseFacts): number {
  const weeks = differenceInCalendarDays(parseISO(day), parseISO(series.startDate ?? day)) / 7;
  const episodes = facts.episodesOf(series.id);
  const firstLater = episodes.findIndex(({ airDate }, index) => (airDate ? airDate > day : index > weeks));
  return firstLater < 0 ? Infinity : firstLater;
}

/** Whether a title is a film that may be seen part-way through a series: one that does not go on from its end. */
function fitsInside({ title, kind }: Stop, series: CatalogTitle, { placementOf }: FranchiseFacts): boolean {
  const { isSequel, requires } = placementOf(title.id);
  const isDatedFilm = title.format === 'movie' && releaseOf(title) === title.startDate;
  const waitsForLater = requires.some((id) => placementOf(id).order > placementOf(series.id).order);
  return isDatedFilm && kind === 'optional' && !(isSequel && requires.includes(series.id)) && !waitsForLater;
}

/** Breaks each long series where a side film came out during its run, and resumes it after the film. */
function interleaveFilms(stops: Stop[], facts: FranchiseFacts): Stop[] {
  const path: Stop[] = [];
  let running: Stop | undefined;
  for (const stop of stops) {
    const { title } = stop;
    const aired =
      running && fitsInside(stop, running.title, facts)
        ? airedBy(releaseOf(title), running.title, facts)
        : Infinity;
    if (running && aired >= running.from && aired !== Infinity) {
      const rest: Stop = { ...running, from: aired + 1 };
      running.to = aired;
      path.splice(path.indexOf(running) + 1, 0, stop, rest);
      running = rest;
      continue;
    }
    path.push(stop);
    if (title.format === 'tv' && stop.kind === 'required')
      running = facts.episodesOf(title.id).length > LONGEST_UNBROKEN ? stop : undefined;
  }
  return path;
}

/** The path through a franchise's titles, which come in its order. */
export function automaticPath(members: readonly CatalogTitle[], facts: FranchiseFacts): WrittenChapter[] {
  const { entry, placementOf } = facts;
  const whole = members
    .filter((title) => belongsOnPath(title, entry))
    .map((title): Stop => ({
      title,
      titleId: title.id,
      kind: STEP_KINDS[placementOf(title.id).role],
      from: 1,
      to: null,
    }));

  const chapters: WrittenChapter[] = [{ label: null, steps: [] }];
  for (const stop of interleaveFilms(whole, facts)) {
    const { title, ...step } = stop;
    // Whatever comes before the entry joins its chapter.
    const isFirst = title === entry && step.from === 1;
    if (opensChapter(stop, entry) && !isFirst) chapters.push({ label: null, steps: [] });
    chapters.at(-1)!.steps.push(step);
  }
  return chapters;
}
