import { and, count, desc, eq, isNotNull, sql } from 'drizzle-orm';

import { numbersOf, parseRanges } from '../../model/tags/episode-range.util.ts';
import type { Dispute, DisputeList, SeedChange, Voter } from '../../model/tags/tag-curation.model.ts';
import { isClose, isOverturned, QUORUM, resolveTag } from '../../model/tags/tag.util.ts';
import type { TagChoice } from '../../model/titles/title.model.ts';
import { summarize } from '../../model/titles/title.util.ts';
import { episodes } from '../catalog/catalog.tables.ts';
import type { Context } from '../context.ts';
import { upsert } from '../db/upsert.ts';
import { Refusal } from '../http/refusal.ts';
import { standingsOf } from '../list/list.service.ts';
import { holdProfile } from '../profile/hold-profile.ts';
import { profiles } from '../profile/profile.tables.ts';
import { taggedEpisodes } from './tagged-episodes.ts';
import { tagSeeds, tagTallies, tagVotes } from './tags.tables.ts';

const MAX_DISPUTES = 200;
const MAX_VOTERS = 50;

/** Seeds the episodes named, or none if any is not in the curator's own list of the title. Returns how many. */
export async function setSeeds(
  ctx: Context,
  uid: string,
  { titleId, episodes: named, tag }: SeedChange,
): Promise<number> {
  const standing = (await standingsOf(ctx.db, uid, [titleId])).get(titleId);
  const known = await taggedEpisodes(ctx, titleId, standing?.furthest);
  const { ranges, error } = parseRanges(named, known.length);
  if (!ranges) throw new Refusal(422, 'bad_range', error);
  const seeds = ranges.flatMap(numbersOf).map((number) => ({ titleId, number, tag }));
  await upsert(ctx.db, tagSeeds, ['titleId', 'number'], seeds);
  return seeds.length;
}

/** Episodes where votes overturned the seed or are close, most votes first. */
export async function readDisputes(ctx: Context, onlyTitleId?: string): Promise<DisputeList> {
  const catalog = ctx.catalog.current;
  const { titleId, number, canon, mixed, filler } = tagTallies;
  const total = sql`${canon} + ${mixed} + ${filler}`;
  const seed = sql<TagChoice | null>`nullif(coalesce(${tagSeeds.tag}, ${episodes.seedTag}), 'unknown')`;
  const decided = await ctx.db
    .select({ titleId, number, seed, votes: { canon, mixed, filler } })
    .from(tagTallies)
    .leftJoin(tagSeeds, and(eq(tagSeeds.titleId, titleId), eq(tagSeeds.number, number)))
    .leftJoin(episodes, and(eq(episodes.titleId, titleId), eq(episodes.number, number)))
    .where(
      and(sql`${total} >= ${QUORUM}`, onlyTitleId ? eq(titleId, catalog.title(onlyTitleId).id) : undefined),
    )
    .orderBy(desc(total), titleId, number);
  const disputes = decided
    .filter((row) => isOverturned(row.votes, row.seed) || isClose(row.votes))
    .flatMap((row): Dispute[] => {
      const title = catalog.find(row.titleId);
      return title ? [{ ...row, title: summarize(title), tag: resolveTag(row.votes, row.seed) }] : [];
    });
  return { items: disputes.slice(0, MAX_DISPUTES), total: disputes.length };
}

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

/** Withdraws all of one account's votes, on every title. Returns how many there were. */
export function discardVotes(ctx: Context, uid: string): Promise<number> {
  return ctx.db.transaction(async (tx) => {
    if (!(await holdProfile(tx, uid))) throw new Refusal(404, 'unknown_account', 'There is no such account.');
    const discarded = await tx
      .update(tagVotes)
      .set({ choice: null, votedAt: sql`greatest(${tagVotes.votedAt}, ${ctx.now().getTime()})` })
      .where(and(eq(tagVotes.uid, uid), isNotNull(tagVotes.choice)))
      .returning({ number: tagVotes.number });
    return discarded.length;
  });
}
