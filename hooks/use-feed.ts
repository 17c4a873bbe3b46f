import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { feedApi } from '@/model/feed/feed.endpoints';
import type { Card, Explanation, SimilarList, TitleList, UpNext } from '@/model/feed/feed.model';
import { call } from '@/utils/api.util';
import { keepOffline, queryClient } from '@/utils/query-client.util';

import { onListChanged } from './use-list';

/** What is read again after each change to the list. The pages of cards are not: see use-feed-pages.ts. */
export const feedKey = ['feed'] as const;

onListChanged(() => void queryClient.invalidateQueries({ queryKey: feedKey }));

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

export function useNewThisSeason(): UseQueryResult<Card[]> {
  return useQuery({
    queryKey: [...feedKey, 'new-this-season'],
    queryFn: async ({ signal }) => (await call(feedApi.newThisSeason, { signal })).items,
    meta: keepOffline,
  });
}

/** Not under `feedKey`: logging an episode must not move the shelf under it. */
export function useSimilar(titleId: string): UseQueryResult<SimilarList['items']> {
  return useQuery({
    queryKey: ['similar', titleId],
    queryFn: async ({ signal }) => (await call(feedApi.similar, { params: { titleId }, signal })).items,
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
