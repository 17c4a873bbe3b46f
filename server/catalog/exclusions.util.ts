import type { ListStatus } from '../../model/list/list.model.ts';
import type { CatalogTitle, Placement } from '../../model/titles/title.model.ts';
import { hasStarted } from '../../model/titles/title.util.ts';

/** What the exclusions need to know of a viewer. */
export interface History {
  statuses: Pick<Map<string, ListStatus>, 'get'> & Iterable<[string, ListStatus]>;
  /** What no sequel need wait for: titles finished, in any telling, and main extras that were dropped. */
  passed: Set<string>;
  /** Franchises whose story the viewer dropped, or marked "Not interested". */
  refusedFranchises: Set<string>;
}

export function exposureOf(
  entries: Iterable<{ titleId: string; status: ListStatus; isRewatch?: boolean }>,
  placementOf: (titleId: string) => Placement | undefined,
  dismissedTitleIds: Iterable<string> = [],
): History {
  const statuses = new Map<string, ListStatus>();
  const passed = new Set<string>();
  const refusedFranchises = new Set<string>();
  const followed = new Set<string>();
  const droppedExtras: string[] = [];
  for (const { titleId, status, isRewatch } of entries) {
    statuses.set(titleId, status);
    const placement = placementOf(titleId);
    if (!placement || status === 'planned') continue;
    const { franchiseId, role, isCore, standsFor } = placement;
    if (status === 'completed' || isRewatch) for (const id of [titleId, ...standsFor]) passed.add(id);
    if (status !== 'dropped') followed.add(franchiseId);
    else if (isCore) refusedFranchises.add(franchiseId);
    else droppedExtras.push(franchiseId);
    if (status === 'dropped' && role === 'main' && !isCore) passed.add(titleId);
  }
  // Giving up on a film, recap or side story is not giving up on a series that the viewer follows.
  for (const franchiseId of droppedExtras) if (!followed.has(franchiseId)) refusedFranchises.add(franchiseId);
  for (const titleId of dismissedTitleIds) {
    const placement = placementOf(titleId);
    if (placement) refusedFranchises.add(placement.franchiseId);
  }
  return { statuses, passed, refusedFranchises };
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
    placement.requires.every((titleId) => history.passed.has(titleId))
  );
}
