import { inArray } from 'drizzle-orm';

import type { Checkpoint } from '../../model/shield/shield.model.ts';
import type { Context } from '../context.ts';
import type { Db } from '../db/database.ts';
import { chapterStories } from './chapter-story.tables.ts';
import { chapterNamesFor } from './gate.ts';

/** A name that says no more than the catalogue's titles do, or where to find a curator's. */
export type ChapterLabel = string | { pathId: string; index: number };

export async function storeChapterNames(db: Db, pathId: string, names: string[]): Promise<void> {
  await db.insert(chapterStories).values({ pathId, names });
}

/** Every name, whatever the caller has seen. Only for the curators' editor. */
export async function unshieldedChapterNames(db: Db, labels: ChapterLabel[]): Promise<string[]> {
  const pathIds = new Set(labels.flatMap((label) => (typeof label === 'string' ? [] : label.pathId)));
  const stories = pathIds.size
    ? await db
        .select()
        .from(chapterStories)
        .where(inArray(chapterStories.pathId, [...pathIds]))
    : [];
  const names = new Map(stories.map((story) => [story.pathId, story.names]));
  return labels.map((label) =>
    typeof label === 'string' ? label : (names.get(label.pathId)?.[label.index] ?? ''),
  );
}

/** The names that a viewer may see; null for the others. */
export async function shieldedChapterNames(
  ctx: Context,
  uid: string,
  chapters: { label: ChapterLabel; opensAfter: Checkpoint[] }[],
): Promise<(string | null)[]> {
  const labels = chapters.map(({ label }) => label);
  const names = await unshieldedChapterNames(ctx.db, labels);
  const named = chapters.map(({ opensAfter }, index) => ({ name: names[index], opensAfter }));
  return chapterNamesFor(ctx, uid, named);
}
