import { isSuggestible } from '../catalog/exclusions.util.ts';
import type { UpNext } from '../../model/feed/feed.model.ts';
import type { CatalogTitle } from '../../model/titles/title.model.ts';
import { summarize } from '../../model/titles/title.util.ts';
import type { ListedTitle, ViewerTaste } from './viewer-taste.ts';

const MAX_ITEMS = 30;
/** A story last rated below this is not pressed on the viewer. */
const MIN_RATING = 5;

const byRelease = (a: CatalogTitle, b: CatalogTitle): number =>
  (a.startDate ?? '~').localeCompare(b.startDate ?? '~');

/** The first main entry that is open and newer than the last one finished. */
function nextAfter(
  last: ListedTitle,
  { catalog, history }: ViewerTaste,
  now: Date,
): CatalogTitle | undefined {
  const open = catalog.franchise(catalog.placement(last.title.id).franchiseId).filter((title) => {
    const placement = catalog.placement(title.id);
    return (
      placement.role === 'main' &&
      byRelease(title, last.title) > 0 &&
      isSuggestible(title, placement, history, now)
    );
  });
  // A three-minute special should not stand in front of the next season.
  const isExtra = (title: CatalogTitle): number => Number(title.format === 'special');
  return open.sort((a, b) => isExtra(a) - isExtra(b) || byRelease(a, b))[0];
}

/** The next entry of each franchise in which the viewer has finished something and is watching nothing. */
export function upNext(viewer: ViewerTaste, now: Date): UpNext {
  const { catalog } = viewer;
  const main = viewer.entries.filter(({ title }) => catalog.placement(title.id).role === 'main');
  const franchises = Map.groupBy(main, ({ title }) => catalog.placement(title.id).franchiseId);
  const steps = [...franchises.values()].flatMap((entries) => {
    if (entries.some(({ status }) => status === 'watching')) return [];
    const finished = entries.filter(({ status }) => status === 'completed');
    const last = finished.sort((a, b) => byRelease(a.title, b.title)).at(-1);
    const next = last && nextAfter(last, viewer, now);
    return next ? { last, next, rating: last.rating ?? 7 } : [];
  });
  const items = steps
    .filter(({ rating }) => rating >= MIN_RATING)
    .sort((a, b) => b.rating - a.rating || b.next.popularity - a.next.popularity)
    .slice(0, MAX_ITEMS)
    .map(({ last, next }) => ({ title: summarize(next), after: last.title.name }));
  return { items };
}
