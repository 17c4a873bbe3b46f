import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import type { ListEntry } from '@/model/list/list.model';
import type { ListView } from '@/utils/list/list-view.util';

import { useListView } from './use-list';

type PlaceOf = (entry: ListEntry) => unknown;

function hasMoved(held: ListView, view: ListView, placeOf: PlaceOf): boolean {
  if (held.whole !== view.whole) return true;
  return [...held.replaced.keys(), ...view.replaced.keys()].some((titleId) => {
    const [before, now] = [held.entry(titleId), view.entry(titleId)];
    return (before && placeOf(before)) !== (now && placeOf(now));
  });
}

/**
 * The list as it was when the screen came to the front, when `arrangement` last changed, or when an entry
 * last changed its place. So a row stays under the thumb that logs it, and a log sorts nothing again.
 */
export function useSteadyList(placeOf: PlaceOf, arrangement: string): ListEntry[] {
  const isFocused = useIsFocused();
  const occasion = `${isFocused} ${arrangement}`;
  const [held, setHeld] = useState<{ view: ListView; occasion: string }>();
  const view = useListView(({ view }) =>
    held?.occasion !== occasion || (isFocused && hasMoved(held.view, view, placeOf)) ? view : held.view,
  );
  if (view !== held?.view || occasion !== held.occasion) setHeld({ view, occasion });
  return view.entries() ?? [];
}
