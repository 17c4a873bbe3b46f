import type { Steps } from '../../steps.ts';
import { DisjointSets } from '../disjoint-sets.util.ts';
import type { CatalogTitle } from '../../../model/titles/title.model.ts';
import type { Links } from './links.ts';
import { byPopularity, isSeries } from './title-traits.ts';

/** Titles that a shipped path puts together. Nothing joins two homes. */
export type Homes = readonly (readonly CatalogTitle[])[];

/** Chains of sequels and prequels, and the franchises that they form with what hangs on them. */
export class Grouping {
  readonly #chains = new DisjointSets<CatalogTitle>();
  /** Over the chains' roots. A franchise's root is that of its main chain. */
  readonly #franchises = new DisjointSets<CatalogTitle>();
  readonly #housed = new Set<CatalogTitle>();

  static *of(titles: readonly CatalogTitle[], links: Links, homes: Homes): Steps<Grouping> {
    const grouping = new Grouping();
    yield;
    grouping.#joinChains(links, homes);
    yield;
    yield* grouping.#hangSideChains(titles, links);
    yield;
    return grouping;
  }

  #joinChains(links: Links, homes: Homes): void {
    const housed = this.#housed;
    for (const [first, ...others] of homes) {
      for (const title of others) this.#chains.join(title, first);
      housed.add(this.chainOf(first));
    }
    for (const [title, prequel] of links.prequels) {
      const [a, b] = [this.chainOf(title), this.chainOf(prequel)];
      if (!housed.has(a)) this.#chains.join(a, b);
      else if (!housed.has(b)) this.#chains.join(b, a);
    }
  }

  chainOf(title: CatalogTitle): CatalogTitle {
    return this.#chains.root(title);
  }

  franchiseOf(title: CatalogTitle): CatalogTitle {
    return this.#franchises.root(this.chainOf(title));
  }

  isHoused(title: CatalogTitle): boolean {
    return this.#housed.has(this.chainOf(title));
  }

  isOnMainChain(title: CatalogTitle): boolean {
    return this.chainOf(title) === this.franchiseOf(title);
  }

  /** Each hangs on one parent only, so that a crossover cannot merge the two stories that it belongs to. */
  *#hangSideChains(titles: readonly CatalogTitle[], links: Links): Steps<void> {
    const leads = new Map<CatalogTitle, CatalogTitle>();
    const serial = new Set<CatalogTitle>();
    for (const title of titles) {
      const chain = this.chainOf(title);
      if (byPopularity(title, leads.get(chain) ?? chain) < 0) leads.set(chain, title);
      if (isSeries(title)) serial.add(chain);
    }
    yield;
    const leadOf = (title: CatalogTitle): CatalogTitle =>
      leads.get(this.chainOf(title)) ?? this.chainOf(title);
    const binding = [...links.parents, ...links.fullStories]
      // One stray link must not turn a whole series into a side story: only its best-known title speaks for it.
      .filter(([child]) => !serial.has(this.chainOf(child)) || child === leadOf(child))
      .map(([child, parent]) => ({ chain: this.chainOf(child), parent, lead: leadOf(parent) }))
      // Best-known parents first, which also settles chains that each claim to hang on the other.
      .sort((a, b) => byPopularity(a.lead, b.lead));
    for (const { chain, parent } of binding) {
      const isFree = !this.#housed.has(chain) && this.#franchises.root(chain) === chain;
      if (isFree) this.#franchises.join(chain, this.chainOf(parent));
    }
  }
}
