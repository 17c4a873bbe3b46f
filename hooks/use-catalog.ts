import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { catalogApi } from '@/model/catalog/catalog.endpoints';
import type { CatalogState, SyncStatus } from '@/model/catalog/catalog.model';
import { call, messageOf } from '@/utils/api.util';
import { queryClient } from '@/utils/query-client.util';
import { showToast } from '@/utils/toast.util';

const POLL_MS = 2000;
const SLOW_POLL_MS = 10_000;

const stateKey = ['catalog', 'state'] as const;
const statusKey = ['catalog', 'sync'] as const;

const refreshAllBut = (key: readonly string[]): void =>
  void queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey.join() !== key.join() });

/** New titles can change any other reply: the list, the feed, this week. */
function followGrowth<Reply extends { titles: number }>(key: readonly string[], reply: Reply): Reply {
  const before = queryClient.getQueryData<Reply>(key);
  if (before && before.titles !== reply.titles) refreshAllBut(key);
  return reply;
}

/** Whether the catalogue has a source. It is followed while the titles come in. */
export function useCatalogState(): UseQueryResult<CatalogState> {
  return useQuery({
    queryKey: stateKey,
    queryFn: async ({ signal }) => followGrowth(stateKey, await call(catalogApi.state, { signal })),
    refetchInterval: ({ state }) => state.data?.stage === 'listing' && POLL_MS,
  });
}

/** For the owner. */
export function useSyncStatus(): UseQueryResult<SyncStatus> {
  return useQuery({
    queryKey: statusKey,
    queryFn: async ({ signal }) => followGrowth(statusKey, await call(catalogApi.syncStatus, { signal })),
    staleTime: 0,
    refetchInterval({ state }) {
      const stages = state.data?.sources.map(({ stage }) => stage) ?? [];
      if (stages.includes('listing')) return POLL_MS;
      return stages.some((stage) => stage !== 'current') && SLOW_POLL_MS;
    },
  });
}

async function showStatus(status: SyncStatus): Promise<void> {
  await queryClient.cancelQueries({ queryKey: statusKey });
  queryClient.setQueryData(statusKey, status);
  refreshAllBut(statusKey);
}

export function useSaveClientId(): UseMutationResult<SyncStatus, Error, string> {
  return useMutation({
    mutationFn: (clientId: string) => call(catalogApi.saveClientId, { body: { clientId } }),
    onSuccess: showStatus,
  });
}

export function useRemoveClientId(): UseMutationResult<SyncStatus, Error, void> {
  return useMutation({
    mutationFn: () => call(catalogApi.removeClientId),
    onSuccess: showStatus,
    onError: (error) => showToast(messageOf(error)),
  });
}
