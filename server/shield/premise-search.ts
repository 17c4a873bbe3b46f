// The synopses of first entries, which the shield hides from nobody. Only titles' ids leave this module.
import { LRUCache } from 'lru-cache';

import type { Catalog } from '../catalog/catalog.ts';
import type { Context } from '../context.ts';
import { isAnyOf } from '../db/any-of.ts';
import type { Db } from '../db/database.ts';
import { oncePer } from '../memo.ts';
import { termOf, termsIn } from './guard/words.util.ts';
import { titleStories } from './story.tables.ts';

/** The best-known first entries, which are all that a pick by subject is made from. */
const SEARCHED_TITLES = 3000;
const READ_AT_ONCE = 50;

/** For each term, the id of a title for each time that its premise uses it. */
async function readPremises(db: Db, catalog: Catalog): Promise<Map<string, string[]>> {
  const ids = catalog.titles
    .values()
    .filter(
      ({ id, adult }) => !adult && catalog.placement(id).isEntry && !catalog.placement(id).requires.length,
    )
    .take(SEARCHED_TITLES)
    .map(({ id }) => id)
    .toArray();
  const users = new Map<string, string[]>();
  for (let at = 0; at < ids.length; at += READ_AT_ONCE) {
    const some = isAnyOf(titleStories.titleId, ids.slice(at, at + READ_AT_ONCE));
    for (const { titleId, synopsis } of await db.select().from(titleStories).where(some)) {
      for (const term of termsIn(`${catalog.title(titleId).name} ${synopsis ?? ''}`)) {
        if (!users.has(term)) users.set(term, []);
        users.get(term)!.push(titleId);
      }
    }
  }
  return users;
}

const cacheOf = oncePer(
  (catalog: Catalog) =>
    new LRUCache<'all', Map<string, string[]>, Db>({
      max: 1,
      fetchMethod: (_key, _stale, { context }) => readPremises(context, catalog),
    }),
);

/** How often each first entry's name and premise use a word, in any inflection. */
export async function premisesUsing(ctx: Context, word: string): Promise<Map<string, number>> {
  const users = await cacheOf(ctx.catalog.current).forceFetch('all', { context: ctx.db });
  const uses = new Map<string, number>();
  for (const titleId of users.get(termOf(word)) ?? []) uses.set(titleId, (uses.get(titleId) ?? 0) + 1);
  return uses;
}
