import { eq } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';

import { exposureOf, type History } from '../catalog/exclusions.util.ts';
import type { ListStatus } from '../../model/list/list.model.ts';
import type { Favourites } from '../../model/profile/profile.model.ts';
import { tasteWeights, type Taste } from './taste.util.ts';
import type { CatalogTitle } from '../../model/titles/title.model.ts';
import type { Catalog } from '../catalog/catalog.ts';
import type { Context } from '../context.ts';
import { standingsOf } from '../list/list.service.ts';
import { oncePer } from '../memo.ts';
import type { Viewer } from '../profile/profile.tables.ts';
import { dismissals } from './feed.tables.ts';
import { worldsOf } from './worlds.ts';

export interface ListedTitle {
  title: CatalogTitle;
  world: number;
  status: ListStatus;
  rating: number | null;
}

/** All that the feed knows of one viewer, against one catalogue. */
export interface ViewerTaste {
  catalog: Catalog;
  entries: ListedTitle[];
  favourites: Favourites;
  taste: Taste;
  /** For `isSuggestible`; it includes "Not interested". */
  history: History;
}

export function describeViewer(
  catalog: Catalog,
  list: { titleId: string; status: ListStatus; rating: number | null }[],
  favourites: Favourites,
  dismissed: string[] = [],
): ViewerTaste {
  const worlds = worldsOf(catalog);
  const entries: ListedTitle[] = [];
  for (const { titleId, status, rating } of list) {
    const title = catalog.find(titleId);
    if (title) entries.push({ title, world: worlds.of.get(titleId)!, status, rating });
  }
  const history = exposureOf(list, (titleId) => catalog.placements.get(titleId), dismissed);
  return { catalog, entries, favourites, taste: tasteWeights(entries, favourites), history };
}

const CACHED_ENTRIES = 100_000;
/** What is kept for a viewer beside the list weighs about as much as this many entries. */
const VIEWER_OVERHEAD = 200;

const recentViewers = oncePer(
  (_catalog: Catalog) =>
    new LRUCache<string, { version: string; value: ViewerTaste }>({
      maxSize: CACHED_ENTRIES,
      sizeCalculation: ({ value }) => value.entries.length + VIEWER_OVERHEAD,
    }),
);

/** Read again whenever the profile row shows a change, so it is never stale on any server. */
export async function viewerTasteOf(ctx: Context, viewer: Viewer): Promise<ViewerTaste> {
  const catalog = ctx.catalog.current;
  const version = JSON.stringify([viewer.listRevision, viewer.favourites]);
  const cached = recentViewers(catalog).get(viewer.uid);
  if (cached?.version === version) return cached.value;

  const [standings, dismissed] = await Promise.all([
    standingsOf(ctx.db, viewer.uid),
    ctx.db.select({ titleId: dismissals.titleId }).from(dismissals).where(eq(dismissals.uid, viewer.uid)),
  ]);
  const list = [...standings].map(([titleId, { status, rating }]) => ({ titleId, status, rating }));
  const value = describeViewer(
    catalog,
    list,
    viewer.favourites,
    dismissed.map(({ titleId }) => titleId),
  );
  recentViewers(catalog).set(viewer.uid, { version, value });
  return value;
}
