import { inArray } from 'drizzle-orm';
import { nanoid } from 'nanoid';

import { pathProblem } from '../../model/paths/path-edit.util.ts';
import type { PathDraft, PathEdit } from '../../model/paths/path.model.ts';
import { summarize } from '../../model/titles/title.util.ts';
import { announceChange } from '../catalog/announce-change.ts';
import { curatedPaths, type CuratedPath } from '../catalog/curated-paths.tables.ts';
import type { Context } from '../context.ts';
import type { Db } from '../db/database.ts';
import { inTurn } from '../db/locks.ts';
import { Refusal } from '../http/refusal.ts';
import { storeChapterNames, unshieldedChapterNames } from '../shield/chapters.ts';
import { plainChapterName } from './chapter-names.util.ts';
import { franchiseOf, layOutPath, type Franchise } from './path-layout.ts';

const revisionOf = (saves: readonly CuratedPath[]): string =>
  saves
    .map(({ id }) => id)
    .sort()
    .join() || 'automatic';

export async function readDraft(ctx: Context, titleId: string): Promise<PathDraft> {
  // A save must name the latest revision, which another server may have made a moment ago.
  await ctx.catalog.refresh();
  const catalog = ctx.catalog.current;
  const { head, entry, chapters, episodes } = await layOutPath(ctx, catalog, titleId, 'release');
  const labels = chapters.map(
    ({ label, steps }) => label ?? plainChapterName(steps, entry, (id) => catalog.title(id)),
  );
  const names = await unshieldedChapterNames(ctx.db, labels);
  return {
    ...head,
    revision: revisionOf(catalog.writtenPath(head.franchiseId)?.saves ?? []),
    chapters: chapters.map(({ steps }, index) => ({ name: names[index], steps })),
    titles: [...episodes.keys()].map((id) => summarize(catalog.title(id))),
  };
}

function deletePaths(db: Db, { members }: Franchise): Promise<CuratedPath[]> {
  const titleIds = members.map(({ id }) => id);
  return db.delete(curatedPaths).where(inArray(curatedPaths.anchorId, titleIds)).returning();
}

export async function savePath(
  ctx: Context,
  titleId: string,
  { revision, chapters }: PathEdit,
): Promise<void> {
  const catalog = ctx.catalog.current;
  const franchise = franchiseOf(catalog, titleId);
  const problem = pathProblem(chapters, (id) => catalog.find(id));
  if (problem) throw new Refusal(400, 'bad_path', problem);

  await inTurn(ctx.db, 'paths', async (tx) => {
    // An automatic path has no row to lock.
    if (revisionOf(await deletePaths(tx, franchise)) !== revision)
      throw new Refusal(409, 'path_changed', 'Another curator has changed this path since you opened it.');
    const id = nanoid();
    await tx.insert(curatedPaths).values({
      id,
      anchorId: franchise.entry.id,
      chapters: chapters.map(({ steps }) => steps),
      consideredIds: franchise.members.map((title) => title.id),
    });
    const names = chapters.map(({ name }) => name);
    await storeChapterNames(tx, id, names);
    await announceChange(tx);
  });
}

export async function resetPath(ctx: Context, titleId: string): Promise<void> {
  const franchise = franchiseOf(ctx.catalog.current, titleId);
  await inTurn(ctx.db, 'paths', async (tx) => {
    if ((await deletePaths(tx, franchise)).length) await announceChange(tx);
  });
}
