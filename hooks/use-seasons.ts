import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Hype, HypeChange, Premiere, Seasons } from '@/model/seasons/season.model';
import { seasonsApi } from '@/model/seasons/seasons.endpoints';
import { call } from '@/utils/api.util';
import { keepOffline, queryClient } from '@/utils/query-client.util';
import { onlineWrite } from './use-online-write';

export const seasonsKey = ['seasons'] as const;

const seasonsQuery = queryOptions({
  queryKey: seasonsKey,
  queryFn: ({ signal }) => call(seasonsApi.read, { signal }),
  meta: keepOffline,
  // A tab stays mounted, so nothing else would bring new counts or a new day.
  refetchInterval: 5 * 60_000,
});

export function useSeasons(): UseQueryResult<Seasons> {
  return useQuery(seasonsQuery);
}

async function saveHype(change: HypeChange): Promise<void> {
  const hype = await call(seasonsApi.hype, { body: change });
  await queryClient.cancelQueries({ queryKey: seasonsKey });
  const updated = (premiere: Premiere): Premiere =>
    premiere.title.id === change.titleId ? { ...premiere, ...hype } : premiere;
  queryClient.setQueryData(
    seasonsQuery.queryKey,
    (seasons) => seasons && { ...seasons, upcoming: seasons.upcoming.map(updated) },
  );
}

const hypeWrite = onlineWrite('hype', saveHype);

export function useHype(premiere: Premiere): Hype & { toggle: () => void } {
  const titleId = premiere.title.id;
  const { mutate } = hypeWrite.useSave();
  const { hyped } = hypeWrite.usePending().findLast((change) => change.titleId === titleId) ?? premiere;
  const hypeCount = premiere.hypeCount + Number(hyped) - Number(premiere.hyped);
  return { hyped, hypeCount, toggle: () => mutate({ titleId, hyped: !hyped }) };
}
