import { isBlank } from '../list/entry-state.util.ts';
import { DETAIL_NAMES } from '../list/list-merge.util.ts';
import type { Details } from '../list/list.model.ts';
import { shelfOf } from '../list/shelf.util.ts';
import type { Offered } from './import.model.ts';

export type Difference = 'shelf' | 'progress' | 'rating' | keyof Details;

/** The database gives an object's keys back in an order of its own. */
const isSame = (a: unknown, b: unknown): boolean =>
  JSON.stringify(a, ['from', 'to']) === JSON.stringify(b, ['from', 'to']);

/** The fields in which an entry is not as its source has it. What the source leaves empty is no difference. */
export function differencesOf(here: Offered | null, offered: Offered): Difference[] {
  const names = (['rating', ...DETAIL_NAMES] as const).filter(
    (name) => !isBlank(offered[name]) && !isSame(offered[name], here?.[name]),
  );
  return [
    ...(here && shelfOf(here) === shelfOf(offered) ? [] : ['shelf' as const]),
    ...((here?.progress ?? 0) === offered.progress ? [] : ['progress' as const]),
    ...names,
  ];
}
