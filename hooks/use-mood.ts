import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { moodApi } from '@/model/mood/mood.endpoints';
import { waitForDayEnd } from '@/model/time/local-day.util';
import type { Mood, MoodDay } from '@/model/mood/mood.model';
import { call, serverNow } from '@/utils/api.util';
import { keepOffline, queryClient } from '@/utils/query-client.util';

const moodKey = ['mood'] as const;

/** Today's check and the streak. It is read again when the day ends. */
export function useMoodDay(): UseQueryResult<MoodDay> {
  return useQuery({
    queryKey: moodKey,
    queryFn: ({ signal }) => call(moodApi.today, { signal }),
    meta: keepOffline,
    refetchInterval: ({ state: { data } }) => !!data && waitForDayEnd(data.endsAt, serverNow()),
  });
}

export function useMoodCheck(): UseMutationResult<MoodDay, Error, Mood> {
  return useMutation({
    mutationFn: (mood: Mood) => call(moodApi.check, { body: { mood } }),
    async onSuccess(today) {
      await queryClient.cancelQueries({ queryKey: moodKey });
      queryClient.setQueryData(moodKey, today);
    },
    // Another device may have done the check, or the reply may have been lost.
    onError: () => void queryClient.invalidateQueries({ queryKey: moodKey }),
  });
}
