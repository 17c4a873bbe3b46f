import { queryOptions, useQuery } from '@tanstack/react-query';

import { listApi } from '@/model/list/list.endpoints';
import { applyChanges, entryAfter, isListWrite, listAfter, type ListCopy } from '@/utils/list/list-view.util';
import type { ListEntry, ListReply } from '@/model/list/list.model';
import { call } from '@/utils/api.util';
import { keepOffline, queryClient } from '@/utils/query-client.util';
import { onAccountChange } from '@/utils/session.util';
import { onWritesLanded, useQueue } from '@/utils/write-queue.util';

import { useOnline } from './use-online';
import { usePendingWrites } from './use-pending-writes';

const POLL_MS = 3000;
/** A long list is megabytes, which a slow connection would never finish in the usual time. */
const WHOLE_LIST_TIMEOUT_MS = 120_000;

export const listKey = ['list'] as const;

const listeners = new Set<(titleIds: string[]) => unknown>();

/** Calls back when entries have changed on the server: from this device, another one or an import. */
export function onListChanged(listener: (titleIds: string[]) => unknown): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

let reactions: Promise<unknown> = Promise.resolve();

function announce(titleIds: string[]): void {
  reactions = Promise.allSettled([...listeners].map((listener) => listener(titleIds)));
}

/** The whole list is read once a run, which also renews its titles' facts. Later reads ask for changes. */
let hasReadWhole = false;
onAccountChange(() => (hasReadWhole = false));

function read(since: number | undefined, signal: AbortSignal): Promise<ListReply> {
  const timeout = since === undefined ? WHOLE_LIST_TIMEOUT_MS : undefined;
  return call(listApi.read, { query: { since }, signal, timeout });
}

async function fetchList(signal: AbortSignal): Promise<ListCopy> {
  const copy = queryClient.getQueryData<ListCopy>(listKey);
  if (copy && hasReadWhole) {
    const changes = await read(copy.revision, signal);
    // A lower revision means that the server was restored from a backup.
    if (changes.revision >= copy.revision) {
      const titleIds = [...changes.entries.map(({ titleId }) => titleId), ...changes.removed];
      if (titleIds.length) announce(titleIds);
      return applyChanges(copy, changes);
    }
  }
  const { entries, revision } = await read(undefined, signal);
  hasReadWhole = true;
  if (copy && copy.revision !== revision)
    announce([...copy.entries, ...entries].map(({ titleId }) => titleId));
  return { entries, revision };
}

const listQuery = queryOptions({
  queryKey: listKey,
  queryFn: ({ signal }) => fetchList(signal),
  meta: keepOffline,
  structuralSharing: false,
  retry: false,
  gcTime: Infinity,
});

onWritesLanded(async (landed) => {
  if (!landed.some(isListWrite)) return;
  // A read that began before the writes landed may not hold them.
  await queryClient.ensureQueryData(listQuery);
  await queryClient.cancelQueries({ queryKey: listKey });
  await queryClient.fetchQuery({ ...listQuery, staleTime: 0 });
  await reactions;
});

/** Keeps the list current while the app is in front. Mounted once. */
export function useListPolling(): void {
  const online = useOnline();
  useQuery({ ...listQuery, staleTime: 0, refetchInterval: online && POLL_MS, notifyOnChangeProps: [] });
}

/** The viewer's list with the waiting writes laid over it. Fits `QueryView`. */
export function useList(): { data: ListEntry[] | undefined; error: Error | null; refetch: () => unknown } {
  const { data, error, refetch } = useQuery(listQuery);
  const writes = usePendingWrites();
  return { data: data && listAfter(data.entries, writes), error, refetch };
}

const indexes = new WeakMap<ListCopy, Map<string, ListEntry>>();

function lookUp(copy: ListCopy | undefined, titleId: string): ListEntry | undefined {
  if (!copy) return undefined;
  if (!indexes.has(copy)) indexes.set(copy, new Map(copy.entries.map((entry) => [entry.titleId, entry])));
  return indexes.get(copy)?.get(titleId);
}

/** One entry with its waiting writes; null if the title is not listed or the list has not loaded. */
export function useEntry(titleId: string): ListEntry | null {
  const { data } = useQuery(listQuery);
  return entryAfter(titleId, lookUp(data, titleId), usePendingWrites());
}

export function currentEntry(titleId: string): ListEntry | null {
  return entryAfter(titleId, lookUp(queryClient.getQueryData(listKey), titleId), useQueue.getState().writes);
}

export const hasList = (): boolean => queryClient.getQueryData(listKey) !== undefined;
