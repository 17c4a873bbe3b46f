import { LRUCache } from 'lru-cache';

import type { ListStatus } from '../../model/list/list.model.ts';
import type { Favourites } from '../../model/profile/profile.model.ts';
import type { CatalogTitle } from '../../model/titles/title.model.ts';
import type { Catalog } from '../catalog/catalog.ts';
import { exposureOf, type History } from '../catalog/exclusions.util.ts';
import type { Context } from '../context.ts';
import { oncePer } from '../memo.ts';
import type { Viewer } from '../profile/profile.tables.ts';
import { ratingOf } from './co-watch/model.ts';
import { ratingsByTrait, weightsOf, type Ratings, type Taste } from './taste.util.ts';
import { viewerListOf, type Listing } from './viewer-list.ts';
import { worldsOf } from './worlds.ts';

export interface ListedTitle {
  title: CatalogTitle;
  world: number;
  status: ListStatus;
  rating: number | null;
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
  entries: ListedTitle[];
  /** By world. Adult titles have no say here. */
  opinions: Map<number, Opinion>;
  /** How many of those worlds are begun. */
  begunCount: number;
  favourites: Favourites;
  ratings: Ratings;
  taste: Taste;
  /** For `isSuggestible`; it includes "Not interested". */
  history: History;
}

function opinionsIn(entries: ListedTitle[]): Pick<ViewerTaste, 'opinions' | 'begunCount'> {
  const opinions = new Map<number, Opinion>();
  let begunCount = 0;
  for (const { title, world, status, rating: given } of entries) {
    if (title.adult) continue;
    const rating = ratingOf(given, status === 'dropped');
    let opinion = opinions.get(world);
    if (!opinion) opinions.set(world, (opinion = { rating, title, isBegun: false }));
    if ((rating - opinion.rating || title.popularity - opinion.title.popularity) > 0)
      Object.assign(opinion, { rating, title });
    if (opinion.isBegun || status === 'planned') continue;
    opinion.isBegun = true;
    begunCount++;
  }
  return { opinions, begunCount };
}

export function describeViewer(
  catalog: Catalog,
  list: Listing[],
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
  const ratings = ratingsByTrait(entries);
  const taste = weightsOf(ratings, favourites);
  return { catalog, entries, ...opinionsIn(entries), favourites, ratings, taste, history };
}

const CACHED_ENTRIES = 120_000;
/** What is kept for a viewer beside the list, their ranking above all, weighs as much as an entry for so many titles. */
const TITLES_PER_ENTRY = 60;

const recentViewers = oncePer(
  ({ titles }: Catalog) =>
    new LRUCache<string, { version: string; value: ViewerTaste }>({
      maxSize: CACHED_ENTRIES,
      sizeCalculation: ({ value }) => value.entries.length + 50 + Math.ceil(titles.length / TITLES_PER_ENTRY),
    }),
);

/** Made again whenever the profile row shows a change, so it is never stale on any server. */
export async function viewerTasteOf(ctx: Context, viewer: Viewer): Promise<ViewerTaste> {
  const catalog = ctx.catalog.current;
  const version = JSON.stringify([viewer.listRevision, viewer.favourites]);
  const cached = recentViewers(catalog).get(viewer.uid);
  if (cached?.version === version) return cached.value;

  const { listings, dismissed } = await viewerListOf(ctx, viewer);
  const value = describeViewer(catalog, [...listings.values()], viewer.favourites, dismissed);
  recentViewers(catalog).set(viewer.uid, { version, value });
  return value;
}
