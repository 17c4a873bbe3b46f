import { and, count, desc, eq, isNotNull, sql } from 'drizzle-orm';

import type { BarredVoter, Voter } from '../../model/tags/tag-curation.model.ts';
import type { Context } from '../context.ts';
import type { Db } from '../db/database.ts';
import { Refusal } from '../http/refusal.ts';
import { holdProfile } from '../profile/hold-profile.ts';
import { profiles } from '../profile/profile.tables.ts';
import { taggedEpisodes } from './tagged-episodes.ts';
import { barredVoters, tagVotes, worthMarks } from './tags.tables.ts';

const MAX_VOTERS = 50;
const MAX_BARRED = 500;

export async function readVoters(ctx: Context, titleId: string): Promise<Voter[]> {
  // Measured against the seed first: a group that has overturned it agrees with the tag.
  const expected = (await taggedEpisodes(ctx, titleId)).map(({ seed, tag }) => seed ?? tag);
  const expectedTag = sql`nullif((${sql.param(expected)}::text[])[${tagVotes.number}], 'unknown')`;
  const dissent = sql<number>`(count(*) filter (where ${tagVotes.choice} <> ${expectedTag}))::int`.as(
    'dissent',
  );
  return ctx.db
    .select({ uid: profiles.uid, displayName: profiles.displayName, votes: count(), dissent })
    .from(tagVotes)
    .innerJoin(profiles, eq(profiles.uid, tagVotes.uid))
    .where(and(eq(tagVotes.titleId, titleId), isNotNull(tagVotes.choice)))
    .groupBy(profiles.uid)
    .orderBy(desc(dissent), desc(count()), profiles.uid)
    .limit(MAX_VOTERS);
}

async function withdrawAll(ctx: Context, tx: Db, uid: string): Promise<number> {
  if (!(await holdProfile(tx, uid))) throw new Refusal(404, 'unknown_account', 'There is no such account.');
  const now = ctx.now().getTime();
  await tx
    .update(worthMarks)
    .set({ isWorth: false, markedAt: sql`greatest(${worthMarks.markedAt}, ${now})` })
    .where(eq(worthMarks.uid, uid));
  const discarded = await tx
    .update(tagVotes)
    .set({ choice: null, votedAt: sql`greatest(${tagVotes.votedAt}, ${now})` })
    .where(and(eq(tagVotes.uid, uid), isNotNull(tagVotes.choice)))
    .returning({ number: tagVotes.number });
  return discarded.length;
}

/** Withdraws all of one account's votes and marks, on every title. Returns how many votes there were. */
export function discardVotes(ctx: Context, uid: string): Promise<number> {
  return ctx.db.transaction((tx) => withdrawAll(ctx, tx, uid));
}

/** Discards an account's votes, and refuses any more. */
export function barVoter(ctx: Context, uid: string): Promise<number> {
  return ctx.db.transaction(async (tx) => {
    if (await tx.$count(profiles, and(eq(profiles.uid, uid), profiles.isCurator)))
      throw new Refusal(422, 'is_curator', 'A curator cannot be barred.');
    const discarded = await withdrawAll(ctx, tx, uid);
    await tx.insert(barredVoters).values({ uid, barredAt: ctx.now() }).onConflictDoNothing();
    return discarded;
  });
}

export async function unbarVoter(ctx: Context, uid: string): Promise<void> {
  await ctx.db.delete(barredVoters).where(eq(barredVoters.uid, uid));
}

export function readBarred(ctx: Context): Promise<BarredVoter[]> {
  return ctx.db
    .select({ uid: profiles.uid, displayName: profiles.displayName })
    .from(barredVoters)
    .innerJoin(profiles, eq(profiles.uid, barredVoters.uid))
    .orderBy(desc(barredVoters.barredAt))
    .limit(MAX_BARRED);
}
