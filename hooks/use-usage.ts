import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { assistantApi } from '@/model/assistant/assistant.endpoints';
import type { Usage } from '@/model/assistant/assistant.model';
import { waitForDayEnd } from '@/model/time/local-day.util';
import { call, serverNow } from '@/utils/api.util';
import { keepOffline } from '@/utils/query-client.util';

export const usageKey = ['usage'] as const;

/** Today's assistant messages. It is read again when the day ends. */
export function useUsage(): UseQueryResult<Usage> {
  return useQuery({
    queryKey: usageKey,
    queryFn: ({ signal }) => call(assistantApi.usage, { signal }),
    meta: keepOffline,
    refetchInterval: ({ state: { data } }) => !!data && waitForDayEnd(data.resetsAt, serverNow()),
  });
}
