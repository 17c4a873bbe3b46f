import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import type { Convention, ConventionDraft, ConventionList } from '@/model/conventions/convention.model';
import { api, get } from '@/utils/api.util';
import { queryClient } from '@/utils/query-client.util';

import { seasonsKey } from './use-seasons';

const conventionsKey = ['conventions'] as const;

const onSuccess = (): Promise<unknown> =>
  Promise.all([conventionsKey, seasonsKey].map((queryKey) => queryClient.invalidateQueries({ queryKey })));

/** The curator's list, with past conventions. */
export function useConventions(): UseQueryResult<Convention[]> {
  return useQuery({
    queryKey: conventionsKey,
    queryFn: async ({ signal }) => (await get<ConventionList>('/conventions', undefined, signal)).conventions,
  });
}

/** Without an id it adds one. */
export function useSaveConvention(id?: string): UseMutationResult<unknown, Error, ConventionDraft> {
  return useMutation({
    mutationFn: (draft: ConventionDraft) =>
      id ? api.put(`/conventions/${id}`, draft) : api.post('/conventions', draft),
    onSuccess,
  });
}

export function useDeleteConvention(): UseMutationResult<unknown, Error, string> {
  return useMutation({ mutationFn: (id: string) => api.delete(`/conventions/${id}`), onSuccess });
}
