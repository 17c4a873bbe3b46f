import { and, or, sql } from 'drizzle-orm';

import type { Stats } from '../../model/list/stats.model.ts';
import type { Context } from '../context.ts';
import { entriesOf, standingsOf } from './list.service.ts';
import { listEntries } from './list.tables.ts';
import { statsOf, type Counted } from './stats.util.ts';

const { titleId, details } = listEntries;

export async function readStats(ctx: Context, uid: string): Promise<Stats> {
  const standings = await standingsOf(ctx.db, uid);
  const detailed = await ctx.db
    .select({
      titleId,
      rewatches: sql<Counted['rewatches']>`coalesce((${details}->>'rewatches')::int, 0)`,
      skips: sql<Counted['skips']>`coalesce(${details}->'skips', '[]')`,
    })
    .from(listEntries)
    .where(and(entriesOf(uid), or(sql`${details} ? 'rewatches'`, sql`${details} ? 'skips'`)));
  const extra = new Map(detailed.map((row) => [row.titleId, row]));
  return statsOf(
    [...standings].flatMap(([id, standing]) => {
      const title = ctx.catalog.current.find(id);
      return title ? { ...standing, ...extra.get(id), title } : [];
    }),
  );
}
