import { titleIdOf } from '../../../model/titles/title.util.ts';
import type { EpisodeRow, TitleRow } from '../../catalog-load/catalog-rows.ts';
import { changeCatalog, summarizedEpisodes } from '../../catalog-load/catalog-writer.ts';
import { misnumberedEpisodes } from '../../catalog-load/episode-numbering.util.ts';
import type { Db } from '../../db/database.ts';
import type { Task } from '../catalog-sync.tables.ts';
import { NEED } from '../needs.ts';
import type { SourceClient } from '../source-client.ts';
import type { SyncRun, SyncStep } from '../source.ts';
import { earlierStories, settleTitle, storeTitles, type Fetched } from '../store-titles.ts';
import { plan, type NewTask } from '../task-list.ts';
import { charactersReply, episodePageReply, fullAnimeReply, type ListedEpisode } from './jikan-replies.ts';
import { broadcastOf, castOf, episodeRowsOf, titleRowOf } from './jikan-rows.ts';
import { knownSpelling } from './known-spelling.ts';

/** A summary costs a request for each episode, so it waits for titles a twentieth as popular. */
const SUMMARY_DISCOUNT = 20;

async function listEpisodes(client: SourceClient, malId: number): Promise<ListedEpisode[]> {
  const byNumber = new Map<number, ListedEpisode>();
  for (let page = 1; ; page++) {
    const known = byNumber.size;
    const reply = await client.read(`anime/${malId}/episodes?page=${page}`, episodePageReply);
    for (const episode of reply?.data ?? []) byNumber.set(episode.mal_id, episode);
    // Jikan has claimed a next page where there is none.
    if (!reply?.pagination?.has_next_page || byNumber.size === known) return [...byNumber.values()];
  }
}

async function fetchEpisodes(
  { client, warn }: SyncRun,
  { malId, episodeCount }: TitleRow,
): Promise<EpisodeRow[]> {
  if (episodeCount === 1) return [];
  const listed = await listEpisodes(client, malId);
  const refused = misnumberedEpisodes(
    listed.map((episode) => episode.mal_id),
    episodeCount || null,
  );
  if (refused.length > 0) {
    warn(
      `Title ${malId} has ${episodeCount} episodes, so those numbered ${refused.join(', ')} were left out`,
    );
  }
  return episodeRowsOf(
    malId,
    listed.filter((episode) => !refused.includes(episode.mal_id)),
  );
}

async function fetchTitle(run: SyncRun, malId: number): Promise<Fetched | null> {
  const anime = (await run.client.read(`anime/${malId}/full`, fullAnimeReply))?.data;
  if (!anime) return null;
  const characters = await run.client.read(`anime/${malId}/characters`, charactersReply);
  const cast = castOf(characters?.data ?? []).map((name) => knownSpelling(run.ctx.catalog.current, name));
  const title = titleRowOf(anime, cast);
  return { title, episodes: await fetchEpisodes(run, title), broadcast: broadcastOf(anime) };
}

async function missingSummaries(db: Db, task: Task, { title, episodes = [] }: Fetched): Promise<NewTask[]> {
  const summarized = await summarizedEpisodes(db, titleIdOf(title.malId));
  const isWanted = task.priority >= NEED.watching;
  const priority = isWanted ? NEED.wantedSummary : Math.floor(title.popularity / SUMMARY_DISCOUNT);
  return episodes
    .filter(({ number }) => !summarized.has(number))
    .map(({ number }) => ({ kind: 'summary', malId: title.malId, part: number, priority }));
}

/** A title's facts, relations, links, cast, episodes and schedule. */
export const syncTitle: SyncStep = async (run, task) => {
  const fetched = await fetchTitle(run, task.malId);
  const now = run.ctx.now();
  await changeCatalog(run.ctx.db, async (db) => {
    if (fetched) {
      await storeTitles(db, [fetched], now);
      await plan(
        db,
        [...earlierStories(task, fetched.title), ...(await missingSummaries(db, task, fetched))],
        now,
      );
    }
    await settleTitle(db, task, fetched?.title ?? null, now);
  });
  return { titles: fetched ? 1 : 0 };
};
