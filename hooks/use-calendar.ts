import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { Platform } from 'react-native';

import { pathOf } from '@/model/api/endpoint.model';
import { calendarApi, type CalendarAddress } from '@/model/calendar/calendar.endpoints';
import { API_URL, call } from '@/utils/api.util';
import { queryClient } from '@/utils/query-client.util';

import { onlineWrite } from './use-online-write';

const addressQuery = queryOptions({
  queryKey: ['calendar'],
  queryFn: ({ signal }) => call(calendarApi.address, { signal }),
  // Another device may have revoked it.
  gcTime: 0,
});

function urlOf({ key }: CalendarAddress): string | null {
  const origin = Platform.OS === 'web' ? window.location.origin : '';
  return key && `${origin}${API_URL}${pathOf(calendarApi.file, { key })}`;
}

/** The calendar's whole address; null while the viewer has none. */
export function useCalendarUrl(): UseQueryResult<string | null> {
  return useQuery({ ...addressQuery, select: urlOf });
}

export const useCalendarChange = onlineWrite('calendar', async (change: 'open' | 'revoke') => {
  const address = await call(calendarApi[change]);
  await queryClient.cancelQueries(addressQuery);
  queryClient.setQueryData(addressQuery.queryKey, address);
}).useSave;
