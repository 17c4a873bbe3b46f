import { titleIdOf } from '../../../model/titles/title.util.ts';
import { changeCatalog } from '../../catalog-load/catalog-writer.ts';
import type { Catalog } from '../../catalog/catalog.ts';
import { isOfferable } from '../../catalog/exclusions.util.ts';
import type { Task } from '../catalog-sync.tables.ts';
import { NEED } from '../needs.ts';
import type { SyncStep } from '../source.ts';
import { earlierStories, settleTitle, storeTitles } from '../store-titles.ts';
import { plan, reschedule } from '../task-list.ts';
import { DETAIL_FIELDS, malAnimeSchema } from './mal-replies.ts';
import { fetchedOf } from './mal-rows.ts';

/** Fans pair first entries, and only those become cards. So the others wait for titles a quarter as popular. */
const LATER_ENTRY_DISCOUNT = 4;

function fairPriority(catalog: Catalog, { malId, priority }: Task): number {
  const title = catalog.find(titleIdOf(malId));
  if (!title || priority >= NEED.listed || (catalog.placement(title.id).isEntry && isOfferable(title)))
    return priority;
  return Math.min(priority, Math.floor(title.popularity / LATER_ENTRY_DISCOUNT));
}

/** One title, with its relations and fans' pairs. */
export const syncDetails: SyncStep = async ({ ctx, client }, task) => {
  const catalog = ctx.catalog.current;
  const priority = fairPriority(catalog, task);
  if (priority < task.priority) {
    await reschedule(ctx.db, { ...task, priority }, task.dueAt);
    return {};
  }

  const anime = await client.read(`anime/${task.malId}?fields=${DETAIL_FIELDS}`, malAnimeSchema);
  const fetched = anime && fetchedOf(anime);
  const now = ctx.now();
  await changeCatalog(ctx.db, async (db) => {
    if (fetched) {
      await storeTitles(db, [fetched], now);
      const unlisted = earlierStories(task, fetched.title).filter(
        ({ malId }) => !catalog.find(titleIdOf(malId)),
      );
      await plan(db, unlisted, now);
    }
    await settleTitle(db, task, fetched?.title ?? null, now);
  });
  return { titles: fetched ? 1 : 0 };
};
