import { and, eq, isNotNull, sql } from 'drizzle-orm';

import type { SourceEntry } from '../../model/import/import.model.ts';
import { distinctEntries } from '../import/import.util.ts';
import type { ListEntry, ListStatus } from '../../model/list/list.model.ts';
import { MAX_EPISODE } from '../../model/titles/title.model.ts';
import type { Context } from '../context.ts';
import { skippedEntries } from '../import/import.tables.ts';
import { listEntries } from '../list/list.tables.ts';

const { titleId, status, progress, furthest, rating, source, updatedAt } = listEntries;

type Packed = [string, ListStatus, number, number, number | null, ListEntry['source'], number];

async function listedEntries(ctx: Context, uid: string): Promise<SourceEntry[]> {
  const epochMs = sql`(extract(epoch from ${updatedAt}) * 1000)::bigint`;
  // One JSON value decodes several times faster than a row for each entry.
  const row = sql`json_build_array(${titleId}, ${status}, ${progress}, ${furthest}, ${rating}, ${source}, ${epochMs})`;
  const [{ packed }] = await ctx.db
    .select({ packed: sql<Packed[] | null>`json_agg(${row})` })
    .from(listEntries)
    .where(and(eq(listEntries.uid, uid), isNotNull(status)));
  return (packed ?? []).map(([id, status, progress, furthest, rating, source, changedAt]) => {
    const title = ctx.catalog.current.find(id);
    const identity = { malId: title?.malId ?? Number(id.replace('mal-', '')), name: title?.name ?? id };
    return { ...identity, status, progress, furthest, rating, source, changedAt };
  });
}

/** All that a viewer would lose with the account: the list, and the entries that wait for the catalogue. */
export async function savedEntries(ctx: Context, uid: string): Promise<SourceEntry[]> {
  // Read first, an entry that moves to the list meanwhile is seen twice rather than never.
  const skipped = await ctx.db
    .select({ step: skippedEntries.step })
    .from(skippedEntries)
    .where(eq(skippedEntries.uid, uid));
  const waiting = skipped.flatMap(({ step }) =>
    step.op === 'remove' ? [] : { ...step.entry, progress: Math.min(step.entry.progress, MAX_EPISODE) },
  );
  const entries = distinctEntries([...(await listedEntries(ctx, uid)), ...waiting]);
  return entries.sort((a, b) => (a.malId ?? 0) - (b.malId ?? 0));
}
