import type { Details, Standing } from '../../model/list/list.model.ts';
import type { Bar, Stats } from '../../model/list/stats.model.ts';
import { plainEpisode } from '../../model/tags/episode.util.ts';
import type { CatalogTitle } from '../../model/titles/title.model.ts';

const SHOWN_TITLES = 5;
const SHOWN_GENRES = 8;

export type Counted = Standing & Pick<Details, 'rewatches' | 'skips'> & { title: CatalogTitle };

const sum = (numbers: number[]): number => numbers.reduce((total, number) => total + number, 0);

const top = (bars: Bar[], count: number): Bar[] =>
  bars
    .filter(({ value }) => value > 0)
    .sort((a, b) => b.value - a.value || a.label.localeCompare(b.label, 'en'))
    .slice(0, count);

function tally<Key>(keys: Key[]): Map<Key, number> {
  const counts = new Map<Key, number>();
  for (const key of keys) counts.set(key, (counts.get(key) ?? 0) + 1);
  return counts;
}

const barsFrom = (first: number, last: number, counts: Map<number, number>): Bar[] =>
  Array.from({ length: last - first + 1 }, (_, step) => ({
    label: String(first + step),
    value: counts.get(first + step) ?? 0,
  }));

/** How many of the episodes up to `reached` were skipped. Ranges may overlap. */
function skippedUpTo(reached: number, skips: Details['skips'] = []): number {
  let [count, last] = [0, 0];
  for (const { from, to } of skips.toSorted((a, b) => a.from - b.from)) {
    count += Math.max(0, Math.min(to, reached) - Math.max(from - 1, last));
    last = Math.max(last, to);
  }
  return count;
}

/** Filler that was skipped once counts as skipped in each viewing. */
function viewingOf({ title, progress, furthest, rewatches = 0, skips }: Counted) {
  const seenUpTo = (reached: number): number => reached - skippedUpTo(reached, skips);
  const episodes = seenUpTo(furthest) * (1 + rewatches) + (progress < furthest ? seenUpTo(progress) : 0);
  return { title, episodes, skipped: skippedUpTo(furthest, skips), length: plainEpisode(title, 1).minutes };
}

export function statsOf(entries: Counted[]): Stats {
  const begun = entries.filter(
    ({ status, furthest, rating }) => status === 'completed' || furthest || rating,
  );
  const viewings = begun.map(viewingOf);
  const times = viewings.map(({ title, episodes, length }) => ({
    label: title.name,
    value: episodes * length,
  }));
  const ratings = begun.flatMap(({ rating }) => rating ?? []);
  const genres = tally(begun.flatMap(({ title }) => title.genres));
  const years = tally(begun.flatMap(({ title }) => Number(title.startDate?.slice(0, 4)) || []));
  return {
    titles: begun.length,
    completed: begun.filter(({ status }) => status === 'completed').length,
    episodes: sum(viewings.map(({ episodes }) => episodes)),
    minutes: sum(times.map(({ value }) => value)),
    isEstimate: viewings.some(({ title, episodes }) => episodes && title.episodeMinutes === null),
    longest: top(times, SHOWN_TITLES),
    fillerSkipped: {
      episodes: sum(viewings.map(({ skipped }) => skipped)),
      minutes: sum(viewings.map(({ skipped, length }) => skipped * length)),
      titles: top(
        viewings.map(({ title, skipped }) => ({ label: title.name, value: skipped })),
        SHOWN_TITLES,
      ),
    },
    meanRating: ratings.length ? sum(ratings) / ratings.length : null,
    ratings: barsFrom(1, 10, tally(ratings)),
    genres: top(
      [...genres].map(([label, value]) => ({ label, value })),
      SHOWN_GENRES,
    ),
    years: years.size ? barsFrom(Math.min(...years.keys()), Math.max(...years.keys()), years) : [],
  };
}
