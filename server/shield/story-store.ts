import { sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';

import { indexStory, type Passage, type StoryIndex } from '../../model/guard/story-index.util.ts';
import type { Catalog } from '../catalog/catalog.ts';
import type { Db } from '../db/database.ts';
import { oncePer } from '../memo.ts';
import { episodeStories, titleStories } from './story.tables.ts';

/** About 30 MB of indexes. */
const CACHED_PASSAGES = 20_000;

async function readPassages(db: Db, catalog: Catalog, franchiseId: string): Promise<Passage[]> {
  const ids = catalog
    .franchise(franchiseId)
    .toSorted((a, b) => (a.startDate ?? '9').localeCompare(b.startDate ?? '9'))
    .map(({ id }) => id);
  const titleIds = sql`${sql.param(ids)}::text[]`;
  const { rows } = await db.execute<{ passages: Passage[] | null }>(sql`
    select json_agg(passage order by array_position(${titleIds}, "titleId"), episode) as passages from (
      select title_id as "titleId", 0 as episode, null as name, synopsis as text from ${titleStories}
      union all select title_id, number, name, summary from ${episodeStories}
    ) passage where "titleId" = any(${titleIds}) and coalesce(name, text) is not null`);
  return rows[0].passages ?? [];
}

const cacheOf = oncePer(
  (catalog: Catalog) =>
    new LRUCache<string, StoryIndex, Db>({
      maxSize: CACHED_PASSAGES,
      sizeCalculation: ({ passages }) => Math.min(passages.length + 1, CACHED_PASSAGES),
      ignoreFetchAbort: true,
      fetchMethod: async (franchiseId, _, { context }) =>
        indexStory(await readPassages(context, catalog, franchiseId)),
    }),
);

/** All of a franchise's story text, later episodes included. Not for use outside this folder. */
export function storyIndexOf(db: Db, catalog: Catalog, franchiseId: string): Promise<StoryIndex> {
  return cacheOf(catalog).forceFetch(franchiseId, { context: db });
}
