import type { UpNext } from '../../model/feed/feed.model.ts';
import { summarize } from '../../model/titles/title.util.ts';
import { nextInFranchise } from '../catalog/next-in-franchise.ts';
import type { OrderOf } from '../catalog/story-orders.ts';
import type { ListedTitle, ViewerTaste } from './viewer-taste.ts';

const MAX_ITEMS = 30;
/** A story last rated below this is not pressed on the viewer. */
const MIN_RATING = 5;
const UNRATED = 7;

const ratingOf = ({ rating }: ListedTitle): number => rating ?? UNRATED;

/** For each franchise that the viewer is between two titles of, the last one that they finished. */
function lastFinished({ catalog, entries, history }: ViewerTaste, orderOf: OrderOf): ListedTitle[] {
  const last = new Map<string, { entry: ListedTitle; order: number }>();
  const underWay = new Set<string>();
  for (const entry of entries) {
    const { id } = entry.title;
    const { franchiseId, role, standsFor } = entry.placement;
    if (role !== 'main' && !standsFor.length) continue;
    if (catalog.franchise(franchiseId).length === 1) continue;
    if (!history.passed.has(id)) {
      if (entry.status === 'watching') underWay.add(franchiseId);
      continue;
    }
    const { order } = catalog.placement(id, orderOf(franchiseId));
    if (entry.status !== 'dropped' && order > (last.get(franchiseId)?.order ?? -1))
      last.set(franchiseId, { entry, order });
  }
  for (const franchiseId of underWay) last.delete(franchiseId);
  return [...last.values()].map(({ entry }) => entry);
}

/** The next entry of each franchise in which the viewer has finished something and is watching nothing. */
export function upNext(viewer: ViewerTaste, now: Date, orderOf: OrderOf = () => 'release'): UpNext {
  const { catalog, history } = viewer;
  const liked = lastFinished(viewer, orderOf)
    .filter((last) => ratingOf(last) >= MIN_RATING)
    .sort((a, b) => ratingOf(b) - ratingOf(a) || b.title.popularity - a.title.popularity);
  const items: UpNext['items'] = [];
  for (const { title } of liked) {
    const order = orderOf(catalog.placement(title.id).franchiseId);
    const next = nextInFranchise(catalog, title.id, history, now, order);
    if (next && items.push({ title: summarize(next), after: title.name }) === MAX_ITEMS) break;
  }
  return { items };
}
