import { and, eq, sql } from 'drizzle-orm';

import type { Hype, HypeChange } from '../../model/season.model.ts';
import { isUpcoming } from '../../model/season.util.ts';
import type { Context } from '../context.ts';
import type { Db } from '../db/database.ts';
import { Refusal } from '../http/refusal.ts';
import { oncePer } from '../memo.ts';
import { hypeCounts, hypes } from './seasons.tables.ts';

type Packed = Record<string, Hype> | null;

const hypeOfTitles = oncePer((db: Db) =>
  db
    .select({
      packed: sql<Packed>`json_object_agg(${hypeCounts.titleId},
        json_build_object('hypeCount', ${hypeCounts.count}, 'hyped', ${hypes.uid} is not null))`,
    })
    .from(hypeCounts)
    .leftJoin(hypes, and(eq(hypes.uid, sql.placeholder('uid')), eq(hypes.titleId, hypeCounts.titleId)))
    .where(sql`${hypeCounts.titleId} = any(${sql.placeholder('titleIds')}::text[])`)
    .prepare('hype_of_titles'),
);

/** Reads the hype of some titles as one viewer sees it, and gives a way to look each up. */
export async function readHype(db: Db, uid: string, titleIds: string[]): Promise<(titleId: string) => Hype> {
  const [{ packed }] = await hypeOfTitles(db).execute({ uid, titleIds });
  return (titleId) => packed?.[titleId] ?? { hyped: false, hypeCount: 0 };
}

export async function setHype(ctx: Context, uid: string, { titleId, hyped }: HypeChange): Promise<Hype> {
  const title = ctx.catalog.current.title(titleId);
  if (hyped && !isUpcoming(title, ctx.now()))
    throw new Refusal(409, 'not_upcoming', `${title.name} is not among the upcoming premieres.`);
  if (hyped) await ctx.db.insert(hypes).values({ uid, titleId }).onConflictDoNothing();
  else await ctx.db.delete(hypes).where(and(eq(hypes.uid, uid), eq(hypes.titleId, titleId)));
  return (await readHype(ctx.db, uid, [titleId]))(titleId);
}
