import { and, eq, sql } from 'drizzle-orm';

import type { Hype, HypeChange } from '../../model/seasons/season.model.ts';
import { isUpcoming } from './season.util.ts';
import type { Context } from '../context.ts';
import type { Db } from '../db/database.ts';
import { Refusal } from '../http/refusal.ts';
import { oncePer } from '../memo.ts';
import { hypeCounts, hypes } from './seasons.tables.ts';

// Ids go in as one text and counts come back as one value, which halves the time for hundreds of titles.
const hypeOfTitles = oncePer((db: Db) =>
  db
    .select({
      counts: sql<Record<string, number> | null>`json_object_agg(title_id, count)`,
      own: sql<string[]>`array(select title_id from ${hypes} where uid = ${sql.placeholder('uid')})`,
    })
    .from(hypeCounts)
    .where(sql`title_id = any(string_to_array(${sql.placeholder('titleIds')}, ','))`)
    .prepare('hype_of_titles'),
);

/** Reads the hype of some titles as one viewer sees it, and gives a way to look each up. */
export async function readHype(db: Db, uid: string, titleIds: string[]): Promise<(titleId: string) => Hype> {
  const [{ counts, own }] = await hypeOfTitles(db).execute({ uid, titleIds: titleIds.join(',') });
  const hyped = new Set(own);
  return (titleId) => ({ hyped: hyped.has(titleId), hypeCount: counts?.[titleId] ?? 0 });
}

export async function setHype(ctx: Context, uid: string, { titleId, hyped }: HypeChange): Promise<Hype> {
  const title = ctx.catalog.current.title(titleId);
  if (hyped && !isUpcoming(title, ctx.now()))
    throw new Refusal(409, 'not_upcoming', `${title.name} is not among the upcoming premieres.`);
  if (hyped) await ctx.db.insert(hypes).values({ uid, titleId }).onConflictDoNothing();
  else await ctx.db.delete(hypes).where(and(eq(hypes.uid, uid), eq(hypes.titleId, titleId)));
  return (await readHype(ctx.db, uid, [titleId]))(titleId);
}
