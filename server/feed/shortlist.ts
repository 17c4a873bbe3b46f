import { isSuggestible } from '../../model/exclusions.util.ts';
import type { CatalogTitle } from '../../model/title.model.ts';
import { rankByContent } from './content-ranking.ts';
import { poolOf, type Candidate } from './pool.ts';
import type { Trend } from './trends.ts';
import type { ViewerTaste } from './viewer-taste.ts';
import { worldsOf } from './worlds.ts';

export interface ShortlistRequest {
  viewer: ViewerTaste;
  trend: Trend;
  now: Date;
  gems: number;
  limit: number;
  accept?: (title: CatalogTitle) => boolean;
  /** Titles on earlier pages. */
  shown?: string[];
}

/** Chooses the titles of one page. Every exclusion applies before the page is cut. */
export function shortlist({
  viewer,
  now,
  gems,
  limit,
  accept,
  shown = [],
}: ShortlistRequest): CatalogTitle[] {
  const pool = poolOf(viewer.catalog);
  const begun = viewer.entries.filter(({ status }) => status !== 'planned').map(({ title }) => title.id);
  const taken = new Set([...begun, ...shown].map((id) => viewer.catalog.placements.get(id)?.franchiseId));
  const known = new Set([...begun, ...shown].map((id) => worldsOf(viewer.catalog).of.get(id)));
  const isOpen = ({ title, placement }: Candidate): boolean =>
    !taken.has(placement.franchiseId) &&
    isSuggestible(title, placement, viewer.history, now) &&
    (accept?.(title) ?? true);
  const page: CatalogTitle[] = [];
  const fill = (admits: (candidate: Candidate) => boolean): void => {
    if (page.length === limit) return;
    for (const candidate of rankByContent(viewer, admits)) {
      if (page.length === limit || !admits(candidate)) continue;
      page.push(candidate.title);
      taken.add(candidate.placement.franchiseId);
      known.add(candidate.world);
    }
  };
  fill(
    (candidate) => candidate.rank >= pool.firstRank(gems) && !known.has(candidate.world) && isOpen(candidate),
  );
  fill(isOpen);
  return page;
}
