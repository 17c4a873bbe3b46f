import { addHours } from 'date-fns/addHours';

import { titleIdOf } from '../../../model/titles/title.util.ts';
import type { Catalog } from '../../catalog/catalog.ts';
import type { JikanListing, Task } from '../catalog-sync.tables.ts';
import type { SyncRun, SyncStep } from '../source.ts';
import { plan, reschedule, settlePage, titleTask, type NewTask } from '../task-list.ts';
import { animePageReply, type ListedAnime } from './jikan-replies.ts';
import { runOf } from './jikan-rows.ts';

const LISTINGS: Record<JikanListing, { path: string; everyDays: number }> = {
  // Not `/schedules`, which leaves out web series.
  airing: { path: 'top/anime?filter=airing&', everyDays: 1 },
  upcoming: { path: 'seasons/upcoming?', everyDays: 1 },
  popular: { path: 'top/anime?filter=bypopularity&', everyDays: 7 },
};

const EMPTY_LISTING_HOURS = 6;

function hasNewDates(catalog: Catalog, anime: ListedAnime): boolean {
  const title = catalog.find(titleIdOf(anime.mal_id));
  if (!title) return false;
  const { status = title.status, startDate = title.startDate, episodeCount } = runOf(anime);
  const hasNewCount = Boolean(episodeCount) && episodeCount !== title.episodeCount;
  return status !== title.status || startDate !== title.startDate || hasNewCount;
}

/** A new server lists nothing for its first days, but answers for any title that it is asked for. */
async function goOnWithoutListing({ ctx, warn }: SyncRun, task: Task): Promise<void> {
  warn('The Jikan server lists no titles yet. Until it does, the titles in the catalogue are fetched.');
  const known = ctx.catalog.current.titles.map(({ malId, popularity }) =>
    titleTask('title', malId, popularity),
  );
  await plan(ctx.db, known, ctx.now());
  await reschedule(ctx.db, task, addHours(ctx.now(), EMPTY_LISTING_HOURS));
}

/** A page only plans its titles, since each needs requests of its own anyway. */
export const syncListing =
  (listing: JikanListing): SyncStep =>
  async (run, task) => {
    const { ctx, client } = run;
    const { path, everyDays } = LISTINGS[listing];
    const page = await client.read(`${path}page=${task.part}`, animePageReply);
    if (!page && task.part === 1) throw new Error(`/${path}page=1 answered 404`);

    const listed = page?.data ?? [];
    if (listing === 'popular' && task.part === 1 && listed.length === 0) {
      await goOnWithoutListing(run, task);
      return {};
    }
    const taskFor = (anime: ListedAnime): NewTask => titleTask('title', anime.mal_id, anime.members ?? 0);
    const planned = listed.map(taskFor);
    if (page?.pagination?.has_next_page && listed.length > 0) {
      // The next page of the ranking waits until this page's titles are in.
      const priority =
        listing === 'popular' ? Math.min(...planned.map((title) => title.priority)) : task.priority;
      planned.push({ kind: listing, malId: 0, part: task.part + 1, priority });
    }

    const now = ctx.now();
    const changed = listed.filter((anime) => hasNewDates(ctx.catalog.current, anime));
    await ctx.db.transaction(async (db) => {
      await plan(db, planned, now);
      for (const anime of changed) await reschedule(db, taskFor(anime), now);
      await settlePage(db, task, everyDays, now);
    });
    return {};
  };
