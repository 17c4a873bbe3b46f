import type { CatalogTitle } from '../../model/titles/title.model.ts';
import { isSuggestible } from '../catalog/exclusions.util.ts';
import { poolOf, type Candidate } from './pool.ts';
import { topOf } from './ranking/top.ts';
import type { ViewerTaste } from './viewer-taste.ts';
import { worldsOf } from './worlds.ts';

export type Admits = (candidate: Candidate) => boolean;

export interface PageRequest {
  now: Date;
  limit: number;
  /** A further filter, applied before the page is cut. */
  accept?: (title: CatalogTitle) => boolean;
  /** The ids of the only titles that `accept` can pass, which spares a look at the others. */
  among?: readonly string[];
  /** Ids of titles already offered. */
  shown?: string[];
}

/** One page of suggestions as it is filled. No franchise gets onto it twice, or against an exclusion. */
export class Page {
  readonly candidates: Candidate[] = [];
  readonly #viewer: ViewerTaste;
  readonly #request: PageRequest;
  readonly #franchises = new Set<string>();
  readonly #worlds = new Set<number>();
  readonly #ranks?: Set<number>;

  constructor(viewer: ViewerTaste, request: PageRequest) {
    this.#viewer = viewer;
    this.#request = request;
    const { byTitleId } = poolOf(viewer.catalog);
    this.#ranks = request.among && new Set(request.among.flatMap((id) => byTitleId.get(id)?.rank ?? []));
    for (const titleId of request.shown ?? []) if (viewer.catalog.find(titleId)) this.#cover(titleId);
  }

  #cover(titleId: string): void {
    const { catalog } = this.#viewer;
    this.#franchises.add(catalog.placement(titleId).franchiseId);
    this.#worlds.add(worldsOf(catalog).of.get(titleId)!);
  }

  /** Whether the viewer may be offered it at all. */
  readonly isOpen: Admits = (candidate) => this.#isAccepted(candidate) && this.#isAllowed(candidate);

  /** Asked first, since a narrow request turns nearly all away. */
  #isAccepted({ title }: Candidate): boolean {
    return this.#request.accept?.(title) ?? true;
  }

  #isAllowed({ title, placement, world }: Candidate): boolean {
    const { catalog, history, opinions } = this.#viewer;
    const isBegun = ({ id }: CatalogTitle): boolean => (history.statuses.get(id) ?? 'planned') !== 'planned';
    return (
      !this.#franchises.has(placement.franchiseId) &&
      isSuggestible(title, placement, history, this.#request.now) &&
      !(opinions.has(world) && catalog.franchise(placement.franchiseId).some(isBegun))
    );
  }

  /** Whether it is also no remake or spin-off of what the viewer knows, or was just offered. */
  readonly isFind: Admits = (candidate) =>
    this.#isAccepted(candidate) &&
    !this.#viewer.opinions.get(candidate.world)?.isBegun &&
    !this.#worlds.has(candidate.world) &&
    this.#isAllowed(candidate);

  /** Adds up to `count` more, in the order given. `admits` must include `isOpen`. */
  take(candidates: Candidate[], admits: Admits, count = Infinity): void {
    const end = Math.min(this.#request.limit, this.candidates.length + count);
    for (const candidate of candidates) {
      if (this.candidates.length >= end) return;
      if (!admits(candidate)) continue;
      this.candidates.push(candidate);
      this.#cover(candidate.title.id);
    }
  }

  /** Adds up to `count` more: those with the highest scores, which are by rank. */
  takeBest(scores: Float32Array, admits: Admits, count = Infinity): void {
    const { candidates } = poolOf(this.#viewer.catalog);
    const end = Math.min(this.#request.limit, this.candidates.length + count);
    const isAdmitted = (rank: number): boolean =>
      (this.#ranks?.has(rank) ?? true) && admits(candidates[rank]);
    while (this.candidates.length < end) {
      const wanted = end - this.candidates.length;
      const best = topOf(scores, wanted, isAdmitted).map((rank) => candidates[rank]);
      // Two of the best may be of one world, and then another round fills the gap.
      this.take(best, admits);
      if (best.length < wanted) return;
    }
  }
}
