import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import type { PathDraft, PathEdit, WatchPath } from '@/model/paths/path.model';
import { api, get } from '@/utils/api.util';
import { keepOffline, queryClient } from '@/utils/query-client.util';
import { showToast } from '@/utils/toast.util';
import { onWritesLanded } from '@/utils/write-queue.util';

import { onListChanged } from './use-list';

const pathKey = ['path'] as const;
const draftKey = (id: string) => ['path-draft', id] as const;

export function usePath(id: string): UseQueryResult<WatchPath> {
  return useQuery({
    queryKey: [...pathKey, id],
    queryFn: ({ signal }) => get<WatchPath>(`/paths/${encodeURIComponent(id)}`, undefined, signal),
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

const draftUrl = (id: string): string => `/curator/paths/${encodeURIComponent(id)}`;

/** Read afresh for each visit, since a save must name the latest revision. */
export function usePathDraft(id: string): UseQueryResult<PathDraft> {
  return useQuery({
    queryKey: draftKey(id),
    queryFn: ({ signal }) => get<PathDraft>(draftUrl(id), undefined, signal),
    staleTime: Infinity,
    gcTime: 0,
  });
}

/** Saves an edit, or with null returns to the automatic path. */
export function useSavePath(id: string): UseMutationResult<PathDraft, Error, PathEdit | null> {
  return useMutation({
    mutationFn: async (edit: PathEdit | null) =>
      (await (edit ? api.put<PathDraft>(draftUrl(id), edit) : api.delete<PathDraft>(draftUrl(id)))).data,
    onSuccess(draft) {
      queryClient.setQueryData(draftKey(id), draft);
      showToast(draft.automatic ? 'The path is automatic again' : 'Path saved');
      void queryClient.invalidateQueries({ queryKey: pathKey });
    },
  });
}
