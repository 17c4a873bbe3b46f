import { misnumberedEpisodes } from './episode-numbering.util.ts';
import type { Db } from '../db/database.ts';
import { episodeRowSchema, titleRowSchema, type TitleRow } from './catalog-rows.ts';
import { removeEpisodesOf, writeEpisodes } from './catalog-writer.ts';
import { titles } from '../catalog/catalog.tables.ts';
import type { RowFile } from './row-file.ts';

/** The line on which each id or number first stands. */
type FirstLines = Map<number, number>;

function isFirst(file: RowFile, firstLines: FirstLines, key: number, line: number, what: string): boolean {
  const first = firstLines.get(key);
  if (first) file.refuse(line, `${what} is already on line ${first}`);
  else firstLines.set(key, line);
  return !first;
}

/** Writes the file's titles. Others stay, since viewers' lists may hold them. */
export async function loadTitles(file: RowFile, write: (rows: TitleRow[]) => Promise<void>): Promise<number> {
  const firstLines: FirstLines = new Map();
  for await (const batch of file.jsonLines(titleRowSchema)) {
    const fresh = batch.filter(({ line, row }) =>
      isFirst(file, firstLines, row.malId, line, `malId ${row.malId}`),
    );
    await write(fresh.map(({ row }) => row));
  }
  return firstLines.size;
}

async function surveyEpisodes(file: RowFile): Promise<Map<number, FirstLines>> {
  const byTitle = new Map<number, FirstLines>();
  for await (const batch of file.jsonLines(episodeRowSchema)) {
    for (const { line, row } of batch) {
      const firstLines = byTitle.get(row.malId) ?? new Map();
      byTitle.set(row.malId, firstLines);
      isFirst(file, firstLines, row.number, line, `episode ${row.number} of malId ${row.malId}`);
    }
  }
  return byTitle;
}

function refuseMisnumbered(file: RowFile, malId: number, firstLines: FirstLines, count: number | null): void {
  for (const number of misnumberedEpisodes([...firstLines.keys()], count)) {
    const cause = `episode ${number} does not fit malId ${malId}, which has ${count} episodes`;
    file.refuse(firstLines.get(number) ?? 0, `${cause}; number each season's episodes from 1`);
    firstLines.delete(number);
  }
}

/**
 * Replaces the episodes of each title that the file names, unless it is spared. It reads the file twice, because only
 * a title's whole list shows whether a number is right.
 */
export async function loadEpisodes(
  db: Db,
  file: RowFile,
  sparedMalIds: number[],
): Promise<{ episodes: number; unknownTitles: number[] }> {
  const known = await db.select({ malId: titles.malId, count: titles.episodeCount }).from(titles);
  const counts = new Map(known.map(({ malId, count }) => [malId, count]));
  const accepted = await surveyEpisodes(file);
  for (const malId of sparedMalIds) accepted.delete(malId);
  const unknownTitles = [...accepted.keys()].filter((malId) => !counts.has(malId));
  for (const [malId, firstLines] of accepted) {
    refuseMisnumbered(file, malId, firstLines, counts.get(malId) ?? null);
    if (!counts.has(malId) || firstLines.size === 0) accepted.delete(malId);
  }

  await removeEpisodesOf(db, [...accepted.keys()]);
  let episodes = 0;
  for await (const batch of file.quietly().jsonLines(episodeRowSchema)) {
    const kept = batch.filter(({ line, row }) => accepted.get(row.malId)?.get(row.number) === line);
    await writeEpisodes(
      db,
      kept.map(({ row }) => row),
    );
    episodes += kept.length;
  }
  return { episodes, unknownTitles };
}
