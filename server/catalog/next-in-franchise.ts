import type { PathOrder } from '../../model/paths/path.model.ts';
import type { CatalogTitle, Placement } from '../../model/titles/title.model.ts';
import type { Catalog } from './catalog.ts';
import { isSuggestible, type History } from './exclusions.util.ts';
import { isSeries } from './placement/title-traits.ts';

/**
 * What a viewer should start next in a title's franchise: the first main title that is open to them, after
 * the last one that they are past. For a newcomer that is the entry. Once the main story is over, it is an
 * optional series that carries the story on.
 */
export function nextInFranchise(
  catalog: Catalog,
  titleId: string,
  history: History,
  now: Date,
  order: PathOrder = 'release',
): CatalogTitle | undefined {
  const placementOf = ({ id }: CatalogTitle): Placement => catalog.placement(id, order);
  const isMain = (title: CatalogTitle): boolean => placementOf(title).role === 'main';
  function carriesOn(title: CatalogTitle): boolean {
    const { role, isSequel, standsFor } = placementOf(title);
    return role === 'side' && isSequel && isSeries(title) && !standsFor.length;
  }
  const titles = catalog.inOrder(catalog.placement(titleId).franchiseId, order);
  const ahead = titles.slice(
    titles.findLastIndex((title) => isMain(title) && history.passed.has(title.id)) + 1,
  );
  return ahead
    .filter(ahead.some(isMain) ? isMain : carriesOn)
    .find((title) => isSuggestible(title, placementOf(title), history, now));
}
