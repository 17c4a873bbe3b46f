import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import type { ChangedCount, DisputeList, SeedChange, VoterList } from '@/model/tags/tag-curation.model';
import { tagsApi } from '@/model/tags/tags.endpoints';
import { call } from '@/utils/api.util';
import { queryClient } from '@/utils/query-client.util';

import { refreshEpisodes } from './use-episodes';

const KEY = 'tag-curation';

const refresh = () => Promise.all([refreshEpisodes(), queryClient.invalidateQueries({ queryKey: [KEY] })]);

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

export function useDiscardVotes(): UseMutationResult<ChangedCount, Error, string> {
  return useMutation({
    mutationFn: (uid: string) => call(tagsApi.discardVotes, { params: { uid } }),
    onSuccess: refresh,
  });
}
