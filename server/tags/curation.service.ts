import { and, desc, eq, sql } from 'drizzle-orm';

import { numbersOf, parseRanges } from '../../model/tags/episode-range.util.ts';
import type { Dispute, DisputeList, MassChange, SeedChange } from '../../model/tags/tag-curation.model.ts';
import { isClose, isOverturned, QUORUM, resolveTag } from '../../model/tags/tag.util.ts';
import { isAgainstSeed } from '../../model/tags/vote.util.ts';
import type { TagChoice } from '../../model/titles/title.model.ts';
import { summarize } from '../../model/titles/title.util.ts';
import { episodes } from '../catalog/catalog.tables.ts';
import type { Context } from '../context.ts';
import { upsert } from '../db/upsert.ts';
import { Refusal } from '../http/refusal.ts';
import { standingsOf } from '../list/list.service.ts';
import { taggedEpisodes } from './tagged-episodes.ts';
import { tagSeeds, tagTallies } from './tags.tables.ts';

const MAX_DISPUTES = 200;
/** From this many turned episodes on, a title is shown as a mass change. */
const MASS_CHANGE = 10;
const MAX_MASS_CHANGES = 50;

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

function massChangesAmong(decided: Dispute[]): MassChange[] {
  const turned = decided.filter(({ tag, seed }) => tag !== 'unknown' && isAgainstSeed(tag, seed));
  return [...Map.groupBy(turned, ({ title }) => title.id).values()]
    .filter((own) => own.length >= MASS_CHANGE)
    .map((own) => ({
      title: own[0].title,
      episodes: own.length,
      filler: own.filter(({ tag }) => tag === 'filler').length,
    }))
    .sort((a, b) => b.episodes - a.episodes)
    .slice(0, MAX_MASS_CHANGES);
}

/** Titles that votes have changed wholesale, then episodes where they overturned the seed or are close, most votes first. */
export async function readDisputes(ctx: Context, onlyTitleId?: string): Promise<DisputeList> {
  const catalog = ctx.catalog.current;
  const { titleId, number, canon, mixed, filler } = tagTallies;
  const total = sql`${canon} + ${mixed} + ${filler}`;
  const seed = sql<TagChoice | null>`nullif(coalesce(${tagSeeds.tag}, ${episodes.seedTag}), 'unknown')`;
  const rows = await ctx.db
    .select({ titleId, number, seed, votes: { canon, mixed, filler } })
    .from(tagTallies)
    .leftJoin(tagSeeds, and(eq(tagSeeds.titleId, titleId), eq(tagSeeds.number, number)))
    .leftJoin(episodes, and(eq(episodes.titleId, titleId), eq(episodes.number, number)))
    .where(
      and(sql`${total} >= ${QUORUM}`, onlyTitleId ? eq(titleId, catalog.title(onlyTitleId).id) : undefined),
    )
    .orderBy(desc(total), titleId, number);
  const decided = rows.flatMap((row): Dispute[] => {
    const title = catalog.find(row.titleId);
    return title ? [{ ...row, title: summarize(title), tag: resolveTag(row.votes, row.seed) }] : [];
  });
  const disputes = decided.filter(({ votes, seed }) => isOverturned(votes, seed) || isClose(votes));
  return {
    massChanges: massChangesAmong(decided),
    items: disputes.slice(0, MAX_DISPUTES),
    total: disputes.length,
  };
}
