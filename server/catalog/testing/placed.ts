import type { CatalogTitle, Placement } from '../../../model/titles/title.model.ts';
import { atOnce } from '../../steps.ts';
import { Catalog } from '../catalog.ts';
import type { ShippedPathFile } from '../shipped-path.ts';
import { parseShipped } from '../shipped.ts';

export const catalogOf = (titles: CatalogTitle[], ...shipped: ShippedPathFile[]): Catalog =>
  atOnce(Catalog.build(1, titles, parseShipped(shipped), []));

export const placementsOf = (titles: CatalogTitle[]): ReadonlyMap<string, Placement> =>
  catalogOf(titles).placements;

/** "2 main after 1" for each title of one title's franchise, in order. */
export function outline(catalog: Catalog, malId: number): string[] {
  return catalog.inOrder(catalog.placement(`mal-${malId}`).franchiseId).map((title) => {
    const { role, requires } = catalog.placement(title.id);
    const after = requires.map((id) => catalog.title(id).malId).join();
    return `${title.malId} ${role}${after && ` after ${after}`}`;
  });
}
