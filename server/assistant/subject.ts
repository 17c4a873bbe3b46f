import { and, desc, eq, sql } from 'drizzle-orm';

import { foldName } from '../../model/titles/name-fold.util.ts';
import type { CatalogTitle } from '../../model/titles/title.model.ts';
import { releaseOf } from '../../model/titles/title.util.ts';
import type { Catalog } from '../catalog/catalog.ts';
import type { Context } from '../context.ts';
import { entriesOf, standingsOf } from '../list/list.service.ts';
import { listEntries } from '../list/list.tables.ts';
import type { Named } from './named-title.ts';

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
    // A rating makes a title Watching and moves its time, but is no watching.
    .orderBy(
      sql`${listEntries.loggedAt} desc nulls last`,
      desc(sql`${listEntries.progress} > 0`),
      desc(listEntries.updatedAt),
    )
    .limit(1);
  return entry && ctx.catalog.current.find(entry.titleId);
}

const SEASON = /\b(?:season |s)(\d{1,2})(?!\d)|\b(\d{1,2})(?:st|nd|rd|th) season\b/i;

function seasonIn(text: string): number | undefined {
  const match = SEASON.exec(text);
  return match ? Number(match[1] ?? match[2]) : undefined;
}

/** The series that is called that season, else the one at that place from the entry to start with. */
function seasonOf(catalog: Catalog, { id }: CatalogTitle, season: number): CatalogTitle | undefined {
  const series = catalog
    .franchise(catalog.placement(id).franchiseId)
    .filter((title) => title.format === 'tv' && catalog.placement(title.id).role === 'main')
    .sort((a, b) => (releaseOf(a) < releaseOf(b) ? -1 : 1));
  const called = series.find(({ name, originalName }) => seasonIn(`${name} ${originalName}`) === season);
  const first = Math.max(
    0,
    series.findIndex((title) => catalog.placement(title.id).isEntry),
  );
  return called ?? series[first + season - 1];
}

/**
 * The title that a message is about: the one it names, else the open one, else the current watch.
 * Undefined if there is none, or if the message asks for a season that its franchise lacks.
 */
export async function subjectOf(
  ctx: Context,
  uid: string,
  message: string,
  named: Named | undefined,
  open: CatalogTitle | undefined,
): Promise<CatalogTitle | undefined> {
  const catalog = ctx.catalog.current;
  const title = named?.title ?? open ?? (await currentWatch(ctx, uid));
  const season = seasonIn(named?.rest ?? message);
  if (title && season) return seasonOf(catalog, title, season);
  if (!named?.title) return title;

  // A series often bears its hero's name, and so do its sequels.
  const bearsName = (name: string): boolean => ` ${foldName(name)} `.includes(` ${foldName(named.name)} `);
  if (open && [open.name, open.originalName].some(bearsName)) return open;

  // Someone in a third season calls it by the name of the first.
  const { id } = named.title;
  const { franchiseId, isEntry } = catalog.placement(id);
  if (!isEntry || (await standingsOf(ctx.db, uid, [id])).get(id)?.status === 'watching') return title;
  const sequels = catalog
    .franchise(franchiseId)
    .filter((member) => catalog.placement(member.id).requires.includes(id));
  return (
    (await currentWatch(
      ctx,
      uid,
      sequels.map((sequel) => sequel.id),
    )) ?? title
  );
}
