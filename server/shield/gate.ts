// The gate: every function here takes the viewer, and returns only story text that the viewer may see.
import { eq } from 'drizzle-orm';

import { isSynopsisOpen, reachOf, type ReachOf } from '../../model/shield/shield.util.ts';
import type { TitleDetail } from '../../model/titles/title.model.ts';
import type { Catalog } from '../catalog/catalog.ts';
import { orderFor } from '../catalog/story-orders.ts';
import type { Context } from '../context.ts';
import { standingsOf } from '../list/list.service.ts';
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

export const requirementsIn = (catalog: Catalog, titleId: string): readonly string[] =>
  catalog.placement(titleId).shieldedBy;

/** A synopsis is hidden until the titles whose story it may give away are finished. */
export async function synopsisFor(
  ctx: Context,
  uid: string,
  titleId: string,
): Promise<Pick<TitleDetail, 'synopsis' | 'synopsisHidden' | 'synopsisRequires'>> {
  const catalog = ctx.catalog.current;
  const { shieldedBy } = catalog.placement(titleId, await orderFor(ctx, uid, titleId));
  const tellings = shieldedBy.map((id) => [id, ...catalog.tellingsOf(id)]);
  const reach = await reachFor(ctx, uid, shieldedBy.length ? [titleId, ...tellings.flat()] : []);
  // The device gets the titles that this viewer goes by: the telling that they saw, and no extra that they dropped.
  const synopsisRequires = tellings
    .filter(
      ([id]) => !reach(id).isDropped || catalog.placement(id).isCore || catalog.placement(id).role !== 'main',
    )
    .map((ids) => ids.find((id) => reach(id).isFinished) ?? ids[0]);
  if (!isSynopsisOpen(titleId, synopsisRequires, reach))
    return { synopsis: null, synopsisHidden: true, synopsisRequires };
  const [story] = await ctx.db.select().from(titleStories).where(eq(titleStories.titleId, titleId));
  return { synopsis: story?.synopsis ?? null, synopsisHidden: false, synopsisRequires };
}
