import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import type { PathDraft, PathEdit, PathOrder, WatchPath } from '@/model/paths/path.model';
import { withTags } from '@/model/paths/path.util';
import { pathsApi } from '@/model/paths/paths.endpoints';
import type { Write } from '@/model/sync/sync.model';
import { call, messageOf } from '@/utils/api.util';
import { keepOffline, queryClient } from '@/utils/query-client.util';
import { titlesVotedOn } from '@/utils/tags/episode-view.util';
import { showToast } from '@/utils/toast.util';
import { onWritesLanded } from '@/utils/write-queue.util';

import { episodesVotedOn } from './use-episodes';
import { onListChanged } from './use-list';
import { usePendingWrites } from './use-pending-writes';

const pathKey = ['path'] as const;
const FOLLOWERS = [['title'], ['feed', 'up-next']];
const draftKey = (id: string) => ['path-draft', id] as const;

export const refreshPaths = (): Promise<void> => queryClient.invalidateQueries({ queryKey: pathKey });

/** With the votes that are waiting on the device counted. */
export function usePath(id: string): UseQueryResult<WatchPath> {
  const writes = usePendingWrites();
  return useQuery({
    queryKey: [...pathKey, id],
    queryFn: ({ signal }) => call(pathsApi.read, { params: { franchiseId: id }, signal }),
    select: (path) => withTags(path, episodesVotedOn(writes)),
    meta: keepOffline,
  });
}

// Progress opens chapter names.
onListChanged(() => {
  void queryClient.invalidateQueries({
    queryKey: pathKey,
    predicate: ({ state }) =>
      !!(state.data as WatchPath | undefined)?.chapters.some(({ name }) => name === null),
  });
});

// The copies at hand take the votes first, so that their time holds even if the refresh fails.
onWritesLanded(async (landed: readonly Write[]) => {
  if (!titlesVotedOn(landed).length) return;
  queryClient.setQueriesData<WatchPath>(
    { queryKey: pathKey },
    (path) => path && withTags(path, episodesVotedOn(landed)),
  );
  void refreshPaths();
});

/** What follows a path's order: its other addresses, Up next, and which synopses are hidden. */
function refreshFollowers(): void {
  void refreshPaths();
  for (const queryKey of FOLLOWERS) void queryClient.invalidateQueries({ queryKey });
}

export function useChooseOrder(id: string): UseMutationResult<WatchPath, Error, PathOrder> {
  return useMutation({
    mutationFn: (order: PathOrder) =>
      call(pathsApi.chooseOrder, { params: { franchiseId: id }, body: { order } }),
    onSuccess(chosen) {
      queryClient.setQueriesData<WatchPath>({ queryKey: pathKey }, (path) =>
        path?.franchiseId === chosen.franchiseId ? chosen : path,
      );
      refreshFollowers();
    },
    onError: (error) => showToast(messageOf(error)),
  });
}

/** Read afresh for each visit, since a save must name the latest revision. */
export function usePathDraft(id: string): UseQueryResult<PathDraft> {
  return useQuery({
    queryKey: draftKey(id),
    queryFn: ({ signal }) => call(pathsApi.draft, { params: { franchiseId: id }, signal }),
    staleTime: Infinity,
    gcTime: 0,
  });
}

const SAVED = {
  curated: 'Path saved',
  shipped: 'The built-in path is back',
  automatic: 'The path is automatic again',
};

/** Saves an edit, or with null returns to the shipped or automatic path. */
export function useSavePath(id: string): UseMutationResult<PathDraft, Error, PathEdit | null> {
  const params = { franchiseId: id };
  return useMutation({
    mutationFn: (body: PathEdit | null) =>
      body ? call(pathsApi.save, { params, body }) : call(pathsApi.reset, { params }),
    onSuccess(draft) {
      queryClient.setQueryData(draftKey(id), draft);
      showToast(SAVED[draft.source]);
      refreshFollowers();
    },
  });
}
