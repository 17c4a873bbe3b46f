// Spin-offs and other versions are franchises of their own. A path ends with them, since viewers ask where they fit.
import type { Step } from '../../model/paths/path.model.ts';
import type { CatalogTitle } from '../../model/titles/title.model.ts';
import { byRelease } from '../../model/titles/title.util.ts';
import { catalogIndex } from '../catalog/catalog-index.ts';
import type { Catalog } from '../catalog/catalog.ts';
import { belongsOnPath, releasedBefore } from '../catalog/placement/title-traits.ts';
import { franchiseOf, type Franchise } from './path-layout.ts';

const KINSHIPS = {
  spinOff: { label: 'Spin-offs', why: 'A spin-off. The main story never needs it.' },
  version: { label: 'Other versions', why: 'Another version, which stands by itself.' },
};
type Kinship = keyof typeof KINSHIPS;

/** A spin-off points back at its source with `parent_story`. */
const KINSHIP_OF: Record<string, Kinship | undefined> = {
  spin_off: 'spinOff',
  parent_story: 'spinOff',
  alternative_version: 'version',
};

/** By the ids of both franchises. Only their required titles speak for them, since a crossover is an extra of each. */
const kinshipsOf = catalogIndex((catalog) => {
  const kinships = new Map<string, Map<string, Kinship>>();
  function add(own: string, other: string, kinship: Kinship): void {
    const known = kinships.get(own) ?? new Map<string, Kinship>();
    if (known.get(other) !== 'spinOff') kinships.set(own, known.set(other, kinship));
  }
  for (const { id, relations } of catalog.titles) {
    for (const { titleId, type } of relations) {
      const kinship = KINSHIP_OF[type];
      if (!kinship) continue;
      const [own, other] = [catalog.placement(id), catalog.placements.get(titleId)];
      if (own.role !== 'main' || other?.role !== 'main' || own.franchiseId === other.franchiseId) continue;
      add(own.franchiseId, other.franchiseId, kinship);
      add(other.franchiseId, own.franchiseId, kinship);
    }
  }
  return kinships;
});

/** The chapters that follow a path's `steps`: the main stories of its kin that it does not point to already. */
export function kinChapters(
  catalog: Catalog,
  { id, entry }: Pick<Franchise, 'id' | 'entry'>,
  steps: readonly Step[],
): { label: string; steps: Step[] }[] {
  const onPath = new Set(steps.map(({ titleId }) => catalog.placement(titleId).franchiseId));
  const kin = [...(kinshipsOf(catalog).get(id) ?? [])]
    .filter(([otherId]) => !onPath.has(otherId))
    .map(([otherId, kinship]) => ({ ...franchiseOf(catalog, otherId), kinship }))
    // Links do not say reliably which of two is the source, and dates do.
    .filter((other) => other.kinship === 'version' || releasedBefore(entry, other.entry))
    .sort((a, b) => byRelease(a.entry, b.entry));
  const isListed = (title: CatalogTitle): boolean =>
    catalog.placement(title.id).role === 'main' && belongsOnPath(title, entry);

  return Object.entries(KINSHIPS)
    .map(([kinship, { label, why }]) => ({
      label,
      steps: kin
        .filter((other) => other.kinship === kinship)
        .flatMap(({ members }) =>
          members.filter(isListed).map((title, at): Step => ({
            titleId: title.id,
            kind: 'optional',
            from: 1,
            to: null,
            why: at ? 'Goes on from the step before.' : why,
          })),
        ),
    }))
    .filter((chapter) => chapter.steps.length);
}
