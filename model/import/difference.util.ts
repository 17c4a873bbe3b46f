import { isBlank } from '../list/entry-state.util.ts';
import { DETAIL_NAMES } from '../list/list-merge.util.ts';
import type { Details } from '../list/list.model.ts';
import { shelfOf } from '../list/shelf.util.ts';
import type { Offered } from './import.model.ts';

export type Difference = 'shelf' | 'progress' | 'rating' | keyof Details;

/** The fields in which an entry is not as its source has it. What the source leaves empty is no difference. */
export function differencesOf(here: Offered | null, offered: Offered): Difference[] {
  const names = (['rating', ...DETAIL_NAMES] as const).filter(
    (name) => !isBlank(offered[name]) && String(offered[name]) !== String(here?.[name]),
  );
  return [
    ...(here && shelfOf(here) === shelfOf(offered) ? [] : ['shelf' as const]),
    ...((here?.progress ?? 0) === offered.progress ? [] : ['progress' as const]),
    ...names,
  ];
}
