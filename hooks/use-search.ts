import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';

import { browseApi } from '@/model/browse/browse.endpoints';
import type { BrowseOffer } from '@/model/browse/browse.model';
import { searchApi } from '@/model/search/search.endpoints';
import type { GenresReply, SearchReply } from '@/model/search/search.model';
import { call } from '@/utils/api.util';

const TYPING_PAUSE_MS = 150;

/** Titles and ways into Browse that match the text; popular ones while it is empty. The reply names the text that it answers. */
export function useSearch(text: string): UseQueryResult<SearchReply & { q: string; offers: BrowseOffer[] }> {
  const [q] = useDebounce(text.trim(), TYPING_PAUSE_MS);
  return useQuery({
    queryKey: ['search', q],
    // Together, so that an offer never pushes the results from under the thumb.
    async queryFn({ signal }) {
      const [{ results }, { offers }] = await Promise.all([
        q ? call(searchApi.titles, { query: { q }, signal }) : call(searchApi.popular, { signal }),
        call(browseApi.offers, { query: { q }, signal }),
      ]);
      return { q, results, offers };
    },
    placeholderData: keepPreviousData,
  });
}

export function useGenres(): UseQueryResult<GenresReply> {
  return useQuery({ queryKey: ['genres'], queryFn: () => call(searchApi.genres) });
}
