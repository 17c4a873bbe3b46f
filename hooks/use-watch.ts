import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import DataLoader from 'dataloader';

import { watchApi } from '@/model/watch/watch.endpoints';
import {
  MAX_WATCH_TITLES,
  type LinksEdit,
  type ServiceSave,
  type ServiceList,
  type TitleLinks,
  type WatchOptions,
} from '@/model/watch/watch.model';
import { call } from '@/utils/api.util';
import { keepOffline, queryClient } from '@/utils/query-client.util';
import { showToast } from '@/utils/toast.util';

const watchKey = ['watch'] as const;

/** The buttons of a whole page ask in one call. */
const linkLoader = new DataLoader(
  async (titleIds: readonly string[]) => {
    const { items } = await call(watchApi.links, { query: { titleIds: [...titleIds] } });
    return items;
  },
  { cache: false, maxBatchSize: MAX_WATCH_TITLES, batchScheduleFn: (send) => setTimeout(send, 10) },
);

/** A title's links for the viewer's region, best first, or else where to search for it. */
export function useWatchLinks(titleId: string): UseQueryResult<WatchOptions> {
  return useQuery({ queryKey: [...watchKey, 'links', titleId], queryFn: () => linkLoader.load(titleId) });
}

export function useServices(): UseQueryResult<ServiceList> {
  return useQuery({
    queryKey: [...watchKey, 'services'],
    queryFn: ({ signal }) => call(watchApi.services, { signal }),
    meta: keepOffline,
  });
}

/** All of a title's links, for a curator. Read once a visit, so that nothing shifts under an edit. */
export function useTitleLinks(titleId: string): UseQueryResult<TitleLinks> {
  return useQuery({
    queryKey: [...watchKey, 'curator', titleId],
    queryFn: ({ signal }) => call(watchApi.titleLinks, { params: { titleId }, signal }),
    staleTime: Infinity,
    gcTime: 0,
  });
}

/** Follows a curator's edit, or with null its taking back. */
async function showEdit(_reply: unknown, edit: object | null): Promise<void> {
  await queryClient.invalidateQueries({ queryKey: watchKey });
  showToast(edit ? 'Saved' : 'Reset');
}

export function useSaveLinks(titleId: string): UseMutationResult<unknown, Error, LinksEdit | null> {
  const params = { titleId };
  return useMutation({
    mutationFn: (body: LinksEdit | null) =>
      body ? call(watchApi.saveLinks, { params, body }) : call(watchApi.resetLinks, { params }),
    onSuccess: showEdit,
  });
}

export function useSaveService(id: string): UseMutationResult<unknown, Error, ServiceSave | null> {
  const params = { id };
  return useMutation({
    mutationFn: (body: ServiceSave | null) =>
      body ? call(watchApi.saveService, { params, body }) : call(watchApi.resetService, { params }),
    onSuccess: showEdit,
    // After a conflict, opening it again must show the other change.
    onError: () => queryClient.invalidateQueries({ queryKey: [...watchKey, 'services'] }),
  });
}
