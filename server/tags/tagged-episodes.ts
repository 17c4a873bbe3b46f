import { sql, type AnyColumn, type SQL } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';

import type { Tag, TaggedEpisode } from '../../model/tags/episode.model.ts';
import { airedEpisodes, knownEpisodes, plainEpisode } from '../../model/tags/episode.util.ts';
import type { Standing } from '../../model/list/list.model.ts';
import { QUORUM, resolveTag } from '../../model/tags/tag.util.ts';
import type { CatalogTitle, TagChoice } from '../../model/titles/title.model.ts';
import { episodes } from '../catalog/catalog.tables.ts';
import type { Catalog } from '../catalog/catalog.ts';
import type { Context } from '../context.ts';
import { isAnyOf } from '../db/any-of.ts';
import type { Db } from '../db/database.ts';
import { oncePer } from '../memo.ts';
import { tagSeeds, tagTallies, worthMarks } from './tags.tables.ts';

type Listed = [
  titleId: string,
  number: number,
  minutes: number | null,
  airDate: string | null,
  seed: TagChoice | null,
];
type Counted = [titleId: string, number: number, canon: number, mixed: number, filler: number];
type Seeded = [titleId: string, number: number, tag: Tag | null];
type Marked = [titleId: string, number: number, marks: number];
type Opinions = { counted: Counted[]; seeded: Seeded[]; marked: Marked[] };

const CACHED_EPISODES = 200_000;

/** Some titles' rows as one JSON value, which decodes several times faster than a row for each. */
function packed(
  table: typeof episodes | typeof tagTallies | typeof tagSeeds,
  columns: AnyColumn[],
  titleIds: string[],
): SQL {
  const fields = sql.join([table.titleId, table.number, ...columns], sql`, `);
  return sql`(select coalesce(json_agg(json_build_array(${fields})), '[]') from ${table}
    where ${isAnyOf(table.titleId, titleIds)})`;
}

const byTitle = <Row extends [string, ...unknown[]]>(rows: Row[]): Map<string, Row[]> =>
  Map.groupBy(rows, ([titleId]) => titleId);

const listedCache = oncePer(
  (_: Catalog) =>
    new LRUCache<string, Listed[]>({ maxSize: CACHED_EPISODES, sizeCalculation: (rows) => rows.length }),
);

/** The catalogue's episode rows, which change only with its version. */
async function readListed(
  db: Db,
  catalog: Catalog,
  titles: CatalogTitle[],
): Promise<Map<string, Listed[] | undefined>> {
  const cache = listedCache(catalog);
  const listed = new Map(
    titles.filter((title) => title.lastListedEpisode).map(({ id }) => [id, cache.get(id)]),
  );
  const missing = [...listed.keys()].filter((id) => !listed.get(id));
  if (!missing.length) return listed;
  const { rows } = await db.execute<{ listed: Listed[] }>(
    sql`select ${packed(episodes, [episodes.minutes, episodes.airDate, episodes.seedTag], missing)} as listed`,
  );
  for (const [titleId, own] of byTitle(rows[0].listed)) {
    listed.set(titleId, own);
    cache.set(titleId, own);
  }
  return listed;
}

async function readOpinions(db: Db, titleIds: string[]): Promise<Opinions> {
  const { canon, mixed, filler } = tagTallies;
  const { rows } = await db.execute<Opinions>(sql`select
    ${packed(tagTallies, [canon, mixed, filler], titleIds)} as counted,
    ${packed(tagSeeds, [tagSeeds.tag], titleIds)} as seeded,
    (select coalesce(json_agg(json_build_array(title_id, number, marks)), '[]') from (
      select title_id, number, count(*) as marks from ${worthMarks}
      where ${isAnyOf(worthMarks.titleId, titleIds)} and is_worth group by title_id, number) as tally) as marked`);
  return rows[0];
}

/** The last episode that a curator or a quorum vouches for. One viewer's word lengthens nobody else's list. */
function lastVouchedFor(counted: Counted[], seeded: Seeded[]): number {
  const decided = counted.filter(([, , canon, mixed, filler]) => canon + mixed + filler >= QUORUM);
  const tagged = seeded.filter(([, , tag]) => tag && tag !== 'unknown');
  return Math.max(0, ...[...decided, ...tagged].map(([, number]) => number));
}

function assemble(
  title: CatalogTitle,
  furthest: number,
  now: Date,
  { listed = [], counted = [], seeded = [], marked = [] }: Partial<Opinions & { listed: Listed[] }>,
): TaggedEpisode[] {
  const vouchedFor = title.episodeCount === null ? lastVouchedFor(counted, seeded) : 0;
  const length = Math.max(knownEpisodes(title, furthest, now), vouchedFor);
  const all = Array.from({ length }, (_, index) => plainEpisode(title, index + 1));
  const amend = (number: number, facts: Partial<TaggedEpisode>): void => {
    if (number <= length) Object.assign(all[number - 1], facts);
  };
  for (const [, number, minutes, airDate, seed] of listed) {
    amend(number, minutes ? { airDate, seed, minutes, minutesEstimated: false } : { airDate, seed });
  }
  for (const [, number, tag] of seeded) if (tag) amend(number, { seed: tag === 'unknown' ? null : tag });
  for (const [, number, canon, mixed, filler] of counted) amend(number, { votes: { canon, mixed, filler } });
  for (const [, number, marks] of marked) amend(number, { worthMarks: marks });

  const aired = airedEpisodes(title, furthest, now);
  for (const episode of all) {
    episode.aired = episode.number <= aired;
    episode.tag = resolveTag(episode.votes, episode.seed);
  }
  return all;
}

/**
 * Each title's episodes from the first, with no gaps, whether or not the catalogue lists them.
 * `standings` lets the viewer's progress stand in where the catalogue does not say what has aired.
 */
export async function taggedEpisodesOf(
  ctx: Context,
  titleIds: readonly string[],
  standings?: ReadonlyMap<string, Pick<Standing, 'furthest'>>,
): Promise<Map<string, TaggedEpisode[]>> {
  const catalog = ctx.catalog.current;
  const titles = titleIds.map((id) => catalog.title(id));
  const [listed, opinions] = await Promise.all([
    readListed(ctx.db, catalog, titles),
    readOpinions(ctx.db, [...titleIds]),
  ]);
  const [counted, seeded, marked] = [
    byTitle(opinions.counted),
    byTitle(opinions.seeded),
    byTitle(opinions.marked),
  ];
  return new Map(
    titles.map((title) => {
      const { id } = title;
      const rows = {
        listed: listed.get(id),
        counted: counted.get(id),
        seeded: seeded.get(id),
        marked: marked.get(id),
      };
      return [id, assemble(title, standings?.get(id)?.furthest ?? 0, ctx.now(), rows)];
    }),
  );
}

/** One title's episodes; episode `n` is at index `n - 1`. */
export async function taggedEpisodes(ctx: Context, titleId: string, furthest = 0): Promise<TaggedEpisode[]> {
  const all = await taggedEpisodesOf(ctx, [titleId], new Map([[titleId, { furthest }]]));
  return all.get(titleId)!;
}
