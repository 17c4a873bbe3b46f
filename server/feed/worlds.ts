import { DisjointSets } from '../catalog/disjoint-sets.util.ts';
import type { CatalogTitle } from '../../model/titles/title.model.ts';
import type { Catalog } from '../catalog/catalog.ts';
import { oncePer } from '../memo.ts';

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

export const worldsOf = oncePer((catalog: Catalog): Worlds => {
  const sets = new DisjointSets<string>();
  const franchiseOf = (titleId: string): string => catalog.placement(titleId).franchiseId;
  for (const title of catalog.titles) {
    for (const { titleId, type } of title.relations) {
      const isKin = type === 'alternative_version' || type === 'spin_off';
      if (isKin && catalog.find(titleId)) sets.join(franchiseOf(titleId), franchiseOf(title.id));
    }
  }
  const rootOf = (title: CatalogTitle): string => sets.root(franchiseOf(title.id));
  const numbers = new Map<string, number>();
  const leads: CatalogTitle[] = [];
  for (const title of catalog.titles) {
    if (!catalog.placement(title.id).isEntry || numbers.has(rootOf(title))) continue;
    numbers.set(rootOf(title), leads.push(title) - 1);
  }
  return { of: new Map(catalog.titles.map((title) => [title.id, numbers.get(rootOf(title))!])), leads };
});
