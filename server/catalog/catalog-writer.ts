import { sql } from 'drizzle-orm';

import { titleIdOf } from '../../model/title.util.ts';
import type { Db } from '../db/database.ts';
import { upsert } from '../db/upsert.ts';
import { episodeStories, titleStories } from '../shield/story.tables.ts';
import type { EpisodeRow, TitleRow } from './catalog-rows.ts';
import { catalogVersion, episodes, titles, trainingLists } from './catalog.tables.ts';

const CATALOG_LOCK = 7_100;
const RATERS_PER_WRITE = 500;

export async function writeTitles(db: Db, rows: TitleRow[]): Promise<void> {
  const facts = rows.map((row) => ({
    id: titleIdOf(row.malId),
    malId: row.malId,
    anilistId: row.anilistId,
    name: row.englishName || row.name,
    originalName: row.name,
    altNames: row.altNames,
    format: row.format,
    status: row.status,
    startDate: row.startDate,
    episodeCount: row.episodeCount || null,
    episodeMinutes: row.episodeMinutes || null,
    genres: row.genres,
    studios: row.studios,
    voiceActors: row.voiceActors,
    popularity: row.popularity,
    score: row.score || null,
    adult: row.adult,
    posterUrl: row.posterUrl,
    relations: row.relations.map(({ malId, type }) => ({ titleId: titleIdOf(malId), type })),
    streamingLinks: row.streamingLinks,
  }));
  await upsert(db, titles, ['id'], facts);
  const stories = rows.map(({ malId, synopsis }) => ({ titleId: titleIdOf(malId), synopsis }));
  await upsert(db, titleStories, ['titleId'], stories);
}

export async function writeEpisodes(db: Db, rows: EpisodeRow[]): Promise<void> {
  const facts = rows.map(({ malId, number, minutes, airDate, airsAt, seedTag }) => ({
    titleId: titleIdOf(malId),
    number,
    minutes: minutes || null,
    airDate,
    airsAt: airsAt ? new Date(airsAt) : null,
    seedTag,
  }));
  await upsert(db, episodes, ['titleId', 'number'], facts);
  const stories = rows.map(({ malId, number, name, summary }) => ({
    titleId: titleIdOf(malId),
    number,
    name,
    summary,
  }));
  await upsert(db, episodeStories, ['titleId', 'number'], stories);
}

export async function removeEpisodesOf(db: Db, malIds: number[]): Promise<void> {
  const ids = sql`(select jsonb_array_elements_text(${JSON.stringify(malIds.map(titleIdOf))}::text::jsonb))`;
  await db.delete(episodes).where(sql`${episodes.titleId} in ${ids}`);
  await db.delete(episodeStories).where(sql`${episodeStories.titleId} in ${ids}`);
}

/** Takes each rater's ratings by MyAnimeList id. */
export async function replaceRatings(db: Db, byRater: Map<string, Map<number, number>>): Promise<void> {
  await db.delete(trainingLists);
  const raters = [...byRater];
  for (let start = 0; start < raters.length; start += RATERS_PER_WRITE) {
    const rows = raters
      .slice(start, start + RATERS_PER_WRITE)
      .map(([rater, ratings]) => ({ rater, malIds: [...ratings.keys()], ratings: [...ratings.values()] }));
    await upsert(db, trainingLists, ['rater'], rows);
  }
}

/** Tells every server to read the catalogue again. Belongs in the transaction that changed it. */
export async function announceChange(db: Db): Promise<void> {
  await db
    .insert(catalogVersion)
    .values({ version: 1 })
    .onConflictDoUpdate({ target: catalogVersion.id, set: { version: sql`${catalogVersion.version} + 1` } });
}

/** Runs `change` in a transaction, one at a time across all servers and commands, and announces it. */
export function changeCatalog<Result>(db: Db, change: (db: Db) => Promise<Result>): Promise<Result> {
  return db.transaction(async (transaction) => {
    await transaction.execute(sql`select pg_advisory_xact_lock(${CATALOG_LOCK})`);
    const result = await change(transaction);
    await announceChange(transaction);
    return result;
  });
}
