import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';

import { feedApi } from '@/model/feed/feed.endpoints';
import type { TraitFactor, TraitList } from '@/model/feed/feed.model';
import { call } from '@/utils/api.util';

const TYPING_PAUSE_MS = 150;

/** Names of one kind that match the text; the best known while it is empty. */
export function useTraits(factor: TraitFactor, text: string): UseQueryResult<TraitList> {
  const [q] = useDebounce(text.trim(), TYPING_PAUSE_MS);
  return useQuery({
    queryKey: ['traits', factor, q],
    queryFn: ({ signal }) => call(feedApi.traits, { query: { factor, q }, signal }),
    placeholderData: (previous, query) => (query?.queryKey[1] === factor ? previous : undefined),
  });
}
