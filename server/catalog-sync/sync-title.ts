import { addDays } from 'date-fns';
import { and, eq } from 'drizzle-orm';

import { mergeTitle } from '../catalog-load/merge-title.ts';
import { misnumberedEpisodes } from '../catalog-load/episode-numbering.util.ts';
import type { AiringStatus, Broadcast } from '../../model/titles/title.model.ts';
import { titleIdOf } from '../../model/titles/title.util.ts';
import type { EpisodeRow, TitleRow } from '../catalog-load/catalog-rows.ts';
import {
  changeCatalog,
  factsOf,
  summarizedEpisodes,
  writeEpisodeTexts,
  writeSynopses,
} from '../catalog-load/catalog-writer.ts';
import { episodes, titles } from '../catalog/catalog.tables.ts';
import type { Db } from '../db/database.ts';
import { upsert } from '../db/upsert.ts';
import type { Task } from './catalog-sync.tables.ts';
import { charactersReply, fullAnimeReply } from './jikan-replies.ts';
import { broadcastOf, castOf, episodeRowsOf, titleRowOf } from './jikan-rows.ts';
import { knownSpelling, mergeEpisodes, withSchedule } from './merge.ts';
import type { SyncRun, SyncStep } from './sync-step.ts';
import { plan, reschedule, titleTask, type NewTask } from './task-list.ts';

interface Fetched {
  title: TitleRow;
  episodes: EpisodeRow[];
  broadcast: Broadcast | null;
}

const REFRESH_DAYS: Record<AiringStatus, number> = { airing: 1, upcoming: 7, finished: 60 };
const UNKNOWN_TITLE_DAYS = 30;
/** A summary costs a request for each episode, so it waits for titles a twentieth as popular. */
const SUMMARY_DISCOUNT = 20;

async function fetchEpisodes(
  { source, warn }: SyncRun,
  { malId, episodeCount }: TitleRow,
): Promise<EpisodeRow[]> {
  if (episodeCount === 1) return [];
  const listed = await source.episodes(malId);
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
  const anime = (await run.source.read(`anime/${malId}/full`, fullAnimeReply))?.data;
  if (!anime) return null;
  const characters = await run.source.read(`anime/${malId}/characters`, charactersReply);
  const cast = castOf(characters?.data ?? []).map((name) => knownSpelling(run.ctx.catalog.current, name));
  const title = titleRowOf(anime, cast);
  return { title, episodes: await fetchEpisodes(run, title), broadcast: broadcastOf(anime) };
}

async function store(db: Db, fetched: Fetched, now: Date): Promise<void> {
  const id = titleIdOf(fetched.title.malId);
  const [storedTitle] = await db.select().from(titles).where(eq(titles.id, id));
  const title = mergeTitle(storedTitle, factsOf(fetched.title));
  await upsert(db, titles, ['id'], [title]);
  if (fetched.title.synopsis) await writeSynopses(db, [fetched.title]);

  const stored = await db.select().from(episodes).where(eq(episodes.titleId, id));
  const listed = mergeEpisodes(id, stored, fetched.episodes);
  await db.delete(episodes).where(and(eq(episodes.titleId, id), eq(episodes.isExpected, true)));
  await upsert(db, episodes, ['titleId', 'number'], withSchedule(title, listed, fetched.broadcast, now));
  await writeEpisodeTexts(db, 'name', fetched.episodes);
}

async function followUps(db: Db, task: Task, { title, episodes: listed }: Fetched): Promise<NewTask[]> {
  const { malId, popularity, relations } = title;
  // Until the story before it is in, a sequel would pass for a place to start.
  const earlier = relations
    .filter(({ type }) => type === 'prequel' || type === 'parent_story' || type === 'full_story')
    .map((relation) => titleTask(relation.malId, task.priority + 1));
  const summarized = await summarizedEpisodes(db, titleIdOf(malId));
  const priority = Math.floor(popularity / SUMMARY_DISCOUNT);
  const summaries = listed
    .filter(({ number }) => !summarized.has(number))
    .map(({ number }): NewTask => ({ kind: 'summary', malId, part: number, priority }));
  return [...earlier, ...summaries];
}

/** A title's facts, relations, links, cast, episodes and schedule. One that the source lacks is kept. */
export const syncTitle: SyncStep = async (run, task) => {
  const fetched = await fetchTitle(run, task.malId);
  const now = run.ctx.now();
  if (!fetched) {
    await reschedule(run.ctx.db, task, addDays(now, UNKNOWN_TITLE_DAYS));
    return false;
  }
  const { popularity, status = 'finished' } = fetched.title;
  await changeCatalog(run.ctx.db, async (db) => {
    await store(db, fetched, now);
    await plan(db, await followUps(db, task, fetched), now);
    await reschedule(db, titleTask(task.malId, popularity), addDays(now, REFRESH_DAYS[status]));
  });
  return true;
};
