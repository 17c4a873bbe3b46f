import type { RelatedTitle } from '../../model/browse/browse.model.ts';
import type { RelationType } from '../../model/titles/title.model.ts';
import { byRelease, summarize } from '../../model/titles/title.util.ts';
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

/** A special or a recap is often named for a turn of the story that it hangs on. */
const mayTellStory = ({ relation, title }: RelatedTitle): boolean =>
  relation === 'summary' || title.format === 'special' || title.format === 'ova';

/** The titles that the catalogue links to one. Those whose names may tell its story wait until it is completed. */
export async function relatedTitles(ctx: Context, uid: string, titleId: string): Promise<RelatedTitle[]> {
  const catalog = ctx.catalog.current;
  const related = new Map<string, RelatedTitle>();
  for (const { titleId: id, type } of catalog.title(titleId).relations) {
    const title = catalog.find(id);
    if (title && id !== titleId && isOfferable(title))
      related.set(id, { title: summarize(title), relation: type });
  }
  const all = [...related.values()];
  const standings = await standingsOf(ctx.db, uid, all.some(mayTellStory) ? [titleId] : []);
  return all
    .filter((item) => !mayTellStory(item) || standings.get(titleId)?.status === 'completed')
    .sort((a, b) => ORDER.indexOf(a.relation) - ORDER.indexOf(b.relation) || byRelease(a.title, b.title))
    .slice(0, MAX_ITEMS);
}
