import { changeCatalog } from '../../catalog-load/catalog-writer.ts';
import type { MalRanking } from '../catalog-sync.tables.ts';
import { SourceError } from '../source-client.ts';
import type { SyncRun, SyncStep } from '../source.ts';
import { checkedRow, storeTitles, type Fetched } from '../store-titles.ts';
import { plan, settlePage, titleTask } from '../task-list.ts';
import { LISTED_FIELDS, malAnimeSchema, rankingReply } from './mal-replies.ts';
import { fetchedOf } from './mal-rows.ts';

const PAGE_SIZE = 500;
/** The embedded database serves nobody else during a write. */
const TITLES_PER_WRITE = 50;

const RANKINGS: Record<MalRanking, { type: string; everyDays: number }> = {
  'ranking-all': { type: 'bypopularity', everyDays: 7 },
  'ranking-airing': { type: 'airing', everyDays: 1 },
  'ranking-upcoming': { type: 'upcoming', everyDays: 1 },
};

function readable({ warn }: SyncRun, node: { id: number }): Fetched[] {
  try {
    return [fetchedOf(checkedRow(malAnimeSchema, node))];
  } catch (error) {
    warn(`Title ${node.id} was left out: ${(error as Error).message}`);
    return [];
  }
}

/** A page of 500 titles, each with all but its relations and fans' pairs. */
export const syncRanking =
  (ranking: MalRanking): SyncStep =>
  async (run, task) => {
    const { type, everyDays } = RANKINGS[ranking];
    const offset = (task.part - 1) * PAGE_SIZE;
    // Without `nsfw`, ordinary shows that the service has flagged go missing.
    const query = `ranking_type=${type}&limit=${PAGE_SIZE}&offset=${offset}&nsfw=true&fields=${LISTED_FIELDS}`;
    const page = await run.client.read(`anime/ranking?${query}`, rankingReply).catch((error: unknown) => {
      // Only the offset differs from the pages before, so the service goes no further.
      if (error instanceof SourceError && error.status === 400 && !error.isRefusal && offset > 0) return null;
      throw error;
    });
    if (!page && task.part === 1) throw new Error('/anime/ranking answered 404');

    const { db, now } = run.ctx;
    const nodes = [...new Map(page?.data.map(({ node }) => [node.id, node])).values()];
    let titles = 0;
    for (let start = 0; start < nodes.length; start += TITLES_PER_WRITE) {
      const fetched = nodes.slice(start, start + TITLES_PER_WRITE).flatMap((node) => readable(run, node));
      const details = fetched.map(({ title }) => titleTask('details', title.malId, title.popularity));
      await changeCatalog(db, async (tx) => {
        await storeTitles(tx, fetched, now());
        await plan(tx, details, now());
      });
      titles += fetched.length;
    }
    const hasNext = Boolean(page?.paging?.next) && nodes.length > 0;
    // Whoever sees that the listing has ended must find its titles.
    if (!hasNext && offset + titles > 0) await run.publish();
    await db.transaction(async (tx) => {
      if (hasNext) await plan(tx, [{ ...task, part: task.part + 1 }], now());
      await settlePage(tx, task, everyDays, now());
    });
    return { titles };
  };
