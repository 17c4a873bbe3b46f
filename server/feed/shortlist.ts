import { FEED_PAGE_SIZE } from '../../model/feed/feed.model.ts';
import type { CatalogTitle } from '../../model/titles/title.model.ts';
import type { Sources } from './cards.ts';
import { Page, type Admits, type PageRequest } from './page.ts';
import { poolOf } from './pool.ts';
import { likenessTo } from './ranking/likeness.ts';
import { matchFor } from './ranking/match.ts';
import { topOf } from './ranking/top.ts';

/** The shares of a page that are kept for regional trends, for recent titles and, at most, for picked favourites. */
const KEPT = { trending: 0.1, recent: 0.1, favourites: 0.5 };
const RECENT_YEARS = 6;
/** The share of a viewer's own first page that the slider's far end passes over, best known first. */
const OWN_MAINSTREAM = 0.78;

/** The slider passes over what everyone knows and, so that it also moves a narrow taste, what is best known in that. */
function firstRankFor({ viewer, model }: Sources, request: PageRequest, gems: number): number {
  if (gems === 0) return 0;
  const pool = poolOf(viewer.catalog);
  const { isFind } = new Page(viewer, { ...request, shown: [] });
  const usual = topOf(matchFor(viewer, model).chances, FEED_PAGE_SIZE, (rank) =>
    isFind(pool.candidates[rank]),
  );
  const passed = Math.floor(usual.length * OWN_MAINSTREAM * Math.sqrt(gems / 100));
  return Math.max(pool.firstRank(gems), (usual.sort((a, b) => a - b)[passed - 1] ?? -1) + 1);
}

/** Chooses the titles of one page of the feed. Every exclusion applies before the page is cut. */
export function shortlist(sources: Sources, request: PageRequest, gems: number): CatalogTitle[] {
  const { viewer, model, trend } = sources;
  const pool = poolOf(viewer.catalog);
  const match = matchFor(viewer, model);
  const page = new Page(viewer, request);
  const firstRank = firstRankFor(sources, request, gems);
  const isFind: Admits = (candidate) => candidate.rank >= firstRank && page.isFind(candidate);
  const places = (share: number): number => Math.floor(request.limit * share);

  const picks = Object.values(viewer.favourites).flat().length;
  const trending = [...trend.viewers.keys()].flatMap((titleId) => pool.byTitleId.get(titleId) ?? []);
  page.take(trending, isFind, picks + viewer.begunCount > 0 ? places(KEPT.trending) : Infinity);

  // The best of each kind have mostly earned their places anyway; where they have not, they still get them.
  const since = pool.scale.newestYear - RECENT_YEARS;
  const isRecent: Admits = (candidate) => (candidate.year ?? 0) >= since && isFind(candidate);
  page.takeBest(match.chances, isRecent, places(KEPT.recent));
  if (picks > 0) {
    const share = Math.min(KEPT.favourites, Math.max(KEPT.recent, picks / (picks + viewer.begunCount)));
    const isFavoured: Admits = (candidate) => match.favouritesIn(candidate) > 0 && isFind(candidate);
    page.takeBest(match.chances, isFavoured, places(share));
  }

  page.takeBest(match.chances, isFind);
  // Once the finds run out come the titles that the slider passed over, and remakes and spin-offs.
  page.takeBest(match.chances, page.isOpen);
  return page.titles;
}

/** The titles most like one, among those that the viewer may be offered. The most alike comes first. */
export function shortlistLike(
  title: CatalogTitle,
  { viewer, model }: Omit<Sources, 'trend'>,
  request: PageRequest,
): CatalogTitle[] {
  const { catalog } = viewer;
  const page = new Page(viewer, { ...request, shown: [title.id, ...(request.shown ?? [])] });
  page.takeBest(likenessTo(poolOf(catalog).described(title), catalog, model), page.isFind);
  return page.titles;
}
