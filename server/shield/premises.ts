import { sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';

import type { Catalog } from '../catalog/catalog.ts';
import { isAnyOf } from '../db/any-of.ts';
import type { Db } from '../db/database.ts';
import { oncePer } from '../memo.ts';
import { requirementsIn } from './gate.ts';
import { titleStories } from './story.tables.ts';

const LENGTH = { least: 50, most: 140 };
/** After a whole word, so that "Dr." and "Monkey D. Luffy" end nothing. */
const SENTENCE_END = /(?<=[\p{Ll}\d]{3}["”)]?[.!?]["”)]?)\s/gu;

/** The opening of a synopsis: its first sentences that make a line, or else a line's worth of words. */
export function premiseOf(synopsis: string): string {
  const text = `${synopsis.replace(/\s+/g, ' ').trim()} `;
  const opening = text.slice(0, LENGTH.most + 1);
  const end = [...opening.matchAll(SENTENCE_END)].find(({ index }) => index >= LENGTH.least);
  if (end || opening === text) return opening.slice(0, end?.index).trim();
  const words = opening.slice(0, LENGTH.most - 1).replace(/[\s,;:—–-]+\S*$/, '');
  return `${words.isWellFormed() ? words : words.slice(0, -1)}…`;
}

const knownPremises = oncePer((_: Catalog) => new LRUCache<string, string>({ max: 5000 }));

/** A premise for each title whose synopsis is open to everyone, and null for any other. */
export async function premisesOf(db: Db, catalog: Catalog, titleIds: string[]): Promise<(string | null)[]> {
  const known = knownPremises(catalog);
  const unread = titleIds.filter((id) => known.get(id) === undefined && !requirementsIn(catalog, id).length);
  if (unread.length > 0) {
    const rows = await db
      .select({
        id: titleStories.titleId,
        opening: sql<string>`left(${titleStories.synopsis}, ${2 * LENGTH.most})`,
      })
      .from(titleStories)
      .where(isAnyOf(titleStories.titleId, unread));
    for (const id of unread) known.set(id, premiseOf(rows.find((row) => row.id === id)?.opening ?? ''));
  }
  return titleIds.map((id) => known.get(id) || null);
}
