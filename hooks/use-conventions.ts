import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import type { Convention, ConventionDraft } from '@/model/conventions/convention.model';
import { conventionsApi } from '@/model/conventions/conventions.endpoints';
import { call } from '@/utils/api.util';
import { queryClient } from '@/utils/query-client.util';

import { seasonsKey } from './use-seasons';

const conventionsKey = ['conventions'] as const;

const onSuccess = (): Promise<unknown> =>
  Promise.all([conventionsKey, seasonsKey].map((queryKey) => queryClient.invalidateQueries({ queryKey })));

/** The curator's list, with past conventions. */
export function useConventions(): UseQueryResult<Convention[]> {
  return useQuery({
    queryKey: conventionsKey,
    queryFn: async ({ signal }) => (await call(conventionsApi.list, { signal })).conventions,
  });
}

/** Without an id it adds one. */
export function useSaveConvention(id?: string): UseMutationResult<unknown, Error, ConventionDraft> {
  return useMutation({
    mutationFn: (draft: ConventionDraft) =>
      id
        ? call(conventionsApi.change, { params: { id }, body: draft })
        : call(conventionsApi.add, { body: draft }),
    onSuccess,
  });
}

export function useDeleteConvention(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (id: string) => call(conventionsApi.remove, { params: { id } }),
    onSuccess,
  });
}
