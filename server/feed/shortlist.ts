import { FEED_PAGE_SIZE } from '../../model/feed/feed.model.ts';
import type { CatalogTitle } from '../../model/titles/title.model.ts';
import type { Sources } from './cards.ts';
import { Page, type Admits, type PageRequest } from './page.ts';
import { poolOf, type Candidate } from './pool.ts';
import { likenessTo } from './ranking/likeness.ts';
import { matchFor } from './ranking/match.ts';

/** The shares of a page that are kept for regional trends, for recent titles and, at most, for picked favourites. */
const KEPT = { trending: 0.1, recent: 0.1, favourites: 0.5 };
const RECENT_YEARS = 6;
/** The share of a viewer's own first page that the slider's far end passes over, best known first. */
const OWN_MAINSTREAM = 0.78;

/** One page, without the candidates before `firstRank` for as long as there are others. */
function pageFrom(firstRank: number, sources: Sources, request: PageRequest): Candidate[] {
  const { viewer, model, trend } = sources;
  const pool = poolOf(viewer.catalog);
  const match = matchFor(viewer, model);
  const page = new Page(viewer, request);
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
  return page.candidates;
}

/** The slider passes over what everyone knows and, so that it also moves a narrow taste, the best known in that. */
function firstRankAt(gems: number, sources: Sources, request: PageRequest): number {
  if (gems === 0) return 0;
  const usual = pageFrom(0, sources, { ...request, limit: FEED_PAGE_SIZE, shown: [] });
  const ranks = usual.map(({ rank }) => rank).sort((a, b) => a - b);
  const passed = Math.floor(ranks.length * OWN_MAINSTREAM * Math.sqrt(gems / 100));
  return Math.max(poolOf(sources.viewer.catalog).firstRank(gems), (ranks[passed - 1] ?? -1) + 1);
}

/** Chooses the titles of one page of the feed. Every exclusion applies before the page is cut. */
export function shortlist(sources: Sources, request: PageRequest, gems: number): CatalogTitle[] {
  return pageFrom(firstRankAt(gems, sources, request), sources, request).map(({ title }) => title);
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
  return page.candidates.map((candidate) => candidate.title);
}
