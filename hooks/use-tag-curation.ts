import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import type { ChangedCount, DisputeList, SeedChange, VoterList } from '@/model/tags/tag-curation.model';
import { api, get } from '@/utils/api.util';
import { queryClient } from '@/utils/query-client.util';

import { refreshEpisodes } from './use-episodes';

const KEY = 'tag-curation';

const refresh = () => Promise.all([refreshEpisodes(), queryClient.invalidateQueries({ queryKey: [KEY] })]);

/** One title's disputes, or every title's. */
export function useDisputes(titleId?: string): UseQueryResult<DisputeList> {
  return useQuery({
    queryKey: [KEY, 'disputes', titleId],
    queryFn: () => get<DisputeList>('/curator/tags/disputes', { titleId }),
    staleTime: 0,
  });
}

export function useVoters(titleId: string): UseQueryResult<VoterList> {
  return useQuery({
    queryKey: [KEY, 'voters', titleId],
    queryFn: () => get<VoterList>('/curator/tags/voters', { titleId }),
    staleTime: 0,
  });
}

export function useSetSeeds(): UseMutationResult<ChangedCount, Error, SeedChange> {
  return useMutation({
    mutationFn: async (change: SeedChange) =>
      (await api.put<ChangedCount>('/curator/tags/seeds', change)).data,
    onSuccess: refresh,
  });
}

export function useDiscardVotes(): UseMutationResult<ChangedCount, Error, string> {
  return useMutation({
    mutationFn: async (uid: string) => (await api.delete<ChangedCount>(`/curator/tags/voters/${uid}`)).data,
    onSuccess: refresh,
  });
}
