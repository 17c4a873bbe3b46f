import { and, eq, isNotNull } from 'drizzle-orm';

import { titleIdOf } from '../../model/titles/title.util.ts';
import { episodes, titles, type TitleFacts } from '../catalog/catalog.tables.ts';
import { readFacts } from '../catalog/title-reader.ts';
import { isAnyOf } from '../db/any-of.ts';
import type { Db } from '../db/database.ts';
import { inTurn } from '../db/locks.ts';
import { upsert } from '../db/upsert.ts';
import { episodeStories, titleStories } from '../shield/story.tables.ts';
import type { EpisodeRow, TitleRow } from './catalog-rows.ts';

export function factsOf(row: TitleRow): TitleFacts {
  return {
    id: titleIdOf(row.malId),
    malId: row.malId,
    anilistId: row.anilistId ?? null,
    name: row.englishName || row.name,
    originalName: row.name,
    altNames: row.altNames,
    format: row.format ?? null,
    status: row.status ?? null,
    startDate: row.startDate ?? null,
    episodeCount: row.episodeCount || null,
    episodeMinutes: row.episodeMinutes || null,
    genres: row.genres,
    studios: row.studios,
    voiceActors: row.voiceActors,
    popularity: row.popularity,
    score: row.score || null,
    adult: row.adult,
    posterUrl: row.posterUrl ?? null,
    relations: row.relations.map(({ malId, type }) => ({ titleId: titleIdOf(malId), type })),
    streamingLinks: row.streamingLinks,
    fanPairs: row.fanPairs.map(({ malId, votes }) => ({ titleId: titleIdOf(malId), votes })),
    similar: row.similar.map(titleIdOf),
    broadcast: null,
    isStarter: false,
  };
}

const idsOf = (rows: TitleRow[]): string[] => rows.map(({ malId }) => titleIdOf(malId));

/** What the catalogue holds of those titles, by MyAnimeList id. */
export async function storedTitles(db: Db, rows: TitleRow[]): Promise<Map<number, TitleFacts>> {
  const found = await readFacts(db, idsOf(rows));
  return new Map(found.map(([, title]) => [title.malId, title]));
}

/** Replaces the titles. Few files have pairs of titles, so a row with none keeps those that are stored. */
export async function writeTitles(db: Db, rows: TitleRow[]): Promise<void> {
  const stored = await storedTitles(db, rows);
  const replaced = rows.map(factsOf).map((title) => ({
    ...title,
    fanPairs: title.fanPairs.length > 0 ? title.fanPairs : (stored.get(title.malId)?.fanPairs ?? []),
    similar: title.similar.length > 0 ? title.similar : (stored.get(title.malId)?.similar ?? []),
  }));
  await upsert(db, titles, ['id'], replaced);
  await writeSynopses(db, rows);
}

/** The MyAnimeList ids of those of the titles that have a synopsis stored. */
export async function titlesWithSynopsis(db: Db, rows: TitleRow[]): Promise<Set<number>> {
  const told = await db
    .select({ malId: titles.malId })
    .from(titleStories)
    .innerJoin(titles, eq(titles.id, titleStories.titleId))
    .where(and(isAnyOf(titles.id, idsOf(rows)), isNotNull(titleStories.synopsis)));
  return new Set(told.map(({ malId }) => malId));
}

export async function writeSynopses(db: Db, rows: TitleRow[]): Promise<void> {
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

/** Sets one text of each episode that has it, and leaves the other as it is. */
export async function writeEpisodeTexts(
  db: Db,
  field: 'name' | 'summary',
  rows: EpisodeRow[],
): Promise<void> {
  const stories = rows
    .filter((row) => row[field])
    .map((row) => ({ titleId: titleIdOf(row.malId), number: row.number, [field]: row[field] }));
  await upsert(db, episodeStories, ['titleId', 'number'], stories);
}

/** The numbers of a title's episodes that have a summary. */
export async function summarizedEpisodes(db: Db, titleId: string): Promise<Set<number>> {
  const rows = await db
    .select({ number: episodeStories.number })
    .from(episodeStories)
    .where(and(eq(episodeStories.titleId, titleId), isNotNull(episodeStories.summary)));
  return new Set(rows.map(({ number }) => number));
}

export async function removeEpisodesOf(db: Db, malIds: number[]): Promise<void> {
  const ids = malIds.map(titleIdOf);
  await db.delete(episodes).where(isAnyOf(episodes.titleId, ids));
  await db.delete(episodeStories).where(isAnyOf(episodeStories.titleId, ids));
}

/** Runs `change` in a transaction, one at a time across all servers and commands. */
export function changeCatalog<Result>(db: Db, change: (db: Db) => Promise<Result>): Promise<Result> {
  return inTurn(db, 'catalog', change);
}
