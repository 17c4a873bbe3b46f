import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import type { PathDraft, PathEdit, WatchPath } from '@/model/paths/path.model';
import { pathsApi } from '@/model/paths/paths.endpoints';
import { call } from '@/utils/api.util';
import { keepOffline, queryClient } from '@/utils/query-client.util';
import { showToast } from '@/utils/toast.util';
import { onWritesLanded } from '@/utils/write-queue.util';

import { onListChanged } from './use-list';

const pathKey = ['path'] as const;
const draftKey = (id: string) => ['path-draft', id] as const;

export function usePath(id: string): UseQueryResult<WatchPath> {
  return useQuery({
    queryKey: [...pathKey, id],
    queryFn: ({ signal }) => call(pathsApi.read, { params: { franchiseId: id }, signal }),
    meta: keepOffline,
  });
}

// Progress opens chapter names, and a vote may change what is filler.
onListChanged(() => {
  void queryClient.invalidateQueries({
    queryKey: pathKey,
    predicate: ({ state }) => (state.data as WatchPath | undefined)?.automatic === false,
  });
});
onWritesLanded(async (writes) => {
  if (writes.some(({ op }) => op === 'vote')) void queryClient.invalidateQueries({ queryKey: pathKey });
});

/** Read afresh for each visit, since a save must name the latest revision. */
export function usePathDraft(id: string): UseQueryResult<PathDraft> {
  return useQuery({
    queryKey: draftKey(id),
    queryFn: ({ signal }) => call(pathsApi.draft, { params: { franchiseId: id }, signal }),
    staleTime: Infinity,
    gcTime: 0,
  });
}

/** Saves an edit, or with null returns to the automatic path. */
export function useSavePath(id: string): UseMutationResult<PathDraft, Error, PathEdit | null> {
  const params = { franchiseId: id };
  return useMutation({
    mutationFn: (body: PathEdit | null) =>
      body ? call(pathsApi.save, { params, body }) : call(pathsApi.reset, { params }),
    onSuccess(draft) {
      queryClient.setQueryData(draftKey(id), draft);
      showToast(draft.automatic ? 'The path is automatic again' : 'Path saved');
      void queryClient.invalidateQueries({ queryKey: pathKey });
    },
  });
}
