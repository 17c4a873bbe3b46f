import { and, eq, isNotNull, sql } from 'drizzle-orm';

import type { SourceEntry } from '../../model/import/import.model.ts';
import type { ListStatus } from '../../model/list/list.model.ts';
import type { Context } from '../context.ts';
import { skippedEntries, type SkippedRow } from '../import/import.tables.ts';
import { distinctEntries } from '../import/import.util.ts';
import { applyStep, UNKNOWN_LENGTH } from '../import/step-rules.ts';
import { stepsOf } from '../import/waiting-steps.ts';
import { layersOf, stateOfLayers, type EntryHistory } from '../list/entry-history.ts';
import { listEntries, type EntryRow } from '../list/list.tables.ts';

const { titleId, status, onHold, progress, furthest, rating, logged, details, source, updatedAt } =
  listEntries;

type Packed = [
  string,
  ListStatus,
  boolean,
  number,
  number,
  number | null,
  EntryRow['logged'],
  EntryRow['details'],
  EntryRow['source'],
  number,
];

async function listedEntries(ctx: Context, uid: string): Promise<SourceEntry[]> {
  const epochMs = sql`(extract(epoch from ${updatedAt}) * 1000)::bigint`;
  const fields = [titleId, status, onHold, progress, furthest, rating, logged, details, source, epochMs];
  // One JSON value decodes several times faster than a row for each entry.
  const [{ packed }] = await ctx.db
    .select({ packed: sql<Packed[] | null>`json_agg(json_build_array(${sql.join(fields, sql`, `)}))` })
    .from(listEntries)
    .where(and(eq(listEntries.uid, uid), isNotNull(status)));
  return (packed ?? []).map(
    ([id, status, onHold, progress, furthest, rating, logged, details, source, changedAt]) => {
      const title = ctx.catalog.current.find(id);
      const identity = { malId: title?.malId ?? Number(id.replace('mal-', '')), name: title?.name ?? id };
      const optional = {
        onHold: onHold || undefined,
        logged: logged ?? undefined,
        details: details ?? undefined,
      };
      return { ...identity, status, progress, furthest, rating, source, changedAt, ...optional };
    },
  );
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

/** All that a viewer would lose with the account: the list, and the entries that wait for the catalogue. */
export async function savedEntries(ctx: Context, uid: string): Promise<SourceEntry[]> {
  // Read first, an entry that moves to the list meanwhile is seen twice rather than never.
  const skipped = await ctx.db.select().from(skippedEntries).where(eq(skippedEntries.uid, uid));
  const entries = distinctEntries([...(await listedEntries(ctx, uid)), ...skipped.flatMap(waitingEntry)]);
  return entries.sort((a, b) => (a.malId ?? 0) - (b.malId ?? 0));
}
