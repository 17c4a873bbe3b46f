import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { shieldApi } from '@/model/shield/shield.endpoints';
import type { Revealed, RevealRequest } from '@/model/shield/shield.model';
import { isSynopsisOpen, reachOf, type ReachOf } from '@/model/shield/shield.util';
import type { TitleDetail } from '@/model/titles/title.model';
import { call } from '@/utils/api.util';

import { useListView } from './use-list';

/**
 * How far the viewer is on this device, waiting writes included. Text that the server sent earlier goes
 * through it before it is shown, so a correction hides it at once, also offline.
 */
export function useReach(): ReachOf {
  const view = useListView((state) => state.view);
  return (titleId) => {
    const entry = view.entry(titleId);
    return reachOf(entry, entry?.title.episodeCount ?? null);
  };
}

/** Whether a title's synopsis is past the viewer, whatever the copy at hand says. */
export function useIsSynopsisHidden({ id, synopsisRequires }: TitleDetail): boolean {
  return !isSynopsisOpen(id, synopsisRequires, useReach());
}

/** A mutation, not a query: what it fetches is cached nowhere and goes with the component. */
export function useReveal(): UseMutationResult<Revealed, Error, RevealRequest> {
  return useMutation({
    mutationFn: (item: RevealRequest) => call(shieldApi.reveal, { body: item }),
    gcTime: 0,
  });
}
