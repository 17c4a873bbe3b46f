import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import type { Comparison, TasteCardReply } from '@/model/taste-card/taste-card.model';
import { api, get, messageOf } from '@/utils/api.util';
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
    queryFn: async () => (await api.post<TasteCardReply>('/taste-card', {})).data,
    staleTime: 0,
    meta: keepOffline,
  });
}

const CHANGES = {
  update: { method: 'PUT', url: '/taste-card', done: 'Card updated' },
  revoke: { method: 'POST', url: '/taste-card/revoke', done: 'The old code no longer works' },
};

export function useCardChange(change: keyof typeof CHANGES): UseMutationResult<TasteCardReply, Error, void> {
  const { done, ...call } = CHANGES[change];
  return useMutation({
    mutationFn: async () => (await api.request<TasteCardReply>({ ...call, data: {} })).data,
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
    queryFn: ({ signal }) => get<Comparison>('/compare', { code }, signal),
    gcTime: 0,
  });
}
