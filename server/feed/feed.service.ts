import { FEED_PAGE_SIZE, type Card, type SimilarList } from '../../model/feed/feed.model.ts';
import type { CatalogTitle } from '../../model/titles/title.model.ts';
import { summarize } from '../../model/titles/title.util.ts';
import type { Context } from '../context.ts';
import type { Viewer } from '../profile/profile.tables.ts';
import { premisesOf } from '../shield/premises.ts';
import { cardFor, type Sources } from './cards.ts';
import { currentModel } from './model-store.ts';
import type { PageRequest } from './page.ts';
import { readyMatchFor } from './ranking/match.ts';
import { pairGraphOf } from './ranking/pair-graph.ts';
import { shortlist, shortlistLike } from './shortlist.ts';
import { shortlistOfSeason } from './this-season.ts';
import { trendOf } from './trends.ts';
import { viewerTasteOf } from './viewer-taste.ts';
import { worldsOf } from './worlds.ts';

const ROW_SIZE = 12;

export interface RecommendOptions extends Partial<Omit<PageRequest, 'now'>> {
  /** 0 to 100; the viewer's saved slider if left out. */
  gems?: number;
}

export async function sourcesFor(ctx: Context, profile: Viewer): Promise<Sources> {
  const [viewer, model, trend] = await Promise.all([
    viewerTasteOf(ctx, profile),
    currentModel(ctx),
    trendOf(ctx, profile.region),
  ]);
  return { viewer, model, trend };
}

/** The viewer's excluded genres hold for every suggestion. */
function requestOf(ctx: Context, { excludedGenres }: Viewer, options: RecommendOptions): PageRequest {
  const { limit = FEED_PAGE_SIZE, shown, among } = options;
  const excluded = new Set(excludedGenres);
  const accept = (title: CatalogTitle): boolean =>
    (options.accept?.(title) ?? true) && !title.genres.some((genre) => excluded.has(genre));
  return { now: ctx.now(), limit, shown, among, accept };
}

async function cardsFor(
  ctx: Context,
  titles: CatalogTitle[],
  sources: Sources,
  gems: number,
): Promise<Card[]> {
  const titleIds = titles.map(({ id }) => id);
  ctx.catalog.want('offered', titleIds);
  const premises = await premisesOf(ctx.db, sources.viewer.catalog, titleIds);
  return titles.map((title, place) => ({ ...cardFor(title, sources, gems), premise: premises[place] }));
}

/** The viewer's best unseen franchises, each at its entry to start with, in order of score. */
export async function recommend(
  ctx: Context,
  viewer: Viewer,
  options: RecommendOptions = {},
): Promise<Card[]> {
  const { gems = viewer.gemsBias } = options;
  const sources = await sourcesFor(ctx, viewer);
  await readyMatchFor(sources.viewer, sources.model);
  const titles = shortlist(sources, requestOf(ctx, viewer, options), gems);
  return (await cardsFor(ctx, titles, sources, gems)).sort((a, b) => b.score - a.score);
}

/** As `recommend`, but the franchises most like one title, the most alike first. */
export async function recommendLike(
  ctx: Context,
  viewer: Viewer,
  titleId: string,
  options: Omit<RecommendOptions, 'gems'> = {},
): Promise<Card[]> {
  const sources = await sourcesFor(ctx, viewer);
  const title = sources.viewer.catalog.title(titleId);
  return cardsFor(ctx, shortlistLike(title, sources, requestOf(ctx, viewer, options)), sources, 0);
}

export async function moreLikeThis(ctx: Context, viewer: Viewer, titleId: string): Promise<SimilarList> {
  const sources = await sourcesFor(ctx, viewer);
  const { catalog } = sources.viewer;
  const titles = shortlistLike(catalog.title(titleId), sources, requestOf(ctx, viewer, { limit: ROW_SIZE }));
  const worlds = worldsOf(catalog).of;
  const links = pairGraphOf(catalog).linksOf(worlds.get(titleId)!);
  const fansOf = (id: string): number | null =>
    links.find(({ world }) => world === worlds.get(id))?.votes || null;
  return { items: titles.map((title) => ({ title: summarize(title), fans: fansOf(title.id) })) };
}

export async function newThisSeason(ctx: Context, viewer: Viewer): Promise<Card[]> {
  const sources = await sourcesFor(ctx, viewer);
  await readyMatchFor(sources.viewer, sources.model);
  return cardsFor(ctx, shortlistOfSeason(sources, requestOf(ctx, viewer, { limit: ROW_SIZE })), sources, 0);
}

/** Returns the function that says how well any title suits the viewer: the higher, the better. */
export async function matchScorer(ctx: Context, viewer: Viewer): Promise<(title: CatalogTitle) => number> {
  const [taste, model] = await Promise.all([viewerTasteOf(ctx, viewer), currentModel(ctx)]);
  const match = await readyMatchFor(taste, model);
  // The caller may hold another snapshot of the catalogue than the ranking does.
  return ({ id }) => {
    const title = taste.catalog.find(id);
    return title ? match.of(title) : 0;
  };
}
