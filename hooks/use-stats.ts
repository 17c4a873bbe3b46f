import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listApi } from '@/model/list/list.endpoints';
import type { Stats } from '@/model/list/stats.model';
import { call } from '@/utils/api.util';
import { keepOffline, queryClient } from '@/utils/query-client.util';

import { onListChanged } from './use-list';

const statsKey = ['stats'] as const;

onListChanged(() => void queryClient.invalidateQueries({ queryKey: statsKey }));

export function useStats(): UseQueryResult<Stats> {
  return useQuery({
    queryKey: statsKey,
    queryFn: ({ signal }) => call(listApi.stats, { signal }),
    meta: keepOffline,
  });
}
