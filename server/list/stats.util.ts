import type { Details, Standing } from '../../model/list/list.model.ts';
import type { Bar, Stats } from '../../model/list/stats.model.ts';
import { plainEpisode } from '../../model/tags/episode.util.ts';
import type { CatalogTitle } from '../../model/titles/title.model.ts';
import { eachOf, type Steps } from '../steps.ts';

const SHOWN_TITLES = 5;
const SHOWN_GENRES = 8;

export type Counted = Standing & Pick<Details, 'rewatches' | 'skips'> & { title: CatalogTitle };

const longestFirst = (a: Bar, b: Bar): number => b.value - a.value || a.label.localeCompare(b.label, 'en');

/** Keeps the `count` longest bars, in order. */
function offer(top: Bar[], bar: Bar, count: number): void {
  if (bar.value <= 0 || bar.value < (top[count - 1]?.value ?? 0)) return;
  top.push(bar);
  top.sort(longestFirst).splice(count);
}

function tally<Key>(counts: Map<Key, number>, key: Key): void {
  counts.set(key, (counts.get(key) ?? 0) + 1);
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
  return { episodes, skipped: skippedUpTo(furthest, skips), length: plainEpisode(title, 1).minutes };
}

export function* statsOf(entries: Counted[]): Steps<Stats> {
  const totals = { titles: 0, completed: 0, episodes: 0, minutes: 0, isEstimate: false };
  const fillerSkipped: Stats['fillerSkipped'] = { episodes: 0, minutes: 0, titles: [] };
  const longest: Bar[] = [];
  const rated = { sum: 0, count: 0 };
  const [ratings, years] = [new Map<number, number>(), new Map<number, number>()];
  const genres = new Map<string, number>();

  yield* eachOf(entries, (entry) => {
    const { title, status, furthest, rating } = entry;
    if (status !== 'completed' && !furthest && !rating) return;
    const { episodes, skipped, length } = viewingOf(entry);
    totals.titles++;
    if (status === 'completed') totals.completed++;
    totals.episodes += episodes;
    totals.minutes += episodes * length;
    totals.isEstimate ||= episodes > 0 && title.episodeMinutes === null;
    offer(longest, { label: title.name, value: episodes * length }, SHOWN_TITLES);

    fillerSkipped.episodes += skipped;
    fillerSkipped.minutes += skipped * length;
    offer(fillerSkipped.titles, { label: title.name, value: skipped }, SHOWN_TITLES);

    for (const genre of title.genres) tally(genres, genre);
    const year = Number(title.startDate?.slice(0, 4));
    if (year) tally(years, year);
    if (!rating) return;
    tally(ratings, rating);
    rated.sum += rating;
    rated.count++;
  });

  const topGenres: Bar[] = [];
  for (const [label, value] of genres) offer(topGenres, { label, value }, SHOWN_GENRES);
  return {
    ...totals,
    longest,
    fillerSkipped,
    meanRating: rated.count ? rated.sum / rated.count : null,
    ratings: barsFrom(1, 10, ratings),
    genres: topGenres,
    years: years.size ? barsFrom(Math.min(...years.keys()), Math.max(...years.keys()), years) : [],
  };
}
