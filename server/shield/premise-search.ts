// The synopses of first entries, which the shield hides from nobody. Only titles' ids leave this module.
import { setImmediate } from 'node:timers/promises';

import { LRUCache } from 'lru-cache';

import type { Catalog } from '../catalog/catalog.ts';
import type { Context } from '../context.ts';
import { isAnyOf } from '../db/any-of.ts';
import type { Db } from '../db/database.ts';
import { oncePer } from '../memo.ts';
import { titleStories } from './story.tables.ts';

/** The best-known first entries, which are all that a pick by subject is made from. */
const SEARCHED_TITLES = 3000;
const READ_AT_ONCE = 250;

async function readPremises(db: Db, catalog: Catalog): Promise<Map<string, string>> {
  const ids = catalog.titles
    .values()
    .filter(
      ({ id, adult }) => !adult && catalog.placement(id).isEntry && !catalog.placement(id).requires.length,
    )
    .take(SEARCHED_TITLES)
    .map(({ id }) => id)
    .toArray();
  const premises = new Map<string, string>();
  for (let at = 0; at < ids.length; at += READ_AT_ONCE) {
    const some = isAnyOf(titleStories.titleId, ids.slice(at, at + READ_AT_ONCE));
    for (const { titleId, synopsis } of await db.select().from(titleStories).where(some))
      premises.set(titleId, `${catalog.title(titleId).name} ${synopsis ?? ''}`.toLowerCase());
    await setImmediate();
  }
  return premises;
}

const cacheOf = oncePer(
  (catalog: Catalog) =>
    new LRUCache<'all', Map<string, string>, Db>({
      max: 1,
      fetchMethod: (_key, _stale, { context }) => readPremises(context, catalog),
    }),
);

/** How often each first entry's name and premise use a lower-case word, in any inflection. */
export async function premisesUsing(ctx: Context, word: string): Promise<Map<string, number>> {
  const premises = await cacheOf(ctx.catalog.current).forceFetch('all', { context: ctx.db });
  const stem = word.replace(/\W/g, '').replace(/(?<=...)(?:ing|ies|(?<!s)s|y)$/, '');
  const pattern = new RegExp(`\\b${stem}(?:e?s|ing|ers?|y|ies|e)?\\b`, 'g');
  const uses = new Map<string, number>();
  for (const [titleId, text] of stem ? premises : []) {
    const count = text.includes(stem) ? text.match(pattern)?.length : 0;
    if (count) uses.set(titleId, count);
  }
  return uses;
}
