import { isNotNull } from 'drizzle-orm';

import type { Stats } from '../../model/list/stats.model.ts';
import type { Context } from '../context.ts';
import { gradually } from '../steps.ts';
import { eachEntry } from './list.service.ts';
import { listEntries } from './list.tables.ts';
import { statsOf, type Counted } from './stats.util.ts';

const { titleId, status, progress, furthest, rating, details } = listEntries;

export async function readStats(ctx: Context, uid: string): Promise<Stats> {
  const entries: Counted[] = [];
  const columns = { titleId, status, progress, furthest, rating, details };
  await eachEntry(ctx.db, uid, { columns, where: isNotNull(status) }, (row) => {
    const { titleId, status, progress, furthest, rating, details } = row;
    const title = ctx.catalog.current.find(titleId);
    const { rewatches, skips } = details ?? {};
    if (title && status) entries.push({ title, status, progress, furthest, rating, rewatches, skips });
  });
  return gradually(statsOf(entries));
}
