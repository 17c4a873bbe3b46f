import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { Convention, ConventionDraft } from '@/model/conventions/convention.model';
import { conventionsApi } from '@/model/conventions/conventions.endpoints';
import { call } from '@/utils/api.util';
import { newId } from '@/utils/id.util';
import { queryClient } from '@/utils/query-client.util';

import { seasonsKey } from './use-seasons';

const conventionsKey = ['conventions'] as const;

/** Also after a failure: the change may have gone through, or met another. */
const onSettled = (): Promise<unknown> =>
  Promise.all([conventionsKey, seasonsKey].map((queryKey) => queryClient.invalidateQueries({ queryKey })));

/** The curator's list, with past conventions. */
export function useConventions(): UseQueryResult<Convention[]> {
  return useQuery({
    queryKey: conventionsKey,
    queryFn: async ({ signal }) => (await call(conventionsApi.list, { signal })).conventions,
  });
}

/** Without an entry to start from it adds one, once, however often it is tried. */
export function useSaveConvention(was?: Convention): UseMutationResult<unknown, Error, ConventionDraft> {
  const [id] = useState(was?.id ?? newId);
  return useMutation({
    mutationFn: (draft: ConventionDraft) =>
      was
        ? call(conventionsApi.change, { params: { id }, body: { ...draft, was } })
        : call(conventionsApi.add, { body: { ...draft, id } }),
    onSettled,
  });
}

export function useDeleteConvention(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (id: string) => call(conventionsApi.remove, { params: { id } }),
    onSettled,
  });
}
