import { queryOptions, useQuery, type QueryKey } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { create } from 'zustand';

import { listApi } from '@/model/list/list.endpoints';
import type { ListEntry } from '@/model/list/list.model';
import { call } from '@/utils/api.util';
import {
  applyChanges,
  changesOn,
  noChanges,
  withReplaced,
  type ListChanges,
  type WholeList,
} from '@/utils/list/list-copy.util';
import { isListWrite, ListView } from '@/utils/list/list-view.util';
import { keepOffline, queryClient } from '@/utils/query-client.util';
import { onAccountChange } from '@/utils/session.util';
import { onWritesLanded, useQueue } from '@/utils/write-queue.util';

/** A long list is megabytes, which a slow connection would never finish in the usual time. */
const WHOLE_LIST_TIMEOUT_MS = 120_000;
/** More changes than this, as after an import, are taken into the whole list. */
const MAX_CHANGES = 200;

const wholeKey = ['list'] as const;
const changesKey = ['list-changes'] as const;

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

const heldWhole = (): WholeList | undefined => queryClient.getQueryData(wholeKey);
const heldChanges = (): ListChanges | undefined => queryClient.getQueryData(changesKey);

export function heldRevision(): number | undefined {
  const whole = heldWhole();
  return whole && changesOn(whole, heldChanges()).revision;
}

/** The whole list is read once a run, which also renews its titles' facts. Later reads ask for changes. */
let hasReadWhole = false;
onAccountChange(() => (hasReadWhole = false));

async function fetchWhole(signal: AbortSignal): Promise<WholeList> {
  const { entries, revision } = await call(listApi.read, {
    query: {},
    signal,
    timeout: WHOLE_LIST_TIMEOUT_MS,
  });
  const held = heldWhole();
  hasReadWhole = true;
  if (held && heldRevision() !== revision) {
    const titleIds = [...held.entries, ...entries].map(({ titleId }) => titleId);
    announce([...titleIds, ...Object.keys(heldChanges()?.entries ?? {})]);
  }
  return { entries, revision };
}

const kept = { meta: keepOffline, structuralSharing: false, retry: false, gcTime: Infinity };

const wholeQuery = queryOptions({
  ...kept,
  queryKey: wholeKey,
  queryFn: ({ signal }) => fetchWhole(signal),
  staleTime: Infinity,
});

/** A copy's age says nothing once the device's clock has been set back. */
const markOutdated = (queryKey: QueryKey): Promise<void> =>
  queryClient.invalidateQueries({ queryKey, refetchType: 'none' });

const readWhole = (): Promise<WholeList> =>
  markOutdated(wholeKey).then(() => queryClient.fetchQuery(wholeQuery));

async function fetchChanges(signal: AbortSignal): Promise<ListChanges> {
  let whole = await queryClient.ensureQueryData(wholeQuery);
  if (!heldChanges()) return noChanges(whole);
  if (!hasReadWhole) whole = await readWhole();
  const held = changesOn(whole, heldChanges());
  const reply = await call(listApi.read, {
    query: { since: held.revision },
    signal,
    timeout: WHOLE_LIST_TIMEOUT_MS,
  });
  // A lower revision means that the server was restored from a backup.
  if (reply.revision < held.revision) return noChanges(await readWhole());

  const titleIds = [...reply.entries.map(({ titleId }) => titleId), ...reply.removed];
  if (titleIds.length) announce(titleIds);
  const changes = applyChanges(held, reply);
  const replaced = new Map(Object.entries(changes.entries));
  if (replaced.size <= MAX_CHANGES) return changes;
  whole = { entries: withReplaced(whole.entries, replaced), revision: changes.revision };
  queryClient.setQueryData(wholeKey, whole);
  return noChanges(whole);
}

const changesQuery = queryOptions({
  ...kept,
  queryKey: changesKey,
  queryFn: ({ signal }) => fetchChanges(signal),
});

async function readChanges(): Promise<void> {
  // A read that began earlier may not hold the latest.
  await queryClient.ensureQueryData(changesQuery);
  await queryClient.cancelQueries({ queryKey: changesKey });
  await markOutdated(changesKey);
  await queryClient.fetchQuery(changesQuery);
}

let latestRead: Promise<void>;

/** Resolves once the device holds all that the server held when this was called. */
export async function refreshList(): Promise<void> {
  let read = (latestRead = readChanges());
  await read;
  // A read that a later one has cancelled resolves with the old copy.
  while (read !== latestRead) await (read = latestRead);
}

onWritesLanded(async (landed) => {
  if (!landed.some(isListWrite)) return;
  await refreshList();
  await reactions;
});

/** The list with the waiting writes laid over it. Select from it, to be drawn again only for what you show. */
export const useListView = create(() => ({ view: new ListView() }));

let shown: unknown[] = [];

function renewView(): void {
  const [whole, changes, writes] = [heldWhole(), heldChanges(), useQueue.getState().writes];
  const parts = [whole, changes, writes];
  if (parts.every((part, index) => part === shown[index])) return;
  shown = parts;
  // The two are restored one after the other, and the first alone may be out of date.
  useListView.setState({ view: new ListView(changes && whole, changes, writes) });
}

useQueue.subscribe(renewView);
queryClient.getQueryCache().subscribe(({ type, query }) => {
  const isOfList = query.queryKey[0] === wholeKey[0] || query.queryKey[0] === changesKey[0];
  if (isOfList && (type === 'updated' || type === 'removed')) renewView();
});

export const openList = (): Promise<unknown> =>
  Promise.all([queryClient.ensureQueryData(wholeQuery), queryClient.ensureQueryData(changesQuery)]);

/** Opens the device's copy, and reads the list. Mounted once. */
export function useListLoading(): void {
  useQuery({ ...wholeQuery, notifyOnChangeProps: [] });
  useQuery({ ...changesQuery, staleTime: Infinity, notifyOnChangeProps: [] });
}

export interface ListResult<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => unknown;
}

/** Data drawn from the list, in the shape that `QueryView` takes. */
export function useListResult<Data>(data: Data | undefined): ListResult<Data> {
  const { error, refetch } = useQuery({ ...changesQuery, staleTime: Infinity });
  return { data, error, refetch };
}

/** The viewer's whole list, for a screen; one out of view catches up on its return. A row needs only `useEntry`. */
export function useList(): ListResult<ListEntry[]> {
  const isFocused = useIsFocused();
  const [seen, setSeen] = useState<ListView>();
  const view = useListView((list) => (!isFocused && seen?.whole ? seen : list.view));
  if (view !== seen) setSeen(view);
  return useListResult(view.entries());
}

/** One entry with its waiting writes; null if the title is not listed or the list has not loaded. */
export function useEntry(titleId: string): ListEntry | null {
  return useListView(({ view }) => view.entry(titleId));
}

export const currentEntry = (titleId: string): ListEntry | null => useListView.getState().view.entry(titleId);
