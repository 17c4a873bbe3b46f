import { and, eq, inArray, isNotNull, lt, or, sql } from 'drizzle-orm';

import { MAX_IMPORT_ENTRIES, type SkippedTitles } from '../../model/import/import.model.ts';
import { titles } from '../catalog/catalog.tables.ts';
import type { Context } from '../context.ts';
import type { Db } from '../db/database.ts';
import { holdProfile } from '../profile/hold-profile.ts';
import { skippedEntries, type JobRow } from './import.tables.ts';
import { inSlices, titleOf, writeSteps } from './step-writer.ts';

const { uid, key, name, malId, anilistId, skippedAt } = skippedEntries;

export function readSkipped(ctx: Context, owner: string): Promise<SkippedTitles['titles']> {
  return ctx.db
    .select({ key, name })
    .from(skippedEntries)
    .where(eq(uid, owner))
    .orderBy(sql`lower(${name})`);
}

/**
 * The MyAnimeList ids that imports skipped and the catalogue lacks. Accounts take turns in the
 * order, so that one list of made-up ids cannot crowd out the rest.
 */
export async function skippedMalIds(ctx: Context): Promise<number[]> {
  const place = sql`row_number() over (partition by ${uid} order by ${malId})`.as('place');
  const ranked = ctx.db.select({ malId, place }).from(skippedEntries).where(isNotNull(malId)).as('ranked');
  const wanted = await ctx.db
    .select({ malId: ranked.malId })
    .from(ranked)
    .groupBy(ranked.malId)
    .orderBy(sql`min(${ranked.place})`, sql`count(*) desc`, ranked.malId);
  return wanted.filter((entry) => !titleOf(ctx.catalog.current, entry)).map((entry) => entry.malId as number);
}

/** Adds the skipped entries whose titles the catalogue now has, for one account or all. Returns how many. */
export async function addSkippedTitles(ctx: Context, owner?: string): Promise<number> {
  const catalog = ctx.catalog.current;
  const isCatalogued = or(
    inArray(malId, ctx.db.select({ id: titles.malId }).from(titles)),
    inArray(anilistId, ctx.db.select({ id: titles.anilistId }).from(titles)),
  );
  // One account's rows are few enough to match here, which spares reading the titles table.
  const candidates = await ctx.db
    .select({ uid, key, malId, anilistId })
    .from(skippedEntries)
    .where(owner ? eq(uid, owner) : isCatalogued);
  const ready = candidates.filter((entry) => titleOf(catalog, entry));

  let added = 0;
  for (const [account, entries] of Map.groupBy(ready, (entry) => entry.uid)) {
    const keys = entries.map((entry) => entry.key);
    await inSlices(keys, (slice) =>
      ctx.db.transaction(async (tx) => {
        if (!(await holdProfile(tx, account))) return;
        const taken = await tx
          .delete(skippedEntries)
          .where(and(eq(uid, account), inArray(key, slice)))
          .returning();
        const steps = taken.map(({ step }) => step);
        added += (await writeSteps(tx, catalog, { uid: account, createdAt: ctx.now() }, steps)).imported;
      }),
    );
  }
  return added;
}

/** After a job: drops what a replacing restore left out, and the oldest beyond one whole list's worth. */
export async function pruneSkipped(tx: Db, job: JobRow): Promise<void> {
  const own = eq(uid, job.uid);
  if (job.replaces) await tx.delete(skippedEntries).where(and(own, lt(skippedAt, job.createdAt)));
  const excess = tx
    .select({ key })
    .from(skippedEntries)
    .where(own)
    .orderBy(sql`${skippedAt} desc`)
    .offset(MAX_IMPORT_ENTRIES);
  await tx.delete(skippedEntries).where(and(own, inArray(key, excess)));
}
