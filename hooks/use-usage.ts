import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Usage } from '@/model/assistant.model';
import { get } from '@/utils/api.util';
import { keepOffline } from '@/utils/query-client.util';

export const usageKey = ['usage'] as const;

const SHORTEST_WAIT_MS = 5000;

/** Today's assistant messages. It is read again when the day ends. */
export function useUsage(): UseQueryResult<Usage> {
  return useQuery({
    queryKey: usageKey,
    queryFn: ({ signal }) => get<Usage>('/usage', undefined, signal),
    meta: keepOffline,
    refetchInterval: ({ state: { data } }) =>
      !!data && Math.max(SHORTEST_WAIT_MS, Date.parse(data.resetsAt) - Date.now()),
  });
}
