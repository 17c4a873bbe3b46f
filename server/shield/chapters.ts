import { inArray } from 'drizzle-orm';

import { reachedChapters } from '../../model/paths/path-reach.util.ts';
import type { PathChapter, PathNode } from '../../model/paths/path.model.ts';
import type { ChapterLabel } from '../catalog/placement/written-path.ts';
import type { Context } from '../context.ts';
import type { Db } from '../db/database.ts';
import { chapterStories } from './chapter-story.tables.ts';
import { reachFor } from './gate.ts';

/** A string is a name that says no more than the catalogue's titles do. */
type Label = ChapterLabel | string;

export async function storeChapterNames(db: Db, pathId: string, names: string[]): Promise<void> {
  await db.insert(chapterStories).values({ pathId, names });
}

/** Every name, whatever the caller has seen. Only for the curators' editor. */
export async function unshieldedChapterNames(db: Db, labels: Label[]): Promise<string[]> {
  const pathIds = new Set(
    labels.flatMap((label) => (typeof label !== 'string' && 'pathId' in label ? label.pathId : [])),
  );
  const stories = pathIds.size
    ? await db
        .select()
        .from(chapterStories)
        .where(inArray(chapterStories.pathId, [...pathIds]))
    : [];
  const names = new Map(stories.map((story) => [story.pathId, story.names]));
  return labels.map((label) => {
    if (typeof label === 'string') return label;
    return 'shipped' in label ? label.shipped : (names.get(label.pathId)?.[label.index] ?? '');
  });
}

/** A path's chapters, each without its name until the viewer has got to it, unless the name `isPlain`. */
export async function shieldedChapters(
  ctx: Context,
  uid: string,
  chapters: readonly { id: string; label: Label }[],
  nodes: readonly PathNode[],
  isPlain: (name: string) => boolean,
): Promise<PathChapter[]> {
  const labels = chapters.map(({ label }) => label);
  const names = await unshieldedChapterNames(ctx.db, labels);
  const isStory = names.map((name, index) => typeof labels[index] !== 'string' && !isPlain(name));
  const titleIds = isStory.includes(true)
    ? nodes.flatMap(({ title, tellings }) => [title.id, ...tellings])
    : [];
  const reached = reachedChapters(nodes, await reachFor(ctx, uid, [...new Set(titleIds)]));
  return chapters.map(({ id }, index) => ({
    id,
    order: index + 1,
    name: !isStory[index] || reached.has(id) ? names[index] : null,
    curated: isStory[index],
  }));
}
