import { and, eq, inArray, isNotNull, like, lt, or, sql } from 'drizzle-orm';

import { MAX_IMPORT_ENTRIES, type SkippedTitles } from '../../model/import/import.model.ts';
import { titles } from '../catalog/catalog.tables.ts';
import type { Context } from '../context.ts';
import type { Db } from '../db/database.ts';
import { eachRow } from '../db/each-row.ts';
import { upsert } from '../db/upsert.ts';
import { holdProfile } from '../profile/hold-profile.ts';
import { clearedEntries, skippedEntries, type JobRow } from './import.tables.ts';
import { inSlices, titleOf, writeSteps } from './step-writer.ts';
import { stepsOf, UNREAD_KEY } from './waiting-steps.ts';

const { uid, key, name, malId, anilistId, skippedAt } = skippedEntries;

/** Rows that could not be read come first. */
export async function readSkipped(ctx: Context, owner: string): Promise<SkippedTitles['titles']> {
  const rows: (SkippedTitles['titles'][number] & { place: string })[] = [];
  const columns = { key, name, step: skippedEntries.step };
  await eachRow(ctx.db, { columns, where: eq(uid, owner), key }, ({ key, name, step }) => {
    const reason = step.op === 'skip' ? step.reason : undefined;
    rows.push({ key, name, reason, place: `${reason ? 0 : 1}${name.toLowerCase()}` });
  });
  return rows.sort((a, b) => (a.place < b.place ? -1 : 1));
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
        const waiting = taken.flatMap(stepsOf).sort((a, b) => a.since - b.since);
        for (const [id, ofJob] of Map.groupBy(waiting, ({ jobId, since }) => jobId ?? `job-${since}`)) {
          const job = { id, uid: account, createdAt: new Date(ofJob[0]!.since) };
          await writeSteps(
            ctx,
            tx,
            job,
            ofJob.map(({ step }) => step),
            { haveWaited: true },
          );
        }
        added += taken.length;
      }),
    );
  }
  return added;
}

/**
 * After a job: drops the unread rows of earlier ones, what a replacing restore left out, and the oldest
 * beyond one whole list's worth.
 */
export async function pruneSkipped(tx: Db, job: JobRow): Promise<void> {
  const own = eq(uid, job.uid);
  const isEarlier = and(own, lt(skippedAt, job.createdAt));
  await tx.delete(skippedEntries).where(and(isEarlier, like(key, `${UNREAD_KEY}%`)));
  if (job.replaces) {
    const cleared = await tx.delete(skippedEntries).where(isEarlier).returning();
    const rows = cleared.map((row) => ({ uid: job.uid, jobId: job.id, key: row.key, steps: stepsOf(row) }));
    await upsert(tx, clearedEntries, ['jobId', 'key'], rows);
  }
  const excess = tx
    .select({ key })
    .from(skippedEntries)
    .where(own)
    .orderBy(sql`${skippedAt} desc`)
    .offset(MAX_IMPORT_ENTRIES);
  await tx.delete(skippedEntries).where(and(own, inArray(key, excess)));
}
