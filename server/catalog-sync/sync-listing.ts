import { addDays } from 'date-fns';

import { titleIdOf } from '../../model/titles/title.util.ts';
import type { Catalog } from '../catalog/catalog.ts';
import type { Listing } from './catalog-sync.tables.ts';
import { animePageReply, type ListedAnime } from './jikan-replies.ts';
import { runOf } from './jikan-rows.ts';
import type { SyncStep } from './sync-step.ts';
import { drop, plan, reschedule, titleTask, URGENT, type NewTask } from './task-list.ts';

const LISTINGS: Record<Listing, { path: string; everyDays: number }> = {
  airing: { path: 'schedules?', everyDays: 1 },
  upcoming: { path: 'seasons/upcoming?', everyDays: 1 },
  popular: { path: 'top/anime?filter=bypopularity&', everyDays: 7 },
};

export const firstPages: NewTask[] = (Object.keys(LISTINGS) as Listing[]).map((kind) => ({
  kind,
  malId: 0,
  part: 1,
  priority: URGENT,
}));

function hasNewDates(catalog: Catalog, anime: ListedAnime): boolean {
  const title = catalog.find(titleIdOf(anime.mal_id));
  if (!title) return false;
  const { status = title.status, startDate = title.startDate, episodeCount } = runOf(anime);
  const hasNewCount = Boolean(episodeCount) && episodeCount !== title.episodeCount;
  return status !== title.status || startDate !== title.startDate || hasNewCount;
}

/**
 * A page only plans its titles. It lacks their relations, and a sequel stored without them would
 * pass for a first season, with its synopsis unshielded.
 */
export const syncListing =
  (listing: Listing): SyncStep =>
  async ({ ctx, source }, task) => {
    const { path, everyDays } = LISTINGS[listing];
    const page = await source.read(`${path}page=${task.part}`, animePageReply);
    if (!page && task.part === 1) throw new Error(`/${path}page=1 answered 404`);

    const listed = page?.data ?? [];
    const taskFor = (anime: ListedAnime): NewTask => titleTask(anime.mal_id, anime.members ?? 0);
    const planned = listed.map(taskFor);
    if (page?.pagination?.has_next_page && listed.length > 0) {
      // The next page of the ranking waits until this page's titles are in.
      const priority = listing === 'popular' ? Math.min(...planned.map((title) => title.priority)) : URGENT;
      planned.push({ kind: listing, malId: 0, part: task.part + 1, priority });
    }

    const now = ctx.now();
    const changed = listed.filter((anime) => hasNewDates(ctx.catalog.current, anime));
    await ctx.db.transaction(async (db) => {
      await plan(db, planned, now);
      for (const anime of changed) await reschedule(db, taskFor(anime), now);
      await (task.part === 1 ? reschedule(db, task, addDays(now, everyDays)) : drop(db, task));
    });
    return false;
  };
