import type { UseInfiniteQueryResult } from '@tanstack/react-query';

/** Where a list that loads page by page stands. */
export interface Paging {
  more: 'ready' | 'failed' | 'none';
  loadMore: () => void;
}

export function pagingOf(query: UseInfiniteQueryResult): Paging {
  const hasFailed = query.isFetchNextPageError || (query.hasNextPage && query.isPaused);
  return {
    more: hasFailed ? 'failed' : query.hasNextPage ? 'ready' : 'none',
    loadMore() {
      if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
    },
  };
}
