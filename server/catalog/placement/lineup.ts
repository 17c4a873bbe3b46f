import { ROLES, type StepKind } from '../../../model/paths/path.model.ts';
import type { CatalogTitle, Placement } from '../../../model/titles/title.model.ts';
import { isSeries } from './title-traits.ts';

/** One title in a franchise's order. */
export interface Place {
  title: CatalogTitle;
  kind: StepKind;
  isSequel: boolean;
  /** What it follows directly. Null where it is known to need nothing; if empty, it follows the entry. */
  waitsFor: readonly CatalogTitle[] | null;
  standsFor: readonly CatalogTitle[];
}

/** A franchise's titles in order, each once. The first required one is the entry. */
export type Lineup = readonly Place[];

const NOTHING: readonly string[] = Object.freeze([]);
const idsOf = (titles: readonly CatalogTitle[]): readonly string[] =>
  titles.length ? titles.map(({ id }) => id) : NOTHING;

/** Most titles are alone in their franchise. */
export const aloneLineup = (title: CatalogTitle): Lineup => [
  { title, kind: 'required', isSequel: false, waitsFor: null, standsFor: [] },
];

export const entryOf = (lineup: Lineup): CatalogTitle =>
  lineup.find(({ kind }) => kind === 'required')!.title;

export const isCoreBeside = (entry: CatalogTitle, title: CatalogTitle): boolean =>
  isSeries(title) || (title.format === entry.format && !isSeries(entry));

/**
 * Turns a lineup into placements, which is why feed, Up next, shield and path cannot disagree: a title
 * only ever waits for what stands before it.
 */
export function placeLineup(franchiseId: string, lineup: Lineup, placements: Map<string, Placement>): void {
  const entry = entryOf(lineup);
  const orders = new Map<CatalogTitle, number>();
  const required = new Map<CatalogTitle, CatalogTitle[]>();
  const bridges: CatalogTitle[] = [];

  function requirementsOf(waitsFor: Place['waitsFor']): CatalogTitle[] {
    if (!waitsFor || !orders.has(entry)) return [];
    const direct = waitsFor.filter((other) => orders.has(other));
    const all = new Set<CatalogTitle>();
    for (const other of (direct.length ? direct : [entry]).sort((a, b) => orders.get(b)! - orders.get(a)!)) {
      if (all.has(other)) continue;
      all.add(other);
      // An extra holds back only what follows it directly.
      for (const earlier of required.get(other)!) if (isCoreBeside(entry, earlier)) all.add(earlier);
    }
    return [...all].sort((a, b) => orders.get(a)! - orders.get(b)!);
  }

  for (const [order, { title, kind, isSequel, waitsFor, standsFor }] of lineup.entries()) {
    const isMain = kind === 'required';
    const isCore = isMain && isCoreBeside(entry, title);
    const requires = requirementsOf(waitsFor);
    const lastCore = requires.findLast((other) => isCoreBeside(entry, other));
    const since = isMain && lastCore ? orders.get(lastCore)! : order;
    const leadingUp = bridges.filter((film) => orders.get(film)! > since && !requires.includes(film));
    const ids = idsOf(requires);
    placements.set(title.id, {
      franchiseId,
      order,
      role: ROLES[kind],
      isEntry: title === entry,
      isCore,
      isSequel,
      requires: ids,
      shieldedBy: leadingUp.length ? [...ids, ...idsOf(leadingUp)] : ids,
      standsFor: idsOf(standsFor),
    });
    orders.set(title, order);
    required.set(title, requires);
    if (isMain && !isCore) bridges.push(title);
  }
}
