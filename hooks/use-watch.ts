import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import DataLoader from 'dataloader';

import {
  MAX_WATCH_TITLES,
  type ServiceEdit,
  type ServiceList,
  type TitleLinks,
  type WatchLink,
  type WatchReply,
} from '@/model/watch/watch.model';
import { api, get } from '@/utils/api.util';
import { keepOffline, queryClient } from '@/utils/query-client.util';
import { showToast } from '@/utils/toast.util';

const watchKey = ['watch'] as const;

/** The buttons of a whole page ask in one call. */
const linkLoader = new DataLoader(
  async (titleIds: readonly string[]) => {
    const { items } = await get<WatchReply>('/watch', { titleIds: titleIds.join() });
    return items.map(({ links }) => links);
  },
  { cache: false, maxBatchSize: MAX_WATCH_TITLES, batchScheduleFn: (send) => setTimeout(send, 10) },
);

/** A title's links for the viewer's region, best first. */
export function useWatchLinks(titleId: string): UseQueryResult<WatchLink[]> {
  return useQuery({ queryKey: [...watchKey, 'links', titleId], queryFn: () => linkLoader.load(titleId) });
}

export function useServices(): UseQueryResult<ServiceList> {
  return useQuery({
    queryKey: [...watchKey, 'services'],
    queryFn: ({ signal }) => get<ServiceList>('/services', undefined, signal),
    meta: keepOffline,
  });
}

const linksUrl = (titleId: string): string => `/curator/links/${encodeURIComponent(titleId)}`;

/** All of a title's links, for a curator. Read once a visit, so that nothing shifts under an edit. */
export function useTitleLinks(titleId: string): UseQueryResult<TitleLinks> {
  return useQuery({
    queryKey: [...watchKey, 'curator', titleId],
    queryFn: ({ signal }) => get<TitleLinks>(linksUrl(titleId), undefined, signal),
    staleTime: Infinity,
    gcTime: 0,
  });
}

/** Saves a curator's edit, or with null takes it back. */
async function editGuide(url: string, edit: object | null): Promise<void> {
  await (edit ? api.put(url, edit) : api.delete(url));
  await queryClient.invalidateQueries({ queryKey: watchKey });
  showToast(edit ? 'Saved' : 'Reset');
}

export function useSaveLinks(titleId: string): UseMutationResult<void, Error, TitleLinks['links'] | null> {
  return useMutation({ mutationFn: (links) => editGuide(linksUrl(titleId), links && { links }) });
}

export function useSaveService(id: string): UseMutationResult<void, Error, ServiceEdit | null> {
  return useMutation({
    mutationFn: (edit) => editGuide(`/curator/services/${encodeURIComponent(id)}`, edit),
  });
}
