import { existsSync, readdirSync, statSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { sql } from 'drizzle-orm';

import type { Context } from '../context.ts';
import { trainModel } from '../feed/training.ts';
import { addSkippedTitles } from '../import/skipped-titles.ts';
import { announceChange } from '../catalog/announce-change.ts';
import { changeCatalog, writeTitles } from './catalog-writer.ts';
import { titles } from '../catalog/catalog.tables.ts';
import { loadEpisodes, loadTitles } from './file-loaders.ts';
import { readRatings } from './ratings-file.ts';
import { replaceRatings } from './ratings-sample.ts';
import { RowFile, type Progress, type RowListener } from './row-file.ts';
import { noteStarter, realTitlesWithEpisodes, STARTER, writeStarterTitles } from './starter.ts';

export interface LoadOptions {
  /** Loads the good rows of files that also have bad ones. */
  skipBadRows?: boolean;
  onProgress?: (progress: Progress) => void;
  /** Hears of each bad row that is skipped, with its file, line and cause. */
  onSkip?: (report: string) => void;
  /** The ratings are more than training reads, so only a sample of their raters is kept. */
  onSample?: () => void;
  /** The files are stored by then. */
  onTraining?: () => void;
}

export interface LoadResult {
  titles: number;
  episodes: number;
  ratings: number;
  /** Ids whose episodes were left out because the catalogue has no such title. */
  unknownTitles: number[];
}

const FILES = ['titles.jsonl', 'episodes.jsonl', 'ratings.csv'];
const MAX_REPORTS = 20;

function loadFailure(reports: string[]): Error {
  const count = reports.length < MAX_REPORTS ? '' : ` Reading stopped at ${MAX_REPORTS} bad rows.`;
  const advice = 'Correct these rows, or add --skip-bad-rows to load the rest.';
  return new Error([...reports, `Nothing was loaded.${count} ${advice}`].join('\n'));
}

/** The titles, episodes and ratings files, in any letter case. A file that is named itself holds ratings. */
function filesAt(path: string, listener: RowListener): (RowFile | undefined)[] {
  if (!existsSync(path)) throw new Error(`There is no folder ${path}.`);
  if (!statSync(path).isDirectory()) {
    if (!/\.[ct]sv$/i.test(path)) throw new Error(`${path} is neither a folder nor a CSV file of ratings.`);
    return [undefined, undefined, new RowFile(path, listener)];
  }
  const present = readdirSync(path);
  const names = FILES.map((file) => present.findLast((name) => name.toLowerCase() === file));
  if (!names.some(Boolean)) throw new Error(`${path} holds none of ${FILES.join(', ')}.`);
  return names.map((name) => (name ? new RowFile(join(path, name), listener) : undefined));
}

/** Loads whichever catalogue files a folder holds, or one ratings file, all or nothing, and then trains the feed. */
export async function loadCatalog(
  ctx: Context,
  folder: string,
  options: LoadOptions = {},
): Promise<LoadResult> {
  const { skipBadRows = false, onProgress = () => undefined, onSkip = () => undefined } = options;
  const reports: string[] = [];
  const collect = (report: string): void => {
    if (reports.push(report) === MAX_REPORTS) throw loadFailure(reports);
  };
  const listener = { onProgress, onBadRow: skipBadRows ? onSkip : collect };
  const [titlesFile, episodesFile, ratingsFile] = filesAt(folder, listener);
  // A dump takes minutes to read, which no transaction should wait for.
  const sample = ratingsFile && (await readRatings(ratingsFile));
  if (sample?.isPartial) options.onSample?.();

  const isStarter = resolve(folder) === STARTER;
  const write = isStarter ? writeStarterTitles : writeTitles;
  const result = await changeCatalog(ctx.db, async (db) => {
    const loaded: LoadResult = { titles: 0, episodes: 0, ratings: 0, unknownTitles: [] };
    if (titlesFile) loaded.titles = await loadTitles(titlesFile, (rows) => write(db, rows));
    const spared = isStarter ? await realTitlesWithEpisodes(db) : [];
    if (episodesFile) Object.assign(loaded, await loadEpisodes(db, episodesFile, spared));
    if (reports.length > 0) throw loadFailure(reports);
    if ((await db.$count(titles)) === 0)
      throw new Error('The catalogue has no titles. Load a titles.jsonl first.');
    if (sample) loaded.ratings = await replaceRatings(db, sample);
    await announceChange(db);
    if (isStarter) await noteStarter(db);
    return loaded;
  });

  // The embedded database has no autovacuum, and would grow by a catalogue with every load.
  await ctx.db.execute(sql`vacuum analyze titles, title_stories, episodes, episode_stories, training_lists`);
  await ctx.catalog.refresh();
  await addSkippedTitles(ctx);
  options.onTraining?.();
  await trainModel(ctx);
  return result;
}
