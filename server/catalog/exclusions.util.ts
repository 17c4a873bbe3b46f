import type { ListStatus } from '../../model/list/list.model.ts';
import type { CatalogTitle, Placement } from '../../model/titles/title.model.ts';
import { hasStarted } from '../../model/titles/title.util.ts';

/** What the exclusions need to know of a viewer. */
export interface History {
  statuses: Map<string, ListStatus>;
  /** Franchises whose story the viewer dropped, or marked "Not interested". */
  refusedFranchises: Set<string>;
}

export function exposureOf(
  entries: Iterable<{ titleId: string; status: ListStatus }>,
  placementOf: (titleId: string) => Placement | undefined,
  dismissedTitleIds: Iterable<string> = [],
): History {
  const statuses = new Map<string, ListStatus>();
  const refusedFranchises = new Set<string>();
  const followed = new Set<string>();
  const droppedExtras: string[] = [];
  for (const { titleId, status } of entries) {
    statuses.set(titleId, status);
    const placement = placementOf(titleId);
    if (!placement || status === 'planned') continue;
    if (status !== 'dropped') followed.add(placement.franchiseId);
    else if (placement.role === 'main') refusedFranchises.add(placement.franchiseId);
    else droppedExtras.push(placement.franchiseId);
  }
  // Giving up on a recap or a side story is not giving up on a series that the viewer follows.
  for (const franchiseId of droppedExtras) if (!followed.has(franchiseId)) refusedFranchises.add(franchiseId);
  for (const titleId of dismissedTitleIds) {
    const placement = placementOf(titleId);
    if (placement) refusedFranchises.add(placement.franchiseId);
  }
  return { statuses, refusedFranchises };
}

/** False for what is offered to nobody, whatever the date: adult titles, music videos and promos. */
export const isOfferable = (title: Pick<CatalogTitle, 'adult' | 'format'>): boolean =>
  !title.adult && title.format !== 'music' && title.format !== 'promo';

/** The one test that feed, mood, compare and assistant put a title to before they suggest it. */
export function isSuggestible(
  title: CatalogTitle,
  placement: Placement,
  history: History,
  now: Date,
): boolean {
  return (
    isOfferable(title) &&
    hasStarted(title, now) &&
    (history.statuses.get(title.id) ?? 'planned') === 'planned' &&
    !history.refusedFranchises.has(placement.franchiseId) &&
    placement.requires.every((titleId) => history.statuses.get(titleId) === 'completed')
  );
}
