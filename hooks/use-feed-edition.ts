import { useState } from 'react';

import { isSeen } from '@/model/browse/seen.util';
import type { ListEntry } from '@/model/list/list.model';
import { seedOf } from '@/model/titles/title-label.util';

import { useList } from './use-list';
import { usePendingWrites } from './use-pending-writes';

const marks = new WeakMap<ListEntry, number>();

function markOf(entry: ListEntry): number {
  const { titleId, status, rating } = entry;
  const mark =
    marks.get(entry) ??
    (isSeen(status) || rating ? seedOf(`${titleId} ${rating} ${status === 'dropped'}`) : 0);
  marks.set(entry, mark);
  return mark;
}

/** A checksum of what the feed depends on in a list. Logging one more episode does not change it. */
const tasteOf = (entries: ListEntry[]): number => entries.reduce((sum, entry) => sum + markOf(entry), 0);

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
