// The gate: every function here takes the viewer, and returns only story text that the viewer may see.
import { eq } from 'drizzle-orm';

import type { Checkpoint } from '../../model/shield/shield.model.ts';
import {
  hasReached,
  isSynopsisOpen,
  reachOf,
  synopsisRequirements,
  type ReachOf,
} from '../../model/shield/shield.util.ts';
import type { TitleDetail } from '../../model/titles/title.model.ts';
import type { Catalog } from '../catalog/catalog.ts';
import type { Context } from '../context.ts';
import { standingsOf } from '../list/list.service.ts';
import { oncePer } from '../memo.ts';
import { episodeStoriesOf } from './story-store.ts';
import { titleStories } from './story.tables.ts';

export interface EpisodeText {
  name: string | null;
  summary: string | null;
}

/** How far a viewer has been in the given titles. Any other title counts as not begun. */
export async function reachFor(ctx: Context, uid: string, titleIds: readonly string[]): Promise<ReachOf> {
  const standings = await standingsOf(ctx.db, uid, titleIds);
  return (id) => reachOf(standings.get(id), ctx.catalog.current.find(id)?.episodeCount ?? null);
}

/** The names and summaries that a viewer may see, by episode number. */
export async function episodeTextsFor(
  ctx: Context,
  uid: string,
  titleId: string,
): Promise<Map<number, Readonly<EpisodeText>>> {
  const { furthest } = (await reachFor(ctx, uid, [titleId]))(titleId);
  if (!furthest) return new Map();
  const rows = await episodeStoriesOf(ctx.db, ctx.catalog.current, titleId);
  return new Map(rows.filter(({ number }) => number <= furthest).map((row) => [row.number, row]));
}

const knownRequirements = oncePer((_: Catalog) => new Map<string, string[]>());

export function requirementsIn(catalog: Catalog, titleId: string): string[] {
  const known = knownRequirements(catalog);
  if (!known.has(titleId)) {
    const franchise = catalog.franchise(catalog.placement(titleId).franchiseId);
    known.set(
      titleId,
      synopsisRequirements(catalog.title(titleId), franchise, (id) => catalog.placement(id)),
    );
  }
  return known.get(titleId)!;
}

/** A synopsis is hidden until the titles whose story it may give away are finished. */
export async function synopsisFor(
  ctx: Context,
  uid: string,
  titleId: string,
): Promise<Pick<TitleDetail, 'synopsis' | 'synopsisHidden' | 'synopsisRequires'>> {
  const synopsisRequires = requirementsIn(ctx.catalog.current, titleId);
  const reach = await reachFor(ctx, uid, synopsisRequires.length ? [titleId, ...synopsisRequires] : []);
  if (!isSynopsisOpen(titleId, synopsisRequires, reach))
    return { synopsis: null, synopsisHidden: true, synopsisRequires };
  const [story] = await ctx.db.select().from(titleStories).where(eq(titleStories.titleId, titleId));
  return { synopsis: story?.synopsis ?? null, synopsisHidden: false, synopsisRequires };
}

/** Each chapter's name, or null until the viewer has reached the required steps that come before it. */
export async function chapterNamesFor(
  ctx: Context,
  uid: string,
  chapters: readonly { name: string; opensAfter: readonly Checkpoint[] }[],
): Promise<(string | null)[]> {
  const titleIds = new Set(chapters.flatMap(({ opensAfter }) => opensAfter.map(({ titleId }) => titleId)));
  const reach = await reachFor(ctx, uid, [...titleIds]);
  return chapters.map(({ name, opensAfter }) => (hasReached(opensAfter, reach) ? name : null));
}
