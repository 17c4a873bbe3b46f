import { isSeen } from '../../model/browse/seen.util.ts';
import type { BrowsePage, BrowseQuery } from '../../model/browse/browse.model.ts';
import type { CatalogTitle } from '../../model/titles/title.model.ts';
import { summarize } from '../../model/titles/title.util.ts';
import { isSuggestible } from '../catalog/exclusions.util.ts';
import type { Context } from '../context.ts';
import { matchScorer } from '../feed/feed.service.ts';
import { viewerTasteOf, type ViewerTaste } from '../feed/viewer-taste.ts';
import type { Viewer } from '../profile/profile.tables.ts';
import { browseIndexOf } from './browse-index.ts';

const PAGE_SIZE = 30;
/** Match orders the best-known titles first and then the next so many, so a page's cost has a bound. */
const BLOCK_SIZE = 480;
/** A title that has yet to air is as good a match as any. */
const ONCE_ALL_HAVE_AIRED = new Date('9999-12-31');

/** Best first; last come what the viewer gave up on and sequels that they have not reached. */
function byMatch(
  titles: CatalogTitle[],
  { catalog, history }: ViewerTaste,
  scoreOf: (title: CatalogTitle) => number,
): CatalogTitle[] {
  const isWithinReach = (title: CatalogTitle): boolean => {
    const status = history.statuses.get(title.id);
    if (isSeen(status)) return status !== 'dropped';
    return isSuggestible(title, catalog.placement(title.id), history, ONCE_ALL_HAVE_AIRED);
  };
  return titles
    .map((title) => ({ title, reach: Number(isWithinReach(title)), score: scoreOf(title) }))
    .sort((a, b) => b.reach - a.reach || b.score - a.score)
    .map(({ title }) => title);
}

/** `next` counts hidden titles too, so listing a title shifts no later page. */
export async function browsePage(ctx: Context, viewer: Viewer, query: BrowseQuery): Promise<BrowsePage> {
  const { order, hideSeen, after } = query;
  const taste = order === 'match' || hideSeen ? await viewerTasteOf(ctx, viewer) : null;
  const scoreOf = order === 'match' ? await matchScorer(ctx, viewer) : null;
  const found = browseIndexOf(
    taste?.catalog ?? ctx.catalog.current,
    order === 'score' ? order : 'members',
  ).find(query);

  const titles: CatalogTitle[] = [];
  let place = after;
  while (place < found.length && titles.length < PAGE_SIZE) {
    const start = place - (place % BLOCK_SIZE);
    const block = found.slice(start, start + BLOCK_SIZE);
    for (const title of (taste && scoreOf ? byMatch(block, taste, scoreOf) : block).slice(place - start)) {
      if (titles.length === PAGE_SIZE) break;
      if (!hideSeen || !isSeen(taste?.history.statuses.get(title.id))) titles.push(title);
      place++;
    }
  }
  return {
    items: titles.map((title) => ({ title: summarize(title), communityScore: title.score })),
    total: found.length,
    next: place < found.length ? place : null,
  };
}
