import { FEED_PAGE_SIZE, type Card } from '../../model/feed/feed.model.ts';
import type { CatalogTitle } from '../../model/titles/title.model.ts';
import type { Context } from '../context.ts';
import type { Viewer } from '../profile/profile.tables.ts';
import { cardFor } from './cards.ts';
import { currentModel } from './model-store.ts';
import { shortlist } from './shortlist.ts';
import { trendOf } from './trends.ts';
import { viewerTasteOf } from './viewer-taste.ts';

export interface RecommendOptions {
  /** 0 to 100; the viewer's saved slider if left out. */
  gems?: number;
  limit?: number;
  /** A further filter, applied before the page is cut. */
  accept?: (title: CatalogTitle) => boolean;
  /** Ids of titles already offered. */
  shown?: string[];
}

/** The viewer's best unseen franchises, each at its entry to start with, in order of score. */
export async function recommend(
  ctx: Context,
  viewer: Viewer,
  options: RecommendOptions = {},
): Promise<Card[]> {
  const { gems = viewer.gemsBias, limit = FEED_PAGE_SIZE, accept, shown } = options;
  const [taste, model, trend] = await Promise.all([
    viewerTasteOf(ctx, viewer),
    currentModel(ctx),
    trendOf(ctx, viewer.region),
  ]);
  return shortlist({ viewer: taste, model, trend, now: ctx.now(), gems, limit, accept, shown })
    .map((title) => cardFor(title, taste, trend, gems))
    .sort((a, b) => b.score - a.score);
}
