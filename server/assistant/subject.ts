import { and, desc, eq } from 'drizzle-orm';

import { foldName } from '../../model/name-fold.util.ts';
import type { CatalogTitle } from '../../model/title.model.ts';
import type { Context } from '../context.ts';
import { entriesOf, standingsOf } from '../list/list.service.ts';
import { listEntries } from '../list/list.tables.ts';
import { titleNamedIn } from './named-title.ts';

/** The title last logged among those under way, of all or of the given ones. */
async function currentWatch(
  ctx: Context,
  uid: string,
  titleIds?: string[],
): Promise<CatalogTitle | undefined> {
  const [entry] = await ctx.db
    .select({ titleId: listEntries.titleId })
    .from(listEntries)
    .where(and(entriesOf(uid, titleIds), eq(listEntries.status, 'watching')))
    .orderBy(desc(listEntries.updatedAt))
    .limit(1);
  return entry && ctx.catalog.current.find(entry.titleId);
}

/** The title that a message is about: the one it names, else the open one, else the current watch. */
export async function subjectOf(
  ctx: Context,
  uid: string,
  message: string,
  open: CatalogTitle | undefined,
): Promise<CatalogTitle | undefined> {
  const catalog = ctx.catalog.current;
  const named = titleNamedIn(catalog, message);
  if (!named) return open ?? currentWatch(ctx, uid);
  // A series often bears its hero's name, and so do its sequels.
  if (open && [open.name, open.originalName].some((name) => foldName(name).includes(named.name))) return open;

  // Someone in a third season calls it by the name of the first.
  const { id } = named.title;
  if ((await standingsOf(ctx.db, uid, [id])).get(id)?.status !== 'completed') return named.title;
  const members = catalog.franchise(catalog.placement(id).franchiseId).map((member) => member.id);
  return (await currentWatch(ctx, uid, members)) ?? named.title;
}
