import { keepPreviousData, useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { feedApi } from '@/model/feed/feed.endpoints';
import type { Card, Explanation, FeedFilters, TitleList, UpNext } from '@/model/feed/feed.model';
import { call } from '@/utils/api.util';
import { keepOffline, queryClient } from '@/utils/query-client.util';

import { onListChanged } from './use-list';

export const feedKey = ['feed'] as const;
const copyKey = ['feed-copy'] as const;

onListChanged(() => void queryClient.invalidateQueries({ queryKey: feedKey }));

export interface Feed {
  data: Card[] | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
  /** The cards answer an earlier slider position or filter, and new ones are on their way. */
  isOutdated: boolean;
  /** The cards are the device's copy of the last first page, since the server cannot be reached. */
  isCopy: boolean;
  more: 'ready' | 'loading' | 'failed' | 'none';
  loadMore: () => void;
}

/** The last unfiltered first page, kept on the device. */
function useCopy(latest: Card[] | undefined): Card[] | undefined {
  const { data } = useQuery({
    queryKey: copyKey,
    queryFn: () => queryClient.getQueryData<Card[]>(copyKey) ?? null,
    meta: keepOffline,
  });
  useEffect(() => {
    if (!latest) return;
    void queryClient
      .cancelQueries({ queryKey: copyKey })
      .then(() => queryClient.setQueryData(copyKey, latest));
  }, [latest]);
  return data ?? undefined;
}

export function useFeed(gems: number, filters: FeedFilters): Feed {
  const query = useInfiniteQuery({
    queryKey: [...feedKey, 'pages', gems, filters],
    queryFn: ({ pageParam, signal }) =>
      call(feedApi.page, { query: { gems, ...filters, after: pageParam }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ next }) => next,
    placeholderData: keepPreviousData,
    // Sliding back to a position must not flash the cards that it had before the latest rating.
    gcTime: 0,
  });
  const isFiltered = Object.values(filters).some(Boolean);
  const answered = query.isPlaceholderData ? undefined : query.data;
  const copy = useCopy(isFiltered ? undefined : answered?.pages[0]?.items);
  const isUnreachable = !answered && (query.isError || query.isPaused);
  const loadMore = (): void => {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  };
  let more: Feed['more'] = query.hasNextPage ? 'ready' : 'none';
  if (query.isFetchNextPageError || (query.hasNextPage && query.isPaused)) more = 'failed';
  else if (query.isFetchingNextPage) more = 'loading';
  return {
    data: isUnreachable ? (isFiltered ? undefined : copy) : query.data?.pages.flatMap(({ items }) => items),
    error: query.error,
    refetch: () => queryClient.refetchQueries({ queryKey: feedKey, type: 'active' }),
    isOutdated: query.isPlaceholderData && !isUnreachable,
    isCopy: isUnreachable,
    more,
    loadMore,
  };
}

export function useExplanation(titleId: string): UseQueryResult<Explanation> {
  return useQuery({
    queryKey: [...feedKey, 'why', titleId],
    queryFn: ({ signal }) => call(feedApi.why, { params: { titleId }, signal }),
    gcTime: 0,
  });
}

export function useUpNext(): UseQueryResult<UpNext> {
  return useQuery({
    queryKey: [...feedKey, 'up-next'],
    queryFn: ({ signal }) => call(feedApi.upNext, { signal }),
    meta: keepOffline,
  });
}

/** Not under `feedKey`: a rating must not move the strip under the viewer's thumb. */
export function useTitlesToRate(): UseQueryResult<TitleList> {
  return useQuery({
    queryKey: ['to-rate'],
    queryFn: ({ signal }) => call(feedApi.toRate, { signal }),
    staleTime: Infinity,
  });
}
