import {
  FEED_PAGE_SIZE,
  MAX_CURSOR_LENGTH,
  type FeedPage,
  type FeedQuery,
} from '../../model/feed/feed.model.ts';
import type { CatalogTitle } from '../../model/titles/title.model.ts';
import { titleIdOf } from '../../model/titles/title.util.ts';
import type { Context } from '../context.ts';
import type { Viewer } from '../profile/profile.tables.ts';
import { watchLinksFor } from '../watch/watch.service.ts';
import { recommend } from './feed.service.ts';
import { fitsFilters } from './filters.util.ts';

/**
 * The cursor lists the titles shown so far. So no card comes twice, even when the viewer rates
 * something between two pages, or the next page is asked of another server.
 */
export async function feedPage(ctx: Context, viewer: Viewer, query: FeedQuery): Promise<FeedPage> {
  const [catalog, now] = [ctx.catalog.current, ctx.now()];
  const linksOf = query.services && (await watchLinksFor(ctx, viewer));
  const accept = (title: CatalogTitle): boolean =>
    fitsFilters(title, query, now) && (!linksOf || linksOf(title).some(({ owned }) => owned));
  const earlier = query.after?.split('.') ?? [];
  const shown = earlier.map((code) => titleIdOf(parseInt(code, 36)));
  const items = await recommend(ctx, viewer, { gems: query.gems, accept, shown });

  const codes = items.flatMap(({ title }) => catalog.find(title.id)?.malId.toString(36) ?? []);
  const next = [...earlier, ...codes].join('.');
  return { items, next: items.length === FEED_PAGE_SIZE && next.length <= MAX_CURSOR_LENGTH ? next : null };
}
