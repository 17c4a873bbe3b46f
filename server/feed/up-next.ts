import type { UpNext } from '../../model/feed/feed.model.ts';
import type { PathOrder } from '../../model/paths/path.model.ts';
import { summarize } from '../../model/titles/title.util.ts';
import { nextInFranchise } from '../catalog/next-in-franchise.ts';
import type { OrderOf } from '../catalog/story-orders.ts';
import type { ListedTitle, ViewerTaste } from './viewer-taste.ts';

const MAX_ITEMS = 30;
/** A story last rated below this is not pressed on the viewer. */
const MIN_RATING = 5;
const UNRATED = 7;

const ratingOf = ({ rating }: ListedTitle): number => rating ?? UNRATED;

/** The last title of a franchise that the viewer finished, unless they are watching another. */
function lastFinishedIn(
  { catalog, history }: ViewerTaste,
  franchiseId: string,
  order: PathOrder,
): string | undefined {
  let last: { id: string; place: number } | undefined;
  for (const { id } of catalog.franchise(franchiseId)) {
    const status = history.statuses.get(id);
    const { role, standsFor } = catalog.placement(id);
    if (!status || (role !== 'main' && !standsFor.length)) continue;
    if (!history.passed.has(id)) {
      if (status === 'watching') return undefined;
      continue;
    }
    const place = catalog.placement(id, order).order;
    if (status !== 'dropped' && place > (last?.place ?? -1)) last = { id, place };
  }
  return last?.id;
}

/** Lazy, so that a long list costs only as much of it as fills the row. */
function* bestLikedFirst(entries: ListedTitle[]): Generator<ListedTitle> {
  for (let rating = 10; rating >= MIN_RATING; rating--)
    yield* entries
      .filter((entry) => ratingOf(entry) === rating)
      .sort((a, b) => b.title.popularity - a.title.popularity);
}

/** The next entry of each franchise in which the viewer has finished something and is watching nothing. */
export function upNext(viewer: ViewerTaste, now: Date, orderOf: OrderOf = () => 'release'): UpNext {
  const { catalog, entries, history } = viewer;
  const lastIds = new Map<string, string | undefined>();
  const items: UpNext['items'] = [];
  for (const { title } of bestLikedFirst(entries)) {
    const { franchiseId } = catalog.placement(title.id);
    if (catalog.franchise(franchiseId).length === 1) continue;
    const order = orderOf(franchiseId);
    if (!lastIds.has(franchiseId)) lastIds.set(franchiseId, lastFinishedIn(viewer, franchiseId, order));
    const next =
      lastIds.get(franchiseId) === title.id && nextInFranchise(catalog, title.id, history, now, order);
    if (next && items.push({ title: summarize(next), after: title.name }) === MAX_ITEMS) break;
  }
  return { items };
}
