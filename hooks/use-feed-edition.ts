import { useState } from 'react';

import { isSeen } from '@/model/browse/seen.util';
import type { ListEntry } from '@/model/list/list.model';

import { useList } from './use-list';
import { usePendingWrites } from './use-pending-writes';

/** What of a list the feed depends on. Logging one more episode does not change it. */
const tasteOf = (entries: ListEntry[]): string =>
  entries
    .filter(({ status, rating }) => isSeen(status) || rating)
    .map(({ titleId, rating, status }) => `${titleId} ${rating} ${status === 'dropped'}`)
    .sort()
    .join();

export interface FeedEdition {
  /** Rises whenever the pages are to be read anew. */
  edition: number;
  /** The viewer's taste has changed since these pages, which are kept because they are being read. */
  isBehind: boolean;
  markRead: () => void;
  renew: () => void;
}

/** A change of taste renews a feed that nobody has begun to read. `view` names the slider's position and the filters. */
export function useFeedEdition(view: string): FeedEdition {
  const entries = useList().data;
  const current = entries && tasteOf(entries);
  const isOnServer = usePendingWrites().length === 0;
  const [state, setState] = useState({ view, taste: current, edition: 0, isRead: false });
  const taste = isOnServer ? current : state.taste;
  const renewed = { view, taste, edition: state.edition + 1, isRead: false };

  if (view !== state.view) setState({ ...renewed, edition: state.edition });
  else if (state.taste === undefined && taste !== undefined) setState({ ...state, taste });
  else if (taste !== state.taste && !state.isRead) setState(renewed);

  return {
    edition: state.edition,
    isBehind: state.isRead && taste !== state.taste,
    markRead: () => setState((last) => (last.isRead ? last : { ...last, isRead: true })),
    renew: () => setState(renewed),
  };
}
