import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';

import { searchApi } from '@/model/search/search.endpoints';
import type { GenresReply, SearchReply } from '@/model/search/search.model';
import { call } from '@/utils/api.util';

const TYPING_PAUSE_MS = 150;

/** Titles that match the text; popular ones while it is empty. The reply names the text that it answers. */
export function useSearch(text: string): UseQueryResult<SearchReply & { q: string }> {
  const [q] = useDebounce(text.trim(), TYPING_PAUSE_MS);
  return useQuery({
    queryKey: ['search', q],
    queryFn: async ({ signal }) => ({
      q,
      ...(await (q ? call(searchApi.titles, { query: { q }, signal }) : call(searchApi.popular, { signal }))),
    }),
    placeholderData: keepPreviousData,
  });
}

export function useGenres(): UseQueryResult<GenresReply> {
  return useQuery({ queryKey: ['genres'], queryFn: () => call(searchApi.genres) });
}
