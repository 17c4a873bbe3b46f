import type { PathOrder } from '../../model/paths/path.model.ts';
import type { CatalogTitle } from '../../model/titles/title.model.ts';
import type { Catalog } from './catalog.ts';
import { isSuggestible, type History } from './exclusions.util.ts';

/**
 * What a viewer should start next in a title's franchise: the first main title that is open to them, after
 * the last one that they are past. For a newcomer that is the entry.
 */
export function nextInFranchise(
  catalog: Catalog,
  titleId: string,
  history: History,
  now: Date,
  order: PathOrder = 'release',
): CatalogTitle | undefined {
  const main = catalog
    .inOrder(catalog.placement(titleId).franchiseId, order)
    .filter(({ id }) => catalog.placement(id).role === 'main');
  return main
    .slice(main.findLastIndex(({ id }) => history.passed.has(id)) + 1)
    .find((title) => isSuggestible(title, catalog.placement(title.id, order), history, now));
}
