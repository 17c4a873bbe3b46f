import { eq, getTableColumns, isNotNull } from 'drizzle-orm';

import type { SourceEntry } from '../../model/import/import.model.ts';
import type { Catalog } from '../catalog/catalog.ts';
import type { Context } from '../context.ts';
import { eachRow, type RowOf } from '../db/each-row.ts';
import { skippedEntries, type SkippedRow } from '../import/import.tables.ts';
import { entryKey } from '../import/import.util.ts';
import { applyStep, UNKNOWN_LENGTH } from '../import/step-rules.ts';
import { stepsOf } from '../import/waiting-steps.ts';
import { layersOf, stateOfLayers, type EntryHistory } from '../list/entry-history.ts';
import { eachEntry } from '../list/list.service.ts';
import { listEntries } from '../list/list.tables.ts';
import { eachOf, gradually, type Steps } from '../steps.ts';

const { titleId, status, onHold, progress, furthest, rating, logged, details, source, updatedAt } =
  listEntries;
const LISTED = {
  columns: { titleId, status, onHold, progress, furthest, rating, logged, details, source, updatedAt },
  where: isNotNull(status),
};

function listedEntry(catalog: Catalog, row: RowOf<typeof LISTED.columns>): SourceEntry {
  const { titleId, status, progress, furthest, rating, source } = row;
  const title = catalog.find(titleId);
  return {
    malId: title?.malId ?? Number(titleId.replace('mal-', '')),
    name: title?.name ?? titleId,
    status: status!,
    progress,
    furthest,
    rating,
    source,
    changedAt: row.updatedAt.getTime(),
    onHold: row.onHold || undefined,
    logged: row.logged ?? undefined,
    details: row.details ?? undefined,
  };
}

/** What the steps that wait for one title come to. */
function waitingEntry(row: SkippedRow): SourceEntry[] {
  const steps = stepsOf(row).flatMap(({ step }) => (step.op === 'skip' ? [] : step));
  const history = steps.reduce(
    (sum: EntryHistory, step, index) => applyStep(sum, step, UNKNOWN_LENGTH, { id: String(index), now: 0 }),
    {},
  );
  const state = stateOfLayers(layersOf(history), null);
  const last = steps.at(-1)?.entry;
  if (!state || !last) return [];
  const { status, onHold, progress, furthest, rating, details } = state;
  const seenAll = steps.some(({ entry }) => entry.seenAll && entry.status === status) || last.seenAll;
  return [
    {
      ...{ ...last, status, onHold, progress, rating, seenAll },
      furthest: furthest > progress ? furthest : last.furthest && furthest,
      details: Object.keys(details).length ? details : undefined,
    },
  ];
}

const IDS_PER_SORT = 500;

/** Sorts a range of ids at a time, so as not to hold up others. */
function* byMalId(entries: Iterable<SourceEntry>): Steps<SourceEntry[]> {
  const ranges = new Map<number, SourceEntry[]>();
  yield* eachOf(entries, (entry) => {
    const range = Math.floor((entry.malId ?? 0) / IDS_PER_SORT);
    if (!ranges.has(range)) ranges.set(range, []);
    ranges.get(range)!.push(entry);
  });
  const sorted: SourceEntry[] = [];
  for (const [, own] of [...ranges].sort(([a], [b]) => a - b)) {
    for (const entry of own.sort((a, b) => (a.malId ?? 0) - (b.malId ?? 0))) sorted.push(entry);
    yield;
  }
  return sorted;
}

/** All that a viewer would lose with the account: the list, and the entries that wait for the catalogue. */
export async function savedEntries(ctx: Context, uid: string): Promise<SourceEntry[]> {
  const entries = new Map<string, SourceEntry>();
  const keep = (entry: SourceEntry): unknown => entries.set(entryKey(entry), entry);
  const waiting = {
    columns: getTableColumns(skippedEntries),
    where: eq(skippedEntries.uid, uid),
    key: skippedEntries.key,
  };
  // Read first, an entry that moves to the list meanwhile is seen twice rather than never.
  await eachRow(ctx.db, waiting, (row) => waitingEntry(row).forEach(keep));
  await eachEntry(ctx.db, uid, LISTED, (row) => keep(listedEntry(ctx.catalog.current, row)));
  return gradually(byMalId(entries.values()));
}
