import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { TitleDetail } from '@/model/titles/title.model';
import { titlesApi } from '@/model/titles/titles.endpoints';
import { call } from '@/utils/api.util';
import { keepOffline, queryClient } from '@/utils/query-client.util';

import { onListChanged } from './use-list';

// Finishing a title may open its own synopsis, or that of one that follows it.
onListChanged((titleIds) =>
  queryClient.invalidateQueries({
    queryKey: ['title'],
    predicate: ({ state }) => {
      const title = state.data as TitleDetail | undefined;
      return (
        !!title?.synopsisHidden && [title.id, ...title.synopsisRequires].some((id) => titleIds.includes(id))
      );
    },
  }),
);

export function useTitle(titleId: string): UseQueryResult<TitleDetail> {
  return useQuery({
    queryKey: ['title', titleId],
    queryFn: ({ signal }) => call(titlesApi.detail, { params: { id: titleId }, signal }),
    meta: keepOffline,
  });
}
