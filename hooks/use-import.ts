import {
  queryOptions,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { differencesOf } from '@/model/import/difference.util';
import { importApi } from '@/model/import/import.endpoints';
import { isUnderWay } from '@/utils/import/import-label.util';
import type {
  ImportJob,
  ImportOverview,
  ImportRequest,
  KeptTitles,
  SkippedTitles,
} from '@/model/import/import.model';
import type { ListEntry } from '@/model/list/list.model';
import { call, messageOf } from '@/utils/api.util';
import { queryClient } from '@/utils/query-client.util';
import { showToast } from '@/utils/toast.util';
import { pickFile } from '@/utils/pick-file.util';

import { onListChanged, refreshList, useListView } from './use-list';

const POLL_MS = 1000;
/** A little longer than the server waits for a service. */
const FIRST_ANSWER_MS = 25_000;

const overviewKey = ['import', 'overview'] as const;
const skippedKey = ['import', 'skipped'] as const;

// Skipped titles join the list as the catalogue fills, and their job's counts follow.
onListChanged(() => {
  const job = queryClient.getQueryData<ImportOverview>(overviewKey)?.job;
  if (job?.skipped && !isUnderWay(job)) void queryClient.invalidateQueries({ queryKey: ['import'] });
});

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

export type Kept = KeptTitles['titles'][number] & { here: ListEntry | null };

/** The titles that a job kept, for as long as they differ from its source. */
export function useKeptTitles({ id, kept }: ImportJob): Kept[] {
  const view = useListView((list) => list.view);
  const { data } = useQuery({
    queryKey: ['import', 'kept', id, kept],
    queryFn: ({ signal }) => call(importApi.kept, { params: { id }, signal }),
    enabled: kept > 0,
  });
  const titles =
    (view.whole && data?.titles.map((one) => ({ ...one, here: view.entry(one.title.id) }))) ?? [];
  return titles.filter(({ here, offered }) => differencesOf(here, offered).length);
}

/** Shows a job that this device has just started or changed. */
export async function followJob(job: ImportJob | null): Promise<void> {
  await queryClient.cancelQueries({ queryKey: overviewKey });
  queryClient.setQueryData(overviewQuery.queryKey, (overview) => overview && { ...overview, job });
  void queryClient.invalidateQueries({ queryKey: overviewKey });
}

/** A refusal may mean that another device has started a job. */
const lookAgain = (): void => void queryClient.invalidateQueries({ queryKey: overviewKey });

/** Resolves once the service has given a page, a refusal or a reason to wait. A refusal rejects, and is not shown again. */
async function firstAnswer(started: ImportJob): Promise<ImportJob> {
  const params = { id: started.id };
  const deadline = Date.now() + FIRST_ANSWER_MS;
  let job = started;
  while (isUnderWay(job) && !job.found && !job.error && Date.now() < deadline) {
    await new Promise((resolve) => setTimeout(resolve, POLL_MS / 4));
    job = await call(importApi.job, { params });
  }
  if (job.state !== 'failed') return job;
  await call(importApi.dismiss, { params });
  throw new Error(job.error);
}

/** Starts an import. A screen that is about to be left `awaitsAnswer`, so that a failure shows there. */
export function useImportUsername(awaitsAnswer: boolean): UseMutationResult<void, Error, ImportRequest> {
  return useMutation({
    async mutationFn(request: ImportRequest) {
      const job = await call(importApi.byUsername, { body: request });
      await followJob(awaitsAnswer ? await firstAnswer(job) : job);
    },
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

export function useUndoJob(): UseMutationResult<void, Error, ImportJob> {
  return useMutation({
    mutationFn: async ({ id }: ImportJob) => followJob(await call(importApi.undo, { params: { id } })),
    onError(error) {
      showToast(messageOf(error));
      lookAgain();
    },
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
