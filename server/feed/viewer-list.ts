import { eq, gt, isNotNull } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';

import type { Standing } from '../../model/list/list.model.ts';
import type { Context } from '../context.ts';
import type { Db } from '../db/database.ts';
import { eachEntry } from '../list/list.service.ts';
import { listEntries } from '../list/list.tables.ts';
import { oncePer } from '../memo.ts';
import type { Viewer } from '../profile/profile.tables.ts';
import { dismissals } from './feed.tables.ts';

const CACHED_ENTRIES = 200_000;

export interface Listing extends Standing {
  titleId: string;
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

const { titleId, status, rating, progress, furthest, onHold } = listEntries;

/** Lays what has changed since a revision, or else all of the list, over `listings`. Gives those titles' ids. */
async function readInto(
  listings: Map<string, Listing>,
  db: Db,
  uid: string,
  since?: number,
): Promise<string[]> {
  const titleIds: string[] = [];
  const columns = { titleId, status, rating, progress, furthest, onHold };
  const where = since === undefined ? isNotNull(status) : gt(listEntries.revision, since);
  await eachEntry(db, uid, { columns, where }, ({ titleId, status, rating, progress, furthest, onHold }) => {
    const isRewatch = status === 'watching' && furthest > progress;
    if (status) listings.set(titleId, { titleId, status, rating, progress, furthest, onHold, isRewatch });
    else listings.delete(titleId);
    titleIds.push(titleId);
  });
  return titleIds;
}

/** The titles whose entries differ from those of an earlier revision. */
interface Change {
  since: number;
  titleIds: string[];
}

/**
 * Reads only the entries that have changed, so a rating costs a long list no more than a short one. The next
 * call for the viewer alters `listings`, so call it in the account's turn.
 */
export async function viewerListOf(
  { db }: Context,
  viewer: Viewer,
): Promise<ViewerList & { change?: Change }> {
  const { uid, listRevision } = viewer;
  const known = recentLists(db).get(uid);
  if (known && known.revision >= listRevision)
    return { ...known, change: { since: known.revision, titleIds: [] } };
  // A read that fails half way must leave nothing behind.
  recentLists(db).delete(uid);
  const listings = known?.listings ?? new Map<string, Listing>();
  const [titleIds, dismissed] = await Promise.all([
    readInto(listings, db, uid, known?.revision),
    db.select({ titleId: dismissals.titleId }).from(dismissals).where(eq(dismissals.uid, uid)),
  ]);
  const list = { revision: listRevision, listings, dismissed: dismissed.map(({ titleId }) => titleId) };
  recentLists(db).set(uid, list);
  return { ...list, change: known && { since: known.revision, titleIds } };
}
