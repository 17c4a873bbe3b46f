import {
  infiniteQueryOptions,
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
} from '@tanstack/react-query';
import { millisecondsInHour } from 'date-fns/constants';
import { useEffect } from 'react';

import { feedApi } from '@/model/feed/feed.endpoints';
import { feedFiltersSchema, type Card, type FeedFilters, type FeedPage } from '@/model/feed/feed.model';
import { call } from '@/utils/api.util';
import { keepOffline, queryClient } from '@/utils/query-client.util';

import { pagingOf, type Paging } from './paging';
import { feedKey } from './use-feed';
import { useFeedEdition, type FeedEdition } from './use-feed-edition';
import { readPreference, usePreference } from './use-preference';
import { heldProfile } from './use-profile';

const pagesKey = ['feed-pages'] as const;
const copyKey = ['feed-copy'] as const;

/** Coming back from an episode in another app must not deal the cards anew. */
const FRESH_MS = 6 * millisecondsInHour;
/** How long a page that was asked for early waits for Discover. */
const OPENING_MS = 3000;

export interface Feed extends Paging, Pick<FeedEdition, 'isBehind' | 'markRead'> {
  data: Card[] | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
  /** The cards answer an earlier slider position, filter or taste, and new ones are on their way. */
  isOutdated: boolean;
  /** The cards are the device's copy of the last first page, since the server cannot be reached. */
  isCopy: boolean;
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

const FILTERS = ['feed-filters', feedFiltersSchema, {} as FeedFilters] as const;

export const useFeedFilters = (): [FeedFilters, (filters: FeedFilters) => void] => usePreference(...FILTERS);

const pagesQuery = (gems: number, filters: FeedFilters, edition: number) =>
  infiniteQueryOptions({
    queryKey: [...pagesKey, gems, filters, edition],
    queryFn: ({ pageParam, signal }) =>
      call(feedApi.page, { query: { gems, ...filters, after: pageParam }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ next }) => next,
    staleTime: FRESH_MS,
  });

/** Asks for the page that Discover is about to open with. Discover itself reports a failure. */
export async function prefetchFeed(): Promise<void> {
  const [profile, filters] = await Promise.all([heldProfile().catch(() => null), readPreference(...FILTERS)]);
  if (!profile?.onboarded) return;
  await queryClient.prefetchInfiniteQuery({
    ...pagesQuery(profile.gemsBias, filters, 0),
    gcTime: OPENING_MS,
  });
}

export function useFeed(gems: number, filters: FeedFilters): Feed {
  const { edition, renew, ...reading } = useFeedEdition(JSON.stringify([gems, filters]));
  const query = useInfiniteQuery({
    ...pagesQuery(gems, filters, edition),
    placeholderData: keepPreviousData,
    // Sliding back to a position must not flash the cards that it had before the latest rating.
    gcTime: 0,
  });
  const isFiltered = Object.values(filters).some(Boolean);
  const answered = query.isPlaceholderData ? undefined : query.data;
  const copy = useCopy(isFiltered ? undefined : answered?.pages[0]?.items);
  const isUnreachable = !answered && (query.isError || query.isPaused);
  return {
    data: isUnreachable ? (isFiltered ? undefined : copy) : query.data?.pages.flatMap(({ items }) => items),
    error: query.error,
    refetch() {
      renew();
      return queryClient.refetchQueries({ queryKey: feedKey, type: 'active' });
    },
    isOutdated: query.isPlaceholderData && !isUnreachable,
    isCopy: isUnreachable,
    ...reading,
    ...pagingOf(query),
  };
}

/** Reads the pages again for a title that may be suggested once more, unless they still hold its card. */
export function readmit(titleId: string): void {
  const pages = queryClient
    .getQueriesData<InfiniteData<FeedPage>>({ queryKey: pagesKey })
    .flatMap(([, data]) => data?.pages ?? []);
  const hasCard = pages.some(({ items }) => items.some(({ title }) => title.id === titleId));
  if (!hasCard) void queryClient.invalidateQueries({ queryKey: pagesKey });
}
