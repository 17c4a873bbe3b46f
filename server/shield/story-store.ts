// Story text, later episodes included. The linter keeps it from being imported outside this folder.
import { setImmediate } from 'node:timers/promises';

import { eq, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';

import { byRelease } from '../../model/titles/title.util.ts';
import type { Catalog } from '../catalog/catalog.ts';
import type { Db } from '../db/database.ts';
import { oncePer } from '../memo.ts';
import type { Passage } from './guard/story-index.util.ts';
import { episodeStories, titleStories } from './story.tables.ts';

const CACHED_PASSAGES = 20_000;
/** Other requests get their turn after this many are indexed. */
const PASSAGES_AT_ONCE = 50;

async function readPassages(db: Db, catalog: Catalog, franchiseId: string): Promise<Passage[]> {
  const ids = catalog
    .franchise(franchiseId)
    .toSorted(byRelease)
    .map(({ id }) => id);
  const titleIds = sql`${sql.param(ids)}::text[]`;
  const { rows } = await db.execute<{ passages: Passage[] | null }>(sql`
    select json_agg(passage order by array_position(${titleIds}, "titleId"), episode) as passages from (
      select title_id as "titleId", 0 as episode, null as name, synopsis as text from ${titleStories}
      union all select title_id, number, name, summary from ${episodeStories}
    ) passage where "titleId" = any(${titleIds}) and coalesce(name, text) is not null`);
  return rows[0].passages ?? [];
}

/** A reader that keeps what it has read for as long as the catalogue is unchanged, and reads it once at a time. */
function cached<Value extends object>(
  read: (db: Db, catalog: Catalog, id: string) => Promise<Value>,
  passagesIn: (value: Value) => number,
): typeof read {
  const cacheOf = oncePer(
    (catalog: Catalog) =>
      new LRUCache<string, Value, Db>({
        maxSize: CACHED_PASSAGES,
        sizeCalculation: (value) => Math.min(passagesIn(value) + 1, CACHED_PASSAGES),
        ignoreFetchAbort: true,
        fetchMethod: (id, _, { context }) => read(context, catalog, id),
      }),
  );
  return (db, catalog, id) => cacheOf(catalog).fetch(id, { context: db }) as Promise<Value>;
}

export const storyIndexOf = cached(
  async (db, catalog, franchiseId) => {
    // The gate needs no word list, so it is loaded only here.
    const { StoryIndexer } = await import('./guard/story-index.util.ts');
    const passages = await readPassages(db, catalog, franchiseId);
    const index = new StoryIndexer();
    for (let at = 0; at < passages.length; at += PASSAGES_AT_ONCE) {
      if (at) await setImmediate();
      index.add(passages.slice(at, at + PASSAGES_AT_ONCE));
    }
    return index;
  },
  ({ passages }) => passages.length,
);

export const episodeStoriesOf = cached(
  async (db, _, titleId) => db.select().from(episodeStories).where(eq(episodeStories.titleId, titleId)),
  (rows) => rows.length,
);
