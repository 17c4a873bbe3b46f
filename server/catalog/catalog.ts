import { placeTitles } from './franchise.util.ts';
import type { CatalogTitle, Placement } from '../../model/titles/title.model.ts';
import { Refusal } from '../http/refusal.ts';

/** The catalogue's facts at one version, in memory. It never changes, so indexes can be built `oncePer` it. */
export class Catalog {
  readonly version: number;
  /** Most popular first. */
  readonly titles: readonly CatalogTitle[];
  readonly placements: ReadonlyMap<string, Placement>;
  readonly #byId: Map<string, CatalogTitle>;
  readonly #byFranchise: Map<string, CatalogTitle[]>;

  constructor(version: number, titles: CatalogTitle[]) {
    this.version = version;
    this.titles = titles.toSorted((a, b) => b.popularity - a.popularity || a.malId - b.malId);
    this.placements = placeTitles(this.titles);
    this.#byId = new Map(this.titles.map((title) => [title.id, title]));
    this.#byFranchise = Map.groupBy(this.titles, (title) => this.placement(title.id).franchiseId);
  }

  find(id: string): CatalogTitle | undefined {
    return this.#byId.get(id);
  }

  /** Refuses with 404 if there is no such title. */
  title(id: string): CatalogTitle {
    return this.find(id) ?? unknownTitle(id);
  }

  placement(id: string): Placement {
    return this.placements.get(id) ?? unknownTitle(id);
  }

  /** Most popular first; empty if there is no such franchise. */
  franchise(franchiseId: string): readonly CatalogTitle[] {
    return this.#byFranchise.get(franchiseId) ?? [];
  }
}

function unknownTitle(id: string): never {
  throw new Refusal(404, 'unknown_title', `The catalogue has no title ${id}.`);
}
