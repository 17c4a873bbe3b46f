import type { CatalogTitle, Placement, RelationType } from '../titles/title.model.ts';
import { releaseOf, UNDATED } from '../titles/title.util.ts';

export type PlacementOf = (titleId: string) => Placement;

/** For each title, those of `titles` that it names with a `named` link or that name it with a `naming` one. */
export function linksAmong(
  titles: readonly CatalogTitle[],
  named: RelationType[],
  naming: RelationType[],
): (title: CatalogTitle) => CatalogTitle[] {
  const byId = new Map(titles.map((title) => [title.id, title]));
  const linked = new Map(titles.map((title) => [title, new Set<CatalogTitle>()]));
  for (const title of titles) {
    for (const { titleId, type } of title.relations) {
      const other = byId.get(titleId);
      if (!other || other === title) continue;
      if (named.includes(type)) linked.get(title)?.add(other);
      if (naming.includes(type)) linked.get(other)?.add(title);
    }
  }
  return (title) => [...(linked.get(title) ?? [])];
}

/**
 * Release order, with two corrections. A side story or recap waits for the first title that it hangs on,
 * and of two titles that came out together the prequel goes first.
 */
export function viewingOrder(titles: readonly CatalogTitle[], placementOf: PlacementOf): CatalogTitle[] {
  const parentsOf = linksAmong(titles, ['parent_story', 'full_story'], ['side_story', 'summary']);
  const prequelsOf = linksAmong(titles, ['prequel'], ['sequel']);
  const isMain = ({ id }: CatalogTitle): boolean => placementOf(id).role === 'main';

  const keyed = titles.map((title) => {
    const parents = isMain(title)
      ? []
      : parentsOf(title).filter((parent) => isMain(parent) && parent.startDate);
    const [waitsFor = ''] = parents.map(releaseOf).sort();
    const own = releaseOf(title);
    return { title, date: waitsFor > own ? waitsFor : own };
  });
  keyed.sort(
    (a, b) =>
      Number(a.date > b.date) - Number(a.date < b.date) ||
      Number(isMain(b.title)) - Number(isMain(a.title)) ||
      a.title.malId - b.title.malId,
  );

  const ordered: CatalogTitle[] = [];
  const reached = new Set<CatalogTitle>();
  function place(title: CatalogTitle): void {
    if (reached.has(title)) return;
    reached.add(title);
    prequelsOf(title)
      .filter((prequel) => cameOutTogether(prequel, title))
      .forEach(place);
    ordered.push(title);
  }
  keyed.forEach(({ title }) => place(title));
  return ordered;
}

/** As far as their dates tell: "2013" holds "2013-04-07". */
function cameOutTogether(a: CatalogTitle, b: CatalogTitle): boolean {
  const [first, second] = [a.startDate ?? UNDATED, b.startDate ?? UNDATED];
  return first.startsWith(second) || second.startsWith(first);
}
