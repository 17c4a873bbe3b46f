import { isDeepStrictEqual } from 'node:util';

import { LRUCache } from 'lru-cache';

import type { Standing } from '../../model/list/list.model.ts';
import type { Favourites } from '../../model/profile/profile.model.ts';
import type { CatalogTitle } from '../../model/titles/title.model.ts';
import type { Catalog } from '../catalog/catalog.ts';
import type { History } from '../catalog/exclusions.util.ts';
import type { Context } from '../context.ts';
import { inAccountTurn } from '../http/turns.ts';
import { oncePer } from '../memo.ts';
import type { Viewer } from '../profile/profile.tables.ts';
import { gradually } from '../steps.ts';
import { noTaste, reviseTaste } from './describe-viewer.ts';
import type { Ratings, Taste } from './taste.util.ts';
import { viewerListOf } from './viewer-list.ts';

export interface ListedTitle extends Standing {
  title: CatalogTitle;
  world: number;
}

/** What a viewer makes of one world. Six seasons of one show are one opinion. */
export interface Opinion {
  /** The best rating given there, or 0 for none. */
  rating: number;
  /** The best known of the titles with that rating. */
  title: CatalogTitle;
  /** False while all of it is only planned. */
  isBegun: boolean;
}

/** All that the feed knows of one viewer, against one catalogue. */
export interface ViewerTaste {
  catalog: Catalog;
  /** The best rated first, and of those the best known. */
  entries: ListedTitle[];
  /** By world. Adult titles have no say here. */
  opinions: Map<number, Opinion>;
  /** How many of those worlds are begun. */
  begunCount: number;
  favourites: Favourites;
  ratings: Ratings;
  taste: Taste;
  dismissed: string[];
  /** For `isSuggestible`; it includes "Not interested". */
  history: History;
}

const CACHED_ENTRIES = 120_000;
/** What is kept for a viewer beside the list, their ranking above all, weighs as much as an entry for so many titles. */
const TITLES_PER_ENTRY = 60;

const recentViewers = oncePer(
  ({ titles }: Catalog) =>
    new LRUCache<string, { revision: number; value: ViewerTaste }>({
      maxSize: CACHED_ENTRIES,
      sizeCalculation: ({ value }) => value.entries.length + 50 + Math.ceil(titles.length / TITLES_PER_ENTRY),
    }),
);

function upToDate(catalog: Catalog, { uid, listRevision, favourites }: Viewer): ViewerTaste | undefined {
  const known = recentViewers(catalog).get(uid);
  const holds =
    known && known.revision >= listRevision && isDeepStrictEqual(known.value.favourites, favourites);
  return holds ? known.value : undefined;
}

async function catchUp(ctx: Context, catalog: Catalog, viewer: Viewer): Promise<ViewerTaste> {
  const { revision, listings, dismissed, change } = await viewerListOf(ctx, viewer);
  const facts = { listings, dismissed, favourites: viewer.favourites };
  const known = recentViewers(catalog).get(viewer.uid);
  const value = await gradually(
    known && known.revision === change?.since
      ? reviseTaste(known.value, facts, change.titleIds)
      : reviseTaste(noTaste(catalog), facts, [...listings.keys()]),
  );
  recentViewers(catalog).set(viewer.uid, { revision, value });
  return value;
}

/** Revised whenever the profile row shows a change, so it is never stale on any server. */
export async function viewerTasteOf(ctx: Context, viewer: Viewer): Promise<ViewerTaste> {
  const catalog = ctx.catalog.current;
  return (
    upToDate(catalog, viewer) ??
    inAccountTurn(viewer.uid, 'taste', () => upToDate(catalog, viewer) ?? catchUp(ctx, catalog, viewer))
  );
}
