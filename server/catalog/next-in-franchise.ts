import type { PathOrder } from '../../model/paths/path.model.ts';
import type { CatalogTitle } from '../../model/titles/title.model.ts';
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
  const placed = catalog
    .inOrder(catalog.placement(titleId).franchiseId, order)
    .map((title) => ({ title, ...catalog.placement(title.id, order) }));
  const ahead = placed.slice(
    placed.findLastIndex(({ title, role }) => role === 'main' && history.passed.has(title.id)) + 1,
  );
  const main = ahead.filter(({ role }) => role === 'main');
  const sequels = ahead.filter(
    ({ title, role, isSequel, standsFor }) =>
      role === 'side' && isSequel && isSeries(title) && !standsFor.length,
  );
  return (main.length ? main : sequels).find((next) => isSuggestible(next.title, next, history, now))?.title;
}
