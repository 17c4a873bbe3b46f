import { millisecondsInWeek } from 'date-fns/constants';
import { inArray } from 'drizzle-orm';

import { rangesOf } from '../../model/tags/episode-range.util.ts';
import type { EpisodeRange, Tag, TaggedEpisode } from '../../model/tags/episode.model.ts';
import type { CatalogTitle } from '../../model/titles/title.model.ts';
import { isBeingWatched } from '../../model/today/following.util.ts';
import type { Run } from '../../model/today/today.model.ts';
import type { Context } from '../context.ts';
import type { RowOf } from '../db/each-row.ts';
import { eachEntry } from '../list/list.service.ts';
import { listEntries } from '../list/list.tables.ts';
import { currentSchedule, type Schedule } from '../seasons/schedule.ts';
import { outAt } from '../seasons/season.util.ts';
import { eachOf, gradually } from '../steps.ts';
import { taggedEpisodesOf } from '../tags/tagged-episodes.ts';

/** Tags cost a read of each episode, so they come for what is airing and this many shows last logged. */
const TAGGED_SHOWS = 20;

const { titleId, status, onHold, furthest, loggedAt, updatedAt } = listEntries;
const OPEN_ENTRIES = {
  columns: { titleId, status, onHold, furthest, loggedAt, updatedAt },
  where: inArray(status, ['watching', 'planned']),
};
type OpenEntry = RowOf<typeof OPEN_ENTRIES.columns>;

const lastLoggedFirst = (a: OpenEntry, b: OpenEntry): number =>
  Number(b.loggedAt) - Number(a.loggedAt) || Number(b.updatedAt) - Number(a.updatedAt);

/** The catalogue's snapshot holds what was to come when it was read; the schedule adds the days before. */
function datesOf(
  title: CatalogTitle,
  schedule: Schedule,
  now: number,
): Pick<Run, 'scheduledEpisodes' | 'slots'> {
  const firstScheduled = title.scheduledEpisodes[0]?.number ?? Infinity;
  const releases = schedule.releasesOf(title.id);
  const earlier = releases
    .flatMap((release) => (release.number ? { number: release.number, airsAt: outAt(release) } : []))
    .filter(({ number, airsAt }) => number < firstScheduled && airsAt <= now)
    .sort((a, b) => a.number - b.number);
  return {
    scheduledEpisodes: [...earlier, ...title.scheduledEpisodes].filter(
      ({ airsAt }) => airsAt > now - millisecondsInWeek,
    ),
    slots: releases.filter(({ number }) => number === null).map(outAt),
  };
}

const rangesTagged = (episodes: TaggedEpisode[], wanted: Tag): EpisodeRange[] =>
  rangesOf(episodes.filter(({ tag }) => tag === wanted).map(({ number }) => number));

/** The runs of what a viewer watches or plans. */
export async function readRuns(ctx: Context, uid: string): Promise<Run[]> {
  const schedule = await currentSchedule(ctx);
  const shows: (OpenEntry & { title: CatalogTitle })[] = [];
  await eachEntry(ctx.db, uid, OPEN_ENTRIES, (entry) => {
    const title = ctx.catalog.current.find(entry.titleId);
    if (title) shows.push({ ...entry, title });
  });
  const toTag = shows
    .filter(isBeingWatched)
    .sort(lastLoggedFirst)
    .filter((show, index) => index < TAGGED_SHOWS || show.title.status === 'airing');
  const standings = new Map(toTag.map((show) => [show.titleId, show]));
  const tagged = await taggedEpisodesOf(ctx, [...standings.keys()], standings);

  const runs: Run[] = [];
  const now = ctx.now().getTime();
  await gradually(
    eachOf(shows, ({ titleId, title }) => {
      const dates = datesOf(title, schedule, now);
      const episodes = tagged.get(titleId) ?? [];
      const [filler, mixed] = [rangesTagged(episodes, 'filler'), rangesTagged(episodes, 'mixed')];
      const { lastListedEpisode, episodeCount, status } = title;
      const isPlain = status === 'finished' && lastListedEpisode <= (episodeCount ?? 0);
      if (isPlain && !dates.scheduledEpisodes.length && !filler.length && !mixed.length) return;
      runs.push({ titleId, lastListedEpisode, ...dates, filler, mixed });
    }),
  );
  return runs;
}
