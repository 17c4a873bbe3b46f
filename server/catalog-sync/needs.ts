import { and, eq, inArray, isNotNull, lt, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';

import { titles } from '../catalog/catalog.tables.ts';
import type { Context } from '../context.ts';
import { skippedMalIds } from '../import/skipped-titles.ts';
import { listEntries } from '../list/list.tables.ts';
import { fetchTasks } from './catalog-sync.tables.ts';
import type { Source } from './source.ts';
import { plan, titleTask } from './task-list.ts';

/** Priorities above any count of members. A title adds its members, so that the best known of a kind go first. */
export const NEED = {
  listing: 1_000_000_000,
  opened: 900_000_000,
  watching: 800_000_000,
  offered: 700_000_000,
  listed: 500_000_000,
  /** The same for all, so that shows take turns, episode by episode. */
  wantedSummary: 400_000_000,
};
/** Liked titles say most about a taste, so their pairs come first. */
const RATING_STEP = 10_000_000;
const UNRATED = 6;
const MOST_MEMBERS = RATING_STEP - 1;

const GATHER_MS = 1000;

/** Puts first what is on viewers' lists. A source of episodes is slow, and puts only what they are watching first. */
export async function planListed({ db, now }: Context, source: Source): Promise<void> {
  const isWatching = eq(listEntries.status, 'watching');
  const hasEpisodes = 'summary' in source.steps;
  const need = sql`case when bool_or(${isWatching}) then ${NEED.watching}::int
    else ${NEED.listed}::int + ${RATING_STEP}::int * coalesce(max(${listEntries.rating}), ${UNRATED}) end`;
  const { rows } = await db.execute<{ wanted: [number, number][] | null }>(sql`
    select json_agg(json_build_array(${titles.malId}, need + least(${titles.popularity}, ${MOST_MEMBERS}))) as wanted
    from (
      select ${listEntries.titleId} as id, ${need} as need from ${listEntries}
      where ${hasEpisodes ? isWatching : isNotNull(listEntries.status)} group by 1
    ) listed join ${titles} on ${titles.id} = listed.id
    where not exists (
      select from ${fetchTasks} where ${fetchTasks.kind} = ${source.titleKind} and ${fetchTasks.malId} = ${titles.malId}
      and (${fetchTasks.dueAt} > ${now().toISOString()} or ${fetchTasks.priority} >= need))`);
  const tasks = (rows[0].wanted ?? []).map(([malId, priority]) =>
    titleTask(source.titleKind, malId, priority),
  );
  await plan(db, tasks, now());
  if (!hasEpisodes) return;

  const watched = db
    .select({ malId: titles.malId })
    .from(listEntries)
    .innerJoin(titles, eq(titles.id, listEntries.titleId))
    .where(isWatching);
  const { kind, malId, priority } = fetchTasks;
  await db
    .update(fetchTasks)
    .set({ priority: NEED.wantedSummary })
    .where(and(eq(kind, 'summary'), lt(priority, NEED.wantedSummary), inArray(malId, watched)));
}

/** The first titles that imports wait for go ahead of most; a file of made-up ids soon falls behind. */
export async function planSkipped(ctx: Context, source: Source): Promise<void> {
  const tasks = (await skippedMalIds(ctx)).map((malId, place) =>
    titleTask(source.titleKind, malId, Math.floor(NEED.listed / (place + 1) ** 2)),
  );
  await plan(ctx.db, tasks, ctx.now());
}

/** Puts first the titles that viewers open or are offered. They are gathered, so that no request waits for that. */
export function followViewers(ctx: Context, activeSources: () => Promise<Source[]>): void {
  const heard = new LRUCache<string, true>({ max: 5000, ttl: 10 * 60_000 });
  const priorities = new Map<number, number>();

  async function planGathered(): Promise<void> {
    const gathered = [...priorities];
    priorities.clear();
    for (const { titleKind } of await activeSources()) {
      const tasks = gathered.map(([malId, priority]) => titleTask(titleKind, malId, priority));
      await plan(ctx.db, tasks, ctx.now());
    }
  }

  ctx.catalog.want = (how, titleIds) => {
    for (const id of titleIds) {
      const title = !heard.has(`${how} ${id}`) && ctx.catalog.current.find(id);
      if (!title) continue;
      heard.set(`${how} ${id}`, true);
      // If this fails, the titles only wait for their turn.
      if (priorities.size === 0) setTimeout(() => planGathered().catch(() => undefined), GATHER_MS).unref();
      const priority = NEED[how] + Math.min(title.popularity, MOST_MEMBERS);
      priorities.set(title.malId, Math.max(priority, priorities.get(title.malId) ?? 0));
    }
  };
}
