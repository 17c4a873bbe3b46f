import { MIN_VIEWERS } from '../../model/feed/feed.model.ts';
import type { CatalogTitle } from '../../model/titles/title.model.ts';
import type { Catalog } from '../catalog/catalog.ts';
import { oncePer } from '../memo.ts';
import { Ease } from './co-watch/ease.ts';
import { RERANKED } from './co-watch/examples.ts';
import { featuresOf } from './co-watch/features.ts';
import { topOf } from './co-watch/linear-algebra.ts';
import { LIKED, watchedOf, type CoWatchModel, type Watched } from './co-watch/model.ts';
import { scoreRows, standardize } from './co-watch/network.ts';
import { poolOf, type Candidate } from './pool.ts';
import { ratingOf } from './training-data.ts';
import type { ViewerTaste } from './viewer-taste.ts';
import { worldsOf } from './worlds.ts';

/** A trained model, laid over a catalogue that may have changed since. */
export class CoWatchRanking {
  readonly #model: CoWatchModel;
  readonly #ease: Ease;
  /** By world. */
  readonly #columns = new Map<number, number>();
  /** By column: the world's best-known candidate. */
  readonly #candidates: (Candidate | undefined)[];
  readonly #lists = oncePer(({ entries }: ViewerTaste): Watched => {
    const seen = entries.filter(({ title, status }) => status !== 'planned' && !title.adult);
    return watchedOf(
      seen.map(({ world, status, rating }) => [this.#columns.get(world), ratingOf(status, rating)]),
    );
  });
  readonly #scores = oncePer((list: Watched) => this.#ease.scores(list));

  constructor(model: CoWatchModel, catalog: Catalog) {
    this.#model = model;
    this.#ease = new Ease(model);
    model.titleIds.forEach((titleId, column) => {
      const world = worldsOf(catalog).of.get(titleId);
      if (world !== undefined && !this.#columns.has(world)) this.#columns.set(world, column);
    });
    this.#candidates = model.titleIds.map(() => undefined);
    for (const candidate of poolOf(catalog).candidates) {
      const column = this.#columns.get(candidate.world);
      if (column !== undefined) this.#candidates[column] ??= candidate;
    }
  }

  knows({ world }: Candidate): boolean {
    return this.#columns.has(world);
  }

  /** How many of the viewer's worlds the model can reason from. */
  evidence(viewer: ViewerTaste): number {
    return this.#lists(viewer).columns.length;
  }

  /** What viewers with such lists went on to like, best first. */
  rank(viewer: ViewerTaste, admits: (candidate: Candidate) => boolean): Candidate[] {
    const list = this.#lists(viewer);
    if (list.columns.length === 0) return [];
    const known = new Set(list.columns);
    const columns = topOf(this.#scores(list), RERANKED, (column) => {
      const candidate = this.#candidates[column];
      return candidate !== undefined && !known.has(column) && admits(candidate);
    });
    const { network } = this.#model;
    const scores = scoreRows(network, standardize(network, featuresOf(this.#ease, list, columns)));
    return [...columns.keys()]
      .sort((a, b) => scores[b] - scores[a])
      .map((index) => this.#candidates[columns[index]]!);
  }

  /** The viewer's liked titles that speak for a world, strongest first, each with how many liked both. */
  alsoLiked(viewer: ViewerTaste, world: number): { title: CatalogTitle; viewers: number }[] {
    const { size, likedTogether } = this.#model;
    const to = this.#columns.get(world);
    const liked = viewer.entries.filter(({ title, rating }) => (rating ?? 0) >= LIKED && !title.adult);
    const byColumn = Map.groupBy(liked, (entry) => this.#columns.get(entry.world));
    return [...byColumn]
      .flatMap(([from, entries]) => {
        if (from === undefined || to === undefined || from === to) return [];
        const { title } = entries.reduce((a, b) => (b.title.popularity > a.title.popularity ? b : a));
        return { title, viewers: likedTogether[from * size + to], weight: this.#ease.weight(from, to) };
      })
      .filter(({ viewers, weight }) => viewers >= MIN_VIEWERS && weight > 0)
      .sort((a, b) => b.weight - a.weight);
  }
}

const rankings = oncePer((model: CoWatchModel) =>
  oncePer((catalog: Catalog) => new CoWatchRanking(model, catalog)),
);

export const coWatchOf = (model: CoWatchModel, catalog: Catalog): CoWatchRanking => rankings(model)(catalog);
