import { millisecondsInWeek } from 'date-fns/constants';
import { and, desc, eq, inArray, sql } from 'drizzle-orm';

import { rangesOf } from '../../model/tags/episode-range.util.ts';
import type { EpisodeRange, Tag, TaggedEpisode } from '../../model/tags/episode.model.ts';
import type { CatalogTitle } from '../../model/titles/title.model.ts';
import { isBeingWatched } from '../../model/today/following.util.ts';
import type { Run } from '../../model/today/today.model.ts';
import type { Context } from '../context.ts';
import type { Db } from '../db/database.ts';
import { listEntries } from '../list/list.tables.ts';
import { oncePer } from '../memo.ts';
import { currentSchedule, type Schedule } from '../seasons/schedule.ts';
import { outAt } from '../seasons/season.util.ts';
import { taggedEpisodesOf } from '../tags/tagged-episodes.ts';

/** Tags cost a read of each episode, so they come for what is airing and this many shows last logged. */
const TAGGED_SHOWS = 20;

const openEntriesOf = oncePer((db: Db) =>
  db
    .select({
      titleId: listEntries.titleId,
      status: listEntries.status,
      onHold: listEntries.onHold,
      furthest: listEntries.furthest,
    })
    .from(listEntries)
    .where(
      and(eq(listEntries.uid, sql.placeholder('uid')), inArray(listEntries.status, ['watching', 'planned'])),
    )
    .orderBy(sql`${listEntries.loggedAt} desc nulls last`, desc(listEntries.updatedAt))
    .prepare('open_entries'),
);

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
  const [entries, schedule] = await Promise.all([
    openEntriesOf(ctx.db).execute({ uid }),
    currentSchedule(ctx),
  ]);
  const shows = entries.flatMap((entry) => {
    const title = ctx.catalog.current.find(entry.titleId);
    return title ? { ...entry, title, dates: datesOf(title, schedule, ctx.now().getTime()) } : [];
  });
  const toTag = shows
    .filter(isBeingWatched)
    .filter((show, index) => index < TAGGED_SHOWS || show.title.status === 'airing');
  const standings = new Map(toTag.map((show) => [show.titleId, show]));
  const tagged = await taggedEpisodesOf(ctx, [...standings.keys()], standings);
  return shows.flatMap(({ titleId, title, dates }) => {
    const episodes = tagged.get(titleId) ?? [];
    const [filler, mixed] = [rangesTagged(episodes, 'filler'), rangesTagged(episodes, 'mixed')];
    const { lastListedEpisode, episodeCount, status } = title;
    const isPlain = status === 'finished' && lastListedEpisode <= (episodeCount ?? 0);
    if (isPlain && !dates.scheduledEpisodes.length && !filler.length && !mixed.length) return [];
    return { titleId, lastListedEpisode, ...dates, filler, mixed };
  });
}
