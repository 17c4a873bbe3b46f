import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import type {
  BarredList,
  ChangedCount,
  DisputeList,
  SeedChange,
  VoterList,
} from '@/model/tags/tag-curation.model';
import { tagsApi } from '@/model/tags/tags.endpoints';
import { call } from '@/utils/api.util';
import { queryClient } from '@/utils/query-client.util';

import { refreshEpisodes } from './use-episodes';
import { refreshPaths } from './use-path';

const KEY = 'tag-curation';

const refresh = () =>
  Promise.all([refreshEpisodes(), refreshPaths(), queryClient.invalidateQueries({ queryKey: [KEY] })]);

/** One title's disputes, or every title's. */
export function useDisputes(titleId?: string): UseQueryResult<DisputeList> {
  return useQuery({
    queryKey: [KEY, 'disputes', titleId],
    queryFn: () => call(tagsApi.disputes, { query: { titleId } }),
    staleTime: 0,
  });
}

export function useVoters(titleId: string): UseQueryResult<VoterList> {
  return useQuery({
    queryKey: [KEY, 'voters', titleId],
    queryFn: () => call(tagsApi.voters, { query: { titleId } }),
    staleTime: 0,
  });
}

export function useSetSeeds(): UseMutationResult<ChangedCount, Error, SeedChange> {
  return useMutation({
    mutationFn: (change: SeedChange) => call(tagsApi.setSeeds, { body: change }),
    onSuccess: refresh,
  });
}

/** With `bars`, the account can also cast no more. */
export function useDiscardVotes(): UseMutationResult<ChangedCount, Error, { uid: string; bars: boolean }> {
  return useMutation({
    mutationFn: ({ uid, bars }: { uid: string; bars: boolean }) =>
      bars ? call(tagsApi.bar, { params: { uid } }) : call(tagsApi.discardVotes, { params: { uid } }),
    onSuccess: refresh,
  });
}

export function useBarred(): UseQueryResult<BarredList> {
  return useQuery({ queryKey: [KEY, 'barred'], queryFn: () => call(tagsApi.barred), staleTime: 0 });
}

export function useUnbarVoter(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (uid: string) => call(tagsApi.unbar, { params: { uid } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: [KEY, 'barred'] }),
  });
}
