import type { CatalogTitle } from '../../model/titles/title.model.ts';
import { catalogIndex } from '../catalog/catalog-index.ts';
import type { Catalog } from '../catalog/catalog.ts';
import { DisjointSets } from '../catalog/disjoint-sets.util.ts';
import { eachOf, type Steps } from '../steps.ts';

/**
 * A world is a franchise with its remakes and spin-offs. Discovery works in worlds: to someone who
 * has seen one Fullmetal Alchemist, the other is no find.
 */
export interface Worlds {
  /** A title's world, as a number below `leads.length`. */
  of: Map<string, number>;
  /** Each world's best-known entry to start with. */
  leads: CatalogTitle[];
}

export const worldsOf = catalogIndex(function* (catalog: Catalog): Steps<Worlds> {
  const sets = new DisjointSets<string>();
  const franchiseOf = (titleId: string): string => catalog.placement(titleId).franchiseId;
  yield* eachOf(catalog.titles, (title) => {
    for (const { titleId, type } of title.relations) {
      const isKin = type === 'alternative_version' || type === 'spin_off';
      if (isKin && catalog.find(titleId)) sets.join(franchiseOf(titleId), franchiseOf(title.id));
    }
  });
  const rootOf = (title: CatalogTitle): string => sets.root(franchiseOf(title.id));
  const numbers = new Map<string, number>();
  const worlds: Worlds = { of: new Map(), leads: [] };
  yield* eachOf(catalog.titles, (title) => {
    if (catalog.placement(title.id).isEntry && !numbers.has(rootOf(title)))
      numbers.set(rootOf(title), worlds.leads.push(title) - 1);
  });
  yield* eachOf(catalog.titles, (title) => worlds.of.set(title.id, numbers.get(rootOf(title))!));
  return worlds;
});
