import { isSuggestible } from '../catalog/exclusions.util.ts';
import { TRAIT_FACTORS } from '../../model/feed/feed.model.ts';
import { traitsOf } from './taste.util.ts';
import type { CatalogTitle } from '../../model/titles/title.model.ts';
import { oncePer } from '../memo.ts';
import { coWatchOf, type CoWatchRanking } from './co-watch-ranking.ts';
import type { CoWatchModel } from './co-watch/model.ts';
import { rankByContent } from './content-ranking.ts';
import { poolOf, type Candidate } from './pool.ts';
import type { Trend } from './trends.ts';
import type { ViewerTaste } from './viewer-taste.ts';
import { worldsOf } from './worlds.ts';

/** The most of a page that regional trends, and picked favourites, take from the co-watch model. */
const TREND_SHARE = 0.1;
const FAVOURITES_SHARE = 0.5;

export interface ShortlistRequest {
  viewer: ViewerTaste;
  model: CoWatchModel | undefined;
  trend: Trend;
  now: Date;
  gems: number;
  limit: number;
  accept?: (title: CatalogTitle) => boolean;
  /** Titles on earlier pages. */
  shown?: string[];
}

interface Covered {
  franchises: Set<string>;
  worlds: Set<number>;
}

function coveredBy({ catalog }: ViewerTaste, titleIds: string[]): Covered {
  const known = titleIds.filter((titleId) => catalog.find(titleId));
  return {
    franchises: new Set(known.map((titleId) => catalog.placement(titleId).franchiseId)),
    worlds: new Set(known.map((titleId) => worldsOf(catalog).of.get(titleId)!)),
  };
}

const begunBy = oncePer((viewer: ViewerTaste) => {
  const begun = viewer.entries.filter(({ status }) => status !== 'planned');
  return coveredBy(
    viewer,
    begun.map(({ title }) => title.id),
  );
});

/** The content ranking's own page holds what the co-watch model is blind to: unseen titles, and favourites. */
function beyondCoWatch(page: Candidate[], viewer: ViewerTaste, coWatch: CoWatchRanking): Candidate[] {
  const picks = Object.values(viewer.favourites).flat().length;
  const share = picks && Math.min(FAVOURITES_SHARE, picks / (picks + coWatch.evidence(viewer)));
  const favoured = page.filter(({ title }) =>
    TRAIT_FACTORS.some((factor) =>
      traitsOf(title)[factor].some((name) => viewer.favourites[factor].includes(name)),
    ),
  );
  return [
    ...page.filter((candidate) => !coWatch.knows(candidate)),
    ...favoured.slice(0, Math.ceil(page.length * share)),
  ];
}

/** Chooses the titles of one page. Every exclusion applies before the page is cut. */
export function shortlist(request: ShortlistRequest): CatalogTitle[] {
  const { viewer, model, trend, now, limit, accept } = request;
  const pool = poolOf(viewer.catalog);
  const firstRank = pool.firstRank(request.gems);
  const begun = begunBy(viewer);
  const offered = coveredBy(viewer, request.shown ?? []);

  const isOpen = ({ title, placement }: Candidate): boolean =>
    !begun.franchises.has(placement.franchiseId) &&
    !offered.franchises.has(placement.franchiseId) &&
    isSuggestible(title, placement, viewer.history, now) &&
    (accept?.(title) ?? true);
  const isFind = (candidate: Candidate): boolean =>
    candidate.rank >= firstRank &&
    !begun.worlds.has(candidate.world) &&
    !offered.worlds.has(candidate.world) &&
    isOpen(candidate);

  const page: CatalogTitle[] = [];
  const take = (candidates: Candidate[], admits = isFind): void => {
    for (const candidate of candidates) {
      if (page.length === limit) return;
      if (!admits(candidate)) continue;
      page.push(candidate.title);
      offered.franchises.add(candidate.placement.franchiseId);
      offered.worlds.add(candidate.world);
    }
  };

  const hasTaste = begun.worlds.size > 0 || Object.values(viewer.favourites).flat().length > 0;
  const trending = [...trend.viewers.keys()].flatMap((titleId) => pool.byTitleId.get(titleId) ?? []);
  take(trending.filter(isFind).slice(0, hasTaste ? limit * TREND_SHARE : limit));

  const byContent = rankByContent(viewer, isFind);
  if (model) {
    const coWatch = coWatchOf(model, viewer.catalog);
    take(beyondCoWatch(byContent.slice(0, limit), viewer, coWatch));
    take(coWatch.rank(viewer, isFind));
  }
  take(byContent);
  // Once the finds run out come the titles that the slider passed over, and remakes and spin-offs.
  if (page.length < limit) take(rankByContent(viewer, isOpen), isOpen);
  return page;
}
