import { and, eq, getTableColumns, gt, isNotNull, type Column, type SQL } from 'drizzle-orm';

import type { ListEntry, ListReply, Standing } from '../../model/list/list.model.ts';
import type { CatalogTitle } from '../../model/titles/title.model.ts';
import { summarize } from '../../model/titles/title.util.ts';
import type { Context } from '../context.ts';
import { isAnyOf } from '../db/any-of.ts';
import type { Db } from '../db/database.ts';
import { eachRow, type RowOf } from '../db/each-row.ts';
import type { Viewer } from '../profile/profile.tables.ts';
import { listEntries, type EntryRow } from './list.tables.ts';

const { titleId, status, onHold, progress, furthest, rating } = listEntries;

/** A viewer's rows for some titles, or all of them. */
export function entriesOf(uid: string, titleIds?: readonly string[]): SQL | undefined {
  return and(eq(listEntries.uid, uid), titleIds && isAnyOf(titleId, titleIds));
}

/** Visits a viewer's rows that meet a condition, without holding up others however many there are. */
export function eachEntry<Columns extends Record<string, Column>>(
  db: Db,
  uid: string,
  { columns, where }: { columns: Columns; where: SQL | undefined },
  visit: (row: RowOf<Columns>) => unknown,
): Promise<void> {
  return eachRow(db, { columns, where: and(entriesOf(uid), where), key: titleId }, visit);
}

/** Where a viewer stands with some titles, or with all on their list, by title id. */
export async function standingsOf(
  db: Db,
  uid: string,
  titleIds?: readonly string[],
): Promise<Map<string, Standing>> {
  const standings = new Map<string, Standing>();
  if (titleIds?.length === 0) return standings;
  const columns = { titleId, status, progress, furthest, rating, onHold };
  const where = and(titleIds && isAnyOf(titleId, titleIds), isNotNull(status));
  await eachEntry(db, uid, { columns, where }, ({ titleId, status, progress, furthest, rating, onHold }) =>
    standings.set(titleId, { status: status!, progress, furthest, rating, ...(onHold && { onHold }) }),
  );
  return standings;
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
  const where = since === undefined ? isNotNull(status) : gt(listEntries.revision, since);
  // What changes meanwhile is past the reply's revision, so the next call brings it.
  await eachEntry(ctx.db, viewer.uid, { columns: shownColumns, where }, (row) => {
    const title = ctx.catalog.current.find(row.titleId);
    const entry = title && listEntryOf(row, title);
    if (entry) reply.entries.push(entry);
    else reply.removed.push(row.titleId);
  });
  return reply;
}
