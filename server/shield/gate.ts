import { and, eq, lte } from 'drizzle-orm';

import type { TitleDetail } from '../../model/title.model.ts';
import type { Context } from '../context.ts';
import { standingsOf } from '../list/list.service.ts';
import { episodeStories, titleStories } from './story.tables.ts';

export interface EpisodeText {
  name: string | null;
  summary: string | null;
}

/** The names and summaries that a viewer may see, by episode number. */
export async function episodeTextsFor(
  ctx: Context,
  uid: string,
  titleId: string,
): Promise<Map<number, EpisodeText>> {
  const furthest = (await standingsOf(ctx.db, uid, [titleId])).get(titleId)?.furthest;
  if (!furthest) return new Map();
  const rows = await ctx.db
    .select()
    .from(episodeStories)
    .where(and(eq(episodeStories.titleId, titleId), lte(episodeStories.number, furthest)));
  return new Map(rows.map(({ number, name, summary }) => [number, { name, summary }]));
}

/** A sequel's synopsis is hidden until the entries before it are finished. */
export async function synopsisFor(
  ctx: Context,
  uid: string,
  titleId: string,
): Promise<Pick<TitleDetail, 'synopsis' | 'synopsisHidden'>> {
  const { requires } = ctx.catalog.current.placement(titleId);
  const standings = await standingsOf(ctx.db, uid, requires);
  if (requires.some((id) => standings.get(id)?.status !== 'completed'))
    return { synopsis: null, synopsisHidden: true };
  const [story] = await ctx.db.select().from(titleStories).where(eq(titleStories.titleId, titleId));
  return { synopsis: story?.synopsis ?? null, synopsisHidden: false };
}
