import { and, eq, gt } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';

import type { ListStatus } from '../../model/list/list.model.ts';
import type { Context } from '../context.ts';
import type { Db } from '../db/database.ts';
import { entriesOf, standingsOf } from '../list/list.service.ts';
import { listEntries } from '../list/list.tables.ts';
import { oncePer } from '../memo.ts';
import type { Viewer } from '../profile/profile.tables.ts';
import { dismissals } from './feed.tables.ts';

const CACHED_ENTRIES = 200_000;

export interface Listing {
  titleId: string;
  status: ListStatus;
  rating: number | null;
  /** Finished once, and begun again. */
  isRewatch?: boolean;
}

/** What the feed reads of a viewer's rows, as of one list revision. */
interface ViewerList {
  revision: number;
  listings: Map<string, Listing>;
  dismissed: string[];
}

const recentLists = oncePer(
  (_db: Db) =>
    new LRUCache<string, ViewerList>({
      maxSize: CACHED_ENTRIES,
      sizeCalculation: ({ listings, dismissed }) => listings.size + dismissed.length + 20,
    }),
);

async function changedSince(db: Db, uid: string, revision: number): Promise<string[]> {
  const rows = await db
    .select({ titleId: listEntries.titleId })
    .from(listEntries)
    .where(and(entriesOf(uid), gt(listEntries.revision, revision)));
  return rows.map(({ titleId }) => titleId);
}

async function readListings(db: Db, uid: string, known?: ViewerList): Promise<ViewerList['listings']> {
  const changed = known && (await changedSince(db, uid, known.revision));
  const listings = new Map(known?.listings);
  changed?.forEach((titleId) => listings.delete(titleId));
  for (const [titleId, { status, rating, progress, furthest }] of await standingsOf(db, uid, changed))
    listings.set(titleId, {
      titleId,
      status,
      rating,
      isRewatch: status === 'watching' && furthest > progress,
    });
  return listings;
}

/** Reads only the entries that have changed, so a rating costs a long list little more than a short one. */
export async function viewerListOf({ db }: Context, { uid, listRevision }: Viewer): Promise<ViewerList> {
  const known = recentLists(db).get(uid);
  if (known && known.revision >= listRevision) return known;
  const [listings, dismissed] = await Promise.all([
    readListings(db, uid, known),
    db.select({ titleId: dismissals.titleId }).from(dismissals).where(eq(dismissals.uid, uid)),
  ]);
  const list = { revision: listRevision, listings, dismissed: dismissed.map(({ titleId }) => titleId) };
  recentLists(db).set(uid, list);
  return list;
}
