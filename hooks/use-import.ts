import {
  queryOptions,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { importApi } from '@/model/import/import.endpoints';
import { isUnderWay } from '@/utils/import/import-label.util';
import type { ImportJob, ImportOverview, ImportRequest, SkippedTitles } from '@/model/import/import.model';
import { call, messageOf } from '@/utils/api.util';
import { queryClient } from '@/utils/query-client.util';
import { showToast } from '@/utils/toast.util';
import { pickFile } from '@/utils/pick-file.util';

import { refreshList } from './use-list';

const POLL_MS = 1000;

const overviewKey = ['import', 'overview'] as const;
const skippedKey = ['import', 'skipped'] as const;

async function fetchOverview(signal: AbortSignal): Promise<ImportOverview> {
  const overview = await call(importApi.overview, { signal });
  const before = queryClient.getQueryData<ImportOverview>(overviewKey);
  if (isUnderWay(before?.job) && !isUnderWay(overview.job)) {
    // The Library should hold the titles by the time that it says "done".
    await refreshList();
    void queryClient.invalidateQueries({ queryKey: skippedKey });
  }
  return overview;
}

const overviewQuery = queryOptions({
  queryKey: overviewKey,
  queryFn: ({ signal }) => fetchOverview(signal),
  staleTime: 0,
  refetchInterval: ({ state }) => isUnderWay(state.data?.job) && POLL_MS,
});

/** The services on offer and the latest job, which is followed while it is under way. */
export function useImportOverview(): UseQueryResult<ImportOverview> {
  return useQuery(overviewQuery);
}

export function useSkippedTitles(): UseQueryResult<SkippedTitles> {
  return useQuery({
    queryKey: skippedKey,
    queryFn: ({ signal }) => call(importApi.skipped, { signal }),
    staleTime: 0,
  });
}

/** Shows a job that this device has just started or changed. */
export async function followJob(job: ImportJob | null): Promise<void> {
  await queryClient.cancelQueries({ queryKey: overviewKey });
  queryClient.setQueryData(overviewQuery.queryKey, (overview) => overview && { ...overview, job });
  void queryClient.invalidateQueries({ queryKey: overviewKey });
}

/** A refusal may mean that another device has started a job. */
const lookAgain = (): void => void queryClient.invalidateQueries({ queryKey: overviewKey });

export function useImportUsername(): UseMutationResult<void, Error, ImportRequest> {
  return useMutation({
    mutationFn: async (request: ImportRequest) =>
      followJob(await call(importApi.byUsername, { body: request })),
    onError: lookAgain,
  });
}

/** Asks for an export file and imports it. */
export function useImportFile(): UseMutationResult<void, Error, void> {
  return useMutation({
    async mutationFn() {
      const bytes = await pickFile();
      if (bytes) await followJob(await call(importApi.byFile, { body: bytes }));
    },
    onError: lookAgain,
  });
}

/** Cancels a job under way, and dismisses one that has ended. */
export function useCloseJob(): UseMutationResult<void, Error, ImportJob> {
  return useMutation({
    async mutationFn(job: ImportJob) {
      const action = isUnderWay(job) ? 'cancel' : 'dismiss';
      const closed = await call(importApi[action], { params: { id: job.id } });
      await followJob(action === 'cancel' ? closed : null);
      void queryClient.invalidateQueries({ queryKey: skippedKey });
    },
    onError: (error) => showToast(messageOf(error)),
  });
}
