import { useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { browseApi } from '@/model/browse/browse.endpoints';
import type { BrowseItem, BrowseQuery, RelatedTitle } from '@/model/browse/browse.model';
import { call } from '@/utils/api.util';
import { queryClient } from '@/utils/query-client.util';

import { onListChanged } from './use-list';
import { pagingOf, type Paging } from './paging';

const relatedKey = ['related'] as const;

onListChanged(() => void queryClient.invalidateQueries({ queryKey: relatedKey }));

export interface Browsing extends Paging {
  data: { items: BrowseItem[]; total: number } | undefined;
  error: Error | null;
  refetch: () => unknown;
}

/** Pages that have been read stay as they are until the screen is left. */
export function useBrowse(query: Omit<BrowseQuery, 'after'>): Browsing {
  const result = useInfiniteQuery({
    queryKey: ['browse', query],
    queryFn: ({ pageParam, signal }) =>
      call(browseApi.page, { query: { ...query, after: pageParam }, signal }),
    initialPageParam: 0,
    getNextPageParam: ({ next }) => next,
    staleTime: Infinity,
    gcTime: 0,
  });
  const pages = result.data?.pages;
  // A rating between two pages moves the match, so a title may come twice.
  const items = new Map(pages?.flatMap((page) => page.items).map((item) => [item.title.id, item]));
  return {
    data: pages && { items: [...items.values()], total: pages[0]?.total ?? 0 },
    error: result.error,
    refetch: result.refetch,
    ...pagingOf(result),
  };
}

export function useRelated(id: string): UseQueryResult<RelatedTitle[]> {
  return useQuery({
    queryKey: [...relatedKey, id],
    queryFn: async ({ signal }) => (await call(browseApi.related, { params: { id }, signal })).items,
  });
}
