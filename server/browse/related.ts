import type { RelatedTitle } from '../../model/browse/browse.model.ts';
import type { CatalogTitle, RelationType } from '../../model/titles/title.model.ts';
import { byRelease, summarize } from '../../model/titles/title.util.ts';
import type { Catalog } from '../catalog/catalog.ts';
import { isOfferable } from '../catalog/exclusions.util.ts';
import type { Context } from '../context.ts';
import { standingsOf } from '../list/list.service.ts';

const MAX_ITEMS = 30;

const ORDER: RelationType[] = [
  'prequel',
  'sequel',
  'parent_story',
  'full_story',
  'alternative_version',
  'spin_off',
  'side_story',
  'summary',
  'alternative_setting',
  'character',
  'adaptation',
  'other',
];

/** The main entries just before and after a title, which a new season often has no link to. */
function neighboursOf(catalog: Catalog, titleId: string): CatalogTitle['relations'] {
  const { franchiseId, role } = catalog.placement(titleId);
  if (role !== 'main') return [];
  const main = catalog.inOrder(franchiseId).filter(({ id }) => catalog.placement(id).role === 'main');
  const place = main.findIndex(({ id }) => id === titleId);
  const [before, after] = [main[place - 1], main[place + 1]];
  const typeOf = (later: CatalogTitle, type: RelationType): RelationType =>
    catalog.placement(later.id).isSequel ? type : 'other';
  return [
    ...(before ? [{ titleId: before.id, type: typeOf(main[place], 'prequel') }] : []),
    ...(after ? [{ titleId: after.id, type: typeOf(after, 'sequel') }] : []),
  ];
}

/** The titles that stand next to one. An extra is often named for a turn of the story, so it waits until that is completed. */
export async function relatedTitles(ctx: Context, uid: string, titleId: string): Promise<RelatedTitle[]> {
  const catalog = ctx.catalog.current;
  const related = new Map<string, RelatedTitle>();
  for (const { titleId: id, type } of [
    ...neighboursOf(catalog, titleId),
    ...catalog.title(titleId).relations,
  ]) {
    const title = catalog.find(id);
    if (title && id !== titleId && isOfferable(title))
      related.set(id, { title: summarize(title), relation: type });
  }
  const isExtra = ({ title, relation }: RelatedTitle): boolean =>
    relation === 'summary' || relation === 'side_story' || catalog.placement(title.id).role !== 'main';
  const all = [...related.values()];
  const standings = await standingsOf(ctx.db, uid, all.some(isExtra) ? [titleId] : []);
  return all
    .filter((item) => !isExtra(item) || standings.get(titleId)?.status === 'completed')
    .sort((a, b) => ORDER.indexOf(a.relation) - ORDER.indexOf(b.relation) || byRelease(a.title, b.title))
    .slice(0, MAX_ITEMS);
}
