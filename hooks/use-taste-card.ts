import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { tasteCardApi } from '@/model/taste-card/taste-card.endpoints';
import type { Comparison, TasteCardReply } from '@/model/taste-card/taste-card.model';
import { call, messageOf } from '@/utils/api.util';
import { keepOffline, queryClient } from '@/utils/query-client.util';
import { showToast } from '@/utils/toast.util';

import { onListChanged } from './use-list';

const cardKey = ['taste-card'] as const;
const compareKey = ['compare'] as const;

onListChanged(() => {
  for (const queryKey of [cardKey, compareKey]) void queryClient.invalidateQueries({ queryKey });
});

/** The first call makes the card. It is kept, so that it can be shown where there is no signal. */
export function useTasteCard(): UseQueryResult<TasteCardReply> {
  return useQuery({
    queryKey: cardKey,
    queryFn: () => call(tasteCardApi.own),
    staleTime: 0,
    meta: keepOffline,
  });
}

const CHANGES = {
  update: { endpoint: tasteCardApi.update, done: 'Card updated' },
  revoke: { endpoint: tasteCardApi.revoke, done: 'The old code no longer works' },
};

export function useCardChange(change: keyof typeof CHANGES): UseMutationResult<TasteCardReply, Error, void> {
  const { done, endpoint } = CHANGES[change];
  return useMutation({
    mutationFn: () => call(endpoint),
    async onSuccess(reply) {
      await queryClient.cancelQueries({ queryKey: cardKey });
      queryClient.setQueryData(cardKey, reply);
      showToast(done);
    },
    onError: (error) => showToast(`Nothing changed. ${messageOf(error)}`),
  });
}

/** Dropped with its screen, so that a revoked card is not shown again. */
export function useComparison(code: string): UseQueryResult<Comparison> {
  return useQuery({
    queryKey: [...compareKey, code],
    queryFn: ({ signal }) => call(tasteCardApi.compare, { query: { code }, signal }),
    gcTime: 0,
  });
}
