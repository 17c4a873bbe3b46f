import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { and, inArray, not } from 'drizzle-orm';

import { catalogVersion, episodes, titles } from '../catalog/catalog.tables.ts';
import type { Context } from '../context.ts';
import type { Db } from '../db/database.ts';
import { upsert } from '../db/upsert.ts';
import type { TitleRow } from './catalog-rows.ts';
import { factsOf, storedTitles, titlesWithSynopsis, writeSynopses } from './catalog-writer.ts';
import { mergeTitle } from './merge-title.ts';

export const STARTER = join(import.meta.dirname, '../../starter');

function starterDigest(): string {
  const hash = createHash('sha256');
  for (const file of ['titles.jsonl', 'episodes.jsonl']) hash.update(readFileSync(join(STARTER, file)));
  return hash.digest('hex');
}

/** Whether the catalogue is empty, or began from a starter catalogue other than this release's. */
export async function needsStarter({ db, catalog }: Context): Promise<boolean> {
  if (catalog.current.titles.length === 0) return true;
  const [{ starterDigest: loaded }] = await db.select().from(catalogVersion);
  return loaded !== null && loaded !== starterDigest();
}

export async function noteStarter(db: Db): Promise<void> {
  await db.update(catalogVersion).set({ starterDigest: starterDigest() });
}

/** The starter is model-written, so where a real source has given a title it only fills the gaps. */
export async function writeStarterTitles(db: Db, rows: TitleRow[]): Promise<void> {
  const stored = await storedTitles(db, rows);
  const realTitle = ({ malId }: TitleRow) => (stored.get(malId)?.isStarter ? undefined : stored.get(malId));
  const merged = rows.map((row) => {
    const [written, real] = [factsOf(row), realTitle(row)];
    return real ? mergeTitle(written, real) : { ...written, isStarter: true };
  });
  await upsert(db, titles, ['id'], merged);

  const told = await titlesWithSynopsis(db, rows.filter(realTitle));
  await writeSynopses(
    db,
    rows.filter(({ malId }) => !told.has(malId)),
  );
}

/** The MyAnimeList ids of the titles whose episodes the starter must leave alone. */
export async function realTitlesWithEpisodes(db: Db): Promise<number[]> {
  const listed = db.select({ id: episodes.titleId }).from(episodes);
  const rows = await db
    .select({ malId: titles.malId })
    .from(titles)
    .where(and(not(titles.isStarter), inArray(titles.id, listed)));
  return rows.map(({ malId }) => malId);
}
