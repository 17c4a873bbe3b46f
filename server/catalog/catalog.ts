import type { PathOrder } from '../../model/paths/path.model.ts';
import type { CatalogTitle, Placement } from '../../model/titles/title.model.ts';
import { Refusal } from '../http/refusal.ts';
import { atOnce, type Steps } from '../steps.ts';
import type { CuratedPath } from './curated-paths.tables.ts';
import { placeTitles, type Placed, type WrittenPath } from './placement/place-titles.ts';
import { byPopularity } from './placement/title-traits.ts';
import type { Shipped, ShippedArc } from './shipped.ts';

/** The catalogue's facts at one version, in memory. It never changes, so indexes can be built once for it. */
export class Catalog {
  readonly version: number;
  /** Most popular first. */
  readonly titles: readonly CatalogTitle[];
  readonly placements: ReadonlyMap<string, Placement>;
  readonly #placed: Placed;
  readonly #arcs?: Shipped['arcs'];

  constructor(version: number, titles: CatalogTitle[], placed?: Placed, arcs?: Shipped['arcs']) {
    this.version = version;
    this.titles = titles.toSorted(byPopularity);
    this.#placed = placed ?? atOnce(placeTitles(this.titles));
    this.placements = this.#placed.placements.release;
    this.#arcs = arcs;
  }

  /** With the shipped and curated paths laid over it, and without holding up requests. */
  static *build(
    version: number,
    titles: CatalogTitle[],
    shipped: Shipped,
    curated: CuratedPath[],
  ): Steps<Catalog> {
    const sorted = titles.toSorted(byPopularity);
    const placed = yield* placeTitles(sorted, { shipped: shipped.paths, curated });
    return new Catalog(version, sorted, placed, shipped.arcs);
  }

  find(id: string): CatalogTitle | undefined {
    return this.#placed.byId.get(id);
  }

  /** Refuses with 404 if there is no such title. */
  title(id: string): CatalogTitle {
    return this.find(id) ?? unknownTitle(id);
  }

  /** A franchise with no story order gives the same for both. */
  placement(id: string, order: PathOrder = 'release'): Placement {
    return this.#placed.placements[order].get(id) ?? this.placements.get(id) ?? unknownTitle(id);
  }

  /** Most popular first; empty if there is no such franchise. */
  franchise(franchiseId: string): readonly CatalogTitle[] {
    return this.#placed.members.get(franchiseId) ?? [];
  }

  /** A franchise's titles in the order in which to watch them. */
  inOrder(franchiseId: string, order: PathOrder = 'release'): CatalogTitle[] {
    const ordered: CatalogTitle[] = [];
    for (const title of this.franchise(franchiseId)) ordered[this.placement(title.id, order).order] = title;
    return ordered;
  }

  /** The ids of the titles that tell a title's story too. */
  tellingsOf(id: string): string[] {
    return this.franchise(this.placement(id).franchiseId)
      .filter((other) => this.placement(other.id).standsFor.includes(id))
      .map((other) => other.id);
  }

  /** Undefined where the path is automatic. */
  writtenPath(franchiseId: string): WrittenPath | undefined {
    return this.#placed.paths.get(franchiseId);
  }

  arcsOf(id: string): readonly ShippedArc[] {
    return this.#arcs?.get(id) ?? [];
  }
}

function unknownTitle(id: string): never {
  throw new Refusal(404, 'unknown_title', `The catalogue has no title ${id}.`);
}
