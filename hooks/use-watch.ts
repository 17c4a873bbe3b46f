import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import DataLoader from 'dataloader';

import { MAX_WATCH_TITLES, type ServiceList, type WatchLink, type WatchReply } from '@/model/watch.model';
import { get } from '@/utils/api.util';
import { keepOffline } from '@/utils/query-client.util';

export const watchKey = ['watch'] as const;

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
