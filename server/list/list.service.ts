import { and, eq, gt, isNotNull, sql, type SQL } from 'drizzle-orm';

import type { ListReply, ListStatus, Standing } from '../../model/list/list.model.ts';
import { summarize } from '../../model/titles/title.util.ts';
import type { Context } from '../context.ts';
import { isAnyOf } from '../db/any-of.ts';
import type { Db } from '../db/database.ts';
import type { Viewer } from '../profile/profile.tables.ts';
import { listEntries } from './list.tables.ts';

const { titleId, status, progress, furthest, rating, source, updatedAt } = listEntries;

/** A viewer's rows for some titles, or all of them. */
export function entriesOf(uid: string, titleIds?: readonly string[]): SQL | undefined {
  return and(eq(listEntries.uid, uid), titleIds && isAnyOf(titleId, titleIds));
}

/** Where a viewer stands with some titles, or with all on their list, by title id. */
export async function standingsOf(
  db: Db,
  uid: string,
  titleIds?: readonly string[],
): Promise<Map<string, Standing>> {
  if (titleIds?.length === 0) return new Map();
  // One JSON value decodes several times faster than a row for each entry.
  type Packed = [string, ListStatus, number, number, number | null];
  const [{ packed }] = await db
    .select({
      packed: sql<
        Packed[] | null
      >`json_agg(json_build_array(${titleId}, ${status}, ${progress}, ${furthest}, ${rating}))`,
    })
    .from(listEntries)
    .where(and(entriesOf(uid, titleIds), isNotNull(status)));
  return new Map(
    packed?.map(([id, status, progress, furthest, rating]) => [id, { status, progress, furthest, rating }]),
  );
}

/** The whole list, or what changed after revision `since`. */
export async function readList(ctx: Context, viewer: Viewer, since?: number): Promise<ListReply> {
  const reply: ListReply = { entries: [], removed: [], revision: viewer.listRevision };
  if (since === viewer.listRevision) return reply;
  const rows = await ctx.db
    .select({ titleId, status, progress, furthest, rating, source, updatedAt })
    .from(listEntries)
    .where(
      and(entriesOf(viewer.uid), since === undefined ? isNotNull(status) : gt(listEntries.revision, since)),
    );
  for (const row of rows) {
    const title = ctx.catalog.current.find(row.titleId);
    if (row.status && title) {
      reply.entries.push({
        ...row,
        status: row.status,
        title: summarize(title),
        updatedAt: row.updatedAt.toISOString(),
      });
    } else reply.removed.push(row.titleId);
  }
  return reply;
}
