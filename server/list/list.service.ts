import { and, eq, getTableColumns, gt, isNotNull, sql, type SQL } from 'drizzle-orm';

import type { ListEntry, ListReply, ListStatus, Standing } from '../../model/list/list.model.ts';
import type { CatalogTitle } from '../../model/titles/title.model.ts';
import { summarize } from '../../model/titles/title.util.ts';
import type { Context } from '../context.ts';
import { isAnyOf } from '../db/any-of.ts';
import type { Db } from '../db/database.ts';
import type { Viewer } from '../profile/profile.tables.ts';
import { listEntries, type EntryRow } from './list.tables.ts';

const { titleId, status, onHold, progress, furthest, rating } = listEntries;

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
  type Packed = [string, ListStatus, number, number, number | null, boolean];
  const [{ packed }] = await db
    .select({
      packed: sql<
        Packed[] | null
      >`json_agg(json_build_array(${titleId}, ${status}, ${progress}, ${furthest}, ${rating}, ${onHold}))`,
    })
    .from(listEntries)
    .where(and(entriesOf(uid, titleIds), isNotNull(status)));
  return new Map(
    packed?.map(([id, status, progress, furthest, rating, onHold]) => [
      id,
      { status, progress, furthest, rating, ...(onHold && { onHold }) },
    ]),
  );
}

const { uid: _uid, history: _history, revision: _revision, ...shownColumns } = getTableColumns(listEntries);

type ShownRow = Pick<EntryRow, keyof typeof shownColumns>;

/** Fields that hold nothing are left out, since a long list is sent whole. */
export function listEntryOf(row: ShownRow, title: CatalogTitle): ListEntry | null {
  const { titleId, status, progress, furthest, rating, source } = row;
  if (!status) return null;
  const { extras: _extras, stated: _stated, ...details } = row.details ?? {};
  return {
    ...{ titleId, status, progress, furthest, rating, source },
    ...details,
    onHold: row.onHold || undefined,
    logged: row.logged ?? undefined,
    title: summarize(title),
    originalName: title.originalName === title.name ? undefined : title.originalName,
    altNames: title.altNames.filter((name) => name !== title.name && name !== title.originalName),
    updatedAt: row.updatedAt.toISOString(),
    loggedAt: row.loggedAt?.toISOString() ?? null,
  };
}

/** The whole list, or what changed after revision `since`. */
export async function readList(ctx: Context, viewer: Viewer, since?: number): Promise<ListReply> {
  const reply: ListReply = { entries: [], removed: [], revision: viewer.listRevision };
  if (since === viewer.listRevision) return reply;
  const rows = await ctx.db
    .select(shownColumns)
    .from(listEntries)
    .where(
      and(entriesOf(viewer.uid), since === undefined ? isNotNull(status) : gt(listEntries.revision, since)),
    );
  for (const row of rows) {
    const title = ctx.catalog.current.find(row.titleId);
    const entry = title && listEntryOf(row, title);
    if (entry) reply.entries.push(entry);
    else reply.removed.push(row.titleId);
  }
  return reply;
}
